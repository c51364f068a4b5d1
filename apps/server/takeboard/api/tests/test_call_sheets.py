from uuid import uuid4

import pytest

from takeboard.api.tests.helpers import get_project_url
from takeboard.projects.roles import Role
from takeboard.schedule.models import CallSheet
from takeboard.schedule.tests.factories import CallSheetFactory, ShootDayFactory

FETCHED_WEATHER = {"weatherSummary": "rain", "weatherFetchedAt": "2027-05-13T09:00:00Z", "editedAt": 2000}
MANUAL_WEATHER = {"weatherSummary": "Sea mist", "isWeatherManual": True, "editedAt": 1000}


@pytest.fixture
def sheet(project):
    return CallSheetFactory(shoot_day__project=project, notes="North gate")


def post_sheet(client, project, day_id, **values):
    body = {"id": str(day_id), "shootDayId": str(day_id), **values}
    return client.post(get_project_url(project, "/call-sheets"), body)


def patch_sheet(client, sheet, values):
    response = client.patch(get_project_url(sheet.project, f"/call-sheets/{sheet.id}"), values)
    sheet.refresh_from_db()
    return response


def test_created_sheet_keeps_its_general_call(editor_client, project):
    response = post_sheet(editor_client, project, ShootDayFactory(project=project).id, generalCall="17:30")

    assert response.json()["callSheets"][0]["generalCall"] == "17:30"


def test_second_create_keeps_the_first_sheet(editor_client, project, sheet):
    response = post_sheet(editor_client, project, sheet.id, notes="")

    assert response.status_code == 200
    assert CallSheet.objects.get().notes == "North gate"


def test_create_after_a_delete_revives_the_sheet(editor_client, project, sheet):
    editor_client.delete(get_project_url(project, f"/call-sheets/{sheet.id}"))

    [row] = post_sheet(editor_client, project, sheet.id).json()["callSheets"]

    assert row["deletedAt"] is None


def test_sheet_id_must_equal_the_day_id(editor_client, project):
    response = post_sheet(editor_client, project, ShootDayFactory(project=project).id, id=str(uuid4()))

    assert response.status_code == 400


def test_sheet_cannot_use_the_day_of_another_project(editor_client, project):
    assert post_sheet(editor_client, project, ShootDayFactory().id).status_code == 404


@pytest.mark.parametrize("role", [Role.STATUS, Role.VIEWER])
def test_other_roles_cannot_edit_a_sheet(create_member_client, sheet, role):
    response = patch_sheet(create_member_client(role), sheet, {"notes": "Changed"})

    assert response.status_code == 403
    assert sheet.notes == "North gate"


@pytest.mark.parametrize(
    "values",
    [{"lat": 91}, {"lng": "NaN"}, {"timeZone": "Mars/Olympus"}, {"tempMaxC": 61}, {"dayType": ""}],
    ids=str,
)
def test_invalid_value_is_refused(editor_client, sheet, values):
    assert patch_sheet(editor_client, sheet, values).status_code == 400


def test_fetched_weather_is_stored(editor_client, sheet):
    patch_sheet(editor_client, sheet, FETCHED_WEATHER)

    assert sheet.weather_summary == "rain"


@pytest.mark.parametrize(
    "patches",
    [[MANUAL_WEATHER, FETCHED_WEATHER], [FETCHED_WEATHER, MANUAL_WEATHER]],
    ids=["manual-first", "fetched-first"],
)
def test_manual_weather_wins_over_a_later_forecast(editor_client, sheet, patches):
    for values in patches:
        patch_sheet(editor_client, sheet, values)

    assert sheet.weather_summary == "Sea mist"

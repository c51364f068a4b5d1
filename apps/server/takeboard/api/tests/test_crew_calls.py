from uuid import uuid4

import pytest

from takeboard.api.tests.helpers import get_error_code, get_project_url
from takeboard.projects.roles import Role
from takeboard.schedule.tests.factories import CallSheetFactory, CrewCallFactory


@pytest.fixture
def sheet(project):
    return CallSheetFactory(shoot_day__project=project)


def post_crew_call(client, project, sheet, **values):
    body = {"id": str(uuid4()), "callSheetId": str(sheet.id), **values}
    return client.post(get_project_url(project, "/crew-calls"), body)


def test_crew_call_is_appended_to_its_sheet(editor_client, project, sheet):
    first_call = CrewCallFactory(call_sheet=sheet)

    [row] = post_crew_call(editor_client, project, sheet, name="王俊", callTime="16:30").json()["crewCalls"]

    assert (row["name"], row["callTime"]) == ("王俊", "16:30")
    assert row["sortIndex"] > first_call.sort_index


def test_crew_call_cannot_join_the_sheet_of_another_project(editor_client, project):
    assert post_crew_call(editor_client, project, CallSheetFactory()).status_code == 404


@pytest.mark.parametrize("role", [Role.STATUS, Role.VIEWER])
def test_other_roles_cannot_remove_a_crew_call(create_member_client, project, sheet, role):
    crew_call = CrewCallFactory(call_sheet=sheet)

    response = create_member_client(role).delete(get_project_url(project, f"/crew-calls/{crew_call.id}"))

    crew_call.refresh_from_db()
    assert response.status_code == 403
    assert crew_call.deleted_at is None


def test_crew_limit_applies_to_each_sheet(editor_client, project, sheet, monkeypatch):
    monkeypatch.setattr("takeboard.schedule.services.MAX_CREW_CALL_COUNT", 1)
    CrewCallFactory(call_sheet=sheet)
    other_sheet = CallSheetFactory(shoot_day__project=project)

    assert get_error_code(post_crew_call(editor_client, project, sheet)) == "crew_call_limit_reached"
    assert post_crew_call(editor_client, project, other_sheet).status_code == 200

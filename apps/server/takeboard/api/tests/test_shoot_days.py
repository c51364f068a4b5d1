from uuid import uuid4

import pytest

from takeboard.api.tests.helpers import get_error_code, get_project_url
from takeboard.projects.roles import Role
from takeboard.schedule.models import ShootDay
from takeboard.schedule.tests.factories import ShootDayFactory


def post_day(client, project, **values):
    return client.post(get_project_url(project, "/shoot-days"), {"id": str(uuid4()), **values})


def list_labels(project):
    return list(ShootDay.objects.filter(project=project).order_by("sort_index").values_list("label", flat=True))


def test_created_day_keeps_its_date(editor_client, project):
    response = post_day(editor_client, project, date="2027-05-14")

    assert response.json()["shootDays"][0]["date"] == "2027-05-14"


def test_day_moves_to_the_start(editor_client, project):
    post_day(editor_client, project, label="A")
    day_id = post_day(editor_client, project, label="B").json()["shootDays"][0]["id"]

    editor_client.post(get_project_url(project, f"/shoot-days/{day_id}/move"), {"afterId": None})

    assert list_labels(project) == ["B", "A"]


@pytest.mark.parametrize("role", [Role.STATUS, Role.VIEWER])
def test_other_roles_cannot_create_a_day(create_member_client, project, role):
    response = post_day(create_member_client(role), project)

    assert response.status_code == 403
    assert list_labels(project) == []


def test_date_outside_the_supported_range_is_refused(editor_client, project):
    assert post_day(editor_client, project, date="0002-05-14").status_code == 400


def test_day_limit_is_enforced(editor_client, project, monkeypatch):
    monkeypatch.setattr("takeboard.schedule.services.MAX_SHOOT_DAY_COUNT", 1)
    ShootDayFactory(project=project)

    assert get_error_code(post_day(editor_client, project)) == "shoot_day_limit_reached"

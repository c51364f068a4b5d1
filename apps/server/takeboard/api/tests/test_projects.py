from uuid import uuid4

import pytest

from takeboard.api.tests.helpers import fetch_changes, get_error_code, get_project_url, get_shot_url
from takeboard.projects.models import Project
from takeboard.shots.tests.factories import ReferenceImageFactory, ShotFactory


def get_summary(client):
    [summary] = client.get("/api/v1/projects").json()
    return summary


def get_totals(client):
    summary = get_summary(client)
    return summary["shotCount"], summary["completedShotCount"], summary["durationSec"]


def test_creator_becomes_the_owner(user_client):
    response = user_client.post("/api/v1/projects", {"id": uuid4(), "title": "夜戏", "aspectRatio": "9:16"})

    summary = get_summary(user_client)
    assert (response.status_code, response.json()) == (201, summary)
    assert (summary["title"], summary["aspectRatio"], summary["role"]) == ("夜戏", "9:16", "owner")


def test_repeated_create_gives_one_project(user_client):
    values = {"id": uuid4(), "title": "Night Ferry"}

    responses = [user_client.post("/api/v1/projects", values) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert Project.objects.count() == 1


def test_create_with_another_users_project_id_is_refused(user_client, project):
    response = user_client.post("/api/v1/projects", {"id": project.id, "title": "Mine now"})

    assert get_error_code(response) == "already_exists"
    assert user_client.get("/api/v1/projects").json() == []


@pytest.mark.parametrize("values", [{"title": " "}, {"title": "x" * 81}, {"aspectRatio": "3:2"}, {"id": "1"}])
def test_invalid_project_is_refused(user_client, values):
    response = user_client.post("/api/v1/projects", {"id": uuid4(), "title": "Night Ferry", **values})

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, *values)


def test_list_shows_the_members_own_role(status_client):
    assert get_summary(status_client)["role"] == "status"


def test_totals_leave_out_dropped_shots(owner_client, project):
    for status, duration_sec in [("shot", "4.5"), ("ready", "0.6"), ("dropped", "9")]:
        ShotFactory(project=project, status=status, duration_sec=duration_sec)

    assert get_totals(owner_client) == (2, 1, 5.1)


def test_totals_follow_an_edit(owner_client, shot):
    owner_client.patch(get_shot_url(shot), {"status": "shot", "durationSec": 4.5})

    assert get_totals(owner_client) == (1, 1, 4.5)


def test_totals_follow_a_delete_and_its_undo(owner_client, shot):
    owner_client.delete(get_shot_url(shot))
    assert get_totals(owner_client) == (0, 0, 0)

    owner_client.post(get_shot_url(shot, "/restore"))
    assert get_totals(owner_client) == (1, 0, 3)


def test_covers_are_the_first_image_of_the_first_four_illustrated_shots(owner_client, project):
    ShotFactory(project=project)
    ReferenceImageFactory(shot=ShotFactory(project=project, status="dropped"))
    images = [ReferenceImageFactory(shot=ShotFactory(project=project)) for _ in range(5)]
    ReferenceImageFactory(shot=images[0].shot)

    assert get_summary(owner_client)["coverImageIds"] == [str(image.id) for image in images[:4]]


def test_edit_changes_the_title(editor_client, project):
    editor_client.patch(get_project_url(project), {"title": "Day Ferry"})

    assert fetch_changes(editor_client, project)["projects"][0]["title"] == "Day Ferry"


def test_deleted_project_disappears_but_is_kept(owner_client, project):
    owner_client.delete(get_project_url(project))

    assert owner_client.get("/api/v1/projects").json() == []
    assert get_error_code(owner_client.get(get_project_url(project, "/changes"))) == "project_not_found"
    assert Project.objects.get().deleted_at is not None

from uuid import uuid4

from takeboard.api.tests.helpers import get_project_url


def test_created_shot_is_in_the_next_load(user_client):
    project_id, shot_id = str(uuid4()), str(uuid4())
    assert user_client.post("/api/v1/projects", {"id": project_id, "title": "夜戏"}).status_code == 201

    user_client.post(f"/api/v1/projects/{project_id}/shots", {"id": shot_id, "content": "Door opens"})

    [shot] = user_client.get(f"/api/v1/projects/{project_id}/changes").json()["shots"]
    assert (shot["id"], shot["content"], shot["status"]) == (shot_id, "Door opens", "ready")


def test_status_role_cannot_edit_content(status_client, project, shot):
    response = status_client.patch(get_project_url(project, f"/shots/{shot.id}"), {"content": "Changed"})

    assert response.status_code == 403


def test_marking_shot_sets_one_take(status_client, project, shot):
    response = status_client.patch(get_project_url(project, f"/shots/{shot.id}"), {"status": "shot"})

    assert response.json()["shots"][0]["takes"] == 1

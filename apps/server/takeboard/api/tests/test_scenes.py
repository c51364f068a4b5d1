from uuid import uuid4

import pytest

from takeboard.api.tests.helpers import get_error_code, get_project_url
from takeboard.schedule.tests.factories import ShootDayFactory
from takeboard.shots.models import MAX_SCENE_COUNT, Scene
from takeboard.shots.tests.factories import SceneFactory, ShotFactory


def post_scene(client, project, **values):
    return client.post(get_project_url(project, "/scenes"), {"id": uuid4(), **values})


def list_names():
    return list(Scene.objects.order_by("sort_index").values_list("name", flat=True))


def test_scenes_are_appended(editor_client, project):
    for name in ("The Pier", "Boarding"):
        post_scene(editor_client, project, name=name)

    assert list_names() == ["The Pier", "Boarding"]


def test_scene_moves_to_the_start(editor_client, project):
    _, scene = (SceneFactory(project=project, name=name) for name in "AB")

    editor_client.post(get_project_url(project, f"/scenes/{scene.id}/move"), {"afterId": None})

    assert list_names() == ["B", "A"]


@pytest.mark.parametrize("is_same_project", [True, False])
def test_scene_is_assigned_only_to_a_day_of_its_project(owner_client, project, is_same_project):
    scene = SceneFactory(project=project)
    day = ShootDayFactory(project=project) if is_same_project else ShootDayFactory(project__owner=project.owner)

    owner_client.patch(get_project_url(project, f"/scenes/{scene.id}"), {"shootDayId": day.id})

    scene.refresh_from_db()
    assert scene.shoot_day == (day if is_same_project else None)


def test_deleting_a_scene_rewrites_no_shot(editor_client, project):
    shot = ShotFactory(project=project, scene=SceneFactory(project=project))

    change_set = editor_client.delete(get_project_url(project, f"/scenes/{shot.scene_id}")).json()

    assert (change_set["scenes"][0]["deletedAt"], change_set["shots"]) == (change_set["updatedAt"], [])


def test_create_stops_at_the_scene_limit(editor_client, project):
    Scene.objects.bulk_create(SceneFactory.build_batch(MAX_SCENE_COUNT - 1, project=project))
    assert post_scene(editor_client, project).status_code == 200

    assert get_error_code(post_scene(editor_client, project)) == "scene_limit_reached"

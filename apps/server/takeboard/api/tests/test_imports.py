from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from takeboard.api.tests.helpers import get_error_code, get_project_url
from takeboard.shots.models import Scene, Shot
from takeboard.shots.tests.factories import SceneFactory, ShotFactory

SHOT_LIST = "Shot,Scene,Content,Duration\n4A,1 Pier,Door opens,2.5\n4B,2 Deck,Keys,4"


def post_preview(client, project, **source):
    return client.post(get_project_url(project, "/imports/preview"), source, format="multipart")


def create_import_body(client, project, text=SHOT_LIST, **overrides):
    preview = post_preview(client, project, text=text).json()
    return {
        "id": str(uuid4()),
        "scenes": preview["scenes"],
        "shots": preview["shots"],
        "keepNumbers": False,
        **overrides,
    }


def post_import(client, project, body):
    return client.post(get_project_url(project, "/imports"), body, headers={"Idempotency-Key": body["id"]})


def get_shot_values(project, *field_names):
    return list(Shot.objects.filter(project=project, deleted_at=None).order_by("sort_index").values_list(*field_names))


def test_preview_of_a_file_writes_nothing(editor_client, project):
    response = post_preview(editor_client, project, file=SimpleUploadedFile("list.csv", SHOT_LIST.encode()))

    assert [shot["content"] for shot in response.json()["shots"]] == ["Door opens", "Keys"]
    assert not Shot.objects.exists()


def test_preview_applies_a_mapping(editor_client, project):
    response = post_preview(editor_client, project, text=SHOT_LIST, mapping=["skip", "skip", "dialogue", "content"])

    assert [shot["dialogue"] for shot in response.json()["shots"]] == ["Door opens", "Keys"]


def test_oversized_file_is_refused(editor_client, project):
    response = post_preview(editor_client, project, file=SimpleUploadedFile("list.csv", b"x" * 6_000_000))

    assert (response.status_code, get_error_code(response)) == (413, "body_too_large")


@pytest.mark.parametrize("role", ["status", "viewer"])
def test_read_only_roles_cannot_import(role, create_member_client, editor_client, project):
    client = create_member_client(role)

    assert post_preview(client, project, text=SHOT_LIST).status_code == 403
    assert post_import(client, project, create_import_body(editor_client, project)).status_code == 403


def test_import_appends_shots_with_their_scenes(editor_client, project):
    ShotFactory(project=project, content="Existing")

    post_import(editor_client, project, create_import_body(editor_client, project))

    assert get_shot_values(project, "content", "scene__name", "number") == [
        ("Existing", None, None),
        ("Door opens", "Pier", None),
        ("Keys", "Deck", None),
    ]


def test_import_reuses_a_scene_with_the_same_number_and_name(editor_client, project):
    scene = SceneFactory(project=project, number="1", name="pier")

    post_import(editor_client, project, create_import_body(editor_client, project))

    assert get_shot_values(project, "scene_id")[0] == (scene.id,)


def post_scenes(client, project, *scenes):
    """Import `scenes`, each with one shot."""
    shots = [{"sceneIndex": index} for index in range(len(scenes))]
    post_import(client, project, {"id": str(uuid4()), "scenes": scenes, "shots": shots, "keepNumbers": False})


@pytest.mark.parametrize("values", [{"number": "3"}, {"name": "Pier"}])
def test_number_or_name_alone_reuses_a_scene(editor_client, project, values):
    scene = SceneFactory(project=project, number="3", name="Pier")

    post_scenes(editor_client, project, values)

    assert get_shot_values(project, "scene_id") == [(scene.id,)]


def test_import_prefers_the_scene_that_also_has_no_number(editor_client, project):
    SceneFactory(project=project, number="3", name="Pier")
    scene = SceneFactory(project=project, number="", name="Pier")

    post_scenes(editor_client, project, {"name": "Pier"})

    assert get_shot_values(project, "scene_id") == [(scene.id,)]


def test_scenes_that_are_separate_in_the_preview_stay_separate(editor_client, project):
    SceneFactory(project=project, number="3", name="Pier")

    post_scenes(editor_client, project, {"name": "Pier"}, {"number": "3", "name": "Pier"}, {})

    assert get_shot_values(project, "scene__number", "scene__name") == [("4", "Pier"), ("3", "Pier"), ("5", "")]


def test_replayed_import_adds_its_shots_once(editor_client, project):
    body = create_import_body(editor_client, project)

    post_import(editor_client, project, body)
    response = post_import(editor_client, project, body)

    assert (response.status_code, Shot.objects.count()) == (200, 2)


def test_keeping_source_numbers_locks_the_project(editor_client, project):
    ShotFactory(project=project)

    post_import(
        editor_client, project, create_import_body(editor_client, project, SHOT_LIST + "\n,,Pickup,", keepNumbers=True)
    )

    project.refresh_from_db()
    assert project.numbers_locked_at is not None
    assert get_shot_values(project, "number") == [("01",), ("4A",), ("4B",), ("05",)]


def test_source_number_in_use_cannot_be_kept(editor_client, project, shot):
    text = "Shot,Content\n1,Door opens"

    response = post_import(editor_client, project, create_import_body(editor_client, project, text, keepNumbers=True))

    assert post_preview(editor_client, project, text=text).json()["conflictingNumber"] == "1"
    assert get_error_code(response) == "import_number_conflict"


def test_import_past_the_shot_limit_adds_nothing(editor_client, project, shot):
    body = {"id": str(uuid4()), "scenes": [{"name": "Pier"}], "shots": [{"sceneIndex": 0}] * 5000, "keepNumbers": False}

    response = post_import(editor_client, project, body)

    assert get_error_code(response) == "shot_limit_reached"
    assert (Shot.objects.count(), Scene.objects.count()) == (1, 0)


def test_unknown_scene_index_is_refused(editor_client, project):
    assert post_import(editor_client, project, create_import_body(editor_client, project, scenes=[])).status_code == 400


def test_undo_removes_the_shots_and_unlocks_the_numbers(editor_client, project, shot):
    body = create_import_body(editor_client, project, keepNumbers=True)
    post_import(editor_client, project, body)

    editor_client.delete(get_project_url(project, f"/imports/{body['id']}"))

    project.refresh_from_db()
    assert get_shot_values(project, "id") == [(shot.id,)]
    assert project.numbers_locked_at is None


def test_undo_keeps_a_scene_that_another_shot_joined(editor_client, project):
    body = create_import_body(editor_client, project)
    post_import(editor_client, project, body)
    ShotFactory(project=project, scene=Scene.objects.get(name="Deck"))

    editor_client.delete(get_project_url(project, f"/imports/{body['id']}"))

    assert [scene.name for scene in Scene.objects.filter(deleted_at=None)] == ["Deck"]

from uuid import uuid4

from takeboard.api.tests.helpers import get_project_url, get_shot_url
from takeboard.shots.tests.factories import SceneFactory

EARLIER_MS, LATER_MS = 1_700_000_000_000, 1_700_000_001_000
YEAR_2100_MS = 4_102_444_800_000


def patch_shot(client, shot, edited_at, **values):
    return client.patch(get_shot_url(shot), {**values, "editedAt": edited_at}).json()["shots"][0]


def test_edits_of_different_fields_both_win(owner_client, editor_client, shot):
    patch_shot(owner_client, shot, LATER_MS, content="Owner")

    merged_shot = patch_shot(editor_client, shot, EARLIER_MS, shotSize="CU")

    assert (merged_shot["content"], merged_shot["shotSize"]) == ("Owner", "CU")
    assert merged_shot["fieldEditedAt"] == {"content": LATER_MS, "shotSize": EARLIER_MS}


def test_earlier_edit_loses_only_the_contested_field(owner_client, editor_client, shot):
    patch_shot(owner_client, shot, LATER_MS, content="Later")

    merged_shot = patch_shot(editor_client, shot, EARLIER_MS, content="Earlier", notes="Kept")

    assert (merged_shot["content"], merged_shot["notes"]) == ("Later", "Kept")


def test_later_arrival_wins_a_tie(owner_client, editor_client, shot):
    patch_shot(owner_client, shot, LATER_MS, content="First")

    assert patch_shot(editor_client, shot, LATER_MS, content="Second")["content"] == "Second"


def test_fast_device_clock_does_not_block_later_edits(owner_client, editor_client, shot):
    patch_shot(owner_client, shot, YEAR_2100_MS, content="From the future")

    response = editor_client.patch(get_shot_url(shot), {"content": "Now"})

    assert response.json()["shots"][0]["content"] == "Now"


def test_offline_edit_does_not_lose_to_its_own_create(editor_client, project):
    shot_id = uuid4()
    editor_client.post(get_project_url(project, "/shots"), {"id": shot_id, "content": "Created"})

    values = {"content": "Edited", "editedAt": EARLIER_MS}
    response = editor_client.patch(get_project_url(project, f"/shots/{shot_id}"), values)

    assert response.json()["shots"][0]["content"] == "Edited"


def test_offline_scene_edit_does_not_lose_to_its_own_move(editor_client, project, shot):
    editor_client.post(get_shot_url(shot, "/move"), {"afterShotId": None, "sceneId": SceneFactory(project=project).id})

    assert patch_shot(editor_client, shot, EARLIER_MS, sceneId=None)["sceneId"] is None


def test_derived_status_does_not_override_an_earlier_offline_mark(owner_client, status_client, shot):
    assert patch_shot(owner_client, shot, LATER_MS, content="")["status"] == "draft"

    assert patch_shot(status_client, shot, EARLIER_MS, status="shot")["status"] == "shot"

from uuid import uuid4

import pytest

from takeboard.api.tests.helpers import get_error_code, get_project_url, get_shot_url
from takeboard.shots.models import Shot
from takeboard.shots.tests.factories import ShotFactory


@pytest.fixture
def post_action(editor_client, project):
    return lambda action: editor_client.post(get_project_url(project, "/shot-numbers"), {"action": action}).json()


@pytest.fixture
def post_shot(editor_client, project):
    return lambda **values: editor_client.post(get_project_url(project, "/shots"), {"id": uuid4(), **values})


@pytest.fixture
def locked_shots(project, post_action):
    shots = [ShotFactory(project=project, status=status) for status in ("ready", "dropped", "shot")]
    post_action("lock")
    return shots


def list_numbers():
    return list(Shot.objects.filter(deleted_at=None).order_by("sort_index").values_list("number", flat=True))


def test_lock_stores_positions_with_dropped_shots_included(locked_shots):
    assert list_numbers() == ["01", "02", "03"]


def test_lock_answers_the_project_and_its_shots(post_action, shot):
    change_set = post_action("lock")

    assert change_set["projects"][0]["numbersLockedAt"] == change_set["updatedAt"]
    assert change_set["shots"][0]["number"] == "01"


def test_added_shots_shift_no_number(locked_shots, post_shot):
    post_shot(afterShotId=locked_shots[0].id)
    post_shot()

    assert list_numbers() == ["01", "01A", "02", "03", "04"]


def test_two_devices_inserting_at_one_position_get_different_numbers(locked_shots, post_shot):
    post_shot(afterShotId=locked_shots[0].id)
    post_shot(afterShotId=locked_shots[0].id)

    assert list_numbers() == ["01", "01B", "01A", "02", "03"]


def test_move_keeps_the_number(editor_client, locked_shots):
    editor_client.post(get_shot_url(locked_shots[2], "/move"), {"afterShotId": None})

    assert list_numbers() == ["03", "01", "02"]


@pytest.mark.parametrize(
    ("action", "expected"),
    [("lock", ["01", "01A", "02", "03"]), ("renumber", ["01", "02", "03", "04"]), ("unlock", [None] * 4)],
)
def test_action_on_locked_numbers(locked_shots, post_shot, post_action, action, expected):
    post_shot(afterShotId=locked_shots[0].id)

    post_action(action)

    assert list_numbers() == expected


def test_deleted_shot_keeps_its_number_for_undo(editor_client, locked_shots, post_shot):
    editor_client.delete(get_shot_url(locked_shots[2]))
    post_shot()

    editor_client.post(get_shot_url(locked_shots[2], "/restore"))

    assert list_numbers() == ["01", "02", "03", "04"]


def test_shot_restored_after_a_renumber_gets_a_letter(editor_client, locked_shots, post_action):
    editor_client.delete(get_shot_url(locked_shots[1]))
    post_action("renumber")

    editor_client.post(get_shot_url(locked_shots[1], "/restore"))

    assert list_numbers() == ["01", "01A", "02"]


def test_restored_shot_gets_a_letter_when_its_number_is_taken(editor_client, locked_shots):
    editor_client.delete(get_shot_url(locked_shots[1]))
    editor_client.patch(get_shot_url(locked_shots[2]), {"number": "02"})

    editor_client.post(get_shot_url(locked_shots[1], "/restore"))

    assert list_numbers() == ["01", "01A", "02"]


@pytest.mark.parametrize(
    ("number", "expected_code"), [("7a", "shot_number_taken"), (" ", "blank"), ("1234567", "invalid")]
)
def test_unusable_number_is_refused(editor_client, locked_shots, number, expected_code):
    editor_client.patch(get_shot_url(locked_shots[0]), {"number": "7A"})

    response = editor_client.patch(get_shot_url(locked_shots[1]), {"number": number})

    assert (get_error_code(response), list_numbers()) == (expected_code, ["7A", "02", "03"])


def test_number_cannot_be_edited_while_unlocked(editor_client, shot):
    assert get_error_code(editor_client.patch(get_shot_url(shot), {"number": "7"})) == "numbers_not_locked"

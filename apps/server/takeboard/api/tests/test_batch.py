from uuid import uuid4

import pytest

from takeboard.api.batch.serializers import MAX_WRITES_PER_BATCH
from takeboard.api.tests.helpers import fetch_changes, get_error_code, get_project_url, get_shot_url, get_takes
from takeboard.shots.models import Shot
from takeboard.shots.tests.factories import ShotFactory


def build_write(method, path, **body):
    return {"method": method, "path": path, "body": body, "idempotencyKey": str(uuid4())}


def build_take(shot):
    return build_write("POST", f"/shots/{shot.id}/takes", delta=1)


def post_batch(client, project, writes, query=""):
    return client.post(get_project_url(project, f"/batch{query}"), {"writes": writes})


def test_each_write_sees_the_earlier_ones(editor_client, project):
    first_id, second_id = uuid4(), uuid4()
    writes = [
        build_write("POST", "/shots", id=first_id, content="Door opens"),
        build_write("POST", "/shot-numbers", action="lock"),
        build_write("POST", "/shots", id=second_id, afterShotId=None),
        build_write("PATCH", f"/shots/{second_id}", focalLengthMm=35),
    ]

    post_batch(editor_client, project, writes)

    assert list(Shot.objects.order_by("sort_index").values_list("id", "number", "focal_length_mm")) == [
        (second_id, "00A", 35),
        (first_id, "01", None),
    ]


def test_response_has_the_changes_since_the_cursor(editor_client, project, shot):
    cursor = fetch_changes(editor_client, project)["updatedAt"]
    writes = [build_write("PATCH", "", title="Night Ferry"), build_take(shot)]

    change_set = post_batch(editor_client, project, writes, f"?updatedAfter={cursor}").json()["changeSet"]

    assert (change_set["projects"][0]["title"], change_set["shots"][0]["takes"]) == ("Night Ferry", 1)
    assert change_set == {**fetch_changes(editor_client, project, cursor), "serverTime": change_set["serverTime"]}


def test_replayed_batch_applies_only_its_new_writes(editor_client, project, shot):
    writes = [build_take(shot) for _ in range(3)]
    post_batch(editor_client, project, writes[:2])

    response = post_batch(editor_client, project, writes)

    assert (response.json()["appliedCount"], get_takes(shot)) == (3, 3)


def test_write_shares_its_idempotency_key_with_its_own_route(editor_client, project, shot):
    write = build_take(shot)
    post_batch(editor_client, project, [write])

    editor_client.post(get_shot_url(shot, "/takes"), {"delta": 1}, headers={"Idempotency-Key": write["idempotencyKey"]})

    assert get_takes(shot) == 1


def test_refused_first_write_answers_its_error(status_client, project, shot):
    response = post_batch(status_client, project, [build_write("DELETE", f"/shots/{shot.id}"), build_take(shot)])

    assert (response.status_code, get_error_code(response)) == (403, "permission_denied")
    assert get_takes(shot) == 0


def test_batch_ends_before_a_refused_write(status_client, project, shot):
    writes = [build_take(shot), build_write("DELETE", f"/shots/{shot.id}"), build_take(shot)]

    response = post_batch(status_client, project, writes)

    assert (response.json()["appliedCount"], get_takes(shot)) == (1, 1)


def test_database_error_keeps_the_earlier_writes(editor_client, project, shot):
    duplicate_create = build_write("POST", "/shots", id=ShotFactory().id)

    response = post_batch(editor_client, project, [build_take(shot), duplicate_create])

    assert (response.json()["appliedCount"], get_takes(shot)) == (1, 1)


def test_refused_write_does_not_claim_its_key(editor_client, project, shot):
    take = build_take(shot)
    post_batch(editor_client, project, [build_take(shot), {**take, "body": {"delta": "many"}}])

    post_batch(editor_client, project, [take])

    assert get_takes(shot) == 2


@pytest.mark.parametrize(
    ("method", "path"),
    [("DELETE", ""), ("POST", "/batch"), ("POST", "/invites"), ("POST", "/unknown"), ("POST", "/../../projects")],
)
def test_other_routes_are_refused(owner_client, project, method, path):
    response = post_batch(owner_client, project, [build_write(method, path)])

    assert (response.status_code, get_error_code(response)) == (400, "not_batchable")


@pytest.mark.parametrize(
    ("write_count", "expected_status"), [(0, 400), (MAX_WRITES_PER_BATCH, 200), (MAX_WRITES_PER_BATCH + 1, 400)]
)
def test_write_count_is_limited(editor_client, project, shot, write_count, expected_status):
    response = post_batch(editor_client, project, [build_take(shot) for _ in range(write_count)])

    assert response.status_code == expected_status

"""What every endpoint shares: parsing, size limits, compression and caching."""

import gzip
import json

import pytest
from django.db import OperationalError, connection

from takeboard.api.tests.helpers import get_error_code, get_project_url, get_shot_url
from takeboard.shots.tests.factories import ShotFactory


@pytest.mark.parametrize(
    "body",
    ["{", "[]", "null", '{"durationSec": NaN}', '{"content": "\\ud800"}', "[" * 1000 + "]" * 1000, b"\xff"],
    ids=["truncated", "array", "null", "NaN", "lone surrogate", "deep nesting", "not UTF-8"],
)
def test_malformed_body_is_refused(editor_client, shot, body):
    assert editor_client.patch(get_shot_url(shot), body, content_type="application/json").status_code == 400


def test_body_above_one_megabyte_is_refused(editor_client, shot):
    response = editor_client.patch(get_shot_url(shot), {"notes": "x" * 1024 * 1024})

    assert (response.status_code, get_error_code(response)) == (413, "body_too_large")


def test_unknown_route_answers_json(user_client):
    response = user_client.get("/api/v1/projects/not-an-id/changes")

    assert (response.status_code, get_error_code(response)) == (404, "not_found")


def test_large_response_is_compressed(owner_client, project):
    ShotFactory.create_batch(20, project=project)

    response = owner_client.get(get_project_url(project, "/changes"), headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.content))["shots"]) == 20
    assert (response["Content-Encoding"], response["Content-Length"]) == ("gzip", str(len(response.content)))


def test_json_is_never_cached(user_client):
    assert user_client.get("/api/v1/projects")["Cache-Control"] == "no-store"


def test_rendered_response_keeps_no_data(user_client):
    response = user_client.get("/api/v1/projects")

    assert (response.json(), response.data) == ([], None)


def test_unreachable_database_answers_a_retryable_error(user_client):
    def fail_query(*arguments):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = user_client.get("/api/v1/projects")

    assert (response.status_code, get_error_code(response)) == (503, "server_busy")

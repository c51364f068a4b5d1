import json
import logging

import pytest

from config.log_format import JsonFormatter
from takeboard.projects.tests.factories import InviteFactory
from takeboard.sharing.models import generate_token


@pytest.fixture(autouse=True)
def capture_json(caplog):
    caplog.set_level(logging.INFO, "takeboard")
    caplog.handler.setFormatter(JsonFormatter())


def test_request_is_one_json_line_without_its_query_or_session_token(user_client, caplog):
    user_client.get("/api/v1/places", {"query": "Hengdian"})

    entry = json.loads(caplog.text)
    assert entry.keys() == {"time", "level", "logger", "message", "status", "duration_ms", "client_ip", "user_id"}
    assert (entry["message"], entry["status"], entry["user_id"]) == (
        "GET /api/v1/places",
        200,
        str(user_client.user.id),
    )


@pytest.mark.parametrize("path", ["/share/{}", "/api/v1/share-links/{}", "/api/v1/share-links/{}/images/1/full"])
def test_share_token_is_redacted(anonymous_client, caplog, path):
    anonymous_client.get(path.format(generate_token()))

    assert json.loads(caplog.text)["message"] == f"GET {path.format('[token]')}"


@pytest.mark.parametrize("path", ["/invite/{}", "/api/v1/invites/{}", "/api/v1/invites/{}/accept"])
def test_invite_token_is_redacted(anonymous_client, caplog, path):
    anonymous_client.get(path.format(InviteFactory().token))

    assert json.loads(caplog.text)["message"] == f"GET {path.format('[token]')}"


def test_server_error_is_logged_with_its_traceback_and_without_the_token(anonymous_client, caplog, monkeypatch):
    token = generate_token()
    monkeypatch.setattr("takeboard.api.sharing.public_views.get_shared_storyboard", lambda token: 1 / 0)
    anonymous_client.raise_request_exception = False

    anonymous_client.get(f"/api/v1/share-links/{token}")

    assert "ZeroDivisionError" in json.loads(caplog.text.splitlines()[0])["exception"]
    assert token not in caplog.text

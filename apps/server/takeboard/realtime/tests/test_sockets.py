from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
import socketio
from django.db import OperationalError, transaction
from django.utils import timezone
from websockets.sync.client import connect as connect_websocket

from takeboard.accounts.models import Session
from takeboard.api.tests.helpers import create_client, fetch_changes, get_project_url, get_shot_url
from takeboard.core.events import publish_user_event
from takeboard.core.tests.sql import execute_sql
from takeboard.projects.models import Membership
from takeboard.projects.tests.factories import MembershipFactory
from takeboard.projects.writes import write_project
from takeboard.realtime.tests.conftest import LIST_LISTENERS
from takeboard.realtime.tests.helpers import receive_pending_events

pytestmark = pytest.mark.django_db(transaction=True)

ENGINE_IO_CLOSE_PACKET = "1"


def post_take(client, shot, **options):
    return client.post(get_shot_url(shot, "/takes"), {"delta": 1}, **options)


def test_member_receives_the_writes_change_set(connect_socket, viewer_client, status_client, shot):
    socket = connect_socket(viewer_client.token)

    response = post_take(status_client, shot)

    assert socket.receive() == ("shot:takes", response.json())


def test_event_holds_only_its_own_write_when_the_writer_was_behind(connect_socket, editor_client, project, shot):
    old_cursor = fetch_changes(editor_client, project)["updatedAt"]
    socket = connect_socket(editor_client.token)
    editor_client.post(get_project_url(project, "/scenes"), {"id": uuid4()})

    editor_client.patch(get_shot_url(shot, f"?updatedAfter={old_cursor}"), {"notes": "x"})

    (_, scene_event), (_, shot_event) = socket.receive(), socket.receive()
    assert (shot_event["updatedAfter"], shot_event["scenes"]) == (scene_event["updatedAt"], [])


def test_event_above_the_notify_limit_carries_the_cursor(connect_socket, editor_client, shot):
    socket = connect_socket(editor_client.token)

    change_set = editor_client.patch(get_shot_url(shot), {"notes": "𠮷" * 2000}).json()

    assert socket.receive() == ("shot:update", {key: change_set[key] for key in ("projectId", "epoch", "updatedAt")})


def test_replay_and_refusal_publish_nothing(connect_socket, editor_client, viewer_client, shot):
    post_take(editor_client, shot, headers={"Idempotency-Key": "1"})
    socket = connect_socket(viewer_client.token)
    receive_pending_events(socket, viewer_client.user)

    post_take(editor_client, shot, headers={"Idempotency-Key": "1"})
    post_take(viewer_client, shot)

    assert receive_pending_events(socket, viewer_client.user) == []


def test_rolled_back_event_is_not_delivered(connect_socket, user_client, user):
    socket = connect_socket(user_client.token)

    with transaction.atomic():
        publish_user_event(user.id, "entitlement:change", {})
        transaction.set_rollback(True)

    assert receive_pending_events(socket, user) == []


def test_non_member_receives_nothing(connect_socket, user_client, editor_client, shot):
    socket = connect_socket(user_client.token)

    post_take(editor_client, shot)
    publish_user_event(editor_client.user.id, "notification:new", {})

    assert receive_pending_events(socket, user_client.user) == []


def test_removed_member_is_told_and_receives_no_later_event(connect_socket, viewer_client, owner_client, project, shot):
    socket = connect_socket(viewer_client.token)

    with write_project(project_id=project.id, user_id=project.owner_id, event_name="member:change") as write:
        write.delete(Membership.objects.get(user=viewer_client.user))
    post_take(owner_client, shot)

    assert receive_pending_events(socket, viewer_client.user) == [("member:change", {"projectId": str(project.id)})]


def test_members_of_a_deleted_project_are_told(connect_socket, viewer_client, owner_client, project):
    socket = connect_socket(viewer_client.token)

    owner_client.delete(get_project_url(project))

    assert socket.receive() == ("member:change", {"projectId": str(project.id)})


def test_added_member_joins_the_room(connect_socket, user_client, owner_client, project, shot):
    socket = connect_socket(user_client.token)

    with write_project(project_id=project.id, user_id=project.owner_id, event_name="member:change"):
        MembershipFactory(project=project, user=user_client.user)
    post_take(owner_client, shot)

    assert [socket.receive()[0], socket.receive()[0]] == ["member:change", "shot:takes"]


def test_creators_open_socket_joins_the_new_project(connect_socket, user_client):
    socket = connect_socket(user_client.token)
    project_id = uuid4()

    user_client.post("/api/v1/projects", {"id": project_id, "title": "New"})
    user_client.post(f"/api/v1/projects/{project_id}/shots", {"id": uuid4()})

    assert [socket.receive()[0], socket.receive()[0]] == ["member:change", "shot:update"]


@pytest.mark.parametrize("token", ["unknown", None, 7, "令牌"])
def test_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(token)


def test_sign_out_disconnects_only_that_session(connect_socket, user_client, user):
    socket, other_socket = connect_socket(user_client.token), connect_socket(create_client(user).token)

    user_client.post("/api/v1/auth/sign-out")

    assert socket.receive()[0] == "disconnect"
    assert receive_pending_events(other_socket, user) == []


@pytest.fixture
def shorten_refresh_interval(monkeypatch):
    monkeypatch.setattr("takeboard.realtime.listener.REFRESH_INTERVAL_SEC", 0.05)


def test_expired_session_is_disconnected(shorten_refresh_interval, connect_socket, user_client):
    socket = connect_socket(user_client.token)

    Session.objects.update(expires_at=timezone.now())

    assert socket.receive()[0] == "disconnect"


def test_cursor_is_sent_after_the_listener_reconnects(connect_socket, editor_client, shot):
    socket = connect_socket(editor_client.token)

    with transaction.atomic():
        cursor = post_take(editor_client, shot).json()["updatedAt"]
        execute_sql(f"SELECT pg_terminate_backend(pid, 10000) FROM ({LIST_LISTENERS}) AS listener")

    assert any(payload["updatedAt"] == cursor for _, payload in iter(socket.receive, None))


def test_database_outage_closes_the_transport_without_a_refusal(server_url, user_client, monkeypatch):
    monkeypatch.setattr("takeboard.realtime.server.authenticate_socket", AsyncMock(side_effect=OperationalError))

    with connect_websocket(f"ws{server_url.removeprefix('http')}/socket.io/?EIO=4&transport=websocket") as websocket:
        websocket.recv()
        websocket.send(f'40{{"token":"{user_client.token}"}}')

        assert websocket.recv() == ENGINE_IO_CLOSE_PACKET

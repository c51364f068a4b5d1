"""Realtime events. NOTIFY is part of the transaction, so an event is delivered if and only if its write commits."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

import orjson
from django.db import connection

EVENT_CHANNEL = "takeboard_events"
MAX_NOTIFY_BYTES = 7999
MEMBER_CHANGE_EVENT = "member:change"
# Never sent to a client: it disconnects the user's sockets whose session no longer exists.
SESSION_END_EVENT = "session:end"


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def get_project_room(project_id: UUID | str) -> str:
    return f"project:{project_id}"


def publish_user_event(user_id: UUID, name: str, payload: Mapping[str, Any]) -> None:
    """Send `payload`, whose keys are already camelCase, to every socket of one user."""
    publish_event(get_user_room(user_id), name, payload, fallback_payload={})


def publish_event(room: str, name: str, payload: Mapping[str, Any], *, fallback_payload: Mapping[str, Any]) -> None:
    """Send `payload` to `room`, or `fallback_payload` if it exceeds the NOTIFY size limit."""
    message = _encode_message(room, name, payload)
    if len(message) > MAX_NOTIFY_BYTES:
        message = _encode_message(room, name, fallback_payload)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_notify(%s, %s)", [EVENT_CHANNEL, message.decode()])


def _encode_message(room: str, name: str, payload: Mapping[str, Any]) -> bytes:
    # Decimal is the only type in a payload that orjson does not encode by itself.
    return orjson.dumps({"room": room, "name": name, "payload": payload}, default=float, option=orjson.OPT_UTC_Z)

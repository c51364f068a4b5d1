"""Relays committed events from PostgreSQL to the sockets of this process."""

import asyncio
import logging
from typing import Any

import orjson
from django.db import connection
from psycopg import AsyncConnection

from takeboard.core.events import (
    EVENT_CHANNEL,
    MEMBER_CHANGE_EVENT,
    SESSION_END_EVENT,
    get_project_room,
    get_user_room,
)
from takeboard.realtime.queries import list_member_ids
from takeboard.realtime.rooms import Rooms

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 1
REFRESH_INTERVAL_SEC = 30
# The connection only reads, so without keepalives a vanished server would go unnoticed.
CONNECTION_OPTIONS = {
    "application_name": "takeboard-listener",
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


async def relay_events(rooms: Rooms) -> None:
    while True:
        try:
            await _listen(rooms)
        except Exception as error:
            logger.warning("The event listener reconnects in %s s after: %r", RECONNECT_DELAY_SEC, error)
            await asyncio.sleep(RECONNECT_DELAY_SEC)


async def _listen(rooms: Rooms) -> None:
    async with await AsyncConnection.connect(**_get_connection_parameters(), autocommit=True) as listener:
        await listener.execute(f"LISTEN {EVENT_CHANNEL}")
        await rooms.refresh(list(rooms.subscriptions), send_cursors=True)
        while True:
            async for notification in listener.notifies(timeout=REFRESH_INTERVAL_SEC):
                await _dispatch_event(rooms, **orjson.loads(notification.payload))
            # Catches what publishes no event, such as an expired session.
            await rooms.refresh(list(rooms.subscriptions))


async def _dispatch_event(rooms: Rooms, *, room: str, name: str, payload: dict[str, Any]) -> None:
    """Events are dispatched one at a time, so a removed member leaves the room before the next one."""
    if name == SESSION_END_EVENT:
        await rooms.refresh(rooms.get_sids([room]))
        return
    if name == MEMBER_CHANGE_EVENT:
        is_project_event = room == get_project_room(payload.get("projectId", ""))
        member_ids = await list_member_ids(payload["projectId"]) if is_project_event else []
        await rooms.refresh(rooms.get_sids([room, *map(get_user_room, member_ids)]))
    await rooms.server.emit(name, payload, to=room)


def _get_connection_parameters() -> dict[str, Any]:
    parameters = {**connection.get_connection_params(), **CONNECTION_OPTIONS}
    # Django's cursor class is synchronous.
    del parameters["cursor_factory"]
    return parameters

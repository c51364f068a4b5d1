import asyncio
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from socketio import AsyncServer

from takeboard.core.events import MEMBER_CHANGE_EVENT, get_project_room, get_user_room
from takeboard.realtime.queries import Cursor, get_cursors_by_session


@dataclass
class Subscription:
    session_id: UUID
    project_ids: set[str] = field(default_factory=set)


class Rooms:
    """Keeps each socket of this process in its user's room and in the rooms of that user's projects."""

    def __init__(self, server: AsyncServer) -> None:
        self.server = server
        self.subscriptions: dict[str, Subscription] = {}
        # Without it, an older read of the memberships could be applied after a newer one.
        self.refresh_lock = asyncio.Lock()

    async def add_socket(self, sid: str, *, session_id: UUID, user_id: UUID) -> None:
        self.subscriptions[sid] = Subscription(session_id)
        await self.server.enter_room(sid, get_user_room(user_id))
        await self.refresh([sid])

    def remove_socket(self, sid: str) -> None:
        self.subscriptions.pop(sid, None)

    def get_sids(self, rooms: Iterable[str]) -> set[str]:
        return {sid for room in rooms for sid, _ in self.server.manager.get_participants("/", room)}

    async def refresh(self, sids: Iterable[str], *, send_cursors: bool = False) -> None:
        """Recompute the rooms of `sids`. `send_cursors` tells their clients to catch up on missed events."""
        async with self.refresh_lock:
            subscriptions = {sid: self.subscriptions[sid] for sid in sids if sid in self.subscriptions}
            if not subscriptions:
                return
            cursors_by_session = await get_cursors_by_session({item.session_id for item in subscriptions.values()})
            for sid, subscription in subscriptions.items():
                cursors = cursors_by_session.get(subscription.session_id)
                if cursors is None:
                    await self.server.disconnect(sid)
                    continue
                await self._set_projects(sid, subscription, cursors)
                if send_cursors:
                    for cursor in cursors:
                        await self.server.emit(MEMBER_CHANGE_EVENT, cursor, to=sid)

    async def _set_projects(self, sid: str, subscription: Subscription, cursors: list[Cursor]) -> None:
        if sid not in self.subscriptions:
            return
        previous_ids, subscription.project_ids = subscription.project_ids, {item["projectId"] for item in cursors}
        for project_id in subscription.project_ids - previous_ids:
            await self.server.enter_room(sid, get_project_room(project_id))
        for project_id in previous_ids - subscription.project_ids:
            await self.server.leave_room(sid, get_project_room(project_id))
            await self.server.emit(MEMBER_CHANGE_EVENT, {"projectId": project_id}, to=sid)

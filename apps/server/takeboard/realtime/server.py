import asyncio
import logging
from typing import Any

import socketio
from django.db import Error as DatabaseError

from takeboard.realtime.listener import relay_events
from takeboard.realtime.queries import authenticate_socket
from takeboard.realtime.rooms import Rooms

logger = logging.getLogger(__name__)

# Clients send nothing but the handshake.
MAX_MESSAGE_BYTES = 4096


class RealtimeServer:
    def __init__(self) -> None:
        # Any origin may connect, because the credential is a token in the handshake and not a cookie.
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.rooms = Rooms(self.server)
        self.server.on("connect", self.handle_connect)
        self.server.on("disconnect", self.handle_disconnect)

    def wrap_application(self, http_application: object) -> Any:
        """Return an ASGI application that serves /socket.io and passes other requests to `http_application`."""
        return socketio.ASGIApp(self.server, http_application, on_startup=self.start, on_shutdown=self.stop)

    async def start(self) -> None:
        self.relay_task = asyncio.create_task(relay_events(self.rooms))

    async def stop(self) -> None:
        self.relay_task.cancel()
        await asyncio.wait([self.relay_task])

    async def handle_connect(self, sid: str, environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            ids = await authenticate_socket(token) if isinstance(token, str) and token.isascii() else None
            if ids is None:
                raise socketio.exceptions.ConnectionRefusedError("authentication_failed")
            await self.rooms.add_socket(sid, session_id=ids[0], user_id=ids[1])
        except DatabaseError as error:
            # A client never retries after a refusal, but it reconnects after a closed transport.
            logger.warning("Closing socket %s after: %r", sid, error)
            if transport_id := self.server.manager.eio_sid_from_sid(sid, "/"):
                await self.server.eio.disconnect(transport_id)

    async def handle_disconnect(self, sid: str, reason: str) -> None:
        self.rooms.remove_socket(sid)

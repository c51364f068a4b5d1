from collections.abc import Awaitable, Callable
from typing import Any

import orjson
from django.conf import settings

type AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


def limit_request_body(application: AsgiApplication) -> AsgiApplication:
    """Refuse an oversized or unsized body unread. All of it would be written to disk before any view runs."""

    async def handle_request(scope: dict[str, Any], receive: Any, send: Any) -> None:
        if scope["type"] != "http":
            await send({"type": "websocket.close"})
            return
        headers = dict(scope["headers"])
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if b"transfer-encoding" in headers:
            await _send_error(send, 411, "length_required", "A request body needs a Content-Length header.")
        elif int(headers.get(b"content-length", 0)) > max_bytes:
            await _send_error(send, 413, "body_too_large", f"The request body exceeds {max_bytes} bytes.")
        else:
            await application(scope, receive, send)

    return handle_request


async def _send_error(send: Any, status_code: int, code: str, detail: str) -> None:
    # Without the CORS header, a browser would report a network error, which the app retries.
    headers = [(b"content-type", b"application/json"), (b"access-control-allow-origin", b"*")]
    body = orjson.dumps({"type": "client_error", "errors": [{"code": code, "detail": detail, "attr": None}]})
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})

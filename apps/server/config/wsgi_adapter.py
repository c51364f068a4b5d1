"""Runs Django's WSGI handler under ASGI, with one switch to a pooled thread for each request.

Django's ASGI handler starts a thread for each request, and returns to the event loop between the middleware, the view
and the renderer, which a write does while it holds the project's clock lock. a2wsgi reads the body from its thread, so
a slow upload would hold that thread and its transaction.
"""

import sys
from tempfile import SpooledTemporaryFile
from typing import IO, Any
from wsgiref.types import WSGIApplication, WSGIEnvironment

from anyio import CapacityLimiter, to_thread

from config.body_limit import AsgiApplication

# Threads start on demand. Requests that wait for the database pool or an outside service each hold one.
MAX_THREAD_COUNT = 256
MAX_IN_MEMORY_BODY_BYTES = 1024 * 1024
UNPREFIXED_HEADER_KEYS = ("CONTENT_LENGTH", "CONTENT_TYPE")

type Message = dict[str, Any]


def adapt_wsgi_application(application: WSGIApplication) -> AsgiApplication:
    """Buffer the request and the response of `application`, so that no thread waits for a client."""
    limiter = CapacityLimiter(MAX_THREAD_COUNT)

    async def handle_request(scope: dict[str, Any], receive: Any, send: Any) -> None:
        with SpooledTemporaryFile(MAX_IN_MEMORY_BODY_BYTES) as body:
            has_more_body = True
            while has_more_body:
                message = await receive()
                if message["type"] == "http.disconnect":
                    return
                body.write(message.get("body", b""))
                has_more_body = message.get("more_body", False)
            body.seek(0)
            environ = _build_environ(scope, body)
            # AnyIO reuses the most recent thread. ThreadPoolExecutor rotates them, and each retains a malloc arena.
            messages = await to_thread.run_sync(_call_application, application, environ, limiter=limiter)
        for message in messages:
            await send(message)

    return handle_request


def _build_environ(scope: dict[str, Any], body: IO[bytes]) -> WSGIEnvironment:
    root_path = scope.get("root_path", "")
    server_name, server_port = scope.get("server") or ("unknown", 0)
    environ: WSGIEnvironment = {
        "REQUEST_METHOD": scope["method"],
        # PEP 3333 represents bytes as Latin-1 strings.
        "SCRIPT_NAME": root_path.encode().decode("latin-1"),
        "PATH_INFO": scope["path"].removeprefix(root_path).encode().decode("latin-1"),
        "QUERY_STRING": scope["query_string"].decode("latin-1"),
        "SERVER_NAME": server_name,
        "SERVER_PORT": str(server_port or 0),
        "SERVER_PROTOCOL": f"HTTP/{scope.get('http_version', '1.1')}",
        "wsgi.version": (1, 0),
        "wsgi.url_scheme": scope.get("scheme", "http"),
        "wsgi.input": body,
        "wsgi.errors": sys.stderr,
        "wsgi.multithread": True,
        "wsgi.multiprocess": True,
        "wsgi.run_once": False,
    }
    if client := scope.get("client"):
        environ["REMOTE_ADDR"] = client[0]
    for name, value in scope["headers"]:
        # Its key would equal that of the hyphenated name, which a proxy may have set or removed.
        if b"_" in name:
            continue
        key = name.decode("latin-1").upper().replace("-", "_")
        key = key if key in UNPREFIXED_HEADER_KEYS else f"HTTP_{key}"
        text = value.decode("latin-1")
        environ[key] = f"{environ[key]},{text}" if key in environ else text
    return environ


def _call_application(application: WSGIApplication, environ: WSGIEnvironment) -> list[Message]:
    start_message: Message = {"type": "http.response.start"}
    chunks: list[bytes] = []

    def start_response(status: str, headers: list[tuple[str, str]], exc_info: object = None) -> Any:
        start_message["status"] = int(status[:3])
        start_message["headers"] = [(name.encode("ascii"), value.encode("latin-1")) for name, value in headers]
        return chunks.append

    response = application(environ, start_response)
    try:
        chunks.extend(response)
    finally:
        # Django returns the thread's database connection to the pool here.
        if hasattr(response, "close"):
            response.close()
    return [start_message, {"type": "http.response.body", "body": b"".join(chunks)}]

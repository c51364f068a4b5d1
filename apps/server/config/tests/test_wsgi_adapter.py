import asyncio
from wsgiref.validate import validator

import pytest
from asgiref.testing import ApplicationCommunicator

from config.wsgi_adapter import MAX_IN_MEMORY_BODY_BYTES, MAX_THREAD_COUNT, adapt_wsgi_application

SCOPE = {"type": "http", "method": "POST", "path": "/", "query_string": b"", "headers": []}
TIMEOUT_SEC = 60


@pytest.fixture
def environs():
    return []


@pytest.fixture
def application(environs):
    """Records each environ and echoes the body. The validator fails on a violation of PEP 3333."""

    def echo_body(environ, start_response):
        environs.append(environ)
        body = environ["wsgi.input"].read(-1)
        start_response("201 Created", [("Content-Type", "text/plain")])
        return [body[:1], body[1:]]

    return adapt_wsgi_application(validator(echo_body))


async def send_request(application, chunks=(), **scope):
    communicator = ApplicationCommunicator(application, {**SCOPE, **scope})
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
    await communicator.send_input({"type": "http.request"})
    return await communicator.receive_output(TIMEOUT_SEC), await communicator.receive_output(TIMEOUT_SEC)


async def start_upload(application):
    communicator = ApplicationCommunicator(application, SCOPE)
    await communicator.send_input({"type": "http.request", "body": b"first", "more_body": True})
    return communicator


def test_response_has_the_status_and_headers(application):
    start, _ = asyncio.run(send_request(application))

    assert (start["status"], start["headers"]) == (201, [(b"Content-Type", b"text/plain")])


@pytest.mark.parametrize("chunk_bytes", [1, MAX_IN_MEMORY_BODY_BYTES], ids=["in memory", "on disk"])
def test_body_chunks_are_joined(application, chunk_bytes):
    chunks = [b"a" * chunk_bytes, b"b" * chunk_bytes]

    _, body_message = asyncio.run(send_request(application, chunks))

    assert body_message["body"] == b"".join(chunks)


@pytest.mark.parametrize(
    ("scope", "key", "expected"),
    [
        ({"client": ("203.0.113.7", 0)}, "REMOTE_ADDR", "203.0.113.7"),
        ({"scheme": "https"}, "wsgi.url_scheme", "https"),
        ({"path": "/镜"}, "PATH_INFO", "/\xe9\x95\x9c"),
        ({"path": "/mount/api", "root_path": "/mount"}, "PATH_INFO", "/api"),
        ({"query_string": b"query=%E9%95%9C"}, "QUERY_STRING", "query=%E9%95%9C"),
        ({"headers": [(b"content-type", b"text/csv")]}, "CONTENT_TYPE", "text/csv"),
        ({"headers": [(b"accept", b"a"), (b"accept", b"b")]}, "HTTP_ACCEPT", "a,b"),
        ({"headers": [(b"idempotency_key", b"1")]}, "HTTP_IDEMPOTENCY_KEY", None),
    ],
)
def test_environ_is_built_from_the_scope(application, environs, scope, key, expected):
    asyncio.run(send_request(application, **scope))

    assert environs[0].get(key) == expected


def test_stalled_uploads_hold_no_thread(application):
    async def send_request_after_stalled_uploads():
        uploads = [await start_upload(application) for _ in range(MAX_THREAD_COUNT)]
        start, _ = await send_request(application)
        for upload in uploads:
            upload.stop()
        return start

    assert asyncio.run(send_request_after_stalled_uploads())["status"] == 201


def test_aborted_upload_never_reaches_the_application(application, environs):
    async def abort_upload():
        upload = await start_upload(application)
        await upload.send_input({"type": "http.disconnect"})
        await upload.wait(TIMEOUT_SEC)

    asyncio.run(abort_upload())

    assert environs == []

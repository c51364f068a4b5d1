import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator
from django.core.exceptions import ImproperlyConfigured

from config.asgi import create_application

BUNDLE_NAME = f"entry-{'0' * 32}.js"

pytestmark = pytest.mark.django_db(transaction=True)


@async_to_sync
async def fetch_path(application, path, accept_encoding=""):
    """Return the response's headers and body."""
    headers = [(b"host", b"testserver"), (b"accept-encoding", accept_encoding.encode())]
    scope = {"type": "http", "method": "GET", "path": path, "query_string": b"", "headers": headers}
    communicator = ApplicationCommunicator(application, scope)
    await communicator.send_input({"type": "http.request"})
    start = await communicator.receive_output(timeout=60)
    body = b""
    while True:
        message = await communicator.receive_output(timeout=60)
        body += message.get("body", b"")
        if not message.get("more_body"):
            await communicator.wait(timeout=60)
            return {name.decode().lower(): value.decode() for name, value in start["headers"]}, body


@pytest.mark.parametrize(
    ("accept_encoding", "expected_body"), [("gzip, br", b"br"), ("gzip", b"gzip"), ("", b"uncompressed")]
)
def test_smallest_accepted_copy_is_sent(web_root, accept_encoding, expected_body):
    for suffix, content in {"": "uncompressed", ".gz": "gzip", ".br": "br"}.items():
        (web_root / f"{BUNDLE_NAME}{suffix}").write_text(content)

    _, body = fetch_path(create_application(), f"/{BUNDLE_NAME}", accept_encoding)

    assert body == expected_body


@pytest.mark.parametrize(
    ("file_name", "expected"), [(BUNDLE_NAME, "immutable"), ("service-worker.js", "max-age=0")], ids=["hashed", "plain"]
)
def test_only_a_hashed_file_is_cached(web_root, file_name, expected):
    (web_root / file_name).write_text("start()")

    headers, _ = fetch_path(create_application(), f"/{file_name}")

    assert expected in headers["cache-control"]


def test_index_file_has_the_page_headers(web_root):
    headers, _ = fetch_path(create_application(), "/index.html")

    assert "content-security-policy" in headers


def test_development_settings_read_a_changed_file_again(web_root):
    (web_root / "service-worker.js").write_text("first")
    application = create_application()
    (web_root / "service-worker.js").write_text("second version")

    headers, body = fetch_path(application, "/service-worker.js")

    assert (headers["content-length"], body) == ("14", b"second version")


def test_start_fails_without_a_web_build(web_root):
    (web_root / "index.html").unlink()

    with pytest.raises(ImproperlyConfigured, match="WEB_ROOT"):
        create_application()

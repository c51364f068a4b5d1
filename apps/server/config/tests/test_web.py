import pytest

pytestmark = pytest.mark.usefixtures("web_root")


def test_client_side_route_gets_the_index_page(client):
    response = client.get("/projects/1/board")

    assert (response.content, response["Cache-Control"]) == (b"<html>", "no-cache")


def test_missing_file_is_not_found(client):
    assert client.get("/missing.js").status_code == 404


@pytest.mark.parametrize("path", ["/share/token", "/invite/token"])
def test_page_with_a_token_is_not_indexed_or_referred(client, path):
    response = client.get(path)

    assert (response["X-Robots-Tag"], response["Referrer-Policy"]) == ("noindex", "no-referrer")


def test_page_blocks_inline_scripts_and_framing(client):
    directives = dict(item.split(" ", 1) for item in client.get("/")["Content-Security-Policy"].split("; "))

    assert "'unsafe-inline'" not in directives["script-src"]
    assert directives["frame-ancestors"] == "'none'"


def test_http_is_redirected_to_https(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/sign-in")["Location"] == "https://testserver/sign-in"


def test_https_response_has_hsts(client):
    assert client.get("/", secure=True)["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"

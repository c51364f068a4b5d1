import pytest


@pytest.fixture(autouse=True)
def web_root(settings, tmp_path):
    (tmp_path / "index.html").write_text("<html>")
    (tmp_path / f"entry-{'0' * 32}.js").write_text("start()")
    settings.WEB_ROOT = settings.WHITENOISE_ROOT = str(tmp_path)


def test_client_side_route_gets_the_index_page(client):
    response = client.get("/projects/1/board")

    assert (response.content, response["Cache-Control"]) == (b"<html>", "no-cache")


def test_hashed_file_is_immutable(client):
    assert "immutable" in client.get(f"/entry-{'0' * 32}.js")["Cache-Control"]


def test_missing_file_is_not_found(client):
    assert client.get("/missing.js").status_code == 404


@pytest.mark.parametrize("path", ["/share/token", "/invite/token"])
def test_page_with_a_token_is_not_indexed_or_referred(client, path):
    response = client.get(path)

    assert (response["X-Robots-Tag"], response["Referrer-Policy"]) == ("noindex", "no-referrer")

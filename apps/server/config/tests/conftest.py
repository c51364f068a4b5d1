import pytest


@pytest.fixture
def web_root(settings, tmp_path):
    directory = tmp_path / "web"
    directory.mkdir()
    (directory / "index.html").write_text("<html>")
    settings.WEB_ROOT = str(directory)
    return directory

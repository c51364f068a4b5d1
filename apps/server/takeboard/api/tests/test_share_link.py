import re

import pytest

from takeboard.api.tests.helpers import create_client, get_project_url, run_concurrently
from takeboard.sharing.models import ShareLink
from takeboard.sharing.tests.factories import ShareLinkFactory


@pytest.fixture
def url(project):
    return get_project_url(project, "/share-link")


@pytest.mark.parametrize("role", ["owner", "editor"])
def test_create_returns_a_url_with_a_32_character_token(create_member_client, role, url, settings):
    settings.APP_URL = "https://takeboard.test"

    response = create_member_client(role).post(url)

    token = ShareLink.objects.get().token
    assert re.fullmatch(r"[A-Za-z0-9]{32}", token)
    assert response.json() == {"url": f"https://takeboard.test/share/{token}"}


def test_get_without_a_link_returns_null(owner_client, url):
    assert owner_client.get(url).json() == {"url": None}


def test_editor_gets_the_link_that_the_owner_created(owner_client, editor_client, url):
    expected = owner_client.post(url).json()

    assert editor_client.get(url).json() == expected


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_return_one_link(project, url):
    clients = [create_client(project.owner) for _ in range(4)]

    responses = run_concurrently(lambda client: client.post(url), clients)

    assert len({response.json()["url"] for response in responses}) == 1
    assert ShareLink.objects.count() == 1


def test_editor_revokes_the_link(editor_client, project, url):
    link = ShareLinkFactory(project=project)

    response = editor_client.delete(url)

    link.refresh_from_db()
    assert response.json() == {"url": None}
    assert link.revoked_at is not None


def test_link_created_after_a_revocation_has_a_new_token(owner_client, url):
    revoked_url = owner_client.post(url).json()["url"]
    owner_client.delete(url)

    assert owner_client.post(url).json()["url"] not in (revoked_url, None)


@pytest.mark.parametrize("method", ["get", "post", "delete"])
@pytest.mark.parametrize(
    ("client_fixture", "expected_status"),
    [("status_client", 403), ("viewer_client", 403), ("user_client", 404), ("anonymous_client", 401)],
)
def test_other_users_are_refused(request, project, url, method, client_fixture, expected_status):
    ShareLinkFactory(project=project)

    response = getattr(request.getfixturevalue(client_fixture), method)(url)

    assert response.status_code == expected_status
    assert ShareLink.objects.get().revoked_at is None

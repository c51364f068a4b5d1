import pytest

from takeboard.accounts.languages import get_user_language
from takeboard.api.tests.helpers import fetch_changes


def test_rename_reaches_other_members(viewer_client, owner_client, project):
    cursor = fetch_changes(owner_client, project)["updatedAt"]

    viewer_client.patch("/api/v1/me", {"displayName": " 王小明 "})

    [membership] = fetch_changes(owner_client, project, cursor)["memberships"]
    assert (membership["userId"], membership["displayName"]) == (str(viewer_client.user.id), "王小明")


@pytest.mark.parametrize("values", [{"displayName": " "}, {"displayName": "x" * 41}, {"locale": "fr"}])
def test_invalid_value_is_refused(user_client, values):
    response = user_client.patch("/api/v1/me", values)

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, *values)


def test_system_locale_follows_the_requests_language(user_client, user):
    user_client.patch("/api/v1/me", {"locale": "system"}, headers={"Accept-Language": "zh-HK"})

    user.refresh_from_db()
    assert get_user_language(user) == "zh-Hant"

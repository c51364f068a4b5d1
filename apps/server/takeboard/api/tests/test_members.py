import pytest

from takeboard.api.tests.helpers import fetch_changes, get_error_code, get_project_url
from takeboard.projects.models import Membership
from takeboard.projects.tests.factories import MembershipFactory

NON_OWNER_ROLES = ["editor", "status", "viewer"]


def get_member_url(project, user):
    return get_project_url(project, f"/members/{Membership.objects.get(project=project, user=user).id}")


def test_role_change_applies_to_the_next_write(owner_client, editor_client, project, shot):
    owner_client.patch(get_member_url(project, editor_client.user), {"role": "viewer"})

    assert editor_client.patch(get_project_url(project, f"/shots/{shot.id}"), {"content": "x"}).status_code == 403


def test_nobody_can_be_made_owner(owner_client, editor_client, project):
    assert owner_client.patch(get_member_url(project, editor_client.user), {"role": "owner"}).status_code == 400


def test_owner_cannot_change_their_role_or_leave(owner_client, project):
    url = get_member_url(project, project.owner)

    assert get_error_code(owner_client.patch(url, {"role": "viewer"})) == "owner_role_fixed"
    assert get_error_code(owner_client.delete(url)) == "owner_role_fixed"


@pytest.mark.parametrize("role", NON_OWNER_ROLES)
def test_member_cannot_change_their_own_role(create_member_client, project, role):
    client = create_member_client(role)

    assert client.patch(get_member_url(project, client.user), {"role": "editor"}).status_code == 403


@pytest.mark.parametrize("role", NON_OWNER_ROLES)
def test_member_cannot_remove_another(create_member_client, project, role):
    other_member = MembershipFactory(project=project)

    assert create_member_client(role).delete(get_member_url(project, other_member.user)).status_code == 403


def test_removed_member_loses_the_project(owner_client, editor_client, project):
    owner_client.delete(get_member_url(project, editor_client.user))

    assert get_error_code(editor_client.get(get_project_url(project, "/changes"))) == "project_not_found"


@pytest.mark.parametrize("role", NON_OWNER_ROLES)
def test_member_leaves(create_member_client, project, role):
    client = create_member_client(role)

    assert client.delete(get_member_url(project, client.user)).status_code == 204
    assert client.get("/api/v1/projects").json() == []


def test_membership_of_another_project_is_not_found(owner_client, project):
    membership = MembershipFactory(user=project.owner)

    assert owner_client.delete(get_project_url(project, f"/members/{membership.id}")).status_code == 404


def test_removed_member_keeps_a_name_but_no_email_in_changes(owner_client, editor_client, project):
    owner_client.delete(get_member_url(project, editor_client.user))

    [tombstone] = [row for row in fetch_changes(owner_client, project)["memberships"] if row["deletedAt"]]
    assert (tombstone["displayName"], tombstone["email"]) == (editor_client.user.display_name, "")

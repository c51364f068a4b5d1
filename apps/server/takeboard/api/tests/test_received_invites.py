from datetime import UTC, datetime

import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import create_client, fetch_changes, get_error_code, run_concurrently
from takeboard.projects.models import Membership
from takeboard.projects.tests.factories import InviteFactory, MembershipFactory, ProjectFactory

PAST = datetime(2025, 1, 1, tzinfo=UTC)
CLOSED_STATES = [("expired", "expires_at"), ("revoked", "revoked_at"), ("accepted", "accepted_at")]


@pytest.fixture
def invite(project, user):
    return InviteFactory(project=project, email=user.email)


def get_preview(client, invite):
    return client.get(f"/api/v1/invites/{invite.token}")


def post_answer(client, invite, answer="accept"):
    return client.post(f"/api/v1/invites/{invite.token}/{answer}")


def test_accepting_joins_with_the_invited_role(user_client, invite, project):
    assert post_answer(user_client, invite).json() == {"projectId": str(project.id)}
    assert [summary["role"] for summary in user_client.get("/api/v1/projects").json()] == ["status"]


def test_new_member_reaches_the_others_in_their_next_changes(user_client, owner_client, invite, project):
    cursor = fetch_changes(owner_client, project)["updatedAt"]

    post_answer(user_client, invite)

    [membership] = fetch_changes(owner_client, project, cursor)["memberships"]
    assert membership["displayName"] == user_client.user.display_name


@pytest.mark.django_db(transaction=True)
def test_simultaneous_accepts_all_succeed_with_one_membership(user, invite):
    responses = run_concurrently(lambda client: post_answer(client, invite), [create_client(user) for _ in range(4)])

    assert {response.status_code for response in responses} == {200}
    assert Membership.objects.filter(user=user).count() == 1


def test_repeated_accept_keeps_a_changed_role(user_client, user, invite):
    post_answer(user_client, invite)
    Membership.objects.filter(user=user).update(role="viewer")

    post_answer(user_client, invite)

    assert Membership.objects.get(user=user).role == "viewer"


def test_removed_member_cannot_rejoin_with_the_used_link(user_client, user, invite):
    post_answer(user_client, invite)
    Membership.objects.filter(user=user).update(deleted_at=timezone.now())

    assert get_error_code(post_answer(user_client, invite)) == "invite_accepted"


def test_new_invite_revives_a_removed_membership(user_client, user, invite, project):
    membership = MembershipFactory(project=project, user=user, deleted_at=PAST)

    post_answer(user_client, invite)

    membership.refresh_from_db()
    assert (membership.deleted_at, membership.role) == (None, "status")


@pytest.mark.parametrize(("status", "field_name"), CLOSED_STATES)
def test_closed_invite_cannot_be_accepted(user_client, user, status, field_name):
    invite = InviteFactory(email=user.email, **{field_name: PAST})

    assert get_error_code(post_answer(user_client, invite)) == f"invite_{status}"
    assert not Membership.objects.filter(user=user).exists()


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_another_account_cannot_answer(viewer_client, invite, answer):
    assert get_error_code(post_answer(viewer_client, invite, answer)) == "invite_wrong_account"


def test_accepting_needs_a_session(anonymous_client, invite):
    assert post_answer(anonymous_client, invite).status_code == 401


def test_invite_to_a_deleted_project_is_unknown(user_client, user):
    invite = InviteFactory(email=user.email, project=ProjectFactory(deleted_at=PAST))

    assert get_preview(user_client, invite).status_code == 404
    assert post_answer(user_client, invite).status_code == 404


def test_signed_out_preview_masks_the_address(anonymous_client, invite, project):
    assert get_preview(anonymous_client, invite).json() == {
        "status": "pending",
        "role": "status",
        "maskedEmail": "u•••@example.test",
        "isAddressee": False,
        "projectTitle": "Night Ferry",
        "inviterName": project.owner.display_name,
        "joinedProjectId": None,
    }


@pytest.mark.parametrize(("status", "field_name"), CLOSED_STATES)
def test_preview_of_a_closed_invite_hides_the_project(anonymous_client, status, field_name):
    preview = get_preview(anonymous_client, InviteFactory(**{field_name: PAST})).json()

    assert (preview["status"], preview["projectTitle"], preview["inviterName"]) == (status, "", "")


def test_preview_leads_a_joined_addressee_to_the_project(user_client, invite, project):
    post_answer(user_client, invite)

    assert get_preview(user_client, invite).json()["joinedProjectId"] == str(project.id)


def test_list_has_the_own_pending_invites(user_client, user, invite):
    InviteFactory()
    InviteFactory(email=user.email, expires_at=PAST)
    InviteFactory(email=user.email, project=ProjectFactory(deleted_at=PAST))

    assert [item["token"] for item in user_client.get("/api/v1/invites").json()] == [invite.token]


def test_declining_removes_the_invite_from_the_list(user_client, invite):
    post_answer(user_client, invite, "decline")

    assert user_client.get("/api/v1/invites").json() == []

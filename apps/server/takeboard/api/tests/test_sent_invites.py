from datetime import timedelta

import pytest
from django.utils import timezone

from takeboard.accounts.tests.factories import UserFactory
from takeboard.api.tests.helpers import create_client, get_error_code, get_project_url, post_invite, run_concurrently
from takeboard.projects.models import Invite, Membership
from takeboard.projects.tests.factories import InviteFactory, ProjectFactory


def test_invite_mails_the_link_that_it_answers(owner_client, project, mailoutbox, settings):
    invite = post_invite(owner_client, project, "Sam@Example.test").json()

    [message] = mailoutbox
    assert invite["url"] == f"{settings.APP_URL}/invite/{invite['token']}"
    assert message.to == ["sam@example.test"]
    assert invite["url"] in message.body


def test_invite_expires_after_seven_days(owner_client, project, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    post_invite(owner_client, project)

    assert Invite.objects.get().expires_at == timezone.now() + timedelta(days=7)


def test_email_uses_the_language_of_the_addressee(owner_client, project, mailoutbox):
    post_invite(owner_client, project, UserFactory(locale="zh-Hant").email)

    assert "邀請你加入" in mailoutbox[0].subject


def test_email_to_a_new_address_uses_the_language_of_the_inviter(db, mailoutbox):
    project = ProjectFactory(owner__locale="zh-Hans")

    post_invite(create_client(project.owner), project)

    assert "邀请你加入" in mailoutbox[0].subject


def test_line_break_in_the_title_stays_text_in_the_subject(db, mailoutbox):
    project = ProjectFactory(title="Night\r\nBcc: {url}")

    post_invite(create_client(project.owner), project)

    assert "“Night Bcc: {url}”" in mailoutbox[0].subject


@pytest.mark.parametrize("role", ["editor", "status", "viewer"])
def test_only_the_owner_manages_invites(create_member_client, project, role):
    client = create_member_client(role)
    invite = InviteFactory(project=project)

    assert post_invite(client, project).status_code == 403
    assert client.get(get_project_url(project, "/invites")).status_code == 403
    assert client.delete(get_project_url(project, f"/invites/{invite.id}")).status_code == 403


def test_non_member_cannot_invite(user_client, project):
    assert post_invite(user_client, project).status_code == 404


@pytest.mark.parametrize(("email", "role"), [("sam", "viewer"), ("a" * 300 + "@b.co", "viewer"), ("a@b.co", "owner")])
def test_invalid_invite_is_refused(owner_client, project, email, role):
    assert post_invite(owner_client, project, email, role).status_code == 400


def test_inviting_a_member_changes_their_role(owner_client, viewer_client, project, mailoutbox):
    response = post_invite(owner_client, project, viewer_client.user.email.upper(), "editor")

    assert response.json()["status"] == "accepted"
    assert Membership.objects.get(user=viewer_client.user).role == "editor"
    assert mailoutbox == []


def test_inviting_the_owner_is_refused(owner_client, project):
    assert get_error_code(post_invite(owner_client, project, project.owner.email)) == "owner_role_fixed"


def test_inviting_again_renews_the_same_link(owner_client, project, mailoutbox):
    expired_invite = InviteFactory(project=project, expires_at=timezone.now())

    invite = post_invite(owner_client, project, expired_invite.email, "viewer").json()

    assert (invite["token"], invite["role"], invite["status"]) == (expired_invite.token, "viewer", "pending")
    assert len(mailoutbox) == 1


def test_inviting_after_a_revocation_makes_a_new_link(owner_client, project):
    revoked_invite = InviteFactory(project=project, revoked_at=timezone.now())

    assert post_invite(owner_client, project, revoked_invite.email).json()["token"] != revoked_invite.token


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_send_one_invite(owner_client, project, mailoutbox):
    clients = [create_client(project.owner) for _ in range(4)]

    run_concurrently(lambda client: post_invite(client, project), clients)

    assert (Invite.objects.count(), len(mailoutbox)) == (1, 1)


def test_pending_invites_count_toward_the_member_limit(owner_client, project):
    InviteFactory.create_batch(198, project=project)

    assert post_invite(owner_client, project, "last@example.test").status_code == 201
    assert get_error_code(post_invite(owner_client, project)) == "member_limit_reached"


def test_invites_are_rate_limited_across_deleted_projects(owner_client, project):
    InviteFactory.create_batch(200, project=ProjectFactory(owner=project.owner, deleted_at=timezone.now()))

    assert post_invite(owner_client, project).status_code == 429


def test_list_has_the_unanswered_invites(owner_client, project):
    InviteFactory(project=project)
    InviteFactory(project=project, expires_at=timezone.now())
    InviteFactory(project=project, accepted_at=timezone.now())
    InviteFactory(project=project, revoked_at=timezone.now())

    invites = owner_client.get(get_project_url(project, "/invites")).json()

    assert [invite["status"] for invite in invites] == ["pending", "expired"]


def test_owner_revokes_an_invite(owner_client, project):
    invite = InviteFactory(project=project)

    owner_client.delete(get_project_url(project, f"/invites/{invite.id}"))

    assert owner_client.get(f"/api/v1/invites/{invite.token}").json()["status"] == "revoked"


def test_invite_of_another_project_cannot_be_revoked(owner_client, project):
    invite = InviteFactory(email=project.owner.email)

    assert owner_client.delete(get_project_url(project, f"/invites/{invite.id}")).status_code == 404

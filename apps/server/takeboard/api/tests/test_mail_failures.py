"""A sign-in code or an invite commits before its e-mail is sent, so a failure has to revert it."""

import re
from smtplib import SMTPException
from threading import BoundedSemaphore

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.utils import timezone

from takeboard.accounts.models import SignInCode
from takeboard.api.tests.helpers import get_error_code, post_invite
from takeboard.projects.models import Invite
from takeboard.projects.received_invites import accept_invite
from takeboard.projects.tests.factories import InviteFactory

EMAIL = "sam@example.test"


@pytest.fixture
def refuse_mail(monkeypatch, anonymous_client, owner_client):
    """Return a function after which the mail server runs `during_send` and then refuses each message."""
    anonymous_client.raise_request_exception = owner_client.raise_request_exception = False

    def refuse(during_send=lambda: None):
        def refuse_messages(self, messages):
            during_send()
            raise SMTPException

        monkeypatch.setattr(EmailBackend, "send_messages", refuse_messages)

    return refuse


def request_code(client):
    return client.post("/api/v1/auth/request-code", {"email": EMAIL})


def test_previous_code_works_after_a_failed_resend(anonymous_client, refuse_mail, mailoutbox):
    request_code(anonymous_client)
    code = re.search(r"\d{6}", mailoutbox[0].subject)[0]
    refuse_mail()

    request_code(anonymous_client)

    assert anonymous_client.post("/api/v1/auth/verify-code", {"email": EMAIL, "code": code}).status_code == 200


def test_code_tried_during_a_failed_send_counts_toward_the_limit(anonymous_client, refuse_mail, settings):
    settings.SIGN_IN_CODES_PER_HOUR_BY_EMAIL = 1
    refuse_mail(during_send=lambda: SignInCode.objects.update(failed_attempt_count=1))

    error_codes = [get_error_code(request_code(anonymous_client)) for _ in range(2)]

    assert error_codes == ["email_unavailable", "rate_limited"]


def test_send_above_the_concurrency_limit_is_refused_at_once(anonymous_client, refuse_mail, monkeypatch):
    monkeypatch.setattr("takeboard.accounts.emails.send_semaphore", BoundedSemaphore(1))
    concurrent_responses = []
    refuse_mail(during_send=lambda: concurrent_responses.append(request_code(anonymous_client)))

    for _ in range(2):
        request_code(anonymous_client)

    assert [get_error_code(response) for response in concurrent_responses] == ["email_unavailable"] * 2


def test_failed_send_is_reported_and_stores_no_invite(owner_client, project, refuse_mail):
    refuse_mail()

    assert get_error_code(post_invite(owner_client, project, EMAIL)) == "email_unavailable"
    assert not Invite.objects.exists()


def test_failed_renewal_keeps_the_previous_invite(owner_client, project, refuse_mail):
    invite = InviteFactory(project=project, email=EMAIL, role="viewer", expires_at=timezone.now())
    refuse_mail()

    post_invite(owner_client, project, EMAIL)

    assert Invite.objects.values_list("role", "expires_at").get() == ("viewer", invite.expires_at)


def test_invite_accepted_during_a_failed_send_stays(owner_client, project, user, refuse_mail):
    refuse_mail(during_send=lambda: accept_invite(token=Invite.objects.get().token, user=user))

    post_invite(owner_client, project, user.email)

    assert Invite.objects.get().accepted_at is not None

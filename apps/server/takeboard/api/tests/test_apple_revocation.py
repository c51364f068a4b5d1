import math

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from django.utils import timezone
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from takeboard.accounts.apple.tokens import REVOCATION_RETRY_PERIOD
from takeboard.accounts.models import AppleToken, User
from takeboard.accounts.tasks import fetch_apple_token, retry_apple_revocations, revoke_apple_token
from takeboard.accounts.tests.apple_server import NONCE, SUBJECT, create_identity_token, encode_pem

# The tasks are published after a commit.
pytestmark = pytest.mark.django_db(transaction=True)


def sign_in(code=None):
    """Return a client with the new session."""
    body = {"identityToken": create_identity_token(), "nonce": NONCE, **({"authorizationCode": code} if code else {})}
    token = APIClient().post("/api/v1/auth/apple", body).json()["token"]
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def delete_account(client):
    assert client.delete("/api/v1/me").status_code == 204


def refuse_task(*arguments):
    raise OperationalError


@pytest.fixture
def failed_revocation(apple):
    client = sign_in(apple.authorize())
    apple.failure_counts["/auth/revoke"] = 1
    delete_account(client)


def test_deleting_the_account_revokes_the_authorization(apple):
    delete_account(sign_in(apple.authorize()))

    assert apple.authorized_subjects == set()
    assert not AppleToken.objects.exists()


def test_authorization_of_an_existing_account_is_never_revoked(apple):
    sign_in(apple.authorize()).post("/api/v1/auth/sign-out")

    retry_apple_revocations()
    revoke_apple_token(SUBJECT)

    assert apple.authorized_subjects == {SUBJECT}


def test_sign_in_without_a_code_keeps_the_stored_token(apple):
    sign_in(apple.authorize())

    delete_account(sign_in())

    assert apple.authorized_subjects == set()


def test_account_without_a_token_is_deleted(apple):
    delete_account(sign_in())

    assert not User.objects.exists()


def test_server_without_a_private_key_exchanges_no_code(apple, settings):
    settings.APPLE_PRIVATE_KEY = ""
    code = apple.authorize()

    delete_account(sign_in(code))

    assert code in apple.subjects_by_code


def test_failed_exchange_is_retried(apple):
    apple.failure_counts["/auth/token"] = 2

    sign_in(apple.authorize())

    assert AppleToken.objects.get().subject == SUBJECT


def test_sign_in_succeeds_while_the_token_endpoint_is_down(apple):
    apple.failure_counts["/auth/token"] = math.inf

    assert sign_in(apple.authorize()).get("/api/v1/me").status_code == 200


def test_sign_in_succeeds_while_the_broker_is_down(apple, monkeypatch):
    monkeypatch.setattr(fetch_apple_token, "delay", refuse_task)

    assert sign_in(apple.authorize()).get("/api/v1/me").status_code == 200


def test_refused_code_stores_no_token(apple):
    sign_in("expired")

    assert not AppleToken.objects.exists()


def test_code_of_another_user_cannot_revoke_their_authorization(apple):
    delete_account(sign_in(apple.authorize("other-subject")))

    retry_apple_revocations()

    assert apple.authorized_subjects == {"other-subject"}


def test_token_that_arrives_after_the_deletion_is_revoked(apple, monkeypatch):
    queued_arguments = []
    monkeypatch.setattr(fetch_apple_token, "delay", lambda *arguments: queued_arguments.extend(arguments))
    delete_account(sign_in(apple.authorize()))

    fetch_apple_token(*queued_arguments)
    retry_apple_revocations()

    assert apple.authorized_subjects == set()


def test_failed_revocation_is_retried(apple, failed_revocation):
    assert apple.authorized_subjects == {SUBJECT}

    retry_apple_revocations()

    assert apple.authorized_subjects == set()


def test_revocation_that_the_broker_refused_is_retried(apple, monkeypatch):
    client = sign_in(apple.authorize())
    with monkeypatch.context() as patch:
        patch.setattr(revoke_apple_token, "delay", refuse_task)
        delete_account(client)

    retry_apple_revocations()

    assert apple.authorized_subjects == set()


def test_new_sign_in_cancels_the_pending_revocation(apple, failed_revocation):
    sign_in()

    retry_apple_revocations()

    assert apple.authorized_subjects == {SUBJECT}


@pytest.mark.parametrize(
    "private_key", ["", encode_pem(ec.generate_private_key(ec.SECP256R1()))], ids=["missing", "wrong"]
)
def test_token_outlasts_a_misconfigured_key(failed_revocation, settings, private_key):
    settings.APPLE_PRIVATE_KEY = private_key

    retry_apple_revocations()

    assert AppleToken.objects.exists()


def test_token_is_erased_after_the_retry_period(apple, failed_revocation, time_machine):
    apple.failure_counts["/auth/revoke"] = math.inf
    time_machine.move_to(timezone.now() + REVOCATION_RETRY_PERIOD)

    retry_apple_revocations()

    assert not AppleToken.objects.exists()

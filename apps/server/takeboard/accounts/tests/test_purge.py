from datetime import timedelta

from django.utils import timezone

from takeboard.accounts.models import Session, SignInCode
from takeboard.accounts.sessions import SESSION_LIFETIME, create_session, hash_token
from takeboard.accounts.sign_in import RATE_LIMIT_WINDOW
from takeboard.accounts.tasks import purge_credentials


def test_code_is_kept_while_the_rate_limit_counts_it(db):
    SignInCode.objects.create(email="old@example.test", created_at=timezone.now() - timedelta(days=2))
    SignInCode.objects.create(email="recent@example.test", created_at=timezone.now() - RATE_LIMIT_WINDOW)

    purge_credentials()

    assert SignInCode.objects.get().email == "recent@example.test"


def test_only_expired_sessions_are_deleted(user, time_machine):
    create_session(user)
    time_machine.move_to(timezone.now() + SESSION_LIFETIME + timedelta(seconds=1))
    current_token = create_session(user)

    purge_credentials()

    assert Session.objects.get().token_hash == hash_token(current_token)

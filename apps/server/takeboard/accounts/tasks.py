from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from takeboard.accounts.apple.api import AppleApiError
from takeboard.accounts.apple.tokens import revoke_unlinked_token, select_unlinked_tokens, store_refresh_token
from takeboard.accounts.models import Session, SignInCode

# Longer than RATE_LIMIT_WINDOW, which counts used and expired codes too.
SIGN_IN_CODE_RETENTION = timedelta(days=1)


@shared_task
def purge_credentials() -> None:
    """Delete old sign-in codes, and expired sessions with their push tokens."""
    SignInCode.objects.filter(created_at__lt=timezone.now() - SIGN_IN_CODE_RETENTION).delete()
    Session.objects.filter(expires_at__lt=timezone.now()).delete()


# The delays add up to 155 s, and an authorization code lasts 5 minutes.
@shared_task(autoretry_for=(AppleApiError,), retry_backoff=5, retry_jitter=False, max_retries=5)
def fetch_apple_token(subject: str, code: str, redirect_uri: str) -> None:
    store_refresh_token(subject=subject, code=code, redirect_uri=redirect_uri)


@shared_task
def revoke_apple_token(subject: str) -> None:
    revoke_unlinked_token(subject)


@shared_task
def retry_apple_revocations() -> None:
    """Run by beat. It repeats the revocations that failed, or that were lost while the broker or a worker was down."""
    for subject in select_unlinked_tokens().values_list("subject", flat=True):
        revoke_apple_token.delay(subject)

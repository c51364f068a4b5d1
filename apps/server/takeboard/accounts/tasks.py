from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from takeboard.accounts.models import Session, SignInCode

# Longer than RATE_LIMIT_WINDOW, which counts used and expired codes too.
SIGN_IN_CODE_RETENTION = timedelta(days=1)


@shared_task
def purge_credentials() -> None:
    """Delete old sign-in codes, and expired sessions with their push tokens."""
    SignInCode.objects.filter(created_at__lt=timezone.now() - SIGN_IN_CODE_RETENTION).delete()
    Session.objects.filter(expires_at__lt=timezone.now()).delete()

"""Stores each Apple user's refresh token, and revokes it once no account is linked to its subject."""

import logging
from contextlib import suppress
from datetime import timedelta

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from takeboard.accounts.apple.api import (
    AppleApiError,
    InvalidGrantError,
    exchange_authorization_code,
    revoke_refresh_token,
)
from takeboard.accounts.models import AppleToken, User

logger = logging.getLogger(__name__)

REVOCATION_RETRY_PERIOD = timedelta(days=30)


def store_refresh_token(*, subject: str, code: str, redirect_uri: str) -> None:
    """Exchange the authorization `code` of `subject`. Raises `AppleApiError` if a retry may succeed."""
    try:
        grant = exchange_authorization_code(code=code, redirect_uri=redirect_uri)
    except InvalidGrantError as error:
        logger.warning("Apple refused an authorization code for redirect_uri=%s: %s", redirect_uri, error)
        return
    # The client supplies the code, which may therefore be another user's.
    if grant.subject == subject:
        values = {"refresh_token": grant.refresh_token, "revocation_failed_at": None}
        AppleToken.objects.update_or_create(subject=subject, defaults=values)


def select_unlinked_tokens() -> QuerySet[AppleToken]:
    """Select the tokens to revoke. A new sign-in links the subject again, which cancels a pending revocation."""
    return AppleToken.objects.exclude(Exists(User.objects.filter(apple_subject=OuterRef("subject"))))


def revoke_unlinked_token(subject: str) -> None:
    """Make one attempt. After a failure the row stays for the next, until `REVOCATION_RETRY_PERIOD` has passed."""
    token = select_unlinked_tokens().filter(subject=subject).first()
    if token is None:
        return
    # A concurrent sign-in may replace the refresh token, and that row must stay.
    unchanged_token = AppleToken.objects.filter(subject=subject, refresh_token=token.refresh_token)
    try:
        with suppress(InvalidGrantError):
            revoke_refresh_token(token.refresh_token)
    except AppleApiError as error:
        logger.error("Revoking an Apple token failed: %s", error)
        first_failed_at = token.revocation_failed_at or timezone.now()
        if timezone.now() < first_failed_at + REVOCATION_RETRY_PERIOD:
            unchanged_token.update(revocation_failed_at=first_failed_at)
            return
    unchanged_token.delete()

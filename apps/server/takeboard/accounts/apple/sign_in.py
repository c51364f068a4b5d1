"""Sign-in with an identity token that Apple issued."""

import hashlib
from dataclasses import dataclass
from functools import cache

import jwt
from django.conf import settings
from django.db import transaction

from takeboard.accounts.apple.api import APPLE_ISSUER, TIMEOUT_SECONDS, is_apple_api_configured
from takeboard.accounts.models import Language, User
from takeboard.accounts.tasks import fetch_apple_token
from takeboard.core.errors import InvalidInputError, NotFoundError, UnavailableError
from takeboard.core.row_security import bypass_row_security

CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    # A relay address when the user hides their own. None when Apple sent none or has not verified it.
    verified_email: str | None


@cache
def get_key_client() -> jwt.PyJWKClient:
    """Return the process's client for Apple's signing keys, which caches them."""
    return jwt.PyJWKClient(f"{settings.APPLE_API_URL}/auth/keys", timeout=TIMEOUT_SECONDS)


def verify_identity_token(*, identity_token: str, nonce: str) -> AppleIdentity:
    """Check the signature, issuer, audience and expiry of `identity_token`, and that it was issued for `nonce`.

    The token holds the SHA-256 of `nonce`, so a token intercepted on its way back to the app is unusable.
    """
    if not settings.APPLE_CLIENT_ID:
        raise NotFoundError("apple_not_configured", "APPLE_CLIENT_ID is not set.")
    try:
        claims = jwt.decode(
            identity_token,
            get_key_client().get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=settings.APPLE_CLIENT_ID,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise UnavailableError("apple_unavailable", "Apple's signing keys could not be fetched.") from error
    except jwt.PyJWTError as error:
        raise InvalidInputError("invalid_identity_token", "identityToken failed verification.") from error
    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise InvalidInputError("invalid_identity_token", "identityToken was not issued for nonce.")

    # Apple sends email_verified as a boolean or as a string.
    is_email_verified = "email" in claims and claims.get("email_verified") in (True, "true")
    return AppleIdentity(claims["sub"], claims["email"].lower() if is_email_verified else None)


def get_or_create_apple_user(*, identity: AppleIdentity, language: Language) -> User:
    """Return the user linked to `identity.subject`. The first sign-in links or creates one by verified e-mail."""
    with bypass_row_security():
        linked_user = User.objects.filter(apple_subject=identity.subject).first()
        email = linked_user.email if linked_user else identity.verified_email
        if email is None:
            raise InvalidInputError("apple_email_missing", "identityToken has no verified email to link an account by.")
        values = {"apple_subject": identity.subject, "device_language": language}
        return User.objects.update_or_create(email=email, defaults=values)[0]


def queue_code_exchange(*, subject: str, code: str, redirect_uri: str) -> None:
    """Have a worker exchange `code`, so that the sign-in neither waits for Apple nor fails with the broker."""
    if is_apple_api_configured():
        transaction.on_commit(lambda: fetch_apple_token.delay(subject, code, redirect_uri), robust=True)

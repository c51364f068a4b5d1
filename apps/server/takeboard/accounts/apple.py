"""Sign-in with an identity token that Apple issued."""

import hashlib
from dataclasses import dataclass

import jwt
from django.conf import settings

from takeboard.accounts.models import Language, User
from takeboard.core.errors import InvalidInputError, NotFoundError, UnavailableError
from takeboard.core.row_security import bypass_row_security

APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_SKEW_SECONDS = 30

apple_keys = jwt.PyJWKClient(f"{APPLE_ISSUER}/auth/keys", timeout=5)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    # A relay address when the user hides their own. None when Apple sent none or has not verified it.
    verified_email: str | None


def verify_identity_token(*, identity_token: str, nonce: str) -> AppleIdentity:
    """Check the signature, issuer, audience and expiry of `identity_token`, and that it was issued for `nonce`.

    The token holds the SHA-256 of `nonce`, so a token intercepted on its way back to the app is unusable.
    """
    if not settings.APPLE_CLIENT_ID:
        raise NotFoundError("apple_not_configured", "APPLE_CLIENT_ID is not set.")
    try:
        claims = jwt.decode(
            identity_token,
            apple_keys.get_signing_key_from_jwt(identity_token),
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

"""Sign-in with a one-time code sent by e-mail. Every `email` parameter is lowercase."""

import secrets
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from takeboard.accounts.emails import send_sign_in_email
from takeboard.accounts.models import Language, SignInCode, User
from takeboard.core.errors import InvalidInputError, RateLimitError
from takeboard.core.row_security import bypass_row_security

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


class WrongCodeError(InvalidInputError):
    # The failed attempt must count although the request fails.
    keeps_writes = True


def request_sign_in_code(*, email: str, ip_address: str, language: Language) -> None:
    """E-mail a new code, which replaces earlier ones. Known and unknown addresses take the same path."""
    ip_address = _widen_ipv6_address(ip_address)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    with bypass_row_security():
        _check_rate_limits(email=email, ip_address=ip_address)
        sign_in_code = SignInCode.objects.create(email=email, ip_address=ip_address, code_hash=_hash_code(email, code))
    try:
        send_sign_in_email(email=email, code=code, language=language)
    except Exception:
        _discard_unsent_code(sign_in_code)
        raise


def verify_sign_in_code(*, email: str, code: str, language: Language) -> User:
    """Consume the latest code of `email` and return its user, whom the first sign-in creates."""
    with bypass_row_security():
        sign_in_code = _lock_usable_code(email)
        if constant_time_compare(sign_in_code.code_hash, _hash_code(email, code)):
            sign_in_code.used_at = timezone.now()
            sign_in_code.save(update_fields=["used_at"])
            return User.objects.update_or_create(email=email, defaults={"device_language": language})[0]
        sign_in_code.failed_attempt_count += 1
        sign_in_code.save(update_fields=["failed_attempt_count"])
    raise WrongCodeError("invalid_code", "code does not match the latest code sent to email.")


def _discard_unsent_code(sign_in_code: SignInCode) -> None:
    """Restore the previous code and the rate limits. A code that was tried stays, or guesses would be unlimited."""
    with bypass_row_security():
        SignInCode.objects.filter(id=sign_in_code.id, failed_attempt_count=0, used_at=None).delete()


def _widen_ipv6_address(ip_address: str) -> str:
    """Return the /64 network of an IPv6 address, in which one client can use any address. Return others unchanged."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def _check_rate_limits(*, email: str, ip_address: str) -> None:
    with connection.cursor() as cursor:
        # Without the lock, concurrent requests would all pass the count.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"sign-in:{email}"])
    recent_codes = SignInCode.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    if (
        recent_codes.filter(email=email).count() >= settings.SIGN_IN_CODES_PER_HOUR_BY_EMAIL
        or recent_codes.filter(ip_address=ip_address).count() >= settings.SIGN_IN_CODES_PER_HOUR_BY_IP
    ):
        raise RateLimitError("rate_limited", "Too many sign-in codes were requested in the last hour.")


def _lock_usable_code(email: str) -> SignInCode:
    sign_in_code = SignInCode.objects.select_for_update().filter(email=email).order_by("id").last()
    if sign_in_code is None or sign_in_code.used_at or sign_in_code.created_at + CODE_LIFETIME <= timezone.now():
        raise InvalidInputError("code_expired", "email has no unused, unexpired code.")
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise InvalidInputError("too_many_attempts", f"The code is locked after {MAX_FAILED_ATTEMPTS} failed attempts.")
    return sign_in_code


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY, because a plain hash of six digits is reversible by enumeration.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()

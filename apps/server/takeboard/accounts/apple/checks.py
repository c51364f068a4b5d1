from typing import Any

import jwt
from django.conf import settings
from django.core import checks

from takeboard.accounts.apple.api import API_SETTING_NAMES, create_client_secret, is_apple_api_configured


def check_apple_settings(**options: Any) -> list[checks.CheckMessage]:
    """Report settings with which deleting an account could not revoke its authorization at Apple."""
    if not settings.APPLE_CLIENT_ID:
        return []
    if not is_apple_api_configured():
        missing_names = ", ".join(name for name in API_SETTING_NAMES if not getattr(settings, name))
        message = f"Deleting an account does not revoke its Apple authorization without {missing_names}."
        return [checks.Warning(message, id="accounts.W001")]
    try:
        create_client_secret()
    except jwt.PyJWTError:
        return [checks.Error("APPLE_PRIVATE_KEY is not a P-256 private key in PEM format.", id="accounts.E001")]
    return []

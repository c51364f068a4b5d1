"""The token endpoints of the Sign in with Apple REST API."""

import json
import time
from dataclasses import dataclass
from http.client import HTTPException
from urllib.error import HTTPError
from urllib.parse import urlencode
from urllib.request import urlopen

import jwt
from django.conf import settings

APPLE_ISSUER = "https://appleid.apple.com"
API_SETTING_NAMES = ("APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY")
TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleApiError(Exception):
    """Apple did not answer, or refused the server's credentials. The same request may succeed later."""


class InvalidGrantError(Exception):
    """The code or token is expired, used or revoked, or belongs to another client."""


@dataclass(frozen=True)
class AppleGrant:
    subject: str
    refresh_token: str


def is_apple_api_configured() -> bool:
    return all(getattr(settings, name) for name in API_SETTING_NAMES)


def create_client_secret() -> str:
    if not is_apple_api_configured():
        raise AppleApiError(f"The client secret needs {', '.join(API_SETTING_NAMES)}.")
    issued_at = int(time.time())
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": APPLE_ISSUER,
        "iat": issued_at,
        "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
    }
    private_key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.APPLE_KEY_ID})


def exchange_authorization_code(*, code: str, redirect_uri: str) -> AppleGrant:
    body = _post_form("/auth/token", grant_type="authorization_code", code=code, redirect_uri=redirect_uri)
    tokens = json.loads(body)
    # TLS has authenticated the sender. A failed fetch of the signing keys would waste the single-use code.
    claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
    return AppleGrant(claims["sub"], tokens["refresh_token"])


def revoke_refresh_token(refresh_token: str) -> None:
    _post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")


def _post_form(path: str, **fields: str) -> bytes:
    form = urlencode({"client_id": settings.APPLE_CLIENT_ID, "client_secret": create_client_secret(), **fields})
    try:
        with urlopen(f"{settings.APPLE_API_URL}{path}", form.encode(), TIMEOUT_SECONDS) as response:
            body: bytes = response.read()
    except HTTPError as error:
        error_code = _read_error_code(error)
        error_class = InvalidGrantError if error_code == "invalid_grant" else AppleApiError
        raise error_class(f"POST {path} answered status={error.code} error={error_code}") from error
    except (HTTPException, OSError) as error:
        raise AppleApiError(f"POST {path} failed: {error!r}") from error
    return body


def _read_error_code(response: HTTPError) -> str | None:
    with response:
        try:
            error_code: str = json.load(response)["error"]
        except (HTTPException, KeyError, OSError, ValueError):
            return None
    return error_code

from dataclasses import dataclass
from typing import cast
from uuid import UUID

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from takeboard.accounts.languages import parse_accept_language
from takeboard.accounts.models import Language, User
from takeboard.accounts.sessions import authenticate_token


@dataclass(frozen=True)
class Identity:
    """The value of `request.user`. Most requests need the ids only, so the user row is not loaded."""

    session_id: UUID
    id: UUID
    is_authenticated = True


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Identity, None]:
        ids = authenticate_token(key)
        if ids is None:
            raise AuthenticationFailed("The session token is unknown, revoked or expired.")
        return Identity(*ids), None


def get_user_id(request: Request) -> UUID:
    return cast(Identity, request.user).id


def get_session_id(request: Request) -> UUID:
    return cast(Identity, request.user).session_id


def get_user(request: Request) -> User:
    return User.objects.get(id=get_user_id(request))


def get_request_language(request: Request, default: str = Language.ENGLISH) -> Language:
    return parse_accept_language(request.headers.get("Accept-Language", "")) or Language(default)

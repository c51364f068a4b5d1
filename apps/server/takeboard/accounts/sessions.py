import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from django.db import connection
from django.utils import timezone

from takeboard.accounts.models import Session, User
from takeboard.core.events import SESSION_END_EVENT, publish_user_event
from takeboard.core.row_security import bypass_row_security

SESSION_LIFETIME = timedelta(days=365)


def create_session(user: User) -> str:
    """Start a session for `user` and return its token. Only the token's hash is stored."""
    token = secrets.token_urlsafe(32)
    with bypass_row_security():
        Session.objects.create(user=user, token_hash=hash_token(token), expires_at=timezone.now() + SESSION_LIFETIME)
    return token


def authenticate_token(token: str) -> tuple[UUID, UUID] | None:
    """Return `(session_id, user_id)` for a valid `token`, and make that user the transaction's current user."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM authenticate_session(%s, %s)", [hash_token(token), timezone.now()])
        ids: tuple[UUID, UUID] | None = cursor.fetchone()
    return ids


def end_session(*, session_id: UUID, user_id: UUID) -> None:
    # The delete cascades to rows, such as push tokens, that the API role may not delete.
    with bypass_row_security():
        Session.objects.filter(id=session_id, user_id=user_id).delete()
    publish_user_event(user_id, SESSION_END_EVENT, {})


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()

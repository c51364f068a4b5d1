"""Blocks that set the database role and the user whom the row-level policies see."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction

API_ROLE = "takeboard_api"
OWNER_ROLE = "none"  # PostgreSQL's name for the role that the connection logged in with.
# Bounds the wait for a project's clock row, so that one stalled project cannot exhaust the pool.
LOCK_TIMEOUT = "5s"


@contextmanager
def run_as_user(user_id: UUID | None, *, snapshot: bool = False) -> Iterator[None]:
    """Run a transaction under the policies. With `user_id=None`, no protected row is visible.

    `snapshot=True` selects REPEATABLE READ, unless an outer transaction has fixed the level.
    """
    with _run_as_role(API_ROLE, str(user_id or ""), snapshot=snapshot):
        yield


@contextmanager
def bypass_row_security() -> Iterator[None]:
    """Run a transaction as the tables' owner. Keep the block short, and evaluate querysets inside it."""
    with _run_as_role(OWNER_ROLE, ""):
        yield


@contextmanager
def _run_as_role(role: str, user_id: str, *, snapshot: bool = False) -> Iterator[None]:
    outer_identity = _get_identity() if connection.in_atomic_block else None
    with transaction.atomic():
        if snapshot and outer_identity is None:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
        _set_identity(role, user_id)
        yield
    # A local setting outlives a released savepoint. After an exception, the rollback has restored it.
    if outer_identity is not None:
        _set_identity(*outer_identity)


def _get_identity() -> tuple[str, str]:
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting('role'), coalesce(current_setting('app.user_id', true), '')")
        role, user_id = cursor.fetchone()
    return role, user_id


def _set_identity(role: str, user_id: str) -> None:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT set_config('role', %s, true), set_config('app.user_id', %s, true),"
            " set_config('lock_timeout', %s, true)",
            [role, user_id, LOCK_TIMEOUT],
        )

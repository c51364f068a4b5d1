"""Database reads of the socket server. They run outside a request, as the tables' owner."""

from collections.abc import Callable, Collection, Coroutine
from typing import Any
from uuid import UUID

from asgiref.sync import sync_to_async
from django.db import connection
from django.utils import timezone

from takeboard.accounts.models import Session
from takeboard.accounts.sessions import authenticate_token
from takeboard.projects.cursors import build_cursor_payload
from takeboard.projects.models import Membership

type Cursor = dict[str, Any]


def run_in_thread[**P, R](query: Callable[P, R]) -> Callable[P, Coroutine[Any, Any, R]]:
    def run_query(*args: P.args, **kwargs: P.kwargs) -> R:
        try:
            return query(*args, **kwargs)
        finally:
            # No request_finished signal returns this thread's connection to the pool.
            connection.close()

    return sync_to_async(run_query, thread_sensitive=False)


authenticate_socket = run_in_thread(authenticate_token)


@run_in_thread
def list_member_ids(project_id: str) -> list[UUID]:
    return list(Membership.objects.filter(project_id=project_id, deleted_at=None).values_list("user_id", flat=True))


@run_in_thread
def get_cursors_by_session(session_ids: Collection[UUID]) -> dict[UUID, list[Cursor]]:
    """Return the cursor of each project that a session may read. An ended session has no entry."""
    sessions = Session.objects.filter(id__in=session_ids, expires_at__gt=timezone.now())
    user_ids_by_session = dict(sessions.values_list("id", "user_id"))
    cursors_by_user: dict[UUID, list[Cursor]] = {user_id: [] for user_id in user_ids_by_session.values()}
    memberships = Membership.objects.filter(user_id__in=cursors_by_user, deleted_at=None, project__deleted_at=None)
    rows = memberships.values_list("user_id", "project_id", "project__clock__epoch", "project__clock__updated_at")
    for user_id, project_id, epoch, updated_at in rows:
        cursors_by_user[user_id].append(build_cursor_payload(project_id=project_id, epoch=epoch, updated_at=updated_at))
    return {session_id: cursors_by_user[user_id] for session_id, user_id in user_ids_by_session.items()}

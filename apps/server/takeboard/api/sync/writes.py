"""The HTTP side of the write path."""

from collections.abc import Callable, Collection
from datetime import datetime
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from takeboard.api.authentication import get_user_id
from takeboard.api.sync.change_set import ChangeSetSerializer, get_write_change_set
from takeboard.api.sync.serializers import CursorSerializer
from takeboard.api.validation import validate_input
from takeboard.core.errors import InvalidInputError
from takeboard.projects.access import check_role
from takeboard.projects.models.project import MAX_IDEMPOTENCY_KEY_LENGTH
from takeboard.projects.roles import EDITOR_ROLES, Role
from takeboard.projects.writes import ProjectWrite, begin_project_write

IDEMPOTENCY_HEADER = "Idempotency-Key"

# Decorates a view method that returns run_project_write().
project_write_schema = extend_schema(
    parameters=[CursorSerializer, OpenApiParameter(IDEMPOTENCY_HEADER, location=OpenApiParameter.HEADER)],
    responses={200: ChangeSetSerializer},
)


def run_project_write(
    request: Request,
    project_id: UUID,
    apply_changes: Callable[[ProjectWrite], object],
    *,
    event_name: str,
    roles: Collection[Role] = EDITOR_ROLES,
) -> Response:
    """Call `apply_changes` once per idempotency key, publish its rows, and answer with the caller's ChangeSet.

    Validate the body inside `apply_changes`: a replay must succeed even if the role or the data has changed since.
    """
    client_cursor = parse_cursor(request)
    write = begin_project_write(
        project_id=project_id, user_id=get_user_id(request), idempotency_key=_parse_idempotency_key(request)
    )
    if not write.is_replay:
        check_role(write.role, roles)
        apply_changes(write)

    change_set = get_write_change_set(write, client_cursor or write.previous_updated_at)
    if write.is_replay:
        return Response(change_set)
    if client_cursor in (None, write.previous_updated_at):
        write.publish(event_name, change_set)
    else:
        write.publish(event_name, get_write_change_set(write, write.previous_updated_at))
    return Response(change_set)


def parse_cursor(request: Request) -> datetime | None:
    if not request.query_params:
        return None
    cursor: datetime | None = validate_input(CursorSerializer, request.query_params).get("updatedAfter")
    return cursor


def _parse_idempotency_key(request: Request) -> str | None:
    key: str = request.META.get("HTTP_IDEMPOTENCY_KEY", "")
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable():
        raise InvalidInputError(
            "invalid_idempotency_key",
            f"{IDEMPOTENCY_HEADER} must be at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters.",
        )
    return key or None

"""The one write path for project data: lock and advance the clock, stamp the rows, publish one event."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import QuerySet

from takeboard.core.events import get_project_room, publish_event
from takeboard.projects.access import ProjectNotFoundError
from takeboard.projects.cursors import build_cursor_payload
from takeboard.projects.models import SyncedModel
from takeboard.projects.roles import Role

BULK_BATCH_SIZE = 500


@dataclass
class ProjectWrite:
    """A transaction that holds the project's clock lock. Its methods stamp rows with `updated_at`."""

    project_id: UUID
    user_id: UUID | None
    # None under bypass_row_security(), for a user who is not a member.
    role: Role | None
    epoch: UUID
    previous_updated_at: datetime
    updated_at: datetime
    # The idempotency key was claimed before. The clock has not advanced, and nothing may be changed.
    is_replay: bool
    # The project's state when the write began.
    shot_count: int
    are_numbers_locked: bool

    saved_rows: dict[tuple[type[SyncedModel], UUID], SyncedModel] = field(default_factory=dict)
    # Bulk changes are missing from saved_rows and must be read back.
    has_bulk_changes: bool = False

    def create(self, row: SyncedModel) -> None:
        row.updated_at = self.updated_at
        row.save(force_insert=True)
        self.saved_rows[type(row), row.id] = row

    def save(self, row: SyncedModel, field_names: Iterable[str]) -> None:
        row.updated_at = self.updated_at
        row.save(update_fields=[*field_names, "updated_at"])
        self.saved_rows[type(row), row.id] = row

    def delete(self, row: SyncedModel) -> None:
        """Leave a tombstone that keeps the row's data and position."""
        if row.deleted_at is None:
            row.deleted_at = self.updated_at
            self.save(row, ["deleted_at"])

    def bulk_create[Row: SyncedModel](self, rows: Sequence[Row]) -> None:
        for row in rows:
            row.updated_at = self.updated_at
        if rows:
            type(rows[0])._default_manager.bulk_create(rows, batch_size=BULK_BATCH_SIZE)
            self.has_bulk_changes = True

    def update[Row: SyncedModel](self, rows: QuerySet[Row], **values: Any) -> None:
        rows.update(**values, updated_at=self.updated_at)
        self.has_bulk_changes = True

    def update_column(self, model: type[SyncedModel], field_name: str, values_by_id: Mapping[UUID, Any]) -> None:
        """Give each row its own value in one statement. `QuerySet.bulk_update` takes seconds for 5,000 rows."""
        column_type = model._meta.get_field(field_name).cast_db_type(connection)  # type: ignore[union-attr]
        with connection.cursor() as cursor:
            cursor.execute(
                f"UPDATE {model._meta.db_table} AS target SET {field_name} = source.value, updated_at = %s"
                f" FROM unnest(%s::uuid[], %s::{column_type}[]) AS source (id, value) WHERE target.id = source.id",
                [self.updated_at, list(values_by_id), list(values_by_id.values())],
            )
        self.has_bulk_changes = True

    def publish(self, event_name: str, change_set: Mapping[str, Any] | None = None) -> None:
        """Announce the write. Without `change_set` the event carries the cursor, from which clients fetch."""
        cursor = build_cursor_payload(project_id=self.project_id, epoch=self.epoch, updated_at=self.updated_at)
        publish_event(get_project_room(self.project_id), event_name, change_set or cursor, fallback_payload=cursor)


def begin_project_write(*, project_id: UUID, user_id: UUID | None, idempotency_key: str | None = None) -> ProjectWrite:
    """Lock the clock, claim `idempotency_key` and advance the clock. The caller holds a transaction and publishes."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM begin_project_write(%s, %s, %s)", [project_id, user_id, idempotency_key])
        result = cursor.fetchone()
    if result is None:
        raise ProjectNotFoundError(project_id)
    role, *clock_state = result
    return ProjectWrite(project_id, user_id, Role(role) if role else None, *clock_state)


@contextmanager
def write_project(*, project_id: UUID, user_id: UUID | None, event_name: str) -> Iterator[ProjectWrite]:
    """Run a write that answers no ChangeSet, such as a task's or an invite's. It checks no role."""
    with transaction.atomic():
        write = begin_project_write(project_id=project_id, user_id=user_id)
        yield write
        write.publish(event_name)

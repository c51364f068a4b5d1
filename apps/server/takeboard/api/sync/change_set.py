"""The one payload of reads, write responses and events: a project's rows changed between two cursors."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from django.db import connection
from django.utils import timezone
from psycopg.abc import Buffer
from psycopg.adapt import Loader
from rest_framework import serializers

from takeboard.api.comments.row_serializers import CommentSerializer
from takeboard.api.projects.row_serializers import MembershipSerializer, ProjectSerializer
from takeboard.api.renderers import CamelCaseDict
from takeboard.api.schedule.row_serializers import CallSheetSerializer, CrewCallSerializer, ShootDaySerializer
from takeboard.api.shots.row_serializers import ReferenceImageSerializer, SceneSerializer, ShotSerializer
from takeboard.api.sync.tables import Table
from takeboard.projects.cursors import format_timestamp
from takeboard.projects.writes import ProjectWrite

type Tables = dict[str, Any]


class ChangeSetSerializer(serializers.Serializer[Any]):
    """Declares the tables and their columns. `Table` renders them, many times faster."""

    project_id = serializers.UUIDField()
    epoch = serializers.UUIDField()
    updated_after = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()
    server_time = serializers.DateTimeField()
    projects = ProjectSerializer(many=True)
    memberships = MembershipSerializer(many=True)
    scenes = SceneSerializer(many=True)
    shots = ShotSerializer(many=True)
    images = ReferenceImageSerializer(many=True)
    comments = CommentSerializer(many=True)
    shoot_days = ShootDaySerializer(many=True)
    call_sheets = CallSheetSerializer(many=True)
    crew_calls = CrewCallSerializer(many=True)


class JsonFragmentLoader(Loader):
    """Passes PostgreSQL's JSON to the renderer as bytes, without decoding it."""

    def load(self, data: Buffer) -> orjson.Fragment:
        return orjson.Fragment(bytes(data))


@cache
def get_tables() -> list[Table]:
    fields = ChangeSetSerializer().fields.items()
    return [Table(name, field.child) for name, field in fields if isinstance(field, serializers.ListSerializer)]


def read_change_set(
    *, project_id: UUID, epoch: UUID, updated_after: datetime | None, updated_at: datetime
) -> CamelCaseDict:
    """Read the rows changed since `updated_after`. The caller holds a snapshot or the project's clock lock."""
    if updated_after is not None and updated_after >= updated_at:
        tables: Tables = {table.key: [] for table in get_tables()}
    else:
        tables = _read_tables(project_id, updated_after)
    return _build_change_set(project_id, epoch, updated_after, updated_at, tables)


def get_write_change_set(write: ProjectWrite, updated_after: datetime) -> CamelCaseDict:
    """Return the rows changed from `updated_after` up to and including `write`, from memory where possible."""
    if write.has_bulk_changes or updated_after != write.previous_updated_at:
        return read_change_set(
            project_id=write.project_id, epoch=write.epoch, updated_after=updated_after, updated_at=write.updated_at
        )
    tables = {table.key: table.convert_rows(write.saved_rows.values()) for table in get_tables()}
    return _build_change_set(write.project_id, write.epoch, updated_after, write.updated_at, tables)


@cache
def _build_query(*, is_incremental: bool) -> str:
    return "SELECT " + ", ".join(table.build_subquery(is_incremental=is_incremental) for table in get_tables())


def _read_tables(project_id: UUID, updated_after: datetime | None) -> Tables:
    """PostgreSQL renders the JSON: one query instead of nine, and no per-row work that holds the GIL."""
    with connection.cursor() as cursor:
        cursor.adapters.register_loader("json", JsonFragmentLoader)
        query = _build_query(is_incremental=updated_after is not None)
        cursor.execute(query, {"project_id": project_id, "updated_after": updated_after})
        return {table.key: rows for table, rows in zip(get_tables(), cursor.fetchone(), strict=True)}


def _build_change_set(
    project_id: UUID, epoch: UUID, updated_after: datetime | None, updated_at: datetime, tables: Tables
) -> CamelCaseDict:
    return CamelCaseDict(
        projectId=project_id,
        epoch=epoch,
        updatedAfter=updated_after and format_timestamp(updated_after),
        updatedAt=format_timestamp(updated_at),
        serverTime=format_timestamp(timezone.now()),
        **tables,
    )

"""The one payload of reads, write responses and events: a project's rows changed between two cursors."""

from collections.abc import Iterable
from datetime import datetime
from functools import cache
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from takeboard.api.comments.row_serializers import CommentSerializer
from takeboard.api.projects.row_serializers import MembershipSerializer, ProjectSerializer
from takeboard.api.renderers import CamelCaseDict
from takeboard.api.schedule.row_serializers import CallSheetSerializer, CrewCallSerializer, ShootDaySerializer
from takeboard.api.shots.row_serializers import ReferenceImageSerializer, SceneSerializer, ShotSerializer
from takeboard.core.casing import to_camel_case
from takeboard.projects.cursors import format_cursor
from takeboard.projects.models import Project, SyncedModel
from takeboard.projects.writes import ProjectWrite

type Tables = dict[str, list[dict[str, Any]]]


class ChangeSetSerializer(serializers.Serializer[Any]):
    """Declares the tables and their columns. It never renders: that would take 10 times as long."""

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


class Table:
    def __init__(self, name: str, serializer: Any) -> None:
        self.key = to_camel_case(name)
        self.model: type[SyncedModel] = serializer.Meta.model
        self.columns: list[str] = [field.source for field in serializer.fields.values()]
        self.column_keys = [to_camel_case(field_name) for field_name in serializer.fields]
        self.time_keys = [
            to_camel_case(name) for name, field in serializer.fields.items() if isinstance(field, serializers.TimeField)
        ]

    def read_rows(self, project_id: UUID, updated_after: datetime | None) -> list[dict[str, Any]]:
        rows = self.model._default_manager.filter(**{"id" if self.model is Project else "project_id": project_id})
        if updated_after:
            rows = rows.filter(updated_at__gt=updated_after)
        return [self._build_row(values) for values in rows.values_list(*self.columns)]

    def convert_rows(self, rows: Iterable[SyncedModel]) -> list[dict[str, Any]]:
        return [self._build_row(attrgetter(*self.columns)(row)) for row in rows if isinstance(row, self.model)]

    def _build_row(self, values: Iterable[Any]) -> dict[str, Any]:
        row = dict(zip(self.column_keys, values, strict=True))
        for key in self.time_keys:
            row[key] = row[key] and row[key].isoformat("minutes")
        return row


@cache
def get_tables() -> list[Table]:
    fields = ChangeSetSerializer().fields.items()
    return [Table(name, field.child) for name, field in fields if isinstance(field, serializers.ListSerializer)]


def read_change_set(
    *, project_id: UUID, epoch: UUID, updated_after: datetime | None, updated_at: datetime
) -> CamelCaseDict:
    """Read the rows changed since `updated_after`. The caller holds a snapshot or the project's clock lock."""
    is_current = updated_after is not None and updated_after >= updated_at
    tables = {table.key: [] if is_current else table.read_rows(project_id, updated_after) for table in get_tables()}
    return _build_change_set(project_id, epoch, updated_after, updated_at, tables)


def get_write_change_set(write: ProjectWrite, updated_after: datetime) -> CamelCaseDict:
    """Return the rows changed from `updated_after` up to and including `write`, from memory where possible."""
    if write.has_bulk_changes or updated_after != write.previous_updated_at:
        return read_change_set(
            project_id=write.project_id, epoch=write.epoch, updated_after=updated_after, updated_at=write.updated_at
        )
    tables = {table.key: table.convert_rows(write.saved_rows.values()) for table in get_tables()}
    return _build_change_set(write.project_id, write.epoch, updated_after, write.updated_at, tables)


def _build_change_set(
    project_id: UUID, epoch: UUID, updated_after: datetime | None, updated_at: datetime, tables: Tables
) -> CamelCaseDict:
    return CamelCaseDict(
        projectId=project_id,
        epoch=epoch,
        updatedAfter=updated_after and format_cursor(updated_after),
        updatedAt=format_cursor(updated_at),
        serverTime=format_cursor(timezone.now()),
        **tables,
    )

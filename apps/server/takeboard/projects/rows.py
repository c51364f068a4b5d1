"""Reading and editing single rows within a `ProjectWrite`."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from takeboard.core.casing import to_camel_case
from takeboard.core.errors import ConflictError, NotFoundError
from takeboard.projects.models import EditableModel, ProjectRow
from takeboard.projects.writes import ProjectWrite


def find_row[Row: ProjectRow](write: ProjectWrite, model: type[Row], row_id: UUID) -> Row | None:
    """Return the project's row with `row_id`, which may be a tombstone."""
    return next(iter(model._default_manager.filter(project_id=write.project_id, id=row_id)), None)


def get_row[Row: ProjectRow](write: ProjectWrite, model: type[Row], row_id: UUID) -> Row:
    row = find_row(write, model, row_id)
    if row is None:
        raise NotFoundError("row_not_found", f"{model.__name__} {row_id} was not found in the project.")
    return row


def resolve_reference(
    write: ProjectWrite, values: Mapping[str, Any], field_name: str, model: type[ProjectRow]
) -> Mapping[str, Any]:
    """Return `values`, with None for `field_name` if the project lacks that row. Foreign keys accept any project's."""
    row_id = values.get(field_name)
    return {**values, field_name: None} if row_id and not find_row(write, model, row_id) else values


def check_row_limit(*, name: str, row_count: int, limit: int) -> None:
    """Refuse with the code `<name>_limit_reached` if `row_count`, which includes the new rows, exceeds `limit`."""
    if row_count > limit:
        raise ConflictError(f"{name}_limit_reached", f"The {name} limit of {limit} has been reached.")


def merge_fields(
    write: ProjectWrite, row: EditableModel, values: Mapping[str, Any], edited_at: int | None
) -> list[str]:
    """Assign each of `values` unless its field has a later edit, and return the names of the fields to save.

    `edited_at` is in epoch milliseconds and is clamped to the server's time. The later arrival wins a tie.
    """
    server_time = round(write.updated_at.timestamp() * 1000)
    edited_at = server_time if edited_at is None else min(edited_at, server_time)
    winning_names = [name for name in values if edited_at >= row.field_edited_at.get(to_camel_case(name), 0)]
    for name in winning_names:
        setattr(row, name, values[name])
        row.field_edited_at[to_camel_case(name)] = edited_at
    return [*winning_names, "field_edited_at"]


def update_row(write: ProjectWrite, row: EditableModel, values: Mapping[str, Any], edited_at: int | None) -> None:
    write.save(row, merge_fields(write, row, values, edited_at))

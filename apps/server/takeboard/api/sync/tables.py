"""Renders one ChangeSet table, from the database or from memory, with the columns that its serializer declares."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from operator import methodcaller
from typing import Any

from rest_framework import serializers

from takeboard.core.casing import to_camel_case
from takeboard.projects.cursors import format_timestamp
from takeboard.projects.models import Project, SyncedModel


@dataclass(frozen=True)
class Format:
    """One wire format, as a SQL template and as the equivalent Python function."""

    sql: str = "{}"
    convert: Callable[[Any], Any] = lambda value: value


FORMATS: dict[type, Format] = {
    serializers.DateTimeField: Format("""to_char({}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')""", format_timestamp),
    serializers.TimeField: Format("to_char({}, 'HH24:MI')", methodcaller("isoformat", "minutes")),
}


@dataclass(frozen=True)
class Column:
    key: str
    name: str
    format: Format

    def get_value(self, row: SyncedModel) -> Any:
        value = getattr(row, self.name)
        return None if value is None else self.format.convert(value)


class Table:
    def __init__(self, name: str, serializer: Any) -> None:
        self.key = to_camel_case(name)
        self.model: type[SyncedModel] = serializer.Meta.model
        self.columns = [
            Column(to_camel_case(field_name), field.source, FORMATS.get(type(field), Format()))
            for field_name, field in serializer.fields.items()
        ]

    def build_subquery(self, *, is_incremental: bool) -> str:
        """Select the rows as one JSON array. The parameters are `project_id` and, if incremental, `updated_after`."""
        columns = ", ".join(f'{column.format.sql.format(column.name)} AS "{column.key}"' for column in self.columns)
        condition = f"{'id' if self.model is Project else 'project_id'} = %(project_id)s"
        if is_incremental:
            condition += " AND updated_at > %(updated_after)s"
        rows = f"SELECT {columns} FROM {self.model._meta.db_table} WHERE {condition}"
        return f"(SELECT coalesce(json_agg(changed_row), '[]') FROM ({rows}) AS changed_row)"

    def convert_rows(self, rows: Iterable[SyncedModel]) -> list[dict[str, Any]]:
        table_rows = (row for row in rows if isinstance(row, self.model))
        return [{column.key: column.get_value(row) for column in self.columns} for row in table_rows]

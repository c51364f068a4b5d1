"""Choose a field for each column, from its header and its values."""

import re
from collections.abc import Callable

from takeboard.imports.parsing.camera import parse_camera_cell
from takeboard.imports.parsing.durations import has_start_times, parse_times
from takeboard.imports.parsing.headers import get_header_fields
from takeboard.imports.parsing.table import Table
from takeboard.imports.parsing.types import Column, ColumnField

SAMPLE_CELL_COUNT = 50
REPEATABLE_FIELDS = {ColumnField.DIALOGUE, ColumnField.NOTES, ColumnField.LABELED_NOTES, ColumnField.SKIP}

_VALUE_TESTS: dict[ColumnField, Callable[[str], object]] = {
    ColumnField.NUMBER: re.compile(r"#?[A-Za-z]{0,2}\d{1,4}(?:-\d{1,3})?(?![sS]|mm)[A-Za-z]{0,2}").fullmatch,
    ColumnField.SHOT_SIZE: lambda cell: parse_camera_cell(cell).shot_size,
    ColumnField.MOVEMENT: lambda cell: parse_camera_cell(cell).movement,
    ColumnField.FOCAL_LENGTH: lambda cell: parse_camera_cell(cell).focal_length_mm,
    ColumnField.DURATION: parse_times,
}


def _find_fitting_field(candidates: list[ColumnField], cells: list[str]) -> ColumnField | None:
    """Return the first of `candidates` that most of `cells` are values of."""
    samples = cells[:SAMPLE_CELL_COUNT]
    for field in candidates:
        is_value = _VALUE_TESTS.get(field)
        if is_value and 2 * sum(bool(is_value(cell)) for cell in samples) > len(samples):
            return field
    return None


def _choose_field(header: str, cells: list[str], used_fields: set[ColumnField]) -> ColumnField:
    header_fields = get_header_fields(header) if header else list(_VALUE_TESTS)
    candidates = [field for field in header_fields if field not in used_fields - REPEATABLE_FIELDS]
    if header and len(header_fields) == 1:
        field = next(iter(candidates), None)
    else:
        field = _find_fitting_field(candidates, cells)
    if field is None or (field is ColumnField.DURATION and has_start_times(cells)):
        return ColumnField.LABELED_NOTES
    return field


def map_columns(table: Table) -> list[Column]:
    cells_by_column = [table.get_column_cells(index) for index in range(len(table.headers))]
    columns = [
        Column(header, sample=next(iter(cells), ""))
        for header, cells in zip(table.headers, cells_by_column, strict=True)
    ]
    # A header that names one field claims it before an ambiguous or missing header can.
    for index in sorted(range(len(columns)), key=lambda index: len(get_header_fields(table.headers[index])) != 1):
        used_fields = {column.field for column in columns}
        columns[index].field = _choose_field(table.headers[index], cells_by_column[index], used_fields)

    if all(column.field is not ColumnField.CONTENT for column in columns):
        # Every shot list describes its frames, so the unmapped column with the most text does.
        text_lengths = {
            index: sum(map(len, cells))
            for index, cells in enumerate(cells_by_column)
            if cells and columns[index].field is ColumnField.LABELED_NOTES
        }
        if text_lengths:
            columns[max(text_lengths, key=text_lengths.__getitem__)].field = ColumnField.CONTENT
        elif len(columns) == 1:
            columns[0].field = ColumnField.CONTENT
    return columns

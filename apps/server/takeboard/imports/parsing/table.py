"""Arrange source rows as one table: headers, shot rows and scene headings."""

from collections import Counter
from dataclasses import dataclass, field

from takeboard.imports.parsing.errors import TooManyColumnsError
from takeboard.imports.parsing.headers import count_headers, is_header_row
from takeboard.imports.parsing.limits import MAX_COLUMN_COUNT
from takeboard.imports.parsing.scenes import parse_scene_heading
from takeboard.imports.parsing.types import SkippedRow, SourceRow
from takeboard.imports.parsing.vocabulary import SINGLE_COLUMN_HEADERS, TOTAL_LABELS, UNITS, normalize_term

MAX_TITLE_ROW_COUNT = 20


@dataclass(frozen=True)
class TableRow:
    number: int
    cells_by_column: dict[int, str]
    heading: str | None
    """The scene heading directly above this row."""


@dataclass
class Table:
    headers: list[str] = field(default_factory=list)
    indexes_by_key: dict[tuple[str, int], int] = field(default_factory=dict)
    rows: list[TableRow] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)

    def get_column_cells(self, column_index: int) -> list[str]:
        return [row.cells_by_column[column_index] for row in self.rows if column_index in row.cells_by_column]


def _is_scene_heading(row: SourceRow) -> bool:
    return row.is_heading or (len(row.filled_cells) == 1 and parse_scene_heading(row.filled_cells[0]) is not None)


def _is_units_row(row: SourceRow) -> bool:
    return all(cell.strip("()[]（）-").casefold() in {"", *UNITS} for cell in row.filled_cells)


def _is_total_row(row: SourceRow) -> bool:
    label, *values = row.filled_cells
    return normalize_term(label) in TOTAL_LABELS and all(value[0].isdigit() for value in values)


def _find_first_header(rows: list[SourceRow]) -> SourceRow | None:
    """Return the row with the most headers: a title block can hold "Location" and "Time", too."""
    header_rows = filter(is_header_row, rows[:MAX_TITLE_ROW_COUNT])
    single_header = next((row for row in rows[:1] if normalize_term("".join(row.cells)) in SINGLE_COLUMN_HEADERS), None)
    return max(header_rows, key=count_headers, default=single_header)


def _get_column_keys(headers: list[str]) -> list[tuple[str, int]]:
    """Identify columns by header and occurrence, so that the tables of one file share them."""
    occurrences: Counter[str] = Counter()
    keys = []
    for term in map(normalize_term, headers):
        occurrences[term] += 1
        keys.append((term, occurrences[term]))
    return keys


def _is_later_header(row: SourceRow, table: Table) -> bool:
    known_count = sum((normalize_term(cell), 1) in table.indexes_by_key for cell in row.filled_cells)
    return known_count >= 2 and 2 * known_count > len(row.filled_cells) and is_header_row(row)


def _add_columns(table: Table, headers: list[str]) -> list[int]:
    """Add the `headers` that `table` lacks, and return each one's column index."""
    keys = _get_column_keys(headers)
    for header, key in zip(headers, keys, strict=True):
        if key not in table.indexes_by_key:
            table.indexes_by_key[key] = len(table.headers)
            table.headers.append(header)
    if len(table.headers) > MAX_COLUMN_COUNT:
        raise TooManyColumnsError
    return [table.indexes_by_key[key] for key in keys]


def build_table(rows: list[SourceRow]) -> Table:
    table = Table()
    width = max((len(row.cells) for row in rows), default=0)
    first_header = _find_first_header(rows)
    column_indexes = [] if first_header else _add_columns(table, [""] * width)
    heading_row: SourceRow | None = None

    def skip_row(row: SourceRow | None) -> None:
        if row:
            table.skipped_rows.append(SkippedRow(row.number, " ".join(row.filled_cells)))

    for row in rows:
        if row is not first_header and _is_scene_heading(row):
            skip_row(heading_row)
            heading_row = row
        elif row is first_header or (first_header and _is_later_header(row, table)):
            column_indexes = _add_columns(table, row.cells + [""] * (width - len(row.cells)))
        elif not column_indexes or _is_units_row(row) or _is_total_row(row):
            skip_row(row)
        else:
            cells = {index: cell for index, cell in zip(column_indexes, row.cells, strict=False) if cell}
            table.rows.append(TableRow(row.number, cells, heading_row.filled_cells[0] if heading_row else None))
            heading_row = None
    skip_row(heading_row)
    return table

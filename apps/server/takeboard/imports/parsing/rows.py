from collections.abc import Iterable, Iterator
from itertools import islice

from takeboard.imports.parsing.errors import TooManyColumnsError, TooManyRowsError
from takeboard.imports.parsing.limits import MAX_COLUMN_COUNT, MAX_SOURCE_ROW_COUNT
from takeboard.imports.parsing.types import SourceRow


def _trim_rows(rows: Iterable[SourceRow]) -> Iterator[SourceRow]:
    for row in rows:
        cells = [cell.strip() for cell in row.cells]
        if any(cells[MAX_COLUMN_COUNT:]):
            raise TooManyColumnsError
        if any(cells):
            yield SourceRow(row.number, cells[:MAX_COLUMN_COUNT], row.is_heading)


def collect_rows(rows: Iterable[SourceRow]) -> list[SourceRow]:
    """Return the trimmed, non-empty `rows`. Reading stops at the first exceeded limit."""
    collected_rows = list(islice(_trim_rows(rows), MAX_SOURCE_ROW_COUNT + 1))
    if len(collected_rows) > MAX_SOURCE_ROW_COUNT:
        raise TooManyRowsError
    return collected_rows

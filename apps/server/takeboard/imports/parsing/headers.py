import re
import unicodedata

from takeboard.imports.parsing.limits import MAX_COLUMN_COUNT
from takeboard.imports.parsing.types import ColumnField, SourceRow
from takeboard.imports.parsing.vocabulary import HEADERS_BY_FIELD, normalize_term

MAX_HEADER_LENGTH = 60
_UNIT_SUFFIX = re.compile(r"[(\[][^)\]]*[)\]]")
_HEADER_SEPARATOR = re.compile(r"[/&+、]| and ", re.IGNORECASE)


def get_header_fields(header: str) -> list[ColumnField]:
    """Return the fields that `header` can name. In "景别 / 运镜", the first known part decides."""
    if len(header) > MAX_HEADER_LENGTH:
        return []
    name = _UNIT_SUFFIX.sub("", unicodedata.normalize("NFKC", header))
    for part in [name, *_HEADER_SEPARATOR.split(name)]:
        term = normalize_term(part)
        if fields := [field for field, headers in HEADERS_BY_FIELD.items() if term in headers]:
            return fields
    return []


def count_headers(row: SourceRow) -> int:
    return sum(bool(get_header_fields(cell)) for cell in row.cells[:MAX_COLUMN_COUNT] if cell)


def is_header_row(row: SourceRow) -> bool:
    """A header row has two known headers and no number. A shot can say "Action", too."""
    has_number = any(cell[0].isdigit() for cell in row.filled_cells)
    return not has_number and count_headers(row) >= 2

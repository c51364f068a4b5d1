"""Read delimited text, Markdown or one shot a line as rows."""

import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from takeboard.imports.parsing.errors import TooManyRowsError, UnclosedQuoteError
from takeboard.imports.parsing.headers import count_headers
from takeboard.imports.parsing.limits import MAX_FILE_BYTES, MAX_SOURCE_ROW_COUNT
from takeboard.imports.parsing.markdown import read_markdown
from takeboard.imports.parsing.rows import collect_rows
from takeboard.imports.parsing.types import SourceRow

DELIMITERS = "\t,;|，；"
HEADER_SEARCH_ROW_COUNT = 30
_MARKDOWN_SYNTAX = re.compile(r"^(#{1,6} +[^\s,;|#]|[ |:]*-{3,}[ :]*\|[ |:-]*$|\|[ |:]*-[ |:-]*$)", re.MULTILINE)
# A chat wraps a table in a code block.
_CODE_FENCE = re.compile(r"^```\w* *$", re.MULTILINE)
_LIST_MARKER = re.compile(r"^\s*(?:[-*•·] +(?:\[[ xX]\] +)?|\d{1,4}(?:[.)] +|[、）]\s*))")

# _has_unclosed_quote and _escape_inline_quotes lengthen the text.
csv.field_size_limit(3 * MAX_FILE_BYTES)


def _escape_inline_quotes(text: str, delimiter: str) -> str:
    """Quote each cell such as `"Wait," she says`, which a spreadsheet copies as is and `csv` reads without quotes."""

    def quote_cell(match: re.Match[str]) -> str:
        is_inline = match["rest"].strip() and "\n" not in match["quoted"]
        return '"' + match[0].lstrip(" ").replace('"', '""') + '"' if is_inline else match[0]

    boundary = re.escape(delimiter) + r"\n"
    return re.sub(rf'(?<![^{boundary}]) *(?P<quoted>"(?:[^"]++|"")*+")(?P<rest>[^{boundary}]*)', quote_cell, text)


def _read_delimited(text: str, delimiter: str) -> Iterator[SourceRow]:
    reader = csv.reader(StringIO(text), delimiter=delimiter, skipinitialspace=True)
    return (SourceRow(number, cells) for number, cells in enumerate(reader, start=1))


def _has_unclosed_quote(text: str, delimiter: str) -> bool:
    """An unclosed quote swallows every later row, and so a line added after the text too."""
    *_, last_row = _read_delimited(f"{text}\nend", delimiter)
    return last_row.cells != ["end"]


def _count_best_headers(text: str, delimiter: str) -> int:
    rows = islice(_read_delimited(text, delimiter), HEADER_SEARCH_ROW_COUNT)
    return max((count_headers(row) for row in rows), default=0)


def _find_delimiter(text: str, file_name: str) -> str | None:
    """Return the delimiter that yields a header row. Prose has commas too, but no headers."""
    delimiter = max(DELIMITERS, key=lambda candidate: _count_best_headers(text, candidate))
    if _count_best_headers(text, delimiter) >= 2:
        return delimiter
    if re.search(r"\S\t", text):
        return "\t"
    return max(",;", key=text.count) if file_name.lower().endswith(".csv") else None


def _read_lines(text: str) -> Iterator[SourceRow]:
    for number, line in enumerate(StringIO(text), start=1):
        yield SourceRow(number, [_LIST_MARKER.sub("", line)])


def read_text(text: str, file_name: str) -> list[SourceRow]:
    text = re.sub(r"\r\n?", "\n", text.removeprefix("\ufeff"))
    text = _CODE_FENCE.sub("", text)
    delimiter = _find_delimiter(text, file_name)
    if delimiter in {"|", None} and _MARKDOWN_SYNTAX.search(text):
        # The Markdown parser reads the whole document before it yields a row.
        if text.count("\n") > 2 * MAX_SOURCE_ROW_COUNT:
            raise TooManyRowsError
        return collect_rows(read_markdown(text))
    if delimiter is None:
        return collect_rows(_read_lines(text))
    text = _escape_inline_quotes(text, delimiter)
    rows = collect_rows(_read_delimited(text, delimiter))
    if _has_unclosed_quote(text, delimiter):
        raise UnclosedQuoteError
    return rows

from charset_normalizer import from_bytes

from takeboard.imports.parsing.errors import FileTooLargeError, UnreadableFileError
from takeboard.imports.parsing.headers import is_header_row
from takeboard.imports.parsing.limits import MAX_FILE_BYTES
from takeboard.imports.parsing.text import read_text
from takeboard.imports.parsing.types import SourceRow
from takeboard.imports.parsing.workbook import read_workbook

ENCODINGS = ["utf_16", "gb18030", "cp950", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"


def read_rows(content: bytes, file_name: str) -> list[SourceRow]:
    """Return the non-empty rows of the file `content`."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    if content.startswith(ZIP_SIGNATURE):
        sheets = read_workbook(content)
        shot_sheets = [rows for rows in sheets if any(map(is_header_row, rows))] or sheets
        return [row for rows in shot_sheets for row in rows]
    text = _decode(content)
    if text is None or "\0" in text:
        raise UnreadableFileError
    return read_text(text, file_name)


def _decode(content: bytes) -> str | None:
    try:
        # Detection alone reads UTF-8 with only a few Chinese characters as Windows-1252.
        return content.decode()
    except UnicodeDecodeError:
        best_match = from_bytes(content, cp_isolation=ENCODINGS).best()
        return None if best_match is None else str(best_match)

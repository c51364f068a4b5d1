"""Read an XLSX file into the rows of each visible sheet."""

import zipfile
from datetime import time, timedelta
from io import BytesIO
from typing import Any

import openpyxl

from takeboard.core.errors import DomainError
from takeboard.imports.parsing.errors import FileTooLargeError, UnreadableFileError
from takeboard.imports.parsing.rows import collect_rows
from takeboard.imports.parsing.types import SourceRow

MAX_UNCOMPRESSED_BYTES = 40 * 1024 * 1024


def _format_cell(value: object) -> str:
    if isinstance(value, time):
        value = timedelta(hours=value.hour, minutes=value.minute, seconds=value.second, microseconds=value.microsecond)
    if isinstance(value, float):
        return f"{value:.10g}"
    return "" if value is None else str(value)


def _read_sheet_rows(sheet: Any) -> list[SourceRow]:
    # Some writers declare a wrong used range, which would hide cells.
    sheet.reset_dimensions()
    numbered_values = (
        (number, values)
        for number, values in enumerate(sheet.iter_rows(values_only=True), start=1)
        if values.count(None) < len(values)
    )
    return collect_rows(
        SourceRow(number, [_format_cell(value) for value in values]) for number, values in numbered_values
    )


def read_workbook(content: bytes) -> list[list[SourceRow]]:
    try:
        with zipfile.ZipFile(BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise FileTooLargeError
        workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
        return [_read_sheet_rows(sheet) for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    except DomainError:
        raise
    # openpyxl has no common exception type for a damaged workbook.
    except Exception as error:
        raise UnreadableFileError from error

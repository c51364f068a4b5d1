"""Build one shot from a row's cells. Whatever fits no field goes to the notes, with a warning."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal

from takeboard.imports.parsing import limits
from takeboard.imports.parsing.camera import CameraValues, parse_camera_cell, parse_lens_cell
from takeboard.imports.parsing.durations import DurationColumn, parse_duration
from takeboard.imports.parsing.types import Column, ColumnField, ParsedShot, WarningCode
from takeboard.imports.parsing.vocabulary import NO_VALUE_MARKERS, STATUSES, normalize_term
from takeboard.shots.models import (
    MAX_DURATION_SEC,
    MAX_FOCAL_LENGTH_MM,
    MAX_SHOT_NUMBER_LENGTH,
    MIN_DURATION_SEC,
    MIN_FOCAL_LENGTH_MM,
    SHOT_NUMBER_PATTERN,
    Shot,
)

# Spreadsheet exports put an apostrophe before text that would run as a formula.
_FORMULA_ESCAPE = re.compile(r"^'(?='*[=+\-@\t\r—–/])")
_DEFAULT_SHOT = Shot()


def unescape_cell(cell: str) -> str:
    return _FORMULA_ESCAPE.sub("", cell)


def is_no_value(cell: str) -> bool:
    return cell.casefold() in NO_VALUE_MARKERS


class ShotBuilder:
    def __init__(self, row_number: int, duration_column: DurationColumn) -> None:
        self.shot = ParsedShot(row=row_number)
        self.warnings: list[tuple[WarningCode, str]] = []
        self._duration_column = duration_column
        self._texts: dict[ColumnField, list[str]] = {
            ColumnField.CONTENT: [],
            ColumnField.DIALOGUE: [],
            ColumnField.NOTES: [],
        }
        self._extra_notes: list[str] = []

    def add_cell(self, column: Column, cell: str) -> None:
        if column.field is ColumnField.SKIP or is_no_value(cell):
            return
        text = unescape_cell(cell)
        if column.field in self._texts:
            self._texts[column.field].append(text)
        elif column.field is ColumnField.LABELED_NOTES:
            self._add_note(column, text)
        elif warning_code := self._set_field(column.field, text):
            self.keep_in_notes(column, text, warning_code)

    def keep_in_notes(self, column: Column, text: str, warning_code: WarningCode) -> None:
        self._add_note(column, text)
        self.warnings.append((warning_code, text))

    def build(self) -> ParsedShot:
        self.shot.content = self._limit_text(ColumnField.CONTENT, limits.MAX_CONTENT_LENGTH)
        self.shot.dialogue = self._limit_text(ColumnField.DIALOGUE, limits.MAX_DIALOGUE_LENGTH)
        notes = "\n".join(self._texts[ColumnField.NOTES] + self._extra_notes)
        self.shot.notes = notes[: limits.MAX_NOTES_LENGTH]
        if omitted_text := notes[limits.MAX_NOTES_LENGTH :]:
            self.warnings.append((WarningCode.TEXT_OMITTED, omitted_text))
        for name in ("shot_size", "movement", "duration_sec", "status", "takes"):
            if getattr(self.shot, name) is None:
                setattr(self.shot, name, getattr(_DEFAULT_SHOT, name))
        return self.shot

    def _add_note(self, column: Column, text: str) -> None:
        self._extra_notes.append(f"{column.header}: {text}" if column.header else text)

    def _limit_text(self, field: ColumnField, max_length: int) -> str:
        text = "\n".join(self._texts[field])
        if overflow := text[max_length:]:
            self._extra_notes.append(f"…{overflow}")
            self.warnings.append((WarningCode.TEXT_MOVED_TO_NOTES, overflow))
        return text[:max_length]

    def _set_field(self, field: ColumnField, text: str) -> WarningCode | None:
        match field:
            case ColumnField.SHOT_SIZE | ColumnField.MOVEMENT:
                return self._set_camera(parse_camera_cell(text))
            case ColumnField.FOCAL_LENGTH:
                return self._set_camera(parse_lens_cell(text))
            case ColumnField.DURATION:
                return self._set_duration(text)
            case ColumnField.NUMBER:
                return self._set_number(text)
            case ColumnField.STATUS if normalize_term(text) in STATUSES:
                self.shot.status = STATUSES[normalize_term(text)]
            case ColumnField.TAKES if re.fullmatch(r"\d{1,2}([.,]0+)?", text):
                self.shot.takes = int(re.split("[.,]", text)[0])
            case _:
                return WarningCode.UNKNOWN_VALUE
        return None

    def _set_number(self, text: str) -> WarningCode | None:
        number = unicodedata.normalize("NFKC", text).removesuffix(".0")
        if not 0 < len(number) <= MAX_SHOT_NUMBER_LENGTH or not re.match(SHOT_NUMBER_PATTERN, number):
            return WarningCode.UNKNOWN_VALUE
        self.shot.number = number
        return None

    def _set_camera(self, values: CameraValues) -> WarningCode | None:
        lens = values.focal_length_mm
        is_lens_valid = lens is None or MIN_FOCAL_LENGTH_MM <= lens <= MAX_FOCAL_LENGTH_MM
        if values.is_empty or not is_lens_valid:
            return WarningCode.UNKNOWN_VALUE
        is_exact = values.is_exact
        for name in ("shot_size", "movement", "focal_length_mm"):
            value, current_value = getattr(values, name), getattr(self.shot, name)
            if current_value is None:
                setattr(self.shot, name, value)
            elif value not in {None, current_value}:
                is_exact = False
        return None if is_exact else WarningCode.APPROXIMATE_VALUE

    def _set_duration(self, text: str) -> WarningCode | None:
        parsed_duration = parse_duration(text, self._duration_column)
        if parsed_duration is None:
            return WarningCode.UNKNOWN_VALUE
        seconds, is_exact = parsed_duration
        rounded_seconds = seconds.quantize(Decimal("0.1"), ROUND_HALF_UP)
        if not MIN_DURATION_SEC <= rounded_seconds <= MAX_DURATION_SEC:
            return WarningCode.UNKNOWN_VALUE
        self.shot.duration_sec = rounded_seconds
        return None if is_exact and rounded_seconds == seconds else WarningCode.APPROXIMATE_VALUE

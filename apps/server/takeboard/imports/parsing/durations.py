"""Parse durations: "4,5", "3秒", "1m30s", "0:06", and ranges of them."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise

_NUMBER = r"\d{1,5}(?:\.\d{1,20})?|\.\d{1,20}"
_CLOCK_TIME = re.compile(rf"(?:(\d{{1,2}}):)?(\d{{1,3}}):({_NUMBER})")
_UNIT_TIME = re.compile(
    rf"(?:({_NUMBER})(?:minutes?|mins?|m|分钟|分鐘|分|'))?(?:({_NUMBER})(?:seconds?|secs?|s|秒钟|秒鐘|秒|\")?)?"
)
_RANGE_SEPARATOR = re.compile(r"(?<=.)(?:-+>?|[–—~→至到]|to)")


@dataclass(frozen=True)
class DurationColumn:
    """What a duration column's cells, read together, say about each of them."""

    is_timeline: bool
    """Ranges are start and end times, as in 0-3s, 3-5s. Otherwise 3-5s is an estimate."""
    has_whole_minutes: bool
    """Every time is h:mm:00, which is how a spreadsheet stores m:ss as typed."""


def _normalize(cell: str) -> str:
    return re.sub(r"\s", "", unicodedata.normalize("NFKC", cell).casefold()).replace(",", ".")


def _parse_time(text: str) -> Decimal | None:
    if clock_match := _CLOCK_TIME.fullmatch(text):
        hours, minutes, seconds = (Decimal(group) for group in clock_match.groups("0"))
        return hours * 3600 + minutes * 60 + seconds
    if text and (unit_match := _UNIT_TIME.fullmatch(text)):
        minutes, seconds = (Decimal(group) for group in unit_match.groups("0"))
        return minutes * 60 + seconds
    return None


def parse_times(cell: str) -> list[Decimal]:
    """Return the seconds of a single time or of a range's two ends. Anything else gives []."""
    parts = _RANGE_SEPARATOR.split(_normalize(cell), maxsplit=1)
    times = [time for time in map(_parse_time, parts) if time is not None]
    return times if len(times) == len(parts) else []


def has_start_times(cells: list[str]) -> bool:
    """Whether `cells` are rising clock times, which say when a shot starts, not how long it is."""
    parsed_cells = [parse_times(cell) for cell in cells if ":" in _normalize(cell)]
    if not cells or len(parsed_cells) < len(cells) or any(len(times) != 1 for times in parsed_cells):
        return False
    is_rising = all(earlier < later for earlier, later in pairwise(parsed_cells))
    return is_rising and (parsed_cells[0] == [0] or len(cells) > 3)


def analyze_duration_column(cells: list[str]) -> DurationColumn:
    ranges = [times for times in map(parse_times, cells) if len(times) == 2]
    clock_cells = [cell for cell in cells if cell.count(":") == 2]
    return DurationColumn(
        is_timeline=any(start == 0 for start, _ in ranges)
        or (len(ranges) > 1 and all(earlier[1] <= later[0] for earlier, later in pairwise(ranges))),
        has_whole_minutes=all(re.fullmatch(r"\d+:\d\d:00", cell) for cell in clock_cells),
    )


def parse_duration(cell: str, column: DurationColumn) -> tuple[Decimal, bool] | None:
    """Return the duration in seconds and whether it is exact, or None if `cell` is no duration."""
    match parse_times(cell):
        case [seconds] if column.has_whole_minutes and cell.count(":") == 2:
            return seconds / 60, False
        case [seconds]:
            return seconds, True
        case [start, end] if column.is_timeline or ":" in _normalize(cell):
            return end - start, True
        case [shortest, longest]:
            return (shortest + longest) / 2, False
        case _:
            return None

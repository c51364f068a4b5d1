"""How shot numbers are formed. The app has the same rules; rule-cases/numbering.json tests both."""

import re
from collections.abc import Iterable, Iterator
from itertools import count

# I and O are omitted because they read as 1 and 0 on a slate.
SUFFIX_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ"
LEADING_INTEGER = re.compile(r"[0-9]+")


def format_position_number(index: int) -> str:
    """Return the number of the shot at the zero-based `index` in story order."""
    return format_integer(index + 1)


def format_integer(integer: int) -> str:
    return f"{integer:02}"


def get_highest_integer(numbers: Iterable[str | None]) -> int:
    return max(parse_leading_integers(numbers), default=0)


def parse_leading_integers(numbers: Iterable[str | None]) -> Iterator[int]:
    return (int(match[0]) for number in numbers if (match := LEADING_INTEGER.match(number or "")))


def get_suffixed_number(base: str, used_numbers: Iterable[str]) -> str:
    """Return `base` with the first suffix that none of `used_numbers` has, in either case."""
    uppercase_numbers = {number.upper() for number in used_numbers}
    candidates = (base + _format_suffix(index) for index in count())
    return next(candidate for candidate in candidates if candidate not in uppercase_numbers)


def _format_suffix(index: int) -> str:
    """Map 0 to "A", 23 to "Z" and 24 to "AA"."""
    quotient, remainder = divmod(index, len(SUFFIX_LETTERS))
    return (_format_suffix(quotient - 1) if quotient else "") + SUFFIX_LETTERS[remainder]

"""How shot numbers are formed. The app has the same rules; rule-cases/numbering.json tests both."""

import re
from collections.abc import Iterable, Sequence
from itertools import count

# I and O are omitted because they read as 1 and 0 on a slate.
SUFFIX_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ"
LEADING_INTEGER = re.compile(r"[0-9]+")


def format_position_number(index: int) -> str:
    """Return the number of the shot at the zero-based `index` in story order."""
    return f"{index + 1:02}"


def get_highest_integer(numbers: Iterable[str]) -> int:
    return max(_parse_leading_integers(numbers), default=0)


def get_inserted_number(*, before: Sequence[str], after: Sequence[str], deleted: Sequence[str]) -> str:
    """Return the number of a shot added between the numbers `before` and `after`. `deleted` numbers stay reserved."""
    used_numbers = {number.upper() for number in (*before, *after, *deleted)}
    if not after:
        return format_position_number(get_highest_integer(used_numbers))
    base = next(reversed(_parse_leading_integers(before)), 0)
    candidates = (f"{base:02}{_format_suffix(index)}" for index in count())
    return next(candidate for candidate in candidates if candidate not in used_numbers)


def _parse_leading_integers(numbers: Iterable[str]) -> list[int]:
    return [int(match[0]) for number in numbers if (match := LEADING_INTEGER.match(number))]


def _format_suffix(index: int) -> str:
    """Map 0 to "A", 23 to "Z" and 24 to "AA"."""
    quotient, remainder = divmod(index, len(SUFFIX_LETTERS))
    return (_format_suffix(quotient - 1) if quotient else "") + SUFFIX_LETTERS[remainder]

"""Parse cells that hold a shot size, a movement, a lens, or several of them."""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache

from takeboard.imports.parsing.vocabulary import MOVEMENTS, OTHER_MOVEMENTS, SHOT_SIZES, normalize_term

MAX_CAMERA_CELL_LENGTH = 200

_TERMS = sorted([*SHOT_SIZES, *MOVEMENTS, *OTHER_MOVEMENTS], key=len, reverse=True)
_TERM = re.compile("|".join([r"\d{1,4}mm", *map(re.escape, _TERMS)]))
_SEPARATOR = re.compile(r"[,/、;+|&()→>\n]")
_ZOOM_RANGE = re.compile(r"(\d{1,4})\s*[-–~]\s*\d{1,4}\s*(?:mm)?", re.IGNORECASE)
_WORD_START = re.compile(r"(?<![a-z])[a-z]|[^a-z\s\-_.:*]")


@dataclass(frozen=True)
class CameraValues:
    shot_size: str | None = None
    movement: str | None = None
    focal_length_mm: int | None = None
    is_exact: bool = False
    """Whether the three values hold everything that the cell says."""

    @property
    def is_empty(self) -> bool:
        return (self.shot_size, self.movement, self.focal_length_mm) == (None, None, None)


def _split_terms(part: str) -> list[str] | None:
    """Split `part` into vocabulary terms, or return None if it holds anything else."""
    terms: list[str] = _TERM.findall(normalize_term(part))
    is_covered = "".join(terms) == normalize_term(part)
    # "Pans" is not "pan" plus a size: each Latin term needs a word of its own.
    return terms if is_covered and len(terms) <= len(_WORD_START.findall(part.casefold())) else None


@lru_cache(maxsize=1024)
def _parse_short_cell(cell: str) -> CameraValues:
    text, zoom_range_count = _ZOOM_RANGE.subn(r"\1mm", unicodedata.normalize("NFKC", cell))
    parts = [_split_terms(part) for part in _SEPARATOR.split(text)]
    terms = [term for part in parts for term in part or []]
    sizes = [SHOT_SIZES[term] for term in terms if term in SHOT_SIZES]
    movements = [MOVEMENTS.get(term, "other") for term in terms if term in MOVEMENTS or term in OTHER_MOVEMENTS]
    lenses = [int(term.removesuffix("mm")) for term in terms if term[0].isdigit()]
    return CameraValues(
        shot_size=next(iter(sizes), None),
        movement=next(iter(movements), None),
        focal_length_mm=next(iter(lenses), None),
        is_exact=None not in parts
        and zoom_range_count == 0
        and not any(term in OTHER_MOVEMENTS for term in terms)
        and max(len(set(sizes)), len(set(movements)), len(set(lenses))) == 1,
    )


def parse_camera_cell(cell: str) -> CameraValues:
    return _parse_short_cell(cell) if len(cell) <= MAX_CAMERA_CELL_LENGTH else CameraValues()


def parse_lens_cell(cell: str) -> CameraValues:
    """Parse a cell of the lens column, where a bare number is in millimetres."""
    number_match = re.fullmatch(r"(\d{1,4})(?:[.,]0+)?", cell)
    return parse_camera_cell(f"{number_match[1]}mm" if number_match else cell)

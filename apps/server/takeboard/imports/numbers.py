from collections.abc import Iterable
from uuid import UUID

from takeboard.shots.models import Shot


def _normalize_number(number: str) -> str:
    return number.lstrip("0").casefold()


def find_conflicting_number(*, project_id: UUID, numbers: Iterable[str | None]) -> str | None:
    """Return the first of `numbers` that repeats or that a shot of the project has. "4a" equals "04A"."""
    stored_numbers = Shot.objects.filter(project_id=project_id, deleted_at=None).values_list("number", flat=True)
    # While numbers are unlocked, the shots hold the positions 1 to n.
    used_numbers = {_normalize_number(number or str(position)) for position, number in enumerate(stored_numbers, 1)}
    for number in filter(None, numbers):
        if _normalize_number(number) in used_numbers:
            return number
        used_numbers.add(_normalize_number(number))
    return None

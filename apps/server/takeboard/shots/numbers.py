"""Stored shot numbers, which exist while a project's numbers are locked."""

import sys
from itertools import chain

from django.db import models

from takeboard.core.errors import ConflictError
from takeboard.projects.models import Project
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import NUMBER_IN_CODE_POINT_ORDER, NUMBER_INTEGER, Shot
from takeboard.shots.numbering import (
    format_integer,
    format_position_number,
    get_suffixed_number,
    parse_leading_integers,
)


class ShotNumbersAction(models.TextChoices):
    LOCK = "lock"
    RENUMBER = "renumber"
    UNLOCK = "unlock"


def set_shot_numbers(write: ProjectWrite, action: str) -> None:
    # Locking twice, for example from two offline devices, must not shift the stored numbers.
    if action == ShotNumbersAction.LOCK and write.are_numbers_locked:
        return
    is_locking = action != ShotNumbersAction.UNLOCK
    shots = Shot.objects.filter(project_id=write.project_id)
    live_shot_ids = shots.filter(deleted_at=None).order_by("sort_index").values_list("id", flat=True)
    numbers = {id: format_position_number(index) for index, id in enumerate(live_shot_ids)} if is_locking else {}
    changes = {id: numbers.get(id) for id, number in shots.values_list("id", "number") if numbers.get(id) != number}
    write.update_column(Shot, "number", changes)

    project = Project.objects.get(id=write.project_id)
    project.numbers_locked_at = write.updated_at if is_locking else None
    write.save(project, ["numbers_locked_at"])


def number_added_shot(write: ProjectWrite, shot: Shot) -> None:
    """Set the number of a created or restored `shot`, unless it has one that is still free. The caller saves it."""
    if not write.are_numbers_locked or (shot.number and not _is_number_taken(shot, shot.number)):
        return
    # Deleted siblings are included, because their numbers stay reserved.
    siblings = shot.get_siblings().exclude(id=shot.id)
    live_numbers = siblings.filter(deleted_at=None).order_by("sort_index").values_list("number", flat=True)
    if not live_numbers.filter(sort_index__gte=shot.sort_index)[:1]:
        shot.number = format_integer(_read_highest_integer(siblings) + 1)
        return
    previous_numbers = live_numbers.filter(sort_index__lt=shot.sort_index).reverse()
    # The second query runs only if the nearest number has no leading integer.
    base = format_integer(next(parse_leading_integers(chain(previous_numbers[:1], previous_numbers)), 0))
    shot.number = get_suffixed_number(base, _list_suffixed_numbers(siblings, base))


def check_edited_number(write: ProjectWrite, shot: Shot, number: str) -> None:
    if not write.are_numbers_locked:
        raise ConflictError("numbers_not_locked", "number can be set only while the project's numbers are locked.")
    if _is_number_taken(shot, number):
        raise ConflictError("shot_number_taken", f"Another shot has the number {number}.")


def _read_highest_integer(shots: models.QuerySet[Shot]) -> int:
    return shots.annotate(integer=NUMBER_INTEGER).order_by("integer").values_list("integer", flat=True).last() or 0


def _list_suffixed_numbers(shots: models.QuerySet[Shot], base: str) -> list[str]:
    # Under a row-level policy, PostgreSQL uses an index for a range but not for LIKE or a regular expression.
    number_range = (f"{base}A", base + chr(sys.maxunicode))
    suffixed_shots = shots.annotate(text=NUMBER_IN_CODE_POINT_ORDER).filter(text__range=number_range)
    return list(suffixed_shots.values_list("text", flat=True))


def _is_number_taken(shot: Shot, number: str) -> bool:
    return shot.get_siblings().exclude(id=shot.id).filter(deleted_at=None, number__iexact=number).exists()

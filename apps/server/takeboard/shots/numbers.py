"""Stored shot numbers, which exist while a project's numbers are locked."""

from django.db import models

from takeboard.core.errors import ConflictError
from takeboard.projects.models import Project
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import Shot
from takeboard.shots.numbering import format_position_number, get_inserted_number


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
    before: list[str] = []
    after: list[str] = []
    deleted: list[str] = []
    siblings = shot.get_siblings().exclude(id=shot.id).order_by("sort_index")
    for number, sort_index, deleted_at in siblings.values_list("number", "sort_index", "deleted_at"):
        if number:
            (deleted if deleted_at else before if sort_index < shot.sort_index else after).append(number)
    shot.number = get_inserted_number(before=before, after=after, deleted=deleted)


def check_edited_number(write: ProjectWrite, shot: Shot, number: str) -> None:
    if not write.are_numbers_locked:
        raise ConflictError("numbers_not_locked", "number can be set only while the project's numbers are locked.")
    if _is_number_taken(shot, number):
        raise ConflictError("shot_number_taken", f"Another shot has the number {number}.")


def _is_number_taken(shot: Shot, number: str) -> bool:
    return shot.get_siblings().exclude(id=shot.id).filter(deleted_at=None, number__iexact=number).exists()

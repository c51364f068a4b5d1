from django.db import models

from takeboard.projects.models import Project
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import Shot


class ShotNumbersAction(models.TextChoices):
    LOCK = "lock"
    RENUMBER = "renumber"
    UNLOCK = "unlock"


def set_shot_numbers(write: ProjectWrite, action: str) -> None:
    # Locking twice, for example from two offline devices, must not shift the stored numbers.
    if action == ShotNumbersAction.LOCK and write.are_numbers_locked:
        return
    shots = Shot.objects.filter(project_id=write.project_id)
    project = Project.objects.get(id=write.project_id)
    if action == ShotNumbersAction.UNLOCK:
        project.numbers_locked_at = None
        write.update(shots.exclude(number=None), number=None)
    else:
        project.numbers_locked_at = write.updated_at
        shot_ids = shots.filter(deleted_at=None).order_by("sort_index").values_list("id", flat=True)
        write.update_column(Shot, "number", {id: f"{position:02}" for position, id in enumerate(shot_ids, start=1)})
    write.save(project, ["numbers_locked_at"])

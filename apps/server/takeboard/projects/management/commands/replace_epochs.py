from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand

from takeboard.projects.models import ProjectClock
from takeboard.projects.writes import write_project


class Command(BaseCommand):
    help = "Run after restoring the database. Every device then reloads its projects and keeps its unsent edits."

    def handle(self, *args: Any, **options: Any) -> None:
        project_ids = list(ProjectClock.objects.values_list("project_id", flat=True))
        for project_id in project_ids:
            with write_project(project_id=project_id, user_id=None, event_name="project:update") as write:
                write.epoch = uuid4()
                ProjectClock.objects.filter(project_id=project_id).update(epoch=write.epoch)
        self.stdout.write(f"Replaced the epoch of {len(project_ids)} projects.")

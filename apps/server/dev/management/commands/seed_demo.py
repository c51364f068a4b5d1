from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed.accounts import get_demo_email, seed_users
from dev.seed.comments import seed_comments
from dev.seed.demo import Demo
from dev.seed.projects import seed_projects
from dev.seed.schedule import seed_schedule
from takeboard.projects.models import Project
from takeboard.projects.writes import write_project


class Command(BaseCommand):
    help = "Create the demo accounts and projects, unless the demo owner already has a project."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if Project.objects.filter(owner__email=get_demo_email("owner")).exists():
            return
        users = seed_users()
        demo = Demo(users, seed_projects(users))
        seed_schedule(demo)
        seed_comments(demo)
        # The project list is ordered by last change.
        first_project = next(iter(demo.projects.values()))
        with write_project(project_id=first_project.id, user_id=None, event_name="project:update"):
            self.stdout.write(f"Seeded the demo projects. Sign in as {get_demo_email('owner')}.")

from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from takeboard.accounts.sessions import SESSION_LIFETIME
from takeboard.projects.models import IdempotencyKey, Project

# A device keeps its queue beyond the end of its session, and a replay without its key would count a take twice.
IDEMPOTENCY_KEY_RETENTION = 2 * SESSION_LIFETIME
DELETED_PROJECT_RETENTION = timedelta(days=30)


@shared_task
def purge_idempotency_keys() -> None:
    IdempotencyKey.objects.filter(created_at__lt=timezone.now() - IDEMPOTENCY_KEY_RETENTION).delete()


@shared_task
def purge_deleted_projects() -> None:
    """Erase the rows of projects deleted long ago. Their image files become orphans."""
    # One at a time, because Django loads the rows that a delete cascades to.
    for project in Project.objects.filter(deleted_at__lt=timezone.now() - DELETED_PROJECT_RETENTION):
        project.delete()

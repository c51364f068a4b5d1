import logging
from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from takeboard.projects.models import Project
from takeboard.shots.images import STORAGE_DIRECTORY
from takeboard.shots.models import ReferenceImage

logger = logging.getLogger(__name__)

# An upload stores its files before its row commits.
MIN_ORPHAN_AGE = timedelta(days=1)
DELETED_IMAGE_RETENTION = timedelta(days=30)


@shared_task
def purge_orphaned_files() -> None:
    """Delete the files that no image uses: those of erased projects, removed images and interrupted uploads."""
    # Beside an empty database, for example one that awaits its restore, every file would look orphaned.
    if not Project.objects.exists():
        return
    try:
        project_ids, _ = default_storage.listdir(STORAGE_DIRECTORY)
    except FileNotFoundError:
        return
    deleted_count = 0
    for project_id in project_ids:
        for file_name in _list_orphaned_files(project_id):
            default_storage.delete(file_name)
            deleted_count += 1
    logger.info("Deleted %s orphaned files", deleted_count)


def _list_orphaned_files(project_id: str) -> list[str]:
    now = timezone.now()
    directory = f"{STORAGE_DIRECTORY}/{project_id}"
    stored_names = {f"{directory}/{name}" for name in default_storage.listdir(directory)[1]}
    images = ReferenceImage.objects.filter(project_id=project_id).exclude(deleted_at__lt=now - DELETED_IMAGE_RETENTION)
    used_names = {name for names in images.values_list("file", "thumbnail") for name in names}
    return [
        name for name in stored_names - used_names if default_storage.get_modified_time(name) < now - MIN_ORPHAN_AGE
    ]

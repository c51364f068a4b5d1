from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile

from takeboard.projects.ordering import get_append_index
from takeboard.projects.rows import check_row_limit, find_row, get_row
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.image_processing import process_image
from takeboard.shots.models import MAX_IMAGE_COUNT, ReferenceImage, Shot

STORAGE_DIRECTORY = "projects"


@contextmanager
def stage_image(*, project_id: UUID, shot_id: UUID, image_id: UUID, upload: IO[bytes]) -> Iterator[ReferenceImage]:
    """Store the files of `upload` and yield their unsaved row. The files are deleted unless the block saves it.

    Staging precedes the write, so that decoding and storage never hold the project's clock lock.
    """
    processed = process_image(upload)
    image = ReferenceImage(
        id=image_id, project_id=project_id, shot_id=shot_id, width=processed.width, height=processed.height
    )
    # A random name, because the client chooses image_id and could otherwise overwrite a stored file.
    name_prefix = f"{STORAGE_DIRECTORY}/{project_id}/{uuid4()}"
    image.file.save(f"{name_prefix}-full.jpg", ContentFile(processed.full_jpeg), save=False)
    image.thumbnail.save(f"{name_prefix}-thumbnail.jpg", ContentFile(processed.thumbnail_jpeg), save=False)
    try:
        yield image
    finally:
        if image._state.adding:
            image.file.delete(save=False)
            image.thumbnail.delete(save=False)


def add_image(write: ProjectWrite, image: ReferenceImage) -> None:
    """Append a staged `image` to its shot's gallery."""
    if find_row(write, ReferenceImage, image.id):
        return
    get_row(write, Shot, image.shot_id)
    image_count = image.get_siblings().filter(deleted_at=None).count()
    check_row_limit(name="image", row_count=image_count + 1, limit=MAX_IMAGE_COUNT)
    image.sort_index = get_append_index(image)
    write.create(image)

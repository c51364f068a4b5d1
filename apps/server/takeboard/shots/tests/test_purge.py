from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import get_project_url, get_shot_url
from takeboard.projects.models import Project
from takeboard.projects.tests.factories import ProjectFactory
from takeboard.shots.models import ReferenceImage
from takeboard.shots.tasks import purge_orphaned_files
from takeboard.shots.tests.images import create_image_file


@pytest.fixture
def image(owner_client, shot):
    owner_client.post(get_shot_url(shot, "/images"), {"id": uuid4(), "file": create_image_file()}, format="multipart")
    return ReferenceImage.objects.get()


@pytest.fixture
def count_files_after_purge(settings, time_machine):
    def count_files(*, days):
        time_machine.move_to(timezone.now() + timedelta(days=days))
        purge_orphaned_files()
        return len(list(Path(settings.MEDIA_ROOT).rglob("*.jpg")))

    return count_files


def test_used_files_are_kept(image, count_files_after_purge):
    assert count_files_after_purge(days=1000) == 2


def test_files_of_a_deleted_shot_are_kept_for_its_restore(owner_client, image, count_files_after_purge):
    owner_client.delete(get_shot_url(image.shot))

    assert count_files_after_purge(days=1000) == 2


@pytest.mark.parametrize(("days", "expected_count"), [(0, 2), (2, 0)])
def test_files_without_a_row_are_deleted_after_a_day(image, count_files_after_purge, days, expected_count):
    image.delete()

    assert count_files_after_purge(days=days) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(29, 2), (31, 0)])
def test_files_of_a_removed_image_are_deleted_after_30_days(
    owner_client, image, count_files_after_purge, days, expected_count
):
    owner_client.delete(get_project_url(image.project, f"/images/{image.id}"))

    assert count_files_after_purge(days=days) == expected_count


def test_files_of_a_deleted_account_are_deleted_if_its_own_task_was_lost(owner_client, image, count_files_after_purge):
    ProjectFactory()
    # The test's transaction never commits, so the account's own task is not queued.
    owner_client.delete("/api/v1/me")

    assert count_files_after_purge(days=2) == 0


def test_nothing_is_deleted_beside_an_empty_database(image, count_files_after_purge):
    Project.objects.all().delete()

    assert count_files_after_purge(days=2) == 2


def test_storage_without_uploads_is_accepted(project, count_files_after_purge):
    assert count_files_after_purge(days=0) == 0

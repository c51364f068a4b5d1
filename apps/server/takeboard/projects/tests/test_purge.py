from datetime import timedelta

import pytest
from django.utils import timezone

from takeboard.comments.tests.factories import CommentFactory
from takeboard.projects.models import IdempotencyKey, Project
from takeboard.projects.tasks import purge_deleted_projects, purge_idempotency_keys
from takeboard.projects.tests.factories import ProjectFactory
from takeboard.shots.models import Shot
from takeboard.shots.tests.factories import ReferenceImageFactory


@pytest.mark.parametrize(("age_days", "is_kept"), [(729, True), (731, False)])
def test_idempotency_key_is_kept_for_two_years(user, age_days, is_kept):
    IdempotencyKey.objects.create(user=user, key="key", created_at=timezone.now() - timedelta(days=age_days))

    purge_idempotency_keys()

    assert IdempotencyKey.objects.exists() == is_kept


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_deleted_project_is_erased_after_30_days(project, shot, age_days, is_kept):
    ReferenceImageFactory(shot=shot)
    CommentFactory(project=project, shot=shot)
    Project.objects.update(deleted_at=timezone.now() - timedelta(days=age_days))

    purge_deleted_projects()

    assert (Project.objects.exists(), Shot.objects.exists()) == (is_kept, is_kept)


def test_live_project_is_never_erased(db):
    project = ProjectFactory(created_at=timezone.now() - timedelta(days=1000))

    purge_deleted_projects()

    assert Project.objects.get() == project

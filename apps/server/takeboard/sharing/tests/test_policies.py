import pytest
from django.db import ProgrammingError
from django.utils import timezone

from takeboard.core.row_security import run_as_user
from takeboard.projects.tests.factories import MembershipFactory
from takeboard.sharing.models import ShareLink
from takeboard.sharing.tests.factories import ShareLinkFactory


@pytest.mark.parametrize(("role", "expected_count"), [("editor", 1), ("status", 0), ("viewer", 0)])
def test_only_editors_read_links(project, role, expected_count):
    ShareLinkFactory(project=project)
    member = MembershipFactory(project=project, role=role)

    with run_as_user(member.user_id):
        assert ShareLink.objects.count() == expected_count


@pytest.mark.parametrize("role", ["status", "viewer"])
def test_read_only_roles_cannot_insert_a_link(project, role):
    member = MembershipFactory(project=project, role=role)

    with pytest.raises(ProgrammingError, match="row-level security"), run_as_user(member.user_id):
        ShareLink.objects.create(project=project, created_by_id=member.user_id)


def test_revoked_link_cannot_be_reactivated(project):
    ShareLinkFactory(project=project, revoked_at=timezone.now())

    with pytest.raises(ProgrammingError, match="row-level security"), run_as_user(project.owner_id):
        ShareLink.objects.update(revoked_at=None)


def test_link_cannot_move_to_another_project(project):
    ShareLinkFactory(project=project)
    other_project_id = ShareLinkFactory().project_id

    with pytest.raises(ProgrammingError, match="permission denied"), run_as_user(project.owner_id):
        ShareLink.objects.update(project_id=other_project_id)

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.billing.services import has_pro
from takeboard.core.events import MEMBER_CHANGE_EVENT
from takeboard.projects.access import check_role
from takeboard.projects.models import Membership, Project, ProjectClock
from takeboard.projects.roles import OWNER_ROLES, Role
from takeboard.projects.rows import check_row_limit
from takeboard.projects.writes import write_project

FREE_PROJECT_LIMIT = 3


@transaction.atomic
def create_project(*, owner_id: UUID, project_id: UUID, title: str, aspect_ratio: str) -> Project:
    """Create a project with its clock and its owner's membership. A repeated `project_id` returns that project."""
    # The lock makes concurrent creates count one another.
    owner = User.objects.select_for_update(no_key=True).get(id=owner_id)
    owned_projects = Project.objects.filter(owner=owner, deleted_at=None)
    if existing_project := owned_projects.filter(id=project_id).first():
        return existing_project
    if not has_pro(owner_id):
        check_row_limit(name="project", row_count=owned_projects.count() + 1, limit=FREE_PROJECT_LIMIT)

    created_at = timezone.now().replace(microsecond=0)
    project = Project.objects.create(
        id=project_id, owner=owner, title=title, aspect_ratio=aspect_ratio, updated_at=created_at
    )
    ProjectClock.objects.create(project=project, updated_at=created_at)
    Membership.objects.create(
        project=project,
        user=owner,
        role=Role.OWNER,
        display_name=owner.display_name,
        email=owner.email,
        updated_at=created_at,
    )
    # The event adds the owner's open sockets to the project's room.
    with write_project(project_id=project_id, user_id=owner_id, event_name=MEMBER_CHANGE_EVENT):
        return project


def delete_project(*, project_id: UUID, user_id: UUID) -> None:
    with write_project(project_id=project_id, user_id=user_id, event_name=MEMBER_CHANGE_EVENT) as write:
        check_role(write.role, OWNER_ROLES)
        write.delete(Project.objects.get(id=project_id))

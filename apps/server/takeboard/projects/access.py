from collections.abc import Collection
from uuid import UUID

from takeboard.core.errors import ForbiddenError, NotFoundError
from takeboard.projects.models import Membership
from takeboard.projects.roles import MEMBER_ROLES, Role


class ProjectNotFoundError(NotFoundError):
    """The project is unknown or deleted, or the user is not a member. Callers cannot tell which."""

    def __init__(self, project_id: UUID) -> None:
        super().__init__("project_not_found", f"Project {project_id} was not found.")


def require_role(*, project_id: UUID, user_id: UUID, roles: Collection[Role] = MEMBER_ROLES) -> Role:
    """Return the user's role in the project, which must be one of `roles`."""
    memberships = Membership.objects.filter(
        project_id=project_id, user_id=user_id, deleted_at=None, project__deleted_at=None
    )
    role = memberships.values_list("role", flat=True).first()
    if role is None:
        raise ProjectNotFoundError(project_id)
    check_role(Role(role), roles)
    return Role(role)


def check_role(role: Role | None, allowed_roles: Collection[Role]) -> None:
    if role not in allowed_roles:
        raise ForbiddenError("permission_denied", f"Role {role} is not one of {', '.join(sorted(allowed_roles))}.")

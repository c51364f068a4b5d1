"""Adding, changing and removing a project's members."""

from uuid import UUID

from takeboard.accounts.models import User
from takeboard.core.errors import ConflictError, NotFoundError
from takeboard.core.events import MEMBER_CHANGE_EVENT
from takeboard.core.row_security import bypass_row_security
from takeboard.projects.access import check_role
from takeboard.projects.models import Membership
from takeboard.projects.roles import OWNER_ROLES, Role
from takeboard.projects.writes import ProjectWrite, write_project


def add_member(*, project_id: UUID, user: User, role: str) -> None:
    """Add `user`, or revive their removed membership. The caller bypasses row security."""
    with write_project(project_id=project_id, user_id=user.id, event_name=MEMBER_CHANGE_EVENT) as write:
        values = {"role": role, "display_name": user.display_name, "email": user.email, "deleted_at": None}
        memberships = Membership.objects.filter(project_id=project_id, user=user)
        if memberships.exists():
            write.update(memberships, **values)
        else:
            write.create(Membership(project_id=project_id, user=user, **values))


def change_member_role(*, project_id: UUID, user_id: UUID, membership_id: UUID, role: str) -> None:
    with write_project(project_id=project_id, user_id=user_id, event_name=MEMBER_CHANGE_EVENT) as write:
        check_role(write.role, OWNER_ROLES)
        membership = _get_changeable_membership(write, membership_id)
        membership.role = role
        write.save(membership, ["role"])


def remove_member(*, project_id: UUID, user_id: UUID, membership_id: UUID) -> None:
    """Remove a member as the owner, or leave the project if the membership is the user's own."""
    with write_project(project_id=project_id, user_id=user_id, event_name=MEMBER_CHANGE_EVENT) as write:
        membership = _get_changeable_membership(write, membership_id)
        if membership.user_id == user_id:
            # The policies let only the owner write memberships.
            with bypass_row_security():
                _end_membership(write, membership)
        else:
            check_role(write.role, OWNER_ROLES)
            _end_membership(write, membership)


def _end_membership(write: ProjectWrite, membership: Membership) -> None:
    # Present and future members sync the tombstone. Comments need its name, but nothing needs its address.
    membership.email, membership.deleted_at = "", write.updated_at
    write.save(membership, ["email", "deleted_at"])


def _get_changeable_membership(write: ProjectWrite, membership_id: UUID) -> Membership:
    membership = Membership.objects.filter(project_id=write.project_id, id=membership_id, deleted_at=None).first()
    if membership is None:
        raise NotFoundError("member_not_found", f"Membership {membership_id} was not found in the project.")
    if membership.role == Role.OWNER:
        raise ConflictError("owner_role_fixed", "The owner's membership cannot be changed or removed.")
    return membership

"""The addressee's side of an invite. They are not a member yet, so the token authorizes these bypasses."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.core.errors import ConflictError, ForbiddenError, NotFoundError
from takeboard.core.row_security import bypass_row_security
from takeboard.projects.invite_messages import publish_invite_change
from takeboard.projects.invite_status import InviteStatus, get_invite_status, select_pending_invites
from takeboard.projects.members import add_member
from takeboard.projects.models import Invite, Membership


@dataclass(frozen=True, kw_only=True)
class InvitePreview:
    """What anyone who holds the link may see."""

    status: InviteStatus
    role: str
    masked_email: str
    is_addressee: bool
    # Both are empty once the invite is no longer pending.
    project_title: str
    inviter_name: str
    # Set if the visitor is the addressee and a member of the project.
    joined_project_id: UUID | None


def list_received_invites(user: User) -> list[Invite]:
    invites = select_pending_invites().filter(email=user.email, project__deleted_at=None)
    with bypass_row_security():
        return list(invites.select_related("project", "invited_by").order_by("-created_at"))


def preview_invite(*, token: str, user: User | None) -> InvitePreview:
    with bypass_row_security():
        invite = _get_invite(Invite.objects.all(), token)
        has_joined = user is not None and _has_joined(invite, user)
    status = get_invite_status(invite)
    is_pending = status == InviteStatus.PENDING
    local_part, _, domain = invite.email.rpartition("@")
    return InvitePreview(
        status=status,
        role=invite.role,
        masked_email=f"{local_part[0]}•••@{domain}",
        is_addressee=user is not None and user.email == invite.email,
        project_title=invite.project.title if is_pending else "",
        inviter_name=invite.invited_by.display_name if is_pending else "",
        joined_project_id=invite.project_id if has_joined else None,
    )


def accept_invite(*, token: str, user: User) -> Invite:
    """Make `user` a member. A repeat succeeds and changes nothing, as long as they are a member."""
    with bypass_row_security():
        invite = _lock_own_invite(token, user)
        if invite.accepted_at and _has_joined(invite, user):
            return invite
        _check_pending(invite)
        add_member(project_id=invite.project_id, user=user, role=invite.role)
        invite.accepted_at = timezone.now()
        invite.save(update_fields=["accepted_at"])
        publish_invite_change(invite)
    return invite


def decline_invite(*, token: str, user: User) -> None:
    with bypass_row_security():
        invite = _lock_own_invite(token, user)
        _check_pending(invite)
        invite.revoked_at = timezone.now()
        invite.save(update_fields=["revoked_at"])
        publish_invite_change(invite)


def _get_invite(invites: QuerySet[Invite], token: str) -> Invite:
    invite = invites.select_related("project", "invited_by").filter(token=token, project__deleted_at=None).first()
    if invite is None:
        raise NotFoundError("invite_not_found", "No invite has this token.")
    return invite


def _lock_own_invite(token: str, user: User) -> Invite:
    invite = _get_invite(Invite.objects.select_for_update(of=["self"]), token)
    if invite.email != user.email:
        raise ForbiddenError("invite_wrong_account", "The invite is addressed to another e-mail address.")
    return invite


def _check_pending(invite: Invite) -> None:
    status = get_invite_status(invite)
    if status != InviteStatus.PENDING:
        raise ConflictError(f"invite_{status}", f"The invite's status is {status}, not pending.")


def _has_joined(invite: Invite, user: User) -> bool:
    memberships = Membership.objects.filter(project_id=invite.project_id, user=user, deleted_at=None)
    return user.email == invite.email and memberships.exists()

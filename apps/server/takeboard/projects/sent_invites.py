"""The owner's side of an invite."""

import secrets
from copy import copy
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from takeboard.accounts.emails import send_email
from takeboard.accounts.models import User
from takeboard.core.errors import NotFoundError, RateLimitError
from takeboard.core.row_security import bypass_row_security, run_as_user
from takeboard.projects.access import require_role
from takeboard.projects.invite_messages import build_invite_email, publish_invite_change
from takeboard.projects.invite_status import select_pending_invites, select_unanswered_invites
from takeboard.projects.members import change_member_role
from takeboard.projects.models import MAX_MEMBER_COUNT, Invite, Membership
from takeboard.projects.roles import OWNER_ROLES
from takeboard.projects.rows import check_row_limit

INVITE_LIFETIME = timedelta(days=7)
MIN_RESEND_INTERVAL = timedelta(minutes=1)
MAX_INVITES_PER_HOUR = 200
TOKEN_BYTES = 24


def list_sent_invites(*, project_id: UUID, user_id: UUID) -> list[Invite]:
    require_role(project_id=project_id, user_id=user_id, roles=OWNER_ROLES)
    return list(select_unanswered_invites().filter(project_id=project_id).order_by("created_at"))


def send_invite(*, project_id: UUID, user_id: UUID, email: str, role: str) -> Invite:
    """Invite the lowercase `email`, or renew its unanswered invite, which keeps its link.

    If `email` is a member's, change that member's role and return an accepted invite.
    The invite commits before its e-mail is sent, and is reverted if sending fails.
    """
    with run_as_user(user_id):
        require_role(project_id=project_id, user_id=user_id, roles=OWNER_ROLES)
        # The owner's row serializes invites across projects, which the hourly limit needs.
        owner = User.objects.select_for_update(no_key=True).get(id=user_id)
        previous = select_unanswered_invites().select_for_update().filter(project_id=project_id, email=email).first()
        invite = copy(previous) if previous else _build_invite(project_id=project_id, email=email, owner=owner)
        invite.role = role
        message = None
        if member := Membership.objects.filter(project_id=project_id, email=email, deleted_at=None).first():
            change_member_role(project_id=project_id, user_id=user_id, membership_id=member.id, role=role)
            invite.accepted_at = invite.expires_at = timezone.now()
        elif not (previous and _was_just_sent(previous)):
            _check_invite_limits(invite)
            invite.expires_at = timezone.now() + INVITE_LIFETIME
            message = build_invite_email(invite)
        invite.save()
        publish_invite_change(invite)

    if message:
        try:
            send_email(message)
        except Exception:
            _revert_invite(invite, previous)
            raise
    return invite


@transaction.atomic
def revoke_invite(*, project_id: UUID, user_id: UUID, invite_id: UUID) -> None:
    require_role(project_id=project_id, user_id=user_id, roles=OWNER_ROLES)
    invite = select_unanswered_invites().select_for_update().filter(project_id=project_id, id=invite_id).first()
    if invite is None:
        raise NotFoundError("invite_not_found", f"The project has no unanswered invite {invite_id}.")
    invite.revoked_at = timezone.now()
    invite.save(update_fields=["revoked_at"])
    publish_invite_change(invite)


def _build_invite(*, project_id: UUID, email: str, owner: User) -> Invite:
    return Invite(project_id=project_id, email=email, token=secrets.token_urlsafe(TOKEN_BYTES), invited_by=owner)


def _was_just_sent(invite: Invite) -> bool:
    return timezone.now() < invite.expires_at - INVITE_LIFETIME + MIN_RESEND_INTERVAL


def _revert_invite(invite: Invite, previous: Invite | None) -> None:
    """Restore `previous`, or delete a new invite, unless `invite` was answered or renewed in the meantime."""
    with run_as_user(invite.invited_by_id):
        unchanged_invite = select_unanswered_invites().filter(id=invite.id, expires_at=invite.expires_at)
        if previous:
            unchanged_invite.update(role=previous.role, expires_at=previous.expires_at)
        else:
            unchanged_invite.delete()
        publish_invite_change(invite)


def _check_invite_limits(invite: Invite) -> None:
    # A pending invite reserves its seat, so that accepting never fails on the limit.
    invite_count = select_pending_invites().filter(project_id=invite.project_id).exclude(id=invite.id).count()
    member_count = Membership.objects.filter(project_id=invite.project_id, deleted_at=None).count()
    check_row_limit(name="member", row_count=member_count + invite_count + 1, limit=MAX_MEMBER_COUNT)

    # The policies would hide the invites of deleted projects.
    with bypass_row_security():
        earliest_expiry = timezone.now() + INVITE_LIFETIME - timedelta(hours=1)
        sent_count = Invite.objects.filter(invited_by=invite.invited_by, expires_at__gt=earliest_expiry).count()
    if sent_count >= MAX_INVITES_PER_HOUR:
        raise RateLimitError("rate_limited", f"At most {MAX_INVITES_PER_HOUR} invites can be sent in an hour.")

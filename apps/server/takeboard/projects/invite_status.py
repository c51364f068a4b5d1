from django.db import models
from django.utils import timezone

from takeboard.projects.models import Invite


class InviteStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    EXPIRED = "expired"


def get_invite_status(invite: Invite) -> InviteStatus:
    if invite.accepted_at:
        return InviteStatus.ACCEPTED
    if invite.revoked_at:
        return InviteStatus.REVOKED
    return InviteStatus.PENDING if invite.expires_at > timezone.now() else InviteStatus.EXPIRED


def select_unanswered_invites() -> models.QuerySet[Invite]:
    """Select the pending and the expired invites. An address has at most one in a project."""
    return Invite.objects.filter(accepted_at=None, revoked_at=None)


def select_pending_invites() -> models.QuerySet[Invite]:
    return select_unanswered_invites().filter(expires_at__gt=timezone.now())

from uuid import uuid4

from django.db import models
from django.utils import timezone

from takeboard.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from takeboard.core.constraints import check_choices
from takeboard.core.triggers import deny_column_change, deny_update
from takeboard.projects.models.project import Project
from takeboard.projects.models.synced import ProjectRow
from takeboard.projects.roles import INVITE_ROLE_CHOICES, Role

MAX_MEMBER_COUNT = 200


class Membership(ProjectRow):
    # No foreign key constraint: the tombstone must outlive a deleted account, so that clients see the removal.
    user = models.ForeignKey(User, models.DO_NOTHING, db_constraint=False, db_index=False, related_name="memberships")
    role = models.CharField(max_length=6, choices=Role)
    # Copied from the user, whose row other members cannot read.
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    email = models.EmailField(blank=True)
    invited_at = models.DateTimeField(default=timezone.now)

    class Meta(ProjectRow.Meta):
        constraints = [
            check_choices("role", Role),
            models.UniqueConstraint(name="membership_unique_user", fields=["user", "project"]),
            models.UniqueConstraint(name="membership_one_owner", fields=["project"], condition=models.Q(role="owner")),
        ]
        triggers = [
            *ProjectRow.Meta.triggers,
            deny_column_change("user_id"),
            deny_update(
                "protect_owner",
                condition="OLD.role = 'owner' AND (NEW.role <> 'owner' OR NEW.deleted_at IS NOT NULL)",
                message="The owner keeps the owner role",
            ),
        ]


class Invite(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    project = models.ForeignKey(Project, models.CASCADE, related_name="invites")
    email = models.EmailField(db_index=True)
    role = models.CharField(max_length=6, choices=INVITE_ROLE_CHOICES)
    token = models.CharField(max_length=64, unique=True)
    invited_by = models.ForeignKey(User, models.CASCADE, related_name="sent_invites")
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    accepted_at = models.DateTimeField(null=True, blank=True)
    revoked_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="invite_role_valid", condition=models.Q(role__in=[role for role, _ in INVITE_ROLE_CHOICES])
            )
        ]
        triggers = [deny_column_change("project_id")]

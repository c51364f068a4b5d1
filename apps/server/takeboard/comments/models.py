from uuid import uuid4

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from takeboard.accounts.models import Session, User
from takeboard.core.constraints import check_choices
from takeboard.core.triggers import deny_column_change
from takeboard.projects.models import Project, ProjectRow
from takeboard.shots.models import Shot

MAX_COMMENT_LENGTH = 2000
MAX_TOKEN_LENGTH = 2048


class Comment(ProjectRow):
    # Null for the project's own thread.
    shot = models.ForeignKey(Shot, models.CASCADE, null=True, blank=True, related_name="comments")
    # Null after the author's account is deleted.
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="comments")
    body = models.CharField(max_length=MAX_COMMENT_LENGTH)
    mentions = ArrayField(models.UUIDField(), default=list, blank=True)
    # [{"userId", "start", "end"}] in code points, stored as clients read it.
    mention_ranges = models.JSONField(default=list, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta(ProjectRow.Meta):
        constraints = [
            models.CheckConstraint(
                name="comment_body_not_empty_until_deleted",
                condition=~models.Q(body="") | models.Q(deleted_at__isnull=False),
            )
        ]
        triggers = [*ProjectRow.Meta.triggers, deny_column_change("author_id")]


class Notification(models.Model):
    """One member's mention in one comment. The row is also the outbox entry of its push."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    project = models.ForeignKey(Project, models.CASCADE, related_name="+")
    comment = models.ForeignKey(Comment, models.CASCADE, db_index=False, related_name="notifications")
    recipient = models.ForeignKey(User, models.CASCADE, db_index=False, related_name="notifications")
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)

    # When the next attempt may start. Null once the push is sent or abandoned.
    push_due_at = models.DateTimeField(null=True, blank=True)
    push_attempt_count = models.PositiveSmallIntegerField(default=0)
    # The DeviceToken ids that have received the push, which a retry skips.
    pushed_token_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="notification_unique_recipient", fields=["comment", "recipient"])]
        indexes = [
            models.Index(name="notification_inbox", fields=["recipient", "-created_at"]),
            models.Index(
                name="notification_push_due", fields=["push_due_at"], condition=models.Q(push_due_at__isnull=False)
            ),
        ]
        triggers = [deny_column_change("project_id")]


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class DeviceToken(models.Model):
    """The push token of a signed-in device. It is deleted with its session."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    session = models.OneToOneField(Session, models.CASCADE, related_name="device_token")
    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    platform = models.CharField(max_length=7, choices=DevicePlatform)
    token = models.CharField(max_length=MAX_TOKEN_LENGTH, unique=True)

    class Meta:
        constraints = [check_choices("platform", DevicePlatform)]

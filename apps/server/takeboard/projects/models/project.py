from uuid import uuid4

from django.db import models
from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.core.constraints import check_choices, check_not_empty
from takeboard.core.triggers import deny_column_change, deny_update
from takeboard.projects.models.synced import EditableModel

MAX_IDEMPOTENCY_KEY_LENGTH = 128


class AspectRatio(models.TextChoices):
    WIDESCREEN = "16:9"
    VERTICAL = "9:16"
    SQUARE = "1:1"
    STANDARD = "4:3"
    PORTRAIT = "4:5"
    SCOPE = "2.39:1"


class Project(EditableModel):
    owner = models.ForeignKey(User, models.CASCADE, related_name="owned_projects")
    title = models.CharField(max_length=80)
    aspect_ratio = models.CharField(max_length=6, choices=AspectRatio, default=AspectRatio.WIDESCREEN)
    numbers_locked_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [check_not_empty("title"), check_choices("aspect_ratio", AspectRatio)]
        triggers = [
            deny_column_change("owner_id"),
            deny_update(
                "protect_deleted_at",
                condition="NEW.deleted_at IS DISTINCT FROM OLD.deleted_at AND OLD.owner_id <> get_current_user_id()",
                message="Only the owner deletes a project",
            ),
        ]


class ProjectClock(models.Model):
    """The sync cursor of a project. Its row lock orders the project's writes."""

    project = models.OneToOneField(Project, models.CASCADE, primary_key=True, related_name="clock")
    # Replaced after a database restore, which makes every client reload the project.
    epoch = models.UUIDField(default=uuid4)
    updated_at = models.DateTimeField()

    # Maintained by a trigger on the shot table, so that limits and summaries never scan it.
    shot_count = models.IntegerField(default=0)
    undropped_shot_count = models.IntegerField(default=0)
    completed_shot_count = models.IntegerField(default=0)
    duration_sec = models.DecimalField(max_digits=9, decimal_places=1, default=0)


class IdempotencyKey(models.Model):
    pk = models.CompositePrimaryKey("user_id", "key")
    user = models.ForeignKey(User, models.CASCADE, db_index=False)
    key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)

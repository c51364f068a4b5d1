from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.core.constraints import check_not_empty
from takeboard.core.triggers import deny_column_change
from takeboard.projects.models import ProjectRow
from takeboard.shots.models import Shot


class Comment(ProjectRow):
    # Null for the project's own thread.
    shot = models.ForeignKey(Shot, models.CASCADE, null=True, blank=True, related_name="comments")
    # Null after the author's account is deleted.
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="comments")
    body = models.CharField(max_length=2000)
    mentions = ArrayField(models.UUIDField(), default=list, blank=True)
    # [{"userId", "start", "end"}] in code points, stored as clients read it.
    mention_ranges = models.JSONField(default=list, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta(ProjectRow.Meta):
        constraints = [check_not_empty("body")]
        triggers = [*ProjectRow.Meta.triggers, deny_column_change("author_id")]

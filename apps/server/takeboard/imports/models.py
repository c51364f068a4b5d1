from django.contrib.postgres.fields import ArrayField
from django.db import models

from takeboard.core.triggers import deny_column_change
from takeboard.projects.models import Project


class ShotListImport(models.Model):
    """What one confirmed import added, so that it can be undone."""

    id = models.UUIDField(primary_key=True)
    project = models.ForeignKey(Project, models.CASCADE, related_name="+")
    shot_ids = ArrayField(models.UUIDField())
    scene_ids = ArrayField(models.UUIDField())
    has_locked_numbers = models.BooleanField()

    class Meta:
        triggers = [deny_column_change("project_id")]

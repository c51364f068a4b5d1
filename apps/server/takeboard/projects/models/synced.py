"""Abstract bases of the tables that a ChangeSet carries. Write them through `ProjectWrite` only."""

from typing import Self
from uuid import uuid4

from django.db import models
from django.utils import timezone

from takeboard.core.triggers import deny_column_change


class SyncedModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    updated_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True


class EditableModel(SyncedModel):
    """A row whose fields merge by last write."""

    # camelCase field name → epoch milliseconds, stored as clients read it.
    field_edited_at = models.JSONField(default=dict, blank=True)

    class Meta:
        abstract = True


class ProjectRow(SyncedModel):
    project = models.ForeignKey("projects.Project", models.CASCADE, db_index=False)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["project", "updated_at"], name="%(class)s_changes")]
        triggers = [deny_column_change("project_id")]


class OrderedRow(ProjectRow):
    sort_index = models.FloatField()

    class Meta(ProjectRow.Meta):
        abstract = True

    def get_siblings(self) -> models.QuerySet[Self]:
        """Return the rows that share this row's order, including tombstones and the row itself."""
        return type(self)._default_manager.filter(project_id=self.project_id)

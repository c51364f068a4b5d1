from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, Q, Subquery, When

from takeboard.projects.models import Membership
from takeboard.shots.models import ReferenceImage, Shot, ShotStatus

COVER_IMAGE_COUNT = 4
# Covers come from the opening shots only, so that a summary's cost does not grow with the project.
COVER_CANDIDATE_COUNT = 16


def list_project_summaries(user_id: UUID, *, project_id: UUID | None = None) -> list[dict[str, Any]]:
    """Return the user's projects, or only `project_id`, most recently changed first."""
    memberships = Membership.objects.filter(user_id=user_id, deleted_at=None, project__deleted_at=None)
    if project_id:
        memberships = memberships.filter(project_id=project_id)
    rows = memberships.order_by("-project__clock__updated_at").values(
        "project_id",
        "role",
        title=F("project__title"),
        aspect_ratio=F("project__aspect_ratio"),
        changed_at=F("project__clock__updated_at"),
        shot_count=F("project__clock__undropped_shot_count"),
        completed_shot_count=F("project__clock__completed_shot_count"),
        duration_sec=F("project__clock__duration_sec"),
        first_image_ids=_select_first_image_ids(),
    )
    return [{**row, "cover_image_ids": list(filter(None, row["first_image_ids"]))[:COVER_IMAGE_COUNT]} for row in rows]


def _select_first_image_ids() -> ArraySubquery:
    """Select the first image id, or NULL, of each opening shot of the outer query's project."""
    images = ReferenceImage.objects.filter(shot_id=OuterRef("id"), deleted_at=None).order_by("sort_index")
    # As a filter, the status would lower the planner's row estimate until it sorts the whole project.
    image_id = Case(When(~Q(status=ShotStatus.DROPPED), then=Subquery(images.values("id")[:1])))
    shots = Shot.objects.filter(project_id=OuterRef("project_id"), deleted_at=None).order_by("sort_index")
    return ArraySubquery(shots.values(image_id=image_id)[:COVER_CANDIDATE_COUNT])

"""Notifications as their recipient sees them. Call these under the recipient's row security."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import F, Func, IntegerField, OuterRef, QuerySet, Subquery

from takeboard.comments.mentions import MentionRange, apply_current_names
from takeboard.comments.models import Notification
from takeboard.projects.models import Membership
from takeboard.shots.models import ReferenceImage, Shot
from takeboard.shots.numbering import format_position_number

PAGE_SIZE = 50


@dataclass(frozen=True)
class ShotPreview:
    number: str
    shot_size: str
    image_id: UUID | None


@dataclass(frozen=True)
class InboxItem:
    id: UUID
    created_at: datetime
    is_read: bool
    project_id: UUID
    project_title: str
    comment_id: UUID
    # Both are None once the author's account is deleted.
    author_id: UUID | None
    author_name: str | None
    # Spelled with the members' current names.
    body: str
    mention_ranges: list[MentionRange]
    # None for the project's thread.
    shot_id: UUID | None
    # None for the project's thread and for a deleted shot.
    shot: ShotPreview | None


@dataclass(frozen=True)
class InboxPage:
    results: list[InboxItem]
    next_cursor: datetime | None
    unread_count: int


def get_inbox_page(*, user_id: UUID, cursor: datetime | None = None) -> InboxPage:
    """Return the newest notifications created before `cursor`."""
    notifications = Notification.objects.filter(recipient_id=user_id).order_by("-created_at")
    if cursor:
        notifications = notifications.filter(created_at__lt=cursor)
    items = list_inbox_items(notifications[: PAGE_SIZE + 1])
    next_cursor = items[PAGE_SIZE - 1].created_at if len(items) > PAGE_SIZE else None
    return InboxPage(items[:PAGE_SIZE], next_cursor, count_unread(user_id))


def count_unread(user_id: UUID) -> int:
    return Notification.objects.filter(recipient_id=user_id, read_at=None).count()


def list_inbox_items(notifications: QuerySet[Notification]) -> list[InboxItem]:
    rows = list(notifications.select_related("comment", "project"))
    names_by_project_id = _get_member_names({row.project_id for row in rows})
    shots_by_id = _get_shot_previews({row.comment.shot_id for row in rows if row.comment.shot_id})
    return [_build_item(row, names_by_project_id[row.project_id], shots_by_id) for row in rows]


def _build_item(
    notification: Notification, names_by_user_id: Mapping[str, str], shots_by_id: Mapping[UUID, ShotPreview]
) -> InboxItem:
    comment = notification.comment
    body, ranges = apply_current_names(
        body=comment.body, ranges=comment.mention_ranges, names_by_user_id=names_by_user_id
    )
    return InboxItem(
        id=notification.id,
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
        project_id=notification.project_id,
        project_title=notification.project.title,
        comment_id=comment.id,
        author_id=comment.author_id,
        author_name=names_by_user_id.get(str(comment.author_id)) or None,
        body=body,
        mention_ranges=ranges,
        shot_id=comment.shot_id,
        shot=shots_by_id.get(comment.shot_id) if comment.shot_id else None,
    )


def _get_member_names(project_ids: Collection[UUID]) -> dict[UUID, dict[str, str]]:
    """Return each project's display names by user id, including those of removed members."""
    names_by_project_id: dict[UUID, dict[str, str]] = defaultdict(dict)
    members = Membership.objects.filter(project_id__in=project_ids)
    for project_id, user_id, name in members.values_list("project_id", "user_id", "display_name"):
        names_by_project_id[project_id][str(user_id)] = name
    return names_by_project_id


def _get_shot_previews(shot_ids: Collection[UUID]) -> dict[UUID, ShotPreview]:
    shots = Shot.objects.filter(deleted_at=None)
    earlier_shots = shots.filter(project_id=OuterRef("project_id"), sort_index__lt=OuterRef("sort_index"))
    images = ReferenceImage.objects.filter(shot_id=OuterRef("id"), deleted_at=None).order_by("sort_index")
    rows = shots.filter(id__in=shot_ids).values(
        "id",
        "number",
        "shot_size",
        index=Subquery(
            earlier_shots.values(count=Func(F("sort_index"), function="COUNT", output_field=IntegerField()))
        ),
        image_id=Subquery(images.values("id")[:1]),
    )
    return {
        row["id"]: ShotPreview(row["number"] or format_position_number(row["index"]), row["shot_size"], row["image_id"])
        for row in rows
    }

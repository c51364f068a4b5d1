from collections.abc import Sequence
from uuid import UUID

from takeboard.comments.mentions import MentionRange, resolve_mentions
from takeboard.comments.models import Comment
from takeboard.comments.notifications import create_notifications, delete_notifications
from takeboard.core.errors import ForbiddenError
from takeboard.projects.models import Membership
from takeboard.projects.rows import get_row
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import Shot


def create_comment(
    write: ProjectWrite, *, id: UUID, body: str, shot_id: UUID | None = None, picked_ranges: Sequence[MentionRange] = ()
) -> Comment:
    """Add a comment to a shot's thread, or to the project's without `shot_id`, and notify the members it mentions."""
    members = Membership.objects.filter(project_id=write.project_id, deleted_at=None)
    names_by_user_id = {str(user_id): name for user_id, name in members.values_list("user_id", "display_name")}
    ranges = resolve_mentions(body=body, picked_ranges=picked_ranges, names_by_user_id=names_by_user_id)
    comment = Comment(
        id=id,
        project_id=write.project_id,
        shot=get_row(write, Shot, shot_id) if shot_id else None,
        author_id=write.user_id,
        body=body,
        mentions=list(dict.fromkeys(UUID(mention["userId"]) for mention in ranges)),
        mention_ranges=ranges,
        created_at=write.updated_at,
    )
    write.create(comment)
    create_notifications(comment)
    return comment


def delete_comment(write: ProjectWrite, comment: Comment) -> None:
    if comment.author_id != write.user_id:
        raise ForbiddenError("permission_denied", f"Only the author can delete comment {comment.id}.")
    # Every member syncs tombstones, and a comment has no Undo, so its text must not stay in one.
    comment.body, comment.mentions, comment.mention_ranges = "", [], []
    comment.deleted_at = comment.deleted_at or write.updated_at
    write.save(comment, ["body", "mentions", "mention_ranges", "deleted_at"])
    delete_notifications(comment)

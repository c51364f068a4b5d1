from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from takeboard.comments.models import Comment, Notification
from takeboard.comments.push import is_push_configured
from takeboard.comments.tasks import send_comment_pushes
from takeboard.core.events import publish_user_event
from takeboard.core.row_security import bypass_row_security

# Sent for every change to a user's Inbox, including reads and deletions. Clients refetch.
INBOX_EVENT = "notification:new"


def create_notifications(comment: Comment) -> None:
    """Notify each mentioned member except the author, and queue the pushes after the commit."""
    recipient_ids = [user_id for user_id in comment.mentions if user_id != comment.author_id]
    if not recipient_ids:
        return
    push_due_at = timezone.now() if is_push_configured() else None
    with bypass_row_security():
        Notification.objects.bulk_create(
            Notification(project_id=comment.project_id, comment=comment, recipient_id=user_id, push_due_at=push_due_at)
            for user_id in recipient_ids
        )
    _publish_inbox_change(recipient_ids)
    if push_due_at:
        # With robust=True a broker failure is only logged. resend_pending_pushes finds the rows later.
        transaction.on_commit(lambda: send_comment_pushes.delay(comment.id), robust=True)


def delete_notifications(comment: Comment) -> None:
    """Remove `comment` from every Inbox, which also cancels its unsent pushes."""
    with bypass_row_security():
        recipient_ids = list(comment.notifications.values_list("recipient_id", flat=True))
        comment.notifications.all().delete()
    _publish_inbox_change(recipient_ids)


def mark_notifications_read(
    *, user_id: UUID, ids: Collection[UUID] | None = None, created_until: datetime | None = None
) -> None:
    """Mark the user's notifications read, limited to `ids` and to `created_until` where given."""
    unread = Notification.objects.filter(recipient_id=user_id, read_at=None)
    if ids is not None:
        unread = unread.filter(id__in=ids)
    if created_until is not None:
        unread = unread.filter(created_at__lte=created_until)
    if unread.update(read_at=timezone.now()):
        _publish_inbox_change([user_id])


def _publish_inbox_change(user_ids: Iterable[UUID]) -> None:
    for user_id in user_ids:
        publish_user_event(user_id, INBOX_EVENT, {})

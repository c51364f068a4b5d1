from uuid import UUID

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from takeboard.comments.models import Notification
from takeboard.comments.push_delivery import deliver_push
from takeboard.core.row_security import bypass_row_security


@shared_task
def send_push(notification_id: UUID) -> None:
    if retry_at := deliver_push(notification_id):
        send_push.apply_async((notification_id,), eta=retry_at)


@shared_task
def send_comment_pushes(comment_id: UUID) -> None:
    """Fan out in the worker, so that a request publishes one task however many members it mentions."""
    _queue_due_pushes(Q(comment_id=comment_id))


@shared_task
def resend_pending_pushes() -> None:
    """Run by beat. It recovers the tasks that were lost while the broker or a worker was down."""
    _queue_due_pushes(Q())


def _queue_due_pushes(condition: Q) -> None:
    due = Notification.objects.filter(condition, push_due_at__lte=timezone.now()).order_by("push_due_at")
    with bypass_row_security():
        notification_ids = list(due.values_list("id", flat=True))
    for notification_id in notification_ids:
        send_push.delay(notification_id)

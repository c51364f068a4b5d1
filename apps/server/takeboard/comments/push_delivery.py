"""Sends a notification's push to each of its recipient's devices. No transaction is open during a send."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.comments.inbox import list_inbox_items
from takeboard.comments.models import DeviceToken, Notification
from takeboard.comments.push import PushMessage, TokenRejectedError, get_push
from takeboard.comments.push_messages import build_push_message
from takeboard.core.row_security import bypass_row_security, run_as_user

logger = logging.getLogger(__name__)

# The delay doubles with each attempt, so the last one starts about an hour after the first.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 8


def deliver_push(notification_id: UUID) -> datetime | None:
    """Make one attempt if one is due. Return the time of the next attempt if a device failed."""
    notification = _claim_attempt(notification_id)
    if notification is None:
        return None

    # The policies hide the notification from a recipient who has left the project since.
    with run_as_user(notification.recipient_id):
        items = list_inbox_items(Notification.objects.filter(id=notification_id))
        recipient = User.objects.get(id=notification.recipient_id)
        message = build_push_message(item=items[0], recipient=recipient) if items else None
        device_tokens = list(
            recipient.device_tokens.filter(session__expires_at__gt=timezone.now()).exclude(
                id__in=notification.pushed_token_ids
            )
        )

    results = [_send_to_device(notification, device_token, message) for device_token in device_tokens if message]
    if not all(results):
        return notification.push_due_at
    with bypass_row_security():
        Notification.objects.filter(id=notification_id).update(push_due_at=None)
    return None


def _claim_attempt(notification_id: UUID) -> Notification | None:
    """Schedule the next attempt before making this one, so that a duplicate task stops and a crash is retried."""
    now = timezone.now()
    with bypass_row_security():
        notification = Notification.objects.select_for_update().filter(id=notification_id, push_due_at__lte=now).first()
        if notification is None:
            return None
        retry_at = now + FIRST_RETRY_DELAY * 2**notification.push_attempt_count
        notification.push_attempt_count += 1
        notification.push_due_at = retry_at if notification.push_attempt_count < MAX_ATTEMPT_COUNT else None
        notification.save(update_fields=["push_attempt_count", "push_due_at"])
    return notification


def _send_to_device(notification: Notification, device_token: DeviceToken, message: PushMessage) -> bool:
    """Return False if the device needs another attempt."""
    try:
        get_push().send(token=device_token.token, platform=device_token.platform, message=message)
    except TokenRejectedError:
        with bypass_row_security():
            device_token.delete()
        return True
    except Exception:
        logger.exception("Push of notification %s to device token %s failed", notification.id, device_token.id)
        return False

    notification.pushed_token_ids.append(device_token.id)
    with bypass_row_security():
        Notification.objects.filter(id=notification.id).update(pushed_token_ids=notification.pushed_token_ids)
    return True

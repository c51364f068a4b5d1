"""The server half of the Push interface. `settings.PUSH_BACKEND` names the implementation."""

from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    # The recipient's unread count.
    badge: int
    # notificationId, recipientId, projectId, commentId, and shotId unless the comment is on the project.
    data: dict[str, str]

    @property
    def deduplication_id(self) -> str:
        """The same UUID in every attempt. Delivery is at least once, so the device must replace a repeat by it."""
        return self.data["notificationId"]


class TokenRejectedError(Exception):
    """The provider will never deliver to this token again."""


class Push(Protocol):
    def send(self, *, token: str, platform: str, message: PushMessage) -> None:
        """Hand `message` to the provider. `TokenRejectedError` deletes `token`; any other exception is retried."""


def is_push_configured() -> bool:
    return bool(settings.PUSH_BACKEND)


def get_push() -> Push:
    if not settings.PUSH_BACKEND:
        raise ImproperlyConfigured("PUSH_BACKEND is not set in this process.")
    push: Push = import_string(settings.PUSH_BACKEND)()
    return push

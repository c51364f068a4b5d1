"""Sent e-mails and push messages, kept in files so that every server process sees them."""

import json
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.http import HttpRequest, JsonResponse

MAX_LISTED_COUNT = 200


class OutboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            _append_entry("emails", {"to": ", ".join(message.to), "subject": message.subject, "body": message.body})
        return len(email_messages)


def record_push_message(message: Mapping[str, Any]) -> None:
    _append_entry("push-messages", message)


def read_push_messages() -> list[dict[str, Any]]:
    return _read_entries("push-messages")


def list_outbox(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"emails": _read_entries("emails"), "pushMessages": read_push_messages()})


def _get_log_path(log_name: str) -> Path:
    settings.DEV_DATA_DIR.mkdir(parents=True, exist_ok=True)
    return Path(settings.DEV_DATA_DIR, f"{log_name}.jsonl")


def _append_entry(log_name: str, entry: Mapping[str, Any]) -> None:
    with _get_log_path(log_name).open("a") as log:
        log.write(json.dumps(entry, default=str) + "\n")


def _read_entries(log_name: str) -> list[dict[str, Any]]:
    """Return the latest entries, newest first."""
    path = _get_log_path(log_name)
    # The part after the last newline is empty, or an entry that is still being written.
    lines = path.read_text().split("\n")[:-1] if path.exists() else []
    return [json.loads(line) for line in reversed(lines[-MAX_LISTED_COUNT:])]

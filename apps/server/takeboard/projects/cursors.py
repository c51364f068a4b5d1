from datetime import UTC, datetime
from typing import Any
from uuid import UUID


def format_timestamp(timestamp: datetime) -> str:
    """Format like JavaScript's `Date.toISOString`, so that cursors compare as strings on every client."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_cursor_payload(*, project_id: UUID, epoch: UUID, updated_at: datetime) -> dict[str, Any]:
    return {"projectId": str(project_id), "epoch": str(epoch), "updatedAt": format_timestamp(updated_at)}

from uuid import UUID

from takeboard.comments.models import DeviceToken
from takeboard.core.row_security import bypass_row_security


def register_device_token(*, session_id: UUID, user_id: UUID, token: str, platform: str) -> None:
    """Bind `token` to the session. It leaves any other account, and replaces the session's previous token."""
    with bypass_row_security():
        DeviceToken.objects.filter(session_id=session_id).exclude(token=token).delete()
        DeviceToken.objects.update_or_create(
            token=token, defaults={"session_id": session_id, "user_id": user_id, "platform": platform}
        )

from uuid import UUID

from django.conf import settings
from django.utils import timezone

from takeboard.sharing.models import ShareLink


def get_active_link(*, project_id: UUID) -> ShareLink | None:
    return ShareLink.objects.filter(project_id=project_id, revoked_at=None).first()


def create_link(*, project_id: UUID, user_id: UUID) -> ShareLink:
    """Return the project's active link, creating one if there is none, so that a retry changes nothing."""
    link, _ = ShareLink.objects.get_or_create(
        project_id=project_id, revoked_at=None, defaults={"created_by_id": user_id}
    )
    return link


def revoke_link(*, project_id: UUID) -> None:
    ShareLink.objects.filter(project_id=project_id, revoked_at=None).update(revoked_at=timezone.now())


def build_link_url(link: ShareLink) -> str:
    return f"{settings.APP_URL}/share/{link.token}"

"""What a share link's token reveals. These reads bypass row security, so each one filters by the link's project."""

from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from takeboard.core.errors import NotFoundError
from takeboard.core.row_security import bypass_row_security
from takeboard.projects.models import Membership
from takeboard.sharing.models import ShareLink
from takeboard.shots.models import ReferenceImage, Scene, Shot, ShotStatus
from takeboard.shots.numbering import format_position_number

SCENE_FIELDS = ["id", "number", "name", "location_note", "time_of_day"]
SHOT_FIELDS = [
    "id",
    "number",
    "scene_id",
    "content",
    "shot_size",
    "movement",
    "focal_length_mm",
    "dialogue",
    "duration_sec",
    "status",
    "image_id",
]


def get_shared_storyboard(token: str) -> dict[str, Any]:
    with bypass_row_security():
        link = _resolve_token(token)
        memberships = Membership.objects.filter(project=link.project, deleted_at=None)
        creator = memberships.filter(user_id=link.created_by_id).first() if link.created_by_id else None
        scenes = Scene.objects.filter(project=link.project, deleted_at=None).order_by("sort_index")
        scenes_by_id = {scene["id"]: scene for scene in scenes.values(*SCENE_FIELDS)}
        all_shots = list(_select_shots(link).order_by("sort_index").values(*SHOT_FIELDS))

    # Dropped shots count toward the positions, so that a client and the crew cite the same numbers.
    shots = [
        {
            **shot,
            "number": shot["number"] or format_position_number(index),
            "scene_id": shot["scene_id"] if shot["scene_id"] in scenes_by_id else None,
        }
        for index, shot in enumerate(all_shots)
        if shot["status"] != ShotStatus.DROPPED
    ]
    shown_scene_ids = {shot["scene_id"] for shot in shots}
    return {
        "title": link.project.title,
        "aspect_ratio": link.project.aspect_ratio,
        "shared_by": creator.display_name if creator else "",
        "scenes": [scene for scene_id, scene in scenes_by_id.items() if scene_id in shown_scene_ids],
        "shots": shots,
    }


def get_shared_image(token: str, image_id: UUID) -> ReferenceImage | None:
    """Return the image only if the storyboard shows it: it is the first one of a shot that is not dropped."""
    with bypass_row_security():
        shown_shots = _select_shots(_resolve_token(token)).exclude(status=ShotStatus.DROPPED)
        first_image_ids = shown_shots.filter(images=image_id).values("image_id")
        return ReferenceImage.objects.filter(id=image_id, id__in=first_image_ids).first()


def _resolve_token(token: str) -> ShareLink:
    links = ShareLink.objects.filter(token=token, revoked_at=None, project__deleted_at=None)
    link = links.select_related("project").first()
    if link is None:
        raise NotFoundError("share_link_not_found", "The token is unknown or revoked, or its project is deleted.")
    return link


def _select_shots(link: ShareLink) -> QuerySet[Any]:
    """Select the project's shots, each with the id of its first image as `image_id`."""
    images = ReferenceImage.objects.filter(shot_id=OuterRef("id"), deleted_at=None).order_by("sort_index")
    shots = Shot.objects.filter(project_id=link.project_id, deleted_at=None)
    return shots.annotate(image_id=Subquery(images.values("id")[:1]))

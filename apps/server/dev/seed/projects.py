import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from dev.seed.accounts import DEMO_ACCOUNTS
from takeboard.accounts.models import User
from takeboard.projects.models import Membership, Project
from takeboard.projects.roles import Role
from takeboard.projects.services import create_project
from takeboard.projects.writes import ProjectWrite, write_project
from takeboard.shots.images import add_image, stage_image
from takeboard.shots.scenes import create_scene
from takeboard.shots.services import create_shot

SEED_DIRECTORY = Path(__file__).parent


def seed_projects(users: Mapping[str, User]) -> dict[str, Project]:
    definitions = json.loads((SEED_DIRECTORY / "projects.json").read_text(encoding="utf-8"))
    return {definition["title"]: _seed_project(definition, users) for definition in definitions}


def _seed_project(definition: Mapping[str, Any], users: Mapping[str, User]) -> Project:
    owner_id = users["owner"].id
    project = create_project(
        owner_id=owner_id, project_id=uuid4(), title=definition["title"], aspect_ratio=definition["aspect_ratio"]
    )
    with write_project(project_id=project.id, user_id=owner_id, event_name="project:update") as write:
        _seed_members(write, users)
        scene_ids = {values["number"]: create_scene(write, values).id for values in definition["scenes"]}
        for values in definition["shots"]:
            image_file_name = values.pop("image_file_name", None)
            values["scene_id"] = scene_ids[values.pop("scene_number")]
            shot = create_shot(write, values)
            if image_file_name:
                _seed_image(write, shot.id, image_file_name)
    return project


def _seed_members(write: ProjectWrite, users: Mapping[str, User]) -> None:
    for local_part, display_name, role in DEMO_ACCOUNTS:
        if role != Role.OWNER:
            user = users[local_part]
            write.create(
                Membership(
                    project_id=write.project_id, user=user, role=role, display_name=display_name, email=user.email
                )
            )


def _seed_image(write: ProjectWrite, shot_id: UUID, file_name: str) -> None:
    with (
        (SEED_DIRECTORY / "frames" / file_name).open("rb") as upload,
        stage_image(project_id=write.project_id, shot_id=shot_id, image_id=uuid4(), upload=upload) as image,
    ):
        add_image(write, image)

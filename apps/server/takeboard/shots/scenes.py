from collections.abc import Mapping
from typing import Any

from takeboard.projects.ordering import get_append_index
from takeboard.projects.rows import check_row_limit, resolve_reference, update_row
from takeboard.projects.writes import ProjectWrite
from takeboard.schedule.models import ShootDay
from takeboard.shots.models import MAX_SCENE_COUNT, Scene


def check_scene_limit(write: ProjectWrite, *, added_count: int = 1) -> None:
    scene_count = Scene.objects.filter(project_id=write.project_id, deleted_at=None).count()
    check_row_limit(name="scene", row_count=scene_count + added_count, limit=MAX_SCENE_COUNT)


def create_scene(write: ProjectWrite, values: Mapping[str, Any]) -> Scene:
    check_scene_limit(write)
    scene = Scene(project_id=write.project_id, **_resolve_shoot_day(write, values))
    scene.sort_index = get_append_index(scene)
    write.create(scene)
    return scene


def update_scene(write: ProjectWrite, scene: Scene, values: Mapping[str, Any], edited_at: int | None) -> None:
    update_row(write, scene, _resolve_shoot_day(write, values), edited_at)


def _resolve_shoot_day(write: ProjectWrite, values: Mapping[str, Any]) -> Mapping[str, Any]:
    return resolve_reference(write, values, "shoot_day_id", ShootDay)

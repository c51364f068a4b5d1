from collections.abc import Mapping
from typing import Any

from takeboard.projects.access import check_role
from takeboard.projects.ordering import allocate_sort_index, get_append_index, move_row
from takeboard.projects.roles import EDITOR_ROLES
from takeboard.projects.rows import check_row_limit, merge_fields, resolve_reference
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import MAX_SHOT_COUNT, Scene, Shot
from takeboard.shots.numbers import check_edited_number, number_added_shot
from takeboard.shots.status import apply_status_rules


def check_shot_limit(write: ProjectWrite, *, added_count: int = 1) -> None:
    check_row_limit(name="shot", row_count=write.shot_count + added_count, limit=MAX_SHOT_COUNT)


def create_shot(write: ProjectWrite, values: Mapping[str, Any]) -> Shot:
    """Append a shot, or insert it if `values` has `after_shot_id`."""
    check_shot_limit(write)
    fields = {name: value for name, value in _resolve_scene(write, values).items() if name != "after_shot_id"}
    shot = Shot(project_id=write.project_id, updated_by_id=write.user_id, **fields)
    if "after_shot_id" in values:
        shot.sort_index = allocate_sort_index(write, shot, values["after_shot_id"])
    else:
        shot.sort_index = get_append_index(shot)
    number_added_shot(write, shot)
    apply_status_rules(shot)
    write.create(shot)
    return shot


def update_shot(write: ProjectWrite, shot: Shot, values: Mapping[str, Any], edited_at: int | None) -> None:
    if values.keys() - {"status"}:
        check_role(write.role, EDITOR_ROLES)
    if "number" in values:
        check_edited_number(write, shot, values["number"])
    field_names = merge_fields(write, shot, _resolve_scene(write, values), edited_at)
    apply_status_rules(shot)
    _save_shot(write, shot, [*field_names, "status", "takes"])


def add_takes(write: ProjectWrite, shot: Shot, delta: int) -> None:
    shot.takes += delta
    apply_status_rules(shot)
    _save_shot(write, shot, ["takes"])


def move_shot(write: ProjectWrite, shot: Shot, values: Mapping[str, Any]) -> None:
    """Put `shot` after `after_shot_id`, and into `scene_id` if `values` has one."""
    move_row(write, shot, values["after_shot_id"])
    if "scene_id" in values and values["scene_id"] != shot.scene_id:
        # No field timestamp is set, or a later offline edit of the scene would lose to this move's arrival time.
        shot.scene_id = _resolve_scene(write, values)["scene_id"]
        _save_shot(write, shot, ["scene_id"])


def restore_shot(write: ProjectWrite, shot: Shot) -> None:
    if shot.deleted_at is None:
        return
    check_shot_limit(write)
    shot.deleted_at = None
    number_added_shot(write, shot)
    _save_shot(write, shot, ["deleted_at", "number"])


def _resolve_scene(write: ProjectWrite, values: Mapping[str, Any]) -> Mapping[str, Any]:
    return resolve_reference(write, values, "scene_id", Scene)


def _save_shot(write: ProjectWrite, shot: Shot, field_names: list[str]) -> None:
    shot.updated_by_id = write.user_id
    write.save(shot, [*field_names, "updated_by_id"])

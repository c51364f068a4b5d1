from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from takeboard.core.errors import ConflictError, NotFoundError
from takeboard.imports.models import ShotListImport
from takeboard.imports.numbers import find_conflicting_number
from takeboard.projects.models import OrderedRow
from takeboard.projects.ordering import SORT_INDEX_STEP, get_append_index
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import Scene, Shot, TimeOfDay
from takeboard.shots.numbering import format_position_number, get_highest_integer
from takeboard.shots.numbers import ShotNumbersAction, set_shot_numbers
from takeboard.shots.scenes import check_scene_limit
from takeboard.shots.services import check_shot_limit
from takeboard.shots.status import apply_status_rules

type Values = Mapping[str, Any]
# A scene's number and case-folded name.
type SceneLabel = tuple[str, str]


def import_shots(
    write: ProjectWrite, *, id: UUID, scenes: Sequence[Values], shots: Sequence[Values], keep_numbers: bool
) -> None:
    """Append `shots`, whose `scene_index` refers to `scenes`. `keep_numbers` locks the project's numbers."""
    check_shot_limit(write, added_count=len(shots))
    if keep_numbers:
        _lock_for_source_numbers(write, shots)
    resolved_scenes, new_scenes = _resolve_scenes(write, scenes)
    new_shots = [_build_shot(write, values, resolved_scenes, keep_numbers) for values in shots]
    if keep_numbers or write.are_numbers_locked:
        _fill_missing_numbers(write, new_shots)

    _append_rows(write, new_scenes)
    _append_rows(write, new_shots)
    ShotListImport.objects.create(
        id=id,
        project_id=write.project_id,
        shot_ids=[shot.id for shot in new_shots],
        scene_ids=[scene.id for scene in new_scenes],
        has_locked_numbers=keep_numbers and not write.are_numbers_locked,
    )


def undo_import(write: ProjectWrite, import_id: UUID) -> None:
    """Delete the import's shots, and its scenes that no other shot has joined."""
    record = ShotListImport.objects.filter(project_id=write.project_id, id=import_id).first()
    if record is None:
        raise NotFoundError("row_not_found", f"Import {import_id} was not found in the project.")
    shots = Shot.objects.filter(project_id=write.project_id, deleted_at=None)
    write.update(shots.filter(id__in=record.shot_ids), deleted_at=write.updated_at)
    scenes = Scene.objects.filter(id__in=record.scene_ids, deleted_at=None)
    write.update(scenes.exclude(shots__in=shots), deleted_at=write.updated_at)
    if record.has_locked_numbers:
        set_shot_numbers(write, ShotNumbersAction.UNLOCK)
    record.delete()


def _lock_for_source_numbers(write: ProjectWrite, shots: Sequence[Values]) -> None:
    numbers = (values.get("number") for values in shots)
    if number := find_conflicting_number(project_id=write.project_id, numbers=numbers):
        raise ConflictError("import_number_conflict", f"Shot number {number} is used more than once.")
    set_shot_numbers(write, ShotNumbersAction.LOCK)


def _fill_missing_numbers(write: ProjectWrite, shots: Sequence[Shot]) -> None:
    stored_numbers = Shot.objects.filter(project_id=write.project_id).values_list("number", flat=True)
    highest_integer = get_highest_integer(filter(None, [*stored_numbers, *(shot.number for shot in shots)]))
    for index, shot in enumerate((shot for shot in shots if not shot.number), start=highest_integer):
        shot.number = format_position_number(index)


def _find_stored_scene(
    label: SceneLabel, scenes_by_label: Mapping[SceneLabel, Scene], imported_labels: Collection[SceneLabel]
) -> Scene | None:
    """Return the scene with `label`. A number or a name alone also matches a scene outside `imported_labels`."""
    if label in scenes_by_label:
        return scenes_by_label[label]
    for (number, name), scene in scenes_by_label.items():
        if any(label) and label in {(number, ""), ("", name)} and (number, name) not in imported_labels:
            return scene
    return None


def _resolve_scenes(write: ProjectWrite, scenes: Sequence[Values]) -> tuple[list[Scene], list[Scene]]:
    """Return the scene for each of `scenes`, reusing the project's own, and the ones that are new."""
    stored_scenes = list(Scene.objects.filter(project_id=write.project_id, deleted_at=None).order_by("sort_index"))
    scenes_by_label: dict[SceneLabel, Scene] = {}
    for stored_scene in stored_scenes:
        scenes_by_label.setdefault((stored_scene.number, stored_scene.name.casefold()), stored_scene)
    labels = [(values.get("number", ""), values.get("name", "").casefold()) for values in scenes]
    resolved_scenes, new_scenes = [], []
    for label, values in zip(labels, scenes, strict=True):
        scene = _find_stored_scene(label, scenes_by_label, labels)
        if scene is None:
            scene = Scene(project_id=write.project_id, **values)
            scene.time_of_day = scene.time_of_day or TimeOfDay.DAY
            new_scenes.append(scene)
        resolved_scenes.append(scene)
    check_scene_limit(write, added_count=len(new_scenes))

    last_number = max(
        (int(scene.number) for scene in stored_scenes + new_scenes if scene.number.isdecimal()), default=0
    )
    for next_number, scene in enumerate((scene for scene in new_scenes if not scene.number), start=last_number + 1):
        scene.number = str(next_number)
    return resolved_scenes, new_scenes


def _build_shot(write: ProjectWrite, values: Values, scenes: Sequence[Scene], keep_number: bool) -> Shot:
    fields = dict(values)
    scene_index = fields.pop("scene_index", None)
    shot = Shot(project_id=write.project_id, updated_by_id=write.user_id, **fields)
    shot.scene_id = None if scene_index is None else scenes[scene_index].id
    shot.number = (shot.number or None) if keep_number else None
    apply_status_rules(shot)
    return shot


def _append_rows(write: ProjectWrite, rows: Sequence[OrderedRow]) -> None:
    if not rows:
        return
    first_index = get_append_index(rows[0])
    for offset, row in enumerate(rows):
        row.sort_index = first_index + offset * SORT_INDEX_STEP
    write.bulk_create(rows)

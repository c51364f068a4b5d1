"""Follow the current scene down a table's rows."""

from collections.abc import Sequence

from takeboard.imports.parsing import limits
from takeboard.imports.parsing.scenes import parse_scene_label
from takeboard.imports.parsing.shot_builder import ShotBuilder, is_no_value, unescape_cell
from takeboard.imports.parsing.types import Column, ColumnField, ParsedScene, WarningCode
from takeboard.imports.parsing.vocabulary import TIMES_OF_DAY, normalize_term

SCENE_FIELDS = {ColumnField.SCENE, ColumnField.SCENE_NAME, ColumnField.LOCATION, ColumnField.TIME_OF_DAY}
EXPORT_FIELDS = SCENE_FIELDS | {
    ColumnField.NUMBER,
    ColumnField.CONTENT,
    ColumnField.SHOT_SIZE,
    ColumnField.MOVEMENT,
    ColumnField.FOCAL_LENGTH,
    ColumnField.DIALOGUE,
    ColumnField.DURATION,
    ColumnField.STATUS,
    ColumnField.TAKES,
    ColumnField.NOTES,
}


class SceneTracker:
    def __init__(self, columns: Sequence[Column]) -> None:
        self.scenes: list[ParsedScene] = []
        self._has_export_columns = {column.field for column in columns} >= EXPORT_FIELDS
        self._indexes_by_label: dict[tuple[str, str], int] = {}
        self._indexes_by_partial_label: dict[tuple[str, str], int] = {}
        self._current_index: int | None = None

    def assign_scene(self, builder: ShotBuilder, heading: str | None, cells: list[tuple[Column, str]]) -> None:
        """Set the shot's scene from the `heading` above it and its row's scene `cells`.

        A row without either stays in the previous row's scene, as under a merged cell.
        """
        cells_by_field = {column.field: cell for column, cell in cells}
        label = cells_by_field.get(ColumnField.SCENE, heading or "")
        name_cell = cells_by_field.get(ColumnField.SCENE_NAME, "")
        name = "" if is_no_value(name_cell) else unescape_cell(name_cell)
        # The CSV export writes the whole scene on each row, so a blank cell there is an empty value.
        is_exported_row = self._has_export_columns and ColumnField.TIME_OF_DAY in cells_by_field and not heading
        if heading:
            self._resume_or_enter_scene(builder, parse_scene_label(heading))
        if is_exported_row and not is_no_value(label):
            self._enter_scene(builder, ParsedScene(number=unescape_cell(label), name=unescape_cell(name_cell)))
        elif name:
            number = "" if is_no_value(label) else unescape_cell(label)
            self._resume_or_enter_scene(builder, ParsedScene(number=number, name=name))
        elif is_no_value(label):
            self._current_index = None
        elif label != (heading or ""):
            self._resume_or_enter_scene(builder, parse_scene_label(unescape_cell(label)))
        builder.shot.scene_index = self._current_index

        for column, cell in cells:
            is_detail = column.field in {ColumnField.LOCATION, ColumnField.TIME_OF_DAY}
            if is_detail and not is_no_value(cell) and not self._set_detail(column.field, unescape_cell(cell)):
                builder.add_cell(Column(column.header), cell)

    def _resume_or_enter_scene(self, builder: ShotBuilder, scene: ParsedScene) -> None:
        """Resume the latest scene with the number or the name if `scene` has only one of them, or enter `scene`."""
        self._current_index = self._indexes_by_partial_label.get((scene.number, scene.name))
        if self._current_index is None:
            self._enter_scene(builder, scene)

    def _enter_scene(self, builder: ShotBuilder, scene: ParsedScene) -> None:
        label = (scene.number, scene.name)
        if label not in self._indexes_by_label:
            self._indexes_by_label[label] = len(self.scenes)
            self.scenes.append(scene)
            if len(scene.number) > limits.MAX_SCENE_NUMBER_LENGTH or len(scene.name) > limits.MAX_SCENE_NAME_LENGTH:
                builder.keep_in_notes(Column(""), " ".join(label).strip(), WarningCode.TEXT_MOVED_TO_NOTES)
                scene.number = scene.number[: limits.MAX_SCENE_NUMBER_LENGTH]
                scene.name = scene.name[: limits.MAX_SCENE_NAME_LENGTH]
        self._current_index = self._indexes_by_label[label]
        for partial_label in {(label[0], ""), ("", label[1])} - {("", "")}:
            self._indexes_by_partial_label[partial_label] = self._current_index

    def _set_detail(self, field: ColumnField, text: str) -> bool:
        """Set the current scene's location or time of day. Return False if `text` does not fit."""
        if self._current_index is None:
            return False
        scene = self.scenes[self._current_index]
        if field is ColumnField.LOCATION:
            if not scene.location_note and len(text) <= limits.MAX_LOCATION_NOTE_LENGTH:
                scene.location_note = text
            return scene.location_note == text
        time_of_day = TIMES_OF_DAY.get(normalize_term(text))
        scene.time_of_day = scene.time_of_day or time_of_day
        return time_of_day is not None and scene.time_of_day == time_of_day

from collections.abc import Sequence

from takeboard.imports.parsing.columns import map_columns
from takeboard.imports.parsing.durations import analyze_duration_column
from takeboard.imports.parsing.errors import EmptyFileError, TooManyRowsError
from takeboard.imports.parsing.files import read_rows
from takeboard.imports.parsing.limits import MAX_ROW_COUNT
from takeboard.imports.parsing.scene_tracker import SCENE_FIELDS, SceneTracker
from takeboard.imports.parsing.shot_builder import ShotBuilder, is_no_value
from takeboard.imports.parsing.table import TableRow, build_table
from takeboard.imports.parsing.types import Column, ColumnField, ImportPreview, RowWarning

# The other fields join or merge the cells of several columns.
SINGLE_CELL_FIELDS = {
    ColumnField.NUMBER,
    ColumnField.SCENE,
    ColumnField.SCENE_NAME,
    ColumnField.DURATION,
    ColumnField.STATUS,
    ColumnField.TAKES,
}


def _pair_with_columns(row: TableRow, columns: Sequence[Column]) -> list[tuple[Column, str]]:
    """Return each cell with its column. A second cell for one of `SINGLE_CELL_FIELDS` goes to the notes."""
    cells = []
    filled_fields: set[ColumnField] = set()
    for index, cell in row.cells_by_column.items():
        column = columns[index]
        cells.append((Column(column.header) if column.field in filled_fields else column, cell))
        if column.field in SINGLE_CELL_FIELDS and not is_no_value(cell):
            filled_fields.add(column.field)
    return cells


def parse_shot_list(content: bytes, *, file_name: str = "", fields: Sequence[str] = ()) -> ImportPreview:
    """Parse the file `content`. `fields`, in column order, overrides the detected mapping."""
    table = build_table(read_rows(content, file_name))
    if not table.rows:
        raise EmptyFileError
    if len(table.rows) > MAX_ROW_COUNT:
        raise TooManyRowsError

    columns = map_columns(table)
    for column, field in zip(columns, fields, strict=False):
        column.field = ColumnField(field)
    duration_column = analyze_duration_column(
        [
            cell
            for index, column in enumerate(columns)
            if column.field is ColumnField.DURATION
            for cell in table.get_column_cells(index)
        ]
    )
    scene_tracker = SceneTracker(columns)
    preview = ImportPreview(columns, scenes=scene_tracker.scenes, skipped_rows=table.skipped_rows)

    for shot_index, row in enumerate(table.rows):
        builder = ShotBuilder(row.number, duration_column)
        cells = _pair_with_columns(row, columns)
        scene_tracker.assign_scene(
            builder, row.heading, [(column, cell) for column, cell in cells if column.field in SCENE_FIELDS]
        )
        for column, cell in cells:
            if column.field not in SCENE_FIELDS:
                builder.add_cell(column, cell)
        preview.shots.append(builder.build())
        preview.warnings += [RowWarning(shot_index, row.number, code, value) for code, value in builder.warnings]
    return preview

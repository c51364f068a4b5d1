from datetime import time

import pytest

from takeboard.imports.parsing.preview import parse_shot_list
from takeboard.imports.parsing.types import ColumnField
from takeboard.imports.tests.helpers import create_workbook, get_values, parse_text

EXPORT_HEADER = (
    "Shot number,Scene,Scene name,Location,Time of day,Frame content,Shot size,Movement,"
    "Focal length (mm),Dialogue,Duration (s),Status,Takes,Notes"
)
EXPORT_HEADERS_BY_LANGUAGE = {
    "en": EXPORT_HEADER,
    "zh-Hans": "镜号,场次,场次名称,地点,时段,画面内容,景别,运镜,焦距（mm）,台词,时长（秒）,状态,条数,备注",
    "zh-Hant": "鏡號,場次,場次名稱,地點,時段,畫面內容,景別,運鏡,焦距（mm）,台詞,時長（秒）,狀態,拍攝次數,備註",
}


def get_fields(preview):
    return [column.field for column in preview.columns]


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("Scene 3: The Pier", ("3", "The Pier")),
        ("第十二场 码头", ("12", "码头")),
        ("4 INT. CABIN - NIGHT", ("4", "INT. CABIN - NIGHT")),
    ],
)
def test_heading_row_starts_a_scene(heading, expected):
    preview = parse_text(f"Content,Size\nBefore,CU\n{heading},\nAfter,CU")

    assert [(scene.number, scene.name) for scene in preview.scenes] == [expected]
    assert get_values(preview, "content", "scene_index") == [("Before", None), ("After", 0)]


def test_blank_scene_cell_continues_the_scene_and_a_dash_ends_it():
    preview = parse_text("Scene,Content\n1,First\n,Second\n—,Third")

    assert get_values(preview, "scene_index") == [(0,), (0,), (None,)]


def test_intercut_scenes_are_created_once():
    assert get_values(parse_text("Scene,Content\n1,First\n2,Second\n1,Third"), "scene_index") == [(0,), (1,), (0,)]


@pytest.mark.parametrize("scene_cells", ["3,", ",Pier", "3,-", "-,Pier"])
def test_number_or_name_alone_returns_to_its_scene(scene_cells):
    preview = parse_text(f"Scene,Scene name,Content\n3,Pier,First\n4,Deck,Second\n{scene_cells},Third")

    assert get_values(preview, "scene_index") == [(0,), (1,), (0,)]


def test_number_alone_continues_the_latest_scene_with_that_number():
    preview = parse_text("Scene,Scene name,Content\n3,Pier,First\n3,Deck,Second\n3,,Third")

    assert get_values(preview, "scene_index") == [(0,), (1,), (1,)]


@pytest.mark.parametrize("language", EXPORT_HEADERS_BY_LANGUAGE)
@pytest.mark.parametrize(("number", "name"), [("", "Pier"), ("3", ""), ("", ""), ("A1", "")])
def test_exported_scene_without_a_number_or_name_stays_separate(number, name, language):
    rows = ["01,3,Pier,,Day,Door", f"02,{number},{name},,Day,Keys"] * 2

    preview = parse_text("\n".join([EXPORT_HEADERS_BY_LANGUAGE[language], *rows]))

    assert [(scene.number, scene.name) for scene in preview.scenes] == [("3", "Pier"), (number, name)]
    assert get_values(preview, "scene_index") == [(0,), (1,), (0,), (1,)]


@pytest.mark.parametrize("scene_cells", ["3,", ",Pier", ","])
def test_row_added_to_an_export_without_a_time_of_day_continues_its_scene(scene_cells):
    preview = parse_text(f"{EXPORT_HEADER}\n01,3,Pier,,Day,Door\n02,{scene_cells},,,Keys")

    assert get_values(preview, "scene_index") == [(0,), (0,)]


def test_dash_is_no_location():
    preview = parse_text("Scene,Location,Content\n1,-,First\n1,Pier,Second")

    assert (preview.scenes[0].location_note, get_values(preview, "notes")) == ("Pier", [("",), ("",)])


@pytest.mark.parametrize("field", ["number", "scene", "sceneName", "duration", "takes"])
def test_second_column_of_a_single_value_field_goes_to_notes(field):
    preview = parse_text("Content,Size,Planned,Actual\nDoor,CU,1,2", fields=["content", "shotSize", field, field])

    assert get_values(preview, "notes") == [("Actual: 2",)]


@pytest.mark.parametrize("delimiter", ["\t", ",", "|"])
def test_cell_that_starts_with_a_quotation_keeps_its_marks(delimiter):
    rows = [["Content", "Dialogue"], ["Door", '"Wait," she says "go"'], ['"Two\n""lines"" "', "Go"]]

    preview = parse_text("\n".join(delimiter.join(row) for row in rows))

    assert get_values(preview, "content", "dialogue") == [("Door", '"Wait," she says "go"'), ('Two\n"lines"', "Go")]


def test_second_location_in_a_scene_goes_to_notes():
    preview = parse_text("Scene,Location,Content\n1,Pier,First\n1,Deck,Second")

    assert preview.scenes[0].location_note == "Pier"
    assert get_values(preview, "notes") == [("",), ("Location: Deck",)]


@pytest.mark.parametrize(("cell", "expected"), [("12", "number"), ("特写", "shotSize"), ("85mm", "focalLength")])
def test_ambiguous_header_is_settled_by_its_values(cell, expected):
    assert get_fields(parse_text(f"镜头,画面\n{cell},开门")) == [expected, "content"]


def test_table_without_headers_is_mapped_by_its_values():
    preview = parse_text("1\tCU\tShe looks up\t3s\n2\tWide\tThe ferry leaves\t4s")

    assert get_fields(preview) == ["number", "shotSize", "content", "duration"]
    assert len(preview.shots) == 2


def test_mapping_overrides_the_detected_fields():
    preview = parse_text(
        "Content,Size,Audio\nDoor opens,CU,Hello", fields=[ColumnField.CONTENT, ColumnField.SKIP, ColumnField.DIALOGUE]
    )

    assert get_values(preview, "shot_size", "dialogue", "notes") == [("MS", "Hello", "")]


def test_list_lines_keep_their_commas_and_lose_their_markers():
    preview = parse_text("1. Keys, on the table\n- Door opens, slowly\n3、她回头")

    assert get_values(preview, "content") == [("Keys, on the table",), ("Door opens, slowly",), ("她回头",)]


def test_first_line_of_a_list_is_a_shot():
    assert get_values(parse_text("Action\nCut"), "content") == [("Action",), ("Cut",)]


def test_markdown_tables_with_different_column_orders_share_columns():
    preview = parse_text(
        "# Film\n## Pier\n| Size | Content |\n|-|-|\n| CU | **Eye** |\n## Deck\n| Content | Size |\n|-|-|\n| Sea | LS |"
    )

    assert [scene.name for scene in preview.scenes] == ["Pier", "Deck"]
    assert get_values(preview, "scene_index", "content", "shot_size") == [(0, "Eye", "CU"), (1, "Sea", "LS")]


def test_workbook_reads_every_sheet_that_has_headers():
    content = create_workbook(
        [["Cover page"]], [["Shot", "Content"], [1, "First"]], [["Shot", "Content"], [2.0, "Second"]]
    )

    assert get_values(parse_shot_list(content), "number", "content") == [("1", "First"), ("2", "Second")]


def test_workbook_times_typed_as_minutes_and_seconds():
    content = create_workbook([["Content", "Duration"], ["First", time(0, 6)], ["Second", time(1, 30)]])

    assert get_values(parse_shot_list(content), "duration_sec") == [(6,), (90,)]


@pytest.mark.parametrize("row", [",(s)", "Total,7.5", "合计,0:07"])
def test_units_and_total_rows_are_reported_as_skipped(row):
    preview = parse_text(f"Content,Duration\nDoor opens,3\n{row}")

    assert get_values(preview, "content") == [("Door opens",)]
    assert [skipped_row.row for skipped_row in preview.skipped_rows] == [3]


def test_code_fence_around_a_table_is_ignored():
    assert get_values(parse_text("```csv\nContent,Size\nDoor opens,CU\n```"), "content") == [("Door opens",)]


@pytest.mark.parametrize("cell", ["12.0", "１２"])
def test_shot_number_spelling(cell):
    assert get_values(parse_text(f"Shot #,Content\n{cell},Door opens"), "number") == [("12",)]

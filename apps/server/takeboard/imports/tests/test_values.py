from decimal import Decimal

import pytest

from takeboard.imports.tests.helpers import get_values, get_warnings, parse_text


def parse_column(header, *cells):
    return parse_text("\n".join([f"Content\t{header}", *(f"Door opens\t{cell}" for cell in cells)]))


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("close up", ("CU", "static", None)),
        ("Close-up (CU)", ("CU", "static", None)),
        ("ＥＣＵ", ("ECU", "static", None)),
        ("Medium close-up", ("MCU", "static", None)),
        ("wide shot push in 24 mm", ("LS", "dolly", 24)),
        ("特写慢推", ("CU", "dolly", None)),
        ("大全景 / 搖臂", ("ELS", "crane", None)),
    ],
)
def test_camera_cell(cell, expected):
    preview = parse_column("Size", cell)

    assert get_values(preview, "shot_size", "movement", "focal_length_mm") == [expected]
    assert preview.warnings == []


@pytest.mark.parametrize("cell", ["4.5", "4,5", "4.5s", "4.5 sec", "４．５秒", "0:04.5", "00:00:04.5", "0:10 - 0:14.5"])
def test_duration_spelling(cell):
    assert get_values(parse_column("Duration", cell), "duration_sec") == [(4.5,)]


@pytest.mark.parametrize("cell", ["1:30", "1m30s", "1分30秒", "1.5 min"])
def test_duration_with_minutes(cell):
    assert get_values(parse_column("Duration", cell), "duration_sec") == [(90,)]


def test_consecutive_ranges_are_start_and_end_times():
    assert get_values(parse_column("时间", "0-3s", "3-8s"), "duration_sec") == [(3,), (5,)]


@pytest.mark.parametrize(
    ("header", "cell", "field_name", "expected"),
    [
        ("Duration", "3-5s", "duration_sec", 4),
        ("Duration", "2.25", "duration_sec", Decimal("2.3")),
        ("Lens", "24-70mm", "focal_length_mm", 24),
        ("Size", "中景→特写", "shot_size", "MS"),
        ("Movement", "Drone", "movement", "other"),
    ],
)
def test_approximate_value_is_kept_in_notes(header, cell, field_name, expected):
    preview = parse_column(header, cell)

    assert get_values(preview, field_name, "notes") == [(expected, f"{header}: {cell}")]
    assert get_warnings(preview) == [(2, "approximate_value", cell)]


@pytest.mark.parametrize(
    ("header", "cell"),
    [("Duration", "700"), ("Duration", "TBD"), ("Lens", "4mm"), ("Size", "OTS"), ("Takes", "100"), ("Status", "Maybe")],
)
def test_unknown_value_is_kept_in_notes(header, cell):
    preview = parse_column(header, cell)

    assert get_values(preview, "notes") == [(f"{header}: {cell}",)]
    assert get_warnings(preview) == [(2, "unknown_value", cell)]


def test_overlong_dialogue_continues_in_notes():
    preview = parse_column("Dialogue", "𠮷" * 1002)

    assert get_values(preview, "dialogue", "notes") == [("𠮷" * 1000, "…𠮷𠮷")]
    assert get_warnings(preview) == [(2, "text_moved_to_notes", "𠮷𠮷")]


def test_warning_names_the_text_that_does_not_fit_in_notes():
    assert get_warnings(parse_column("Notes", "n" * 2000 + "rest")) == [(2, "text_omitted", "rest")]


@pytest.mark.parametrize(
    ("cell", "expected"), [("'=1+1", "=1+1"), ("''@home", "'@home"), ("'-", "-"), ("'Tis", "'Tis")]
)
def test_formula_escape_is_removed(cell, expected):
    assert get_values(parse_column("Dialogue", cell), "dialogue") == [(expected,)]

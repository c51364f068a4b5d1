from takeboard.imports.tests.helpers import get_values, get_warnings, parse_sample


def test_canonical_csv():
    preview = parse_sample("canonical.csv")

    assert [scene.number for scene in preview.scenes] == ["1", "2"]
    assert get_values(
        preview, "scene_index", "content", "shot_size", "movement", "focal_length_mm", "dialogue", "duration_sec"
    ) == [
        (0, "Door opens", "MS", "static", 35, "", 3),
        (0, "Keys, on the table", "INSERT", "dolly", 100, "", 1.5),
        (1, "Zoë turns", "CU", "handheld", 85, "Who is there?", 4.5),
    ]
    assert preview.warnings == []


def test_semicolon_csv_with_title_and_empty_rows():
    preview = parse_sample("excel-semicolon.csv")

    assert get_values(preview, "content", "shot_size", "focal_length_mm", "duration_sec") == [
        ("Café front at dawn", "LS", 24, 2.5),
        ("Crème on the tart", "CU", 85, 4),
    ]
    assert [row.text for row in preview.skipped_rows] == ["Bakery spot - shot list"]


def test_gb18030_csv():
    preview = parse_sample("excel-gb18030.csv")

    assert get_values(preview, "shot_size", "movement", "duration_sec", "dialogue", "notes") == [
        ("LS", "static", 3, "", "音乐: 钢琴渐入"),
        ("CU", "dolly", 2.5, "老板：今天第一碗。", "音乐: 无"),
        ("MS", "other", 4, "", "景别: 空镜\n运镜: 环绕\n音乐: 无"),
    ]
    assert get_warnings(preview) == [(4, "unknown_value", "空镜"), (4, "approximate_value", "环绕")]


def test_tsv_pasted_from_a_spreadsheet():
    assert get_values(
        parse_sample("pasted-from-spreadsheet.tsv"), "number", "shot_size", "content", "duration_sec", "notes"
    ) == [
        ("4A", "MCU", "Host lifts the lid\nand laughs", 6, ""),
        ("4B", "MS", "=steam rising", 2, "Shot Type: B-roll"),
    ]


def test_markdown_table():
    preview = parse_sample("pasted-table.md")

    assert [(scene.number, scene.name) for scene in preview.scenes] == [("1", "天台")]
    assert get_values(
        preview, "scene_index", "shot_size", "movement", "focal_length_mm", "duration_sec", "dialogue", "content"
    ) == [
        (0, "ECU", "static", 85, 1.5, "", "手指按下快門\n燈亮起"),
        (0, "ELS", "crane", None, 5, "我們到了。", "城市的夜景"),
    ]


def test_start_times_are_not_durations():
    assert get_values(parse_sample("start-times-only.csv"), "duration_sec", "notes") == [
        (3, "Timestamp: 00:00"),
        (3, "Timestamp: 00:15"),
    ]


def test_plain_lines():
    assert get_values(parse_sample("plain-lines.txt"), "content") == [
        ("Kettle boils",),
        ("Cat jumps on the counter",),
        ("Mug slides to the edge",),
    ]

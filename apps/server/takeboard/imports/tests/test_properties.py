import csv
from contextlib import suppress
from io import StringIO

from hypothesis import given, reject, settings
from hypothesis import strategies as st

from takeboard.api.imports.serializers import ImportSceneSerializer, ImportShotSerializer
from takeboard.core.errors import DomainError
from takeboard.imports.parsing.preview import parse_shot_list
from takeboard.imports.tests.helpers import create_workbook, get_values
from takeboard.shots.models import ShotSize

deterministic_settings = settings(derandomize=True, deadline=None, max_examples=150)

HEADERS = ["Shot", "Scene", "Location", "Content", "Size", "Movement", "Lens", "Duration", "Status", "Takes", "Props"]
CELL_FRAGMENTS = [
    "CU",
    "推",
    "35mm",
    "0:06",
    "-",
    "3",
    ".5",
    "s",
    "Scene 1",
    "第二场",
    "'=",
    '"',
    "\n",
    " ",
    "|",
    "x" * 600,
]

contents = st.text('ab ,;\t|"\n门𠮷é', max_size=20).map(lambda text: f"Door {text} opens")
shot_rows = st.lists(st.tuples(contents, st.sampled_from(ShotSize.values), st.integers(1, 600)), min_size=1, max_size=8)
noisy_cells = st.lists(st.sampled_from(CELL_FRAGMENTS) | st.text(max_size=3), max_size=4).map("".join)


def write_delimited(rows, **options):
    output = StringIO()
    csv.writer(output, **options).writerows(rows)
    return output.getvalue()


def add_layout_noise(rows, has_title, change_case):
    header = [change_case(name) for name in ("Content", "Size", "Duration")]
    body = [row for content, size, duration in rows for row in ([content, change_case(size), duration], [])]
    return [*([["Night Ferry"], []] if has_title else []), header, *body]


layout_options = {"has_title": st.booleans(), "change_case": st.sampled_from([str.upper, str.lower, str.title])}


@deterministic_settings
@given(
    rows=shot_rows,
    delimiter=st.sampled_from(",;\t|"),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]),
    line_ending=st.sampled_from(["\n", "\r\n"]),
    **layout_options,
)
def test_csv_layout_does_not_change_the_shots(rows, delimiter, encoding, line_ending, has_title, change_case):
    text = write_delimited(
        add_layout_noise(rows, has_title, change_case), delimiter=delimiter, lineterminator=line_ending
    )

    assert get_values(parse_shot_list(text.encode(encoding)), "content", "shot_size", "duration_sec") == rows


@settings(deterministic_settings, max_examples=30)
@given(rows=shot_rows, **layout_options)
def test_workbook_layout_does_not_change_the_shots(rows, has_title, change_case):
    content = create_workbook(add_layout_noise(rows, has_title, change_case))

    assert get_values(parse_shot_list(content), "content", "shot_size", "duration_sec") == rows


@deterministic_settings
@given(st.lists(st.lists(noisy_cells, min_size=len(HEADERS), max_size=len(HEADERS)), min_size=1, max_size=4))
def test_every_preview_can_be_confirmed(rows):
    try:
        preview = parse_shot_list(write_delimited([HEADERS, *rows]).encode())
    except DomainError:
        # Hypothesis fails the test if it has to reject most examples.
        reject()

    assert ImportShotSerializer(data=[vars(shot) for shot in preview.shots], many=True).is_valid(raise_exception=True)
    assert ImportSceneSerializer(data=[vars(scene) for scene in preview.scenes], many=True).is_valid(
        raise_exception=True
    )


@deterministic_settings
@given(st.binary(max_size=200) | st.text(max_size=200).map(str.encode))
def test_arbitrary_content_gives_shots_or_a_named_refusal(content):
    with suppress(DomainError):
        assert parse_shot_list(content, file_name="list.csv").shots

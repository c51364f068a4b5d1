import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from takeboard.comments.mentions import apply_current_names, resolve_mentions

NAMES = {
    "b": "B",
    "ann": "Ann",
    "ann-lee": "Ann Lee",
    "wang-xiao": "王小",
    "wang-xiaoming": "王小明",
    "li": "Li",
    "first-li-na": "Li Na",
    "second-li-na": "Li Na",
    "example": "example",
    "dp": "J. (DP)",
    "unnamed": "",
}


def resolve_user_ids(body, picked_ranges=()):
    ranges = resolve_mentions(body=body, picked_ranges=picked_ranges, names_by_user_id=NAMES)
    return [mention["userId"] for mention in ranges]


@pytest.mark.parametrize(
    ("body", "expected_user_ids"),
    [
        ("@B check framing", ["b"]),
        ("＠B check framing", ["b"]),
        ("＠Ｂ", ["b"]),
        ("@ann, look", ["ann"]),
        ("(@Ann)", ["ann"]),
        ("Done.@Ann", ["ann"]),
        ("@Ann's take", ["ann"]),
        ("@Ann@B", ["ann", "b"]),
        ("@B看一下", ["b"]),
        ("请@B看一下", ["b"]),
        ("85mm@王小明", ["wang-xiaoming"]),
        ("@王小ok", ["wang-xiao"]),
        ("@J. (DP) look", ["dp"]),
    ],
)
def test_typed_name_resolves(body, expected_user_ids):
    assert resolve_user_ids(body) == expected_user_ids


@pytest.mark.parametrize(
    ("body", "expected_user_id"),
    [
        ("@王小明看一下", "wang-xiaoming"),
        ("@王小看一下", "wang-xiao"),
        ("@Ann Lee look", "ann-lee"),
        ("@Ann Leeds is booked", "ann"),
    ],
)
def test_longest_name_wins(body, expected_user_id):
    assert resolve_user_ids(body) == [expected_user_id]


@pytest.mark.parametrize("body", ["@Bob", "@B2", "@Anné", "@Nobody", "@", "@ B", "B"])
def test_text_that_is_not_a_whole_name_is_not_a_mention(body):
    assert resolve_user_ids(body) == []


@pytest.mark.parametrize("body", ["lena@example.com", "mail lena@b.co", "lena_@example.com", "王@example.com", "me@B"])
def test_email_address_is_not_a_mention(body):
    assert resolve_user_ids(body) == []


def test_typed_name_of_two_members_resolves_to_nobody():
    assert resolve_user_ids("@Li Na look") == []


def test_picked_range_selects_one_of_two_members_with_one_name():
    picked = {"userId": "second-li-na", "start": 0, "end": 6}

    assert resolve_user_ids("@Li Na look", [picked]) == ["second-li-na"]


def test_picked_range_survives_a_rename_while_queued():
    picked = {"userId": "ann", "start": 0, "end": 6}

    assert resolve_user_ids("@Annie look", [picked]) == ["ann"]


def test_picked_non_member_is_not_replaced_by_a_member_with_the_same_name():
    picked = {"userId": "removed-ann", "start": 0, "end": 4}

    assert resolve_user_ids("@Ann look", [picked]) == []


def test_offsets_count_code_points():
    ranges = resolve_mentions(body="🎬İß @B", picked_ranges=[], names_by_user_id=NAMES)

    assert ranges == [{"userId": "b", "start": 4, "end": 6}]


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(["@", "＠", " ", ".", "🎬", *NAMES.values()])).map("".join))
def test_ranges_start_at_a_sign_and_never_overlap(body):
    previous_end = 0
    for mention in resolve_mentions(body=body, picked_ranges=[], names_by_user_id=NAMES):
        assert previous_end <= mention["start"]
        assert body[mention["start"]] in "@＠"
        assert body[mention["start"] : mention["end"]][1:] == NAMES[mention["userId"]]
        previous_end = mention["end"]


def test_current_names_replace_the_stored_ones():
    ranges = [{"userId": "ann-lee", "start": 0, "end": 2}, {"userId": "gone", "start": 3, "end": 6}]

    assert apply_current_names(body="@A @Cy go", ranges=ranges, names_by_user_id=NAMES) == (
        "@Ann Lee @Cy go",
        [{"userId": "ann-lee", "start": 0, "end": 8}, {"userId": "gone", "start": 9, "end": 12}],
    )

import json
from datetime import time
from uuid import uuid4

import pytest
from django.utils import timezone

from takeboard.api.renderers import JSONRenderer
from takeboard.api.sync.change_set import ChangeSetSerializer, get_tables
from takeboard.api.tests.helpers import fetch_changes, get_project_url, get_shot_url
from takeboard.comments.tests.factories import CommentFactory
from takeboard.core.casing import to_camel_case
from takeboard.projects.models import ProjectClock
from takeboard.schedule.tests.factories import CallSheetFactory, CrewCallFactory, ShootDayFactory
from takeboard.shots.tests.factories import ReferenceImageFactory, SceneFactory, ShotFactory


@pytest.fixture
def one_row_per_table(project):
    day = ShootDayFactory(project=project, date="2027-05-14")
    CrewCallFactory(call_sheet=CallSheetFactory(shoot_day=day, lat=30.25, lng=120.1, sunrise=time(0, 0)))
    shot = ShotFactory(
        project=project,
        scene=SceneFactory(project=project, shoot_day=day),
        content='他說："走吧"\\𠮷\n👨‍👩‍👧',
        duration_sec="4.5",
        sort_index=1 / 3,
        field_edited_at={"shotSize": 1_800_000_000_000},
        updated_by=project.owner,
    )
    ReferenceImageFactory(shot=shot)
    mention_ranges = [{"userId": str(project.owner_id), "start": 0, "end": 2}]
    CommentFactory(project=project, shot=shot, mentions=[project.owner_id], mention_ranges=mention_ranges)


def render_json(data):
    return json.loads(JSONRenderer().render(data))


def truncate_timestamps(row):
    return {key: value[:19] if key.endswith("At") and isinstance(value, str) else value for key, value in row.items()}


def get_shot_ids(change_set):
    return {shot["id"] for shot in change_set["shots"]}


def test_rows_from_sql_equal_rows_from_memory(owner_client, project, one_row_per_table):
    change_set = fetch_changes(owner_client, project)

    for table in get_tables():
        assert change_set[table.key] == render_json(table.convert_rows([table.model.objects.get()]))


def test_rows_equal_their_serializers_output(owner_client, project, one_row_per_table):
    change_set = fetch_changes(owner_client, project)

    fields = {to_camel_case(name): field for name, field in ChangeSetSerializer().fields.items()}
    assert change_set.keys() == fields.keys()
    for table in get_tables():
        expected_row = render_json(fields[table.key].child.to_representation(table.model.objects.get()))
        assert list(map(truncate_timestamps, change_set[table.key])) == [truncate_timestamps(expected_row)]


def test_full_load_includes_tombstones_and_no_other_project(owner_client, project):
    tombstone = ShotFactory(project=project, deleted_at=timezone.now())
    ShotFactory(project__owner=project.owner)

    assert get_shot_ids(fetch_changes(owner_client, project)) == {str(tombstone.id)}


def test_cursor_selects_later_changes(owner_client, project):
    earlier_shot, later_shot = ShotFactory.create_batch(2, project=project)
    cursor = owner_client.patch(get_shot_url(earlier_shot), {"notes": "Earlier"}).json()["updatedAt"]
    owner_client.delete(get_shot_url(later_shot))

    change_set = fetch_changes(owner_client, project, cursor)

    assert (change_set["updatedAfter"], get_shot_ids(change_set)) == (cursor, {str(later_shot.id)})


def test_current_cursor_selects_nothing(owner_client, project, one_row_per_table):
    cursor = fetch_changes(owner_client, project)["updatedAt"]

    change_set = fetch_changes(owner_client, project, cursor)

    assert change_set["updatedAt"] == cursor
    assert [change_set[table.key] for table in get_tables()] == [[]] * 9


def test_write_without_a_cursor_answers_its_own_rows(owner_client, project):
    other_shot, shot = ShotFactory.create_batch(2, project=project)
    previous_cursor = owner_client.patch(get_shot_url(other_shot), {"notes": "Other"}).json()["updatedAt"]

    change_set = owner_client.patch(get_shot_url(shot), {"notes": "Mine"}).json()

    assert (change_set["updatedAfter"], get_shot_ids(change_set)) == (previous_cursor, {str(shot.id)})


def test_write_with_an_old_cursor_also_answers_the_missed_rows(owner_client, editor_client, project):
    other_shot, shot = ShotFactory.create_batch(2, project=project)
    cursor = fetch_changes(owner_client, project)["updatedAt"]
    editor_client.patch(get_shot_url(other_shot), {"notes": "Other"})

    response = owner_client.patch(get_shot_url(shot, f"?updatedAfter={cursor}"), {"notes": "Mine"})

    assert get_shot_ids(response.json()) == {str(other_shot.id), str(shot.id)}


def test_cursor_advances_when_the_database_clock_is_behind_it(owner_client, project):
    ProjectClock.objects.update(updated_at="2999-01-01T00:00:00Z")

    response = owner_client.post(get_project_url(project, "/shots"), {"id": uuid4()})

    assert response.json()["updatedAt"] == "2999-01-01T00:00:00.001Z"


def test_refused_write_leaves_the_cursor(owner_client, project, shot):
    cursor = fetch_changes(owner_client, project)["updatedAt"]

    owner_client.patch(get_shot_url(shot), {"shotSize": "XL"})

    assert fetch_changes(owner_client, project)["updatedAt"] == cursor


def test_invalid_cursor_is_refused(owner_client, project):
    assert owner_client.get(get_project_url(project, "/changes?updatedAfter=yesterday")).status_code == 400

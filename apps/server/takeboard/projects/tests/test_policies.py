"""Raw SQL under the API role, with no view or service in the way."""

import pytest
from django.db import IntegrityError
from django.utils import timezone

from takeboard.comments.tests.factories import CommentFactory
from takeboard.core.row_security import run_as_user
from takeboard.core.tests.sql import execute_as, expect_denial
from takeboard.projects.models import Membership, Project
from takeboard.projects.tests.factories import MembershipFactory, ProjectFactory
from takeboard.schedule.tests.factories import CallSheetFactory, CrewCallFactory, ShootDayFactory
from takeboard.shots.tests.factories import ReferenceImageFactory, SceneFactory, ShotFactory

CONTENT_TABLES = [
    "shots_scene",
    "shots_shot",
    "shots_referenceimage",
    "schedule_shootday",
    "schedule_callsheet",
    "schedule_crewcall",
]
PROJECT_TABLES = [
    *CONTENT_TABLES,
    "projects_project",
    "projects_projectclock",
    "projects_membership",
    "comments_comment",
]


@pytest.fixture(autouse=True)
def fill_project(project, shot):
    SceneFactory(project=project)
    ReferenceImageFactory(shot=shot)
    CommentFactory(project=project)
    CrewCallFactory(call_sheet=CallSheetFactory(shoot_day=ShootDayFactory(project=project)))


@pytest.fixture
def create_member(project):
    return lambda role: project.owner if role == "owner" else MembershipFactory(project=project, role=role).user


def list_visible_tables(user):
    return [table for table in PROJECT_TABLES if execute_as(user, f"SELECT 1 FROM {table}")]


@pytest.mark.parametrize("role", ["owner", "editor", "status", "viewer"])
def test_member_reads_every_table(create_member, role):
    assert list_visible_tables(create_member(role)) == PROJECT_TABLES


def test_non_member_reads_nothing(user):
    assert list_visible_tables(user) == []


def test_request_without_a_user_reads_nothing():
    assert list_visible_tables(None) == []


def test_removed_member_reads_nothing(project):
    membership = MembershipFactory(project=project, deleted_at=timezone.now())

    assert list_visible_tables(membership.user) == []


def test_member_of_a_deleted_project_reads_nothing(create_member):
    editor = create_member("editor")
    Project.objects.update(deleted_at=timezone.now())

    assert list_visible_tables(editor) == []


@pytest.mark.parametrize("table", CONTENT_TABLES)
def test_editor_updates_content(create_member, table):
    assert execute_as(create_member("editor"), f"UPDATE {table} SET deleted_at = now()") == 1


@pytest.mark.parametrize("role", ["status", "viewer"])
@pytest.mark.parametrize("table", CONTENT_TABLES)
def test_other_roles_cannot_update_content(create_member, role, table):
    with expect_denial():
        execute_as(create_member(role), f"UPDATE {table} SET deleted_at = now()")


@pytest.mark.parametrize("role", ["status", "viewer"])
@pytest.mark.parametrize("table", CONTENT_TABLES)
def test_other_roles_cannot_insert_content(create_member, role, table):
    with expect_denial():
        execute_as(create_member(role), f"INSERT INTO {table} SELECT * FROM {table}")


@pytest.mark.parametrize("table", PROJECT_TABLES)
def test_owner_cannot_hard_delete(project, table):
    with expect_denial():
        execute_as(project.owner, f"DELETE FROM {table}")


@pytest.mark.parametrize("table", [*CONTENT_TABLES, "comments_comment"])
def test_row_cannot_move_to_another_project(project, table):
    other_project = ProjectFactory(owner=project.owner)

    with expect_denial():
        execute_as(project.owner, f"UPDATE {table} SET project_id = %s", other_project.id)


def test_non_member_cannot_insert_a_shot(project, user):
    with expect_denial(), run_as_user(user.id):
        ShotFactory(project=project)


def test_status_role_updates_status_and_takes(create_member):
    assert execute_as(create_member("status"), "UPDATE shots_shot SET status = 'shot', takes = 2") == 1


@pytest.mark.parametrize(
    "assignment", ["content = 'Changed'", "duration_sec = 9", "sort_index = -1", "number = '7'", "notes = 'x'"]
)
def test_status_role_cannot_update_other_shot_columns(create_member, assignment):
    with expect_denial():
        execute_as(create_member("status"), f"UPDATE shots_shot SET status = 'shot', {assignment}")


def test_viewer_cannot_update_status(create_member):
    with expect_denial():
        execute_as(create_member("viewer"), "UPDATE shots_shot SET status = 'shot'")


def test_editor_cannot_delete_the_project(create_member):
    with expect_denial():
        execute_as(create_member("editor"), "UPDATE projects_project SET deleted_at = now()")


def test_owner_id_is_immutable(project, user):
    with expect_denial():
        execute_as(project.owner, "UPDATE projects_project SET owner_id = %s", user.id)


def test_viewer_cannot_promote_themselves(create_member):
    with expect_denial():
        execute_as(create_member("viewer"), "UPDATE projects_membership SET role = 'editor' WHERE role = 'viewer'")


def test_non_member_cannot_add_themselves(project, user):
    with expect_denial(), run_as_user(user.id):
        MembershipFactory(project=project, user=user)


def test_owner_cannot_change_their_own_role(project):
    with expect_denial():
        execute_as(project.owner, "UPDATE projects_membership SET role = 'editor'")


def test_project_cannot_have_a_second_owner(project, create_member):
    create_member("editor")

    with pytest.raises(IntegrityError), run_as_user(project.owner_id):
        Membership.objects.update(role="owner")


def test_member_cannot_change_the_shot_count(project):
    with expect_denial():
        execute_as(project.owner, "UPDATE projects_projectclock SET shot_count = 0")


def test_member_cannot_change_another_members_comment(create_member):
    with expect_denial():
        execute_as(create_member("editor"), "UPDATE comments_comment SET body = 'Changed'")

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.api.tests.helpers import fetch_changes, get_project_url, run_concurrently
from takeboard.api.tests.project_routes import ROUTES
from takeboard.comments.models import Comment
from takeboard.core.tests.helpers import wait_until
from takeboard.core.tests.sql import execute_sql
from takeboard.projects.models import Membership, Project
from takeboard.projects.received_invites import accept_invite
from takeboard.projects.tests.factories import INITIAL_CURSOR, InviteFactory
from takeboard.shots.models import ReferenceImage


def test_deleting_an_account_ends_its_sessions(user_client):
    assert user_client.delete("/api/v1/me").status_code == 204

    assert not User.objects.exists()
    assert user_client.get("/api/v1/me").status_code == 401


def test_owned_project_is_erased_for_every_member(owner_client, editor_client, project, shot):
    Comment.objects.create(project=project, shot=shot, author=editor_client.user, body="Check framing")

    owner_client.delete("/api/v1/me")

    assert not Project.objects.exists()
    assert editor_client.get(get_project_url(project, "/changes")).status_code == 404


def test_images_of_an_owned_project_leave_the_storage(owner_client, shot, django_capture_on_commit_callbacks):
    file_name, thumbnail_name = (default_storage.save(name, ContentFile(b"jpeg")) for name in ("a.jpg", "b.jpg"))
    ReferenceImage.objects.create(
        project=shot.project, shot=shot, sort_index=1, width=1, height=1, file=file_name, thumbnail=thumbnail_name
    )

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete("/api/v1/me")

    assert default_storage.listdir("") == ([], [])


def test_other_members_sync_the_comment_without_its_author(owner_client, editor_client, project):
    Comment.objects.create(project=project, author=editor_client.user, body="Check framing", updated_at=INITIAL_CURSOR)

    editor_client.delete("/api/v1/me")

    changes = fetch_changes(owner_client, project, INITIAL_CURSOR)
    assert [(comment["body"], comment["authorId"]) for comment in changes["comments"]] == [("Check framing", None)]


def test_other_members_sync_the_removal(owner_client, editor_client, project):
    editor_client.delete("/api/v1/me")

    changes = fetch_changes(owner_client, project, INITIAL_CURSOR)
    assert [membership["deletedAt"] is not None for membership in changes["memberships"]] == [True]


@pytest.mark.parametrize("deleted_model", [None, Membership, Project])
def test_membership_keeps_no_name_or_email(editor_client, deleted_model):
    user_id = editor_client.user.id
    if deleted_model is Membership:
        Membership.objects.filter(user_id=user_id).update(deleted_at=timezone.now())
    if deleted_model is Project:
        Project.objects.update(deleted_at=timezone.now())

    editor_client.delete("/api/v1/me")

    assert Membership.objects.values_list("display_name", "email").get(user_id=user_id) == ("", "")


def test_account_that_has_used_every_feature_is_erased(owner_client, project):
    for route in ROUTES:
        if route.method == "POST":
            assert route.prepare(project, project.owner)(owner_client).status_code < 400

    assert owner_client.delete("/api/v1/me").status_code == 204
    connection.check_constraints()
    assert not Project.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_invite_accepted_during_the_deletion_leaves_no_member(user_client, project, monkeypatch):
    monkeypatch.setattr("takeboard.core.row_security.LOCK_TIMEOUT", "60s")
    invite = InviteFactory(project=project, email=user_client.user.email)
    list_blocked_backends = (
        "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )

    with ThreadPoolExecutor() as executor, transaction.atomic():
        accept_invite(token=invite.token, user=user_client.user)
        executor.submit(run_concurrently, user_client.delete, ["/api/v1/me"])
        wait_until(lambda: execute_sql(list_blocked_backends))

    membership = Membership.objects.get(user_id=user_client.user.id)
    assert (membership.deleted_at is not None, membership.email) == (True, "")

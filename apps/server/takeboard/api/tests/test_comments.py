from uuid import uuid4

import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import fetch_changes, get_error_code, get_project_url
from takeboard.comments.models import Comment, Notification
from takeboard.comments.tests.factories import CommentFactory
from takeboard.comments.tests.helpers import create_named_client, post_comment
from takeboard.projects.roles import Role
from takeboard.shots.tests.factories import ShotFactory


def get_recipient_ids():
    return list(Notification.objects.values_list("recipient_id", flat=True))


def build_mention_range(user, start, end):
    return {"userId": str(user.id), "start": start, "end": end}


@pytest.mark.parametrize("role", Role)
def test_every_role_comments_on_a_shot(create_member_client, project, shot, role):
    client = create_member_client(role)

    response = post_comment(client, project, "Go tighter", shotId=shot.id)

    [comment] = response.json()["comments"]
    assert (comment["shotId"], comment["authorId"], comment["body"]) == (
        str(shot.id),
        str(client.user.id),
        "Go tighter",
    )


def test_comment_without_a_shot_is_on_the_project(viewer_client, project):
    post_comment(viewer_client, project, "Great start", shotId=None)

    assert Comment.objects.get(project=project).shot is None


def test_non_member_cannot_comment(user_client, project):
    assert post_comment(user_client, project, "Hello").status_code == 404
    assert not Comment.objects.exists()


def test_shot_of_another_project_is_refused(owner_client, project):
    other_shot = ShotFactory(project__owner=project.owner)

    response = post_comment(owner_client, project, "Hello", shotId=other_shot.id)

    assert get_error_code(response) == "row_not_found"


def test_queued_comment_on_a_deleted_shot_is_stored(owner_client, project):
    deleted_shot = ShotFactory(project=project, deleted_at=timezone.now())

    post_comment(owner_client, project, "Hello", shotId=deleted_shot.id)

    assert deleted_shot.comments.count() == 1


def test_body_limit_counts_code_points(owner_client, project):
    assert post_comment(owner_client, project, "🎬" * 2000).status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [("", "blank"), (" \n", "blank"), ("a" * 2001, "max_length"), ("a\0", "null_characters_not_allowed")],
    ids=["empty", "whitespace", "too long", "NUL"],
)
def test_invalid_body_is_refused(owner_client, project, body, expected_code):
    assert get_error_code(post_comment(owner_client, project, body)) == expected_code


@pytest.mark.parametrize("offsets", [[(-1, 2)], [(0, 0)], [(0, 6)], [(1, 2)], [(0, 4), (3, 5)], [(3, 5), (0, 2)]])
def test_malformed_mention_range_is_refused(owner_client, project, offsets):
    ranges = [build_mention_range(project.owner, start, end) for start, end in offsets]

    assert post_comment(owner_client, project, "@A @B", mentionRanges=ranges).status_code == 400


def test_typed_mention_is_stored_as_a_member_id(owner_client, project):
    member = create_named_client(project, "B").user

    [comment] = post_comment(owner_client, project, "@B check framing").json()["comments"]

    assert (comment["mentions"], comment["mentionRanges"]) == ([str(member.id)], [build_mention_range(member, 0, 2)])


def test_only_the_longest_matching_name_is_notified(owner_client, project):
    create_named_client(project, "王小")
    member = create_named_client(project, "王小明").user

    post_comment(owner_client, project, "@王小明看一下")

    assert get_recipient_ids() == [member.id]


def test_picked_mention_notifies_one_of_two_members_with_one_name(owner_client, project):
    create_named_client(project, "Li Na")
    member = create_named_client(project, "Li Na").user

    post_comment(owner_client, project, "@Li Na look", mentionRanges=[build_mention_range(member, 0, 6)])

    assert get_recipient_ids() == [member.id]


def test_picked_id_of_a_non_member_is_saved_as_plain_text(owner_client, project, user):
    response = post_comment(owner_client, project, "@Eve look", mentionRanges=[build_mention_range(user, 0, 4)])

    [comment] = response.json()["comments"]
    assert (comment["body"], comment["mentionRanges"], get_recipient_ids()) == ("@Eve look", [], [])


def test_removed_member_is_not_mentioned(owner_client, project):
    member = create_named_client(project, "B").user
    member.memberships.update(deleted_at=timezone.now())

    response = post_comment(owner_client, project, "@B @B", mentionRanges=[build_mention_range(member, 0, 2)])

    assert (response.status_code, get_recipient_ids()) == (200, [])


def test_repeated_mention_notifies_once_and_never_the_author(project):
    author_client = create_named_client(project, "me")
    member = create_named_client(project, "B").user

    post_comment(author_client, project, "@me @B @B")

    assert get_recipient_ids() == [member.id]


@pytest.mark.parametrize("idempotency_key", [uuid4(), None], ids=["same key", "new key"])
def test_replayed_request_notifies_once(owner_client, project, idempotency_key):
    member = create_named_client(project, "B").user
    comment_id = uuid4()

    post_comment(owner_client, project, "@B look", id=comment_id, idempotency_key=idempotency_key)
    response = post_comment(owner_client, project, "@B look", id=comment_id, idempotency_key=idempotency_key)

    assert (response.status_code, get_recipient_ids()) == (200, [member.id])


def test_author_deletes_a_comment_and_its_text_leaves_the_change_set(viewer_client, owner_client, project):
    comment = CommentFactory(project=project, author=viewer_client.user)

    viewer_client.delete(get_project_url(project, f"/comments/{comment.id}"))

    changes = fetch_changes(owner_client, project, comment.updated_at)
    [tombstone] = changes["comments"]
    assert (tombstone["deletedAt"] is not None, tombstone["body"]) == (True, "")


@pytest.mark.parametrize("role", Role)
def test_only_the_author_deletes_a_comment(create_member_client, project, role):
    comment = CommentFactory(project=project, author=create_named_client(project, "Author").user)

    response = create_member_client(role).delete(get_project_url(project, f"/comments/{comment.id}"))

    comment.refresh_from_db()
    assert (response.status_code, comment.deleted_at) == (403, None)

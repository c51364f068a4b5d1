from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import count_queries, create_client, get_project_url
from takeboard.comments.inbox import PAGE_SIZE
from takeboard.comments.tests.factories import NotificationFactory
from takeboard.comments.tests.helpers import create_named_client, get_inbox, post_comment
from takeboard.projects.tests.factories import MembershipFactory
from takeboard.shots.tests.factories import ReferenceImageFactory, ShotFactory


@pytest.fixture
def author_client(project):
    return create_named_client(project, "Theo")


@pytest.fixture
def recipient_client(project):
    return create_named_client(project, "B")


@pytest.fixture
def create_notification(project, recipient_client):
    return lambda **values: NotificationFactory(comment__project=project, recipient=recipient_client.user, **values)


def mark_read(client, **selection):
    return client.post("/api/v1/notifications/read", selection)


def get_unread_ids(client):
    return [item["id"] for item in get_inbox(client)["results"] if not item["isRead"]]


def test_mention_reaches_the_inbox_without_a_push_provider(settings, author_client, recipient_client, project, shot):
    settings.PUSH_BACKEND = None

    post_comment(author_client, project, "@B check framing", shotId=shot.id)

    inbox = get_inbox(recipient_client)
    [item] = inbox["results"]
    assert (item["authorName"], item["projectTitle"], item["body"]) == ("Theo", "Night Ferry", "@B check framing")
    assert inbox["unreadCount"] == 1


def test_item_has_the_shots_position_and_first_image(create_notification, recipient_client, project):
    ShotFactory(project=project)
    ShotFactory(project=project, deleted_at=timezone.now())
    shot = ShotFactory(project=project)
    first_image, _ = ReferenceImageFactory.create_batch(2, shot=shot)
    create_notification(comment__shot=shot)

    [item] = get_inbox(recipient_client)["results"]

    assert item["shot"] == {"number": "02", "shotSize": "MS", "imageId": str(first_image.id)}


def test_item_has_the_shots_locked_number(create_notification, recipient_client, project):
    create_notification(comment__shot=ShotFactory(project=project, number="04A"))

    assert get_inbox(recipient_client)["results"][0]["shot"]["number"] == "04A"


def test_item_of_a_deleted_shot_has_no_preview(create_notification, recipient_client, project):
    shot = ShotFactory(project=project, deleted_at=timezone.now())
    create_notification(comment__shot=shot)

    [item] = get_inbox(recipient_client)["results"]

    assert (item["shotId"], item["shot"]) == (str(shot.id), None)


def test_mention_follows_a_rename(author_client, recipient_client, project):
    post_comment(author_client, project, "@B look")

    recipient_client.patch("/api/v1/me", {"displayName": "Bea"})

    [item] = get_inbox(recipient_client)["results"]
    assert (item["body"], item["mentionRanges"][0]["end"]) == ("@Bea look", 4)


def test_deleted_comment_leaves_the_inbox(author_client, recipient_client, project):
    comment_id = uuid4()
    post_comment(author_client, project, "@B look", id=comment_id)

    author_client.delete(get_project_url(project, f"/comments/{comment_id}"))

    assert get_inbox(recipient_client) == {"results": [], "nextCursor": None, "unreadCount": 0}


def test_removed_member_no_longer_sees_the_projects_notifications(create_notification, recipient_client):
    create_notification()

    recipient_client.user.memberships.update(deleted_at=timezone.now())

    assert get_inbox(recipient_client) == {"results": [], "nextCursor": None, "unreadCount": 0}


def test_inbox_omits_other_members_notifications(create_notification, owner_client):
    create_notification()

    assert get_inbox(owner_client)["results"] == []


def test_pages_list_every_notification_newest_first(create_notification, recipient_client):
    notifications = [create_notification() for _ in range(PAGE_SIZE + 1)]

    first_page = get_inbox(recipient_client)
    second_page = get_inbox(recipient_client, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(notification.id) for notification in reversed(notifications)]
    assert (first_page["unreadCount"], second_page["nextCursor"]) == (PAGE_SIZE + 1, None)


def test_query_count_does_not_grow_with_the_inbox(user_client):
    def add_notification():
        shot = ShotFactory(project=MembershipFactory(user=user_client.user).project)
        NotificationFactory(comment__project=shot.project, comment__shot=shot, recipient=user_client.user)

    add_notification()
    expected_count = count_queries(lambda: user_client.get("/api/v1/notifications"))
    for _ in range(5):
        add_notification()

    assert count_queries(lambda: user_client.get("/api/v1/notifications")) == expected_count


def test_read_state_is_shared_by_the_accounts_devices(create_notification, recipient_client):
    read, unread = create_notification(), create_notification()

    mark_read(recipient_client, ids=[read.id])

    assert get_unread_ids(create_client(recipient_client.user)) == [str(unread.id)]


def test_mark_all_read_keeps_a_later_mention_unread(create_notification, recipient_client):
    create_notification()
    create_notification()
    newest_seen = get_inbox(recipient_client)["results"][0]
    later = create_notification(created_at=timezone.now() + timedelta(seconds=1))

    mark_read(recipient_client, createdUntil=newest_seen["createdAt"])

    assert get_unread_ids(recipient_client) == [str(later.id)]


def test_another_member_cannot_mark_a_notification_read(create_notification, recipient_client, owner_client):
    notification = create_notification()

    mark_read(owner_client, ids=[notification.id])

    assert get_unread_ids(recipient_client) == [str(notification.id)]


def test_mark_read_requires_a_selection(recipient_client):
    assert mark_read(recipient_client).status_code == 400

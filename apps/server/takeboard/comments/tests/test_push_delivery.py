from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.outbox import read_push_messages
from dev.push.backend import FakePush
from takeboard.api.tests.helpers import create_client, get_project_url, run_concurrently
from takeboard.comments.models import Notification
from takeboard.comments.push_delivery import FIRST_RETRY_DELAY, MAX_ATTEMPT_COUNT, deliver_push
from takeboard.comments.tasks import resend_pending_pushes, send_push
from takeboard.comments.tests.factories import NotificationFactory
from takeboard.comments.tests.helpers import create_named_client, post_comment, register_device


@pytest.fixture
def author_client(project):
    return create_named_client(project, "Theo")


@pytest.fixture
def recipient_client(project):
    client = create_named_client(project, "B")
    register_device(client, "fake-phone")
    return client


@pytest.fixture
def commit_comment(author_client, recipient_client, project, django_capture_on_commit_callbacks):
    """Return a function that posts a comment and runs its after-commit work."""

    def commit(body="@B check framing", **values):
        with django_capture_on_commit_callbacks(execute=True):
            return post_comment(author_client, project, body, **values)

    return commit


@pytest.fixture
def failing_tokens(monkeypatch):
    """The provider times out for each token that a test adds to this set."""
    tokens = set()
    send = FakePush.send

    def send_or_time_out(self, *, token, **arguments):
        if token in tokens:
            raise TimeoutError
        send(self, token=token, **arguments)

    monkeypatch.setattr(FakePush, "send", send_or_time_out)
    return tokens


def get_pushed_tokens():
    return sorted(message["token"] for message in read_push_messages())


def test_push_names_the_author_and_carries_the_ids(commit_comment, recipient_client, project, shot):
    comment_id = uuid4()

    commit_comment(id=comment_id, shotId=shot.id)

    [message] = read_push_messages()
    assert (message["title"], message["body"]) == ("Theo mentioned you in Night Ferry", "Shot 01: @B check framing")
    assert message["data"] == {
        "notificationId": str(Notification.objects.get().id),
        "recipientId": str(recipient_client.user.id),
        "projectId": str(project.id),
        "shotId": str(shot.id),
        "commentId": str(comment_id),
    }


def test_push_of_a_project_comment_has_no_shot_id(commit_comment):
    commit_comment()

    assert "shotId" not in read_push_messages()[0]["data"]


def test_badge_is_the_unread_count(commit_comment):
    commit_comment()
    commit_comment()

    assert [message["badge"] for message in read_push_messages()] == [2, 1]


def test_long_comment_is_shortened(commit_comment):
    commit_comment("@B " + "🎬" * 1997)

    assert read_push_messages()[0]["body"] == "@B " + "🎬" * 236 + "…"


@pytest.mark.parametrize(
    ("locale", "device_language", "expected_title"),
    [
        ("zh-Hans", "en", "Theo 在“Night Ferry”中提到了你"),
        ("system", "zh-TW", "Theo 在「Night Ferry」中提及了你"),
        ("en", "zh-CN", "Theo mentioned you in Night Ferry"),
    ],
)
def test_push_is_in_the_recipients_language(commit_comment, recipient_client, locale, device_language, expected_title):
    recipient_client.patch("/api/v1/me", {"locale": locale}, headers={"Accept-Language": device_language})

    commit_comment()

    assert read_push_messages()[0]["title"] == expected_title


def test_push_goes_to_each_of_the_recipients_devices(commit_comment, recipient_client):
    register_device(create_client(recipient_client.user), "fake-tablet")

    commit_comment()

    assert get_pushed_tokens() == ["fake-phone", "fake-tablet"]


def test_replayed_repeated_mention_pushes_once_and_never_to_the_author(commit_comment, author_client):
    register_device(author_client, "fake-author")
    request = {"id": uuid4(), "idempotency_key": uuid4()}

    commit_comment("@Theo @B @B", **request)
    commit_comment("@Theo @B @B", **request)
    resend_pending_pushes()

    assert get_pushed_tokens() == ["fake-phone"]


def test_nothing_is_sent_before_the_commit(author_client, recipient_client, project):
    post_comment(author_client, project, "@B look")

    assert (Notification.objects.count(), get_pushed_tokens()) == (1, [])


def test_member_removed_before_the_send_gets_nothing(author_client, recipient_client, project):
    post_comment(author_client, project, "@B look")
    recipient_client.user.memberships.update(deleted_at=timezone.now())

    resend_pending_pushes()

    assert (get_pushed_tokens(), Notification.objects.get().push_due_at) == ([], None)


def test_comment_deleted_before_the_send_is_not_pushed(author_client, recipient_client, project):
    comment_id = uuid4()
    post_comment(author_client, project, "@B look", id=comment_id)
    author_client.delete(get_project_url(project, f"/comments/{comment_id}"))

    resend_pending_pushes()

    assert get_pushed_tokens() == []


def test_device_with_an_expired_session_gets_nothing(commit_comment, recipient_client):
    recipient_client.user.sessions.update(expires_at=timezone.now())

    commit_comment()

    assert get_pushed_tokens() == []


def test_token_that_the_provider_rejects_is_removed(commit_comment, recipient_client):
    register_device(create_client(recipient_client.user), "uninstalled")

    commit_comment()

    assert [device_token.token for device_token in recipient_client.user.device_tokens.all()] == ["fake-phone"]


def test_failed_send_queues_its_retry(commit_comment, failing_tokens, monkeypatch):
    failing_tokens.add("fake-phone")
    queued_tasks = []
    commit_comment()
    Notification.objects.update(push_due_at=timezone.now())
    monkeypatch.setattr(send_push, "apply_async", lambda arguments, eta: queued_tasks.append((*arguments, eta)))

    send_push(Notification.objects.get().id)

    assert queued_tasks == [Notification.objects.values_list("id", "push_due_at").get()]


def test_retry_reaches_only_the_device_that_failed(commit_comment, recipient_client, failing_tokens, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    register_device(create_client(recipient_client.user), "fake-tablet")
    failing_tokens.add("fake-tablet")
    commit_comment()
    failing_tokens.clear()

    time_machine.shift(FIRST_RETRY_DELAY)
    resend_pending_pushes()

    assert get_pushed_tokens() == ["fake-phone", "fake-tablet"]


def test_push_repeated_after_a_worker_crash_has_the_same_deduplication_id(recipient_client, project, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    NotificationFactory(comment__project=project, recipient=recipient_client.user, push_due_at=timezone.now())
    with patch.object(FakePush, "send", side_effect=SystemExit) as interrupted_send, pytest.raises(SystemExit):
        deliver_push(Notification.objects.get().id)

    time_machine.shift(FIRST_RETRY_DELAY)
    resend_pending_pushes()

    [repeat] = read_push_messages()
    assert repeat["id"] == interrupted_send.call_args.kwargs["message"].deduplication_id


def test_each_mention_has_its_own_deduplication_id(commit_comment):
    commit_comment()
    commit_comment()

    assert len({message["id"] for message in read_push_messages()}) == 2


def test_retry_waits_for_its_delay(commit_comment, failing_tokens, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    failing_tokens.add("fake-phone")
    commit_comment()
    failing_tokens.clear()

    resend_pending_pushes()

    assert get_pushed_tokens() == []


def test_push_is_abandoned_after_the_last_attempt(commit_comment, failing_tokens, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    failing_tokens.add("fake-phone")
    commit_comment()

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        time_machine.shift(timedelta(hours=2))
        resend_pending_pushes()

    assert Notification.objects.values_list("push_attempt_count", "push_due_at").get() == (MAX_ATTEMPT_COUNT, None)


def test_without_a_provider_no_push_is_pending(commit_comment, settings):
    settings.PUSH_BACKEND = None

    commit_comment()

    assert (get_pushed_tokens(), Notification.objects.get().push_due_at) == ([], None)


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicate_tasks_send_once(recipient_client, project):
    notification = NotificationFactory(
        comment__project=project, recipient=recipient_client.user, push_due_at=timezone.now()
    )

    run_concurrently(send_push, [notification.id] * 8)

    assert get_pushed_tokens() == ["fake-phone"]

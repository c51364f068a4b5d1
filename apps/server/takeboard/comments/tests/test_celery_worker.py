import json
from urllib.request import ProxyHandler, Request, build_opener
from uuid import uuid4

import pytest

from dev.outbox import read_push_messages
from takeboard.api.tests.helpers import get_project_url
from takeboard.comments.models import Comment, Notification
from takeboard.comments.tests.helpers import create_named_client, register_device
from takeboard.comments.tests.processes import Deployment
from takeboard.core.tests.helpers import wait_until

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def deployment(project, tmp_path):
    register_device(create_named_client(project, "B"), "fake-phone")
    with Deployment(tmp_path) as deployment:
        deployment.start_api()
        yield deployment


@pytest.fixture
def post_mention(deployment, owner_client, project, shot):
    """Return a function that mentions B through the API process and returns the comment's id."""

    def post():
        comment = {"id": str(uuid4()), "shotId": str(shot.id), "body": "@B check framing"}
        request = Request(
            f"http://127.0.0.1:{deployment.api_port}{get_project_url(project, '/comments')}",
            data=json.dumps(comment).encode(),
            headers={"Authorization": f"Bearer {owner_client.token}", "Content-Type": "application/json"},
        )
        build_opener(ProxyHandler({})).open(request, timeout=15).close()
        return comment["id"]

    return post


def wait_for_pushed_comment_ids():
    wait_until(lambda: not Notification.objects.exclude(push_due_at=None).exists())
    return sorted(message["data"]["commentId"] for message in read_push_messages())


def test_worker_pushes_a_mention(deployment, post_mention):
    deployment.start_redis()
    deployment.start_worker()

    comment_id = post_mention()

    assert wait_for_pushed_comment_ids() == [comment_id]


def test_mention_saved_while_redis_is_down_is_pushed_once_it_is_back(deployment, post_mention):
    comment_id = post_mention()
    assert (Comment.objects.count(), read_push_messages()) == (1, [])

    deployment.start_redis()
    deployment.start_worker()
    deployment.start_beat()

    assert wait_for_pushed_comment_ids() == [comment_id]


def test_tasks_lost_in_a_redis_crash_are_recovered(deployment, post_mention):
    redis = deployment.start_redis()
    comment_ids = [post_mention()]
    redis.kill()
    redis.wait()
    comment_ids.append(post_mention())

    deployment.start_redis()
    deployment.start_worker()
    deployment.start_beat()

    assert wait_for_pushed_comment_ids() == sorted(comment_ids)

import pytest
from django.db import ProgrammingError

from takeboard.api.tests.helpers import create_client
from takeboard.comments.models import DeviceToken, Notification
from takeboard.comments.tests.factories import CommentFactory, NotificationFactory
from takeboard.comments.tests.helpers import register_device
from takeboard.core.row_security import run_as_user
from takeboard.projects.tests.factories import MembershipFactory


@pytest.fixture
def member(project):
    return MembershipFactory(project=project).user


def test_project_owner_cannot_read_a_members_notifications(project, member):
    NotificationFactory(comment__project=project, recipient=member)

    with run_as_user(project.owner_id):
        assert not Notification.objects.exists()


def test_member_cannot_insert_a_notification(project, member):
    comment = CommentFactory(project=project, author=member)

    with pytest.raises(ProgrammingError, match="permission denied"), run_as_user(member.id):
        NotificationFactory(comment=comment)


def test_recipient_can_change_only_the_read_state(project, member):
    NotificationFactory(comment__project=project, recipient=member)

    with pytest.raises(ProgrammingError, match="permission denied"), run_as_user(member.id):
        Notification.objects.update(push_attempt_count=0)


def test_member_cannot_read_another_members_device_token(project, member):
    register_device(create_client(member), "phone")

    with run_as_user(project.owner_id):
        assert not DeviceToken.objects.exists()

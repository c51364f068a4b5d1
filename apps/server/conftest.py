import pytest
from rest_framework.test import APIClient

from takeboard.accounts.tests.factories import UserFactory
from takeboard.api.tests.helpers import create_client
from takeboard.projects.roles import Role
from takeboard.projects.tests.factories import MembershipFactory, ProjectFactory
from takeboard.shots.tests.factories import ShotFactory


@pytest.fixture(autouse=True)
def isolate_files(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    settings.DEV_DATA_DIR = tmp_path / "fakes"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def project(db):
    return ProjectFactory()


@pytest.fixture
def shot(project):
    return ShotFactory(project=project)


@pytest.fixture
def create_member_client(project):
    """Return a function that gives a client for a role in `project`."""

    def create(role):
        return create_client(
            project.owner if role == Role.OWNER else MembershipFactory(project=project, role=role).user
        )

    return create


@pytest.fixture
def owner_client(create_member_client):
    return create_member_client(Role.OWNER)


@pytest.fixture
def editor_client(create_member_client):
    return create_member_client(Role.EDITOR)


@pytest.fixture
def status_client(create_member_client):
    return create_member_client(Role.STATUS)


@pytest.fixture
def viewer_client(create_member_client):
    return create_member_client(Role.VIEWER)


@pytest.fixture
def user_client(user):
    """A client of `user`, who is not a member of `project`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()

from uuid import uuid4

from takeboard.accounts.tests.factories import UserFactory
from takeboard.api.tests.helpers import create_client, get_project_url
from takeboard.projects.roles import Role
from takeboard.projects.tests.factories import MembershipFactory


def create_named_client(project, display_name, **user_values):
    """Add a viewer named `display_name` to `project` and return a client for that member."""
    user = UserFactory(display_name=display_name, **user_values)
    MembershipFactory(project=project, user=user, role=Role.VIEWER)
    return create_client(user)


def post_comment(client, project, body, *, idempotency_key=None, **values):
    headers = {"Idempotency-Key": str(idempotency_key or uuid4())}
    return client.post(get_project_url(project, "/comments"), {"id": uuid4(), "body": body, **values}, headers=headers)


def register_device(client, token, platform="ios"):
    return client.put("/api/v1/me/device-token", {"token": token, "platform": platform})


def get_inbox(client, **query):
    return client.get("/api/v1/notifications", query).json()

import re
from uuid import uuid4

import pytest
from django.utils import timezone
from drf_spectacular.generators import SchemaGenerator

from takeboard.api.tests.helpers import fetch_changes
from takeboard.api.tests.project_routes import ROUTES
from takeboard.projects.models import Membership, Project
from takeboard.projects.roles import Role
from takeboard.projects.tests.factories import ProjectFactory

PROJECT_PATH = "/projects/{projectId}"
PUBLIC_ROUTES = {
    "POST /auth/request-code",
    "POST /auth/verify-code",
    "GET /auth/apple",
    "POST /auth/apple",
    "GET /invites/{token}",
    "GET /share-links/{token}",
    "GET /share-links/{token}/images/{id}/{size}",
}


@pytest.fixture(scope="module")
def api_routes():
    paths = SchemaGenerator().get_schema(public=True)["paths"]
    return [(method.upper(), path) for path, operations in paths.items() for method in operations]


def test_every_project_route_has_a_permission_case(api_routes):
    project_routes = {(method, path) for method, path in api_routes if path.startswith(PROJECT_PATH)}

    assert project_routes == {(route.method, PROJECT_PATH + route.path) for route in ROUTES}


def test_only_public_routes_answer_without_a_session(anonymous_client, api_routes):
    def is_refused(method, path):
        return anonymous_client.generic(method, "/api/v1" + re.sub("{.*?}", str(uuid4()), path)).status_code == 401

    assert {f"{method} {path}" for method, path in api_routes if not is_refused(method, path)} == PUBLIC_ROUTES


@pytest.mark.parametrize(
    ("route", "role"), [(route, role) for route in ROUTES for role in Role.values if role in route.roles], ids=str
)
def test_permitted_role_succeeds(create_member_client, project, route, role):
    client = create_member_client(role)

    assert route.prepare(project, client.user)(client).status_code in (200, 201, 204)


@pytest.mark.parametrize(
    ("route", "role"), [(route, role) for route in ROUTES for role in Role.values if role not in route.roles], ids=str
)
def test_other_role_is_forbidden_and_changes_nothing(create_member_client, project, route, role):
    client = create_member_client(role)
    send_request = route.prepare(project, client.user)
    cursor = fetch_changes(client, project)["updatedAt"]

    assert send_request(client).status_code == 403
    assert fetch_changes(client, project)["updatedAt"] == cursor


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_non_member_finds_nothing(user_client, project, route):
    assert route.prepare(project, project.owner)(user_client).status_code == 404


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_removed_member_finds_nothing(editor_client, project, route):
    send_request = route.prepare(project, editor_client.user)
    Membership.objects.filter(user=editor_client.user).update(deleted_at=timezone.now())

    assert send_request(editor_client).status_code == 404


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_deleted_project_is_not_found_by_its_owner(owner_client, project, route):
    send_request = route.prepare(project, project.owner)
    Project.objects.update(deleted_at=timezone.now())

    assert send_request(owner_client).status_code == 404


@pytest.mark.parametrize("route", [route for route in ROUTES if "{" in route.path], ids=str)
def test_row_of_the_owners_other_project_is_not_found(owner_client, project, route):
    send_request = route.prepare(project, project.owner, row_project=ProjectFactory(owner=project.owner))

    assert send_request(owner_client).status_code == 404

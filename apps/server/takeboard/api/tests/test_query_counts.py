import pytest

from takeboard.api.tests.helpers import count_queries, create_client, fetch_changes, get_shot_url
from takeboard.api.tests.project_routes import ID_FACTORIES, ROUTES
from takeboard.projects.tests.factories import ProjectFactory
from takeboard.shots.tests.factories import ReferenceImageFactory


def create_filled_project(row_count):
    project = ProjectFactory()
    for create_row in list(ID_FACTORIES.values()) * row_count:
        create_row(project, project.owner)
    return project


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_query_count_does_not_grow_with_the_project(db, route):
    def count_route_queries(project):
        client, send_request = create_client(project.owner), route.prepare(project, project.owner)
        return count_queries(lambda: send_request(client))

    assert count_route_queries(create_filled_project(3)) == count_route_queries(create_filled_project(1))


def test_project_list_query_count_does_not_grow_with_the_projects(owner_client, project):
    initial_count = count_queries(lambda: owner_client.get("/api/v1/projects"))

    ReferenceImageFactory.create_batch(5, shot__project__owner=project.owner)

    assert count_queries(lambda: owner_client.get("/api/v1/projects")) == initial_count


@pytest.mark.django_db(transaction=True)
def test_edit_takes_six_statements_between_begin_and_commit(owner_client, project, shot):
    url = get_shot_url(shot, f"?updatedAfter={fetch_changes(owner_client, project)['updatedAt']}")

    assert count_queries(lambda: owner_client.patch(url, {"notes": "x"}, headers={"Idempotency-Key": "1"})) == 6 + 2

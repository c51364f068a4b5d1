from uuid import uuid4

import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import create_client, get_error_code, get_project_url, run_concurrently
from takeboard.billing.tests.factories import VerifiedPurchaseFactory
from takeboard.billing.tests.helpers import post_receipt
from takeboard.projects.tests.factories import MembershipFactory, ProjectFactory


def post_project(client):
    return client.post("/api/v1/projects", {"id": uuid4(), "title": "First Pour", "aspectRatio": "16:9"})


def test_fourth_free_project_is_refused(user_client, user):
    ProjectFactory.create_batch(3, owner=user)

    assert get_error_code(post_project(user_client)) == "project_limit_reached"


def test_deleted_and_invited_projects_do_not_count(user_client, user):
    ProjectFactory.create_batch(2, owner=user)
    ProjectFactory(owner=user, deleted_at=timezone.now())
    MembershipFactory(user=user)

    assert post_project(user_client).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_ten_simultaneous_creates_at_two_projects_give_three(user):
    ProjectFactory.create_batch(2, owner=user)

    responses = run_concurrently(post_project, [create_client(user) for _ in range(10)], thread_count=10)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert user.owned_projects.count() == 3


def test_pro_has_no_limit(user_client, user):
    ProjectFactory.create_batch(3, owner=user)
    post_receipt(user_client, VerifiedPurchaseFactory())

    assert post_project(user_client).status_code == 201


def test_lapse_refuses_creation_only(user_client, user):
    projects = ProjectFactory.create_batch(4, owner=user)
    post_receipt(user_client, VerifiedPurchaseFactory(days_left=-1))

    edits = [user_client.post(get_project_url(project, "/shots"), {"id": uuid4()}) for project in projects]

    assert [edit.status_code for edit in edits] == [200] * 4
    assert post_project(user_client).status_code == 409

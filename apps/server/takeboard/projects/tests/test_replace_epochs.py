from django.core.management import call_command

from takeboard.api.tests.helpers import get_project_url


def test_client_with_a_cursor_from_before_the_restore_sees_a_new_epoch(owner_client, project):
    old_epoch = owner_client.get(get_project_url(project, "/changes")).json()["epoch"]

    call_command("replace_epochs")

    response = owner_client.get(get_project_url(project, "/changes"), {"updatedAfter": "2999-01-01T00:00:00.000Z"})
    assert response.json()["epoch"] != old_epoch

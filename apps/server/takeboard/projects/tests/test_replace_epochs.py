from django.core.management import call_command

from takeboard.api.tests.helpers import fetch_changes


def test_client_with_a_cursor_from_before_the_restore_sees_a_new_epoch(owner_client, project):
    old_epoch = fetch_changes(owner_client, project)["epoch"]

    call_command("replace_epochs")

    change_set = fetch_changes(owner_client, project, "2999-01-01T00:00:00.000Z")
    assert change_set["epoch"] != old_epoch

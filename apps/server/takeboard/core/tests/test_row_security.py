import pytest

from takeboard.core.row_security import API_ROLE, bypass_row_security, run_as_user
from takeboard.core.tests.sql import execute_as, execute_sql, expect_denial

GET_IDENTITY = "SELECT current_user::text, get_current_user_id()"


def test_every_table_granted_to_the_api_role_has_policies(db):
    tables = execute_sql(
        """
        SELECT relname, relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid)
        FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND (
            has_any_column_privilege(%s, oid, 'SELECT, INSERT, UPDATE') OR has_table_privilege(%s, oid, 'DELETE')
        )
        """,
        API_ROLE,
        API_ROLE,
    )

    assert ("shots_shot", True) in tables
    assert [name for name, is_protected in tables if not is_protected] == []


def test_bypass_restores_the_user(user):
    with run_as_user(user.id):
        with bypass_row_security():
            assert execute_sql(GET_IDENTITY)[0][0] != API_ROLE

        assert execute_sql(GET_IDENTITY) == [(API_ROLE, user.id)]


def test_bypass_restores_the_user_after_an_exception(user):
    with run_as_user(user.id):
        with pytest.raises(LookupError), bypass_row_security():
            raise LookupError

        assert execute_sql(GET_IDENTITY) == [(API_ROLE, user.id)]


@pytest.mark.django_db(transaction=True)
def test_identity_ends_with_the_transaction(user):
    execute_as(user, "SELECT 1")

    [(role, user_id)] = execute_sql(GET_IDENTITY)
    assert role != API_ROLE
    assert user_id is None


@pytest.mark.django_db(transaction=True)
def test_snapshot_selects_repeatable_read():
    with run_as_user(None, snapshot=True):
        assert execute_sql("SHOW transaction_isolation") == [("repeatable read",)]


@pytest.mark.parametrize("table", ["accounts_signincode", "accounts_appletoken"])
def test_credentials_are_unreadable(user, table):
    with expect_denial():
        execute_as(user, f"SELECT FROM {table}")


def test_user_reads_only_their_own_account(user, project):
    assert execute_as(user, "SELECT id FROM accounts_user") == [(user.id,)]


def test_user_reads_only_their_own_sessions(user_client, owner_client):
    assert execute_as(user_client.user, "SELECT user_id FROM accounts_session") == [(user_client.user.id,)]


def test_user_cannot_change_their_email(user):
    with expect_denial():
        execute_as(user, "UPDATE accounts_user SET email = 'other@example.test'")

"""Migration operations for row-level policies. Applied migrations depend on the SQL that these produce."""

from collections.abc import Sequence

from django.db.migrations import RunSQL

from takeboard.core.row_security import API_ROLE


def match_user(column: str = "user_id") -> str:
    return f"{column} = (SELECT get_current_user_id())"


def match_roles(*roles: str, column: str = "project_id") -> str:
    """Match the rows of projects in which the current user has one of `roles`."""
    # ARRAY(SELECT …) is evaluated once per query, where a plain function call runs for each row.
    return f"{column} = ANY(ARRAY(SELECT get_project_ids('{{{','.join(roles)}}}')))"


IS_MEMBER = match_roles("owner", "editor", "status", "viewer")
IS_TRACKER = match_roles("owner", "editor", "status")
IS_EDITOR = match_roles("owner", "editor")
IS_OWNER = match_roles("owner")


def create_policies(
    table: str,
    *,
    select: str,
    insert: str | None = None,
    update: str | None = None,
    delete: str | None = None,
    update_columns: Sequence[str] = (),
) -> RunSQL:
    """Enable row security on `table`, and grant the API role each command that has a condition.

    UPDATE reaches every row that `select` admits and then checks `update`, so that a denied write
    raises SQLSTATE 42501 instead of silently matching no row.
    """
    clauses = {
        "SELECT": f"USING ({select})",
        "INSERT": insert and f"WITH CHECK ({insert})",
        "UPDATE": update and f"USING ({select}) WITH CHECK ({update})",
        "DELETE": delete and f"USING ({delete})",
    }
    statements = [f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY"]
    reverse_statements = [f"ALTER TABLE {table} DISABLE ROW LEVEL SECURITY", f"REVOKE ALL ON {table} FROM {API_ROLE}"]
    for command, clause in clauses.items():
        if not clause:
            continue
        columns = f" ({', '.join(update_columns)})" if command == "UPDATE" and update_columns else ""
        statements.append(f"GRANT {command}{columns} ON {table} TO {API_ROLE}")
        statements.append(f"CREATE POLICY allow_{command.lower()} ON {table} FOR {command} TO {API_ROLE} {clause}")
        reverse_statements.append(f"DROP POLICY allow_{command.lower()} ON {table}")
    return RunSQL(tuple(statements), tuple(reverse_statements))


def create_content_policies(table: str) -> RunSQL:
    """Let every member read `table`, and owners and editors write it."""
    return create_policies(table, select=IS_MEMBER, insert=IS_EDITOR, update=IS_EDITOR)

"""Exit with a one-line fix when the database at DATABASE_URL cannot be used."""

import os
import sys

import psycopg
from psycopg.conninfo import conninfo_to_dict


def describe_failure(database_url: str, error: psycopg.OperationalError) -> str:
    options = conninfo_to_dict(database_url)
    address = f"{options.get('host', 'localhost')}:{options.get('port', 5432)}"
    database_name = options.get("dbname")
    if f'database "{database_name}" does not exist' in str(error):
        return f'Database "{database_name}" does not exist at {address}. Run: createdb {database_name}'
    if error.pgconn is not None and (error.pgconn.needs_password or "FATAL" in str(error)):
        return (
            f"PostgreSQL at {address} refused the login. "
            f"Set DATABASE_URL=postgres://USER:PASSWORD@{address}/{database_name}"
        )
    return f"PostgreSQL is unreachable at {address}. Start it, or set DATABASE_URL to its address."


def check_database(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError as error:
        sys.exit(describe_failure(database_url, error))


if __name__ == "__main__":
    check_database(os.environ["DATABASE_URL"])

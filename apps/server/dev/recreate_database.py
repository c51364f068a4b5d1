"""Drop and create the scratch database named by the first argument, beside DATABASE_URL's."""

import os
import sys

import psycopg
from psycopg import sql


def recreate_database(database_url: str, database_name: str) -> None:
    identifier = sql.Identifier(database_name)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


if __name__ == "__main__":
    recreate_database(os.environ["DATABASE_URL"], sys.argv[1])

from contextlib import contextmanager

import pytest
from django.db import ProgrammingError, connection
from psycopg.errors import InsufficientPrivilege

from takeboard.core.row_security import run_as_user


def execute_sql(statement, *parameters):
    """Return the rows of a query, or the row count of a write."""
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else cursor.rowcount


def execute_as(user, statement, *parameters):
    with run_as_user(user and user.id):
        return execute_sql(statement, *parameters)


@contextmanager
def expect_denial():
    with pytest.raises(ProgrammingError) as error:
        yield
    assert isinstance(error.value.__cause__, InsufficientPrivilege)

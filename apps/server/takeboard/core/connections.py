from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool, unless a transaction needs it. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()

from django.db import OperationalError, connection


def test_probe_needs_neither_https_nor_an_allowed_host(db, client, settings):
    settings.SECURE_SSL_REDIRECT = True
    settings.ALLOWED_HOSTS = ["takeboard.test"]

    response = client.get("/health", headers={"Host": "127.0.0.1:8000"})

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_database_failure_is_unhealthy(db, client):
    def fail_query(*arguments):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"status": "database_unavailable"})

"""A request holds no database connection while it waits for an external service."""

from datetime import date

import pytest
from django.core.files.storage import FileSystemStorage
from django.core.mail.backends.locmem import EmailBackend
from django.db import connection

from dev.store.verifier import FakePurchaseVerifier
from dev.weather import FakeWeather
from takeboard.api.tests.helpers import get_project_url
from takeboard.api.tests.project_routes import ROUTES
from takeboard.sharing.tests.factories import ShareLinkFactory
from takeboard.shots.tests.factories import ReferenceImageFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def record_connections(monkeypatch):
    """Return a function that patches a method and returns the set of connections held during its calls."""

    def record(service_class, method_name):
        held_connections = set()
        method = getattr(service_class, method_name)

        def call_method(*arguments, **options):
            held_connections.add(connection.connection)
            return method(*arguments, **options)

        monkeypatch.setattr(service_class, method_name, call_method)
        return held_connections

    return record


def test_sending_a_sign_in_code_holds_no_connection(anonymous_client, record_connections):
    held_connections = record_connections(EmailBackend, "send_messages")

    anonymous_client.post("/api/v1/auth/request-code", {"email": "lena@example.test"})

    assert held_connections == {None}


def test_sending_an_invite_holds_no_connection(owner_client, project, record_connections):
    held_connections = record_connections(EmailBackend, "send_messages")

    owner_client.post(get_project_url(project, "/invites"), {"email": "sam@example.test", "role": "viewer"})

    assert held_connections == {None}


@pytest.mark.parametrize(
    ("path", "method_name"), [("/shots/{id}/images", "save"), ("/images/{id}/{size}", "open")], ids=["write", "read"]
)
def test_image_storage_holds_no_connection(owner_client, project, record_connections, path, method_name):
    [route] = (route for route in ROUTES if route.path == path)
    send_request = route.prepare(project, project.owner)
    held_connections = record_connections(FileSystemStorage, method_name)

    send_request(owner_client)

    assert held_connections == {None}


def test_reading_a_shared_image_holds_no_connection(anonymous_client, project, record_connections):
    link, image = ShareLinkFactory(project=project), ReferenceImageFactory(shot__project=project)
    held_connections = record_connections(FileSystemStorage, "open")

    anonymous_client.get(f"/api/v1/share-links/{link.token}/images/{image.id}/full")

    assert held_connections == {None}


def test_fetching_a_forecast_holds_no_connection(user_client, record_connections):
    held_connections = record_connections(FakeWeather, "forecast")

    user_client.get("/api/v1/forecast", {"lat": 50.8, "lng": -1.1, "date": date(2027, 5, 14)})

    assert held_connections == {None}


@pytest.mark.parametrize("path", ["/api/v1/purchases", "/api/v1/store-notifications"])
def test_verifying_a_purchase_holds_no_connection(user_client, record_connections, path):
    held_connections = record_connections(FakePurchaseVerifier, "verify_receipt")

    user_client.post(path, {"receipt": "unsigned"})

    assert held_connections == {None}

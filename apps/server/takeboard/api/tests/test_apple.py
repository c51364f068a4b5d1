from urllib.parse import parse_qs

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from takeboard.accounts.models import User
from takeboard.accounts.tests.apple_server import NONCE, create_identity_token
from takeboard.accounts.tests.factories import UserFactory
from takeboard.api.tests.helpers import get_error_code

pytestmark = pytest.mark.usefixtures("apple")


def sign_in(client, token, **body):
    return client.post("/api/v1/auth/apple", {"identityToken": token, "nonce": NONCE, **body})


def post_callback(client, **fields):
    return client.post("/api/v1/auth/apple/callback", fields, format="multipart")


def test_first_sign_in_creates_a_named_user_with_a_session(anonymous_client):
    token = sign_in(anonymous_client, create_identity_token(), displayName="Lena Okafor").json()["token"]

    user = anonymous_client.get("/api/v1/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["email"], user["displayName"]) == ("lena@example.test", "Lena Okafor")


def test_verified_email_links_the_existing_user_and_keeps_the_name(anonymous_client):
    user = UserFactory(email="lena@example.test", display_name="Lena")

    sign_in(anonymous_client, create_identity_token(email_verified=True), displayName="Other")

    user.refresh_from_db()
    assert (user.apple_subject, user.display_name) == ("subject-1", "Lena")


@pytest.mark.parametrize("email", [None, "changed@privaterelay.appleid.com"])
def test_linked_subject_signs_in_whatever_the_email(anonymous_client, email):
    user = UserFactory(apple_subject="subject-1")

    response = sign_in(anonymous_client, create_identity_token(email=email))

    assert response.json()["user"]["email"] == user.email


def test_relay_address_becomes_the_email_of_a_new_user(anonymous_client):
    sign_in(anonymous_client, create_identity_token(email="x1@privaterelay.appleid.com", is_private_email="true"))

    assert User.objects.get().email == "x1@privaterelay.appleid.com"


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_links_no_user(anonymous_client, email_verified):
    UserFactory(email="lena@example.test")

    response = sign_in(anonymous_client, create_identity_token(email_verified=email_verified))

    assert get_error_code(response) == "apple_email_missing"
    assert User.objects.get().apple_subject is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"key": rsa.generate_private_key(65537, 2048)},
        {"key_id": "unknown"},
        {"key": None, "algorithm": "none"},
        {"iss": "https://other.example.test"},
        {"aud": "other.client"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "other"},
        {"nonce": NONCE},
        {"nonce": None},
    ],
    ids=lambda overrides: "-".join(overrides),
)
def test_invalid_token_is_rejected(anonymous_client, overrides):
    response = sign_in(anonymous_client, create_identity_token(**overrides))

    assert (response.status_code, get_error_code(response)) == (400, "invalid_identity_token")
    assert not User.objects.exists()


def test_unreachable_key_set_is_reported_as_unavailable(anonymous_client, apple):
    apple.failure_counts["/auth/keys"] = 1
    anonymous_client.raise_request_exception = False

    assert sign_in(anonymous_client, create_identity_token()).status_code == 503


def test_sign_in_is_off_without_a_client_id(anonymous_client, settings):
    settings.APPLE_CLIENT_ID = None

    assert anonymous_client.get("/api/v1/auth/apple").json() == {"clientId": None}
    assert sign_in(anonymous_client, create_identity_token()).status_code == 404


@pytest.mark.parametrize(
    ("state", "expected_url"), [("web.1", "https://app.example.test/sign-in"), ("ios.1", "takeboard://sign-in")]
)
def test_callback_returns_the_fields_to_the_app_in_a_fragment(anonymous_client, settings, state, expected_url):
    settings.APP_URL = "https://app.example.test"

    response = post_callback(anonymous_client, state=state, code="c1", id_token="a&b\r\n", other="unused")

    url, _, fragment = response["Location"].partition("#")
    assert (response.status_code, url) == (303, expected_url)
    assert parse_qs(fragment) == {"state": [state], "code": ["c1"], "id_token": ["a&b\r\n"]}


def test_oversized_callback_is_rejected(anonymous_client):
    assert post_callback(anonymous_client, user="x" * 10_000).status_code == 400


def test_callback_body_above_one_megabyte_is_refused(anonymous_client):
    assert post_callback(anonymous_client, unrelayed="x" * 1024 * 1024).status_code == 413

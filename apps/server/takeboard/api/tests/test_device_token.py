import pytest

from takeboard.api.tests.helpers import create_client
from takeboard.comments.models import DeviceToken
from takeboard.comments.tests.helpers import register_device


def get_tokens(user):
    return set(user.device_tokens.values_list("token", flat=True))


def test_each_device_of_an_account_has_its_token(user):
    register_device(create_client(user), "phone")
    register_device(create_client(user), "tablet", platform="android")

    assert get_tokens(user) == {"phone", "tablet"}


def test_registering_again_keeps_one_row(user_client):
    register_device(user_client, "phone")

    response = register_device(user_client, "phone")

    assert (response.status_code, DeviceToken.objects.count()) == (204, 1)


def test_rotated_token_replaces_the_sessions_previous_one(user_client):
    register_device(user_client, "old")

    register_device(user_client, "new")

    assert get_tokens(user_client.user) == {"new"}


def test_token_moves_to_the_account_that_signs_in_on_the_device(user_client, owner_client):
    register_device(user_client, "phone")

    register_device(owner_client, "phone")

    assert (get_tokens(user_client.user), get_tokens(owner_client.user)) == (set(), {"phone"})


def test_sign_out_removes_only_that_devices_token(user):
    phone_client = create_client(user)
    register_device(phone_client, "phone")
    register_device(create_client(user), "tablet")

    phone_client.post("/api/v1/auth/sign-out")

    assert get_tokens(user) == {"tablet"}


@pytest.mark.parametrize(
    ("token", "platform"),
    [("", "ios"), ("a" * 2049, "ios"), ("a\r\nb", "ios"), ("phone", "watch")],
    ids=["empty", "too long", "line break", "unknown platform"],
)
def test_invalid_registration_is_refused(user_client, token, platform):
    assert register_device(user_client, token, platform).status_code == 400

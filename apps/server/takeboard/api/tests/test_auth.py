import re
from datetime import timedelta

import pytest
from django.core import mail
from rest_framework.test import APIClient

from takeboard.accounts.models import Session, SignInCode, User
from takeboard.api.tests.helpers import create_client, get_error_code, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "lena@example.test"


def post_code_request(email=EMAIL, **options):
    return APIClient().post("/api/v1/auth/request-code", {"email": email}, **options)


def request_code(email=EMAIL):
    post_code_request(email)
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL, **options):
    return APIClient().post("/api/v1/auth/verify-code", {"email": email, "code": code}, **options)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_first_sign_in_creates_an_account_without_a_name():
    result = verify_code(request_code()).json()

    response = APIClient().get("/api/v1/me", headers={"Authorization": f"Bearer {result['token']}"})
    expected_user = {"id": str(User.objects.get().id), "email": EMAIL, "displayName": "", "locale": "system"}
    assert response.json() == result["user"] == expected_user


def test_address_is_compared_without_case(user):
    response = verify_code(request_code(user.email.upper()), user.email.title())

    assert response.json()["user"]["id"] == str(user.id)


def test_known_and_unknown_addresses_get_the_same_answer(user):
    responses = [post_code_request(email) for email in (user.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_sign_in_records_the_device_language():
    verify_code(request_code(), headers={"Accept-Language": "zh-CN"})

    assert User.objects.get().device_language == "zh-Hans"


def test_code_and_token_are_stored_hashed():
    code = request_code()
    token = verify_code(code).json()["token"]

    assert re.fullmatch("[0-9a-f]{64}", SignInCode.objects.get().code_hash)
    assert token not in Session.objects.get().token_hash


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert get_error_code(verify_code(code)) == "code_expired"


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(time_machine, age_sec, expected_status):
    time_machine.move_to("2027-05-14T12:00:00Z", tick=False)
    code = request_code()

    time_machine.shift(age_sec)

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: len(mail.outbox))
    previous_code = request_code()
    request_code()

    assert get_error_code(verify_code(previous_code)) == "invalid_code"


def test_code_does_not_sign_in_another_address(user):
    assert verify_code(request_code(), user.email).status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_five_attempts_in_total():
    wrong_code = get_wrong_code(request_code())

    error_codes = run_concurrently(lambda _: get_error_code(verify_code(wrong_code)), range(12))

    assert sorted(error_codes) == ["invalid_code"] * 5 + ["too_many_attempts"] * 7


def test_requests_are_limited_by_address(settings):
    settings.SIGN_IN_CODES_PER_HOUR_BY_EMAIL = 2

    responses = [post_code_request(REMOTE_ADDR=f"192.0.2.{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_requests_are_limited_by_ip_address(settings):
    settings.SIGN_IN_CODES_PER_HOUR_BY_IP = 2

    responses = [post_code_request(f"crew{index}@example.test") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("", "", 429),
    ],
)
def test_one_ipv6_network_shares_a_limit(anonymous_client, settings, first_address, second_address, expected_status):
    settings.SIGN_IN_CODES_PER_HOUR_BY_IP = 1
    url = "/api/v1/auth/request-code"
    anonymous_client.post(url, {"email": "first@example.test"}, REMOTE_ADDR=first_address)

    response = anonymous_client.post(url, {"email": "second@example.test"}, REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


def test_rate_limit_ends_after_an_hour(settings, time_machine):
    settings.SIGN_IN_CODES_PER_HOUR_BY_EMAIL = 1
    time_machine.move_to("2027-05-14T12:00:00Z")
    post_code_request()

    time_machine.shift(timedelta(minutes=61))

    assert post_code_request().status_code == 204


@pytest.mark.parametrize(
    "email", ["", "lena", "lena@example.test\nBcc: other@example.test", f"{'a' * 250}@example.test"]
)
def test_invalid_address_is_refused(email):
    assert post_code_request(email).status_code == 400
    assert mail.outbox == []


def test_sign_out_revokes_only_that_session(user_client):
    other_device = create_client(user_client.user)

    user_client.post("/api/v1/auth/sign-out")

    assert user_client.get("/api/v1/me").status_code == 401
    assert other_device.get("/api/v1/me").status_code == 200


def test_session_expires_after_a_year(user_client, time_machine):
    time_machine.move_to(Session.objects.get().created_at + timedelta(days=366))

    assert user_client.get("/api/v1/me").status_code == 401

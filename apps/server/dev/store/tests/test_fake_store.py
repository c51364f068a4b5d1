import pytest

from takeboard.api.tests.helpers import create_client
from takeboard.billing.tests.helpers import fetch_entitlement

STORE_URL = "/dev/store/accounts/lena"


@pytest.fixture
def trial_receipt(anonymous_client, user):
    checkout = {"accountId": user.id, "offerId": "monthly", "withTrial": True}
    return anonymous_client.post(f"{STORE_URL}/purchase", checkout).json()["purchase"]["receipt"]


def test_second_device_restores_the_purchase(trial_receipt, user):
    second_device = create_client(user)

    receipt = second_device.get(f"{STORE_URL}/purchase").json()["purchase"]["receipt"]

    assert second_device.post("/api/v1/purchases", {"receipt": receipt}).json()["status"] == "trial"


def test_store_offers_its_trial_once(trial_receipt, anonymous_client):
    assert [offer["trialDays"] for offer in anonymous_client.get(f"{STORE_URL}/offers").json()] == [None, None]


@pytest.mark.parametrize(
    ("event", "expected"),
    [
        ("renew", ("pro", True)),
        ("cancel", ("trial", False)),
        ("lapse", ("lapsed", True)),
        ("expire", ("lapsed", False)),
        ("refund", ("lapsed", False)),
    ],
)
def test_event_reaches_the_entitlement(trial_receipt, user_client, event, expected):
    user_client.post(f"{STORE_URL}/events", {"event": event})

    entitlement = fetch_entitlement(user_client)
    assert (entitlement["status"], entitlement["willRenew"]) == expected


def test_manage_page_cancels_the_renewal(trial_receipt, user_client):
    manage_url = user_client.post("/api/v1/purchases", {"receipt": trial_receipt}).json()["manageUrl"]

    user_client.post(manage_url)

    assert fetch_entitlement(user_client)["willRenew"] is False

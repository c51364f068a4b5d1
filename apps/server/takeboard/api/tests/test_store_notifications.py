from itertools import permutations

import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import get_error_code
from takeboard.billing.models import Entitlement, Purchase
from takeboard.billing.tests.factories import VerifiedPurchaseFactory
from takeboard.billing.tests.helpers import fetch_entitlement, post_notification, post_receipt, sign_later

URL = "/api/v1/store-notifications"


@pytest.fixture
def purchase(user_client):
    purchase = VerifiedPurchaseFactory()
    post_receipt(user_client, purchase)
    return purchase


def test_renewal_extends_pro(purchase):
    renewal = VerifiedPurchaseFactory(days_left=60)

    assert post_notification(renewal).status_code == 204
    assert Entitlement.objects.get().expires_at == renewal.expires_at


def test_cancellation_keeps_pro_until_the_period_ends(user_client, purchase):
    post_notification(sign_later(purchase, will_renew=False))

    entitlement = fetch_entitlement(user_client)
    assert (entitlement["tier"], entitlement["willRenew"]) == ("pro", False)


def test_expiry_ends_pro(user_client, purchase):
    post_notification(sign_later(purchase, expires_at=timezone.now(), will_renew=False))

    assert fetch_entitlement(user_client)["status"] == "lapsed"


def test_refund_ends_pro_and_the_old_receipt_does_not_restore_it(user_client, purchase):
    post_notification(sign_later(purchase, refunded_at=timezone.now()))

    assert post_receipt(user_client, purchase).json()["status"] == "lapsed"


def test_refund_of_an_earlier_period_keeps_the_current_one(user_client, purchase):
    post_notification(VerifiedPurchaseFactory(days_left=-1, refunded_at=timezone.now()))

    assert fetch_entitlement(user_client)["tier"] == "pro"


def test_notification_gives_pro_to_the_buyer_without_a_receipt(user_client, user):
    post_notification(VerifiedPurchaseFactory(account_id=user.id))

    assert fetch_entitlement(user_client)["tier"] == "pro"


def test_refund_that_arrives_before_the_receipt_is_kept(user_client):
    purchase = VerifiedPurchaseFactory()
    post_notification(sign_later(purchase, refunded_at=timezone.now()))

    assert post_receipt(user_client, purchase).json()["tier"] == "free"


def test_every_order_and_repetition_gives_the_same_entitlement(user):
    trial = VerifiedPurchaseFactory(account_id=user.id, is_trial=True, days_left=-1)
    renewal = VerifiedPurchaseFactory(account_id=user.id)
    cancellation = sign_later(renewal, will_renew=False)
    refund = sign_later(cancellation, refunded_at=timezone.now())
    results = set()

    for notifications in permutations([trial, renewal, cancellation, refund]):
        Purchase.objects.all().delete()
        Entitlement.objects.all().delete()
        for notification in (*notifications, notifications[0]):
            post_notification(notification)
        results.add(Entitlement.objects.values_list("expires_at", "will_renew", "is_trial", "trial_used").get())

    assert results == {(refund.refunded_at, False, False, True)}


def test_notification_about_no_purchase_is_acknowledged(anonymous_client, monkeypatch):
    monkeypatch.setattr("dev.store.verifier.FakePurchaseVerifier.verify_notification", lambda self, **request: None)

    assert anonymous_client.post(URL, "test", content_type="text/plain").status_code == 204


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(b"", "receipt_invalid"), (b"\xff:\x00", "receipt_invalid"), (b"a" * (1024 * 1024 + 1), "body_too_large")],
    ids=["empty", "binary", "oversized"],
)
def test_bad_notification_is_refused(anonymous_client, body, expected_code):
    assert get_error_code(anonymous_client.post(URL, body, content_type="text/plain")) == expected_code

from datetime import timedelta

import pytest
from django.db import ProgrammingError
from django.utils import timezone

from takeboard.accounts.tests.factories import UserFactory
from takeboard.api.tests.helpers import create_client, get_error_code, run_concurrently
from takeboard.billing.models import Entitlement, Plan
from takeboard.billing.tests.factories import VerifiedPurchaseFactory
from takeboard.billing.tests.helpers import fetch_entitlement, post_receipt
from takeboard.billing.verifier import StoreUnavailableError
from takeboard.core.row_security import run_as_user


def test_new_account_is_free_and_eligible_for_the_trial(user_client):
    entitlement = fetch_entitlement(user_client)

    assert (entitlement["tier"], entitlement["status"], entitlement["isTrialEligible"]) == ("free", "free", True)


def test_receipt_gives_pro_on_every_device(user_client, user):
    post_receipt(user_client, VerifiedPurchaseFactory(plan=Plan.YEARLY))

    entitlement = fetch_entitlement(create_client(user))
    assert (entitlement["tier"], entitlement["plan"], entitlement["willRenew"]) == ("pro", "yearly", True)


def test_expiry_is_evaluated_when_read(user_client, time_machine):
    purchase = VerifiedPurchaseFactory(days_left=1)
    post_receipt(user_client, purchase)

    time_machine.move_to(purchase.expires_at)

    entitlement = fetch_entitlement(user_client)
    assert (entitlement["tier"], entitlement["status"]) == ("free", "lapsed")


def test_replayed_receipt_changes_nothing(user_client):
    purchase = VerifiedPurchaseFactory()
    post_receipt(user_client, purchase)
    stored_row = Entitlement.objects.values().get()

    assert post_receipt(user_client, purchase).status_code == 200
    assert Entitlement.objects.values().get() == stored_row


def test_older_receipt_does_not_shorten_the_subscription(user_client):
    expected = post_receipt(user_client, VerifiedPurchaseFactory(days_left=60)).json()

    assert post_receipt(user_client, VerifiedPurchaseFactory(days_left=30)).json() == expected


def test_subscription_cannot_be_restored_on_another_account(user_client, owner_client):
    post_receipt(owner_client, VerifiedPurchaseFactory())

    assert get_error_code(post_receipt(user_client, VerifiedPurchaseFactory())) == "purchase_owned_by_other_account"
    assert fetch_entitlement(user_client)["tier"] == "free"


def test_unsubmitted_purchase_stays_with_its_buyer(user_client, owner_client):
    purchase = VerifiedPurchaseFactory(account_id=owner_client.user.id)

    assert post_receipt(user_client, purchase).status_code == 409
    assert post_receipt(owner_client, purchase).json()["tier"] == "pro"


def test_subscription_of_a_deleted_account_can_be_restored(user_client):
    buyer = UserFactory()
    purchase = VerifiedPurchaseFactory(account_id=buyer.id)
    post_receipt(create_client(buyer), purchase)
    buyer.delete()

    assert post_receipt(user_client, purchase).json()["tier"] == "pro"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_claims_give_the_subscription_to_one_account():
    purchase = VerifiedPurchaseFactory()
    clients = [create_client(user) for user in UserFactory.create_batch(6)]

    responses = run_concurrently(lambda client: post_receipt(client, purchase), clients)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409, 409]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_receipts_keep_the_latest_expiry(user):
    purchases = [VerifiedPurchaseFactory(subscription_id=str(days), days_left=days) for days in range(8, 0, -1)]

    run_concurrently(lambda purchase: post_receipt(create_client(user), purchase), purchases)

    assert Entitlement.objects.get().expires_at == purchases[0].expires_at


def test_trial_uses_up_the_eligibility(user_client):
    entitlement = post_receipt(user_client, VerifiedPurchaseFactory(is_trial=True, days_left=7)).json()

    assert (entitlement["status"], entitlement["trialUsed"], entitlement["isTrialEligible"]) == ("trial", True, False)


def test_former_subscriber_is_not_eligible_for_the_trial(user_client):
    assert post_receipt(user_client, VerifiedPurchaseFactory(days_left=-1)).json()["isTrialEligible"] is False


def test_second_trial_from_another_store_account_gives_nothing(user_client):
    post_receipt(user_client, VerifiedPurchaseFactory(is_trial=True, days_left=-1))

    response = post_receipt(user_client, VerifiedPurchaseFactory(subscription_id="2", is_trial=True, days_left=7))

    assert response.json()["tier"] == "free"


def test_unsigned_receipt_is_refused(user_client):
    response = user_client.post("/api/v1/purchases", {"receipt": '{"tier": "pro"}', "tier": "pro"})

    assert get_error_code(response) == "receipt_invalid"
    assert not Entitlement.objects.exists()


def test_no_receipt_is_accepted_without_a_verifier(user_client, settings):
    settings.PURCHASE_VERIFIER = None

    response = post_receipt(user_client, VerifiedPurchaseFactory())

    assert (response.status_code, get_error_code(response)) == (404, "purchases_unavailable")


def test_production_settings_name_no_verifier():
    from config import settings as production_settings

    assert production_settings.PURCHASE_VERIFIER is None


def test_store_outage_is_retryable(user_client, monkeypatch):
    def fail_verification(self, receipt):
        raise StoreUnavailableError

    monkeypatch.setattr("dev.store.verifier.FakePurchaseVerifier.verify_receipt", fail_verification)
    user_client.raise_request_exception = False

    assert post_receipt(user_client, VerifiedPurchaseFactory()).status_code == 503


@pytest.mark.parametrize("method", ["post", "put", "patch"])
def test_no_request_sets_the_tier(user_client, method):
    assert getattr(user_client, method)("/api/v1/entitlement", {"tier": "pro"}).status_code == 405


def test_api_role_cannot_write_an_entitlement(user):
    with pytest.raises(ProgrammingError, match="permission denied"), run_as_user(user.id):
        Entitlement.objects.create(user=user, expires_at=timezone.now() + timedelta(days=1))


def test_api_role_reads_only_the_own_entitlement(user, owner_client):
    post_receipt(owner_client, VerifiedPurchaseFactory())

    with run_as_user(user.id):
        assert not Entitlement.objects.exists()

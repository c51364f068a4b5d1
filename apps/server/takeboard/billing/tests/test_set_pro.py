from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from takeboard.billing.services import get_entitlement, has_pro
from takeboard.billing.tests.factories import VerifiedPurchaseFactory
from takeboard.billing.tests.helpers import post_receipt, sign_later


def test_grant_lasts_the_given_days(user, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    call_command("set_pro", user.email.upper(), "--days=10")

    assert get_entitlement(user.id).expires_at == timezone.now() + timedelta(days=10)


def test_grant_keeps_the_trial_available(user):
    call_command("set_pro", user.email, "--days=10")

    assert get_entitlement(user.id).is_trial_eligible


def test_end_stops_a_grant(user):
    call_command("set_pro", user.email, "--days=10")

    call_command("set_pro", user.email, "--end")

    assert not has_pro(user.id)


def test_receipt_does_not_undo_an_end(user, user_client):
    purchase = VerifiedPurchaseFactory()
    post_receipt(user_client, purchase)
    call_command("set_pro", user.email, "--end")

    assert post_receipt(user_client, sign_later(purchase)).json()["tier"] == "free"


def test_end_leaves_a_free_account_free(user):
    call_command("set_pro", user.email, "--end")

    assert get_entitlement(user.id).status == "free"


def test_unknown_address_is_reported(db):
    with pytest.raises(CommandError, match="No account"):
        call_command("set_pro", "nobody@example.test", "--days=1")


def test_days_must_be_positive(user):
    with pytest.raises(CommandError, match="--days must be"):
        call_command("set_pro", user.email, "--days=0")

from datetime import timedelta

import factory
from django.utils import timezone

from takeboard.billing.models import Plan
from takeboard.billing.verifier import VerifiedPurchase


class VerifiedPurchaseFactory(factory.Factory):
    class Meta:
        model = VerifiedPurchase

    class Params:
        days_left = 30

    subscription_id = "subscription-1"
    transaction_id = factory.Sequence(lambda index: f"transaction-{index}")
    account_id = None
    plan = Plan.MONTHLY
    is_trial = False
    expires_at = factory.LazyAttribute(lambda purchase: timezone.now() + timedelta(days=purchase.days_left))
    refunded_at = None
    will_renew = True
    manage_url = "https://store.example.test/manage"
    signed_at = factory.LazyFunction(timezone.now)

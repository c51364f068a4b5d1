"""The fake store's subscription life cycle."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from dev.store.models import StoreSubscription
from dev.store.verifier import sign_receipt
from takeboard.billing.models import Plan
from takeboard.billing.receipts import apply_store_notification
from takeboard.billing.verifier import VerifiedPurchase

# "renew" also approves a pending purchase. "lapse" is a failed renewal payment.
EVENTS = ["renew", "cancel", "lapse", "expire", "refund"]
TRIAL_DAYS = 7
PERIOD_DAYS: dict[str, int] = {Plan.MONTHLY: 30, Plan.YEARLY: 365}


def get_latest_subscription(store_account: str) -> StoreSubscription | None:
    subscriptions = StoreSubscription.objects.filter(store_account=store_account)
    return subscriptions.order_by("updated_at").last()


def get_active_subscription(store_account: str) -> StoreSubscription | None:
    return StoreSubscription.objects.filter(
        store_account=store_account, expires_at__gt=timezone.now(), refunded_at=None
    ).last()


def has_used_trial(store_account: str) -> bool:
    return StoreSubscription.objects.filter(store_account=store_account, has_trial=True).exists()


def create_subscription(
    *, store_account: str, store_url: str, account_id: UUID, offer_id: str, with_trial: bool, is_pending: bool
) -> None:
    """Subscribe `store_account`, unless it is subscribed already: a store never charges twice."""
    if get_active_subscription(store_account):
        return
    has_trial = with_trial and offer_id == Plan.MONTHLY and not has_used_trial(store_account)
    subscription = StoreSubscription(
        store_account=store_account, account_id=account_id, plan=offer_id, has_trial=has_trial
    )
    subscription.manage_url = f"{store_url}/subscriptions/{subscription.id}"
    if not is_pending:
        start_next_period(subscription)
    subscription.save()


def create_receipt(subscription: StoreSubscription) -> str:
    return sign_receipt(
        VerifiedPurchase(
            subscription_id=str(subscription.id),
            transaction_id=f"{subscription.id}/{subscription.period_number}",
            account_id=subscription.account_id,
            plan=Plan(subscription.plan),
            is_trial=subscription.is_trial,
            expires_at=subscription.expires_at,
            refunded_at=subscription.refunded_at,
            will_renew=subscription.will_renew,
            manage_url=subscription.manage_url,
            signed_at=subscription.updated_at,
        )
    )


def start_next_period(subscription: StoreSubscription) -> None:
    subscription.period_number += 1
    days = TRIAL_DAYS if subscription.is_trial else PERIOD_DAYS[subscription.plan]
    subscription.expires_at = timezone.now() + timedelta(days=days)
    subscription.refunded_at = None
    subscription.will_renew = True


def apply_event(subscription: StoreSubscription, event: str) -> None:
    """Simulate one of `EVENTS`, and notify the server as a store would."""
    if event in ("cancel", "expire", "refund"):
        subscription.will_renew = False
    if event == "refund":
        subscription.refunded_at = timezone.now()
    if event in ("renew", "lapse", "expire"):
        # These stand for the passing of time, so the running period ends now.
        subscription.expires_at = timezone.now()
    if subscription.period_number > 0:
        _save_and_notify(subscription)
    if event == "renew":
        start_next_period(subscription)
        _save_and_notify(subscription)


def _save_and_notify(subscription: StoreSubscription) -> None:
    subscription.save()
    apply_store_notification(body=create_receipt(subscription).encode(), headers={})

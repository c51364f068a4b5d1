"""Derives an entitlement from a user's purchases, independent of their order of arrival."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from takeboard.billing.models import Plan, Purchase


@dataclass(frozen=True, kw_only=True)
class EntitlementValues:
    plan: str
    expires_at: datetime
    is_trial: bool
    trial_used: bool
    is_trial_eligible: bool
    will_renew: bool
    manage_url: str


def derive_entitlement(purchases: Sequence[Purchase]) -> EntitlementValues:
    """Describe the period of the non-empty `purchases` that ends last."""
    last_period = max(_exclude_repeated_trials(purchases), key=lambda period: (period.ends_at, period.transaction_id))
    # Renewal is a property of the subscription, so its most recently signed record decides.
    latest_record = max(
        (purchase for purchase in purchases if purchase.subscription_id == last_period.subscription_id),
        key=lambda record: (record.signed_at, record.transaction_id),
    )
    return EntitlementValues(
        plan=last_period.plan,
        expires_at=last_period.ends_at,
        is_trial=last_period.is_trial,
        trial_used=any(purchase.is_trial for purchase in purchases),
        # The trial is for new subscribers; an operator's grant does not use it up.
        is_trial_eligible=all(purchase.plan == Plan.COMPLIMENTARY for purchase in purchases),
        will_renew=latest_record.will_renew,
        manage_url=latest_record.manage_url,
    )


def _exclude_repeated_trials(purchases: Sequence[Purchase]) -> list[Purchase]:
    """Keep the earliest trial only: a store grants one for each store account, not for each user."""
    trials = [purchase for purchase in purchases if purchase.is_trial]
    trials.sort(key=lambda trial: (trial.expires_at, trial.transaction_id))
    return trials[:1] + [purchase for purchase in purchases if not purchase.is_trial]

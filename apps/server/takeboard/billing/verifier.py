"""The interface between the server and an app store, named by `settings.PURCHASE_VERIFIER`."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from takeboard.billing.models import Plan


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """One billing period of a subscription, as the store described it at `signed_at`."""

    subscription_id: str
    transaction_id: str
    # The user id that the app passed to `Billing.purchase`; None for a purchase made elsewhere.
    account_id: UUID | None
    plan: Plan
    is_trial: bool
    expires_at: datetime
    refunded_at: datetime | None
    will_renew: bool
    manage_url: str
    signed_at: datetime


class VerificationError(Exception):
    """The input is malformed, or the store did not sign it for this app."""


class StoreUnavailableError(Exception):
    """The store did not answer; the same input may verify later."""


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Verify a receipt that the app submitted."""

    def verify_notification(self, *, body: bytes, headers: Mapping[str, str]) -> VerifiedPurchase | None:
        """Verify a store's server notification; return None if it concerns no purchase."""

"""The two ways in which a purchase reaches the server: the app's receipt and the store's notification."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import asdict
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from takeboard.accounts.models import User
from takeboard.billing.models import Entitlement, Purchase, Subscription
from takeboard.billing.services import update_entitlement
from takeboard.billing.verifier import PurchaseVerifier, StoreUnavailableError, VerificationError, VerifiedPurchase
from takeboard.core.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from takeboard.core.row_security import bypass_row_security


def submit_receipt(*, user_id: UUID, receipt: str) -> Entitlement:
    with _use_verifier() as verifier:
        purchase = verifier.verify_receipt(receipt)
    with bypass_row_security():
        if _claim_subscription(purchase, default_user_id=user_id) != user_id:
            raise ConflictError("purchase_owned_by_other_account", "The subscription belongs to another account.")
        _store_purchase(purchase)
        return update_entitlement(user_id)


def apply_store_notification(*, body: bytes, headers: Mapping[str, str]) -> None:
    """Record a notification. One without a known account is kept until a receipt claims its subscription."""
    with _use_verifier() as verifier:
        purchase = verifier.verify_notification(body=body, headers=headers)
    if purchase is None:
        return
    with bypass_row_security():
        user_id = _claim_subscription(purchase, default_user_id=None)
        _store_purchase(purchase)
        if user_id:
            update_entitlement(user_id)


@contextmanager
def _use_verifier() -> Iterator[PurchaseVerifier]:
    if not settings.PURCHASE_VERIFIER:
        raise NotFoundError("purchases_unavailable", "PURCHASE_VERIFIER is not configured.")
    try:
        yield import_string(settings.PURCHASE_VERIFIER)()
    except VerificationError as error:
        raise InvalidInputError("receipt_invalid", "The store's signature could not be verified.") from error
    except StoreUnavailableError as error:
        raise UnavailableError("store_unavailable", "The store did not answer.") from error


def _claim_subscription(purchase: VerifiedPurchase, *, default_user_id: UUID | None) -> UUID | None:
    """Lock the subscription and return its user: the earlier claimant, else the buyer, else `default_user_id`."""
    subscription, _ = Subscription.objects.select_for_update().get_or_create(id=purchase.subscription_id)
    if subscription.user_id is None:
        is_buyer_known = purchase.account_id is not None and User.objects.filter(id=purchase.account_id).exists()
        subscription.user_id = purchase.account_id if is_buyer_known else default_user_id
        subscription.save()
    return subscription.user_id


def _store_purchase(purchase: VerifiedPurchase) -> None:
    """Keep the most recently signed state of the period, which makes repeats and late arrivals harmless."""
    if not Purchase.objects.filter(pk=purchase.transaction_id, signed_at__gte=purchase.signed_at).exists():
        values = {name: value for name, value in asdict(purchase).items() if name != "account_id"}
        Purchase.objects.update_or_create(pk=purchase.transaction_id, defaults=values)

"""An operator's changes to an entitlement."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from takeboard.billing.models import Entitlement, Plan, Purchase, Subscription
from takeboard.billing.services import get_entitlement, update_entitlement


@transaction.atomic
def grant_pro(*, user_id: UUID, days: int) -> Entitlement:
    """Give Pro for `days` from now. A period that ends later is not shortened."""
    grant_id = f"grant:{uuid4()}"
    now = timezone.now()
    Purchase.objects.create(
        transaction_id=grant_id,
        subscription=Subscription.objects.create(id=grant_id, user_id=user_id),
        plan=Plan.COMPLIMENTARY,
        expires_at=now + timedelta(days=days),
        signed_at=now,
    )
    return update_entitlement(user_id)


@transaction.atomic
def end_pro(*, user_id: UUID) -> Entitlement:
    """End every running period, granted or bought. The store keeps billing, and its next renewal gives Pro again."""
    now = timezone.now()
    running_periods = Purchase.objects.filter(subscription__user_id=user_id, expires_at__gt=now, revoked_at=None)
    revoked_count = running_periods.update(revoked_at=now)
    return update_entitlement(user_id) if revoked_count else get_entitlement(user_id)

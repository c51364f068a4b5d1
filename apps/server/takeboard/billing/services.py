from dataclasses import asdict
from uuid import UUID

from takeboard.billing.models import Entitlement, Purchase, Tier
from takeboard.billing.rules import derive_entitlement
from takeboard.core.events import publish_user_event

ENTITLEMENT_CHANGE_EVENT = "entitlement:change"


def get_entitlement(user_id: UUID) -> Entitlement:
    return Entitlement.objects.filter(user_id=user_id).first() or Entitlement(user_id=user_id)


def has_pro(user_id: UUID) -> bool:
    return get_entitlement(user_id).tier == Tier.PRO


def update_entitlement(user_id: UUID) -> Entitlement:
    """Derive the entitlement of a user who has purchases, and announce a change. The caller bypasses row security."""
    # Lock before reading, so that the later of two concurrent updates sees both purchases.
    entitlement, _ = Entitlement.objects.select_for_update().get_or_create(user_id=user_id)
    values = asdict(derive_entitlement(list(Purchase.objects.filter(subscription__user_id=user_id))))
    if any(getattr(entitlement, name) != value for name, value in values.items()):
        entitlement = Entitlement(user_id=user_id, **values)
        entitlement.save()
        publish_user_event(user_id, ENTITLEMENT_CHANGE_EVENT, {})
    return entitlement

from uuid import uuid4

from django.db import models
from django.utils import timezone

from takeboard.billing.models import Plan


class StoreSubscription(models.Model):
    """The fake store's own record, which the product learns of only by receipt or notification."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    # The counterpart of an Apple ID or a Google account.
    store_account = models.CharField(max_length=254, db_index=True)
    account_id = models.UUIDField()
    plan = models.CharField(max_length=16, choices=Plan)
    has_trial = models.BooleanField(default=False)
    # 0 while the purchase awaits approval.
    period_number = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(default=timezone.now)
    refunded_at = models.DateTimeField(null=True)
    will_renew = models.BooleanField(default=True)
    manage_url = models.TextField()
    updated_at = models.DateTimeField(auto_now=True)

    @property
    def is_trial(self) -> bool:
        return self.has_trial and self.period_number == 1

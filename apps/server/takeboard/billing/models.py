from datetime import datetime

from django.db import models
from django.utils import timezone

from takeboard.accounts.models import User


class Tier(models.TextChoices):
    FREE = "free"
    PRO = "pro"


class Plan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    # Granted by an operator.
    COMPLIMENTARY = "complimentary"


class EntitlementStatus(models.TextChoices):
    FREE = "free"
    TRIAL = "trial"
    PRO = "pro"
    LAPSED = "lapsed"


class Entitlement(models.Model):
    """What an account may use, derived from its purchases. A user who never had Pro has no row."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True)
    plan = models.CharField(max_length=13, choices=Plan, null=True)
    expires_at = models.DateTimeField(null=True)
    is_trial = models.BooleanField(default=False)
    trial_used = models.BooleanField(default=False)
    is_trial_eligible = models.BooleanField(default=True)
    will_renew = models.BooleanField(default=False)
    manage_url = models.TextField(blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    @property
    def tier(self) -> Tier:
        # Evaluated on every read, so expiry needs no scheduled job.
        return Tier.PRO if self.expires_at and self.expires_at > timezone.now() else Tier.FREE

    @property
    def status(self) -> EntitlementStatus:
        if self.tier == Tier.PRO:
            return EntitlementStatus.TRIAL if self.is_trial else EntitlementStatus.PRO
        return EntitlementStatus.LAPSED if self.expires_at else EntitlementStatus.FREE


class Subscription(models.Model):
    """Binds a store's subscription to one account."""

    id = models.CharField(primary_key=True, max_length=512)
    # Null until an account claims it, and after that account is deleted.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="subscriptions")


class Purchase(models.Model):
    """One billing period, in the latest state that the store has signed."""

    transaction_id = models.CharField(primary_key=True, max_length=512)
    subscription = models.ForeignKey(Subscription, models.CASCADE, related_name="purchases")
    plan = models.CharField(max_length=13, choices=Plan)
    is_trial = models.BooleanField(default=False)
    expires_at = models.DateTimeField()
    refunded_at = models.DateTimeField(null=True)
    will_renew = models.BooleanField(default=False)
    manage_url = models.TextField(blank=True)
    signed_at = models.DateTimeField()
    # Set by an operator. Nothing that the store sends clears it.
    revoked_at = models.DateTimeField(null=True)

    @property
    def ends_at(self) -> datetime:
        return min(time for time in (self.expires_at, self.refunded_at, self.revoked_at) if time)

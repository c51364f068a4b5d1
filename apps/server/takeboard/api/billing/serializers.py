from typing import Any

from rest_framework import serializers

from takeboard.billing.models import Entitlement, EntitlementStatus, Plan, Tier
from takeboard.projects.services import FREE_PROJECT_LIMIT


class EntitlementSerializer(serializers.Serializer[Entitlement]):
    tier = serializers.ChoiceField(Tier.choices)
    status = serializers.ChoiceField(EntitlementStatus.choices)
    plan = serializers.ChoiceField(Plan.choices, allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)
    will_renew = serializers.BooleanField()
    trial_used = serializers.BooleanField()
    is_trial_eligible = serializers.BooleanField()
    manage_url = serializers.CharField()
    free_project_limit = serializers.SerializerMethodField()

    def get_free_project_limit(self, entitlement: Entitlement) -> int:
        return FREE_PROJECT_LIMIT


class ReceiptSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField()

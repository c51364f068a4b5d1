"""Signs and verifies the fake store's receipts. A notification's body is a receipt too."""

from collections.abc import Mapping

from django.core import signing
from rest_framework import serializers

from takeboard.billing.models import Plan
from takeboard.billing.verifier import VerificationError, VerifiedPurchase

SIGNING_SALT = "dev.store"


class ReceiptSerializer(serializers.Serializer[VerifiedPurchase]):
    subscription_id = serializers.CharField()
    transaction_id = serializers.CharField()
    account_id = serializers.UUIDField(allow_null=True)
    plan = serializers.ChoiceField(Plan.choices)
    is_trial = serializers.BooleanField()
    expires_at = serializers.DateTimeField()
    refunded_at = serializers.DateTimeField(allow_null=True)
    will_renew = serializers.BooleanField()
    manage_url = serializers.CharField()
    signed_at = serializers.DateTimeField()


def sign_receipt(purchase: VerifiedPurchase) -> str:
    return signing.dumps(ReceiptSerializer(purchase).data, salt=SIGNING_SALT)


class FakePurchaseVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            serializer = ReceiptSerializer(data=signing.loads(receipt, salt=SIGNING_SALT))
        except signing.BadSignature as error:
            raise VerificationError("The receipt's signature does not match.") from error
        serializer.is_valid(raise_exception=True)
        return VerifiedPurchase(**serializer.validated_data)

    def verify_notification(self, *, body: bytes, headers: Mapping[str, str]) -> VerifiedPurchase:
        return self.verify_receipt(body.decode(errors="replace"))

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.auth.views import PublicView
from takeboard.api.authentication import get_user_id
from takeboard.api.billing.serializers import EntitlementSerializer, ReceiptSerializer
from takeboard.api.middleware import end_request_transaction
from takeboard.api.parsers import DEFAULT_MAX_BODY_BYTES
from takeboard.api.validation import validate_input
from takeboard.billing.receipts import apply_store_notification, submit_receipt
from takeboard.billing.services import get_entitlement
from takeboard.core.errors import TooLargeError


class EntitlementView(APIView):
    @extend_schema(responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(get_entitlement(get_user_id(request))).data)


class PurchaseListView(APIView):
    @extend_schema(request=ReceiptSerializer, responses=EntitlementSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(ReceiptSerializer, request.data)
        end_request_transaction(request)
        entitlement = submit_receipt(user_id=get_user_id(request), **values)
        return Response(EntitlementSerializer(entitlement).data)


class StoreNotificationView(PublicView):
    """Called by the store. The verifier authenticates it by a signature over the unparsed body."""

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        body = request.read(DEFAULT_MAX_BODY_BYTES + 1)
        if len(body) > DEFAULT_MAX_BODY_BYTES:
            raise TooLargeError("body_too_large", f"The request body exceeds {DEFAULT_MAX_BODY_BYTES} bytes.")
        end_request_transaction(request)
        apply_store_notification(body=body, headers=request.headers)
        return Response(status=status.HTTP_204_NO_CONTENT)

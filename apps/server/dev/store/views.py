"""The fake store's HTTP API, which the dev app's Billing and its panel call."""

from typing import Any

from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.html import format_html
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.store import services
from dev.store.models import StoreSubscription
from takeboard.api.auth.views import PublicView
from takeboard.api.validation import validate_input
from takeboard.billing.models import Plan
from takeboard.core.errors import NotFoundError

MANAGE_PAGE = """<!doctype html><meta name="viewport" content="width=device-width"><title>Test store</title>
<body style="font: 17px system-ui; margin: 32px"><h1>Test store</h1><p>Plan: {}. Renews: {}.</p>
<form method="post"><button>Cancel subscription</button></form>"""


class CheckoutSerializer(serializers.Serializer[Any]):
    account_id = serializers.UUIDField()
    offer_id = serializers.ChoiceField(list(services.PERIOD_DAYS))
    with_trial = serializers.BooleanField(default=False)
    is_pending = serializers.BooleanField(default=False)


class EventSerializer(serializers.Serializer[Any]):
    event = serializers.ChoiceField(services.EVENTS)


class OfferListView(PublicView):
    def get(self, request: Request, store_account: str) -> Response:
        trial_days = None if services.has_used_trial(store_account) else services.TRIAL_DAYS
        return Response(
            [
                {"id": Plan.MONTHLY, "period": "month", "price": 4.99, "currency": "USD", "trial_days": trial_days},
                {"id": Plan.YEARLY, "period": "year", "price": 39.99, "currency": "USD", "trial_days": None},
            ]
        )


class PurchaseView(PublicView):
    def get(self, request: Request, store_account: str) -> Response:
        return _respond_with_active_purchase(store_account)

    def post(self, request: Request, store_account: str) -> Response:
        """Take a payment. The server is not notified, so only the app's receipt can turn Pro on."""
        values = validate_input(CheckoutSerializer, request.data)
        services.create_subscription(
            store_account=store_account, store_url=request.build_absolute_uri("/dev/store"), **values
        )
        return _respond_with_active_purchase(store_account)


class EventView(PublicView):
    @transaction.atomic
    def post(self, request: Request, store_account: str) -> Response:
        subscription = services.get_latest_subscription(store_account)
        if subscription is None:
            raise NotFoundError("subscription_not_found", f"Store account {store_account} has no subscription.")
        services.apply_event(subscription, **validate_input(EventSerializer, request.data))
        return _respond_with_active_purchase(store_account)


def manage_subscription(request: HttpRequest, subscription_id: str) -> HttpResponse:
    subscription = get_object_or_404(StoreSubscription, id=subscription_id)
    if request.method == "POST":
        services.apply_event(subscription, "cancel")
    return HttpResponse(format_html(MANAGE_PAGE, subscription.plan, "yes" if subscription.will_renew else "no"))


def _respond_with_active_purchase(store_account: str) -> Response:
    subscription = services.get_active_subscription(store_account)
    if subscription is None:
        return Response({"purchase": None})
    return Response(
        {"purchase": {"receipt": services.create_receipt(subscription), "account_id": subscription.account_id}}
    )

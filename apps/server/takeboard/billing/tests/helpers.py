from dataclasses import replace
from datetime import timedelta

from rest_framework.test import APIClient

from dev.store.verifier import sign_receipt


def post_receipt(client, purchase):
    return client.post("/api/v1/purchases", {"receipt": sign_receipt(purchase)})


def post_notification(purchase):
    return APIClient().post("/api/v1/store-notifications", sign_receipt(purchase), content_type="text/plain")


def fetch_entitlement(client):
    return client.get("/api/v1/entitlement").json()


def sign_later(purchase, **changes):
    """Return the store's next record of the same period."""
    return replace(purchase, signed_at=purchase.signed_at + timedelta(seconds=1), **changes)

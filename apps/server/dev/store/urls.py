from django.urls import path

from dev.store.views import EventView, OfferListView, PurchaseView, manage_subscription

urlpatterns = [
    path("accounts/<store_account>/offers", OfferListView.as_view()),
    path("accounts/<store_account>/purchase", PurchaseView.as_view()),
    path("accounts/<store_account>/events", EventView.as_view()),
    path("subscriptions/<uuid:subscription_id>", manage_subscription),
]

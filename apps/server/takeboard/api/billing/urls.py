from django.urls import path

from takeboard.api.billing.views import EntitlementView, PurchaseListView, StoreNotificationView

urlpatterns = [
    path("entitlement", EntitlementView.as_view()),
    path("purchases", PurchaseListView.as_view()),
    path("store-notifications", StoreNotificationView.as_view()),
]

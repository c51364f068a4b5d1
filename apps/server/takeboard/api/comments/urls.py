from django.urls import path

from takeboard.api.comments.notification_views import DeviceTokenView, InboxView, MarkReadView
from takeboard.api.comments.views import CommentViewSet
from takeboard.api.sync.viewsets import build_row_routes

urlpatterns = [
    *build_row_routes("comments", CommentViewSet),
    path("notifications", InboxView.as_view()),
    path("notifications/read", MarkReadView.as_view()),
    path("me/device-token", DeviceTokenView.as_view()),
]

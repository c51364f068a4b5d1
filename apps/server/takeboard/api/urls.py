from django.urls import include, path, re_path

from takeboard.api.not_found import UnknownRouteView

RESOURCES = [
    "auth",
    "apple",
    "me",
    "billing",
    "projects",
    "members",
    "scenes",
    "shots",
    "images",
    "schedule",
    "comments",
    "sharing",
    "imports",
    "batch",
]

urlpatterns = [
    *(path("", include(f"takeboard.api.{resource}.urls")) for resource in RESOURCES),
    re_path("", UnknownRouteView.as_view()),
]

from django.urls import include, path

RESOURCES = [
    "auth",
    "apple",
    "me",
    "profiles",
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
]

urlpatterns = [path("", include(f"takeboard.api.{resource}.urls")) for resource in RESOURCES]

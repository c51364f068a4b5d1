from django.urls import path

from takeboard.api.shots.views import ShotNumbersView, ShotViewSet
from takeboard.api.sync.viewsets import build_row_routes

urlpatterns = [
    *build_row_routes("shots", ShotViewSet),
    path("projects/<uuid:project_id>/shot-numbers", ShotNumbersView.as_view()),
]

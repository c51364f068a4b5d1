from django.urls import path

from takeboard.api.schedule.lookup_views import ForecastView, PlaceListView, TimeZoneListView
from takeboard.api.schedule.views import CallSheetViewSet, CrewCallViewSet, ShootDayViewSet
from takeboard.api.sync.viewsets import build_row_routes

urlpatterns = [
    *build_row_routes("shoot-days", ShootDayViewSet),
    *build_row_routes("call-sheets", CallSheetViewSet),
    *build_row_routes("crew-calls", CrewCallViewSet),
    path("forecast", ForecastView.as_view()),
    path("places", PlaceListView.as_view()),
    path("time-zones", TimeZoneListView.as_view()),
]

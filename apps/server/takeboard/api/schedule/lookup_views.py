"""Reads that belong to no project."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_request_language
from takeboard.api.middleware import end_request_transaction
from takeboard.api.schedule.lookup_serializers import (
    ForecastQuerySerializer,
    ForecastSerializer,
    PlaceQuerySerializer,
    PlaceSerializer,
    TimeZoneListSerializer,
)
from takeboard.api.validation import validate_input
from takeboard.schedule.forecasts import get_forecast
from takeboard.schedule.places.search import search_places
from takeboard.schedule.time_zones import get_time_zones


class ForecastView(APIView):
    @extend_schema(parameters=[ForecastQuerySerializer], responses=ForecastSerializer)
    def get(self, request: Request) -> Response:
        values = validate_input(ForecastQuerySerializer, request.query_params)
        end_request_transaction(request)
        return Response(ForecastSerializer(get_forecast(**values)).data)


class PlaceListView(APIView):
    @extend_schema(parameters=[PlaceQuerySerializer], responses=PlaceSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(PlaceQuerySerializer, request.query_params)["query"]
        places = search_places(query=query, language=get_request_language(request))
        return Response(PlaceSerializer(places, many=True).data)


class TimeZoneListView(APIView):
    @extend_schema(responses=TimeZoneListSerializer)
    def get(self, request: Request) -> Response:
        return Response(TimeZoneListSerializer({"time_zones": sorted(get_time_zones())}).data)

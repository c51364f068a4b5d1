from typing import Any

from rest_framework import serializers

from takeboard.api.schedule.fields import LAT_OPTIONS, LNG_OPTIONS, validate_date, validate_time_zone
from takeboard.schedule.forecasts import WeatherStatus
from takeboard.schedule.models import DayType
from takeboard.schedule.weather import WeatherSummary


class ForecastQuerySerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(**LAT_OPTIONS)
    lng = serializers.FloatField(**LNG_OPTIONS)
    date = serializers.DateField(validators=[validate_date])
    timeZone = serializers.CharField(  # noqa: N815 - query parameters keep their case
        source="time_zone",
        required=False,
        allow_blank=True,
        validators=[validate_time_zone],
        help_text="Looked up from the location when absent or blank",
    )


class DailyWeatherSerializer(serializers.Serializer[Any]):
    summary = serializers.ChoiceField(WeatherSummary.choices)
    temp_min_c = serializers.FloatField()
    temp_max_c = serializers.FloatField()


class ForecastSerializer(serializers.Serializer[Any]):
    time_zone = serializers.CharField()
    sunrise = serializers.TimeField(allow_null=True)
    sunset = serializers.TimeField(allow_null=True)
    day_type = serializers.ChoiceField(DayType.choices)
    status = serializers.ChoiceField(WeatherStatus.choices)
    weather = DailyWeatherSerializer(allow_null=True)
    fetched_at = serializers.DateTimeField()


class PlaceQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=100)


class PlaceSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    nearest_city = serializers.CharField(allow_null=True)
    country = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class TimeZoneListSerializer(serializers.Serializer[Any]):
    time_zones = serializers.ListField(child=serializers.CharField())

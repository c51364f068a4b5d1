import datetime as dt
import logging
from dataclasses import dataclass

from django.conf import settings
from django.db import models
from django.utils import timezone
from django.utils.module_loading import import_string

from takeboard.schedule.models import DayType
from takeboard.schedule.sun import compute_sun_times
from takeboard.schedule.time_zones import find_time_zone
from takeboard.schedule.weather import DailyWeather, Weather, WeatherError

logger = logging.getLogger(__name__)


class WeatherStatus(models.TextChoices):
    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"
    FAILED = "failed"
    NOT_CONFIGURED = "not_configured"


@dataclass(frozen=True)
class Forecast:
    time_zone: str
    sunrise: dt.time | None
    sunset: dt.time | None
    day_type: DayType
    status: WeatherStatus
    weather: DailyWeather | None
    fetched_at: dt.datetime


def get_forecast(*, lat: float, lng: float, date: dt.date, time_zone: str = "") -> Forecast:
    """Return the sun times, which need no provider, and the weather if there is any.

    An empty `time_zone` is looked up from `lat` and `lng`.
    """
    time_zone = time_zone or find_time_zone(lat=lat, lng=lng)
    sun_times = compute_sun_times(lat=lat, lng=lng, date=date, time_zone=time_zone)
    status, weather = _fetch_weather(lat, lng, date)
    return Forecast(time_zone, sun_times.sunrise, sun_times.sunset, sun_times.day_type, status, weather, timezone.now())


def _fetch_weather(lat: float, lng: float, date: dt.date) -> tuple[WeatherStatus, DailyWeather | None]:
    if not settings.WEATHER_BACKEND:
        return WeatherStatus.NOT_CONFIGURED, None

    backend: Weather = import_string(settings.WEATHER_BACKEND)()
    try:
        weather = backend.forecast(lat, lng, date)
    except WeatherError:
        logger.exception("WEATHER_BACKEND failed for date=%s", date)
        return WeatherStatus.FAILED, None
    return WeatherStatus.AVAILABLE if weather else WeatherStatus.UNAVAILABLE, weather

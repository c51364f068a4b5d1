import datetime as dt
from dataclasses import dataclass
from typing import Protocol

from django.db import models


class WeatherSummary(models.TextChoices):
    """Codes, so that each member reads the forecast in their own language."""

    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    OVERCAST = "overcast"
    FOG = "fog"
    SHOWERS = "showers"
    RAIN = "rain"
    THUNDERSTORM = "thunderstorm"
    SNOW = "snow"
    WINDY = "windy"


@dataclass(frozen=True)
class DailyWeather:
    summary: WeatherSummary
    temp_min_c: float
    temp_max_c: float


class WeatherError(Exception):
    """The provider failed or timed out. A later request may succeed."""


class Weather(Protocol):
    """A weather provider. The `WEATHER_BACKEND` setting names its class."""

    def forecast(self, lat: float, lng: float, date: dt.date) -> DailyWeather | None:
        """Return the weather on the local `date`, or None outside the forecast window.

        Raises `WeatherError` when the provider fails.
        """

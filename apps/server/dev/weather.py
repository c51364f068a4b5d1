import datetime as dt
import math
import random
from zoneinfo import ZoneInfo

from django.utils import timezone

from takeboard.schedule.time_zones import find_time_zone
from takeboard.schedule.weather import DailyWeather, WeatherSummary

FORECAST_WINDOW_DAYS = 10
NORTHERN_WARMEST_DAY_OF_YEAR = 200
SUMMARY_WEIGHTS = {
    WeatherSummary.CLEAR: 3,
    WeatherSummary.PARTLY_CLOUDY: 4,
    WeatherSummary.OVERCAST: 2,
    WeatherSummary.SHOWERS: 2,
    WeatherSummary.RAIN: 1,
}


class FakeWeather:
    """Invents weather that suits the latitude and season, and is stable for a place and date."""

    def forecast(self, lat: float, lng: float, date: dt.date) -> DailyWeather | None:
        today = timezone.localdate(timezone=ZoneInfo(find_time_zone(lat=lat, lng=lng)))
        if not 0 <= (date - today).days < FORECAST_WINDOW_DAYS:
            return None

        generator = random.Random(f"{lat:.1f},{lng:.1f},{date}")
        days_from_warmest = date.timetuple().tm_yday - NORTHERN_WARMEST_DAY_OF_YEAR
        season = math.cos(math.tau * days_from_warmest / 365)
        mean_c = 29 - 0.35 * abs(lat) + 0.15 * lat * season + generator.uniform(-2, 2)
        [summary] = generator.choices(list(SUMMARY_WEIGHTS), list(SUMMARY_WEIGHTS.values()))
        return DailyWeather(summary, round(mean_c) - 3, round(mean_c) + 3)

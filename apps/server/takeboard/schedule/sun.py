import datetime as dt
from collections.abc import Callable
from dataclasses import dataclass
from zoneinfo import ZoneInfo

import ephem

from takeboard.schedule.models import DayType

# The US Naval Observatory's convention: 34 arcminutes of refraction, with ephem's own model off.
HORIZON = "-0:34"


@dataclass(frozen=True)
class SunTimes:
    """Wall-clock times. The first and last days of a polar day have only one of the two."""

    sunrise: dt.time | None
    sunset: dt.time | None
    day_type: DayType


def compute_sun_times(*, lat: float, lng: float, date: dt.date, time_zone: str) -> SunTimes:
    """Return the rising before and the setting after the sun's transit on `date`.

    The setting can fall after midnight, in which case `sunset` is less than `sunrise`.
    """
    zone = ZoneInfo(time_zone)
    sun = ephem.Sun()
    observer = ephem.Observer()
    observer.lat, observer.lon = str(lat), str(lng)
    observer.pressure = 0
    observer.horizon = HORIZON
    local_midnight = dt.datetime.combine(date, dt.time(), zone)
    observer.date = observer.next_transit(sun, start=local_midnight.astimezone(dt.UTC))

    sunrise = _find_event_time(observer.previous_rising, zone)
    sunset = _find_event_time(observer.next_setting, zone)
    if sunrise is not None or sunset is not None:
        return SunTimes(sunrise, sunset, DayType.NORMAL)

    sun.compute(observer)
    is_sun_up = sun.alt + sun.radius > observer.horizon
    return SunTimes(None, None, DayType.POLAR_DAY if is_sun_up else DayType.POLAR_NIGHT)


def _find_event_time(find_event: Callable[[ephem.Sun], ephem.Date], zone: ZoneInfo) -> dt.time | None:
    try:
        instant: dt.datetime = ephem.to_timezone(find_event(ephem.Sun()), zone)
    except ephem.CircumpolarError:
        return None
    return (instant + dt.timedelta(seconds=30)).time().replace(second=0, microsecond=0)

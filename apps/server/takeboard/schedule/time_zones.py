from functools import cache
from zoneinfo import available_timezones

from tzfpy import get_tz

# Crews in Xinjiang work by Beijing time, although the region has a zone of its own.
WORKING_TIME_ZONES = {"Asia/Urumqi": "Asia/Shanghai"}


def find_time_zone(*, lat: float, lng: float) -> str:
    """Return the IANA name of the time zone that a crew at `lat`, `lng` works by."""
    time_zone = get_tz(lng, lat)
    return WORKING_TIME_ZONES.get(time_zone, time_zone) if time_zone in get_time_zones() else "UTC"


@cache
def get_time_zones() -> frozenset[str]:
    """Return the IANA names of the form Area/Location, and UTC."""
    return frozenset(name for name in available_timezones() if "/" in name) | {"UTC"}

import datetime as dt
import math
from typing import Any

from rest_framework import serializers

from takeboard.schedule.time_zones import get_time_zones

MIN_DATE = dt.date(1900, 1, 1)
MAX_DATE = dt.date(2099, 12, 31)


def validate_date(date: dt.date) -> None:
    if not MIN_DATE <= date <= MAX_DATE:
        raise serializers.ValidationError(f"date must be from {MIN_DATE} to {MAX_DATE}.")


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in get_time_zones():
        raise serializers.ValidationError("timeZone must be an IANA name, such as Asia/Shanghai.")


def validate_finite(value: float) -> None:
    """NaN passes every minimum and maximum."""
    if not math.isfinite(value):
        raise serializers.ValidationError("The value must be a finite number.")


def build_range_options(min_value: float, max_value: float) -> dict[str, Any]:
    return {"min_value": min_value, "max_value": max_value, "validators": [validate_finite]}


LAT_OPTIONS = build_range_options(-90, 90)
LNG_OPTIONS = build_range_options(-180, 180)
TEMPERATURE_OPTIONS = build_range_options(-90, 60)

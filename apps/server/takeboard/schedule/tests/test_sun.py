import csv
import datetime as dt
from pathlib import Path

import pytest

from takeboard.schedule.models import DayType
from takeboard.schedule.sun import compute_sun_times
from takeboard.schedule.time_zones import find_time_zone

REFERENCE_ROWS = list(csv.DictReader((Path(__file__).parent / "data/sun-reference.csv").read_text().splitlines()))
LONGYEARBYEN = {"lat": 78.22, "lng": 15.63, "time_zone": "Arctic/Longyearbyen"}


def count_minutes(time):
    return time and time.hour * 60 + time.minute


def get_expected_minutes(text):
    return pytest.approx(count_minutes(dt.time.fromisoformat(text)), abs=2) if text else None


@pytest.mark.parametrize("row", REFERENCE_ROWS, ids=lambda row: f"{row['place_name']}-{row['local_date']}")
def test_sun_times_are_within_two_minutes_of_the_reference(row):
    location = {"lat": float(row["latitude"]), "lng": float(row["longitude"])}

    sun_times = compute_sun_times(
        **location,
        date=dt.date.fromisoformat(row["local_date"]),
        time_zone=find_time_zone(**location),
    )

    assert count_minutes(sun_times.sunrise) == get_expected_minutes(row["sunrise_local"])
    assert count_minutes(sun_times.sunset) == get_expected_minutes(row["sunset_local"])
    assert sun_times.day_type == DayType[row["day_type"].upper()]


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(30.67, 104.07), (28.65, 77.23), (23.71, 90.41), (64.14, -21.9), (1.87, -157.43)],
    ids=["Chengdu", "Delhi", "Dhaka", "Reykjavik", "Kiritimati"],
)
def test_every_day_of_the_year_has_both_times_outside_the_polar_circles(lat, lng):
    time_zone = find_time_zone(lat=lat, lng=lng)
    dates = [dt.date(2028, 1, 1) + dt.timedelta(days=index) for index in range(366)]

    results = [compute_sun_times(lat=lat, lng=lng, date=date, time_zone=time_zone) for date in dates]

    assert all(result.sunrise and result.sunset for result in results)


def test_sunset_after_midnight_belongs_to_the_day_of_its_sunrise():
    sun_times = compute_sun_times(lat=64.14, lng=-21.9, date=dt.date(2027, 6, 21), time_zone="Atlantic/Reykjavik")

    assert dt.time(0, 0) < sun_times.sunset < dt.time(0, 10)


def test_polar_night_has_no_times():
    sun_times = compute_sun_times(**LONGYEARBYEN, date=dt.date(2027, 12, 21))

    assert (sun_times.sunrise, sun_times.sunset) == (None, None)
    assert sun_times.day_type == DayType.POLAR_NIGHT


def test_polar_day_and_night_fall_in_their_own_seasons():
    dates = [dt.date(2027, 1, 1) + dt.timedelta(days=index) for index in range(365)]
    day_types = {date: compute_sun_times(**LONGYEARBYEN, date=date).day_type for date in dates}

    def get_months(day_type):
        return {date.month for date in dates if day_types[date] == day_type}

    assert get_months(DayType.POLAR_DAY) == {4, 5, 6, 7, 8}
    assert get_months(DayType.POLAR_NIGHT) == {10, 11, 12, 1, 2}

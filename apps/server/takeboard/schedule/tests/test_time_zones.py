import pytest

from takeboard.schedule.time_zones import find_time_zone


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (-36.83, 174.8, "Pacific/Auckland"),
        (34.05, -118.24, "America/Los_Angeles"),
        (0, -30, "Etc/GMT+2"),
    ],
)
def test_time_zone_comes_from_the_location(lat, lng, expected):
    assert find_time_zone(lat=lat, lng=lng) == expected


def test_xinjiang_uses_beijing_time():
    assert find_time_zone(lat=43.8, lng=87.6) == "Asia/Shanghai"

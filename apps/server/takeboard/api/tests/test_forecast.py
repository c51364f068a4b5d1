import pytest

from takeboard.schedule.weather import DailyWeather, WeatherError, WeatherSummary

KASHGAR = {"lat": 39.47, "lng": 75.99, "date": "2020-12-21"}


class SnowWeather:
    def forecast(self, lat, lng, date):
        return DailyWeather(WeatherSummary.SNOW, temp_min_c=-8, temp_max_c=1.5)


class UnavailableWeather:
    def forecast(self, lat, lng, date):
        return None


class FailingWeather:
    def forecast(self, lat, lng, date):
        raise WeatherError


def get_forecast(client, **overrides):
    return client.get("/api/v1/forecast", {**KASHGAR, **overrides})


def test_forecast_has_the_provider_weather(user_client, settings):
    settings.WEATHER_BACKEND = f"{__name__}.SnowWeather"

    forecast = get_forecast(user_client).json()

    assert forecast["status"] == "available"
    assert forecast["weather"] == {"summary": "snow", "tempMinC": -8, "tempMaxC": 1.5}


@pytest.mark.parametrize(
    ("backend", "expected_status"),
    [
        (f"{__name__}.UnavailableWeather", "unavailable"),
        (f"{__name__}.FailingWeather", "failed"),
        (None, "not_configured"),
    ],
)
def test_sun_times_need_no_weather(user_client, settings, backend, expected_status):
    settings.WEATHER_BACKEND = backend

    forecast = get_forecast(user_client).json()

    assert (forecast["status"], forecast["weather"]) == (expected_status, None)
    assert (forecast["timeZone"], forecast["sunrise"], forecast["sunset"]) == ("Asia/Shanghai", "10:13", "19:36")


def test_sun_times_follow_the_given_time_zone(user_client):
    assert get_forecast(user_client, timeZone="Asia/Urumqi").json()["sunrise"] == "08:13"


@pytest.mark.parametrize(
    "overrides",
    [{"lat": 90, "lng": 180}, {"lat": -90, "lng": -180}, {"lat": 1e-7}, {"date": "1900-01-01"}, {"timeZone": ""}],
    ids=str,
)
def test_boundary_value_is_accepted(user_client, overrides):
    assert get_forecast(user_client, **overrides).status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"lat": 91}, {"lat": "nan"}, {"date": "9999-12-31"}, {"timeZone": "Mars/Olympus"}], ids=str
)
def test_invalid_parameter_is_refused(user_client, overrides):
    assert get_forecast(user_client, **overrides).status_code == 400


def test_forecast_needs_a_session(anonymous_client):
    assert get_forecast(anonymous_client).status_code == 401


def test_time_zones_are_listed(user_client):
    time_zones = user_client.get("/api/v1/time-zones").json()["timeZones"]

    assert {"Asia/Shanghai", "Asia/Urumqi", "UTC"} <= set(time_zones)

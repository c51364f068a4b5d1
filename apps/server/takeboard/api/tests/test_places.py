from io import StringIO

import pytest
from django.core.management import call_command

from takeboard.schedule.models import Place
from takeboard.schedule.places.loading import load_places, read_geonames

PLACE_NAMES = {"Hengdian", "Hangzhou", "Taipei", "Zürich", "Yiwu", "Wuhan", "Paris", "Parish", "Bath", "Bathinda"}


@pytest.fixture(scope="module")
def cities():
    return [city for city in read_geonames() if city["name"] in PLACE_NAMES]


@pytest.fixture
def search_places(user_client, cities):
    load_places(cities)

    def get_places(query, language="en"):
        return user_client.get("/api/v1/places", {"query": query}, headers={"Accept-Language": language}).json()

    return get_places


@pytest.mark.parametrize(
    ("query", "language", "expected"),
    [
        ("杭州", "zh-Hans", "杭州"),
        ("杭", "en", "杭州"),
        ("hang zh", "en", "Hangzhou"),
        ("台北", "zh-Hans", "台北"),
        ("臺北", "zh-Hant", "台北"),
        ("橫店", "zh-Hant", "横店"),
        ("Zurich", "en", "Zürich"),
        ("Zürich", "en", "Zürich"),
        ("ＺＵＥＲＩＣＨ", "en", "Zürich"),
    ],
)
def test_place_is_found_by_any_spelling(search_places, query, language, expected):
    assert search_places(query, language)[0]["name"] == expected


def test_towns_of_one_name_are_distinguished_by_their_nearest_city(search_places):
    labels = {(place["name"], place["nearestCity"], place["country"]) for place in search_places("横店", "zh-Hans")}

    assert labels == {("横店", "义乌", "中国"), ("横店", "武汉", "中国")}


def test_larger_place_ranks_first(search_places):
    assert search_places("Paris")[0]["country"] == "France"


def test_exact_match_ranks_above_a_larger_prefix_match(search_places):
    assert search_places("Bath")[0]["country"] == "United Kingdom"


@pytest.mark.parametrize("query", ["%", "_", "Atlantis"])
def test_query_without_a_match_finds_nothing(search_places, query):
    assert search_places(query) == []


def test_oversized_query_is_refused(user_client):
    assert user_client.get("/api/v1/places", {"query": "a" * 101}).status_code == 400


def test_loader_skips_a_filled_table(db, cities):
    load_places(cities)

    call_command("load_places", stdout=StringIO())

    assert Place.objects.count() == len(cities)

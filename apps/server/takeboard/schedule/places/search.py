import math
import sys
from dataclasses import dataclass

from babel import Locale
from django.db.models import Case, ExpressionWrapper, F, FloatField, Max, OuterRef, QuerySet, Subquery, Value, When
from django.db.models.functions import Cos, Ln, Radians

from takeboard.schedule.models import MIN_CITY_POPULATION, Place, PlaceName
from takeboard.schedule.places.names import create_search_key, is_han_name

MAX_RESULT_COUNT = 12
MAX_CITY_DISTANCE_DEGREES = 1.5

# A score is the logarithm of the population, so each bonus multiplies the population.
EXACT_MATCH_BONUS = math.log(100)
MAIN_NAME_BONUS = math.log(100)
# GeoNames gives many towns a population of 0.
POPULATION_OFFSET = 1000


@dataclass(frozen=True)
class PlaceResult:
    id: int
    name: str
    nearest_city: str | None
    country: str
    lat: float
    lng: float


def search_places(*, query: str, language: str) -> list[PlaceResult]:
    """Return the places with a name that starts with `query`, named in `language`."""
    key = create_search_key(query)
    if not key:
        return []

    place_ids = _rank_place_ids(key)
    places = Place.objects.annotate(city_id=Subquery(_select_nearest_city_id())).in_bulk(place_ids)
    cities = Place.objects.in_bulk({place.city_id for place in places.values()})
    countries = Locale.parse(language, sep="-").territories
    name_language = "zh-Hans" if language == "en" and is_han_name(key) else language

    results = []
    for place in (places[place_id] for place_id in place_ids):
        city = cities.get(place.city_id) if place.population < MIN_CITY_POPULATION else None
        results.append(
            PlaceResult(
                id=place.id,
                name=place.get_name(name_language),
                nearest_city=city.get_name(name_language) if city else None,
                country=countries.get(place.country_code, place.country_code),
                lat=place.lat,
                lng=place.lng,
            )
        )
    return results


def _rank_place_ids(key: str) -> list[int]:
    score = (
        Ln(F("place__population") + POPULATION_OFFSET, output_field=FloatField())
        + Case(When(key=key, then=Value(EXACT_MATCH_BONUS)), default=Value(0.0))
        + Case(When(is_main=True, then=Value(MAIN_NAME_BONUS)), default=Value(0.0))
    )
    # Unlike LIKE, a range is leakproof, so it can use the index under row-level security.
    matches = PlaceName.objects.filter(key__gte=key, key__lt=key + chr(sys.maxunicode))
    ranked = matches.values("place_id").annotate(score=Max(score)).order_by("-score", "place_id")
    return [row["place_id"] for row in ranked[:MAX_RESULT_COUNT]]


def _select_nearest_city_id() -> QuerySet[Place, int]:
    north_south = F("lat") - OuterRef("lat")
    east_west = (F("lng") - OuterRef("lng")) * Cos(Radians("lat"))
    squared_distance = ExpressionWrapper(north_south**2 + east_west**2, FloatField())
    return (
        Place.objects.alias(squared_distance=squared_distance)
        .filter(
            population__gte=MIN_CITY_POPULATION,
            country_code=OuterRef("country_code"),
            squared_distance__lt=MAX_CITY_DISTANCE_DEGREES**2,
        )
        .order_by("squared_distance")
        .values_list("id", flat=True)[:1]
    )

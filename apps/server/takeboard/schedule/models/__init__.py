from takeboard.schedule.models.days import CallSheet, CrewCall, DayType, ShootDay
from takeboard.schedule.models.places import MIN_CITY_POPULATION, Place, PlaceName

__all__ = ["MIN_CITY_POPULATION", "CallSheet", "CrewCall", "DayType", "Place", "PlaceName", "ShootDay"]

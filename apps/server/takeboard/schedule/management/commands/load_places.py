from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand

from takeboard.schedule.models import Place
from takeboard.schedule.places.loading import load_places, read_geonames


class Command(BaseCommand):
    help = "Load the GeoNames places that place search reads. Does nothing once they are loaded."
    # The checks import every view, which doubles the time of a run that has nothing to do.
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reload", action="store_true", help="replace the loaded places")

    def handle(self, *args: Any, reload: bool, **options: Any) -> None:
        if Place.objects.exists() and not reload:
            return
        cities = read_geonames()
        load_places(cities)
        self.stdout.write(f"Loaded {len(cities):,} places.")

from django.db import models

# A place of this size needs no other label, and labels the smaller places around it.
MIN_CITY_POPULATION = 250_000


class Place(models.Model):
    """A populated place from GeoNames, whose `geonameid` is the primary key."""

    id = models.IntegerField(primary_key=True)
    name = models.TextField()
    name_hans = models.TextField()
    name_hant = models.TextField()
    country_code = models.CharField(max_length=2)
    lat = models.FloatField()
    lng = models.FloatField()
    population = models.IntegerField()

    class Meta:
        indexes = (
            models.Index(
                name="place_city_idx",
                fields=["country_code"],
                condition=models.Q(population__gte=MIN_CITY_POPULATION),
            ),
        )

    def __str__(self) -> str:
        return self.name

    def get_name(self, language: str) -> str:
        if language == "zh-Hans":
            return self.name_hans or self.name_hant or self.name
        if language == "zh-Hant":
            return self.name_hant or self.name_hans or self.name
        return self.name


class PlaceName(models.Model):
    """The search index: one row for each search key of a place."""

    pk = models.CompositePrimaryKey("key", "place_id")
    key = models.TextField(db_collation="C")
    # Only `load_places` writes these tables. A constraint and an index would slow it down.
    place = models.ForeignKey(Place, models.DO_NOTHING, db_constraint=False, db_index=False)
    is_main = models.BooleanField()

    def __str__(self) -> str:
        return self.key

from datetime import time
from typing import Self

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from takeboard.core.constraints import check_range
from takeboard.projects.models import EditableModel, OrderedRow, ProjectRow

DEFAULT_CALL_TIME = time(8, 0)


class DayType(models.TextChoices):
    NORMAL = "normal"
    POLAR_DAY = "polarDay"
    POLAR_NIGHT = "polarNight"


class ShootDay(OrderedRow, EditableModel):
    date = models.DateField(null=True, blank=True)
    label = models.CharField(max_length=80, blank=True, default="")


class CallSheet(ProjectRow, EditableModel):
    """Its `id` equals `shoot_day_id`, so that two offline devices create one sheet. Times are wall-clock values."""

    shoot_day = models.OneToOneField(ShootDay, models.CASCADE, related_name="call_sheet")
    place_name = models.CharField(max_length=200, blank=True, default="")
    lat = models.FloatField(null=True, blank=True, validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(null=True, blank=True, validators=[MinValueValidator(-180), MaxValueValidator(180)])
    time_zone = models.CharField(max_length=64, blank=True, default="")
    general_call = models.TimeField(default=DEFAULT_CALL_TIME)
    weather_summary = models.CharField(max_length=200, blank=True, default="")
    temp_min_c = models.FloatField(null=True, blank=True)
    temp_max_c = models.FloatField(null=True, blank=True)
    is_weather_manual = models.BooleanField(default=False)
    weather_fetched_at = models.DateTimeField(null=True, blank=True)
    # The date and location that the weather is for.
    weather_key = models.CharField(max_length=160, blank=True, default="")
    # The date, location and time zone that the sun times are for.
    sun_key = models.CharField(max_length=160, blank=True, default="")
    sunrise = models.TimeField(null=True, blank=True)
    sunset = models.TimeField(null=True, blank=True)
    day_type = models.CharField(max_length=10, choices=DayType, null=True, blank=True)
    notes = models.CharField(max_length=2000, blank=True, default="")

    class Meta(ProjectRow.Meta):
        constraints = [
            models.CheckConstraint(name="callsheet_id_is_day_id", condition=models.Q(id=models.F("shoot_day"))),
            check_range("lat", -90, 90),
            check_range("lng", -180, 180),
        ]


class CrewCall(OrderedRow, EditableModel):
    call_sheet = models.ForeignKey(CallSheet, models.CASCADE, related_name="crew_calls")
    name = models.CharField(max_length=80, blank=True, default="")
    role = models.CharField(max_length=80, blank=True, default="")
    phone = models.CharField(max_length=40, blank=True, default="")
    call_time = models.TimeField(default=DEFAULT_CALL_TIME)

    def get_siblings(self) -> models.QuerySet[Self]:
        return super().get_siblings().filter(call_sheet_id=self.call_sheet_id)

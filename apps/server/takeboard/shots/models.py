from decimal import Decimal
from typing import Self

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Collate

from takeboard.accounts.models import User
from takeboard.core.constraints import check_choices, check_range
from takeboard.core.triggers import deny_update
from takeboard.projects.models import EditableModel, OrderedRow
from takeboard.schedule.models import ShootDay

MAX_SHOT_COUNT = 5000
MAX_SCENE_COUNT = 500
MAX_IMAGE_COUNT = 6
MAX_TAKES = 99
MAX_SHOT_NUMBER_LENGTH = 12
# At most 6 leading digits, so that every number derived from this one fits the column.
SHOT_NUMBER_PATTERN = r"^(?![0-9]{7})"
MIN_FOCAL_LENGTH_MM, MAX_FOCAL_LENGTH_MM = 8, 800
MIN_DURATION_SEC, MAX_DURATION_SEC = Decimal("0.5"), Decimal("600")
TRACKING_COLUMNS = "{status,takes,updated_at,updated_by_id,field_edited_at}"
# A query must repeat these expressions exactly to use their indexes.
NUMBER_INTEGER = models.Func(
    "number",
    template="coalesce(substring(%(expressions)s FROM '^[0-9]+')::bigint, 0)",
    output_field=models.BigIntegerField(),
)
NUMBER_IN_CODE_POINT_ORDER = Collate("number", "C")


class TimeOfDay(models.TextChoices):
    DAY = "day"
    NIGHT = "night"
    DAWN = "dawn"
    DUSK = "dusk"


class ShotSize(models.TextChoices):
    ECU = "ECU"
    CU = "CU"
    MCU = "MCU"
    MS = "MS"
    MLS = "MLS"
    LS = "LS"
    ELS = "ELS"
    INSERT = "INSERT"


class Movement(models.TextChoices):
    STATIC = "static"
    PAN = "pan"
    TILT = "tilt"
    DOLLY = "dolly"
    TRUCK = "truck"
    ZOOM = "zoom"
    HANDHELD = "handheld"
    GIMBAL = "gimbal"
    CRANE = "crane"
    OTHER = "other"


class ShotStatus(models.TextChoices):
    DRAFT = "draft"
    READY = "ready"
    SHOT = "shot"
    DROPPED = "dropped"


class Scene(OrderedRow, EditableModel):
    number = models.CharField(max_length=12, blank=True, default="")
    name = models.CharField(max_length=80, blank=True, default="")
    location_note = models.CharField(max_length=200, blank=True, default="")
    time_of_day = models.CharField(max_length=5, choices=TimeOfDay, default=TimeOfDay.DAY)
    shoot_day = models.ForeignKey(ShootDay, models.SET_NULL, null=True, blank=True, related_name="scenes")

    class Meta(OrderedRow.Meta):
        constraints = [check_choices("time_of_day", TimeOfDay)]


class Shot(OrderedRow, EditableModel):
    scene = models.ForeignKey(Scene, models.SET_NULL, null=True, blank=True, related_name="shots")
    # Null while the project's numbers are unlocked; the position in story order is the number then.
    number = models.CharField(max_length=MAX_SHOT_NUMBER_LENGTH, null=True, blank=True)
    content = models.CharField(max_length=500, blank=True, default="")
    shot_size = models.CharField(max_length=6, choices=ShotSize, default=ShotSize.MS)
    movement = models.CharField(max_length=8, choices=Movement, default=Movement.STATIC)
    focal_length_mm = models.SmallIntegerField(
        null=True,
        blank=True,
        validators=[MinValueValidator(MIN_FOCAL_LENGTH_MM), MaxValueValidator(MAX_FOCAL_LENGTH_MM)],
    )
    dialogue = models.CharField(max_length=1000, blank=True, default="")
    duration_sec = models.DecimalField(
        max_digits=4,
        decimal_places=1,
        default=Decimal("3.0"),
        validators=[MinValueValidator(MIN_DURATION_SEC), MaxValueValidator(MAX_DURATION_SEC)],
    )
    notes = models.CharField(max_length=2000, blank=True, default="")
    status = models.CharField(max_length=7, choices=ShotStatus, default=ShotStatus.DRAFT)
    takes = models.SmallIntegerField(default=0, validators=[MinValueValidator(0), MaxValueValidator(MAX_TAKES)])
    # No foreign key constraint: deleting an account rewrites no shot.
    updated_by = models.ForeignKey(
        User, models.DO_NOTHING, null=True, blank=True, db_constraint=False, db_index=False, related_name="+"
    )

    class Meta(OrderedRow.Meta):
        indexes = [
            *OrderedRow.Meta.indexes,
            models.Index(fields=["project", "sort_index"], name="shot_order"),
            models.Index("project", NUMBER_INTEGER, name="shot_number_integer"),
            models.Index("project", NUMBER_IN_CODE_POINT_ORDER, name="shot_number"),
        ]
        constraints = [
            check_choices("shot_size", ShotSize),
            check_choices("movement", Movement),
            check_choices("status", ShotStatus),
            check_range("focal_length_mm", MIN_FOCAL_LENGTH_MM, MAX_FOCAL_LENGTH_MM),
            check_range("duration_sec", MIN_DURATION_SEC, MAX_DURATION_SEC),
            check_range("takes", 0, MAX_TAKES),
        ]
        triggers = [
            *OrderedRow.Meta.triggers,
            deny_update(
                "limit_status_role",
                condition=f"""
                    OLD.project_id IN (SELECT get_project_ids('{{status}}'))
                    AND to_jsonb(NEW) - '{TRACKING_COLUMNS}'::text[] <> to_jsonb(OLD) - '{TRACKING_COLUMNS}'::text[]
                """,
                message="The status role changes only status and takes",
            ),
        ]


class ReferenceImage(OrderedRow):
    shot = models.ForeignKey(Shot, models.CASCADE, related_name="images")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    file = models.FileField(max_length=200)
    thumbnail = models.FileField(max_length=200)

    def get_siblings(self) -> models.QuerySet[Self]:
        return super().get_siblings().filter(shot_id=self.shot_id)

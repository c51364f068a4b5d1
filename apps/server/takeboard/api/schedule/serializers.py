from typing import Any

from rest_framework import serializers

from takeboard.api.schedule.fields import (
    LAT_OPTIONS,
    LNG_OPTIONS,
    TEMPERATURE_OPTIONS,
    validate_date,
    validate_time_zone,
)
from takeboard.api.schedule.row_serializers import (
    CALL_SHEET_CONTENT_FIELDS,
    CREW_CALL_CONTENT_FIELDS,
    SHOOT_DAY_CONTENT_FIELDS,
)
from takeboard.api.sync.serializers import RowCreateSerializer, RowUpdateSerializer
from takeboard.schedule.models import CallSheet, CrewCall, ShootDay

SHOOT_DAY_OPTIONS = {"date": {"validators": [validate_date]}}
CALL_SHEET_OPTIONS: dict[str, dict[str, Any]] = {
    "lat": LAT_OPTIONS,
    "lng": LNG_OPTIONS,
    "time_zone": {"validators": [validate_time_zone]},
    "temp_min_c": TEMPERATURE_OPTIONS,
    "temp_max_c": TEMPERATURE_OPTIONS,
    "day_type": {"allow_blank": False},
}


class ShootDayCreateSerializer(RowCreateSerializer):
    class Meta:
        model = ShootDay
        fields = ["id", *SHOOT_DAY_CONTENT_FIELDS]
        extra_kwargs = SHOOT_DAY_OPTIONS


class ShootDayUpdateSerializer(RowUpdateSerializer):
    class Meta:
        model = ShootDay
        fields = ["edited_at", *SHOOT_DAY_CONTENT_FIELDS]
        extra_kwargs = SHOOT_DAY_OPTIONS


class CallSheetCreateSerializer(RowCreateSerializer):
    shoot_day_id = serializers.UUIDField()

    class Meta:
        model = CallSheet
        fields = ["id", "shoot_day_id", *CALL_SHEET_CONTENT_FIELDS]
        extra_kwargs = CALL_SHEET_OPTIONS


class CallSheetUpdateSerializer(RowUpdateSerializer):
    class Meta:
        model = CallSheet
        fields = ["edited_at", *CALL_SHEET_CONTENT_FIELDS]
        extra_kwargs = CALL_SHEET_OPTIONS


class CrewCallCreateSerializer(RowCreateSerializer):
    call_sheet_id = serializers.UUIDField()

    class Meta:
        model = CrewCall
        fields = ["id", "call_sheet_id", *CREW_CALL_CONTENT_FIELDS]


class CrewCallUpdateSerializer(RowUpdateSerializer):
    class Meta:
        model = CrewCall
        fields = ["edited_at", *CREW_CALL_CONTENT_FIELDS]

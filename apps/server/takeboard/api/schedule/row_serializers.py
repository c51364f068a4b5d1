from rest_framework import serializers

from takeboard.api.sync.serializers import EDITABLE_ROW_FIELDS, EditableRowSerializer
from takeboard.schedule.models import CallSheet, CrewCall, DayType, ShootDay

SHOOT_DAY_CONTENT_FIELDS = ["date", "label"]
CREW_CALL_CONTENT_FIELDS = ["name", "role", "phone", "call_time"]
CALL_SHEET_CONTENT_FIELDS = [
    "place_name",
    "lat",
    "lng",
    "time_zone",
    "general_call",
    "weather_summary",
    "temp_min_c",
    "temp_max_c",
    "is_weather_manual",
    "weather_fetched_at",
    "weather_key",
    "sun_key",
    "sunrise",
    "sunset",
    "day_type",
    "notes",
]


class ShootDaySerializer(EditableRowSerializer):
    class Meta:
        model = ShootDay
        fields = [*EDITABLE_ROW_FIELDS, *SHOOT_DAY_CONTENT_FIELDS, "sort_index"]


class CallSheetSerializer(EditableRowSerializer):
    shoot_day_id = serializers.UUIDField()
    day_type = serializers.ChoiceField(DayType.choices, allow_null=True)

    class Meta:
        model = CallSheet
        fields = [*EDITABLE_ROW_FIELDS, "shoot_day_id", *CALL_SHEET_CONTENT_FIELDS]


class CrewCallSerializer(EditableRowSerializer):
    call_sheet_id = serializers.UUIDField()

    class Meta:
        model = CrewCall
        fields = [*EDITABLE_ROW_FIELDS, "call_sheet_id", *CREW_CALL_CONTENT_FIELDS, "sort_index"]

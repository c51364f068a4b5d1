from typing import Any

from rest_framework import serializers

from takeboard.imports.parsing.limits import MAX_COLUMN_COUNT
from takeboard.imports.parsing.types import ColumnField, WarningCode
from takeboard.shots.models import (
    MAX_SCENE_COUNT,
    MAX_SHOT_COUNT,
    MAX_SHOT_NUMBER_LENGTH,
    SHOT_NUMBER_PATTERN,
    Scene,
    Shot,
    TimeOfDay,
)


class ImportSourceSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(required=False, allow_empty_file=True)
    text = serializers.CharField(required=False, allow_blank=True, trim_whitespace=False, help_text="Instead of a file")
    mapping = serializers.ListField(
        child=serializers.ChoiceField(ColumnField.choices),
        required=False,
        max_length=MAX_COLUMN_COUNT,
        help_text="The field of each column, which overrides the detected one",
    )


class ImportColumnSerializer(serializers.Serializer[Any]):
    header = serializers.CharField()
    field = serializers.ChoiceField(ColumnField.choices)
    sample = serializers.CharField()


class ImportSceneSerializer(serializers.ModelSerializer[Scene]):
    time_of_day = serializers.ChoiceField(TimeOfDay.choices, allow_null=True, required=False)

    class Meta:
        model = Scene
        fields = ["number", "name", "location_note", "time_of_day"]


class ImportShotSerializer(serializers.ModelSerializer[Shot]):
    row = serializers.IntegerField(read_only=True)
    number = serializers.RegexField(
        SHOT_NUMBER_PATTERN, max_length=MAX_SHOT_NUMBER_LENGTH, allow_null=True, required=False
    )
    scene_index = serializers.IntegerField(min_value=0, allow_null=True, required=False)

    class Meta:
        model = Shot
        fields = [
            "row",
            "scene_index",
            "number",
            "content",
            "shot_size",
            "movement",
            "focal_length_mm",
            "dialogue",
            "duration_sec",
            "status",
            "takes",
            "notes",
        ]


class ImportWarningSerializer(serializers.Serializer[Any]):
    shot_index = serializers.IntegerField()
    row = serializers.IntegerField()
    code = serializers.ChoiceField(WarningCode.choices)
    value = serializers.CharField()


class ImportSkippedRowSerializer(serializers.Serializer[Any]):
    row = serializers.IntegerField()
    text = serializers.CharField()


class ImportPreviewSerializer(serializers.Serializer[Any]):
    columns = ImportColumnSerializer(many=True)
    scenes = ImportSceneSerializer(many=True)
    shots = ImportShotSerializer(many=True)
    warnings = ImportWarningSerializer(many=True)
    skipped_rows = ImportSkippedRowSerializer(many=True)
    conflicting_number = serializers.CharField(allow_null=True, help_text="Why the source's numbers cannot be kept")


class ImportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    scenes = serializers.ListField(child=ImportSceneSerializer(), max_length=MAX_SCENE_COUNT)
    shots = serializers.ListField(child=ImportShotSerializer(), min_length=1, max_length=MAX_SHOT_COUNT)
    keep_numbers = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        scene_indexes = {shot.get("scene_index") for shot in attrs["shots"]} - {None}
        if max(scene_indexes, default=-1) >= len(attrs["scenes"]):
            raise serializers.ValidationError({"shots": "sceneIndex must be less than the number of scenes."})
        return attrs

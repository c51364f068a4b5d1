from typing import Any

from rest_framework import serializers

from takeboard.api.shots.row_serializers import SHOT_CONTENT_FIELDS
from takeboard.api.sync.serializers import RowCreateSerializer, RowUpdateSerializer
from takeboard.shots.models import MAX_SHOT_NUMBER_LENGTH, MAX_TAKES, SHOT_NUMBER_PATTERN, Shot
from takeboard.shots.numbers import ShotNumbersAction


class ShotCreateSerializer(RowCreateSerializer):
    scene_id = serializers.UUIDField(allow_null=True, required=False)
    after_shot_id = serializers.UUIDField(allow_null=True, required=False, help_text="Absent appends; null is first")

    class Meta:
        model = Shot
        fields = ["id", "after_shot_id", *SHOT_CONTENT_FIELDS]


class ShotUpdateSerializer(RowUpdateSerializer):
    scene_id = serializers.UUIDField(allow_null=True)
    number = serializers.RegexField(SHOT_NUMBER_PATTERN, max_length=MAX_SHOT_NUMBER_LENGTH)

    class Meta:
        model = Shot
        fields = ["edited_at", "number", *SHOT_CONTENT_FIELDS]


class ShotMoveSerializer(serializers.Serializer[Any]):
    after_shot_id = serializers.UUIDField(allow_null=True)
    scene_id = serializers.UUIDField(allow_null=True, required=False)


class TakesSerializer(serializers.Serializer[Any]):
    delta = serializers.IntegerField(min_value=-MAX_TAKES, max_value=MAX_TAKES)


class ShotNumbersSerializer(serializers.Serializer[Any]):
    action = serializers.ChoiceField(ShotNumbersAction.choices)

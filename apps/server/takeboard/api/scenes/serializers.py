from rest_framework import serializers

from takeboard.api.shots.row_serializers import SCENE_CONTENT_FIELDS
from takeboard.api.sync.serializers import RowCreateSerializer, RowUpdateSerializer
from takeboard.shots.models import Scene


class SceneCreateSerializer(RowCreateSerializer):
    shoot_day_id = serializers.UUIDField(allow_null=True, required=False)

    class Meta:
        model = Scene
        fields = ["id", *SCENE_CONTENT_FIELDS]


class SceneUpdateSerializer(RowUpdateSerializer):
    shoot_day_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Scene
        fields = ["edited_at", *SCENE_CONTENT_FIELDS]

from rest_framework import serializers

from takeboard.api.sync.serializers import EDITABLE_ROW_FIELDS, ROW_FIELDS, EditableRowSerializer, RowSerializer
from takeboard.shots.models import ReferenceImage, Scene, Shot

SCENE_CONTENT_FIELDS = ["number", "name", "location_note", "time_of_day", "shoot_day_id"]
SHOT_CONTENT_FIELDS = [
    "scene_id",
    "content",
    "shot_size",
    "movement",
    "focal_length_mm",
    "dialogue",
    "duration_sec",
    "notes",
    "status",
]


class SceneSerializer(EditableRowSerializer):
    shoot_day_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Scene
        fields = [*EDITABLE_ROW_FIELDS, *SCENE_CONTENT_FIELDS, "sort_index"]


class ShotSerializer(EditableRowSerializer):
    scene_id = serializers.UUIDField(allow_null=True)
    updated_by = serializers.UUIDField(source="updated_by_id", allow_null=True)

    class Meta:
        model = Shot
        fields = [*EDITABLE_ROW_FIELDS, *SHOT_CONTENT_FIELDS, "sort_index", "number", "takes", "updated_by"]


class ReferenceImageSerializer(RowSerializer):
    shot_id = serializers.UUIDField()

    class Meta:
        model = ReferenceImage
        fields = [*ROW_FIELDS, "shot_id", "width", "height", "sort_index"]

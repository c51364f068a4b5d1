from typing import Any

from rest_framework import serializers

from takeboard.projects.models import AspectRatio
from takeboard.sharing.storyboard import SCENE_FIELDS, SHOT_FIELDS
from takeboard.shots.models import Scene, Shot


class ShareLinkSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(allow_null=True, help_text="Null while the project has no active link")


class SharedSceneSerializer(serializers.ModelSerializer[Scene]):
    class Meta:
        model = Scene
        fields = SCENE_FIELDS
        read_only_fields = SCENE_FIELDS


class SharedShotSerializer(serializers.ModelSerializer[Shot]):
    number = serializers.CharField()
    scene_id = serializers.UUIDField(allow_null=True)
    image_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Shot
        fields = SHOT_FIELDS
        read_only_fields = SHOT_FIELDS


class SharedStoryboardSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    aspect_ratio = serializers.ChoiceField(AspectRatio.choices)
    shared_by = serializers.CharField(help_text="Empty once the link's creator has left the project")
    scenes = SharedSceneSerializer(many=True)
    shots = SharedShotSerializer(many=True)

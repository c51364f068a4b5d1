from typing import Any

from rest_framework import serializers

from takeboard.api.sync.serializers import RowCreateSerializer, RowUpdateSerializer
from takeboard.projects.models import AspectRatio, Project
from takeboard.projects.roles import Role


class ProjectSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="project_id")
    title = serializers.CharField()
    aspect_ratio = serializers.ChoiceField(AspectRatio.choices)
    role = serializers.ChoiceField(Role.choices)
    updated_at = serializers.DateTimeField(source="changed_at")
    shot_count = serializers.IntegerField(help_text="Shots that are not dropped")
    completed_shot_count = serializers.IntegerField()
    duration_sec = serializers.FloatField()
    cover_image_ids = serializers.ListField(child=serializers.UUIDField())


class ProjectCreateSerializer(RowCreateSerializer):
    class Meta:
        model = Project
        fields = ["id", "title", "aspect_ratio"]
        extra_kwargs = {"aspect_ratio": {"default": AspectRatio.WIDESCREEN.value}}


class ProjectUpdateSerializer(RowUpdateSerializer):
    class Meta:
        model = Project
        fields = ["edited_at", "title", "aspect_ratio"]

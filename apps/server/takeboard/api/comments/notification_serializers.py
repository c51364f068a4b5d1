from typing import Any

from rest_framework import serializers

from takeboard.api.comments.row_serializers import MentionRangeSerializer
from takeboard.comments.models import MAX_TOKEN_LENGTH, DevicePlatform
from takeboard.shots.models import ShotSize


class ShotPreviewSerializer(serializers.Serializer[Any]):
    number = serializers.CharField()
    shot_size = serializers.ChoiceField(ShotSize.choices)
    image_id = serializers.UUIDField(allow_null=True)


class NotificationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    is_read = serializers.BooleanField()
    project_id = serializers.UUIDField()
    project_title = serializers.CharField()
    comment_id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(allow_null=True)
    body = serializers.CharField()
    mention_ranges = MentionRangeSerializer(many=True)
    shot_id = serializers.UUIDField(allow_null=True)
    shot = ShotPreviewSerializer(allow_null=True, help_text="Null for the project's thread and for a deleted shot")


class InboxQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.DateTimeField(required=False, help_text="The previous page's nextCursor")


class InboxPageSerializer(serializers.Serializer[Any]):
    results = NotificationSerializer(many=True)
    next_cursor = serializers.DateTimeField(allow_null=True)
    unread_count = serializers.IntegerField()


class ReadSelectionSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(child=serializers.UUIDField(), required=False, max_length=1000)
    created_until = serializers.DateTimeField(required=False)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if not values:
            raise serializers.ValidationError("Either ids or createdUntil is required.", code="required")
        return values


class DeviceTokenSerializer(serializers.Serializer[Any]):
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_TOKEN_LENGTH)
    platform = serializers.ChoiceField(DevicePlatform.choices)

from typing import Any

from rest_framework import serializers

from takeboard.api.sync.serializers import ROW_FIELDS, RowSerializer
from takeboard.comments.models import Comment


class MentionRangeSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField(source="userId")
    start = serializers.IntegerField()
    end = serializers.IntegerField()


class CommentSerializer(RowSerializer):
    shot_id = serializers.UUIDField(allow_null=True)
    author_id = serializers.UUIDField(allow_null=True)
    mention_ranges = MentionRangeSerializer(many=True)

    class Meta:
        model = Comment
        fields = [*ROW_FIELDS, "shot_id", "author_id", "body", "mentions", "mention_ranges", "created_at"]

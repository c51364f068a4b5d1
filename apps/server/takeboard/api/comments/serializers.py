from typing import Any

from rest_framework import serializers

from takeboard.api.comments.row_serializers import MentionRangeSerializer
from takeboard.api.sync.serializers import RowCreateSerializer
from takeboard.comments.mentions import MENTION_SIGNS
from takeboard.comments.models import MAX_COMMENT_LENGTH, Comment


class CommentCreateSerializer(RowCreateSerializer):
    shot_id = serializers.UUIDField(allow_null=True, required=False)
    # Trimming would shift the ranges.
    body = serializers.CharField(max_length=MAX_COMMENT_LENGTH, trim_whitespace=False)
    mention_ranges = serializers.ListField(
        child=MentionRangeSerializer(),
        required=False,
        max_length=MAX_COMMENT_LENGTH // 2,
        help_text="The mentions chosen in the picker, in order. Typed ones are resolved by name.",
    )

    class Meta:
        model = Comment
        fields = ["id", "shot_id", "body", "mention_ranges"]

    def validate_body(self, body: str) -> str:
        if body.isspace():
            self.fields["body"].fail("blank")
        return body

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        body = values["body"]
        picked_ranges = []
        previous_end = 0
        for mention in values.pop("mention_ranges", []):
            start, end = mention["start"], mention["end"]
            if not (previous_end <= start < end <= len(body) and body[start] in MENTION_SIGNS):
                detail = f"Range {start}-{end} must start at an @ in body, after the previous range."
                raise serializers.ValidationError({"mention_ranges": detail})
            picked_ranges.append({**mention, "userId": str(mention["userId"])})
            previous_end = end
        return {**values, "picked_ranges": picked_ranges}

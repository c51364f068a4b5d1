from rest_framework import serializers

from takeboard.api.sync.serializers import EDITABLE_ROW_FIELDS, ROW_FIELDS, EditableRowSerializer, RowSerializer
from takeboard.projects.models import Membership, Project


class ProjectSerializer(EditableRowSerializer):
    owner_id = serializers.UUIDField()

    class Meta:
        model = Project
        fields = [*EDITABLE_ROW_FIELDS, "owner_id", "title", "aspect_ratio", "numbers_locked_at"]


class MembershipSerializer(RowSerializer):
    user_id = serializers.UUIDField()
    email = serializers.CharField(allow_blank=True)

    class Meta:
        model = Membership
        fields = [*ROW_FIELDS, "user_id", "role", "display_name", "email"]

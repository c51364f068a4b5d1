from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from takeboard.api.auth.fields import RecipientField
from takeboard.projects.invite_messages import get_invite_url
from takeboard.projects.invite_status import InviteStatus, get_invite_status
from takeboard.projects.models import Invite
from takeboard.projects.received_invites import InvitePreview
from takeboard.projects.roles import INVITE_ROLE_CHOICES


class MemberRoleSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(INVITE_ROLE_CHOICES)


class InviteCreateSerializer(MemberRoleSerializer):
    email = RecipientField()


class InviteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    role = serializers.ChoiceField(INVITE_ROLE_CHOICES)
    token = serializers.CharField()
    url = serializers.SerializerMethodField()
    status = serializers.SerializerMethodField()
    expires_at = serializers.DateTimeField()

    def get_url(self, invite: Invite) -> str:
        return get_invite_url(invite)

    @extend_schema_field(serializers.ChoiceField(InviteStatus.choices))
    def get_status(self, invite: Invite) -> InviteStatus:
        return get_invite_status(invite)


class ReceivedInviteSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    role = serializers.ChoiceField(INVITE_ROLE_CHOICES)
    project_title = serializers.CharField(source="project.title")
    inviter_name = serializers.CharField(source="invited_by.display_name")


class InvitePreviewSerializer(serializers.Serializer[InvitePreview]):
    status = serializers.ChoiceField(InviteStatus.choices)
    role = serializers.ChoiceField(INVITE_ROLE_CHOICES)
    masked_email = serializers.CharField()
    is_addressee = serializers.BooleanField()
    project_title = serializers.CharField()
    inviter_name = serializers.CharField()
    joined_project_id = serializers.UUIDField(allow_null=True)


class AcceptedInviteSerializer(serializers.Serializer[Any]):
    project_id = serializers.UUIDField()

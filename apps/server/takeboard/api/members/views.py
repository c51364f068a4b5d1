from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_user, get_user_id
from takeboard.api.members.serializers import (
    AcceptedInviteSerializer,
    InviteCreateSerializer,
    InvitePreviewSerializer,
    InviteSerializer,
    MemberRoleSerializer,
    ReceivedInviteSerializer,
)
from takeboard.api.middleware import end_request_transaction
from takeboard.api.validation import validate_input
from takeboard.projects.members import change_member_role, remove_member
from takeboard.projects.received_invites import accept_invite, decline_invite, list_received_invites, preview_invite
from takeboard.projects.sent_invites import list_sent_invites, revoke_invite, send_invite


class MemberView(APIView):
    @extend_schema(request=MemberRoleSerializer, responses={204: None})
    def patch(self, request: Request, project_id: UUID, membership_id: UUID) -> Response:
        values = validate_input(MemberRoleSerializer, request.data)
        change_member_role(project_id=project_id, user_id=get_user_id(request), membership_id=membership_id, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, project_id: UUID, membership_id: UUID) -> Response:
        remove_member(project_id=project_id, user_id=get_user_id(request), membership_id=membership_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SentInviteListView(APIView):
    @extend_schema(responses=InviteSerializer(many=True))
    def get(self, request: Request, project_id: UUID) -> Response:
        invites = list_sent_invites(project_id=project_id, user_id=get_user_id(request))
        return Response(InviteSerializer(invites, many=True).data)

    @extend_schema(request=InviteCreateSerializer, responses={201: InviteSerializer})
    def post(self, request: Request, project_id: UUID) -> Response:
        values = validate_input(InviteCreateSerializer, request.data)
        end_request_transaction(request)
        invite = send_invite(project_id=project_id, user_id=get_user_id(request), **values)
        return Response(InviteSerializer(invite).data, status=status.HTTP_201_CREATED)


class SentInviteView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, project_id: UUID, invite_id: UUID) -> Response:
        revoke_invite(project_id=project_id, user_id=get_user_id(request), invite_id=invite_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReceivedInviteListView(APIView):
    @extend_schema(responses=ReceivedInviteSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(ReceivedInviteSerializer(list_received_invites(get_user(request)), many=True).data)


class InvitePreviewView(APIView):
    permission_classes = []

    @extend_schema(responses=InvitePreviewSerializer)
    def get(self, request: Request, token: str) -> Response:
        user = get_user(request) if request.successful_authenticator else None
        return Response(InvitePreviewSerializer(preview_invite(token=token, user=user)).data)


class AcceptInviteView(APIView):
    @extend_schema(request=None, responses=AcceptedInviteSerializer)
    def post(self, request: Request, token: str) -> Response:
        return Response(AcceptedInviteSerializer(accept_invite(token=token, user=get_user(request))).data)


class DeclineInviteView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, token: str) -> Response:
        decline_invite(token=token, user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

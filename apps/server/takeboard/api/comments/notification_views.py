from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_session_id, get_user_id
from takeboard.api.comments.notification_serializers import (
    DeviceTokenSerializer,
    InboxPageSerializer,
    InboxQuerySerializer,
    ReadSelectionSerializer,
)
from takeboard.api.validation import validate_input
from takeboard.comments.device_tokens import register_device_token
from takeboard.comments.inbox import get_inbox_page
from takeboard.comments.notifications import mark_notifications_read


class InboxView(APIView):
    @extend_schema(parameters=[InboxQuerySerializer], responses=InboxPageSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(InboxQuerySerializer, request.query_params)
        return Response(InboxPageSerializer(get_inbox_page(user_id=get_user_id(request), **query)).data)


class MarkReadView(APIView):
    @extend_schema(request=ReadSelectionSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        mark_notifications_read(user_id=get_user_id(request), **validate_input(ReadSelectionSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceTokenView(APIView):
    @extend_schema(request=DeviceTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        values = validate_input(DeviceTokenSerializer, request.data)
        register_device_token(session_id=get_session_id(request), user_id=get_user_id(request), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.accounts.sessions import create_session, end_session
from takeboard.accounts.sign_in import request_sign_in_code, verify_sign_in_code
from takeboard.api.auth.serializers import RequestCodeSerializer, SignInSerializer, VerifyCodeSerializer
from takeboard.api.authentication import get_request_language, get_session_id, get_user_id
from takeboard.api.middleware import end_request_transaction
from takeboard.api.validation import validate_input


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class RequestCodeView(PublicView):
    @extend_schema(request=RequestCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(RequestCodeSerializer, request.data)
        # A client of a Unix socket has no address.
        ip_address = request.META.get("REMOTE_ADDR", "")
        end_request_transaction(request)
        request_sign_in_code(**values, ip_address=ip_address, language=get_request_language(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(VerifyCodeSerializer, request.data)
        user = verify_sign_in_code(**values, language=get_request_language(request))
        return Response(SignInSerializer({"token": create_session(user), "user": user}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(session_id=get_session_id(request), user_id=get_user_id(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

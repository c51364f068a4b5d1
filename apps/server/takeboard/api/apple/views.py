from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from takeboard.accounts.apple.sign_in import get_or_create_apple_user, queue_code_exchange, verify_identity_token
from takeboard.accounts.sessions import create_session
from takeboard.api.apple.callback import build_callback_url
from takeboard.api.apple.serializers import AppleConfigSerializer, AppleSignInSerializer
from takeboard.api.auth.serializers import SignInSerializer
from takeboard.api.auth.views import PublicView
from takeboard.api.authentication import get_request_language
from takeboard.api.middleware import end_request_transaction
from takeboard.api.validation import validate_input
from takeboard.core.row_security import run_as_user
from takeboard.profiles.rename import rename_user


class AppleSignInView(PublicView):
    @extend_schema(responses=AppleConfigSerializer)
    def get(self, request: Request) -> Response:
        return Response(AppleConfigSerializer({"client_id": settings.APPLE_CLIENT_ID or None}).data)

    @extend_schema(request=AppleSignInSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(AppleSignInSerializer, request.data)
        end_request_transaction(request)
        identity = verify_identity_token(identity_token=values["identity_token"], nonce=values["nonce"])
        user = get_or_create_apple_user(identity=identity, language=get_request_language(request))
        if code := values.get("authorization_code"):
            queue_code_exchange(subject=identity.subject, code=code, redirect_uri=build_callback_url(request))
        # Apple sends the name with the first authorization only.
        if values.get("display_name") and not user.display_name:
            with run_as_user(user.id):
                rename_user(user=user, display_name=values["display_name"])
        return Response(SignInSerializer({"token": create_session(user), "user": user}).data)

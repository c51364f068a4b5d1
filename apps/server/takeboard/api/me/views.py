from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.accounts.languages import set_user_locale
from takeboard.api.authentication import get_request_language, get_user, get_user_id
from takeboard.api.me.serializers import UserSerializer, UserUpdateSerializer
from takeboard.api.validation import validate_input
from takeboard.profiles.deletion import delete_account
from takeboard.profiles.rename import rename_user


class MeView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(request=UserUpdateSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        values = validate_input(UserUpdateSerializer, request.data, partial=True)
        user = get_user(request)
        if "display_name" in values:
            rename_user(user=user, display_name=values["display_name"])
        if "locale" in values:
            device_language = get_request_language(request, default=user.device_language)
            set_user_locale(user=user, locale=values["locale"], device_language=device_language)
        return Response(UserSerializer(user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user_id=get_user_id(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

from typing import Any

from rest_framework import serializers

from takeboard.accounts.sign_in import CODE_LENGTH
from takeboard.api.auth.fields import RecipientField
from takeboard.api.me.serializers import UserSerializer


class RequestCodeSerializer(serializers.Serializer[Any]):
    email = RecipientField()


class VerifyCodeSerializer(RequestCodeSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class SignInSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()

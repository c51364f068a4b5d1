from typing import Any

from rest_framework import serializers

from takeboard.accounts.sign_in import CODE_LENGTH
from takeboard.api.me.serializers import UserSerializer


class RequestCodeSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return email.lower()


class VerifyCodeSerializer(RequestCodeSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class SignInSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()

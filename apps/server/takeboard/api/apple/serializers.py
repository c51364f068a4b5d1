from typing import Any

from rest_framework import serializers

from takeboard.accounts.models import MAX_DISPLAY_NAME_LENGTH


class AppleConfigSerializer(serializers.Serializer[Any]):
    client_id = serializers.CharField(allow_null=True)


class AppleSignInSerializer(serializers.Serializer[Any]):
    identity_token = serializers.CharField(max_length=8192)
    nonce = serializers.CharField(max_length=128)
    authorization_code = serializers.CharField(
        max_length=1024,
        required=False,
        help_text="Lets the server revoke the authorization when the account is deleted",
    )
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, allow_blank=True, required=False)

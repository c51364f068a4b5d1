from typing import Any

from rest_framework import serializers

from takeboard.accounts.models import MAX_DISPLAY_NAME_LENGTH, Locale


class UserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField(allow_blank=True)
    locale = serializers.ChoiceField(Locale.choices)


class UserUpdateSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    locale = serializers.ChoiceField(Locale.choices)

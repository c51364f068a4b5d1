from typing import Any

from rest_framework import serializers


class ImageUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    file = serializers.FileField()

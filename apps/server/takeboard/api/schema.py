"""Adjustments to drf-spectacular's OpenAPI output."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension, OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.CharField()
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class ApiSchema(AutoSchema):
    def _get_response_bodies(self, direction: Any = "response") -> Any:
        error_response = self._get_response_for_code(ErrorResponseSerializer, "default")  # type: ignore[no-untyped-call]
        return {**super()._get_response_bodies(direction), "default": {**error_response, "description": "Error"}}


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = "takeboard.api.authentication.BearerAuthentication"
    name = "sessionToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


class WallClockTimeSchema(OpenApiSerializerFieldExtension):
    """OpenAPI's `time` format requires seconds and an offset, and a wall-clock time has neither."""

    target_class = "rest_framework.fields.TimeField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Any) -> dict[str, str]:
        return {"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}


def exclude_non_api_endpoints(endpoints: list[tuple[str, ...]]) -> list[tuple[str, ...]]:
    return [endpoint for endpoint in endpoints if endpoint[0].startswith("/api/")]

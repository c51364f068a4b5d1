from collections.abc import Iterable
from typing import Any

from djangorestframework_camel_case.util import camelize
from drf_orjson_renderer.renderers import ORJSONRenderer
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


class CamelCaseDict(dict[str, Any]):
    """Response data whose keys are camelCase already, so that the renderer need not walk it."""


class JSONRenderer(ORJSONRenderer):  # type: ignore[misc]
    def render(self, data: Any, media_type: str | None = None, renderer_context: Any = None) -> bytes:
        content: bytes = super().render(data if isinstance(data, CamelCaseDict) else camelize(data))
        return content


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """Always use the first renderer. An image request accepts `image/*` only, and its errors are still JSON."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type

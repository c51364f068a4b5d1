from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from takeboard.api.auth.views import PublicView
from takeboard.api.images.responses import build_image_response, image_response_schema
from takeboard.api.middleware import end_request_transaction
from takeboard.api.renderers import CamelCaseDict
from takeboard.api.sharing.serializers import SharedStoryboardSerializer
from takeboard.core.casing import to_camel_case
from takeboard.sharing.storyboard import get_shared_image, get_shared_storyboard

# A browser must ask again on every use, so that a revocation takes effect at once.
TOKEN_RESPONSE_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def camelize_keys(row: dict[str, Any]) -> CamelCaseDict:
    return CamelCaseDict({to_camel_case(key): value for key, value in row.items()})


class TokenView(PublicView):
    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, **TOKEN_RESPONSE_HEADERS}


class SharedStoryboardView(TokenView):
    @extend_schema(responses=SharedStoryboardSerializer)
    def get(self, request: Request, token: str) -> Response:
        # The serializer only documents the response: running it and the camel-case renderer is slow at 5,000 shots.
        storyboard = camelize_keys(get_shared_storyboard(token))
        for table in ("scenes", "shots"):
            storyboard[table] = [camelize_keys(row) for row in storyboard[table]]
        return Response(storyboard)


class SharedImageView(TokenView):
    @image_response_schema
    def get(self, request: Request, token: str, id: UUID, size: str) -> HttpResponse:
        image = get_shared_image(token, id)
        end_request_transaction(request)
        # An image id never changes its content.
        etag = f'"{id}"'
        not_modified = get_conditional_response(request, etag=etag) if image else None
        response = not_modified or build_image_response(image, size)
        response["ETag"] = etag
        return response

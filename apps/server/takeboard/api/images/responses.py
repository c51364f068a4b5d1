from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema

from takeboard.core.errors import NotFoundError
from takeboard.shots.models import ReferenceImage

IMAGE_SIZES = ["thumbnail", "full"]
# An image id never changes its content. "private" keeps it out of shared caches.
IMMUTABLE_CACHE_CONTROL = "private, max-age=31536000, immutable"

# Decorates a view method that has a `size` path parameter and returns build_image_response().
image_response_schema = extend_schema(
    parameters=[OpenApiParameter("size", location=OpenApiParameter.PATH, enum=IMAGE_SIZES)],
    responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
)


def build_image_response(image: ReferenceImage | None, size: str) -> HttpResponse:
    if image is None or size not in IMAGE_SIZES:
        raise NotFoundError("image_not_found", "The image was not found.")
    try:
        with (image.thumbnail if size == "thumbnail" else image.file).open("rb") as file:
            content = file.read()
    except FileNotFoundError as error:
        raise NotFoundError("image_not_found", f"The file of image {image.id} is missing from storage.") from error
    headers = {"Cache-Control": IMMUTABLE_CACHE_CONTROL, "Content-Length": str(len(content))}
    return HttpResponse(content, content_type="image/jpeg", headers=headers)

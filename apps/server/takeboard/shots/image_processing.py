from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from takeboard.core.errors import InvalidInputError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "AVIF"]
MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
FULL_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 640
JPEG_QUALITY = 82


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    full_jpeg: bytes
    thumbnail_jpeg: bytes


def process_image(upload: IO[bytes]) -> ProcessedImage:
    """Decode `upload` and encode it again, upright and without metadata, because EXIF holds the GPS position."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            color_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
            source.thumbnail((FULL_EDGE_PX, FULL_EDGE_PX))
            image = _flatten_to_rgb(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise InvalidInputError("image_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("invalid_image", f"file is not a readable {'/'.join(ACCEPTED_FORMATS)}.") from error

    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    return ProcessedImage(
        image.width, image.height, _encode_jpeg(image, color_profile), _encode_jpeg(thumbnail, color_profile)
    )


def _flatten_to_rgb(image: Image.Image) -> Image.Image:
    """Draw `image` on white, so that a transparent pencil sketch stays visible. The result has no metadata."""
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit gray instead of scaling it.
        image = image.point(lambda value: value / 256)
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        canvas.paste(foreground, mask=foreground)
    else:
        canvas.paste(image)
    return canvas


def _encode_jpeg(image: Image.Image, color_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
    return output.getvalue()

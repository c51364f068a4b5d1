from io import BytesIO

import pytest
from PIL import ExifTags, Image

from takeboard.core.errors import InvalidInputError
from takeboard.shots.image_processing import process_image
from takeboard.shots.tests.images import create_image_file

ROTATE_90_ORIENTATION = 6


def open_jpeg(content):
    return Image.open(BytesIO(content), formats=["JPEG"])


def test_large_image_is_reduced_to_1600_px_with_a_thumbnail():
    image = process_image(create_image_file((4000, 2000)))

    assert (image.width, image.height) == open_jpeg(image.full_jpeg).size == (1600, 800)
    assert open_jpeg(image.thumbnail_jpeg).size == (640, 320)


def test_small_image_is_not_enlarged():
    image = process_image(create_image_file((160, 90)))

    assert (image.width, image.height) == (160, 90)


def test_image_is_rotated_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_ORIENTATION

    image = process_image(create_image_file((3200, 1800), exif=exif))

    assert (image.width, image.height) == (900, 1600)


def test_metadata_is_stripped():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret"

    image = process_image(create_image_file(exif=exif, comment="secret", xmp=b"secret"))

    assert b"secret" not in image.full_jpeg + image.thumbnail_jpeg


def test_transparency_becomes_white():
    image = process_image(create_image_file(mode="RGBA", color=(0, 0, 0, 0), format="PNG"))

    assert open_jpeg(image.full_jpeg).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "color", "format"),
    [
        ("L", 128, "JPEG"),
        ("CMYK", (0, 0, 0, 127), "JPEG"),
        ("I;16", 128 * 256, "PNG"),
        ("P", (128, 128, 128), "GIF"),
        ("RGB", (128, 128, 128), "WEBP"),
    ],
)
def test_color_mode_keeps_its_brightness(mode, color, format):
    image = process_image(create_image_file((7000, 40), mode=mode, color=color, format=format))

    assert open_jpeg(image.full_jpeg).getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=2)


@pytest.mark.parametrize(
    "content",
    [b"<svg xmlns='http://www.w3.org/2000/svg'/>", create_image_file((800, 800)).read()[:2000]],
    ids=["not an image", "truncated"],
)
def test_undecodable_file_is_refused(content):
    with pytest.raises(InvalidInputError) as error:
        process_image(BytesIO(content))

    assert error.value.code == "invalid_image"


def test_image_above_50_megapixels_is_refused():
    with pytest.raises(InvalidInputError) as error:
        process_image(create_image_file((10_000, 5_001), mode="1", color=0, format="PNG"))

    assert error.value.code == "image_too_large"

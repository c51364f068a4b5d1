from io import BytesIO
from pathlib import Path
from uuid import uuid4

import pytest
from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from takeboard.api.tests.helpers import get_error_code, get_project_url, get_shot_url
from takeboard.shots.image_processing import MAX_UPLOAD_BYTES
from takeboard.shots.models import ReferenceImage
from takeboard.shots.tests.factories import ReferenceImageFactory, ShotFactory
from takeboard.shots.tests.images import create_image_file


def upload_image(client, shot, file=None, *, image_id=None, **options):
    values = {"id": image_id or uuid4(), "file": file or create_image_file()}
    return client.post(get_shot_url(shot, "/images"), values, format="multipart", **options)


def get_image_url(image, path=""):
    return get_project_url(image.project, f"/images/{image.id}{path}")


def count_stored_files():
    return len(list(Path(settings.MEDIA_ROOT).rglob("*.jpg")))


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 900)), ("thumbnail", (640, 360))])
def test_member_downloads_an_uploaded_image(editor_client, viewer_client, shot, size, expected):
    upload_image(editor_client, shot, create_image_file((3200, 1800)))

    response = viewer_client.get(get_image_url(ReferenceImage.objects.get(), f"/{size}"), headers={"Accept": "image/*"})

    assert Image.open(BytesIO(response.content)).size == expected


def test_image_is_cached_privately_per_session(viewer_client, shot):
    response = viewer_client.get(get_image_url(ReferenceImageFactory(shot=shot), "/full"))

    assert response["Cache-Control"] == "private, max-age=31536000, immutable"
    assert "Authorization" in response["Vary"]


@pytest.mark.parametrize("headers", [{"Idempotency-Key": "upload-1"}, {}], ids=["replay", "known id"])
def test_repeated_upload_stores_one_image(editor_client, shot, headers):
    image_id = uuid4()

    responses = [upload_image(editor_client, shot, image_id=image_id, headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert (ReferenceImage.objects.count(), count_stored_files()) == (1, 2)


def test_seventh_image_is_refused_and_leaves_no_file(editor_client, shot):
    for _ in range(6):
        upload_image(editor_client, shot)

    assert get_error_code(upload_image(editor_client, shot)) == "image_limit_reached"
    assert count_stored_files() == 12


def test_removed_image_frees_its_slot(editor_client, shot):
    images = ReferenceImageFactory.create_batch(6, shot=shot)

    editor_client.delete(get_image_url(images[0]))

    assert upload_image(editor_client, shot).status_code == 200


def test_removed_image_is_not_served(editor_client, shot):
    image = ReferenceImageFactory(shot=shot)

    editor_client.delete(get_image_url(image))

    assert get_error_code(editor_client.get(get_image_url(image, "/full"))) == "image_not_found"


def test_image_moves_within_its_gallery(editor_client, shot):
    first_image, second_image = ReferenceImageFactory.create_batch(2, shot=shot)

    editor_client.post(get_image_url(first_image, "/move"), {"afterId": second_image.id})

    assert list(shot.images.order_by("sort_index")) == [second_image, first_image]


def test_upload_to_a_shot_of_another_project_is_refused(owner_client, project):
    other_shot = ShotFactory(project__owner=project.owner)
    other_shot.project = project

    assert get_error_code(upload_image(owner_client, other_shot)) == "row_not_found"


@pytest.mark.parametrize(
    ("byte_count", "expected_code"), [(MAX_UPLOAD_BYTES, "invalid_image"), (MAX_UPLOAD_BYTES + 5000, "body_too_large")]
)
def test_upload_size_limit(editor_client, shot, byte_count, expected_code):
    response = upload_image(editor_client, shot, SimpleUploadedFile("frame.jpg", bytes(byte_count)))

    assert get_error_code(response) == expected_code

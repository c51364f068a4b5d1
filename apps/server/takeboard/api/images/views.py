from uuid import UUID

from django.http import HttpResponse
from django.utils.cache import patch_vary_headers
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_user_id
from takeboard.api.images.responses import build_image_response, image_response_schema
from takeboard.api.images.serializers import ImageUploadSerializer
from takeboard.api.middleware import end_request_transaction
from takeboard.api.parsers import MultiPartParser
from takeboard.api.sync.viewsets import DeleteRowMixin, MoveRowMixin
from takeboard.api.sync.writes import project_write_schema, run_project_write
from takeboard.api.validation import validate_input
from takeboard.core.row_security import run_as_user
from takeboard.projects.access import require_role
from takeboard.shots.image_processing import MAX_UPLOAD_BYTES
from takeboard.shots.images import add_image, stage_image
from takeboard.shots.models import ReferenceImage


class ImageViewSet(DeleteRowMixin, MoveRowMixin):
    model = ReferenceImage
    event_name = "shot:update"


class ImageUploadView(APIView):
    parser_classes = [MultiPartParser]
    max_body_bytes = MAX_UPLOAD_BYTES

    @project_write_schema
    @extend_schema(request=ImageUploadSerializer)
    def post(self, request: Request, project_id: UUID, id: UUID) -> Response:
        user_id = get_user_id(request)
        require_role(project_id=project_id, user_id=user_id)
        values = validate_input(ImageUploadSerializer, request.data)
        end_request_transaction(request)
        with (
            stage_image(project_id=project_id, shot_id=id, image_id=values["id"], upload=values["file"]) as image,
            run_as_user(user_id),
        ):
            return run_project_write(
                request, project_id, lambda write: add_image(write, image), event_name=ImageViewSet.event_name
            )


class ImageFileView(APIView):
    @image_response_schema
    def get(self, request: Request, project_id: UUID, id: UUID, size: str) -> HttpResponse:
        image = ReferenceImage.objects.filter(project_id=project_id, id=id, deleted_at=None).first()
        end_request_transaction(request)
        response = build_image_response(image, size)
        patch_vary_headers(response, ["Authorization"])
        return response

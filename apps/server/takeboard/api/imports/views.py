from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_user_id
from takeboard.api.imports.serializers import ImportPreviewSerializer, ImportSerializer, ImportSourceSerializer
from takeboard.api.parsers import MultiPartParser
from takeboard.api.sync.writes import project_write_schema, run_project_write
from takeboard.api.validation import validate_input
from takeboard.imports.numbers import find_conflicting_number
from takeboard.imports.parsing.limits import MAX_FILE_BYTES
from takeboard.imports.parsing.preview import parse_shot_list
from takeboard.imports.services import import_shots, undo_import
from takeboard.projects.access import require_role
from takeboard.projects.roles import EDITOR_ROLES

EVENT_NAME = "shot:update"


class ImportPreviewView(APIView):
    parser_classes = [MultiPartParser]
    max_body_bytes = MAX_FILE_BYTES

    @extend_schema(request=ImportSourceSerializer, responses=ImportPreviewSerializer)
    def post(self, request: Request, project_id: UUID) -> Response:
        require_role(project_id=project_id, user_id=get_user_id(request), roles=EDITOR_ROLES)
        source = validate_input(ImportSourceSerializer, request.data)
        file = source.get("file")
        preview = parse_shot_list(
            source.get("text", "").encode() if file is None else file.read(),
            file_name="" if file is None else file.name,
            fields=source.get("mapping", ()),
        )
        number = find_conflicting_number(project_id=project_id, numbers=(shot.number for shot in preview.shots))
        return Response(ImportPreviewSerializer({**vars(preview), "conflicting_number": number}).data)


class ImportListView(APIView):
    max_body_bytes = 10 * 1024 * 1024

    @project_write_schema
    @extend_schema(request=ImportSerializer)
    def post(self, request: Request, project_id: UUID) -> Response:
        return run_project_write(
            request,
            project_id,
            lambda write: import_shots(write, **validate_input(ImportSerializer, request.data)),
            event_name=EVENT_NAME,
        )


class ImportDetailView(APIView):
    @project_write_schema
    def delete(self, request: Request, project_id: UUID, id: UUID) -> Response:
        return run_project_write(request, project_id, lambda write: undo_import(write, id), event_name=EVENT_NAME)

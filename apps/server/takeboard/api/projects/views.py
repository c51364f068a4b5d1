from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_user_id
from takeboard.api.projects.serializers import (
    ProjectCreateSerializer,
    ProjectSummarySerializer,
    ProjectUpdateSerializer,
)
from takeboard.api.sync.change_set import ChangeSetSerializer, read_change_set
from takeboard.api.sync.serializers import CursorSerializer
from takeboard.api.sync.writes import parse_cursor, project_write_schema, run_project_write
from takeboard.api.validation import validate_input
from takeboard.projects.access import ProjectNotFoundError
from takeboard.projects.models import Project, ProjectClock
from takeboard.projects.rows import update_row
from takeboard.projects.services import create_project, delete_project
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.summaries import list_project_summaries


class ProjectListView(APIView):
    @extend_schema(responses=ProjectSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(ProjectSummarySerializer(list_project_summaries(get_user_id(request)), many=True).data)

    @extend_schema(request=ProjectCreateSerializer, responses={201: ProjectSummarySerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(ProjectCreateSerializer, request.data)
        user_id = get_user_id(request)
        project = create_project(owner_id=user_id, project_id=values.pop("id"), **values)
        [summary] = list_project_summaries(user_id, project_id=project.id)
        return Response(ProjectSummarySerializer(summary).data, status=status.HTTP_201_CREATED)


class ProjectView(APIView):
    @project_write_schema
    @extend_schema(request=ProjectUpdateSerializer)
    def patch(self, request: Request, project_id: UUID) -> Response:
        def apply_changes(write: ProjectWrite) -> None:
            values = validate_input(ProjectUpdateSerializer, request.data, partial=True)
            edited_at = values.pop("edited_at", None)
            update_row(write, Project.objects.get(id=project_id), values, edited_at)

        return run_project_write(request, project_id, apply_changes, event_name="project:update")

    @extend_schema(responses={204: None})
    def delete(self, request: Request, project_id: UUID) -> Response:
        delete_project(project_id=project_id, user_id=get_user_id(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ChangesView(APIView):
    @extend_schema(parameters=[CursorSerializer], responses=ChangeSetSerializer)
    def get(self, request: Request, project_id: UUID) -> Response:
        # The clock's policy admits current members only.
        clock = ProjectClock.objects.filter(project_id=project_id).values("epoch", "updated_at").first()
        if clock is None:
            raise ProjectNotFoundError(project_id)
        return Response(read_change_set(project_id=project_id, updated_after=parse_cursor(request), **clock))

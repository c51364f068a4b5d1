from collections.abc import Collection
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.shots.serializers import (
    ShotCreateSerializer,
    ShotMoveSerializer,
    ShotNumbersSerializer,
    ShotUpdateSerializer,
    TakesSerializer,
)
from takeboard.api.sync.viewsets import CreateRowMixin, DeleteRowMixin, UpdateRowMixin, Values
from takeboard.api.sync.writes import project_write_schema, run_project_write
from takeboard.api.validation import validate_input
from takeboard.projects.roles import EDITOR_ROLES, TRACKER_ROLES, Role
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import Shot
from takeboard.shots.numbers import set_shot_numbers
from takeboard.shots.services import add_takes, create_shot, move_shot, restore_shot, update_shot


class ShotViewSet(CreateRowMixin, UpdateRowMixin, DeleteRowMixin):
    model = Shot
    event_name = "shot:update"
    serializer_classes = {
        "create": ShotCreateSerializer,
        "partial_update": ShotUpdateSerializer,
        "move": ShotMoveSerializer,
        "takes": TakesSerializer,
    }

    def get_roles(self) -> Collection[Role]:
        # update_shot limits the status role to the status field.
        return TRACKER_ROLES if self.action in ("partial_update", "takes") else EDITOR_ROLES

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        create_shot(write, values)

    def perform_update(self, write: ProjectWrite, row: Shot, values: Values, edited_at: int | None) -> None:
        update_shot(write, row, values, edited_at)

    @project_write_schema
    @action(detail=True, methods=["post"], event_name="shot:takes")
    def takes(self, request: Request, project_id: UUID, id: UUID) -> Response:
        return self.run_write(lambda write: add_takes(write, self.get_row(write), self.get_values()["delta"]))

    @project_write_schema
    @action(detail=True, methods=["post"])
    def move(self, request: Request, project_id: UUID, id: UUID) -> Response:
        return self.run_write(lambda write: move_shot(write, self.get_row(write), self.get_values()))

    @project_write_schema
    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, project_id: UUID, id: UUID) -> Response:
        return self.run_write(lambda write: restore_shot(write, self.get_row(write)))


class ShotNumbersView(APIView):
    @project_write_schema
    @extend_schema(request=ShotNumbersSerializer)
    def post(self, request: Request, project_id: UUID) -> Response:
        def apply_changes(write: ProjectWrite) -> None:
            set_shot_numbers(write, validate_input(ShotNumbersSerializer, request.data)["action"])

        return run_project_write(request, project_id, apply_changes, event_name="shot:update")

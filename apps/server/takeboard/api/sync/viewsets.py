"""The write endpoints that synced tables share. A table's viewset combines the mixins that it supports."""

from collections.abc import Callable, Collection
from typing import Any
from uuid import UUID

from django.urls import URLPattern, URLResolver
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ViewSet

from takeboard.api.sync.serializers import MoveSerializer
from takeboard.api.sync.writes import project_write_schema, run_project_write
from takeboard.api.validation import validate_input
from takeboard.projects.models import OrderedRow, ProjectRow
from takeboard.projects.ordering import get_append_index, move_row
from takeboard.projects.roles import EDITOR_ROLES, Role
from takeboard.projects.rows import find_row, get_row, update_row
from takeboard.projects.writes import ProjectWrite

type Values = dict[str, Any]


class RowViewSet(ViewSet):
    model: type[ProjectRow]
    event_name: str = ""
    roles: Collection[Role] = EDITOR_ROLES
    # The body's serializer by action name. An action without an entry has no body.
    serializer_classes: dict[str, type[BaseSerializer[Any]]] = {}

    lookup_field = "id"
    lookup_value_converter = "uuid"

    def get_serializer_class(self) -> type[BaseSerializer[Any]] | None:
        return self.serializer_classes.get(self.action)

    def get_roles(self) -> Collection[Role]:
        return self.roles

    def run_write(self, apply_changes: Callable[[ProjectWrite], object]) -> Response:
        project_id = self.kwargs["project_id"]
        return run_project_write(
            self.request, project_id, apply_changes, event_name=self.event_name, roles=self.get_roles()
        )

    def get_values(self) -> Values:
        serializer_class = self.get_serializer_class()
        assert serializer_class is not None
        return validate_input(serializer_class, self.request.data, partial=self.request.method == "PATCH")

    def get_row(self, write: ProjectWrite) -> Any:
        return get_row(write, self.model, self.kwargs["id"])


class CreateRowMixin(RowViewSet):
    @project_write_schema
    def create(self, request: Request, project_id: UUID) -> Response:
        def apply_changes(write: ProjectWrite) -> None:
            values = self.get_values()
            if existing_row := find_row(write, self.model, values["id"]):
                self.perform_repeated_create(write, existing_row)
            else:
                self.perform_create(write, values)

        return self.run_write(apply_changes)

    def perform_repeated_create(self, write: ProjectWrite, row: Any) -> None:
        """Handle a create whose id the project has already. By default it succeeds and changes nothing."""

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        row = self.model(project_id=write.project_id, **values)
        if isinstance(row, OrderedRow):
            row.sort_index = get_append_index(row)
        write.create(row)


class UpdateRowMixin(RowViewSet):
    @project_write_schema
    def partial_update(self, request: Request, project_id: UUID, id: UUID) -> Response:
        def apply_changes(write: ProjectWrite) -> None:
            values = self.get_values()
            edited_at = values.pop("edited_at", None)
            self.perform_update(write, self.get_row(write), values, edited_at)

        return self.run_write(apply_changes)

    def perform_update(self, write: ProjectWrite, row: Any, values: Values, edited_at: int | None) -> None:
        update_row(write, row, values, edited_at)


class DeleteRowMixin(RowViewSet):
    @project_write_schema
    def destroy(self, request: Request, project_id: UUID, id: UUID) -> Response:
        return self.run_write(lambda write: self.perform_destroy(write, self.get_row(write)))

    def perform_destroy(self, write: ProjectWrite, row: Any) -> None:
        write.delete(row)


class MoveRowMixin(RowViewSet):
    def get_serializer_class(self) -> type[BaseSerializer[Any]] | None:
        return MoveSerializer if self.action == "move" else super().get_serializer_class()

    @project_write_schema
    @action(detail=True, methods=["post"])
    def move(self, request: Request, project_id: UUID, id: UUID) -> Response:
        return self.run_write(lambda write: move_row(write, self.get_row(write), self.get_values()["after_id"]))


def build_row_routes(table: str, viewset: type[RowViewSet]) -> list[URLPattern | URLResolver]:
    """Route `projects/{projectId}/<table>`, `…/{id}` and the viewset's extra actions."""
    router = SimpleRouter(trailing_slash=False, use_regex_path=False)
    router.register(f"projects/<uuid:project_id>/{table}", viewset, basename=table)
    return list(router.urls)

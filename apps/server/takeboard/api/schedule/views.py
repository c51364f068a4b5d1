from takeboard.api.schedule.serializers import (
    CallSheetCreateSerializer,
    CallSheetUpdateSerializer,
    CrewCallCreateSerializer,
    CrewCallUpdateSerializer,
    ShootDayCreateSerializer,
    ShootDayUpdateSerializer,
)
from takeboard.api.sync.viewsets import CreateRowMixin, DeleteRowMixin, MoveRowMixin, UpdateRowMixin, Values
from takeboard.projects.writes import ProjectWrite
from takeboard.schedule.models import CallSheet, CrewCall, ShootDay
from takeboard.schedule.services import (
    create_call_sheet,
    create_crew_call,
    create_shoot_day,
    restore_call_sheet,
    update_call_sheet,
)


class ShootDayViewSet(CreateRowMixin, UpdateRowMixin, DeleteRowMixin, MoveRowMixin):
    model = ShootDay
    event_name = "plan:update"
    serializer_classes = {"create": ShootDayCreateSerializer, "partial_update": ShootDayUpdateSerializer}

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        create_shoot_day(write, values)


class CallSheetViewSet(CreateRowMixin, UpdateRowMixin, DeleteRowMixin):
    model = CallSheet
    event_name = "plan:update"
    serializer_classes = {"create": CallSheetCreateSerializer, "partial_update": CallSheetUpdateSerializer}

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        create_call_sheet(write, values)

    def perform_repeated_create(self, write: ProjectWrite, row: CallSheet) -> None:
        restore_call_sheet(write, row)

    def perform_update(self, write: ProjectWrite, row: CallSheet, values: Values, edited_at: int | None) -> None:
        update_call_sheet(write, row, values, edited_at)


class CrewCallViewSet(CreateRowMixin, UpdateRowMixin, DeleteRowMixin):
    model = CrewCall
    event_name = "plan:update"
    serializer_classes = {"create": CrewCallCreateSerializer, "partial_update": CrewCallUpdateSerializer}

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        create_crew_call(write, values)

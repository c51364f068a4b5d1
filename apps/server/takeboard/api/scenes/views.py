from takeboard.api.scenes.serializers import SceneCreateSerializer, SceneUpdateSerializer
from takeboard.api.sync.viewsets import CreateRowMixin, DeleteRowMixin, MoveRowMixin, UpdateRowMixin, Values
from takeboard.projects.writes import ProjectWrite
from takeboard.shots.models import Scene
from takeboard.shots.scenes import create_scene, update_scene


class SceneViewSet(CreateRowMixin, UpdateRowMixin, DeleteRowMixin, MoveRowMixin):
    model = Scene
    event_name = "plan:update"
    serializer_classes = {"create": SceneCreateSerializer, "partial_update": SceneUpdateSerializer}

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        create_scene(write, values)

    def perform_update(self, write: ProjectWrite, row: Scene, values: Values, edited_at: int | None) -> None:
        update_scene(write, row, values, edited_at)

from takeboard.api.comments.serializers import CommentCreateSerializer
from takeboard.api.sync.viewsets import CreateRowMixin, DeleteRowMixin, Values
from takeboard.comments.models import Comment
from takeboard.comments.services import create_comment, delete_comment
from takeboard.projects.roles import MEMBER_ROLES
from takeboard.projects.writes import ProjectWrite


class CommentViewSet(CreateRowMixin, DeleteRowMixin):
    model = Comment
    event_name = "comment:new"
    roles = MEMBER_ROLES
    serializer_classes = {"create": CommentCreateSerializer}

    def perform_create(self, write: ProjectWrite, values: Values) -> None:
        create_comment(write, **values)

    def perform_destroy(self, write: ProjectWrite, row: Comment) -> None:
        delete_comment(write, row)

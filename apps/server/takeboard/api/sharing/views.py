from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.authentication import get_user_id
from takeboard.api.sharing.serializers import ShareLinkSerializer
from takeboard.projects.access import require_role
from takeboard.projects.roles import EDITOR_ROLES
from takeboard.sharing.links import build_link_url, create_link, get_active_link, revoke_link
from takeboard.sharing.models import ShareLink


def build_link_response(link: ShareLink | None) -> Response:
    return Response(ShareLinkSerializer({"url": build_link_url(link) if link else None}).data)


@extend_schema(request=None, responses={200: ShareLinkSerializer})
class ShareLinkView(APIView):
    def get(self, request: Request, project_id: UUID) -> Response:
        require_role(project_id=project_id, user_id=get_user_id(request), roles=EDITOR_ROLES)
        return build_link_response(get_active_link(project_id=project_id))

    def post(self, request: Request, project_id: UUID) -> Response:
        require_role(project_id=project_id, user_id=get_user_id(request), roles=EDITOR_ROLES)
        return build_link_response(create_link(project_id=project_id, user_id=get_user_id(request)))

    def delete(self, request: Request, project_id: UUID) -> Response:
        require_role(project_id=project_id, user_id=get_user_id(request), roles=EDITOR_ROLES)
        revoke_link(project_id=project_id)
        return build_link_response(None)

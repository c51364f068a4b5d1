"""Several writes in one request. Each runs through the view of its own route, with that view's checks and event."""

from io import BytesIO
from typing import Any
from uuid import UUID

import orjson
from django.core.handlers.wsgi import WSGIRequest
from django.db import transaction
from django.urls import ResolverMatch, resolve
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from takeboard.api.batch.serializers import BatchResultSerializer, BatchSerializer
from takeboard.api.projects.views import ChangesView, ProjectView
from takeboard.api.renderers import CamelCaseDict
from takeboard.api.shots.views import ShotNumbersView
from takeboard.api.sync.serializers import CursorSerializer
from takeboard.api.sync.viewsets import RowViewSet
from takeboard.api.validation import validate_input
from takeboard.core.errors import InvalidInputError


class BatchView(APIView):
    @extend_schema(request=BatchSerializer, parameters=[CursorSerializer], responses=BatchResultSerializer)
    def post(self, request: Request, project_id: UUID) -> Response:
        """Apply `writes` in order until one fails. If that is the first one, answer with its error."""
        applied_count = 0
        for write in validate_input(BatchSerializer, request.data)["writes"]:
            with transaction.atomic():
                response = _run_write(request, write)
                if response.status_code >= 400:
                    transaction.set_rollback(True)
                    break
            applied_count += 1
        if applied_count == 0:
            return response

        # The transaction still holds the clock lock, so the cursor and the rows agree.
        change_set = ChangesView().get(request, project_id).data
        return Response(CamelCaseDict(appliedCount=applied_count, changeSet=change_set))


def _run_write(batch_request: Request, write: dict[str, Any]) -> Response:
    match = resolve(batch_request.path_info.removesuffix("/batch") + write["path"])
    if not _is_batchable(match, write["method"]):
        raise InvalidInputError("not_batchable", f"A batch cannot contain {write['method']} {write['path']}.")

    body = orjson.dumps(write.get("body", {}))
    environ = {
        "REQUEST_METHOD": write["method"],
        "CONTENT_TYPE": "application/json",
        "CONTENT_LENGTH": str(len(body)),
        "HTTP_AUTHORIZATION": batch_request.headers["Authorization"],
        "HTTP_IDEMPOTENCY_KEY": write["idempotency_key"],
        "wsgi.input": BytesIO(body),
    }
    response: Response = match.func(WSGIRequest(environ), **match.kwargs)
    return response


def _is_batchable(match: ResolverMatch, method: str) -> bool:
    """Admit only the idempotent JSON writes, which have no effect outside the transaction."""
    view_class = match.func.cls  # type: ignore[attr-defined]
    return issubclass(view_class, RowViewSet | ShotNumbersView) or (view_class, method) == (ProjectView, "PATCH")

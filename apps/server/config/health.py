import logging

from django.db import Error as DatabaseError
from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse

from takeboard.api.middleware import Handler

logger = logging.getLogger(__name__)


def answer_health_check(get_response: Handler) -> Handler:
    """Answer `/health` before the host check and the HTTPS redirect, which a load balancer's probe would fail."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path_info != "/health":
            return get_response(request)
        status, status_code = ("ok", 200) if _is_database_reachable() else ("database_unavailable", 503)
        return JsonResponse({"status": status}, status=status_code, headers={"Cache-Control": "no-store"})

    return handle_request


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError as error:
        logger.error("The health check failed: %r", error)
        return False
    return True

import logging
import time

from django.http import HttpRequest, HttpResponse

from takeboard.api.middleware import Handler

logger = logging.getLogger("takeboard.request")


def log_request(get_response: Handler) -> Handler:
    """Replace uvicorn's access log, which has no duration or user and includes users' search text in queries."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        response = get_response(request)
        fields = {
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            "client_ip": request.META.get("REMOTE_ADDR"),
            # DRF sets request.user once it has authenticated the request.
            "user_id": getattr(getattr(request, "user", None), "id", None),
        }
        logger.info("%s %s", request.method, request.path, extra={"fields": fields})
        return response

    return handle_request

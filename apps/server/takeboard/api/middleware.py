import gzip
import logging
from collections.abc import Callable
from contextlib import ExitStack

from django.db import OperationalError, transaction
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.cache import patch_vary_headers
from rest_framework.response import Response

from takeboard.core.connections import release_connection
from takeboard.core.row_security import run_as_user

logger = logging.getLogger(__name__)

type Handler = Callable[[HttpRequest], HttpResponse]

# A smaller body fits in one packet anyway.
MIN_COMPRESSED_BYTES = 1400
# The request.META entry that holds the request's transaction until end_request_transaction() removes it.
TRANSACTION_KEY = "takeboard.transaction"


def enforce_row_security(get_response: Handler) -> Handler:
    """Run each API request, including its rendering, in one transaction under the policies.

    A GET request reads one snapshot and therefore should not write. An error response rolls back.
    """

    def handle_request(request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith("/api/"):
            return get_response(request)
        try:
            with ExitStack() as stack:
                stack.enter_context(run_as_user(None, snapshot=request.method in ("GET", "HEAD")))
                request.META[TRANSACTION_KEY] = stack
                response = get_response(request)
                is_refused = response.status_code >= 400 and not getattr(response, "keeps_writes", False)
                if is_refused and TRANSACTION_KEY in request.META:
                    transaction.set_rollback(True)
        except OperationalError as error:
            # Connecting and committing happen outside the view, so the API's exception handler never sees these.
            logger.error("The request's transaction failed: %r", error)
            errors = [{"code": "server_busy", "detail": "The database is unavailable.", "attr": None}]
            return JsonResponse({"type": "server_error", "errors": errors}, status=503)
        return response

    return handle_request


def end_request_transaction(request: HttpRequest) -> None:
    """Commit and release the connection before a view waits for an outside service, which could exhaust the pool.

    The rest of the view must query inside `run_as_user` or `bypass_row_security` blocks, which commit separately.
    """
    request.META.pop(TRANSACTION_KEY).close()
    release_connection()


def disable_default_caching(get_response: Handler) -> Handler:
    """Keep responses out of HTTP caches, which outlive a sign-out, unless the view has set Cache-Control."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def release_response_data(get_response: Handler) -> Handler:
    """Free a rendered response's data at once. DRF keeps it in a reference cycle, and a ChangeSet can take 10 MB."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if isinstance(response, Response):
            response.data = None
        return response

    return handle_request


def compress_json(get_response: Handler) -> Handler:
    """Gzip JSON at the fastest level. Django's GZipMiddleware has a fixed, slower level and also compresses JPEG."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if response.get("Content-Type") != "application/json" or len(response.content) < MIN_COMPRESSED_BYTES:
            return response
        patch_vary_headers(response, ["Accept-Encoding"])
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            response.content = gzip.compress(response.content, compresslevel=1)
            response["Content-Encoding"] = "gzip"
        return response

    return handle_request

import logging
from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.db import OperationalError
from drf_standardized_errors.handler import ExceptionHandler
from psycopg.errors import CheckViolation, DataError, InsufficientPrivilege, UniqueViolation
from rest_framework import status
from rest_framework.exceptions import APIException, ParseError, PermissionDenied
from rest_framework.response import Response

from takeboard.core import errors
from takeboard.core.casing import to_camel_case

logger = logging.getLogger(__name__)

STATUS_CODES = {
    errors.InvalidInputError: status.HTTP_400_BAD_REQUEST,
    errors.ForbiddenError: status.HTTP_403_FORBIDDEN,
    errors.NotFoundError: status.HTTP_404_NOT_FOUND,
    errors.ConflictError: status.HTTP_409_CONFLICT,
    errors.TooLargeError: status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
    errors.RateLimitError: status.HTTP_429_TOO_MANY_REQUESTS,
    errors.UnavailableError: status.HTTP_503_SERVICE_UNAVAILABLE,
}


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, errors.DomainError):
            return _convert_domain_error(exc)
        if isinstance(exc, SuspiciousOperation):
            return ParseError(str(exc))
        if isinstance(exc.__cause__, InsufficientPrivilege):
            logger.warning("The database denied a request: %s", exc)
            return PermissionDenied()
        if isinstance(exc.__cause__, UniqueViolation):
            return _convert_domain_error(errors.ConflictError("already_exists", "A row with this id already exists."))
        if isinstance(exc.__cause__, CheckViolation | DataError):
            # A 5xx would make the client retry the write forever and block its queue.
            logger.error("Validation admitted a value that the database rejects: %s", type(exc.__cause__).__name__)
            return _convert_domain_error(errors.InvalidInputError("invalid", "A value is out of range."))
        if isinstance(exc, OperationalError):
            # Lock timeouts, deadlocks and lost connections: the client retries.
            return _convert_domain_error(errors.UnavailableError("server_busy", "The database is busy."))
        return super().convert_known_exceptions(exc)

    def get_response(self, exc: APIException, data: dict[str, Any]) -> Response:
        for error in data["errors"]:
            error["attr"] = error["attr"] and to_camel_case(error["attr"])
        response = super().get_response(exc, data)
        response.keeps_writes = getattr(self.exc, "keeps_writes", False)  # type: ignore[attr-defined]
        return response


def _convert_domain_error(error: errors.DomainError) -> APIException:
    exception = APIException(error.detail, error.code)
    exception.status_code = next(code for error_class, code in STATUS_CODES.items() if isinstance(error, error_class))
    return exception

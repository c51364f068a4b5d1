"""Parsers that convert keys to snake_case and enforce the view's `max_body_bytes`."""

from collections.abc import Mapping
from typing import IO, Any

import orjson
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from djangorestframework_camel_case.util import underscoreize
from rest_framework import parsers
from rest_framework.exceptions import ParseError

from takeboard.core.errors import TooLargeError

DEFAULT_MAX_BODY_BYTES = 1024 * 1024
# Allowance for the boundaries and other fields around an uploaded file.
MULTIPART_OVERHEAD_BYTES = 4096

type ParserContext = Mapping[str, Any] | None


class JSONParser(parsers.JSONParser):
    def parse(self, stream: IO[Any], media_type: str | None = None, parser_context: ParserContext = None) -> Any:
        _check_body_size(parser_context)
        try:
            return underscoreize(orjson.loads(stream.read()))
        except (orjson.JSONDecodeError, RecursionError) as error:
            raise ParseError(f"The body is not valid JSON: {error}") from error


class MultiPartParser(parsers.MultiPartParser):
    def parse(self, stream: IO[Any], media_type: str | None = None, parser_context: ParserContext = None) -> Any:
        _check_body_size(parser_context, overhead_bytes=MULTIPART_OVERHEAD_BYTES)
        return CamelCaseMultiPartParser().parse(stream, media_type, parser_context)


def _check_body_size(parser_context: ParserContext, *, overhead_bytes: int = 0) -> None:
    assert parser_context is not None
    max_body_bytes = getattr(parser_context["view"], "max_body_bytes", DEFAULT_MAX_BODY_BYTES)
    if int(parser_context["request"].META["CONTENT_LENGTH"]) > max_body_bytes + overhead_bytes:
        raise TooLargeError("body_too_large", f"The request body exceeds {max_body_bytes} bytes.")

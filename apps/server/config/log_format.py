"""One JSON object per log line, without the tokens that invite and share paths hold."""

import logging
import re
from datetime import UTC, datetime

import orjson

TOKEN_SEGMENT_PATTERN = re.compile(r"(/(?:invites?|share|share-links)/)[A-Za-z0-9_-]+")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            # A lone surrogate is not valid in JSON.
            "message": record.getMessage().encode(errors="replace").decode(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info).encode(errors="replace").decode()
        # Django's own records and tracebacks quote paths too, so the whole line is redacted.
        return TOKEN_SEGMENT_PATTERN.sub(r"\1[token]", orjson.dumps(entry, option=orjson.OPT_UTC_Z).decode())

from pathlib import Path
from typing import Any
from wsgiref.headers import Headers

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from servestatic import ServeStaticASGI

from config.body_limit import AsgiApplication

HASHED_FILE_PATTERN = r"[.-][0-9a-f]{32}(@\dx)?\.\w+$"


def serve_static_files(application: AsgiApplication) -> AsgiApplication:
    """Serve the files of `WEB_ROOT`, or their precompressed copies, without entering Django."""
    if not settings.WEB_ROOT:
        return application
    if not Path(settings.WEB_ROOT, "index.html").is_file():
        raise ImproperlyConfigured(f"WEB_ROOT={settings.WEB_ROOT} has no index.html. Run `npm run build:web`.")

    file_server: AsgiApplication = ServeStaticASGI(
        application,
        root=settings.WEB_ROOT,
        autorefresh=settings.WEB_ROOT_AUTOREFRESH,
        max_age=0,
        immutable_file_test=HASHED_FILE_PATTERN,
        add_headers_function=_add_security_headers,
    )

    async def handle_request(scope: dict[str, Any], receive: Any, send: Any) -> None:
        # The service worker replays index.html with its headers for every route, so it needs those of config.web.
        is_django_path = scope["path"].startswith(("/api/", "/index.html"))
        await (application if is_django_path else file_server)(scope, receive, send)

    return handle_request


def _add_security_headers(headers: Headers, path: str, url: str) -> None:
    headers["X-Content-Type-Options"] = "nosniff"

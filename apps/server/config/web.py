from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

TOKEN_PATH_PREFIXES = ("/share/", "/invite/")


@require_safe
def serve_web_app(request: HttpRequest) -> HttpResponse:
    """Serve `index.html` for the client-side routes. WhiteNoise serves the other files of `WEB_ROOT`."""
    is_file_request = bool(Path(request.path).suffix)
    if not settings.WEB_ROOT or is_file_request:
        raise Http404
    response = HttpResponse(Path(settings.WEB_ROOT, "index.html").read_bytes(), headers={"Cache-Control": "no-cache"})
    if request.path.startswith(TOKEN_PATH_PREFIXES):
        response["Referrer-Policy"] = "no-referrer"
        response["X-Robots-Tag"] = "noindex"
    return response

from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

TOKEN_PATH_PREFIXES = ("/share/", "/invite/")

# The print iframe inherits this policy.
CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # Google Maps requires 'unsafe-eval' and blob:. Inline scripts stay blocked.
        "script-src 'self' 'unsafe-eval' blob: https://maps.googleapis.com https://maps.gstatic.com",
        # React Native for Web and printed documents write inline styles.
        "style-src 'self' 'unsafe-inline' https://fonts.googleapis.com",
        "font-src 'self' data: https://fonts.gstatic.com",
        # The hosts of map tiles, crash reports and the API are settings of the build, unknown to the server.
        "img-src 'self' data: blob: https:",
        "connect-src 'self' data: blob: https: wss:",
        "frame-src 'self' https://*.google.com",
        "frame-ancestors 'none'",
        "object-src 'none'",
        "base-uri 'self'",
        "form-action 'self'",
    ]
)


@require_safe
def serve_web_app(request: HttpRequest) -> HttpResponse:
    """Serve `index.html` for the client-side routes. config.static_files serves the other files of `WEB_ROOT`."""
    if not settings.WEB_ROOT or Path(request.path).suffix not in ("", ".html"):
        raise Http404
    headers = {"Cache-Control": "no-cache", "Content-Security-Policy": CONTENT_SECURITY_POLICY}
    response = HttpResponse(Path(settings.WEB_ROOT, "index.html").read_bytes(), headers=headers)
    if request.path.startswith(TOKEN_PATH_PREFIXES):
        response["Referrer-Policy"] = "no-referrer"
        response["X-Robots-Tag"] = "noindex"
    return response

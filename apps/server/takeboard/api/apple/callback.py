"""Apple posts its response to an https URL, from which the browser is sent back to the app."""

from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_POST

from takeboard.api.parsers import DEFAULT_MAX_BODY_BYTES

CALLBACK_URL_NAME = "apple-callback"
NATIVE_RETURN_URL = "takeboard://sign-in"
WEB_STATE_PREFIX = "web."
RELAYED_FIELDS = ("state", "code", "id_token", "user", "error")
MAX_QUERY_LENGTH = 8192


def build_callback_url(request: HttpRequest) -> str:
    """Return the `redirect_uri` of the app's authorization request. Apple accepts https only."""
    return f"https://{request.get_host()}{reverse(CALLBACK_URL_NAME)}"


@require_POST
@never_cache
def relay_apple_response(request: HttpRequest) -> HttpResponse:
    """Redirect to one of two fixed URLs. The app checks `state`; nothing here is trusted."""
    if int(request.headers.get("Content-Length", 0)) > DEFAULT_MAX_BODY_BYTES:
        return HttpResponse(f"The request body exceeds {DEFAULT_MAX_BODY_BYTES} bytes.", "text/plain", status=413)
    query = urlencode({name: request.POST[name] for name in RELAYED_FIELDS if name in request.POST})
    if len(query) > MAX_QUERY_LENGTH:
        return HttpResponse(f"The response exceeds {MAX_QUERY_LENGTH} characters.", "text/plain", status=400)
    is_web = request.POST.get("state", "").startswith(WEB_STATE_PREFIX)
    return_url = f"{settings.APP_URL}/sign-in" if is_web else NATIVE_RETURN_URL
    # A fragment keeps the code and the token out of access logs and Referer headers.
    return HttpResponse(status=303, headers={"Location": f"{return_url}#{query}"})

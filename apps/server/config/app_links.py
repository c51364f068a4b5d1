"""The files with which iOS and Android verify that this host may open its invite links in the app."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def serve_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404
    detail = {"appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APPLICATION_ID}"], "components": [{"/": "/invite/*"}]}
    return JsonResponse({"applinks": {"details": [detail]}})


@require_safe
def serve_android_asset_links(request: HttpRequest) -> JsonResponse:
    """Android takes the paths from the app's intent filter."""
    if not settings.ANDROID_CERT_FINGERPRINTS:
        raise Http404
    target = {
        "namespace": "android_app",
        "package_name": settings.APPLICATION_ID,
        "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
    }
    return JsonResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}], safe=False)

from django.urls import include, path, re_path

from config.app_links import serve_android_asset_links, serve_apple_association
from config.web import serve_web_app

urlpatterns = [
    path("api/v1/", include("takeboard.api.urls")),
    path(".well-known/apple-app-site-association", serve_apple_association),
    path(".well-known/assetlinks.json", serve_android_asset_links),
    re_path(r"^(?!api/|\.well-known/)", serve_web_app),
]

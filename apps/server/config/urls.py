from django.urls import include, path, re_path

from config.web import serve_web_app

urlpatterns = [
    path("api/v1/", include("takeboard.api.urls")),
    re_path(r"^(?!api/)", serve_web_app),
]

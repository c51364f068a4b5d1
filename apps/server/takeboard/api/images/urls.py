from django.urls import path

from takeboard.api.images.views import ImageFileView, ImageUploadView, ImageViewSet
from takeboard.api.sync.viewsets import build_row_routes

urlpatterns = [
    *build_row_routes("images", ImageViewSet),
    path("projects/<uuid:project_id>/images/<uuid:id>/<str:size>", ImageFileView.as_view()),
    path("projects/<uuid:project_id>/shots/<uuid:id>/images", ImageUploadView.as_view()),
]

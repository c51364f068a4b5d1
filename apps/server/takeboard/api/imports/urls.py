from django.urls import path

from takeboard.api.imports.views import ImportDetailView, ImportListView, ImportPreviewView

urlpatterns = [
    path("projects/<uuid:project_id>/imports", ImportListView.as_view()),
    path("projects/<uuid:project_id>/imports/preview", ImportPreviewView.as_view()),
    path("projects/<uuid:project_id>/imports/<uuid:id>", ImportDetailView.as_view()),
]

from django.urls import path

from takeboard.api.projects.views import ChangesView, ProjectListView, ProjectView

urlpatterns = [
    path("projects", ProjectListView.as_view()),
    path("projects/<uuid:project_id>", ProjectView.as_view()),
    path("projects/<uuid:project_id>/changes", ChangesView.as_view()),
]

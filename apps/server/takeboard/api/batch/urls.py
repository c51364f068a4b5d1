from django.urls import path

from takeboard.api.batch.views import BatchView

urlpatterns = [path("projects/<uuid:project_id>/batch", BatchView.as_view())]

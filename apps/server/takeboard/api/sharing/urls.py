from django.urls import path

from takeboard.api.sharing.public_views import SharedImageView, SharedStoryboardView
from takeboard.api.sharing.views import ShareLinkView

urlpatterns = [
    path("projects/<uuid:project_id>/share-link", ShareLinkView.as_view()),
    path("share-links/<slug:token>", SharedStoryboardView.as_view()),
    path("share-links/<slug:token>/images/<uuid:id>/<str:size>", SharedImageView.as_view()),
]

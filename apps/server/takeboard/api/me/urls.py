from django.urls import path

from takeboard.api.me.views import MeView

urlpatterns = [path("me", MeView.as_view())]

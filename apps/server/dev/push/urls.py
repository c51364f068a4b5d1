from django.urls import path

from dev.push.views import list_device_messages

urlpatterns = [path("devices/<str:token>/messages", list_device_messages)]

from django.urls import include, path

from config.urls import urlpatterns as production_urlpatterns
from dev.outbox import list_outbox

urlpatterns = [
    path("dev/outbox", list_outbox),
    path("dev/push/", include("dev.push.urls")),
    path("dev/store/", include("dev.store.urls")),
    *production_urlpatterns,
]

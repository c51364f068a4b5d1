from takeboard.api.scenes.views import SceneViewSet
from takeboard.api.sync.viewsets import build_row_routes

urlpatterns = build_row_routes("scenes", SceneViewSet)

import gc
import os
from importlib import import_module
from typing import Any

from django.conf import settings
from django.core.wsgi import get_wsgi_application

from config.body_limit import limit_request_body
from config.static_files import serve_static_files
from config.wsgi_adapter import adapt_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


def create_application() -> Any:
    http_application = limit_request_body(serve_static_files(adapt_wsgi_application(get_wsgi_application())))
    # Otherwise the first request imports every view, after /health has already reported success.
    import_module(settings.ROOT_URLCONF)
    # The module imports models, which needs the django.setup() call in get_wsgi_application().
    from takeboard.realtime.server import RealtimeServer

    return RealtimeServer().wrap_application(http_application)


application = create_application()
# Otherwise each full collection traverses the imported modules, and pauses every request of the process meanwhile.
gc.freeze()

"""Development settings: fakes in place of outside services, so that PostgreSQL is the only dependency."""

import os
from pathlib import Path

os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/takeboard")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key-development-only")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("APP_URL", "http://localhost:8081")
os.environ.setdefault("HTTPS_ONLY", "false")
os.environ.setdefault("EMAIL_URL", "smtp://localhost")
os.environ.setdefault("EMAIL_FROM", "Takeboard <hello@takeboard.test>")
os.environ.setdefault("REDIS_URL", "memory://localhost")
os.environ.setdefault("LOG_LEVEL", "WARNING")
os.environ.setdefault("MEDIA_ROOT", str(Path(__file__).resolve().parent / "data"))

from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, LOGGING, MEDIA_ROOT

INSTALLED_APPS = [*INSTALLED_APPS, "dev", "dev.push", "dev.store"]
ROOT_URLCONF = "dev.urls"
CORS_ALLOW_ALL_ORIGINS = True
WEB_ROOT_AUTOREFRESH = True
# Plain text, in which a traceback is readable.
LOGGING = {**LOGGING, "handlers": {"console": {"class": "logging.StreamHandler"}}}

# State of the fakes. It sits beside the images, so that one variable isolates a server.
DEV_DATA_DIR = Path(MEDIA_ROOT) / "fakes"

MAILERS = {"default": {"BACKEND": "dev.outbox.OutboxEmailBackend"}}
PUSH_BACKEND = "dev.push.backend.FakePush"
WEATHER_BACKEND = "dev.weather.FakeWeather"
PURCHASE_VERIFIER = "dev.store.verifier.FakePurchaseVerifier"
CELERY_TASK_ALWAYS_EAGER = True

SIGN_IN_CODES_PER_HOUR_BY_EMAIL = 1_000
SIGN_IN_CODES_PER_HOUR_BY_IP = 100_000

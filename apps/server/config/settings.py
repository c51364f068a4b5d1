"""Production settings. docs/configuration.md describes the variables."""

from pathlib import Path
from typing import Any

import orjson
from botocore.config import Config
from celery.schedules import crontab
from corsheaders.defaults import default_headers

from config.environment import check_required_variables, env
from config.openapi import SPECTACULAR_SETTINGS as SPECTACULAR_SETTINGS

check_required_variables()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY: str = env.str("SECRET_KEY")
DEBUG = False
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
APP_URL: str = env.str("APP_URL").rstrip("/")

INSTALLED_APPS = [
    "django.contrib.postgres",
    "corsheaders",
    "drf_spectacular",
    "drf_standardized_errors",
    "pgtrigger",
    "rest_framework",
    "takeboard.core",
    "takeboard.accounts",
    "takeboard.billing",
    "takeboard.projects",
    "takeboard.schedule",
    "takeboard.shots",
    "takeboard.comments",
    "takeboard.sharing",
    "takeboard.imports",
    "takeboard.profiles",
]

MIDDLEWARE = [
    "config.health.answer_health_check",
    "config.request_log.log_request",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "takeboard.api.middleware.compress_json",
    "takeboard.api.middleware.disable_default_caching",
    "takeboard.api.middleware.release_response_data",
    "takeboard.api.middleware.enforce_row_security",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
        # The pool doubles its retry delay until this timeout. At the default, 300 s, it outlasts an outage by minutes.
        "reconnect_timeout": 2,
    },
    # Prepared statements save planning the row-level policies on every query.
    server_side_binding=True,
    prepare_threshold=2,
)

SECURE_SSL_REDIRECT: bool = env.bool("HTTPS_ONLY", default=True)
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_REFERRER_POLICY = "strict-origin"
# Apple sign-in returns in a popup, which must keep its opener.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
CORS_ALLOWED_ORIGINS: list[str] = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = (*default_headers, "idempotency-key")
# Each view has its own, lower limit; see takeboard.api.parsers.
DATA_UPLOAD_MAX_MEMORY_SIZE = 16 * 1024 * 1024
SILENCED_SYSTEM_CHECKS = [
    # CSRF: the only credential is a bearer token, which a browser never attaches by itself.
    "security.W003",
    # HSTS preloading binds a whole registered domain for good, which is its owner's decision.
    "security.W021",
]

WEB_ROOT: str | None = env.str("WEB_ROOT", default=None)
WEB_ROOT_AUTOREFRESH = False

APPLICATION_ID = "app.takeboard"
APPLE_TEAM_ID: str | None = env.str("APPLE_TEAM_ID", default=None)
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])

MEDIA_ROOT: str = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
# django-storages reads the credentials from AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.
AWS_STORAGE_BUCKET_NAME: str | None = env.str("S3_BUCKET", default=None)
AWS_S3_ENDPOINT_URL: str | None = env.str("S3_ENDPOINT_URL", default=None)
# The default timeouts are 60 s, for which a request would hold its thread.
AWS_S3_CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 2})
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage"
        if AWS_STORAGE_BUCKET_NAME
        else "django.core.files.storage.FileSystemStorage"
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

_smtp = env.email_url("EMAIL_URL")
DEFAULT_FROM_EMAIL: str = env.str("EMAIL_FROM")
MAILERS = {
    "default": {
        "BACKEND": "django.core.mail.backends.smtp.EmailBackend",
        "OPTIONS": {
            "host": _smtp["EMAIL_HOST"],
            "port": _smtp["EMAIL_PORT"],
            "username": _smtp["EMAIL_HOST_USER"],
            "password": _smtp["EMAIL_HOST_PASSWORD"],
            "use_tls": _smtp.get("EMAIL_USE_TLS", False),
            "use_ssl": _smtp.get("EMAIL_USE_SSL", False),
            "timeout": 10,
        },
    }
}

SIGN_IN_CODES_PER_HOUR_BY_EMAIL = 8
SIGN_IN_CODES_PER_HOUR_BY_IP = 100
APPLE_CLIENT_ID: str | None = env.str("APPLE_CLIENT_ID", default=None)
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY: str = env.str("APPLE_PRIVATE_KEY", default="", multiline=True)
APPLE_API_URL: str = env.str("APPLE_API_URL", default="https://appleid.apple.com").rstrip("/")

# Dotted class paths. Without one, the feature reports that it is unavailable.
PUSH_BACKEND: str | None = env.str("PUSH_BACKEND", default=None)
WEATHER_BACKEND: str | None = env.str("WEATHER_BACKEND", default=None)
PURCHASE_VERIFIER: str | None = env.str("PURCHASE_VERIFIER", default=None)

CELERY_BROKER_URL: str = env.str("REDIS_URL")
CELERY_TASK_IGNORE_RESULT = True
# A request must not wait for an unreachable broker. Beat resends what could not be published.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}
CELERY_BEAT_SCHEDULE = {
    "resend-pending-pushes": {"task": "takeboard.comments.tasks.resend_pending_pushes", "schedule": 30},
    "retry-apple-revocations": {
        "task": "takeboard.accounts.tasks.retry_apple_revocations",
        "schedule": crontab("*/15"),
    },
    "purge-credentials": {"task": "takeboard.accounts.tasks.purge_credentials", "schedule": crontab(0, 3)},
    "purge-idempotency-keys": {"task": "takeboard.projects.tasks.purge_idempotency_keys", "schedule": crontab(5, 3)},
    "purge-deleted-projects": {"task": "takeboard.projects.tasks.purge_deleted_projects", "schedule": crontab(10, 3)},
    "purge-orphaned-files": {"task": "takeboard.shots.tasks.purge_orphaned_files", "schedule": crontab(30, 3)},
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["takeboard.api.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["takeboard.api.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["takeboard.api.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "takeboard.api.renderers.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "takeboard.api.schema.ApiSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "UNAUTHENTICATED_USER": None,
    "COERCE_DECIMAL_TO_STRING": False,
    "TIME_FORMAT": "%H:%M",
    "ORJSON_RENDERER_OPTIONS": [orjson.OPT_UTC_Z],
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "takeboard.api.exceptions.ApiExceptionHandler",
    "ENABLE_IN_DEBUG_FOR_UNHANDLED_EXCEPTIONS": True,
}

LOG_LEVEL: str = env.str("LOG_LEVEL", default="INFO")
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "config.log_format.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "takeboard": {"level": LOG_LEVEL},
        "django": {"handlers": [], "level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"level": LOG_LEVEL},
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}

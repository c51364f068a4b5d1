import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

REQUIRED_VARIABLES = ["ALLOWED_HOSTS", "APP_URL", "DATABASE_URL", "EMAIL_FROM", "EMAIL_URL", "REDIS_URL", "SECRET_KEY"]


def check_required_variables() -> None:
    """Name every missing variable at once. An empty value counts as missing, which django-environ would accept."""
    if missing_names := [name for name in REQUIRED_VARIABLES if not env.str(name, default="").strip()]:
        raise ImproperlyConfigured(f"Set these environment variables: {', '.join(missing_names)}")

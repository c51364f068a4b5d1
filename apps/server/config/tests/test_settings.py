"""Each test loads the production settings in a new process."""

import secrets
import subprocess
import sys

from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "ALLOWED_HOSTS": "takeboard.test",
    "APP_URL": "https://takeboard.test",
    "DATABASE_URL": "postgres://127.0.0.1/unused",
    "EMAIL_FROM": "hello@takeboard.test",
    "EMAIL_URL": "smtp+tls://user:password@127.0.0.1:587",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": secrets.token_hex(32),
}


def run_python(*arguments, environment):
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True)


def test_deployment_check_finds_no_issue():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING", environment=PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


def test_start_fails_and_names_every_missing_variable():
    result = run_python("-c", "import config.asgi", environment={})

    assert result.returncode == 1
    assert result.stderr.endswith(f"Set these environment variables: {', '.join(PRODUCTION_ENVIRONMENT)}\n")


def test_start_fails_on_an_empty_secret():
    result = run_python("-c", "import config.asgi", environment={**PRODUCTION_ENVIRONMENT, "SECRET_KEY": ""})

    assert result.stderr.endswith("Set these environment variables: SECRET_KEY\n")

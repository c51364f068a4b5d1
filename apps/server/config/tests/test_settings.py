"""Each test loads the production settings in a new process."""

import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from takeboard.accounts.tests.apple_server import DEVELOPER_KEY, encode_pem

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


@pytest.mark.parametrize(
    ("private_key", "expected_returncode", "expected_text"),
    [
        (encode_pem(DEVELOPER_KEY), 0, "no issues"),
        (encode_pem(DEVELOPER_KEY).replace("\n", r"\n"), 0, "no issues"),
        ("", 0, "without APPLE_PRIVATE_KEY"),
        ("AuthKey.p8", 1, "APPLE_PRIVATE_KEY is not a P-256 private key"),
    ],
    ids=["pem", "escaped-pem", "missing", "malformed"],
)
def test_deployment_check_validates_the_apple_key(private_key, expected_returncode, expected_text):
    apple_ids = {"APPLE_CLIENT_ID": "client", "APPLE_TEAM_ID": "team", "APPLE_KEY_ID": "key"}
    environment = {**PRODUCTION_ENVIRONMENT, **apple_ids, "APPLE_PRIVATE_KEY": private_key}

    result = run_python("manage.py", "check", "--deploy", environment=environment)

    assert result.returncode == expected_returncode
    assert expected_text in result.stdout + result.stderr


def test_start_fails_and_names_every_missing_variable():
    result = run_python("-c", "import config.asgi", environment={})

    assert result.returncode == 1
    assert result.stderr.endswith(f"Set these environment variables: {', '.join(PRODUCTION_ENVIRONMENT)}\n")


def test_start_fails_on_an_empty_secret():
    result = run_python("-c", "import config.asgi", environment={**PRODUCTION_ENVIRONMENT, "SECRET_KEY": ""})

    assert result.stderr.endswith("Set these environment variables: SECRET_KEY\n")

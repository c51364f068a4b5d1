"""A private API server, Redis and Celery worker, connected to the test database."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from takeboard.core.tests.helpers import find_free_port, wait_until


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


class Deployment(ExitStack):
    def __init__(self, directory):
        super().__init__()
        self.directory = directory
        self.api_port = find_free_port()
        self.redis_port = find_free_port()
        database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{connection.settings_dict['NAME']}")
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "takeboard.comments.tests.broker_settings",
            "DATABASE_URL": database_url.geturl(),
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}/0",
            # dev.settings keeps the outbox in MEDIA_ROOT/fakes.
            "MEDIA_ROOT": str(settings.DEV_DATA_DIR.parent),
        }

    def start_api(self):
        self._start_process(sys.executable, "-m", "uvicorn", "config.asgi:application", "--port", self.api_port)
        wait_until(lambda: is_listening(self.api_port))

    def start_redis(self):
        options = ["--bind", "127.0.0.1", "--port", self.redis_port, "--save", "", "--dir", self.directory]
        process = self._start_process("redis-server", *options)
        wait_until(lambda: is_listening(self.redis_port))
        return process

    def start_worker(self):
        self._start_celery("worker", "--concurrency", 1, "--without-mingle", "--without-gossip")

    def start_beat(self):
        self._start_celery("beat", "--schedule", self.directory / "beat-schedule")

    def _start_celery(self, *arguments):
        self._start_process(sys.executable, "-m", "celery", "--app", "config", *arguments)

    def _start_process(self, *command):
        # Leaving the stack terminates each process and waits for it, last started first.
        process = self.enter_context(subprocess.Popen(map(str, command), cwd=settings.BASE_DIR, env=self.environment))
        self.callback(process.terminate)
        return process

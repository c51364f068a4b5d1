import asyncio
import socket
import threading

import pytest
import socketio
import uvicorn

from config.asgi import create_application
from takeboard.core.tests.helpers import TIMEOUT_SEC, wait_until
from takeboard.core.tests.sql import execute_sql

LIST_LISTENERS = """
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%%' AND state = 'idle'
"""


class Socket:
    """A Socket.IO client with a blocking interface. A disconnect arrives as the event "disconnect"."""

    def __init__(self, loop):
        self.loop = loop
        self.events = asyncio.Queue()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.put_nowait((name, payload)))
        self.client.on("disconnect", lambda reason: self.events.put_nowait(("disconnect", reason)))

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result(TIMEOUT_SEC)

    def receive(self):
        return self.run(self.events.get())


@pytest.fixture
def event_loop():
    loop = asyncio.new_event_loop()
    thread = threading.Thread(target=loop.run_forever)
    thread.start()
    yield loop
    loop.call_soon_threadsafe(loop.stop)
    thread.join()


@pytest.fixture
def server_url(transactional_db):
    """Run the real ASGI application. Tests write through other connections, as another process would."""
    server = uvicorn.Server(uvicorn.Config(create_application(), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        wait_until(lambda: server.started and execute_sql(LIST_LISTENERS))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()
    wait_until(lambda: not execute_sql(LIST_LISTENERS))


@pytest.fixture
def connect_socket(server_url, event_loop):
    sockets = []

    def connect(token):
        sockets.append(connection := Socket(event_loop))
        options = {"auth": {"token": token}, "transports": ["websocket"], "wait_timeout": TIMEOUT_SEC}
        connection.run(connection.client.connect(server_url, **options))
        return connection

    yield connect
    for connection in sockets:
        connection.run(connection.client.disconnect())

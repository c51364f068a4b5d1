import socket
import time

# A limit for a broken test, never a duration that is asserted.
TIMEOUT_SEC = 90


def wait_until(get_value):
    """Poll `get_value` until it returns a truthy value, and return that."""
    deadline = time.monotonic() + TIMEOUT_SEC
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"The condition was still false after {TIMEOUT_SEC} s"
        time.sleep(0.05)
    return value


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]

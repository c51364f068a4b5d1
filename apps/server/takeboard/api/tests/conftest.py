from threading import Thread

import pytest

from takeboard.accounts.apple.sign_in import get_key_client
from takeboard.accounts.tests import apple_server


@pytest.fixture
def apple(settings):
    """Run the stand-in for Apple, and configure the server for it."""
    with apple_server.AppleServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.APPLE_API_URL = server.url
        settings.APPLE_CLIENT_ID = apple_server.CLIENT_ID
        settings.APPLE_TEAM_ID = apple_server.TEAM_ID
        settings.APPLE_KEY_ID = apple_server.KEY_ID
        settings.APPLE_PRIVATE_KEY = apple_server.encode_pem(apple_server.DEVELOPER_KEY)
        yield server
        server.shutdown()
    get_key_client.cache_clear()

import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from takeboard.accounts.models import SignInCode
from takeboard.api.tests.helpers import get_error_code
from takeboard.core.tests.helpers import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - named by aiosmtpd
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port(settings):
    port = find_free_port()
    settings.MAILERS = {"default": {"OPTIONS": {"host": "127.0.0.1", "port": port}}}
    return port


@pytest.fixture
def received_messages(smtp_port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=smtp_port, ready_timeout=60)
    controller.start()
    yield controller.handler.messages
    controller.stop()


def test_code_sent_over_smtp_signs_in(anonymous_client, received_messages):
    email = "lena@example.test"
    anonymous_client.post("/api/v1/auth/request-code", {"email": email}, headers={"Accept-Language": "zh-TW"})
    [message] = received_messages
    code = re.fullmatch(r"(\d{6}) 是你的 Takeboard 驗證碼", message["Subject"])[1]

    response = anonymous_client.post("/api/v1/auth/verify-code", {"email": email, "code": code})

    assert response.json()["user"]["email"] == message["To"] == email


def test_unreachable_mail_server_is_reported_and_stores_no_code(anonymous_client, smtp_port):
    anonymous_client.raise_request_exception = False

    response = anonymous_client.post("/api/v1/auth/request-code", {"email": "lena@example.test"})

    assert (response.status_code, get_error_code(response)) == (503, "email_unavailable")
    assert not SignInCode.objects.exists()


@pytest.mark.parametrize(
    "email", ["ılık@example.test", '"a\x01"@example.test', "=?utf-8?q?a?=@example.test", f"a@{'例' * 60}.test"]
)
def test_address_that_smtp_cannot_carry_is_refused(anonymous_client, received_messages, email):
    response = anonymous_client.post("/api/v1/auth/request-code", {"email": email})

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, "email")


def test_address_with_a_chinese_domain_gets_its_code(anonymous_client, received_messages):
    anonymous_client.post("/api/v1/auth/request-code", {"email": "lena@例子.test"})

    assert len(received_messages) == 1

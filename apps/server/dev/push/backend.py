from dataclasses import asdict

from dev.outbox import record_push_message
from takeboard.comments.push import PushMessage, TokenRejectedError

# The dev app's fake issues tokens with this prefix.
TOKEN_PREFIX = "fake-"


class FakePush:
    """Records each message in the outbox, where the dev app polls for those sent to its token."""

    def send(self, *, token: str, platform: str, message: PushMessage) -> None:
        if not token.startswith(TOKEN_PREFIX):
            raise TokenRejectedError(f"Token {token!r} does not start with {TOKEN_PREFIX!r}.")
        record_push_message({"id": message.deduplication_id, "token": token, "platform": platform, **asdict(message)})

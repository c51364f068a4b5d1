from email.errors import HeaderParseError
from email.headerregistry import Address
from typing import Any

from rest_framework import serializers

MAX_EMAIL_LENGTH = 254


class RecipientField(serializers.EmailField):
    """A lowercase address that SMTP can carry. EmailField also admits others, such as `ılık@example.com`."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **options)

    def run_validation(self, data: Any = serializers.empty) -> str:
        email: str = super().run_validation(data).lower()
        try:
            Address(addr_spec=email).domain.encode("idna")
        except (HeaderParseError, ValueError):
            self.fail("invalid")
        return email

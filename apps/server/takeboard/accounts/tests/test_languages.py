import pytest

from takeboard.accounts.languages import get_user_language, parse_accept_language
from takeboard.accounts.models import User


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("en-GB,en;q=0.9", "en"),
        ("zh", "zh-Hans"),
        ("zh-CN", "zh-Hans"),
        ("zh-TW", "zh-Hant"),
        ("zh-HK;q=0.8", "zh-Hant"),
        ("zh-Hant", "zh-Hant"),
        ("zh-Hans-HK", "zh-Hans"),
        ("fr, zh-TW, en", "zh-Hant"),
        ("fr", None),
        ("", None),
    ],
)
def test_parse_accept_language(header, expected):
    assert parse_accept_language(header) == expected


@pytest.mark.parametrize(("locale", "expected"), [("system", "zh-Hant"), ("en", "en")])
def test_only_the_system_locale_follows_the_device(locale, expected):
    assert get_user_language(User(locale=locale, device_language="zh-Hant")) == expected

from django.apps import AppConfig
from django.core import checks

from takeboard.accounts.apple.checks import check_apple_settings


class AccountsConfig(AppConfig):
    name = "takeboard.accounts"

    def ready(self) -> None:
        checks.register(check_apple_settings, deploy=True)

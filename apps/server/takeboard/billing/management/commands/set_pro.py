from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from takeboard.accounts.models import User
from takeboard.billing.grants import end_pro, grant_pro

MAX_GRANT_DAYS = 36_500


class Command(BaseCommand):
    help = "Grant Pro to an account for a number of days, or end its Pro now."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")
        action = parser.add_mutually_exclusive_group(required=True)
        action.add_argument("--days", type=int, help="grant Pro for this many days from now")
        action.add_argument("--end", action="store_true", help="end every granted and bought period now")

    def handle(self, *args: Any, email: str, days: int | None, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"No account has the e-mail address {email}.")
        if days is not None and not 1 <= days <= MAX_GRANT_DAYS:
            raise CommandError(f"--days must be between 1 and {MAX_GRANT_DAYS}, got {days}.")
        entitlement = grant_pro(user_id=user.id, days=days) if days else end_pro(user_id=user.id)
        self.stdout.write(f"{user.email}: status={entitlement.status} expires_at={entitlement.expires_at}")

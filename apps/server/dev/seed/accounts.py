from takeboard.accounts.models import User
from takeboard.projects.roles import Role

# Local part of the e-mail address, display name, and role in the demo projects.
DEMO_ACCOUNTS = [
    ("owner", "Lena Okafor", Role.OWNER),
    ("editor", "Theo Marsh", Role.EDITOR),
    ("jun", "Jun Wei", Role.EDITOR),
    ("status", "Priya Nair", Role.STATUS),
    ("viewer", "Tara Lindqvist", Role.VIEWER),
]


def get_demo_email(local_part: str) -> str:
    return f"{local_part}@takeboard.test"


def seed_users() -> dict[str, User]:
    return {
        local_part: User.objects.update_or_create(email=get_demo_email(local_part), defaults={"display_name": name})[0]
        for local_part, name, _ in DEMO_ACCOUNTS
    }

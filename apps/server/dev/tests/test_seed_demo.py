from django.core.management import call_command

from takeboard.accounts.models import User
from takeboard.api.tests.helpers import create_client


def test_seeding_twice_gives_the_demo_projects_once(db):
    call_command("seed_demo")
    call_command("seed_demo")

    summaries = create_client(User.objects.get(email="viewer@takeboard.test")).get("/api/v1/projects").json()
    assert {(item["title"], item["role"], item["shotCount"], item["durationSec"]) for item in summaries} == {
        ("Night Ferry", "viewer", 13, 62),
        ("First Pour", "viewer", 4, 12),
    }

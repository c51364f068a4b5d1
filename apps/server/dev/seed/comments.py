from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from dev.seed.demo import Demo
from takeboard.comments.services import create_comment
from takeboard.projects.writes import write_project
from takeboard.shots.models import Shot

HOUR = 60
DAY = 24 * HOUR
# Mentions older than this are seeded as read.
MAX_UNREAD_AGE = timedelta(hours=12)

# Project title, shot position (None for the project's thread), author, age in minutes, body.
COMMENTS = [
    ("Night Ferry", None, "owner", 4 * DAY, "Pier 4 is confirmed. @Theo Marsh @Jun Wei can you scout it at dusk?"),
    ("Night Ferry", None, "jun", 4 * DAY - 25, "On it. I’ll bring the light meter."),
    ("Night Ferry", 3, "status", 3 * DAY, "@Lena Okafor for continuity, the ticket stays in her left hand."),
    ("First Pour", 3, "viewer", DAY, "@Lena Okafor the client loves the pour. Can we hold it a second longer?"),
    ("Night Ferry", 8, "owner", 3 * HOUR, "@Priya Nair @Tara Lindqvist we’re dropping this one to save the light."),
    ("Night Ferry", 7, "jun", HOUR + 10, "@Lena Okafor the ferry only leaves twice tonight, so we get two takes."),
    ("Night Ferry", 4, "editor", 16, "@Lena Okafor check framing. Go tighter and keep the lights behind her."),
    ("Night Ferry", 4, "owner", 13, "Agreed. Start the push on the horn."),
    ("Night Ferry", 4, "status", 2, "Take 2 is the keeper so far."),
]


def seed_comments(demo: Demo) -> None:
    for title, position, author, age_minutes, body in COMMENTS:
        project = demo.projects[title]
        shots = Shot.objects.filter(project=project).order_by("sort_index")
        age = timedelta(minutes=age_minutes)
        with write_project(project_id=project.id, user_id=demo.users[author].id, event_name="comment:new") as write:
            comment = create_comment(write, id=uuid4(), body=body, shot_id=shots[position - 1].id if position else None)
            comment.created_at = timezone.now() - age
            write.save(comment, ["created_at"])
        comment.notifications.update(
            created_at=comment.created_at, read_at=timezone.now() if age > MAX_UNREAD_AGE else None, push_due_at=None
        )

import secrets
import string
from uuid import uuid4

from django.db import models
from django.utils import timezone

from takeboard.accounts.models import User
from takeboard.projects.models import Project

TOKEN_LENGTH = 32
# No "-" or "_": chat apps drop them from the end of a link.
TOKEN_ALPHABET = string.ascii_letters + string.digits


def generate_token() -> str:
    return "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH))


class ShareLink(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    project = models.ForeignKey(Project, models.CASCADE, related_name="share_links")
    # Not hashed, because editors copy the link again later.
    token = models.CharField(max_length=TOKEN_LENGTH, unique=True, default=generate_token)
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    revoked_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["project"], condition=models.Q(revoked_at=None), name="one_active_share_link"
            )
        ]

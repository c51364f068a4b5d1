from django.db import models


class Role(models.TextChoices):
    OWNER = "owner"
    EDITOR = "editor"
    STATUS = "status"
    VIEWER = "viewer"


OWNER_ROLES = frozenset({Role.OWNER})
EDITOR_ROLES = OWNER_ROLES | {Role.EDITOR}
# The roles that may change a shot's status and takes.
TRACKER_ROLES = EDITOR_ROLES | {Role.STATUS}
MEMBER_ROLES = frozenset(Role)

INVITE_ROLE_CHOICES = [choice for choice in Role.choices if choice[0] != Role.OWNER]

from django.db import transaction

from takeboard.accounts.models import User
from takeboard.core.events import MEMBER_CHANGE_EVENT
from takeboard.core.row_security import bypass_row_security
from takeboard.projects.models import Membership
from takeboard.projects.writes import write_project


@transaction.atomic
def rename_user(*, user: User, display_name: str) -> None:
    """Change the display name of `user`, and its copy in each current membership."""
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    # Only an owner may update memberships. The fixed lock order prevents a deadlock between two renames.
    with bypass_row_security():
        memberships = Membership.objects.filter(user=user, deleted_at=None, project__deleted_at=None)
        for project_id in memberships.order_by("project_id").values_list("project_id", flat=True):
            with write_project(project_id=project_id, user_id=user.id, event_name=MEMBER_CHANGE_EVENT) as write:
                write.update(Membership.objects.filter(user=user, project_id=project_id), display_name=display_name)

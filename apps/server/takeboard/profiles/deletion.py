from uuid import UUID

from django.db import transaction

from takeboard.accounts.models import User
from takeboard.accounts.tasks import revoke_apple_token
from takeboard.comments.models import Comment
from takeboard.core.events import MEMBER_CHANGE_EVENT, SESSION_END_EVENT, publish_user_event
from takeboard.core.row_security import bypass_row_security
from takeboard.profiles.tasks import delete_stored_files
from takeboard.projects.models import Invite, Membership, Project
from takeboard.projects.writes import ProjectWrite, write_project
from takeboard.shots.models import ReferenceImage


def delete_account(*, user_id: UUID) -> None:
    """Erase a user and their owned projects. Their comments in other projects stay, without an author."""
    with bypass_row_security():
        # The lock keeps a concurrent request from creating a project that would be missed.
        user = User.objects.select_for_update(no_key=True).get(id=user_id)
        # This waits for an accept in progress, whose membership the next query must see.
        Invite.objects.filter(email=user.email).delete()
        # Each write announces the change to the other members. The fixed lock order prevents a deadlock.
        projects = Project.objects.filter(membership__user=user, deleted_at=None).order_by("id")
        for project_id in projects.values_list("id", flat=True):
            with write_project(project_id=project_id, user_id=user_id, event_name=MEMBER_CHANGE_EVENT) as write:
                _erase_member(write, user)
        # No client syncs a deleted project, so these rows need no write.
        Membership.objects.filter(user=user, project__deleted_at__isnull=False).update(display_name="", email="")

        images = ReferenceImage.objects.filter(project__owner=user)
        file_names = [name for names in images.values_list("file", "thumbnail") for name in names]
        user.delete()
    publish_user_event(user_id, SESSION_END_EVENT, {})
    transaction.on_commit(lambda: delete_stored_files.delay(file_names), robust=True)
    if apple_subject := user.apple_subject:
        transaction.on_commit(lambda: revoke_apple_token.delay(apple_subject), robust=True)


def _erase_member(write: ProjectWrite, user: User) -> None:
    # The rows of an owned project are deleted with the user.
    memberships = Membership.objects.filter(project_id=write.project_id, user=user).exclude(project__owner=user)
    write.update(memberships, display_name="", email="", deleted_at=write.updated_at)
    write.update(Comment.objects.filter(project_id=write.project_id, author=user), author=None)

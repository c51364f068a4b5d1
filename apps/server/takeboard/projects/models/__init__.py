from takeboard.projects.models.members import MAX_MEMBER_COUNT, Invite, Membership
from takeboard.projects.models.project import AspectRatio, IdempotencyKey, Project, ProjectClock
from takeboard.projects.models.synced import EditableModel, OrderedRow, ProjectRow, SyncedModel

__all__ = [
    "MAX_MEMBER_COUNT",
    "AspectRatio",
    "EditableModel",
    "IdempotencyKey",
    "Invite",
    "Membership",
    "OrderedRow",
    "Project",
    "ProjectClock",
    "ProjectRow",
    "SyncedModel",
]

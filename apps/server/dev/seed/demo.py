from dataclasses import dataclass

from takeboard.accounts.models import User
from takeboard.projects.models import Project


@dataclass(frozen=True)
class Demo:
    """What the feature seeds build on."""

    # By the local part of the e-mail address: owner, editor, status, viewer and jun (a second editor).
    users: dict[str, User]
    # By title: "Night Ferry" and "First Pour".
    projects: dict[str, Project]

import factory
from django.utils import timezone

from takeboard.projects.models import Invite
from takeboard.projects.roles import Role
from takeboard.projects.sent_invites import INVITE_LIFETIME
from takeboard.projects.tests.factories import ProjectFactory


class InviteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invite

    project = factory.SubFactory(ProjectFactory)
    invited_by = factory.SelfAttribute("project.owner")
    email = factory.Sequence(lambda index: f"invitee{index}@example.test")
    role = Role.STATUS
    token = factory.Sequence(lambda index: f"token-{index}")
    expires_at = factory.LazyFunction(lambda: timezone.now() + INVITE_LIFETIME)

from datetime import UTC, datetime

import factory
from django.utils import timezone

from takeboard.accounts.tests.factories import UserFactory
from takeboard.projects.models import Invite, Membership, Project, ProjectClock
from takeboard.projects.roles import Role
from takeboard.projects.sent_invites import INVITE_LIFETIME

# Factory rows and their project's clock share this time, as if one write had created them all.
INITIAL_CURSOR = datetime(2025, 1, 1, tzinfo=UTC)


class ProjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Project
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    title = "Night Ferry"
    updated_at = INITIAL_CURSOR

    @factory.post_generation
    def create_clock_and_owner_membership(self, create, extracted):
        ProjectClock.objects.create(project=self, updated_at=INITIAL_CURSOR)
        MembershipFactory(project=self, user=self.owner, role=Role.OWNER)


class ProjectRowFactory(factory.django.DjangoModelFactory):
    project = factory.SubFactory(ProjectFactory)
    updated_at = INITIAL_CURSOR


class OrderedRowFactory(ProjectRowFactory):
    sort_index = factory.Sequence(lambda index: float(index + 1))


class MembershipFactory(ProjectRowFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    role = Role.EDITOR
    display_name = factory.SelfAttribute("user.display_name")
    email = factory.SelfAttribute("user.email")


class InviteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invite

    project = factory.SubFactory(ProjectFactory)
    invited_by = factory.SelfAttribute("project.owner")
    email = factory.Sequence(lambda index: f"invitee{index}@example.test")
    role = Role.STATUS
    token = factory.Sequence(lambda index: f"token-{index}")
    expires_at = factory.LazyFunction(lambda: timezone.now() + INVITE_LIFETIME)

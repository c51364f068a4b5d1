import factory

from takeboard.projects.tests.factories import ProjectFactory
from takeboard.sharing.models import ShareLink


class ShareLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ShareLink

    project = factory.SubFactory(ProjectFactory)
    created_by = factory.SelfAttribute("project.owner")

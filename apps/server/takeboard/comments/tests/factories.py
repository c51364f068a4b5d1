import factory

from takeboard.comments.models import Comment, Notification
from takeboard.projects.tests.factories import ProjectRowFactory


class CommentFactory(ProjectRowFactory):
    class Meta:
        model = Comment

    author = factory.SelfAttribute("project.owner")
    body = "Check the framing"


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    comment = factory.SubFactory(CommentFactory)
    project = factory.SelfAttribute("comment.project")
    recipient = factory.SelfAttribute("project.owner")

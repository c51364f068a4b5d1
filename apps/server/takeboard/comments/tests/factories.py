import factory

from takeboard.comments.models import Comment
from takeboard.projects.tests.factories import ProjectRowFactory


class CommentFactory(ProjectRowFactory):
    class Meta:
        model = Comment

    author = factory.SelfAttribute("project.owner")
    body = "Check the framing"

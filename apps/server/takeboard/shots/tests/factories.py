import factory

from takeboard.projects.tests.factories import OrderedRowFactory
from takeboard.shots.models import ReferenceImage, Scene, Shot, ShotStatus


class SceneFactory(OrderedRowFactory):
    class Meta:
        model = Scene

    number = "1"
    name = "The Pier"


class ShotFactory(OrderedRowFactory):
    class Meta:
        model = Shot

    content = "Door opens"
    status = ShotStatus.READY


class ReferenceImageFactory(OrderedRowFactory):
    class Meta:
        model = ReferenceImage

    shot = factory.SubFactory(ShotFactory)
    project = factory.SelfAttribute("shot.project")
    width = 160
    height = 90
    file = factory.django.ImageField(width=160, height=90)
    thumbnail = factory.django.ImageField(width=16, height=9)

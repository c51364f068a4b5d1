import factory

from takeboard.projects.tests.factories import OrderedRowFactory, ProjectRowFactory
from takeboard.schedule.models import CallSheet, CrewCall, ShootDay


class ShootDayFactory(OrderedRowFactory):
    class Meta:
        model = ShootDay


class CallSheetFactory(ProjectRowFactory):
    class Meta:
        model = CallSheet

    shoot_day = factory.SubFactory(ShootDayFactory)
    id = factory.SelfAttribute("shoot_day.id")
    project = factory.SelfAttribute("shoot_day.project")


class CrewCallFactory(OrderedRowFactory):
    class Meta:
        model = CrewCall

    call_sheet = factory.SubFactory(CallSheetFactory)
    project = factory.SelfAttribute("call_sheet.project")
    name = "Mara"

import datetime as dt
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.seed.demo import Demo
from takeboard.projects.writes import ProjectWrite, write_project
from takeboard.schedule.services import create_call_sheet, create_crew_call, create_shoot_day
from takeboard.shots.models import Scene

SCENE_NUMBERS_BY_DAY = [["1", "2"], ["3"]]

# The app fetches the weather and the sun times when the sheet is opened.
CALL_SHEET = {
    "place_name": "Pier 4, East Harbour",
    "lat": 50.7962,
    "lng": -1.1087,
    "time_zone": "Europe/London",
    "general_call": dt.time(15, 30),
    "notes": "Park at the terminal's north gate. Life jackets on past the yellow line.\n"
    "The ferry sails at 21:10 and 22:40 only. Bring warm layers. Hot meal at 20:45.",
}
# The phone numbers are in a range that Ofcom reserves for drama.
CREW = [
    ("Lena Okafor", "Director", "07700 900101", dt.time(15, 0)),
    ("Theo Marsh", "Cinematographer", "", dt.time(14, 30)),
    ("Priya Nair", "Script supervisor", "", dt.time(15, 30)),
    ("Jun Wei", "First assistant director", "07700 900104", dt.time(14, 30)),
    ("Tara Lindqvist", "Producer", "07700 900105", dt.time(15, 30)),
    ("Sam Ortega", "Sound recordist", "", dt.time(15, 30)),
    ("Inês Duarte", "Cast, Mara", "", dt.time(16, 15)),
]


def seed_schedule(demo: Demo) -> None:
    """Schedule Night Ferry for today and tomorrow, with a call sheet for today."""
    project = demo.projects["Night Ferry"]
    today = timezone.localdate(timezone=ZoneInfo("Europe/London"))
    with write_project(project_id=project.id, user_id=project.owner_id, event_name="plan:update") as write:
        for day_index, scene_numbers in enumerate(SCENE_NUMBERS_BY_DAY):
            day = create_shoot_day(write, {"date": today + dt.timedelta(days=day_index)})
            write.update(Scene.objects.filter(project=project, number__in=scene_numbers), shoot_day=day)
            if day_index == 0:
                _seed_call_sheet(write, day.id)


def _seed_call_sheet(write: ProjectWrite, day_id: UUID) -> None:
    create_call_sheet(write, {"id": day_id, "shoot_day_id": day_id, **CALL_SHEET})
    for name, role, phone, call_time in CREW:
        create_crew_call(
            write, {"call_sheet_id": day_id, "name": name, "role": role, "phone": phone, "call_time": call_time}
        )

"""One valid request for each route under /projects/{projectId}, and the roles that may send it."""

from dataclasses import dataclass, field
from uuid import uuid4

from takeboard.api.tests.helpers import create_client, get_project_url
from takeboard.comments.tests.factories import CommentFactory
from takeboard.projects.roles import EDITOR_ROLES, MEMBER_ROLES, OWNER_ROLES, TRACKER_ROLES
from takeboard.projects.tests.factories import InviteFactory, MembershipFactory
from takeboard.schedule.tests.factories import CallSheetFactory, CrewCallFactory, ShootDayFactory
from takeboard.shots.tests.factories import ReferenceImageFactory, SceneFactory, ShotFactory
from takeboard.shots.tests.images import create_image_file

IMPORT_VALUES = {"scenes": [], "shots": [{"content": "Imported"}], "keepNumbers": False}


def create_import(project):
    import_id = uuid4()
    create_client(project.owner).post(get_project_url(project, "/imports"), {"id": import_id, **IMPORT_VALUES})
    return import_id


# By a path's first segment: creates the row that the path's id parameter names.
ID_FACTORIES = {
    "shots": lambda project, user: ShotFactory(project=project).id,
    "scenes": lambda project, user: SceneFactory(project=project).id,
    "images": lambda project, user: ReferenceImageFactory(shot__project=project).id,
    "shoot-days": lambda project, user: ShootDayFactory(project=project).id,
    "call-sheets": lambda project, user: CallSheetFactory(shoot_day__project=project).id,
    "crew-calls": lambda project, user: CrewCallFactory(call_sheet__shoot_day__project=project).id,
    "comments": lambda project, user: CommentFactory(project=project, author=user).id,
    "members": lambda project, user: MembershipFactory(project=project).id,
    "invites": lambda project, user: InviteFactory(project=project).id,
    "imports": lambda project, user: create_import(project),
}


def build_call_sheet_values(project):
    day_id = ShootDayFactory(project=project).id
    return {"id": day_id, "shootDayId": day_id}


def build_crew_call_values(project):
    return {"callSheetId": CallSheetFactory(shoot_day__project=project).id}


def build_batch_values(project):
    return {"writes": [{"method": "POST", "path": "/shots", "body": {"id": uuid4()}, "idempotencyKey": uuid4()}]}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    roles: frozenset
    # A dict, or a function of the project that returns one.
    values: object = field(default_factory=dict)
    format: str = "json"

    def __str__(self):
        return f"{self.method} {self.path}"

    def prepare(self, project, user, *, row_project=None):
        """Create the rows that the request needs, and return a function that sends it with a client.

        The row that the path names is in `row_project`, or else in `project`.
        """
        segments = self.path.replace("{size}", "full").split("/")
        if len(segments) > 2 and segments[2].startswith("{"):
            segments[2] = str(ID_FACTORIES[segments[1]](row_project or project, user))
        url = get_project_url(project, "/".join(segments))
        values = {"id": uuid4(), **(self.values(project) if callable(self.values) else self.values)}
        if self.method == "GET":
            return lambda client: client.get(url)
        return lambda client: getattr(client, self.method.lower())(url, values, format=self.format)


ROUTES = [
    Route("PATCH", "", EDITOR_ROLES, {"title": "Changed"}),
    Route("DELETE", "", OWNER_ROLES),
    Route("GET", "/changes", MEMBER_ROLES),
    Route("POST", "/batch", EDITOR_ROLES, build_batch_values),
    Route("POST", "/shots", EDITOR_ROLES),
    Route("PATCH", "/shots/{id}", EDITOR_ROLES, {"content": "Changed"}),
    Route("PATCH", "/shots/{id}", TRACKER_ROLES, {"status": "shot"}),
    Route("DELETE", "/shots/{id}", EDITOR_ROLES),
    Route("POST", "/shots/{id}/takes", TRACKER_ROLES, {"delta": 1}),
    Route("POST", "/shots/{id}/move", EDITOR_ROLES, {"afterShotId": None}),
    Route("POST", "/shots/{id}/restore", EDITOR_ROLES),
    Route("POST", "/shots/{id}/images", EDITOR_ROLES, lambda project: {"file": create_image_file()}, "multipart"),
    Route("POST", "/shot-numbers", EDITOR_ROLES, {"action": "lock"}),
    Route("GET", "/images/{id}/{size}", MEMBER_ROLES),
    Route("DELETE", "/images/{id}", EDITOR_ROLES),
    Route("POST", "/images/{id}/move", EDITOR_ROLES, {"afterId": None}),
    Route("POST", "/scenes", EDITOR_ROLES),
    Route("PATCH", "/scenes/{id}", EDITOR_ROLES, {"name": "Changed"}),
    Route("DELETE", "/scenes/{id}", EDITOR_ROLES),
    Route("POST", "/scenes/{id}/move", EDITOR_ROLES, {"afterId": None}),
    Route("POST", "/shoot-days", EDITOR_ROLES),
    Route("PATCH", "/shoot-days/{id}", EDITOR_ROLES, {"label": "Changed"}),
    Route("DELETE", "/shoot-days/{id}", EDITOR_ROLES),
    Route("POST", "/shoot-days/{id}/move", EDITOR_ROLES, {"afterId": None}),
    Route("POST", "/call-sheets", EDITOR_ROLES, build_call_sheet_values),
    Route("PATCH", "/call-sheets/{id}", EDITOR_ROLES, {"notes": "Changed"}),
    Route("DELETE", "/call-sheets/{id}", EDITOR_ROLES),
    Route("POST", "/crew-calls", EDITOR_ROLES, build_crew_call_values),
    Route("PATCH", "/crew-calls/{id}", EDITOR_ROLES, {"name": "Changed"}),
    Route("DELETE", "/crew-calls/{id}", EDITOR_ROLES),
    Route("POST", "/comments", MEMBER_ROLES, {"body": "Check the framing"}),
    Route("DELETE", "/comments/{id}", MEMBER_ROLES),
    Route("PATCH", "/members/{membershipId}", OWNER_ROLES, {"role": "viewer"}),
    Route("DELETE", "/members/{membershipId}", OWNER_ROLES),
    Route("GET", "/invites", OWNER_ROLES),
    Route("POST", "/invites", OWNER_ROLES, lambda project: {"email": f"{uuid4()}@example.test", "role": "viewer"}),
    Route("DELETE", "/invites/{inviteId}", OWNER_ROLES),
    Route("GET", "/share-link", EDITOR_ROLES),
    Route("POST", "/share-link", EDITOR_ROLES),
    Route("DELETE", "/share-link", EDITOR_ROLES),
    Route("POST", "/imports/preview", EDITOR_ROLES, {"text": "Door opens"}, "multipart"),
    Route("POST", "/imports", EDITOR_ROLES, IMPORT_VALUES),
    Route("DELETE", "/imports/{id}", EDITOR_ROLES),
]

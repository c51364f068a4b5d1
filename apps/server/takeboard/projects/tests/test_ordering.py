from uuid import NAMESPACE_OID, uuid5

from django.utils import timezone

from takeboard.core.tests.rule_cases import parametrize_rule_cases
from takeboard.projects.writes import write_project
from takeboard.shots.models import Shot
from takeboard.shots.services import create_shot, move_shot
from takeboard.shots.tests.factories import ShotFactory


def get_row_id(label):
    return label and uuid5(NAMESPACE_OID, label)


@parametrize_rule_cases("ordering.json", "position")
def test_insert_or_move_assigns_sort_indexes(project, case):
    for row in case["rows"]:
        deleted_at = timezone.now() if row.get("isDeleted") else None
        ShotFactory(project=project, id=get_row_id(row["id"]), sort_index=row["sortIndex"], deleted_at=deleted_at)
    anchor = {"after_shot_id": get_row_id(case["afterId"])} if "afterId" in case else {}

    with write_project(project_id=project.id, user_id=project.owner_id, event_name="shot:update") as write:
        if shot := Shot.objects.filter(id=get_row_id(case["id"])).first():
            move_shot(write, shot, anchor)
        else:
            create_shot(write, {"id": get_row_id(case["id"]), **anchor})

    changed_indexes = dict(Shot.objects.filter(updated_at=write.updated_at).values_list("id", "sort_index"))
    assert changed_indexes == {get_row_id(label): index for label, index in case["expected"].items()}

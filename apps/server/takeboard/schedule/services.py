from collections.abc import Mapping
from typing import Any

from takeboard.core.errors import InvalidInputError
from takeboard.projects.ordering import get_append_index
from takeboard.projects.rows import check_row_limit, get_row, merge_fields
from takeboard.projects.writes import ProjectWrite
from takeboard.schedule.models import CallSheet, CrewCall, ShootDay

MAX_SHOOT_DAY_COUNT = 365
MAX_CREW_CALL_COUNT = 200

WEATHER_FIELDS = {"weather_summary", "temp_min_c", "temp_max_c", "weather_fetched_at", "weather_key"}


def create_shoot_day(write: ProjectWrite, values: Mapping[str, Any]) -> ShootDay:
    day = ShootDay(project_id=write.project_id, **values)
    _append_row(write, day, name="shoot_day", limit=MAX_SHOOT_DAY_COUNT)
    return day


def create_crew_call(write: ProjectWrite, values: Mapping[str, Any]) -> CrewCall:
    get_row(write, CallSheet, values["call_sheet_id"])
    crew_call = CrewCall(project_id=write.project_id, **values)
    _append_row(write, crew_call, name="crew_call", limit=MAX_CREW_CALL_COUNT)
    return crew_call


def create_call_sheet(write: ProjectWrite, values: Mapping[str, Any]) -> CallSheet:
    if values["id"] != values["shoot_day_id"]:
        raise InvalidInputError("invalid", "id must equal shootDayId.")
    get_row(write, ShootDay, values["shoot_day_id"])
    sheet = CallSheet(project_id=write.project_id, **values)
    write.create(sheet)
    return sheet


def restore_call_sheet(write: ProjectWrite, sheet: CallSheet) -> None:
    """A day's sheet always has the day's id, so creating it again revives its tombstone."""
    sheet.deleted_at = None
    write.save(sheet, ["deleted_at"])


def update_call_sheet(write: ProjectWrite, sheet: CallSheet, values: Mapping[str, Any], edited_at: int | None) -> None:
    """Merge `values` by last write, except for fetched weather, which is not an edit.

    Fetched weather sets `weather_fetched_at`. It leaves the field timestamps alone and is dropped for a sheet with
    manual weather, so that manual weather wins whichever write arrives first.
    """
    fetched_names = WEATHER_FIELDS & values.keys() if values.get("weather_fetched_at") else set()
    edited_values = {name: value for name, value in values.items() if name not in fetched_names}
    field_names = merge_fields(write, sheet, edited_values, edited_at)
    if not sheet.is_weather_manual:
        for name in fetched_names:
            setattr(sheet, name, values[name])
        field_names += fetched_names
    write.save(sheet, field_names)


def _append_row(write: ProjectWrite, row: ShootDay | CrewCall, *, name: str, limit: int) -> None:
    check_row_limit(name=name, row_count=row.get_siblings().filter(deleted_at=None).count() + 1, limit=limit)
    row.sort_index = get_append_index(row)
    write.create(row)

from django.db.models import CharField, Model

from takeboard.shots.models import Scene, Shot

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 100
# Title, header and scene heading rows come on top of the shot rows.
MAX_SOURCE_ROW_COUNT = 2 * MAX_ROW_COUNT


def _get_max_length(model: type[Model], field_name: str) -> int:
    field = model._meta.get_field(field_name)
    assert isinstance(field, CharField)
    assert field.max_length is not None
    return field.max_length


MAX_CONTENT_LENGTH = _get_max_length(Shot, "content")
MAX_DIALOGUE_LENGTH = _get_max_length(Shot, "dialogue")
MAX_NOTES_LENGTH = _get_max_length(Shot, "notes")
MAX_SCENE_NUMBER_LENGTH = _get_max_length(Scene, "number")
MAX_SCENE_NAME_LENGTH = _get_max_length(Scene, "name")
MAX_LOCATION_NOTE_LENGTH = _get_max_length(Scene, "location_note")

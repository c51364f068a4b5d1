from dataclasses import dataclass, field
from decimal import Decimal

from django.db.models import TextChoices


class ColumnField(TextChoices):
    NUMBER = "number"
    SCENE = "scene"
    SCENE_NAME = "sceneName"
    LOCATION = "location"
    TIME_OF_DAY = "timeOfDay"
    CONTENT = "content"
    SHOT_SIZE = "shotSize"
    MOVEMENT = "movement"
    FOCAL_LENGTH = "focalLength"
    DIALOGUE = "dialogue"
    DURATION = "duration"
    STATUS = "status"
    TAKES = "takes"
    NOTES = "notes"
    LABELED_NOTES = "labeledNotes"
    """A column without a field: its cells go to the notes, after the column's header."""
    SKIP = "skip"


class WarningCode(TextChoices):
    UNKNOWN_VALUE = "unknown_value"
    APPROXIMATE_VALUE = "approximate_value"
    TEXT_MOVED_TO_NOTES = "text_moved_to_notes"
    TEXT_OMITTED = "text_omitted"


@dataclass(frozen=True)
class SourceRow:
    number: int
    """The one-based row or line in the file."""
    cells: list[str]
    is_heading: bool = False

    @property
    def filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if cell]


@dataclass
class Column:
    header: str
    field: ColumnField = ColumnField.LABELED_NOTES
    sample: str = ""


@dataclass
class ParsedScene:
    number: str = ""
    name: str = ""
    location_note: str = ""
    time_of_day: str | None = None


@dataclass
class ParsedShot:
    """A shot to create. A field is None until a cell or the model's default fills it."""

    row: int
    scene_index: int | None = None
    number: str | None = None
    content: str = ""
    shot_size: str | None = None
    movement: str | None = None
    focal_length_mm: int | None = None
    dialogue: str = ""
    duration_sec: Decimal | None = None
    status: str | None = None
    takes: int | None = None
    notes: str = ""


@dataclass(frozen=True)
class RowWarning:
    shot_index: int
    row: int
    code: WarningCode
    value: str


@dataclass(frozen=True)
class SkippedRow:
    row: int
    text: str


@dataclass
class ImportPreview:
    columns: list[Column]
    scenes: list[ParsedScene] = field(default_factory=list)
    shots: list[ParsedShot] = field(default_factory=list)
    warnings: list[RowWarning] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)

"""Row order. The app applies the same rules to pending edits; rule-cases/ordering.json tests both."""

from uuid import UUID

from takeboard.projects.models import OrderedRow
from takeboard.projects.writes import ProjectWrite

SORT_INDEX_STEP = 1.0
MIN_SORT_INDEX_GAP = 1e-6


def get_append_index(row: OrderedRow) -> float:
    last_index = row.get_siblings().order_by("sort_index").values_list("sort_index", flat=True).last()
    return (last_index or 0) + SORT_INDEX_STEP


def allocate_sort_index(write: ProjectWrite, row: OrderedRow, after_id: UUID | None) -> float:
    """Return the index that puts `row` directly after the sibling `after_id`, renumbering siblings if needed.

    None means first. An unknown `after_id` appends, so that one lost row never rejects the rows behind it.
    """
    siblings = row.get_siblings().exclude(id=row.id)
    sort_indexes = siblings.order_by("sort_index").values_list("sort_index", flat=True)
    if after_id is None:
        first_index = sort_indexes.first()
        return SORT_INDEX_STEP if first_index is None else first_index - SORT_INDEX_STEP

    anchor_index = siblings.filter(id=after_id).values("sort_index")
    match list(sort_indexes.filter(sort_index__gte=anchor_index)[:2]):
        case [previous_index, next_index] if next_index - previous_index >= MIN_SORT_INDEX_GAP:
            return (previous_index + next_index) / 2
        case [_, _]:
            return _renumber_siblings(write, row, after_id)
        case [previous_index]:
            return previous_index + SORT_INDEX_STEP
        case _:
            return get_append_index(row)


def move_row(write: ProjectWrite, row: OrderedRow, after_id: UUID | None) -> None:
    if after_id != row.id:
        row.sort_index = allocate_sort_index(write, row, after_id)
        write.save(row, ["sort_index"])


def _renumber_siblings(write: ProjectWrite, row: OrderedRow, after_id: UUID) -> float:
    """Space the siblings evenly, leaving a slot after `after_id`, and return that slot's index."""
    row_ids = list(row.get_siblings().exclude(id=row.id).order_by("sort_index", "id").values_list("id", flat=True))
    row_ids.insert(row_ids.index(after_id) + 1, row.id)
    indexes_by_id = {row_id: position * SORT_INDEX_STEP for position, row_id in enumerate(row_ids, start=1)}
    slot_index = indexes_by_id.pop(row.id)
    write.update_column(type(row), "sort_index", indexes_by_id)
    return slot_index

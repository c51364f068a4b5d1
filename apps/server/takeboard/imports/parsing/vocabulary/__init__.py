"""The film vocabulary of headers.toml and values.toml, indexed by normalized term."""

import re
import tomllib
import unicodedata
from pathlib import Path
from typing import Any

from takeboard.imports.parsing.types import ColumnField


def normalize_term(text: str) -> str:
    return re.sub(r"[\s\-_.:*]+", "", unicodedata.normalize("NFKC", text).casefold())


def _read_table(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


def _index_by_term(terms_by_value: dict[str, list[str]]) -> dict[str, str]:
    return {normalize_term(term): value for value, terms in terms_by_value.items() for term in terms}


_values = _read_table("values.toml")

NO_VALUE_MARKERS = frozenset(_values["no_value"])
SINGLE_COLUMN_HEADERS = frozenset(map(normalize_term, _values["single_column_headers"]))
UNITS = frozenset(_values["units"])
TOTAL_LABELS = frozenset(map(normalize_term, _values["total_labels"]))
SHOT_SIZES = _index_by_term(_values["shot_sizes"])
MOVEMENTS = _index_by_term(_values["movements"])
OTHER_MOVEMENTS = _index_by_term(_values["other_movements"])
STATUSES = _index_by_term(_values["statuses"])
TIMES_OF_DAY = _index_by_term(_values["times_of_day"])
HEADERS_BY_FIELD = {
    ColumnField(field): frozenset(map(normalize_term, headers))
    for field, headers in _read_table("headers.toml").items()
}

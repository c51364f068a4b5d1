"""Mentions in a comment body. Every offset counts Unicode code points."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import TypedDict


class MentionRange(TypedDict):
    """`body[start:end]`, its `@` included, refers to the member `userId`. The keys are stored as clients read them."""

    userId: str
    start: int
    end: int


MENTION_SIGNS = "@＠"

_SIGN_PATTERN = re.compile(f"[{MENTION_SIGNS}]")
# The @ of an e-mail address joins two ASCII words, or follows a local part and precedes a domain.
_EMAIL_SIGN_PATTERN = re.compile(
    rf"(?<=[a-z0-9])[{MENTION_SIGNS}][a-z0-9]|(?<=[\w.+-])[{MENTION_SIGNS}][a-z0-9.-]+\.[a-z]{{2}}",
    re.IGNORECASE,
)


def resolve_mentions(
    *, body: str, picked_ranges: Sequence[MentionRange], names_by_user_id: Mapping[str, str]
) -> list[MentionRange]:
    """Return the picked and typed mentions of current members, in the order of `body`.

    A picked range whose `userId` is no longer a member becomes plain text. It is not matched by
    name, because that could notify another member with the same name.
    """
    picked_by_start = {picked["start"]: picked for picked in picked_ranges}
    user_ids_by_name: dict[str, list[str]] = defaultdict(list)
    for user_id, name in names_by_user_id.items():
        if name:
            user_ids_by_name[_fold_text(name)].append(user_id)
    names = sorted(user_ids_by_name, key=len, reverse=True)
    folded_body = _fold_text(body)

    ranges: list[MentionRange] = []
    previous_end = 0
    for sign in _SIGN_PATTERN.finditer(body):
        start = sign.start()
        if start < previous_end:
            continue
        if picked := picked_by_start.get(start):
            previous_end = picked["end"]
            if picked["userId"] in names_by_user_id:
                ranges.append(picked)
        elif start == previous_end or not _EMAIL_SIGN_PATTERN.match(body, start):
            next_picked_start = min((s for s in picked_by_start if s > start), default=len(body))
            if typed_name := _find_name(folded_body[start + 1 : next_picked_start], names):
                previous_end = start + 1 + len(typed_name)
                user_id, *same_name_ids = user_ids_by_name[typed_name]
                if not same_name_ids:
                    ranges.append({"userId": user_id, "start": start, "end": previous_end})
    return ranges


def apply_current_names(
    *, body: str, ranges: Sequence[MentionRange], names_by_user_id: Mapping[str, str]
) -> tuple[str, list[MentionRange]]:
    """Return `body` with each mention spelled as its member's current name, and the new ranges."""
    text = ""
    new_ranges: list[MentionRange] = []
    previous_end = 0
    for mention in ranges:
        text += body[previous_end : mention["start"]]
        start = len(text)
        name = names_by_user_id.get(mention["userId"])
        text += f"@{name}" if name else body[mention["start"] : mention["end"]]
        new_ranges.append({"userId": mention["userId"], "start": start, "end": len(text)})
        previous_end = mention["end"]
    return text + body[previous_end:], new_ranges


def _find_name(text: str, names: Sequence[str]) -> str | None:
    """Return the first of `names` that starts `text` and does not end inside a word."""
    for name in names:
        if text.startswith(name):
            next_character = text[len(name) : len(name) + 1]
            if not (_is_word_character(name[-1]) and _is_word_character(next_character)):
                return name
    return None


def _is_word_character(character: str) -> bool:
    # Chinese and Japanese have no spaces, so a name can end at any wide character.
    return character.isalnum() and unicodedata.east_asian_width(character) != "W"


def _fold_text(text: str) -> str:
    """Remove case and full width from `text`, keeping its length so that offsets carry over."""
    folded_characters = (unicodedata.normalize("NFKC", character).lower() for character in text)
    return "".join(
        folded if len(folded) == 1 else original for original, folded in zip(text, folded_characters, strict=True)
    )

"""Read the headings, table rows and text lines of a Markdown document as rows."""

import re
from collections.abc import Iterator

from markdown_it import MarkdownIt
from markdown_it.token import Token

from takeboard.imports.parsing.types import SourceRow

_PARSER = MarkdownIt("commonmark").enable("table").disable(["code", "fence", "html_block"])
_LINE_BREAK_TAG = re.compile(r"<br\s*/?>", re.IGNORECASE)


def _get_plain_text(inline: Token) -> str:
    return "".join(
        "\n" if child.type.endswith("break") or _LINE_BREAK_TAG.fullmatch(child.content) else child.content
        for child in inline.children or []
    )


def read_markdown(text: str) -> Iterator[SourceRow]:
    cells: list[str] = []
    line_number = 1
    parent_tag = ""
    for token in _PARSER.parse(text):
        line_number = token.map[0] + 1 if token.map else line_number
        if token.type == "tr_close":
            yield SourceRow(line_number, cells)
            cells = []
        elif token.type != "inline":
            parent_tag = token.tag
        elif parent_tag in {"th", "td"}:
            cells.append(_get_plain_text(token))
        elif parent_tag == "p":
            yield from _split_lines(_get_plain_text(token), line_number)
        else:
            yield SourceRow(line_number, [_get_plain_text(token)], is_heading=True)


def _split_lines(text: str, first_line_number: int) -> Iterator[SourceRow]:
    for line_number, line in enumerate(text.split("\n"), start=first_line_number):
        yield SourceRow(line_number, [line])

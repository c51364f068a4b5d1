from io import BytesIO

import openpyxl
import pytest

from takeboard.core.errors import DomainError
from takeboard.imports.parsing.preview import parse_shot_list
from takeboard.imports.tests.helpers import create_workbook


def create_sparse_workbook():
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = "Content"
    workbook.active["XFD100000"] = "Far away"
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


FILES_BY_CASE = {
    "empty": (b"\n \n", "import_empty"),
    "headers only": (b"Content,Size\n", "import_empty"),
    "image": (b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01" + bytes(range(256)), "import_unreadable"),
    "truncated workbook": (create_workbook([["Content"]])[:400], "import_unreadable"),
    "unclosed quote": (b'Content,Size\n"Door opens,CU\nKeys,MS\n', "import_unclosed_quote"),
    "unclosed quote of 5 MB": (b'"'.ljust(5 * 1024 * 1024 - 2, b"x") + b"\tx", "import_unclosed_quote"),
    "5,001 rows": (b"Door opens\n" * 5001, "import_too_many_rows"),
    "101 columns": (b"Content,Size" + b",x" * 99, "import_too_many_columns"),
    "sparse workbook": (create_sparse_workbook(), "import_too_many_columns"),
    "over 5 MB": (b"x" * (5 * 1024 * 1024 + 1), "body_too_large"),
}


@pytest.mark.parametrize(("content", "expected_code"), FILES_BY_CASE.values(), ids=FILES_BY_CASE)
def test_refusal_names_its_cause(content, expected_code):
    with pytest.raises(DomainError) as raised:
        parse_shot_list(content)

    assert raised.value.code == expected_code

from io import BytesIO
from pathlib import Path

import openpyxl

from takeboard.imports.parsing.preview import parse_shot_list

SAMPLES_DIRECTORY = Path(__file__).with_name("samples")


def parse_sample(file_name):
    return parse_shot_list((SAMPLES_DIRECTORY / file_name).read_bytes(), file_name=file_name)


def parse_text(text, **options):
    return parse_shot_list(text.encode(), **options)


def get_values(preview, *field_names):
    """Return one tuple of `field_names` for each shot."""
    return [tuple(getattr(shot, name) for name in field_names) for shot in preview.shots]


def get_warnings(preview):
    return [(warning.row, warning.code, warning.value) for warning in preview.warnings]


def create_workbook(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()

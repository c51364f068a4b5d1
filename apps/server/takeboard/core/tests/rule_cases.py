import json

import pytest
from django.conf import settings


def parametrize_rule_cases(file_name, group_name):
    """Run a test with each `case` that the app's tests also run."""
    path = settings.BASE_DIR.parent.parent / "rule-cases" / file_name
    cases = json.loads(path.read_text(encoding="utf-8"))[group_name]
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])

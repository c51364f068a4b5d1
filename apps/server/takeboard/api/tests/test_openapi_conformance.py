"""Schemathesis sends valid and invalid requests from openapi.yaml, as a project's owner and to existing rows."""

import os
import re

import pytest
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from takeboard.accounts.sessions import create_session
from takeboard.api.tests.project_routes import ID_FACTORIES
from takeboard.projects.tests.factories import InviteFactory, ProjectFactory
from takeboard.sharing.tests.factories import ShareLinkFactory
from takeboard.shots.tests.factories import ReferenceImageFactory

EXAMPLE_COUNT = int(os.environ.get("OPENAPI_EXAMPLE_COUNT", "10"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
# Body fields whose row must exist, and the key of that row's factory.
REFERENCE_FIELDS = {"shotId": "shots", "shootDayId": "shoot-days", "callSheetId": "call-sheets"}

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture
def application(db, settings, monkeypatch):
    # With a client id, a generated token could make the server fetch Apple's keys.
    settings.APPLE_CLIENT_ID = None
    # Around each request, Django would close the connection that holds the test's transaction.
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)
    return get_wsgi_application()


def create_path_parameters(path, project):
    if path.startswith("/invites/"):
        return {"token": InviteFactory(email=project.owner.email).token}
    if path.startswith("/share-links/"):
        image = ReferenceImageFactory(shot__project=project)
        return {"token": ShareLinkFactory(project=project).token, "id": image.id}
    if match := re.match(r"/projects/{projectId}/([a-z-]+)/{(\w+)}", path):
        return {"projectId": project.id, match[2]: ID_FACTORIES[match[1]](project, project.owner)}
    return {"projectId": project.id}


def bind_to_existing_rows(case, project):
    for name, value in create_path_parameters(case.path, project).items():
        if name in case.path_parameters:
            case.path_parameters[name] = str(value)
    if not isinstance(case.body, dict):
        return
    for name, table in REFERENCE_FIELDS.items():
        if case.body.get(name):
            case.body[name] = str(ID_FACTORIES[table](project, project.owner))
    if case.path.endswith("/call-sheets") and "shootDayId" in case.body:
        case.body["id"] = case.body["shootDayId"]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_response_matches_the_schema_and_is_no_server_error(application, operation, data):
    case = data.draw(st.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode))

    with transaction.atomic():
        project = ProjectFactory()
        bind_to_existing_rows(case, project)
        # The WSGI transport does not decompress.
        headers = {"Authorization": f"Bearer {create_session(project.owner)}", "Accept-Encoding": "identity"}
        response = case.call(app=application, headers=headers)
        connection.check_constraints()
        transaction.set_rollback(True)

    case.validate_response(response, checks=CHECKS)

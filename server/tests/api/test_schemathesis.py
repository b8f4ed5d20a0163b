"""Generated requests to every route: no 500, and no response that openapi.json does not declare."""

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.migrate import SERVER_DIRECTORY

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def existing_ids(supervisor, guide, tour, guest):
    return {
        "tour_id": tour["id"],
        "guest_id": guest["id"],
        "user_id": guide.user_id,
        "manifest_id": supervisor.close_tour(supervisor.create_tour())["id"],
    }


def replace_ids(value, existing_ids):
    """Generated ids would end every request at its 404, before the route's rules run."""
    if isinstance(value, list):
        return [replace_ids(item, existing_ids) for item in value]
    if isinstance(value, dict):
        return {
            key: existing_ids.get(key) or replace_ids(item, existing_ids)
            for key, item in value.items()
        }
    return value


@schema.parametrize()
@seed(1)
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_openapi_document(case, server_url, supervisor, existing_ids):
    case.path_parameters = replace_ids(case.path_parameters, existing_ids)
    case.body = replace_ids(case.body, existing_ids)

    case.call_and_validate(
        base_url=server_url, headers={"Authorization": f"Bearer {supervisor.token}"}, checks=CHECKS
    )

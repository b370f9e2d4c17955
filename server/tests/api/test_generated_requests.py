"""Sends requests generated from openapi.json, valid and invalid, to the records of a populated account."""

import json
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from fastapi.testclient import TestClient

from tests.factories.accounts import fill_path_parameters, get_ids_by_resource, populate_account

# An invalid form body can be raw bytes, which httpx deprecates in `data`.
pytestmark = pytest.mark.filterwarnings("ignore:Use 'content=:DeprecationWarning")

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
EXAMPLE_COUNT = 4
EXTREME_VALUES = ("a\0b", 10**30, "1e-999999999", "0001-01-01")
# These would end the session that the other requests need, and take no input.
SKIPPED_OPERATIONS = {"DELETE /account", "DELETE /auth/session"}


def list_operations():
    operations = [result.ok() for result in schemathesis.openapi.from_dict(OPENAPI_DOCUMENT).get_all_operations()]
    operations = [operation for operation in operations if operation.label not in SKIPPED_OPERATIONS]
    return sorted(operations, key=lambda operation: operation.label.startswith("DELETE"))


def generate_cases(operation, generation_mode):
    cases = []

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=generation_mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_extreme_variants(options):
    """Return copies of a request's options, each with one field of its body or query replaced."""
    return {
        (location, field_name, value): options | {location: options[location] | {field_name: value}}
        for location in ("json", "data", "params")
        if isinstance(options.get(location), dict)
        for field_name in options[location]
        for value in EXTREME_VALUES
    }


def get_request_options(case):
    options = case.as_transport_kwargs(base_url="http://testserver")
    return {name: options[name] for name in ("params", "json", "data", "files") if options.get(name) is not None}


@pytest.fixture
def send_request(app, api_client):
    """Return a function that sends a request to real records, and gives its status code."""
    records = populate_account(api_client)
    ids = get_ids_by_resource(records) | {"sign": records.sent_quote["signUrl"].rsplit("/", 1)[1], "pages": "1"}
    client = TestClient(app, headers=api_client.headers, raise_server_exceptions=False)

    def send_operation_request(operation, options):
        return client.request(*fill_path_parameters(operation.label, ids).split(), **options).status_code

    return send_operation_request


def test_valid_requests_and_their_extreme_variants_cause_no_server_error(send_request):
    for operation in list_operations():
        requests = {}
        for options in map(get_request_options, generate_cases(operation, schemathesis.GenerationMode.POSITIVE)):
            requests |= {repr(options): options} | list_extreme_variants(options)

        for options in requests.values():
            assert send_request(operation, options) < 500, (operation.label, options)


def test_invalid_requests_cause_no_server_error(send_request):
    operations = [operation for operation in list_operations() if operation.body or operation.query]

    for operation in operations:
        for options in map(get_request_options, generate_cases(operation, schemathesis.GenerationMode.NEGATIVE)):
            assert send_request(operation, options) < 500, (operation.label, options)

"""Walks every operation of openapi.json. A new operation fails here until it joins one of the four groups."""

import json
import re
from pathlib import Path
from uuid import uuid4

import pytest

from tests.factories.accounts import dump_rows, fill_path_parameters, get_ids_by_resource, populate_account
from tests.factories.companies import build_image, upload_logo
from tests.factories.library import build_library_item
from tests.factories.quotes import build_line, create_draft, create_sent_quote
from tests.factories.signatures import build_signature

OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))["paths"]
OPERATIONS = {f"{method.upper()} {path}" for path, methods in OPENAPI_PATHS.items() for method in methods}
IMAGE_FILES = {"file": ("image", build_image())}

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/session",
    # Answers a constant 426. The WebSocket authenticates its first message.
    "GET /dictations/{id}/stream",
    "GET /sign/{token}",
    "GET /sign/{token}/attachments/{id}",
    "GET /sign/{token}/logo",
    "GET /sign/{token}/pages/{number}",
    "GET /sign/{token}/pdf",
    "GET /sign/{token}/withdrawal-receipt",
    "POST /sign/{token}/refusal",
    "POST /sign/{token}/signature",
    "POST /sign/{token}/view",
    "POST /sign/{token}/withdrawal",
}

# Operations on the record that their path names, with a valid body. Deletions come last.
RECORD_OPERATIONS = {
    "GET /clients/{id}": {},
    "PATCH /clients/{id}": {"json": {"name": "Autre nom"}},
    "GET /compliance-documents/{id}/file": {},
    "PATCH /compliance-documents/{id}": {"json": {"insurerName": "Autre assureur"}},
    "GET /dictations/{id}": {},
    "PATCH /dictations/{id}": {"json": {"transcript": "déplacement 40 euros"}},
    "GET /export/files/{id}": {},
    "GET /invoices/{id}": {},
    "GET /invoices/{id}/pdf": {},
    "PATCH /invoices/{id}": {"json": {"remindersPaused": True}},
    "POST /invoices/{id}/credit-notes": {"json": {"reason": "Erreur"}},
    "POST /invoices/{id}/payment": {},
    "POST /invoices/{id}/reminders/{reminder_id}/retry": {},
    "POST /invoices/{id}/send": {},
    "GET /library-items/{id}": {},
    "PATCH /library-items/{id}": {"json": {"label": "Autre libellé"}},
    "GET /quotes/{id}": {},
    "GET /quotes/{id}/approval-statements": {},
    "GET /quotes/{id}/attachments/{attachment_id}": {},
    "GET /quotes/{id}/pdf": {},
    "PATCH /quotes/{id}": {"json": {"revision": 1, "title": "Autre objet"}},
    "POST /quotes/{id}/deposit-invoice": {},
    "POST /quotes/{id}/duplicate": {},
    "POST /quotes/{id}/invoice": {},
    "POST /quotes/{id}/paper-signature": {"data": {"signedOn": "2027-01-11"}, "files": IMAGE_FILES},
    "POST /quotes/{id}/refusal": {"json": {}},
    "POST /quotes/{id}/seen": {},
    "POST /quotes/{id}/send": {"json": {"channel": "sms", "revision": 1}},
    "POST /quotes/{id}/signature": {"json": build_signature(revision=1)},
    "POST /quotes/{id}/versions": {},
    "DELETE /clients/{id}": {},
    "DELETE /compliance-documents/{id}": {},
    "DELETE /invoices/{id}/payment": {},
    "DELETE /library-items/{id}": {},
    "DELETE /quotes/{id}": {},
}

ACCOUNT_READ_OPERATIONS = {
    "GET /clients": {},
    "GET /company": {},
    "GET /company/logo": {},
    "GET /company/vat-number-proposal": {"params": {"siret": "12345678200010"}},
    "GET /compliance-documents": {},
    "GET /entitlement": {},
    "GET /export": {},
    "GET /invoices": {},
    "GET /invoices/summary": {},
    "GET /library-items": {},
    "GET /quotes": {},
    "GET /quotes/summary": {},
    "GET /trades": {},
}

ACCOUNT_WRITE_OPERATIONS = {
    "POST /company": {"json": {"name": "Autre Atelier", "trade": "mason"}},
    "PATCH /company": {"json": {"name": "Autre nom"}},
    "PUT /company/logo": {"files": IMAGE_FILES},
    "DELETE /company/logo": {},
    "POST /clients": {"json": {"name": "Claire Lefèvre"}},
    "POST /compliance-documents": {"data": {"type": "decennale"}, "files": IMAGE_FILES},
    "POST /dictations": {"data": {"id": str(uuid4()), "transcript": "pour Claire Lefèvre, 3 heures de main d'œuvre"}},
    "POST /entitlement/purchases": {"json": {"store": "apple", "transactionId": "dev:monthly:1"}},
    "POST /library-items": {"json": build_library_item(unitPriceHT=1), "headers": {"Idempotency-Key": "1"}},
    "POST /push-tokens": {"json": {"token": "ExponentPushToken[other]"}},
    "POST /quotes": {"json": {"lines": [build_line()]}},
    "DELETE /auth/session": {},
    "DELETE /account": {},
}


@pytest.fixture
def records(api_client):
    return populate_account(api_client)


@pytest.fixture
def ids_by_resource(records):
    return get_ids_by_resource(records)


def send_record_requests(client, ids_by_resource):
    return {
        operation: client.request(*fill_path_parameters(operation, ids_by_resource).split(), **options)
        for operation, options in RECORD_OPERATIONS.items()
    }


def read_account(client):
    return {
        operation: client.request(*operation.split(), **options).raise_for_status().content
        for operation, options in ACCOUNT_READ_OPERATIONS.items()
    }


def test_every_operation_is_in_one_group():
    grouped_operations = [*PUBLIC_OPERATIONS, *RECORD_OPERATIONS, *ACCOUNT_READ_OPERATIONS, *ACCOUNT_WRITE_OPERATIONS]

    assert sorted(grouped_operations) == sorted(OPERATIONS)


def test_only_public_operations_answer_without_a_session(anonymous_client):
    status_codes = {
        operation: anonymous_client.request(*re.sub(r"\{\w+\}", str(uuid4()), operation).split()).status_code
        for operation in OPERATIONS
    }

    assert {operation for operation, status_code in status_codes.items() if status_code != 401} == PUBLIC_OPERATIONS


def test_record_operations_find_the_records_of_their_owner(api_client, ids_by_resource):
    responses = send_record_requests(api_client, ids_by_resource)

    assert [operation for operation, response in responses.items() if response.status_code == 404] == []


def test_record_operations_return_404_to_another_company(other_api_client, ids_by_resource, engine):
    expected_rows = dump_rows(engine)

    responses = send_record_requests(other_api_client, ids_by_resource)

    assert [operation for operation, response in responses.items() if response.status_code != 404] == []
    assert dump_rows(engine) == expected_rows


def test_account_reads_do_not_depend_on_another_company(api_client, other_api_client):
    upload_logo(other_api_client, build_image(color="red"))
    expected = read_account(other_api_client)

    populate_account(api_client)

    assert read_account(other_api_client) == expected


def test_account_writes_neither_change_nor_refer_to_another_company(sign_in, ids_by_resource, engine):
    owner_rows = dump_rows(engine)

    for operation, options in ACCOUNT_WRITE_OPERATIONS.items():
        response = sign_in("other-owner").request(*operation.split(), **options).raise_for_status()

        rows = dump_rows(engine)
        assert owner_rows <= rows, operation
        assert not re.search("|".join(ids_by_resource.values()), f"{response.text} {rows - owner_rows}"), operation


@pytest.mark.parametrize("resource", ["clients", "dictations", "library-items", "quotes"])
def test_creation_with_the_id_of_another_company_returns_409(other_api_client, ids_by_resource, resource):
    options = ACCOUNT_WRITE_OPERATIONS[f"POST /{resource}"]
    body_option = "json" if "json" in options else "data"
    body = options[body_option] | {"id": ids_by_resource[resource]}

    response = other_api_client.post(f"/{resource}", **{body_option: body})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_id")


@pytest.mark.parametrize("operation", ["POST /quotes", "PATCH /quotes/{id}"])
def test_draft_drops_references_to_another_company(other_api_client, records, operation):
    method, path = operation.format(id=create_draft(other_api_client)["id"]).split()
    lines = [build_line(libraryItemId=records.library_item["id"])]
    body = {"revision": 1, "clientId": records.client["id"], "lines": lines}

    draft = other_api_client.request(method, path, json=body).json()

    assert (draft["clientId"], draft["lines"][0]["libraryItemId"]) == (None, None)


@pytest.mark.parametrize("path", ["/quotes", "/invoices"])
def test_list_filters_do_not_reach_another_company(other_api_client, records, path):
    filters = [{"clientId": records.client["id"]}, {"search": records.client["name"]}, {"search": "2027-0001"}]

    items = [other_api_client.get(path, params=parameters).json()["items"] for parameters in filters]

    assert items == [[], [], []]


def test_signing_link_does_not_serve_the_document_of_another_company(other_api_client, anonymous_client, records):
    quote = create_sent_quote(other_api_client)

    response = anonymous_client.get(f"{quote['signUrl']}/attachments/{records.document['id']}")

    assert response.status_code == 404

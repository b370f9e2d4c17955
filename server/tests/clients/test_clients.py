from uuid import uuid4

import pytest

from tests.factories.clients import create_client
from tests.factories.quotes import create_draft, create_sent_quote, get_quote
from tests.factories.requests import get_error


def test_client_keeps_the_id_chosen_by_the_app(api_client):
    client_id = str(uuid4())

    create_client(api_client, id=client_id)

    assert api_client.get(f"/clients/{client_id}").json()["name"] == "Claire Lefèvre"


def test_duplicate_id_returns_409(api_client):
    client = create_client(api_client)

    response = api_client.post("/clients", json={"id": client["id"], "name": "Karim"})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_id")


def test_update_keeps_omitted_fields(api_client):
    client = create_client(api_client)

    api_client.patch(f"/clients/{client['id']}", json={"address": "1 quai Neuf"})

    assert api_client.get(f"/clients/{client['id']}").json() == client | {"address": "1 quai Neuf"}


def test_deleted_client_leaves_the_list(api_client):
    client = create_client(api_client)

    api_client.delete(f"/clients/{client['id']}")

    assert api_client.get("/clients").json() == []


def test_list_excludes_other_companies(api_client, other_api_client):
    create_client(other_api_client)

    assert api_client.get("/clients").json() == []


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("phone", "06.39.98.12.34", "+33639981234"),
        ("phone", "+33 (0)6 39 98 12 34", "+33639981234"),
        ("phone", "0692 12 34 56", "+262692123456"),
        ("phone", "0690 12 34 56", "+590690123456"),
        ("phone", " ", None),
        ("email", "Claire@Example.com ", "claire@example.com"),
        ("siren", "123 456 782", "123456782"),
        ("siren", "123 456 782 00010", "123456782"),
        ("vatNumber", "fr 11 123456782", "FR11123456782"),
    ],
)
def test_typed_field_is_normalized(api_client, field, value, expected):
    client = create_client(api_client, **{field: value})

    assert client[field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("phone", "06 39", "invalid_phone"),
        ("email", "claire@", "invalid_email"),
        ("siren", "123 456 789", "invalid_checksum"),
        ("vatNumber", "FR12123456782", "invalid_checksum"),
        ("vatNumber", "12", "invalid_format"),
        ("name", "Cla\0ire", "invalid_character"),
    ],
)
def test_invalid_field_is_named(api_client, field, value, expected_code):
    response = api_client.post("/clients", json={"name": "Claire", field: value})

    assert [(error["field"], error["code"]) for error in response.json()["fieldErrors"]] == [(field, expected_code)]


def test_client_of_an_issued_quote_cannot_be_deleted(api_client):
    client_id = create_sent_quote(api_client)["clientId"]
    draft = create_draft(api_client, clientId=client_id)

    response = api_client.delete(f"/clients/{client_id}")

    assert get_error(response) == (409, "client_in_use")
    assert get_quote(api_client, draft) == draft


def test_draft_only_loses_its_deleted_client(api_client):
    draft = create_draft(api_client)

    api_client.delete(f"/clients/{draft['clientId']}")

    assert get_quote(api_client, draft) == draft | {"clientId": None, "client": None}

import pytest

from aussitot.database import open_transaction
from aussitot.numbering.models import NumberSeries
from aussitot.numbering.service import allocate_number
from tests.factories.companies import complete_company_identity


@pytest.fixture
def issued_quote_number(engine, company_id):
    with open_transaction(engine) as session:
        return allocate_number(session, company_id, NumberSeries.QUOTE, 2027)


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]


def test_trades_are_listed_with_their_vat_rate(sign_in):
    trades = sign_in("new-user").get("/trades").json()

    rates = {trade["code"]: trade["defaultVatRate"] for trade in trades}
    assert (len(rates), rates["painter"], rates["gardener"]) == (14, 10, 20)


def test_second_company_returns_409(api_client):
    response = api_client.post("/company", json={"name": "Second", "trade": "mason"})

    assert (response.status_code, response.json()["code"]) == (409, "company_exists")


def test_update_keeps_omitted_fields(api_client):
    company = complete_company_identity(api_client)

    api_client.patch("/company", json={"validityDays": 60})

    assert api_client.get("/company").json() == company | {"validityDays": 60}


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("siret", "123 456 782\u00a000010", "12345678200010"),
        ("iban", "fr14 2004 1010 0505 0001 3m02 606", "FR1420041010050500013M02606"),
        ("bic", "psst fr pp xxx", "PSSTFRPPXXX"),
        ("vatNumber", "fr 11 123456782", "FR11123456782"),
        ("phone", "+33 (0)6 39 98 12 34", "+33639981234"),
        ("email", "Atelier@Example.com ", "atelier@example.com"),
        ("iban", " ", None),
    ],
)
def test_typed_value_is_normalized(api_client, field, value, expected):
    response = api_client.patch("/company", json={field: value})

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("siret", "12345678200011", "invalid_checksum"),
        ("siret", "123456782", "invalid_format"),
        ("iban", "FR1520041010050500013M02606", "invalid_checksum"),
        ("vatNumber", "FR12123456782", "invalid_checksum"),
        ("bic", "PSST", "invalid_format"),
        ("name", " ", "string_too_short"),
        ("name", None, "string_type"),
        ("defaultVatRate", 7, "invalid_vat_rate"),
    ],
)
def test_invalid_value_is_named(api_client, field, value, expected_code):
    response = api_client.patch("/company", json={field: value})

    assert list_field_errors(response) == [(field, expected_code)]


@pytest.mark.parametrize(
    ("body", "expected_rate"),
    [({"trade": "gardener"}, 20), ({"trade": "gardener", "defaultVatRate": 10}, 10), ({"trade": "painter"}, 5.5)],
)
def test_only_a_new_trade_without_a_rate_resets_the_vat_rate(api_client, body, expected_rate):
    api_client.patch("/company", json={"defaultVatRate": 5.5})

    response = api_client.patch("/company", json=body)

    assert response.json()["defaultVatRate"] == expected_rate


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({}, ["legalForm", "siret", "address", "vatNumber"]),
        ({"vatExempt": True}, ["legalForm", "siret", "address"]),
        ({"siretPending": True}, ["legalForm", "address"]),
        ({"legalForm": "EI", "siret": "12345678200010", "address": "Nantes"}, ["vatNumber"]),
    ],
)
def test_missing_identity_fields_are_listed(api_client, body, expected):
    response = api_client.patch("/company", json=body)

    assert response.json()["missingIdentityFields"] == expected


def test_siret_ends_the_pending_state(api_client):
    api_client.patch("/company", json={"siretPending": True})

    response = api_client.patch("/company", json={"siret": "12345678200010"})

    assert response.json()["siretPending"] is False


def test_vat_number_is_proposed_from_a_typed_siret(api_client):
    response = api_client.get("/company/vat-number-proposal", params={"siret": "123 456 782 00010"})

    assert response.json() == {"vatNumber": "FR11123456782"}


def test_vat_number_proposal_names_a_wrong_checksum(api_client):
    response = api_client.get("/company/vat-number-proposal", params={"siret": "12345678200011"})

    assert list_field_errors(response) == [("siret", "invalid_checksum")]


def test_issued_quote_locks_only_the_first_quote_number(api_client, issued_quote_number):
    company = api_client.get("/company").json()

    assert (company["isFirstQuoteSequenceEditable"], company["isFirstInvoiceSequenceEditable"]) == (False, True)


def test_changing_a_locked_first_number_returns_409(api_client, issued_quote_number):
    response = api_client.patch("/company", json={"firstQuoteSequence": 42})

    assert (response.status_code, response.json()["code"]) == (409, "numbering_started")


def test_form_that_repeats_a_locked_first_number_is_saved(api_client, issued_quote_number):
    response = api_client.patch("/company", json={"firstQuoteSequence": 1, "firstInvoiceSequence": 42})

    assert response.json()["firstInvoiceSequence"] == 42

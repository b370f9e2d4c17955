import re

import pytest

from tests.factories.clients import create_client
from tests.factories.companies import build_image, complete_company_identity, upload_document
from tests.factories.invoices import create_invoice, create_signed_quote, credit_invoice
from tests.factories.quotes import build_line, create_draft, create_sent_quote, send_quote
from tests.factories.requests import get_error

VALIDATION_ERROR = (422, "validation_failed")
HUGE_INTEGER = 10**30


def fill_with_lines(character_count):
    return "a\n" * (character_count // 2)


def test_completion_in_year_1_is_refused(api_client):
    quote = create_signed_quote(api_client)

    response = api_client.post(f"/quotes/{quote['id']}/invoice", json={"completedOn": "0001-01-01"})

    assert get_error(response) == VALIDATION_ERROR


def test_payment_in_year_1_is_refused(api_client):
    response = api_client.post(f"/invoices/{create_invoice(api_client)['id']}/payment", json={"paidAt": "0001-01-01"})

    assert get_error(response) == VALIDATION_ERROR


@pytest.mark.parametrize("expiry_date", ["0001-01-01", "9999-12-31"])
def test_implausible_expiry_date_is_refused(api_client, expiry_date):
    assert get_error(upload_document(api_client, expiresAt=expiry_date)) == VALIDATION_ERROR


def test_huge_revision_is_refused(api_client):
    assert get_error(send_quote(api_client, create_draft(api_client) | {"revision": HUGE_INTEGER})) == VALIDATION_ERROR


def test_huge_credit_is_refused(api_client):
    assert get_error(credit_invoice(api_client, create_invoice(api_client), amountTTC=HUGE_INTEGER)) == VALIDATION_ERROR


@pytest.mark.parametrize("field", ["qty", "vatRate"])
@pytest.mark.parametrize("value", ["1e999999999", "1e-999999999", "sNaN", "Infinity"])
def test_extreme_decimal_is_refused(api_client, field, value):
    assert get_error(api_client.post("/quotes", json={"lines": [build_line(**{field: value})]})) == VALIDATION_ERROR


def test_negative_zero_discount_is_stored_as_zero(api_client):
    assert create_draft(api_client, discountPercent="-0")["discountPercent"] == "0"


def test_texts_taller_than_a_page_still_give_an_invoice(api_client):
    text = fill_with_lines(500)
    complete_company_identity(api_client, name=fill_with_lines(200), address=text, mediatorName=text)
    client = create_client(api_client, name=fill_with_lines(200), address=text)
    quote = create_sent_quote(api_client, clientId=client["id"], title=text, siteAddress=text, workStart=text)
    upload = {"data": {"signedOn": quote["issueDate"]}, "files": {"file": ("photo", build_image())}}
    api_client.post(f"/quotes/{quote['id']}/paper-signature", **upload)

    assert api_client.post(f"/quotes/{quote['id']}/invoice").status_code == 201


def test_timestamps_are_in_utc(api_client, clock, run_daily_job):
    quote = create_sent_quote(api_client)
    clock.advance_days(31)
    run_daily_job()

    response = api_client.get(f"/quotes/{quote['id']}")

    assert set(re.findall(r'T\d\d:\d\d:[\d.]+([^"]*)"', response.text)) == {"Z"}

from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.smtp_sink import list_attachment_names, read_body
from tests.factories.companies import complete_company_identity, upload_document
from tests.factories.invoices import (
    create_business_client,
    create_invoice,
    create_signed_quote,
    get_invoice,
    list_invoice_emails,
)
from tests.factories.quotes import create_sent_quote, get_quote
from tests.factories.requests import get_error, post_json
from tests.pdf.reading import read_text


def test_signed_quote_becomes_a_numbered_invoice(api_client):
    quote = create_signed_quote(api_client)

    invoice = post_json(api_client, f"/quotes/{quote['id']}/invoice")

    expected = {
        "number": "F-2027-0001",
        "status": "draft",
        "completedOn": "2027-01-11",
        "dueDate": "2027-02-10",
        "amountDue": 59_400,
        "iban": "FR1420041010050500013M02606",
    }
    assert {field: invoice[field] for field in expected} == expected


def test_second_invoice_returns_409_and_the_quote_names_the_first(api_client):
    quote = create_signed_quote(api_client)
    invoice = post_json(api_client, f"/quotes/{quote['id']}/invoice")

    response = api_client.post(f"/quotes/{quote['id']}/invoice")

    assert get_error(response) == (409, "quote_already_invoiced")
    assert get_quote(api_client, quote)["invoiceId"] == invoice["id"]


def test_ten_concurrent_conversions_give_one_invoice_and_no_gap(api_client):
    quote = create_signed_quote(api_client)

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(api_client.post, [f"/quotes/{quote['id']}/invoice"] * 10))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert create_invoice(api_client)["number"] == "F-2027-0002"


def test_unsigned_quote_cannot_be_invoiced(api_client):
    quote = create_sent_quote(api_client)

    assert get_error(api_client.post(f"/quotes/{quote['id']}/invoice")) == (409, "quote_not_signed")


def test_missing_iban_leaves_the_quote_signed(api_client):
    complete_company_identity(api_client, iban=None)
    quote = create_signed_quote(api_client)

    response = api_client.post(f"/quotes/{quote['id']}/invoice")

    assert get_error(response) == (422, "iban_required")
    assert get_quote(api_client, quote)["status"] == "signed"


def test_future_completion_date_is_refused(api_client):
    quote = create_signed_quote(api_client)

    response = api_client.post(f"/quotes/{quote['id']}/invoice", json={"completedOn": "2027-01-12"})

    assert get_error(response) == (422, "date_in_future")


def test_expired_trial_can_still_invoice(api_client, clock):
    quote = create_signed_quote(api_client)

    clock.advance_days(7)

    assert api_client.post(f"/quotes/{quote['id']}/invoice").status_code == 201


@pytest.mark.parametrize(("is_vat_exempt", "expected"), [(True, ("exempt", 54_000)), (False, ("standard", 59_400))])
def test_invoice_keeps_the_vat_regime_of_its_quote(api_client, is_vat_exempt, expected):
    complete_company_identity(api_client, vatExempt=is_vat_exempt)
    quote = create_signed_quote(api_client)
    complete_company_identity(api_client, vatExempt=not is_vat_exempt)

    invoice = post_json(api_client, f"/quotes/{quote['id']}/invoice")

    assert (invoice["vatRegime"], invoice["totalTTC"]) == expected


def test_invoice_with_vat_keeps_the_vat_number_of_a_company_that_became_exempt(api_client):
    quote = create_signed_quote(api_client)
    complete_company_identity(api_client, vatExempt=True, vatNumber=None)

    invoice = post_json(api_client, f"/quotes/{quote['id']}/invoice")

    assert "FR11123456782" in read_text(api_client.get(f"/invoices/{invoice['id']}/pdf").content)


def test_reverse_charge_is_carried_to_the_invoice(api_client):
    invoice = create_invoice(api_client, clientId=create_business_client(api_client)["id"], reverseCharge=True)

    assert invoice["totalVAT"] == 0
    assert "Autoliquidation" in read_text(api_client.get(f"/invoices/{invoice['id']}/pdf").content)


def test_invoice_ignores_a_later_change_of_iban(api_client):
    invoice = create_invoice(api_client)
    issued_pdf = api_client.get(f"/invoices/{invoice['id']}/pdf").content

    complete_company_identity(api_client, iban="FR7630006000011234567890189")

    assert get_invoice(api_client, invoice) == invoice
    assert api_client.get(f"/invoices/{invoice['id']}/pdf").content == issued_pdf


def test_email_carries_the_iban_the_pdf_and_the_decennale_certificate(api_client, run_jobs, smtp_sink):
    upload_document(api_client)
    upload_document(api_client, type="kbis")
    invoice = create_invoice(api_client)

    post_json(api_client, f"/invoices/{invoice['id']}/send", {"channel": "email"})
    run_jobs()

    [message] = list_invoice_emails(smtp_sink, invoice)
    assert "FR14 2004 1010 0505 0001 3M02 606" in read_body(message)
    assert list_attachment_names(message) == ["Facture-F-2027-0001.pdf", "Attestation-decennale.pdf"]


def test_sharing_marks_the_invoice_sent(api_client):
    invoice = create_invoice(api_client)

    post_json(api_client, f"/invoices/{invoice['id']}/send", {"channel": "share"})

    assert get_invoice(api_client, invoice)["status"] == "sent"


def test_payment_date_is_the_same_after_three_saves(api_client):
    invoice = create_invoice(api_client) | {"paidAt": "2027-01-01"}

    for _ in range(3):
        post_json(api_client, f"/invoices/{invoice['id']}/payment", {"paidAt": invoice["paidAt"]})
        invoice = get_invoice(api_client, invoice)

    assert invoice["paidAt"] == "2027-01-01"


def test_payment_is_dated_today_and_leaves_nothing_due(api_client):
    invoice = create_invoice(api_client)

    actual = post_json(api_client, f"/invoices/{invoice['id']}/payment", {"method": "cheque"})

    assert (actual["status"], actual["amountDue"]) == ("paid", 0)
    assert (actual["paidAt"], actual["paymentMethod"]) == ("2027-01-11", "cheque")

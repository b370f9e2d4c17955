from concurrent.futures import ThreadPoolExecutor

from tests.factories.invoices import credit_invoice, get_invoice
from tests.factories.requests import get_error
from tests.pdf.reading import read_text


def test_credit_note_has_its_own_series_and_cites_the_invoice(api_client, invoice):
    credit_note = credit_invoice(api_client, invoice, reason="Erreur de métré").json()

    text = read_text(api_client.get(f"/invoices/{credit_note['id']}/pdf").content)

    assert credit_note["number"] == "A-2027-0001"
    assert invoice["number"] in text
    assert "Erreur de métré" in text


def test_partial_credit_lowers_the_amount_due(api_client, invoice):
    credit_invoice(api_client, invoice, amountTTC=9400)

    assert get_invoice(api_client, invoice)["amountDue"] == 50_000


def test_credit_without_an_amount_covers_the_remainder(api_client, invoice):
    credit_invoice(api_client, invoice, amountTTC=9400)

    assert credit_invoice(api_client, invoice).json()["totalTTC"] == -50_000


def test_fully_credited_invoice_is_never_overdue_or_chased(api_client, invoice, clock, run_daily_job):
    credit_invoice(api_client, invoice)
    clock.advance_days(33)

    run_daily_job()

    actual = get_invoice(api_client, invoice)
    assert (actual["status"], actual["amountDue"]) == ("cancelled", 0)
    assert {reminder["state"] for reminder in actual["reminders"]} == {"cancelled"}


def test_credit_cannot_exceed_the_invoice(api_client, invoice):
    assert get_error(credit_invoice(api_client, invoice, amountTTC=59_401)) == (422, "credit_exceeds_invoice")


def test_concurrent_credits_cannot_exceed_the_invoice(api_client, invoice):
    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(credit_invoice, api_client, invoice, amountTTC=25_000) for _ in range(4)]

    assert sorted(future.result().status_code for future in futures) == [201, 201, 422, 422]
    assert get_invoice(api_client, invoice)["amountDue"] == 9400


def test_credit_note_cannot_be_credited(api_client, invoice):
    credit_note = credit_invoice(api_client, invoice).json()

    assert get_error(credit_invoice(api_client, credit_note)) == (409, "invoice_not_creditable")


def test_cancelled_invoice_cannot_be_paid(api_client, invoice):
    credit_invoice(api_client, invoice)

    assert get_error(api_client.post(f"/invoices/{invoice['id']}/payment")) == (409, "invoice_not_payable")

import pytest

from tests.factories.invoices import create_business_client, create_signed_quote, credit_invoice
from tests.factories.quotes import build_flat_rate_line, get_quote
from tests.factories.requests import get_error, post_json
from tests.pdf.reading import read_text


def create_deposit_invoice(api_client, **quote_overrides):
    defaults = {"clientId": create_business_client(api_client)["id"], "depositPercent": "30"}
    quote = create_signed_quote(api_client, **defaults | quote_overrides)
    return post_json(api_client, f"/quotes/{quote['id']}/deposit-invoice")


def create_final_invoice(api_client, deposit_invoice):
    return post_json(api_client, f"/quotes/{deposit_invoice['quoteId']}/invoice")


@pytest.mark.parametrize(
    ("lines", "expected_vat", "expected_deposit", "expected_balance"),
    [
        ([build_flat_rate_line(100_000, 10), build_flat_rate_line(200_000, 20)], [3000, 12_000], 105_000, 245_000),
        ([build_flat_rate_line(10_003, 20)], [600], 3601, 8403),
    ],
)
def test_final_invoice_deducts_the_deposit(api_client, lines, expected_vat, expected_deposit, expected_balance):
    deposit_invoice = create_deposit_invoice(api_client, lines=lines)

    final_invoice = create_final_invoice(api_client, deposit_invoice)

    assert [subtotal["vat"] for subtotal in deposit_invoice["vatBreakdown"]] == expected_vat
    assert (deposit_invoice["amountDue"], final_invoice["amountDue"]) == (expected_deposit, expected_balance)


def test_final_invoice_follows_and_cites_the_deposit_invoice(api_client):
    final_invoice = create_final_invoice(api_client, create_deposit_invoice(api_client))

    assert final_invoice["number"] == "F-2027-0002"
    assert "F-2027-0001" in read_text(api_client.get(f"/invoices/{final_invoice['id']}/pdf").content)


def test_deposit_is_deducted_net_of_its_credit_notes(api_client):
    deposit_invoice = create_deposit_invoice(api_client)
    credit_invoice(api_client, deposit_invoice, amountTTC=7820)
    announced_balance = api_client.get(f"/quotes/{deposit_invoice['quoteId']}").json()["balanceTTC"]

    final_invoice = create_final_invoice(api_client, deposit_invoice)

    assert (final_invoice["deductedDepositTTC"], final_invoice["totalTTC"]) == (10_000, 49_400)
    assert announced_balance == 49_400


def test_full_credit_of_a_final_invoice_reverses_its_stored_amounts(api_client):
    deposit_invoice = create_deposit_invoice(api_client, lines=[build_flat_rate_line(10_003, 20)])

    credit_note = credit_invoice(api_client, create_final_invoice(api_client, deposit_invoice)).json()

    # 20 % of the base would give 14.00.
    assert credit_note["vatBreakdown"] == [{"rate": 20, "base": -7002, "vat": -1401}]


def test_full_deposit_leaves_a_final_invoice_that_is_never_chased(api_client):
    final_invoice = create_final_invoice(api_client, create_deposit_invoice(api_client, depositPercent="100"))

    assert (final_invoice["totalTTC"], final_invoice["status"], final_invoice["reminders"]) == (0, "paid", [])


def test_deposit_invoice_has_its_own_reminders(api_client):
    assert len(create_deposit_invoice(api_client)["reminders"]) == 3


@pytest.mark.parametrize(("is_urgent_repair", "expected_date"), [(False, "2027-01-19"), (True, "2027-01-11")])
def test_quote_gives_the_first_deposit_date(api_client, is_urgent_repair, expected_date):
    quote = create_signed_quote(api_client, depositPercent="30", urgentRepair=is_urgent_repair)

    assert get_quote(api_client, quote)["depositInvoiceAllowedFrom"] == expected_date


@pytest.mark.parametrize(("day_count", "expected"), [(7, (409, "deposit_too_early")), (8, (201, None))])
def test_consumer_deposit_waits_seven_full_days(api_client, clock, day_count, expected):
    quote = create_signed_quote(api_client, depositPercent="30")

    clock.advance_days(day_count)

    assert get_error(api_client.post(f"/quotes/{quote['id']}/deposit-invoice")) == expected


@pytest.mark.parametrize(
    ("first_action", "expected_code"),
    [("deposit-invoice", "deposit_already_invoiced"), ("invoice", "quote_already_invoiced")],
)
def test_no_deposit_invoice_follows_another_invoice(api_client, first_action, expected_code):
    quote = create_signed_quote(api_client, depositPercent="30", urgentRepair=True)

    post_json(api_client, f"/quotes/{quote['id']}/{first_action}")

    assert get_error(api_client.post(f"/quotes/{quote['id']}/deposit-invoice")) == (409, expected_code)


def test_quote_without_a_deposit_has_no_deposit_invoice(api_client):
    quote = create_signed_quote(api_client)

    assert get_error(api_client.post(f"/quotes/{quote['id']}/deposit-invoice")) == (409, "deposit_not_requested")

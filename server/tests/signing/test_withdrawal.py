from datetime import date

import pytest

from aussitot.signing.withdrawal import compute_withdrawal_deadline
from tests.factories.clients import create_client
from tests.factories.quotes import create_sent_quote
from tests.factories.requests import post_json
from tests.factories.signatures import sign_remotely
from tests.pdf.reading import read_text


def post_withdrawal(http_client, quote):
    return http_client.post(f"{quote['signUrl']}/withdrawal")


@pytest.mark.parametrize(
    ("signed_on", "expected"),
    [
        pytest.param(date(2027, 1, 11), date(2027, 1, 25), id="working day"),
        pytest.param(date(2027, 1, 9), date(2027, 1, 25), id="Saturday"),
        pytest.param(date(2027, 6, 30), date(2027, 7, 15), id="public holiday"),
        pytest.param(date(2027, 3, 13), date(2027, 3, 30), id="Easter weekend"),
    ],
)
def test_deadline_is_the_first_working_day_after_14_days(signed_on, expected):
    assert compute_withdrawal_deadline(signed_on) == expected


@pytest.mark.parametrize(("day_count", "status_code"), [(14, 204), (15, 409)])
def test_consumer_can_withdraw_until_the_deadline(anonymous_client, signed_quote, clock, day_count, status_code):
    clock.advance_days(day_count)

    response = post_withdrawal(anonymous_client, signed_quote)

    assert response.status_code == status_code


@pytest.mark.parametrize(("client_kind", "is_urgent"), [("business", False), ("person", True)])
def test_business_or_urgent_repair_has_no_withdrawal(api_client, anonymous_client, client_kind, is_urgent):
    client_id = create_client(api_client, kind=client_kind)["id"]
    quote = create_sent_quote(api_client, clientId=client_id, urgentRepair=is_urgent)
    sign_remotely(anonymous_client, quote).raise_for_status()

    response = post_withdrawal(anonymous_client, quote)

    assert response.json()["code"] == "withdrawal_not_allowed"


def test_second_withdrawal_is_refused(anonymous_client, signed_quote):
    post_withdrawal(anonymous_client, signed_quote)

    response = post_withdrawal(anonymous_client, signed_quote)

    assert response.json()["code"] == "quote_withdrawn"


def test_client_gets_a_dated_receipt(anonymous_client, signed_quote, clock, run_jobs, smtp_sink):
    run_jobs()
    clock.advance_days(2)

    post_withdrawal(anonymous_client, signed_quote)
    run_jobs()

    [receipt] = smtp_sink.messages[-1].iter_attachments()
    assert "le 13 janvier 2027 à 10 h 00" in read_text(receipt.get_content())


def test_withdrawal_after_invoicing_pauses_reminders(api_client, anonymous_client, signed_quote):
    invoice = post_json(api_client, f"/quotes/{signed_quote['id']}/invoice", {})

    post_withdrawal(anonymous_client, signed_quote)

    assert api_client.get(f"/invoices/{invoice['id']}").json()["remindersPaused"] is True


def test_owner_is_told_that_reminders_are_paused(
    api_client, anonymous_client, signed_quote, push_token, run_jobs, push_sender
):
    post_json(api_client, f"/quotes/{signed_quote['id']}/invoice", {})

    post_withdrawal(anonymous_client, signed_quote)
    run_jobs()

    assert "Les relances sont en pause" in push_sender.notifications[-1].body

import pytest

from aussitot.quotes import deliveries
from dev.smtp_sink import list_attachment_names, read_body
from tests.factories.clients import create_client
from tests.factories.companies import upload_document
from tests.factories.quotes import complete_identity, create_draft, create_sent_quote, get_quote, send_quote
from tests.factories.requests import get_error, post_json


def list_delivery_states(api_client, quote):
    return [delivery["state"] for delivery in get_quote(api_client, quote)["deliveries"]]


def test_sms_carries_the_number_and_the_link(api_client, run_jobs, sms_sender):
    quote = create_sent_quote(api_client, channel="sms")

    run_jobs()

    [sms] = sms_sender.messages
    assert (quote["status"], sms.recipient) == ("sent", "+33639981234")
    assert "D-2027-0001" in sms.text
    assert sms.text.endswith(quote["signUrl"])


def test_email_carries_the_link_the_pdf_and_every_certificate(api_client, run_jobs, smtp_sink):
    upload_document(api_client, expiresAt="2020-01-01")
    upload_document(api_client, type="kbis")
    quote = create_sent_quote(api_client, channel="email")

    run_jobs()

    [message] = smtp_sink.messages
    assert quote["signUrl"] in read_body(message)
    assert list_attachment_names(message) == ["Devis-D-2027-0001.pdf", "Attestation-decennale.pdf", "Extrait-Kbis.pdf"]


def test_share_sends_no_message(api_client, run_jobs, smtp_sink, sms_sender):
    quote = create_sent_quote(api_client, channel="share")

    run_jobs()

    assert (smtp_sink.messages, sms_sender.messages) == ([], [])
    assert list_delivery_states(api_client, quote) == ["sent"]


@pytest.mark.parametrize(("channel", "field"), [("sms", "phone"), ("email", "email")])
def test_missing_contact_leaves_the_draft_unissued(api_client, channel, field):
    complete_identity(api_client)
    draft = create_draft(api_client, clientId=create_client(api_client, **{field: None})["id"])

    response = send_quote(api_client, draft, channel)

    assert get_error(response) == (422, f"client_{field}_required")
    assert get_quote(api_client, draft) == draft


def test_stale_revision_is_not_sent(api_client):
    draft = create_draft(api_client)
    api_client.patch(f"/quotes/{draft['id']}", json={"revision": 1, "discountPercent": "50"})

    assert get_error(send_quote(api_client, draft)) == (409, "revision_conflict")


def test_second_send_reuses_the_number_and_the_link(api_client):
    quote = create_sent_quote(api_client)

    actual = send_quote(api_client, quote, "sms").json()

    assert (actual["number"], actual["signUrl"]) == (quote["number"], quote["signUrl"])


def test_replayed_send_gives_one_message(api_client, run_jobs, sms_sender):
    complete_identity(api_client)
    draft = create_draft(api_client)

    for _ in range(2):
        send_quote(api_client, draft, "sms", headers={"Idempotency-Key": "send-1"})
    run_jobs()

    assert len(sms_sender.messages) == 1


def test_email_leaves_after_an_smtp_outage(api_client, run_jobs, smtp_sink):
    quote = create_sent_quote(api_client, channel="email")
    smtp_sink.stop()
    run_jobs()

    smtp_sink.start()
    run_jobs()

    assert (len(smtp_sink.messages), list_delivery_states(api_client, quote)) == (1, ["sent"])


@pytest.fixture
def delayed_quote(api_client, run_jobs, smtp_sink):
    """A quote whose e-mail has failed twice during an outage that has just ended."""
    quote = create_sent_quote(api_client, channel="email")
    smtp_sink.stop()
    run_jobs()
    run_jobs()
    smtp_sink.start()
    return quote


def test_outage_shows_after_the_second_attempt(api_client, delayed_quote):
    assert list_delivery_states(api_client, delayed_quote) == ["failed"]


def test_delivery_shown_as_failed_recovers_by_itself(api_client, delayed_quote, run_jobs, smtp_sink):
    run_jobs()

    assert (len(smtp_sink.messages), list_delivery_states(api_client, delayed_quote)) == (1, ["sent"])


def test_manual_retry_after_an_outage_gives_one_message(api_client, delayed_quote, run_jobs, smtp_sink):
    send_quote(api_client, delayed_quote, "email")
    run_jobs()

    assert len(smtp_sink.messages) == 1


def test_delayed_message_of_an_answered_quote_is_cancelled(api_client, delayed_quote, run_jobs, smtp_sink):
    post_json(api_client, f"/quotes/{delayed_quote['id']}/refusal")
    run_jobs()

    assert (smtp_sink.messages, list_delivery_states(api_client, delayed_quote)) == ([], ["cancelled"])


@pytest.fixture
def undelivered_quote(api_client, run_jobs, smtp_sink):
    quote = create_sent_quote(api_client, channel="email")
    smtp_sink.refusal = "550 No such user"
    run_jobs()
    smtp_sink.refusal = None
    return quote


def test_failed_delivery_shows_in_the_detail_and_the_list(api_client, undelivered_quote):
    assert list_delivery_states(api_client, undelivered_quote) == ["failed"]
    assert api_client.get("/quotes").json()["items"][0]["hasFailedDelivery"]


def test_retry_goes_to_the_corrected_address(api_client, undelivered_quote, run_jobs, smtp_sink):
    api_client.patch(f"/clients/{undelivered_quote['clientId']}", json={"email": "lefevre@example.com"})

    send_quote(api_client, undelivered_quote, "email")
    run_jobs()

    assert [message["To"] for message in smtp_sink.messages] == ["lefevre@example.com"]
    assert not api_client.get("/quotes").json()["items"][0]["hasFailedDelivery"]


def test_queued_message_of_a_replaced_quote_is_cancelled(api_client, run_jobs, sms_sender):
    quote = create_sent_quote(api_client, channel="sms")

    post_json(api_client, f"/quotes/{quote['id']}/versions")
    run_jobs()

    assert (sms_sender.messages, list_delivery_states(api_client, quote)) == ([], ["cancelled"])


@pytest.mark.parametrize(("day_count", "expected"), [(0, (429, "daily_limit_reached")), (1, (200, None))])
def test_daily_limit_lasts_until_the_next_day(api_client, clock, monkeypatch, day_count, expected):
    monkeypatch.setattr(deliveries, "MAX_DAILY_SEND_COUNT", 1)
    quote = create_sent_quote(api_client)

    clock.advance_days(day_count)

    assert get_error(send_quote(api_client, quote, "sms")) == expected

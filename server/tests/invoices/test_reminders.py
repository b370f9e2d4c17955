from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from aussitot.invoices import jobs
from dev.smtp_sink import list_attachment_names, read_body
from tests.factories.invoices import (
    create_business_client,
    create_invoice,
    credit_invoice,
    get_invoice,
    list_invoice_emails,
)
from tests.factories.quotes import create_sent_quote
from tests.factories.requests import get_error, post_json
from tests.factories.signatures import sign_remotely

PAYMENT_TERMS_DAYS = 30


@pytest.fixture
def run_worker(clock, run_daily_job, run_jobs):
    """Return a function that runs the daily job and the queue a number of days after the due date."""
    due_time = clock.time + timedelta(days=PAYMENT_TERMS_DAYS)

    def run_worker_on_day(overdue_day_count):
        clock.time = due_time + timedelta(days=overdue_day_count)
        run_daily_job()
        run_jobs()

    return run_worker_on_day


def list_reminder_states(api_client, invoice):
    return [reminder["state"] for reminder in get_invoice(api_client, invoice)["reminders"]]


def set_paused(api_client, invoice, is_paused):
    api_client.patch(f"/invoices/{invoice['id']}", json={"remindersPaused": is_paused}).raise_for_status()


def retry_first_reminder(api_client, invoice):
    return api_client.post(f"/invoices/{invoice['id']}/reminders/{invoice['reminders'][0]['id']}/retry")


def test_reminders_are_scheduled_3_15_and_30_days_after_the_due_date(invoice):
    assert [reminder["scheduledFor"] for reminder in invoice["reminders"]] == ["2027-02-13", "2027-02-25", "2027-03-12"]


@pytest.mark.parametrize(("overdue_day_count", "expected_status"), [(0, "draft"), (1, "overdue")])
def test_invoice_is_overdue_after_its_due_date(api_client, invoice, run_worker, overdue_day_count, expected_status):
    run_worker(overdue_day_count)

    assert get_invoice(api_client, invoice)["status"] == expected_status


def test_no_reminder_leaves_before_its_date(invoice, run_worker, smtp_sink):
    run_worker(2)

    assert list_invoice_emails(smtp_sink, invoice) == []


def test_each_reminder_is_firmer_and_carries_the_invoice(api_client, invoice, run_worker, smtp_sink):
    post_json(api_client, f"/invoices/{invoice['id']}/send", {"channel": "share"})

    for overdue_day_count in (3, 15, 30, 60):
        run_worker(overdue_day_count)

    messages = list_invoice_emails(smtp_sink, invoice)
    subject_prefixes = [message["Subject"].split(":")[0].strip() for message in messages]
    assert subject_prefixes == ["Rappel", "Règlement en retard", "Dernier rappel"]
    assert [list_attachment_names(message) for message in messages] == [["Facture-F-2027-0001.pdf"]] * 3


def test_first_reminder_of_an_unsent_invoice_is_a_first_notice(invoice, run_worker, smtp_sink):
    run_worker(3)

    [message] = list_invoice_emails(smtp_sink, invoice)
    assert message["Subject"].startswith("Votre facture")


def test_only_a_business_is_told_of_late_penalties(api_client, invoice, run_worker, smtp_sink):
    business_invoice = create_invoice(api_client, clientId=create_business_client(api_client)["id"])

    run_worker(3)

    assert "pénalités" in read_body(list_invoice_emails(smtp_sink, business_invoice)[0])
    assert "pénalités" not in read_body(list_invoice_emails(smtp_sink, invoice)[0])


def test_reminder_asks_for_the_amount_net_of_credit_notes(api_client, invoice, run_worker, smtp_sink):
    credit_invoice(api_client, invoice, amountTTC=9400)

    run_worker(3)

    [message] = list_invoice_emails(smtp_sink, invoice)
    assert "500,00" in read_body(message)
    assert "Avoir-A-2027-0001.pdf" in list_attachment_names(message)


def test_payment_cancels_the_remaining_reminders(api_client, invoice, run_worker, smtp_sink):
    run_worker(3)

    post_json(api_client, f"/invoices/{invoice['id']}/payment")
    run_worker(30)

    assert list_reminder_states(api_client, invoice) == ["sent", "cancelled", "cancelled"]
    assert len(list_invoice_emails(smtp_sink, invoice)) == 1


def test_undone_payment_restores_the_status_and_the_reminders(api_client, invoice, run_worker):
    run_worker(3)
    expected = get_invoice(api_client, invoice)
    post_json(api_client, f"/invoices/{invoice['id']}/payment", {"method": "cash"})

    api_client.delete(f"/invoices/{invoice['id']}/payment")

    assert get_invoice(api_client, invoice) == expected


@pytest.mark.parametrize("worker_count", [1, 2])
def test_22_runs_of_the_daily_job_give_one_email(invoice, clock, run_daily_job, run_worker, smtp_sink, worker_count):
    clock.advance_days(PAYMENT_TERMS_DAYS + 3)

    with ThreadPoolExecutor(worker_count) as executor:
        list(executor.map(lambda _index: run_daily_job(), range(20)))
        list(executor.map(run_worker, [3, 3]))

    assert len(list_invoice_emails(smtp_sink, invoice)) == 1


def test_worker_outage_until_day_31_gives_one_email(api_client, invoice, clock, run_daily_job, run_worker, smtp_sink):
    clock.advance_days(PAYMENT_TERMS_DAYS + 3)
    run_daily_job()

    run_worker(31)

    assert list_reminder_states(api_client, invoice) == ["cancelled", "cancelled", "sent"]
    assert len(list_invoice_emails(smtp_sink, invoice)) == 1


def test_pause_until_day_31_gives_one_email(api_client, invoice, run_worker, smtp_sink):
    set_paused(api_client, invoice, True)
    for overdue_day_count in (3, 15, 30):
        run_worker(overdue_day_count)

    set_paused(api_client, invoice, False)
    run_worker(31)

    assert len(list_invoice_emails(smtp_sink, invoice)) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"), [("POST", "/payment", {}), ("PATCH", "", {"remindersPaused": True})]
)
def test_queued_reminder_is_checked_again(
    api_client, invoice, clock, run_daily_job, run_jobs, smtp_sink, method, path, body
):
    clock.advance_days(PAYMENT_TERMS_DAYS + 3)
    run_daily_job()

    api_client.request(method, f"/invoices/{invoice['id']}{path}", json=body)
    run_jobs()

    assert list_invoice_emails(smtp_sink, invoice) == []


def test_reminder_waits_for_the_client_to_have_an_email(api_client, invoice, run_worker, smtp_sink):
    api_client.patch(f"/clients/{invoice['clientId']}", json={"email": None})
    run_worker(3)

    api_client.patch(f"/clients/{invoice['clientId']}", json={"email": "lefevre@example.com"})
    run_worker(4)

    assert [message["To"] for message in list_invoice_emails(smtp_sink, invoice)] == ["lefevre@example.com"]


def test_smtp_refusal_marks_the_reminder_failed(api_client, invoice, run_worker, smtp_sink):
    smtp_sink.refusal = "550 No such user"

    run_worker(3)

    assert list_reminder_states(api_client, invoice) == ["failed", "scheduled", "scheduled"]
    assert api_client.get("/invoices").json()["items"][0]["hasFailedDelivery"]


def test_failed_reminder_can_be_retried(api_client, invoice, run_worker, run_jobs, smtp_sink):
    smtp_sink.refusal = "550 No such user"
    run_worker(3)
    smtp_sink.refusal = None

    retry_first_reminder(api_client, invoice)
    run_jobs()

    assert len(list_invoice_emails(smtp_sink, invoice)) == 1


@pytest.fixture
def ended_outage(invoice, run_worker, run_jobs, smtp_sink):
    smtp_sink.stop()
    run_worker(3)
    run_jobs()
    smtp_sink.start()


def test_outage_marks_the_reminder_failed_after_the_second_attempt(api_client, invoice, ended_outage):
    assert list_reminder_states(api_client, invoice)[0] == "failed"


def test_reminder_recovers_from_an_outage_by_itself(api_client, invoice, ended_outage, run_jobs):
    run_jobs()

    assert list_reminder_states(api_client, invoice)[0] == "sent"


def test_manual_retry_after_an_outage_gives_one_email(api_client, invoice, ended_outage, run_jobs, smtp_sink):
    retry_first_reminder(api_client, invoice).raise_for_status()
    run_jobs()

    assert len(list_invoice_emails(smtp_sink, invoice)) == 1


def test_scheduled_reminder_cannot_be_retried(api_client, invoice):
    assert get_error(retry_first_reminder(api_client, invoice)) == (409, "reminder_not_retryable")


def test_daily_job_queues_every_batch(api_client, invoice, run_worker, monkeypatch):
    monkeypatch.setattr(jobs, "REMINDER_BATCH_SIZE", 1)
    invoices = [invoice, create_invoice(api_client), create_invoice(api_client)]

    run_worker(3)

    assert [list_reminder_states(api_client, item)[0] for item in invoices] == ["sent"] * 3


def test_withdrawal_after_invoicing_pauses_the_reminders(api_client, anonymous_client):
    quote = create_sent_quote(api_client)
    sign_remotely(anonymous_client, quote)
    invoice = post_json(api_client, f"/quotes/{quote['id']}/invoice")

    anonymous_client.post(f"{quote['signUrl']}/withdrawal")

    actual = get_invoice(api_client, invoice)
    assert (actual["remindersPaused"], actual["quoteWithdrawnAt"]) == (True, "2027-01-11T09:00:00Z")

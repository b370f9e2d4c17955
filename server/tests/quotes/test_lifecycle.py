import pytest

from tests.factories.invoices import create_invoice, create_signed_quote
from tests.factories.quotes import create_draft, create_sent_quote, get_quote, send_quote
from tests.factories.requests import get_error, post_json


def test_new_version_replaces_the_quote_and_takes_a_new_number(api_client):
    quote = create_sent_quote(api_client)

    draft = post_json(api_client, f"/quotes/{quote['id']}/versions")

    replaced_quote = get_quote(api_client, quote)
    assert (replaced_quote["supersededById"], replaced_quote["signUrl"]) == (draft["id"], None)
    assert send_quote(api_client, draft).json()["number"] == "D-2027-0002"


@pytest.mark.parametrize("action", ["versions", "refusal", "send", "invoice"])
def test_replaced_quote_refuses_further_actions(api_client, action):
    quote = create_sent_quote(api_client)
    post_json(api_client, f"/quotes/{quote['id']}/versions")

    response = api_client.post(f"/quotes/{quote['id']}/{action}", json={"channel": "share", "revision": 1})

    assert get_error(response) == (409, "quote_superseded")


def test_quote_can_be_replaced_again_once_its_new_version_is_deleted(api_client):
    quote = create_sent_quote(api_client)
    draft = post_json(api_client, f"/quotes/{quote['id']}/versions")

    api_client.delete(f"/quotes/{draft['id']}")

    assert api_client.post(f"/quotes/{quote['id']}/versions").status_code == 201


def test_signed_quote_has_no_new_version(api_client):
    quote = create_signed_quote(api_client)

    assert get_error(api_client.post(f"/quotes/{quote['id']}/versions")) == (409, "quote_already_signed")


def test_duplicate_copies_the_content_and_leaves_the_original(api_client):
    quote = create_sent_quote(api_client, title="Cuisine", discountPercent="7.5", depositPercent="30", validityDays=9)

    draft = post_json(api_client, f"/quotes/{quote['id']}/duplicate")

    fields = ["clientId", "lines", "title", "validityDays", "totalTTC", "depositTTC"]
    assert [draft[field] for field in fields] == [quote[field] for field in fields]
    assert (draft["status"], get_quote(api_client, quote)) == ("draft", quote)


def test_owner_marks_a_sent_quote_refused(api_client):
    quote = create_sent_quote(api_client)

    post_json(api_client, f"/quotes/{quote['id']}/refusal")

    assert get_quote(api_client, quote)["status"] == "refused"


def test_draft_cannot_be_refused(api_client):
    draft = create_draft(api_client)

    assert get_error(api_client.post(f"/quotes/{draft['id']}/refusal")) == (409, "quote_not_sent")


@pytest.mark.parametrize(("day_count", "expected_status"), [(30, "sent"), (31, "expired")])
def test_daily_job_expires_a_quote_after_its_last_day(api_client, clock, run_daily_job, day_count, expected_status):
    quote = create_sent_quote(api_client)
    clock.advance_days(day_count)

    run_daily_job()

    assert get_quote(api_client, quote)["status"] == expected_status


def test_daily_job_expires_every_unanswered_quote_and_no_signed_quote(api_client, clock, run_daily_job):
    quotes = [create_sent_quote(api_client), create_sent_quote(api_client), create_signed_quote(api_client)]
    clock.advance_days(31)

    run_daily_job()

    assert [get_quote(api_client, quote)["status"] for quote in quotes] == ["expired", "expired", "signed"]


def test_quote_past_its_validity_is_not_sent_again(api_client, clock):
    quote = create_sent_quote(api_client)

    clock.advance_days(31)

    assert get_error(send_quote(api_client, quote)) == (409, "quote_expired")


def test_timeline_lists_the_newest_event_first(api_client):
    invoice = create_invoice(api_client)

    events = api_client.get(f"/quotes/{invoice['quoteId']}").json()["events"]

    assert [event["type"] for event in events] == ["invoiced", "signed", "created"]


@pytest.mark.parametrize(
    "path", ["/quotes", "/quotes/{sent_id}/duplicate", "/quotes/{sent_id}/versions", "/quotes/{draft_id}/send"]
)
def test_expired_trial_returns_402_and_changes_nothing(api_client, clock, path):
    sent_quote, draft = create_sent_quote(api_client), create_draft(api_client)
    expected_page = api_client.get("/quotes").json()
    clock.advance_days(7)

    url = path.format(sent_id=sent_quote["id"], draft_id=draft["id"])
    response = api_client.post(url, json={"channel": "share", "revision": 1})

    assert get_error(response) == (402, "subscription_required")
    assert api_client.get("/quotes").json() == expected_page


def test_expired_trial_can_still_send_an_issued_quote_again(api_client, clock):
    quote = create_sent_quote(api_client)

    clock.advance_days(7)

    assert send_quote(api_client, quote, "sms").status_code == 200

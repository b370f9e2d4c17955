import pytest

from tests.factories.companies import build_image
from tests.factories.quotes import complete_identity, create_draft, get_quote
from tests.factories.signatures import build_signature, draw_signature, sign_on_device
from tests.pdf.reading import read_text


@pytest.fixture
def draft(api_client):
    complete_identity(api_client)
    return create_draft(api_client)


def record_paper_signature(api_client, quote, signed_on):
    files = {"file": ("photo", build_image("JPEG", size=(600, 800)))}
    return api_client.post(f"/quotes/{quote['id']}/paper-signature", data={"signedOn": signed_on}, files=files)


def test_signature_on_the_phone_issues_the_draft(api_client, draft):
    quote = sign_on_device(api_client, draft).json()

    assert (quote["number"], quote["status"], quote["signatureMode"]) == ("D-2027-0001", "signed", "device")


def test_data_url_is_accepted(api_client, draft):
    data_url = f"data:image/png;base64,{build_signature()['imageBase64']}"

    response = sign_on_device(api_client, draft, imageBase64=data_url)

    assert response.status_code == 200


def test_empty_drawing_leaves_the_draft_without_a_number(api_client, draft):
    sign_on_device(api_client, draft, image=draw_signature([]))

    quote = get_quote(api_client, draft)

    assert (quote["status"], quote["number"]) == ("draft", None)


def test_stale_revision_cannot_be_signed(api_client, draft):
    response = sign_on_device(api_client, draft, revision=draft["revision"] - 1)

    assert response.json()["code"] == "revision_conflict"


def test_replayed_signature_returns_the_first_response(api_client, draft):
    first_response = sign_on_device(api_client, draft, headers={"Idempotency-Key": "key"})

    response = sign_on_device(api_client, draft, headers={"Idempotency-Key": "key"})

    assert response.json() == first_response.json()


def test_quote_of_another_company_cannot_be_signed(other_api_client, sent_quote):
    response = sign_on_device(other_api_client, sent_quote)

    assert response.status_code == 404


def test_signature_on_the_phone_writes_to_the_client_only(
    api_client, draft, push_token, run_jobs, smtp_sink, push_sender
):
    sign_on_device(api_client, draft)

    run_jobs()

    assert (len(smtp_sink.messages), push_sender.notifications) == (1, [])


def test_statements_of_a_draft_are_those_of_the_signed_pdf(api_client, draft):
    approval = api_client.get(f"/quotes/{draft['id']}/approval-statements").json()

    sign_on_device(api_client, draft)

    pdf_text = read_text(api_client.get(f"/quotes/{draft['id']}/pdf").content)
    assert len(approval["statements"]) == 3
    for statement in [*approval["statements"], approval["withdrawalNotice"]]:
        assert " ".join(statement.split()) in pdf_text


def test_paper_signature_prints_its_date_on_the_signed_copy(api_client, sent_quote, clock):
    clock.advance_days(5)

    record_paper_signature(api_client, sent_quote, "2027-01-13")

    pdf_text = read_text(api_client.get(f"/quotes/{sent_quote['id']}/pdf").content)
    assert "Signé sur papier le 13 janvier 2027" in pdf_text


def test_paper_signature_can_be_recorded_after_expiry(api_client, sent_quote, clock, run_daily_job):
    clock.advance_days(40)
    run_daily_job()

    quote = record_paper_signature(api_client, sent_quote, "2027-01-20").json()

    assert (quote["status"], quote["signatureMode"]) == ("signed", "paper")


@pytest.mark.parametrize(("signed_on", "code"), [("2027-01-10", "date_before_issue"), ("2027-01-12", "date_in_future")])
def test_paper_signature_is_dated_between_the_issue_and_today(api_client, sent_quote, signed_on, code):
    response = record_paper_signature(api_client, sent_quote, signed_on)

    assert response.json()["code"] == code


def test_draft_cannot_be_signed_on_paper(api_client, draft):
    response = record_paper_signature(api_client, draft, "2027-01-11")

    assert response.json()["code"] == "quote_not_sent"

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from functools import partial
from unittest.mock import patch

import pytest

from tests.factories.clients import create_client
from tests.factories.companies import build_image, complete_company_identity, upload_document, upload_logo
from tests.factories.library import create_library_item
from tests.factories.quotes import build_line, complete_identity, create_draft, create_sent_quote, get_quote, send_quote
from tests.factories.requests import get_error
from tests.pdf.reading import read_pages, read_text


def download_pdf(api_client, quote):
    return api_client.get(f"/quotes/{quote['id']}/pdf").raise_for_status().content


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"clientId": None, "lines": []}, "client_required"),
        ({"lines": []}, "lines_required"),
        ({}, "identity_required"),
    ],
)
def test_first_missing_part_blocks_the_send(api_client, overrides, expected_code):
    draft = create_draft(api_client, **overrides)

    assert get_error(send_quote(api_client, draft)) == (422, expected_code)


@pytest.mark.parametrize(
    ("kind", "expected_code"), [("person", "business_client_required"), ("business", "client_vat_number_required")]
)
def test_reverse_charge_needs_a_business_with_a_vat_number(api_client, kind, expected_code):
    complete_identity(api_client)
    draft = create_draft(api_client, clientId=create_client(api_client, kind=kind)["id"], reverseCharge=True)

    assert get_error(send_quote(api_client, draft)) == (422, expected_code)


def test_validity_runs_from_the_day_of_issue(api_client, clock):
    complete_identity(api_client)
    draft = create_draft(api_client, validityDays=10)
    clock.advance_days(2)

    quote = send_quote(api_client, draft).json()

    assert (quote["issueDate"], quote["validUntil"]) == ("2027-01-13", "2027-01-23")


def test_year_and_date_are_those_of_paris(api_client, clock):
    clock.time = datetime(2026, 12, 31, 22, 30, tzinfo=UTC)
    create_sent_quote(api_client)
    clock.time = datetime(2026, 12, 31, 23, 30, tzinfo=UTC)

    quote = create_sent_quote(api_client)

    assert (quote["number"], quote["issueDate"]) == ("D-2027-0001", "2027-01-01")


def test_numbering_starts_at_the_first_sequence_of_the_company(api_client):
    complete_company_identity(api_client, firstQuoteSequence=42)

    assert create_sent_quote(api_client)["number"] == "D-2027-0042"


def test_50_concurrent_sends_get_consecutive_numbers(api_client):
    complete_identity(api_client)
    client_id = create_client(api_client)["id"]
    drafts = [create_draft(api_client, clientId=client_id) for _ in range(50)]

    with ThreadPoolExecutor(50) as executor:
        responses = list(executor.map(partial(send_quote, api_client), drafts))

    actual = sorted(response.json()["number"] for response in responses)
    assert actual == [f"D-2027-{sequence:04d}" for sequence in range(1, 51)]


def test_concurrent_sends_and_their_retries_take_one_number_each(api_client):
    complete_identity(api_client)
    drafts = [create_draft(api_client), create_draft(api_client)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(partial(send_quote, api_client), drafts * 2))

    assert {response.json()["number"] for response in responses} == {"D-2027-0001", "D-2027-0002"}
    assert create_sent_quote(api_client)["number"] == "D-2027-0003"


def test_deleted_draft_leaves_no_gap(api_client):
    create_sent_quote(api_client)

    api_client.delete(f"/quotes/{create_draft(api_client)['id']}")

    assert create_sent_quote(api_client)["number"] == "D-2027-0002"


def test_pdf_error_leaves_no_gap(api_client):
    complete_identity(api_client)
    draft = create_draft(api_client)

    with patch("aussitot.quotes.documents.render_document", side_effect=RuntimeError), pytest.raises(RuntimeError):
        send_quote(api_client, draft)

    assert get_quote(api_client, draft) == draft
    assert create_sent_quote(api_client)["number"] == "D-2027-0001"


def test_issued_quote_ignores_later_changes_to_the_company_and_the_client(api_client):
    quote = create_sent_quote(api_client)
    issued_pdf = download_pdf(api_client, quote)

    api_client.patch(f"/clients/{quote['clientId']}", json={"address": "1 quai Neuf"}).raise_for_status()
    complete_company_identity(api_client, iban="FR7630006000011234567890189", vatExempt=True)
    upload_logo(api_client, build_image()).raise_for_status()

    assert download_pdf(api_client, quote) == issued_pdf
    assert get_quote(api_client, quote)["totalTTC"] == 59_400


def test_exempt_company_issues_a_quote_without_vat(api_client):
    complete_company_identity(api_client, vatExempt=True)

    quote = create_sent_quote(api_client)

    assert "TVA non applicable" in read_text(download_pdf(api_client, quote))
    assert api_client.get("/quotes/summary").json()["awaitingSignatureTTC"] == 54_000


def test_pdf_names_the_insurer_of_the_decennale_certificate(api_client):
    upload_document(api_client, insurerName="Assurances Exemple", policyNumber="DEC-1", coverageArea="France")

    quote = create_sent_quote(api_client)

    assert "Assurances Exemple" in read_text(download_pdf(api_client, quote))


def test_page_count_is_that_of_the_pdf(api_client):
    quote = create_sent_quote(api_client, lines=[build_line()] * 200)

    assert quote["pageCount"] == len(read_pages(download_pdf(api_client, quote)))


@pytest.mark.parametrize("overrides", [{}, {"clientId": None, "lines": []}])
def test_draft_has_a_marked_preview(api_client, overrides):
    draft = create_draft(api_client, **overrides)

    assert "brouillon" in read_text(download_pdf(api_client, draft)).lower()


def test_replaced_certificate_stays_attached(api_client):
    upload_document(api_client)
    quote = create_sent_quote(api_client)

    upload_document(api_client, content=build_image())

    [attachment] = get_quote(api_client, quote)["attachments"]
    assert api_client.get(f"/quotes/{quote['id']}/attachments/{attachment['id']}").content.startswith(b"%PDF")


def test_certificate_uploaded_after_the_issue_is_not_attached(api_client):
    quote = create_sent_quote(api_client)

    document = upload_document(api_client).json()

    assert api_client.get(f"/quotes/{quote['id']}/attachments/{document['id']}").status_code == 404


def test_usage_count_counts_each_issued_quote_once(api_client):
    item = create_library_item(api_client)
    lines = [build_line(libraryItemId=item["id"])] * 2
    create_draft(api_client, lines=lines)

    send_quote(api_client, create_sent_quote(api_client, lines=lines))

    assert api_client.get(f"/library-items/{item['id']}").json()["usageCount"] == 1

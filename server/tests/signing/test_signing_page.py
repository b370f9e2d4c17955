import pytest

from tests.factories.clients import create_client
from tests.factories.companies import build_image, upload_document, upload_logo
from tests.factories.quotes import build_line, create_sent_quote, get_quote
from tests.factories.requests import post_json


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_link_preview_leaves_the_quote_sent(api_client, anonymous_client, sent_quote, method):
    response = anonymous_client.request(method, sent_quote["signUrl"])

    assert response.status_code == 200
    assert get_quote(api_client, sent_quote)["status"] == "sent"


def test_first_view_is_the_one_recorded(api_client, anonymous_client, sent_quote, clock):
    anonymous_client.post(f"{sent_quote['signUrl']}/view")
    clock.advance_days(1)

    anonymous_client.post(f"{sent_quote['signUrl']}/view")

    quote = get_quote(api_client, sent_quote)
    assert (quote["status"], quote["viewedAt"][:10]) == ("viewed", "2027-01-11")


def test_page_keeps_its_address_from_other_sites(anonymous_client, sent_quote):
    headers = anonymous_client.get(sent_quote["signUrl"]).headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none'; script-src 'self';")
    assert headers["Referrer-Policy"] == "no-referrer"
    assert "noindex" in headers["X-Robots-Tag"]


def test_markup_in_user_text_stays_text(api_client, anonymous_client):
    markup = "<b>A & B</b>"
    client_id = create_client(api_client, name=markup)["id"]
    quote = create_sent_quote(api_client, clientId=client_id, title=markup, lines=[build_line(label=markup)])

    html = anonymous_client.get(quote["signUrl"]).text

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in html
    assert "<b>" not in html


def test_page_shows_the_discount_and_the_deposit(api_client, anonymous_client):
    quote = create_sent_quote(api_client, discountPercent="10", depositPercent="30")

    html = anonymous_client.get(quote["signUrl"]).text.replace("\u00a0", " ")

    for text in ("Remise de 10 %", "−54,00 €", "Acompte de 30 %", "160,38 €", "374,22 €"):
        assert text in html


@pytest.mark.parametrize(("day_count", "is_expired"), [(30, False), (31, True)])
def test_link_expires_after_its_last_day_without_the_daily_job(
    anonymous_client, sent_quote, clock, day_count, is_expired
):
    clock.advance_days(day_count)

    html = anonymous_client.get(sent_quote["signUrl"]).text

    assert ("Devis expiré, contactez l'artisan" in html) is is_expired


def test_signed_link_does_not_expire(anonymous_client, signed_quote, clock):
    clock.advance_days(400)

    response = anonymous_client.get(f"{signed_quote['signUrl']}/pdf")

    assert response.headers["Content-Type"] == "application/pdf"


def test_pdf_of_a_revoked_link_leads_to_the_explanation(api_client, anonymous_client, sent_quote):
    post_json(api_client, f"/quotes/{sent_quote['id']}/versions")

    response = anonymous_client.get(f"{sent_quote['signUrl']}/pdf")

    assert "Devis remplacé" in response.text


@pytest.mark.parametrize("token", ["unknown", "%00", "é"])
def test_unknown_link_gets_a_page(anonymous_client, token):
    response = anonymous_client.get(f"/sign/{token}")

    assert response.status_code == 404
    assert "Lien introuvable" in response.text


@pytest.mark.parametrize(("page_number", "status_code"), [(0, 404), (1, 200), (2, 200), (3, 404)])
def test_each_page_of_the_pdf_has_an_image(anonymous_client, sent_quote, page_number, status_code):
    response = anonymous_client.get(f"{sent_quote['signUrl']}/pages/{page_number}")

    assert response.status_code == status_code


def test_link_serves_the_logo(api_client, anonymous_client, sent_quote):
    upload_logo(api_client, build_image())

    response = anonymous_client.get(f"{sent_quote['signUrl']}/logo")

    assert response.content == api_client.get("/company/logo").content


def test_link_opens_an_attached_document(api_client, anonymous_client):
    document = upload_document(api_client).json()
    quote = create_sent_quote(api_client)

    response = anonymous_client.get(f"{quote['signUrl']}/attachments/{document['id']}")

    assert response.content.startswith(b"%PDF")


def test_link_does_not_open_a_document_that_the_quote_did_not_carry(api_client, anonymous_client, sent_quote):
    document = upload_document(api_client).json()

    response = anonymous_client.get(f"{sent_quote['signUrl']}/attachments/{document['id']}")

    assert response.status_code == 404

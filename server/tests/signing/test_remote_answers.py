from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256

import pytest
from fastapi.testclient import TestClient

from tests.factories.clients import create_client
from tests.factories.companies import build_image
from tests.factories.quotes import create_sent_quote, get_quote
from tests.factories.signatures import draw_signature, sign_remotely
from tests.pdf.reading import read_pages


def test_signature_is_an_unseen_answer_for_the_owner(api_client, anonymous_client, sent_quote):
    sign_remotely(anonymous_client, sent_quote)

    quote = get_quote(api_client, sent_quote)

    assert (quote["status"], quote["signatureMode"], quote["hasUnseenAnswer"]) == ("signed", "remote", True)


def test_signed_copy_ends_with_the_evidence(app, api_client, sent_quote):
    pdf_path = f"/quotes/{sent_quote['id']}/pdf"
    issued_hash = sha256(api_client.get(pdf_path).content).hexdigest()

    sign_remotely(TestClient(app, client=("192.0.2.7", 50000)), sent_quote)

    evidence_page = read_pages(api_client.get(pdf_path).content)[-1]
    for value in ("Claire Lefèvre", "11 janvier 2027 à 10 h 00", "192.0.2.7", "À distance", issued_hash):
        assert value in evidence_page


def test_client_gets_the_signed_copy_by_email(api_client, signed_quote, run_jobs, smtp_sink):
    run_jobs()

    [message] = smtp_sink.messages
    [attachment] = message.iter_attachments()
    assert message["To"] == "claire@example.com"
    assert attachment.get_content() == api_client.get(f"/quotes/{signed_quote['id']}/pdf").content


def test_signed_copy_is_sent_after_an_smtp_outage(signed_quote, run_jobs, smtp_sink):
    smtp_sink.stop()
    run_jobs()
    smtp_sink.start()

    run_jobs()

    assert len(smtp_sink.messages) == 1


def test_client_without_email_can_sign(api_client, anonymous_client, run_jobs, smtp_sink):
    quote = create_sent_quote(api_client, clientId=create_client(api_client, email=None)["id"])

    response = sign_remotely(anonymous_client, quote)
    run_jobs()

    assert (response.status_code, smtp_sink.messages) == (204, [])


def test_client_can_sign_after_the_owners_trial_has_ended(anonymous_client, sent_quote, clock):
    clock.advance_days(10)

    response = sign_remotely(anonymous_client, sent_quote)

    assert response.status_code == 204


def test_concurrent_signatures_give_one_notification(anonymous_client, sent_quote, push_token, run_jobs, push_sender):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: sign_remotely(anonymous_client, sent_quote), range(4)))
    run_jobs()

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]
    assert len(push_sender.notifications) == 1


def test_only_one_of_a_concurrent_signature_and_new_version_succeeds(api_client, anonymous_client, sent_quote):
    with ThreadPoolExecutor(2) as executor:
        signature = executor.submit(sign_remotely, anonymous_client, sent_quote)
        version = executor.submit(api_client.post, f"/quotes/{sent_quote['id']}/versions")

    assert (signature.result().status_code, version.result().status_code) in {(204, 409), (409, 201)}


def test_expired_quote_cannot_be_signed(anonymous_client, sent_quote, clock):
    clock.advance_days(31)

    response = sign_remotely(anonymous_client, sent_quote)

    assert response.json()["code"] == "quote_expired"


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        pytest.param({"image": draw_signature([])}, "empty_signature", id="transparent"),
        pytest.param({"image": draw_signature([], "white")}, "empty_signature", id="white"),
        pytest.param({"image": draw_signature([], "black")}, "empty_signature", id="black"),
        pytest.param({"image": draw_signature([(90, 90), (94, 92)])}, "empty_signature", id="dot"),
        pytest.param({"image": draw_signature()[:500]}, "unsupported_file", id="truncated"),
        pytest.param({"image": b"0" * 1_000_001}, "file_too_large", id="oversized"),
        pytest.param({"image": build_image(size=(3_000, 3_000), mode="1")}, "image_too_large", id="9 megapixels"),
        pytest.param({"imageBase64": "é"}, "unsupported_file", id="not base64"),
        pytest.param({"signerName": "  "}, "validation_failed", id="blank name"),
    ],
)
def test_invalid_signature_is_refused(api_client, anonymous_client, sent_quote, overrides, code):
    response = sign_remotely(anonymous_client, sent_quote, **overrides)

    assert response.json()["code"] == code
    assert get_quote(api_client, sent_quote)["status"] == "sent"


def test_refusal_keeps_its_reason(api_client, anonymous_client, sent_quote):
    anonymous_client.post(f"{sent_quote['signUrl']}/refusal", json={"reason": "Projet reporté"})

    quote = get_quote(api_client, sent_quote)

    assert (quote["status"], quote["refusalReason"]) == ("refused", "Projet reporté")


def test_signed_quote_cannot_be_refused(anonymous_client, signed_quote):
    response = anonymous_client.post(f"{signed_quote['signUrl']}/refusal", json={})

    assert response.json()["code"] == "quote_already_signed"

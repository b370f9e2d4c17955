import pytest
from sqlalchemy import text

from tests.factories.signatures import register_push_token

pytestmark = pytest.mark.usefixtures("push_token")


def count_push_tokens(engine):
    with engine.connect() as connection:
        return connection.scalar(text("SELECT count(*) FROM push_tokens"))


def test_signature_notification_opens_the_quote(signed_quote, push_token, run_jobs, push_sender):
    run_jobs()

    [notification] = push_sender.notifications
    assert (notification.token, notification.title) == (push_token, "Devis signé")
    assert notification.data == {"quoteId": signed_quote["id"]}


def test_refusal_notifies_the_owner(anonymous_client, sent_quote, run_jobs, push_sender):
    anonymous_client.post(f"{sent_quote['signUrl']}/refusal", json={})

    run_jobs()

    assert [push.body for push in push_sender.notifications] == ["Claire Lefèvre a refusé le devis D-2027-0001."]


def test_owner_is_told_of_an_undeliverable_signed_copy(signed_quote, run_jobs, smtp_sink, push_sender):
    smtp_sink.refusal = "550 No such user"

    run_jobs()

    assert "E-mail non distribué" in [push.title for push in push_sender.notifications]


def test_sign_out_stops_notifications(api_client, signed_quote, run_jobs, push_sender):
    api_client.delete("/auth/session")

    run_jobs()

    assert push_sender.notifications == []


def test_phone_that_changes_account_gets_nothing_from_the_old_one(
    other_api_client, signed_quote, push_token, run_jobs, push_sender
):
    register_push_token(other_api_client, push_token)

    run_jobs()

    assert push_sender.notifications == []


def test_each_session_is_notified_on_its_latest_token(api_client, sign_in, signed_quote, run_jobs, push_sender):
    tokens = {register_push_token(api_client, "renewed"), register_push_token(sign_in("owner"), "tablet")}

    run_jobs()

    assert {push.token for push in push_sender.notifications} == tokens


def test_token_is_dropped_when_its_ticket_says_unregistered(signed_quote, push_token, run_jobs, push_sender, engine):
    push_sender.unregistered_tokens.add(push_token)

    run_jobs()

    assert count_push_tokens(engine) == 0


def test_token_is_dropped_when_its_receipt_says_unregistered(signed_quote, push_token, run_jobs, push_sender, engine):
    run_jobs()
    push_sender.unregistered_tokens.add(push_token)

    run_jobs()

    assert count_push_tokens(engine) == 0


def test_token_is_kept_after_a_successful_receipt(signed_quote, run_jobs, engine):
    run_jobs()

    run_jobs()

    assert count_push_tokens(engine) == 1

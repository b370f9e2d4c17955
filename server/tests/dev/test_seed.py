from dataclasses import replace

import pytest

from dev.seed.identity import SeedingIdentityVerifier
from tests.factories.requests import get_error, post_json


@pytest.fixture
def services(services, settings, clock):
    identity_verifier = SeedingIdentityVerifier(settings, clock)
    yield replace(services, identity_verifier=identity_verifier)
    identity_verifier.engine.dispose()


def test_pro_subject_gets_a_subscribed_account_with_every_status(sign_in):
    pro_client = sign_in("pro")

    assert pro_client.get("/entitlement").json()["state"] == "active"
    assert all(pro_client.get("/quotes/summary").json()["statusCounts"].values())
    assert all(pro_client.get("/invoices/summary").json()["statusCounts"].values())
    assert [document["isExpired"] for document in pro_client.get("/compliance-documents").json()].count(True) == 1


def test_seeding_sends_no_message(sign_in, run_daily_job, run_jobs, smtp_sink, sms_sender):
    sign_in("pro-123")

    run_daily_job()
    run_jobs()

    assert (smtp_sink.messages, sms_sender.messages) == ([], [])


def test_both_providers_open_the_same_pro_account(anonymous_client):
    google_session = post_json(anonymous_client, "/auth/session", {"provider": "google", "identityToken": "dev:pro"})

    apple_session = post_json(anonymous_client, "/auth/session", {"provider": "apple", "identityToken": "dev:pro"})

    assert apple_session["userId"] == google_session["userId"]


def test_other_subject_starts_without_a_company(sign_in):
    assert get_error(sign_in("new").get("/company")) == (404, "company_not_found")

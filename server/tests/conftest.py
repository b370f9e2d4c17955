from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from aussitot import worker
from aussitot.app import create_app
from aussitot.config import Settings
from aussitot.database import create_database_engine
from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.jobs.runner import create_job_app
from aussitot.messaging.smtp import SmtpEmailSender
from aussitot.services import Services
from dev.database import open_temporary_database
from dev.identity import DevIdentityVerifier
from dev.messaging import RecordingPushSender, RecordingSmsSender
from dev.purchases import DevPurchaseVerifier
from dev.smtp_sink import SmtpSink
from tests.factories.requests import post_json
from tests.fakes.clock import FakeClock
from tests.fakes.transcriber import FakeTranscriber


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(shared_engine):
    """An engine on an empty database. Every application row cascades from `users`."""
    with shared_engine.begin() as connection:
        connection.execute(text("DELETE FROM users; DELETE FROM procrastinate_jobs; DELETE FROM procrastinate_workers"))
    return shared_engine


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, public_url="http://testserver", session_secret="s" * 32)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def smtp_sink():
    """The SMTP server behind `email_sender`. Set `refusal` or call `stop()` to make deliveries fail."""
    with SmtpSink() as sink:
        yield sink


@pytest.fixture
def sms_sender():
    return RecordingSmsSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def transcriber():
    return FakeTranscriber()


@pytest.fixture
def services(clock, transcriber, smtp_sink, sms_sender, push_sender):
    return Services(
        clock=clock,
        identity_verifier=DevIdentityVerifier(),
        purchase_verifier=DevPurchaseVerifier(clock),
        transcriber=transcriber,
        structurer=RuleBasedStructurer(),
        email_sender=SmtpEmailSender(smtp_sink.settings),
        sms_sender=sms_sender,
        push_sender=push_sender,
    )


@pytest.fixture
def app(settings, services, engine):
    app = create_app(settings, services)
    # One engine for all tests keeps its connections and compiled statements.
    app.state.engine = engine
    return app


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def sign_in(app, anonymous_client):
    """Return a function that gives an HTTP client with a new session for `subject`."""

    def sign_in_subject(subject):
        body = {"provider": "google", "identityToken": f"dev:{subject}"}
        session_token = post_json(anonymous_client, "/auth/session", body)["sessionToken"]
        return TestClient(app, headers={"Authorization": f"Bearer {session_token}"})

    return sign_in_subject


@pytest.fixture
def api_client(sign_in):
    """The owner of a company that has just finished onboarding."""
    client = sign_in("owner")
    post_json(client, "/company", {"name": "Atelier Test", "trade": "painter"})
    return client


@pytest.fixture
def other_api_client(sign_in):
    client = sign_in("other-owner")
    post_json(client, "/company", {"name": "Autre Atelier", "trade": "plumber"})
    return client


@pytest.fixture
def company_id(api_client):
    return UUID(api_client.get("/company").json()["id"])


@pytest.fixture
def job_handlers(settings, services):
    return worker.create_job_handlers(settings, services)


@pytest.fixture
def run_jobs(database_url, engine, job_handlers):
    """Return a function that gives each queued job one attempt, without waiting for its backoff."""

    def run_queued_jobs():
        with engine.begin() as connection:
            connection.execute(text("UPDATE procrastinate_jobs SET scheduled_at = NULL"))
        job_app = create_job_app(database_url, engine, job_handlers)
        job_app.run_worker(wait=False, listen_notify=False, install_signal_handlers=False)

    return run_queued_jobs


@pytest.fixture
def run_daily_job(engine, clock):
    return lambda: worker.run_daily_job(engine, clock)

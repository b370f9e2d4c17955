"""Composes the job handlers and the daily job. Production entry of the worker: `python -m aussitot.worker`."""

import asyncio
import signal
from contextlib import suppress
from functools import partial

from sqlalchemy import Engine

from aussitot.account.deletion import AccountPurgeHandler
from aussitot.auth.jobs import delete_expired_auth_records
from aussitot.clock import Clock, to_business_date
from aussitot.config import Settings
from aussitot.database import create_database_engine
from aussitot.dictation.jobs import TranscriptionHandler
from aussitot.invoices.jobs import InvoiceDeliveryHandler, ReminderHandler, enqueue_due_reminders, mark_overdue_invoices
from aussitot.jobs.loop import consume_queues
from aussitot.jobs.runner import JobHandler, create_job_app, schedule_periodic_jobs
from aussitot.logs import configure_logging
from aussitot.production import create_services, load_settings
from aussitot.quotes.jobs import QuoteDeliveryHandler, expire_quotes
from aussitot.services import Services
from aussitot.signing.jobs import create_signing_handlers


def create_job_handlers(settings: Settings, services: Services) -> list[JobHandler]:
    return [
        QuoteDeliveryHandler(settings, services.email_sender, services.sms_sender),
        *create_signing_handlers(settings, services.email_sender, services.push_sender),
        TranscriptionHandler(services.transcriber, services.structurer),
        InvoiceDeliveryHandler(services.email_sender),
        ReminderHandler(services.clock, services.email_sender),
        AccountPurgeHandler(),
    ]


def run_daily_job(engine: Engine, clock: Clock) -> None:
    """Run each step in its own transactions. Every step is idempotent."""
    today = to_business_date(clock.get_time())
    expire_quotes(engine, today)
    mark_overdue_invoices(engine, today)
    enqueue_due_reminders(engine, today)
    delete_expired_auth_records(engine)


async def run_worker(settings: Settings, services: Services) -> None:
    """Process jobs until cancelled."""
    engine = create_database_engine(settings.database_url)
    app = create_job_app(settings.database_url, engine, create_job_handlers(settings, services))
    schedule_periodic_jobs(app, partial(run_daily_job, engine, services.clock))
    await consume_queues(app)


async def run_until_terminated(settings: Settings, services: Services) -> None:
    """A cancelled worker takes no new job and waits for those that are running."""
    worker_task = asyncio.create_task(run_worker(settings, services))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, worker_task.cancel)
    with suppress(asyncio.CancelledError):
        await worker_task


def main() -> None:
    settings = load_settings()
    configure_logging()
    asyncio.run(run_until_terminated(settings, create_services(settings)))


if __name__ == "__main__":
    main()

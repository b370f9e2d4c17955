"""Registers job handlers and schedules with procrastinate."""

from collections.abc import Callable, Iterable
from datetime import UTC, datetime
from typing import Protocol
from uuid import UUID

import procrastinate
import structlog
from procrastinate.jobs import Job
from sqlalchemy import Engine
from sqlmodel import Session

from aussitot.database import open_transaction
from aussitot.jobs.queue import JobType, QueueName

logger = structlog.get_logger(__name__)

BACKOFF_BASE_SECONDS = 3
MAX_BACKOFF_SECONDS = 15 * 60
# The daily job is idempotent, so it repeats through the working day (UTC) and a missed run costs one hour.
DAILY_JOB_CRON = "0 7-17 * * *"
# The sixth field is seconds.
STALLED_JOB_CRON = "* * * * * */15"
# A worker that loses its connection while it records an outcome leaves the job in `doing`, and keeps its heartbeat.
TIMED_OUT_JOBS_QUERY = """
    SELECT id FROM procrastinate_jobs AS job
    WHERE status = 'doing' AND NOT EXISTS (
        SELECT FROM procrastinate_events WHERE job_id = job.id AND at > now() - interval '3 minutes'
    )
"""


class CappedBackoff(procrastinate.BaseRetryStrategy):
    """Waits 3, 9, 27... seconds, up to `MAX_BACKOFF_SECONDS`. `run_attempt` bounds the number of attempts."""

    def get_retry_decision(self, *, exception: BaseException, job: Job) -> procrastinate.RetryDecision:
        delay_seconds = min(BACKOFF_BASE_SECONDS ** (job.attempts + 1), MAX_BACKOFF_SECONDS)
        return procrastinate.RetryDecision(retry_in={"seconds": delay_seconds})


class PermanentJobError(Exception):
    """A failure that another attempt cannot fix."""


class JobHandler(Protocol):
    """Each method runs in its own transaction, may run more than once, and may find the record deleted."""

    @property
    def job_type(self) -> JobType: ...

    def run_job(self, session: Session, record_id: UUID) -> None: ...

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        """Make the failure visible to the user once no attempt, or no silent attempt, is left."""


def run_attempt(engine: Engine, handler: JobHandler, record_id: UUID, attempt_number: int) -> None:
    """Run the job once. An exception that leaves this function makes procrastinate schedule a retry."""
    max_attempt_count = handler.job_type.max_attempt_count
    try:
        if attempt_number > max_attempt_count:
            raise PermanentJobError(f"worker died during the last of max_attempt_count={max_attempt_count} attempts")
        with open_transaction(engine) as session:
            handler.run_job(session, record_id)
    except Exception as error:
        logger.exception("job_attempt_failed", job=handler.job_type.name, attempt_number=attempt_number)
        is_final = attempt_number >= max_attempt_count or isinstance(error, PermanentJobError)
        if is_final or attempt_number > (handler.job_type.silent_attempt_count or max_attempt_count):
            with open_transaction(engine) as session:
                handler.mark_failed(session, record_id)
        if not is_final:
            raise


def register_handler(app: procrastinate.App, engine: Engine, handler: JobHandler) -> None:
    @app.task(name=handler.job_type.name, queue=handler.job_type.queue, retry=CappedBackoff(), pass_context=True)
    def run_task(context: procrastinate.JobContext, company_id: str, record_id: str) -> None:
        run_attempt(engine, handler, UUID(record_id), attempt_number=context.job.attempts + 1)


async def retry_stalled_jobs(app: procrastinate.App) -> None:
    """Queue again the jobs whose worker has stopped sending heartbeats, and those that have timed out."""
    for job in await app.job_manager.get_stalled_jobs():
        await app.job_manager.retry_job(job)
    for row in await app.connector.execute_query_all_async(TIMED_OUT_JOBS_QUERY):
        await app.job_manager.retry_job_by_id_async(row["id"], retry_at=datetime.now(UTC))


def create_job_app(database_url: str, engine: Engine, handlers: Iterable[JobHandler]) -> procrastinate.App:
    connector = procrastinate.PsycopgConnector(conninfo=database_url, min_size=1, max_size=4)
    app = procrastinate.App(connector=connector, worker_defaults={"delete_jobs": "always"})
    for handler in handlers:
        register_handler(app, engine, handler)
    return app


def schedule_periodic_jobs(app: procrastinate.App, run_daily_job: Callable[[], None]) -> None:
    @app.periodic(cron=DAILY_JOB_CRON)
    @app.task(name="run_daily_job", queue=QueueName.DEFAULT)
    def run_daily_task(timestamp: int) -> None:
        run_daily_job()

    @app.periodic(cron=STALLED_JOB_CRON)
    @app.task(name="retry_stalled_jobs", queue=QueueName.DEFAULT, priority=1)
    async def run_stalled_job_task(timestamp: int) -> None:
        await retry_stalled_jobs(app)

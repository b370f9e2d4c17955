import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlmodel import Session

from aussitot.database import open_transaction
from aussitot.jobs.queue import JobType, QueueName, enqueue_job, enqueue_jobs
from aussitot.jobs.runner import MAX_BACKOFF_SECONDS, PermanentJobError, create_job_app, retry_stalled_jobs

JOB_TYPE = JobType("example", QueueName.DEFAULT, max_attempt_count=2)


class RecordingHandler:
    job_type = JOB_TYPE

    def __init__(self):
        self.calls = []
        self.error = None

    def run_job(self, session, record_id):
        self.calls.append("run_job")
        if self.error:
            raise self.error

    def mark_failed(self, session, record_id):
        self.calls.append("mark_failed")


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def job_handlers(handler):
    return [handler]


@pytest.fixture
def queued_job(engine):
    with open_transaction(engine) as session:
        enqueue_job(session, JOB_TYPE, uuid4(), uuid4())


@pytest.fixture
def recover_from_worker_crash(database_url, engine):
    async def recover_jobs():
        with engine.begin() as connection:
            connection.execute(text("UPDATE procrastinate_jobs SET status = 'doing'"))
        async with create_job_app(database_url, engine, []).open_async() as job_app:
            await retry_stalled_jobs(job_app)

    return lambda: asyncio.run(recover_jobs())


def test_committed_job_runs_once(queued_job, handler, run_jobs):
    run_jobs()
    run_jobs()

    assert handler.calls == ["run_job"]


def test_rolled_back_job_never_runs(engine, handler, run_jobs):
    with Session(engine) as session:
        enqueue_job(session, JOB_TYPE, uuid4(), uuid4())
        session.rollback()

    run_jobs()

    assert handler.calls == []


def test_job_is_marked_failed_after_its_last_attempt(queued_job, handler, run_jobs):
    handler.error = ConnectionError()

    for _ in range(3):
        run_jobs()

    assert handler.calls == ["run_job", "run_job", "mark_failed"]


def test_permanent_error_is_not_retried(queued_job, handler, run_jobs):
    handler.error = PermanentJobError()

    run_jobs()

    assert handler.calls == ["run_job", "mark_failed"]


def test_job_of_a_dead_worker_runs_again(queued_job, handler, recover_from_worker_crash, run_jobs):
    recover_from_worker_crash()

    run_jobs()

    assert handler.calls == ["run_job"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_calls"), [(2, []), (4, ["run_job"])])
def test_job_that_a_live_worker_left_unfinished_runs_again_after_a_timeout(
    queued_job, engine, handler, recover_from_worker_crash, run_jobs, elapsed_minutes, expected_calls
):
    with engine.begin() as connection:
        worker_id = connection.scalar(text("INSERT INTO procrastinate_workers DEFAULT VALUES RETURNING id"))
        connection.execute(text("UPDATE procrastinate_jobs SET status = 'doing', worker_id = :id"), {"id": worker_id})
        connection.execute(text(f"UPDATE procrastinate_events SET at = now() - interval '{elapsed_minutes} minutes'"))

    recover_from_worker_crash()
    run_jobs()

    assert handler.calls == expected_calls


def test_backoff_is_capped(queued_job, engine, handler, run_jobs):
    handler.job_type, handler.error = replace(JOB_TYPE, max_attempt_count=200), ConnectionError()
    with engine.begin() as connection:
        connection.execute(text("UPDATE procrastinate_jobs SET attempts = 100"))

    run_jobs()

    with engine.connect() as connection:
        delay = connection.scalar(text("SELECT scheduled_at - now() FROM procrastinate_jobs"))
    assert timedelta(0) < delay <= timedelta(seconds=MAX_BACKOFF_SECONDS)


def test_job_that_keeps_killing_its_worker_is_marked_failed(queued_job, handler, recover_from_worker_crash, run_jobs):
    for _ in range(JOB_TYPE.max_attempt_count):
        recover_from_worker_crash()

    run_jobs()

    assert handler.calls == ["mark_failed"]


def test_bulk_enqueue_does_not_scan_the_queue_for_each_job(queued_job, engine):
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM FULL ANALYZE procrastinate_jobs"))
    scan_count_query = text("SELECT pg_stat_get_xact_numscans(CAST('procrastinate_jobs' AS regclass))")

    with Session(engine) as session:
        # PostgreSQL caches a plan after five executions.
        for _ in range(10):
            enqueue_job(session, JOB_TYPE, uuid4(), uuid4())
        initial_scan_count = session.scalar(scan_count_query)
        enqueue_jobs(session, JOB_TYPE, [(uuid4(), uuid4())] * 1_000)

        assert session.scalar(scan_count_query) == initial_scan_count

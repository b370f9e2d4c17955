"""Account deletion. The request ends all access, and a job purges the records, which can hold gigabytes of files."""

from uuid import UUID

import structlog
from sqlmodel import Session, col, delete

from aussitot.auth.identity import IdentityVerifier
from aussitot.auth.models import User, UserSession
from aussitot.companies.service import find_company
from aussitot.jobs.queue import JobType, QueueName, delete_company_jobs, enqueue_job

logger = structlog.get_logger(__name__)

PURGE_ACCOUNT_JOB = JobType("purge_account", QueueName.DEFAULT, max_attempt_count=100)


def purge_account(session: Session, user_id: UUID) -> None:
    """Delete the user, from whom every other row cascades."""
    company = find_company(session, user_id)
    session.exec(delete(User).where(col(User.id) == user_id))
    # Jobs go last: the statement above waits for the requests that could still enqueue one.
    if company:
        delete_company_jobs(session, company.id)


def delete_account(session: Session, identity_verifier: IdentityVerifier, user_id: UUID) -> None:
    """If Apple is unreachable nothing is deleted, because the token could never be revoked afterwards."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        return
    if user.apple_refresh_token:
        identity_verifier.revoke_apple_token(user.apple_refresh_token)

    company = find_company(session, user_id)
    if company is None:
        purge_account(session, user_id)
        return
    user.sqlmodel_update({"subject": None, "email": None, "apple_refresh_token": None})
    session.exec(delete(UserSession).where(col(UserSession.user_id) == user_id))
    delete_company_jobs(session, company.id)
    enqueue_job(session, PURGE_ACCOUNT_JOB, company.id, user_id)


class AccountPurgeHandler:
    job_type = PURGE_ACCOUNT_JOB

    def run_job(self, session: Session, record_id: UUID) -> None:
        purge_account(session, record_id)

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        logger.error("account_purge_failed", user_id=str(record_id))

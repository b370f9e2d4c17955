from uuid import UUID

from sqlmodel import Session, col, delete

from aussitot.auth.identity import IdentityVerifier
from aussitot.auth.models import User
from aussitot.companies.service import find_company
from aussitot.jobs.queue import delete_company_jobs


def delete_account(session: Session, identity_verifier: IdentityVerifier, user_id: UUID) -> None:
    """Delete the user, from whom every other row cascades.

    If Apple is unreachable nothing is deleted, because the token could never be revoked afterwards.
    """
    user = session.get(User, user_id)
    if user and user.apple_refresh_token:
        identity_verifier.revoke_apple_token(user.apple_refresh_token)
    company = find_company(session, user_id)
    session.exec(delete(User).where(col(User.id) == user_id))
    # Jobs go last: the statement above waits for the requests that could still enqueue one.
    if company:
        delete_company_jobs(session, company.id)

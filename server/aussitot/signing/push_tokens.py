from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from aussitot.auth.models import UserSession
from aussitot.companies.context import CompanyContext
from aussitot.signing.models import PushToken

MAX_NOTIFIED_DEVICE_COUNT = 20


def register_push_token(context: CompanyContext, user_session: UserSession, token: str) -> None:
    """Make `token` the only one of this session. A phone that changes account moves its token to the new one."""
    context.session.exec(
        delete(PushToken).filter_by(user_session_id=user_session.id).where(col(PushToken.token) != token)
    )
    owner = {"company_id": context.company.id, "user_session_id": user_session.id}
    statement = insert(PushToken).values(id=uuid4(), token=token, **owner)
    context.session.exec(statement.on_conflict_do_update(index_elements=["token"], set_=owner))


def list_push_tokens(session: Session, company_id: UUID) -> Sequence[PushToken]:
    statement = (
        select(PushToken)
        .join(UserSession)
        .where(PushToken.company_id == company_id, UserSession.expires_at > datetime.now(UTC))
        .order_by(col(UserSession.expires_at).desc())
        .limit(MAX_NOTIFIED_DEVICE_COUNT)
    )
    return session.exec(statement).all()

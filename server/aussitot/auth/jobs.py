from sqlalchemy import Engine
from sqlmodel import col, delete, func

from aussitot.auth.models import IdempotencyRecord, UserSession
from aussitot.database import open_transaction


def delete_expired_auth_records(engine: Engine) -> None:
    with open_transaction(engine) as session:
        session.exec(delete(UserSession).where(col(UserSession.expires_at) < func.now()))
        session.exec(delete(IdempotencyRecord).where(col(IdempotencyRecord.expires_at) < func.now()))

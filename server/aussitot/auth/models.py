from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, UniqueConstraint

from aussitot.auth.identity import IdentityProvider
from aussitot.database import Table, create_enum_type


class User(Table, table=True):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    provider: IdentityProvider = Field(sa_type=create_enum_type(IdentityProvider))
    subject: str | None
    """None from the deletion of the account until the worker has purged its records."""
    email: str | None
    apple_refresh_token: str | None = None
    created_at: datetime


class UserSession(Table, table=True):
    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class IdempotencyRecord(Table, table=True):
    __tablename__ = "idempotency_records"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    key: str = Field(primary_key=True)
    request_line: str
    status_code: int
    response_body: str | None = None
    expires_at: datetime = Field(index=True)

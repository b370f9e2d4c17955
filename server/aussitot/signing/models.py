from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from aussitot.database import create_enum_type
from aussitot.quotes.models import SignatureMode
from aussitot.records import CompanyRecord


class Signature(CompanyRecord, table=True):
    __tablename__ = "signatures"

    quote_id: UUID = Field(foreign_key="quotes.id", ondelete="CASCADE", unique=True)
    signer_name: str
    image_file_id: UUID = Field(foreign_key="files.id", ondelete="CASCADE", index=True)
    """The drawing, or the photo of the signed paper."""
    mode: SignatureMode = Field(sa_type=create_enum_type(SignatureMode))
    ip_address: str | None
    signed_at: datetime
    pdf_hash: str
    """SHA-256 of the issued PDF."""


class PushToken(CompanyRecord, table=True):
    """A phone to notify. The row is deleted with its session, so a phone that signs out gets nothing more."""

    __tablename__ = "push_tokens"

    token: str = Field(unique=True)
    user_session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", index=True)
    receipt_id: str | None = None
    """Identifies the delivery receipt of the last notification."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index

from aussitot.database import create_enum_type
from aussitot.dictation.failure import DictationFailure
from aussitot.records import CompanyRecord


class DictationState(StrEnum):
    PENDING = auto()
    PROCESSING = auto()
    DONE = auto()
    FAILED = auto()


UNFINISHED_STATES = (DictationState.PENDING, DictationState.PROCESSING)


class Dictation(CompanyRecord, table=True):
    __tablename__ = "dictations"
    __table_args__ = (Index(None, "company_id", "created_at"),)

    state: DictationState = Field(default=DictationState.PENDING, sa_type=create_enum_type(DictationState))
    error: DictationFailure | None = Field(default=None, sa_type=create_enum_type(DictationFailure))
    audio_file_id: UUID | None = Field(default=None, foreign_key="files.id", ondelete="SET NULL", index=True)
    """The decoded PCM, kept only until the dictation is done or failed."""
    duration_sec: int = 0
    result: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    """A `DictationResult`, once there is a transcript."""
    created_at: datetime

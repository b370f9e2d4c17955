"""Records that belong to one company."""

from typing import TypeVar
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import Field, Session

from aussitot.database import Table
from aussitot.errors import ConflictError, ErrorCode, NotFoundError


class CompanyRecord(Table):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id", ondelete="CASCADE", index=True)


RecordT = TypeVar("RecordT", bound=CompanyRecord)


def get_company_record(
    session: Session, model: type[RecordT], company_id: UUID, record_id: UUID, *, lock: bool = False
) -> RecordT:
    """Return the record, or raise `NotFoundError` if it is missing or belongs to another company.

    With `lock`, the row is read again and locked until the transaction ends.
    """
    # FOR NO KEY UPDATE does not block other transactions that insert rows referring to this one.
    lock_mode = {"key_share": True} if lock else None
    record = session.get(model, record_id, with_for_update=lock_mode, populate_existing=lock)
    if record is None or record.company_id != company_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"{model.__name__} id={record_id} not found")
    return record


def insert_record(session: Session, record: RecordT) -> RecordT:
    """Insert a record whose id comes from the app, or raise `ConflictError` if that id is taken."""
    session.add(record)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError(ErrorCode.DUPLICATE_ID, f"{type(record).__name__} id={record.id} exists") from error
        raise
    return record

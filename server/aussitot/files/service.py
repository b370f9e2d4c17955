from hashlib import sha256
from uuid import UUID

from sqlmodel import Session, col, delete

from aussitot.files.models import StoredFile
from aussitot.records import insert_record


def store_file(session: Session, company_id: UUID, content: bytes, media_type: str) -> StoredFile:
    stored_file = StoredFile(
        company_id=company_id,
        media_type=media_type,
        byte_count=len(content),
        sha256=sha256(content).hexdigest(),
        content=content,
    )
    return insert_record(session, stored_file)


def get_file(session: Session, file_id: UUID) -> StoredFile:
    """Return a file by an id read from a record, never from a request: ownership is not checked here."""
    return session.get_one(StoredFile, file_id)


def delete_file(session: Session, file_id: UUID) -> None:
    session.exec(delete(StoredFile).where(col(StoredFile.id) == file_id))

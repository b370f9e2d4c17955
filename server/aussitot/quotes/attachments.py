"""The compliance documents that an issued quote or invoice carries."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from aussitot.companies.documents import get_document_file_name
from aussitot.companies.models import ComplianceDocument, ComplianceDocumentType
from aussitot.errors import ErrorCode, NotFoundError
from aussitot.files.models import StoredFile
from aussitot.files.service import get_file
from aussitot.messaging.types import Attachment
from aussitot.quotes.schemas import AttachmentRead


def list_attachments(session: Session, attachment_ids: Collection[UUID]) -> list[AttachmentRead]:
    if not attachment_ids:
        return []
    statement = (
        select(ComplianceDocument, StoredFile.media_type, StoredFile.byte_count)
        .join(StoredFile)
        .where(col(ComplianceDocument.id).in_(attachment_ids))
    )
    attachments = [
        AttachmentRead(
            id=document.id,
            type=document.type,
            file_name=get_document_file_name(document.type, media_type),
            media_type=media_type,
            byte_count=byte_count,
        )
        for document, media_type, byte_count in session.exec(statement)
    ]
    return sorted(attachments, key=lambda attachment: list(ComplianceDocumentType).index(attachment.type))


def load_attachment(session: Session, attachment_ids: Collection[UUID], attachment_id: UUID) -> Attachment:
    if attachment_id not in attachment_ids:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"attachment_id={attachment_id} is not attached to this document")
    document = session.get_one(ComplianceDocument, attachment_id)
    stored_file = get_file(session, document.file_id)
    file_name = get_document_file_name(document.type, stored_file.media_type)
    return Attachment(file_name, stored_file.media_type, stored_file.content)

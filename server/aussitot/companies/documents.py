"""Compliance documents: the certificates that are attached to every sent quote."""

from collections.abc import Sequence
from io import BytesIO
from uuid import UUID

from pypdf import PdfReader
from sqlmodel import Session, col, select, update

from aussitot.companies.context import CompanyContext
from aussitot.companies.images import JPEG_MEDIA_TYPE, convert_to_jpeg
from aussitot.companies.models import ComplianceDocument, ComplianceDocumentType
from aussitot.companies.schemas import ComplianceDocumentCreate, ComplianceDocumentRead, ComplianceDocumentUpdate
from aussitot.companies.service import lock_company
from aussitot.errors import ErrorCode, InvalidInputError, NotFoundError
from aussitot.files.models import StoredFile
from aussitot.files.service import store_file
from aussitot.files.uploads import read_upload
from aussitot.pdf.types import PDF_MEDIA_TYPE
from aussitot.records import insert_record

MAX_DOCUMENT_BYTES = 10_000_000
# An A4 page at 200 dpi.
MAX_DOCUMENT_SIDE_PIXELS = 2_400
# PDF viewers look for the header in the first 1,024 bytes.
PDF_HEADER_SEARCH_BYTES = 1_024

FILE_EXTENSIONS = {PDF_MEDIA_TYPE: "pdf", JPEG_MEDIA_TYPE: "jpg"}
FILE_STEMS = {
    ComplianceDocumentType.DECENNALE: "Attestation-decennale",
    ComplianceDocumentType.RCPRO: "Attestation-RC-Pro",
    ComplianceDocumentType.RGE: "Certificat-RGE",
    ComplianceDocumentType.KBIS: "Extrait-Kbis",
}


def get_document_file_name(document_type: ComplianceDocumentType, media_type: str) -> str:
    return f"{FILE_STEMS[document_type]}.{FILE_EXTENSIONS[media_type]}"


def list_current_documents(session: Session, company_id: UUID) -> Sequence[ComplianceDocument]:
    statement = (
        select(ComplianceDocument)
        .where(ComplianceDocument.company_id == company_id, col(ComplianceDocument.archived_at).is_(None))
        .order_by(col(ComplianceDocument.type))
    )
    return session.exec(statement).all()


def validate_pdf(content: bytes) -> None:
    try:
        PdfReader(BytesIO(content)).get_page(0)
    # pypdf raises built-in exceptions as well as its own on malformed input.
    except Exception as error:
        raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE, "PDF is damaged, empty or password-protected") from error


def store_document_file(context: CompanyContext, content: bytes) -> StoredFile:
    if b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES]:
        validate_pdf(content)
        return store_file(context.session, context.company.id, content, PDF_MEDIA_TYPE)
    jpeg_content = convert_to_jpeg(content, MAX_DOCUMENT_SIDE_PIXELS)
    return store_file(context.session, context.company.id, jpeg_content, JPEG_MEDIA_TYPE)


def create_document(context: CompanyContext, body: ComplianceDocumentCreate) -> ComplianceDocument:
    stored_file = store_document_file(context, read_upload(body.file, MAX_DOCUMENT_BYTES))
    lock_company(context.session, context.company)
    context.session.exec(
        update(ComplianceDocument)
        .filter_by(company_id=context.company.id, type=body.type, archived_at=None)
        .values(archived_at=context.now)
    )
    document = ComplianceDocument(
        company_id=context.company.id,
        file_id=stored_file.id,
        uploaded_at=context.now,
        **body.model_dump(exclude={"file"}),
    )
    return insert_record(context.session, document)


def lock_current_document(context: CompanyContext, document_id: UUID) -> ComplianceDocument:
    document = context.get_record(ComplianceDocument, document_id, lock=True)
    if document.archived_at is not None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"document_id={document_id} is archived")
    return document


def update_document(context: CompanyContext, document_id: UUID, body: ComplianceDocumentUpdate) -> ComplianceDocument:
    return lock_current_document(context, document_id).sqlmodel_update(body.model_dump(exclude_unset=True))


def archive_document(context: CompanyContext, document_id: UUID) -> None:
    lock_current_document(context, document_id).archived_at = context.now


def build_document_read(context: CompanyContext, document: ComplianceDocument) -> ComplianceDocumentRead:
    statement = select(StoredFile.media_type, StoredFile.byte_count).where(StoredFile.id == document.file_id)
    media_type, byte_count = context.session.exec(statement).one()
    return ComplianceDocumentRead(
        **document.model_dump(),
        is_expired=document.expires_at is not None and document.expires_at < context.today,
        file_name=get_document_file_name(document.type, media_type),
        media_type=media_type,
        byte_count=byte_count,
    )

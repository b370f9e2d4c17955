from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response

from aussitot.api.error_responses import describe_errors
from aussitot.companies import documents
from aussitot.companies.context import CompanyContextDep
from aussitot.companies.models import ComplianceDocument
from aussitot.companies.schemas import ComplianceDocumentCreate, ComplianceDocumentRead, ComplianceDocumentUpdate
from aussitot.files.responses import create_file_response, describe_file_response
from aussitot.files.service import get_file
from aussitot.files.uploads import MULTIPART_OVERHEAD_BYTES

router = APIRouter(prefix="/compliance-documents")


@router.get("")
def list_compliance_documents(context: CompanyContextDep) -> list[ComplianceDocumentRead]:
    current_documents = documents.list_current_documents(context.session, context.company.id)
    return [documents.build_document_read(context, document) for document in current_documents]


@router.post(
    "",
    status_code=201,
    responses=describe_errors(413),
    max_body_size=documents.MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def create_compliance_document(
    body: Annotated[ComplianceDocumentCreate, File()], context: CompanyContextDep
) -> ComplianceDocumentRead:
    return documents.build_document_read(context, documents.create_document(context, body))


@router.patch("/{id}")
def update_compliance_document(
    id: UUID, body: ComplianceDocumentUpdate, context: CompanyContextDep
) -> ComplianceDocumentRead:
    return documents.build_document_read(context, documents.update_document(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_compliance_document(id: UUID, context: CompanyContextDep) -> None:
    documents.archive_document(context, id)


@router.get("/{id}/file", response_class=Response, responses=describe_file_response(*documents.FILE_EXTENSIONS))
def get_compliance_document_file(id: UUID, context: CompanyContextDep) -> Response:
    """Archived documents stay readable, since issued quotes list them."""
    document = context.get_record(ComplianceDocument, id)
    stored_file = get_file(context.session, document.file_id)
    file_name = documents.get_document_file_name(document.type, stored_file.media_type)
    return create_file_response(stored_file.content, stored_file.media_type, file_name)

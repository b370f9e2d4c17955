from uuid import UUID

from fastapi import APIRouter, Response

from aussitot.account import deletion, export
from aussitot.account.schemas import ExportRead
from aussitot.api.dependencies import RequestContextDep
from aussitot.api.error_responses import describe_errors
from aussitot.auth.dependencies import IdentityVerifierDep, UserSessionDep
from aussitot.companies.context import CompanyContextDep
from aussitot.companies.images import JPEG_MEDIA_TYPE
from aussitot.files.models import StoredFile
from aussitot.files.responses import create_file_response, describe_file_response
from aussitot.pdf.types import PDF_MEDIA_TYPE

router = APIRouter(tags=["account"], responses=describe_errors(401))


@router.get("/export", responses=describe_errors(404))
def get_export(context: CompanyContextDep) -> ExportRead:
    """Return the CSV files and the list of documents, which the app downloads and zips."""
    return export.build_export(context)


@router.get(
    "/export/files/{id}",
    response_class=Response,
    responses=describe_file_response(PDF_MEDIA_TYPE, JPEG_MEDIA_TYPE) | describe_errors(404),
)
def get_export_file(id: UUID, context: CompanyContextDep) -> Response:
    stored_file = context.get_record(StoredFile, id)
    return create_file_response(stored_file.content, stored_file.media_type, str(id))


@router.delete("/account", status_code=204)
def delete_account(
    context: RequestContextDep, user_session: UserSessionDep, identity_verifier: IdentityVerifierDep
) -> None:
    deletion.delete_account(context.session, identity_verifier, user_session.user_id)

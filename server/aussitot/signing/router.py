"""The owner's routes. The client's are in link_router.py."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from aussitot.api.error_responses import describe_errors
from aussitot.auth.dependencies import UserSessionDep
from aussitot.auth.idempotency import IdempotencyDep
from aussitot.companies.context import CompanyContextDep
from aussitot.companies.documents import MAX_DOCUMENT_BYTES
from aussitot.files.uploads import MULTIPART_OVERHEAD_BYTES
from aussitot.quotes.detail import build_quote_read
from aussitot.quotes.schemas import QuoteRead
from aussitot.signing import push_tokens, service
from aussitot.signing.dependencies import IpAddressDep
from aussitot.signing.schemas import (
    ApprovalStatementsRead,
    DeviceSignatureCreate,
    PaperSignatureCreate,
    PushTokenCreate,
)

router = APIRouter(tags=["signing"], responses=describe_errors(401, 404))


@router.get("/quotes/{id}/approval-statements")
def get_approval_statements(id: UUID, context: CompanyContextDep) -> ApprovalStatementsRead:
    """Return what the client approves by signing, as the PDF's "Bon pour accord" box prints it."""
    return service.get_approval_statements(context, id)


@router.post("/quotes/{id}/signature", responses=describe_errors(402, 409, 413))
def sign_quote_on_device(
    id: UUID,
    body: DeviceSignatureCreate,
    context: CompanyContextDep,
    idempotency: IdempotencyDep,
    ip_address: IpAddressDep,
) -> QuoteRead:
    """A draft is issued first, in the same transaction."""
    return idempotency.store_response(build_quote_read(context, service.sign_on_device(context, id, body, ip_address)))


@router.post(
    "/quotes/{id}/paper-signature",
    responses=describe_errors(409, 413),
    max_body_size=MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def record_paper_signature(
    id: UUID, body: Annotated[PaperSignatureCreate, File()], context: CompanyContextDep, idempotency: IdempotencyDep
) -> QuoteRead:
    return idempotency.store_response(build_quote_read(context, service.record_paper_signature(context, id, body)))


@router.post("/push-tokens", status_code=204)
def register_push_token(body: PushTokenCreate, context: CompanyContextDep, user_session: UserSessionDep) -> None:
    """The token lasts as long as the session that registers it."""
    push_tokens.register_push_token(context, user_session, body.token)

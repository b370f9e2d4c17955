from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Query, Response

from aussitot.api.error_responses import describe_errors
from aussitot.api.pagination import Page
from aussitot.auth.idempotency import IdempotencyDep, claim_idempotency_key
from aussitot.companies.context import CompanyContextDep
from aussitot.companies.documents import FILE_EXTENSIONS
from aussitot.files.responses import create_file_response, describe_file_response
from aussitot.pdf.types import PDF_MEDIA_TYPE
from aussitot.quotes import documents, drafts, issuing, listing
from aussitot.quotes.attachments import load_attachment
from aussitot.quotes.detail import build_quote_read
from aussitot.quotes.models import Quote
from aussitot.quotes.schemas import (
    QuoteCreate,
    QuoteListQuery,
    QuoteRead,
    QuoteRefusal,
    QuoteRow,
    QuoteSend,
    QuoteSummary,
    QuoteUpdate,
    Revision,
)
from aussitot.quotes.transitions import record_refusal

router = APIRouter(prefix="/quotes", tags=["quotes"], responses=describe_errors(401, 404))


@router.get("")
def list_quotes(query: Annotated[QuoteListQuery, Query()], context: CompanyContextDep) -> Page[QuoteRow]:
    return listing.list_quotes(context, query)


@router.get("/summary")
def get_quote_summary(context: CompanyContextDep) -> QuoteSummary:
    return listing.summarize_quotes(context)


@router.post("", status_code=201, responses=describe_errors(402, 409))
def create_quote(body: QuoteCreate, context: CompanyContextDep, idempotency: IdempotencyDep) -> QuoteRead:
    return idempotency.store_response(build_quote_read(context, drafts.create_draft(context, body)))


@router.get("/{id}")
def get_quote(id: UUID, context: CompanyContextDep) -> QuoteRead:
    return build_quote_read(context, context.get_record(Quote, id))


@router.patch("/{id}", responses=describe_errors(409))
def update_quote(id: UUID, body: QuoteUpdate, context: CompanyContextDep, idempotency: IdempotencyDep) -> QuoteRead:
    return idempotency.store_response(build_quote_read(context, drafts.update_draft(context, id, body)))


@router.delete("/{id}", status_code=204, responses=describe_errors(409), dependencies=[Depends(claim_idempotency_key)])
def delete_quote(id: UUID, context: CompanyContextDep, revision: Revision | None = None) -> None:
    drafts.delete_draft(context, id, revision)


@router.post("/{id}/send", responses=describe_errors(402, 409, 429))
def send_quote(id: UUID, body: QuoteSend, context: CompanyContextDep, idempotency: IdempotencyDep) -> QuoteRead:
    """Issue a draft and send it. Sending again, which also retries a failed delivery, reuses the number and link."""
    return idempotency.store_response(build_quote_read(context, issuing.send_quote(context, id, body)))


@router.post("/{id}/versions", status_code=201, responses=describe_errors(402, 409))
def create_quote_version(id: UUID, context: CompanyContextDep, idempotency: IdempotencyDep) -> QuoteRead:
    """Revoke the quote's link and return the draft that replaces it."""
    return idempotency.store_response(build_quote_read(context, drafts.create_version(context, id)))


@router.post("/{id}/duplicate", status_code=201, responses=describe_errors(402))
def duplicate_quote(id: UUID, context: CompanyContextDep, idempotency: IdempotencyDep) -> QuoteRead:
    draft = drafts.duplicate_quote(context, context.get_record(Quote, id))
    return idempotency.store_response(build_quote_read(context, draft))


@router.post("/{id}/refusal", responses=describe_errors(409))
def mark_quote_refused(
    id: UUID,
    body: Annotated[QuoteRefusal, Body(default_factory=QuoteRefusal)],
    context: CompanyContextDep,
    idempotency: IdempotencyDep,
) -> QuoteRead:
    quote = context.get_record(Quote, id, lock=True)
    record_refusal(quote, context.now, body.reason)
    return idempotency.store_response(build_quote_read(context, quote))


@router.post("/{id}/seen", status_code=204)
def mark_quote_answer_seen(id: UUID, context: CompanyContextDep) -> None:
    context.get_record(Quote, id, lock=True).has_unseen_answer = False


@router.get("/{id}/pdf", response_class=Response, responses=describe_file_response(PDF_MEDIA_TYPE))
def get_quote_pdf(id: UUID, context: CompanyContextDep) -> Response:
    """Return a preview of a draft, the stored PDF of an issued quote, or its signed copy."""
    pdf = documents.get_quote_pdf(context, context.get_record(Quote, id))
    return create_file_response(pdf.content, pdf.media_type, pdf.file_name)


@router.get(
    "/{id}/attachments/{attachment_id}", response_class=Response, responses=describe_file_response(*FILE_EXTENSIONS)
)
def get_quote_attachment(id: UUID, attachment_id: UUID, context: CompanyContextDep) -> Response:
    attachment = load_attachment(context.session, context.get_record(Quote, id).attachment_ids, attachment_id)
    return create_file_response(attachment.content, attachment.media_type, attachment.file_name)

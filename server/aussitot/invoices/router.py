from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from aussitot.api.error_responses import describe_errors
from aussitot.api.pagination import Page
from aussitot.auth.idempotency import IdempotencyDep
from aussitot.companies.context import CompanyContextDep
from aussitot.files.responses import create_file_response, describe_file_response
from aussitot.invoices import issuing, listing, reminders, service
from aussitot.invoices.detail import build_invoice_read
from aussitot.invoices.documents import load_invoice_pdf
from aussitot.invoices.models import Invoice
from aussitot.invoices.schemas import (
    CreditNoteCreate,
    InvoiceCreate,
    InvoiceListQuery,
    InvoiceRead,
    InvoiceRow,
    InvoiceSend,
    InvoiceSummary,
    InvoiceUpdate,
    PaymentCreate,
)
from aussitot.pdf.types import PDF_MEDIA_TYPE

router = APIRouter(tags=["invoices"], responses=describe_errors(401, 404))


@router.post("/quotes/{id}/invoice", status_code=201, responses=describe_errors(409))
def create_final_invoice(
    id: UUID,
    body: Annotated[InvoiceCreate, Body(default_factory=InvoiceCreate)],
    context: CompanyContextDep,
    idempotency: IdempotencyDep,
) -> InvoiceRead:
    return idempotency.store_response(build_invoice_read(context, issuing.create_final_invoice(context, id, body)))


@router.post("/quotes/{id}/deposit-invoice", status_code=201, responses=describe_errors(409))
def create_deposit_invoice(id: UUID, context: CompanyContextDep, idempotency: IdempotencyDep) -> InvoiceRead:
    return idempotency.store_response(build_invoice_read(context, issuing.create_deposit_invoice(context, id)))


@router.get("/invoices")
def list_invoices(query: Annotated[InvoiceListQuery, Query()], context: CompanyContextDep) -> Page[InvoiceRow]:
    return listing.list_invoices(context, query)


@router.get("/invoices/summary")
def get_invoice_summary(context: CompanyContextDep) -> InvoiceSummary:
    return listing.summarize_invoices(context)


@router.get("/invoices/{id}")
def get_invoice(id: UUID, context: CompanyContextDep) -> InvoiceRead:
    return build_invoice_read(context, context.get_record(Invoice, id))


@router.patch("/invoices/{id}")
def update_invoice(id: UUID, body: InvoiceUpdate, context: CompanyContextDep) -> InvoiceRead:
    return build_invoice_read(context, service.update_invoice(context, id, body))


@router.get("/invoices/{id}/pdf", response_class=Response, responses=describe_file_response(PDF_MEDIA_TYPE))
def get_invoice_pdf(id: UUID, context: CompanyContextDep) -> Response:
    pdf = load_invoice_pdf(context.session, context.get_record(Invoice, id))
    return create_file_response(pdf.content, pdf.media_type, pdf.file_name)


@router.post("/invoices/{id}/send", responses=describe_errors(429))
def send_invoice(
    id: UUID,
    body: Annotated[InvoiceSend, Body(default_factory=InvoiceSend)],
    context: CompanyContextDep,
    idempotency: IdempotencyDep,
) -> InvoiceRead:
    """Send the invoice, or retry a failed delivery. `share` only records that the app has shared the PDF."""
    return idempotency.store_response(build_invoice_read(context, service.send_invoice(context, id, body)))


@router.post("/invoices/{id}/payment", responses=describe_errors(409))
def record_payment(
    id: UUID, body: Annotated[PaymentCreate, Body(default_factory=PaymentCreate)], context: CompanyContextDep
) -> InvoiceRead:
    return build_invoice_read(context, service.record_payment(context, id, body))


@router.delete("/invoices/{id}/payment", responses=describe_errors(409))
def delete_payment(id: UUID, context: CompanyContextDep) -> InvoiceRead:
    """Undo the payment and restore the reminders that it cancelled."""
    return build_invoice_read(context, service.delete_payment(context, id))


@router.post("/invoices/{id}/credit-notes", status_code=201, responses=describe_errors(409))
def create_credit_note(
    id: UUID, body: CreditNoteCreate, context: CompanyContextDep, idempotency: IdempotencyDep
) -> InvoiceRead:
    """Return the credit note."""
    return idempotency.store_response(build_invoice_read(context, issuing.create_credit_note(context, id, body)))


@router.post("/invoices/{id}/reminders/{reminder_id}/retry", responses=describe_errors(409))
def retry_reminder(id: UUID, reminder_id: UUID, context: CompanyContextDep) -> InvoiceRead:
    return build_invoice_read(context, reminders.retry_reminder(context, id, reminder_id))

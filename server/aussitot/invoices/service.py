"""What the owner does with an issued invoice."""

from datetime import date
from uuid import UUID

from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.errors import ConflictError, ErrorCode, InvalidInputError
from aussitot.invoices.models import Invoice
from aussitot.invoices.reminders import cancel_reminders, restore_reminders
from aussitot.invoices.schemas import InvoiceSend, InvoiceUpdate, PaymentCreate
from aussitot.invoices.status import derive_status
from aussitot.quotes.deliveries import create_delivery


def resolve_past_date(value: date | None, today: date) -> date:
    """Return `value`, which must not be after `today`, or `today` if it is None."""
    if value is not None and value > today:
        raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, f"date={value} is after today={today}")
    return value or today


def update_invoice(context: CompanyContext, invoice_id: UUID, body: InvoiceUpdate) -> Invoice:
    return context.get_record(Invoice, invoice_id, lock=True).sqlmodel_update(body.model_dump())


def send_invoice(context: CompanyContext, invoice_id: UUID, body: InvoiceSend) -> Invoice:
    invoice = context.get_record(Invoice, invoice_id, lock=True)
    create_delivery(context, invoice, context.get_record(Client, invoice.client_id), body.channel)
    invoice.sent_at = invoice.sent_at or context.now
    invoice.status = derive_status(invoice, context.today)
    return invoice


def lock_payable_invoice(context: CompanyContext, invoice_id: UUID) -> Invoice:
    invoice = context.get_record(Invoice, invoice_id, lock=True)
    if invoice.total_ttc <= invoice.credited_ttc:
        raise ConflictError(ErrorCode.INVOICE_NOT_PAYABLE, f"invoice_id={invoice_id} has no amount to pay")
    return invoice


def record_payment(context: CompanyContext, invoice_id: UUID, body: PaymentCreate) -> Invoice:
    invoice = lock_payable_invoice(context, invoice_id)
    invoice.paid_at = resolve_past_date(body.paid_at, context.today)
    invoice.payment_method = body.method
    invoice.status = derive_status(invoice, context.today)
    cancel_reminders(context.session, invoice)
    return invoice


def delete_payment(context: CompanyContext, invoice_id: UUID) -> Invoice:
    invoice = lock_payable_invoice(context, invoice_id)
    invoice.paid_at = None
    invoice.payment_method = None
    invoice.status = derive_status(invoice, context.today)
    restore_reminders(context.session, invoice, context.today)
    return invoice

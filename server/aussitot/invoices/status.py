from datetime import date

from aussitot.invoices.models import Invoice, InvoiceStatus


def derive_status(invoice: Invoice, today: date) -> InvoiceStatus:
    """Return the status that follows from the invoice's credits, payment, due date and sends, in that order."""
    if invoice.credited_ttc > 0 and invoice.credited_ttc == invoice.total_ttc:
        return InvoiceStatus.CANCELLED
    if invoice.paid_at is not None:
        return InvoiceStatus.PAID
    if invoice.due_date is not None and invoice.due_date < today:
        return InvoiceStatus.OVERDUE
    return InvoiceStatus.DRAFT if invoice.sent_at is None else InvoiceStatus.SENT

"""Builds the response that describes one invoice."""

from decimal import Decimal

from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.invoices.documents import InvoiceContent, list_invoice_lines
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.invoices.reminders import is_retryable, list_reminders
from aussitot.invoices.schemas import InvoiceLineRead, InvoiceRead, ReminderRead
from aussitot.pricing.schemas import TotalsRead
from aussitot.pricing.totals import compute_line_total
from aussitot.quotes import deposits
from aussitot.quotes.deliveries import list_deliveries
from aussitot.quotes.models import Quote


def build_invoice_read(context: CompanyContext, invoice: Invoice) -> InvoiceRead:
    session = context.session
    quote = context.get_record(Quote, invoice.quote_id)
    quote_invoices = deposits.list_quote_invoices(session, quote)
    is_final = invoice.kind is InvoiceKind.FINAL
    line_totals = quote.totals if is_final else invoice.totals
    credited_invoice = context.get_record(Invoice, invoice.credited_invoice_id) if invoice.credited_invoice_id else None
    content = InvoiceContent(invoice.kind, invoice.totals, credited_invoice=credited_invoice)
    return InvoiceRead(
        **invoice.model_dump(exclude={"total_ttc"}),
        **dict(TotalsRead.model_validate(invoice.totals)),
        amount_due=invoice.amount_due,
        client=context.get_record(Client, invoice.client_id),
        quote_number=quote.number,
        quote_withdrawn_at=quote.withdrawn_at,
        title=quote.title,
        iban=invoice.issuer.iban,
        bic=invoice.issuer.bic,
        lines=[
            InvoiceLineRead(**vars(line), line_ht=compute_line_total(line))
            for line in list_invoice_lines(session, quote, content)
        ],
        discount_percent=quote.discount_percent if is_final else Decimal(0),
        line_totals=line_totals,
        deducted_deposit_ttc=line_totals.total_ttc - invoice.total_ttc,
        deposit_invoice=deposits.find_invoice(quote_invoices, InvoiceKind.DEPOSIT) if is_final else None,
        credited_invoice=credited_invoice,
        credit_notes=deposits.list_credit_notes(quote_invoices, invoice),
        deliveries=list_deliveries(session, invoice),
        reminders=[
            ReminderRead(**reminder.model_dump(), is_retryable=is_retryable(reminder, invoice, context.today))
            for reminder in list_reminders(session, invoice)
        ],
    )

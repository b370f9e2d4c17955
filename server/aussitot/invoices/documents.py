"""What the PDF of an invoice or a credit note prints."""

from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import Session

from aussitot.companies.context import CompanyContext
from aussitot.files.service import get_file
from aussitot.formatting import format_percent
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.messaging.types import Attachment
from aussitot.pdf.types import (
    PDF_MEDIA_TYPE,
    BaseDocument,
    CreditNoteDocument,
    DepositDeduction,
    Document,
    DocumentLine,
    InvoiceDocument,
)
from aussitot.pricing.types import Unit, VatRegime
from aussitot.quotes import deposits
from aussitot.quotes.documents import list_document_lines
from aussitot.quotes.models import Quote
from aussitot.quotes.parties import load_logo


def list_invoice_lines(session: Session, invoice: Invoice, quote: Quote) -> tuple[DocumentLine, ...]:
    """Return the quote's lines for a final invoice, and otherwise one line for each VAT rate charged."""
    if invoice.kind is InvoiceKind.FINAL:
        return list_document_lines(session, quote)
    if invoice.kind is InvoiceKind.DEPOSIT:
        label = f"Acompte de {format_percent(quote.deposit_percent)} sur le devis {quote.number}"
    else:
        label = f"Avoir sur la facture {session.get_one(Invoice, invoice.credited_invoice_id).number}"
    bases_by_rate = {subtotal.rate: subtotal.base for subtotal in invoice.totals.vat_breakdown}
    if invoice.vat_regime is not VatRegime.STANDARD:
        bases_by_rate = {max(bases_by_rate): invoice.totals.total_ht}
    return tuple(
        DocumentLine(label=label, qty=Decimal(1), unit=Unit.FLAT_RATE, unit_price_ht=base, vat_rate=rate)
        for rate, base in bases_by_rate.items()
    )


def find_deposit_deduction(quote_invoices: Sequence[Invoice], quote: Quote) -> DepositDeduction | None:
    deposit_invoice = deposits.find_invoice(quote_invoices, InvoiceKind.DEPOSIT)
    if deposit_invoice is None:
        return None
    return DepositDeduction(
        invoice_number=deposit_invoice.number,
        invoice_date=deposit_invoice.issue_date,
        deposit_totals=deposits.compute_net_totals(quote_invoices, deposit_invoice),
        work_totals=quote.totals,
    )


def build_invoice_document(context: CompanyContext, invoice: Invoice, quote: Quote) -> Document:
    session = context.session
    common_fields = vars(
        BaseDocument(
            number=invoice.number,
            issue_date=invoice.issue_date,
            issuer=invoice.issuer,
            logo=load_logo(session, context.company),
            recipient=invoice.recipient,
            lines=list_invoice_lines(session, invoice, quote),
            vat_regime=invoice.vat_regime,
            totals=invoice.totals,
            discount_percent=quote.discount_percent,
            title=quote.title,
            site_address=quote.site_address,
        )
    )
    if invoice.due_date is None:
        credited_invoice = session.get_one(Invoice, invoice.credited_invoice_id)
        return CreditNoteDocument(
            **common_fields,
            invoice_number=credited_invoice.number,
            invoice_date=credited_invoice.issue_date,
            reason=invoice.credit_reason,
        )
    is_deposit = invoice.kind is InvoiceKind.DEPOSIT
    return InvoiceDocument(
        **common_fields,
        quote_number=quote.number or "",
        due_date=invoice.due_date,
        completed_on=invoice.completed_on,
        is_deposit=is_deposit,
        deduction=None if is_deposit else find_deposit_deduction(deposits.list_quote_invoices(session, quote), quote),
    )


def load_invoice_pdf(session: Session, invoice: Invoice) -> Attachment:
    prefix = "Avoir" if invoice.kind is InvoiceKind.CREDIT_NOTE else "Facture"
    return Attachment(f"{prefix}-{invoice.number}.pdf", PDF_MEDIA_TYPE, get_file(session, invoice.pdf_file_id).content)

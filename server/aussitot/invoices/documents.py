"""What the PDF of an invoice or a credit note prints."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal

from sqlmodel import Session

from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import list_current_documents
from aussitot.files.service import get_file
from aussitot.formatting import format_percent
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.messaging.types import Attachment
from aussitot.pdf.types import (
    PDF_MEDIA_TYPE,
    BaseDocument,
    CreditNoteDocument,
    DepositDeduction,
    DocumentLine,
    InvoiceDocument,
    Issuer,
)
from aussitot.pricing.totals import Totals
from aussitot.pricing.types import Unit, VatRegime
from aussitot.quotes import deposits
from aussitot.quotes.documents import list_document_lines
from aussitot.quotes.models import Quote
from aussitot.quotes.parties import build_issuer, build_recipient, load_logo


@dataclass(frozen=True)
class InvoiceContent:
    """What an invoice or a credit note adds to its quote."""

    kind: InvoiceKind
    totals: Totals
    completed_on: date | None = None
    credited_invoice: Invoice | None = None
    credit_reason: str = ""


def list_invoice_lines(session: Session, quote: Quote, content: InvoiceContent) -> tuple[DocumentLine, ...]:
    """Return the quote's lines for a final invoice, and otherwise one line for each VAT rate charged."""
    if content.kind is InvoiceKind.FINAL:
        return list_document_lines(session, quote)
    if content.credited_invoice is not None:
        label = f"Avoir sur la facture {content.credited_invoice.number}"
    else:
        label = f"Acompte de {format_percent(quote.deposit_percent)} sur le devis {quote.number}"
    bases_by_rate = {subtotal.rate: subtotal.base for subtotal in content.totals.vat_breakdown}
    if quote.vat_regime is not VatRegime.STANDARD:
        bases_by_rate = {max(bases_by_rate): content.totals.total_ht}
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


def build_invoice_issuer(context: CompanyContext, quote: Quote) -> Issuer:
    """Return the current company. If it has since dropped its VAT number, the quote's VAT regime still needs it."""
    issuer = build_issuer(context.company, list_current_documents(context.session, context.company.id))
    if issuer.vat_number is None and quote.issuer is not None:
        return replace(issuer, vat_number=quote.issuer.vat_number)
    return issuer


def build_invoice_document(
    context: CompanyContext, quote: Quote, client: Client, content: InvoiceContent, number: str
) -> InvoiceDocument | CreditNoteDocument:
    session = context.session
    common_fields = vars(
        BaseDocument(
            number=number,
            issue_date=context.today,
            issuer=build_invoice_issuer(context, quote),
            logo=load_logo(session, context.company),
            recipient=build_recipient(client),
            lines=list_invoice_lines(session, quote, content),
            vat_regime=quote.get_vat_regime(context.company),
            totals=content.totals,
            discount_percent=quote.discount_percent,
            title=quote.title,
            site_address=quote.site_address,
        )
    )
    if content.credited_invoice is not None:
        return CreditNoteDocument(
            **common_fields,
            invoice_number=content.credited_invoice.number,
            invoice_date=content.credited_invoice.issue_date,
            reason=content.credit_reason,
        )
    return InvoiceDocument(
        **common_fields,
        quote_number=quote.number or "",
        due_date=context.today + timedelta(days=context.company.payment_terms_days),
        completed_on=content.completed_on,
        is_deposit=content.kind is InvoiceKind.DEPOSIT,
        deduction=find_deposit_deduction(deposits.list_quote_invoices(session, quote), quote),
    )


def load_invoice_pdf(session: Session, invoice: Invoice) -> Attachment:
    prefix = "Avoir" if invoice.kind is InvoiceKind.CREDIT_NOTE else "Facture"
    return Attachment(f"{prefix}-{invoice.number}.pdf", PDF_MEDIA_TYPE, get_file(session, invoice.pdf_file_id).content)

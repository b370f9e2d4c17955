"""The PDF of a quote."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import Session

from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import list_current_documents
from aussitot.companies.models import Company
from aussitot.files.service import get_file, store_file
from aussitot.messaging.types import Attachment
from aussitot.pdf.page_images import count_pages
from aussitot.pdf.render import render_document
from aussitot.pdf.types import PDF_MEDIA_TYPE, Document, DocumentLine, Issuer, QuoteDocument, Recipient
from aussitot.quotes.drafts import list_lines
from aussitot.quotes.models import Quote, QuoteStatus
from aussitot.quotes.parties import build_issuer, build_recipient, load_logo
from aussitot.quotes.transitions import create_status_error


@dataclass(frozen=True)
class StoredPdf:
    file_id: UUID
    page_count: int


def store_pdf(context: CompanyContext, document: Document) -> StoredPdf:
    content = render_document(document)
    stored_file = store_file(context.session, context.company.id, content, PDF_MEDIA_TYPE)
    return StoredPdf(stored_file.id, count_pages(content))


def list_document_lines(session: Session, quote: Quote) -> tuple[DocumentLine, ...]:
    return tuple(
        DocumentLine(
            label=line.label, qty=line.qty, unit=line.unit, unit_price_ht=line.unit_price_ht, vat_rate=line.vat_rate
        )
        for line in list_lines(session, quote.id)
    )


def assemble_document(
    session: Session, quote: Quote, issuer: Issuer, recipient: Recipient | None, issue_date: date
) -> QuoteDocument:
    company = session.get_one(Company, quote.company_id)
    return QuoteDocument(
        number=quote.number,
        issue_date=issue_date,
        valid_until=issue_date + timedelta(days=quote.validity_days),
        issuer=issuer,
        logo=load_logo(session, company),
        recipient=recipient,
        lines=list_document_lines(session, quote),
        vat_regime=quote.get_vat_regime(company),
        totals=quote.get_totals(company),
        discount_percent=quote.discount_percent,
        deposit_percent=quote.deposit_percent,
        title=quote.title,
        site_address=quote.site_address,
        conditions=quote.conditions,
        work_start=quote.work_start,
        work_duration=quote.work_duration,
        waste_management=quote.waste_management,
        is_urgent_repair=quote.urgent_repair,
    )


def build_draft_document(context: CompanyContext, quote: Quote) -> QuoteDocument:
    """Return the draft as it would be issued today, without a number."""
    issuer = build_issuer(context.company, list_current_documents(context.session, context.company.id))
    recipient = build_recipient(context.get_record(Client, quote.client_id)) if quote.client_id else None
    return assemble_document(context.session, quote, issuer, recipient, context.today)


def build_quote_document(session: Session, quote: Quote) -> QuoteDocument:
    """Return the content of an issued quote, with the parties as they were at issue."""
    if quote.issuer is None or quote.issue_date is None:
        raise create_status_error(quote)
    return assemble_document(session, quote, quote.issuer, quote.recipient, quote.issue_date)


def load_issued_pdf(session: Session, quote: Quote) -> Attachment:
    """Return the stored PDF of an issued quote: the signed copy once there is one."""
    file_id = quote.signed_pdf_file_id or quote.pdf_file_id
    if file_id is None:
        raise create_status_error(quote)
    suffix = "-signe" if quote.signed_pdf_file_id else ""
    return Attachment(f"Devis-{quote.number}{suffix}.pdf", PDF_MEDIA_TYPE, get_file(session, file_id).content)


def get_quote_pdf(context: CompanyContext, quote: Quote) -> Attachment:
    if quote.status is QuoteStatus.DRAFT:
        return Attachment("Devis-brouillon.pdf", PDF_MEDIA_TYPE, render_document(build_draft_document(context, quote)))
    return load_issued_pdf(context.session, quote)

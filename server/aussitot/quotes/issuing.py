"""Turns a draft into a numbered quote with a frozen PDF, and sends it."""

import secrets
from dataclasses import replace
from uuid import UUID

from aussitot.clients.models import Client, ClientKind
from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import list_current_documents
from aussitot.companies.models import Company
from aussitot.companies.service import lock_company
from aussitot.errors import ErrorCode, InvalidInputError
from aussitot.library.service import increment_usage_counts
from aussitot.numbering.models import NumberSeries
from aussitot.numbering.service import allocate_number
from aussitot.pricing.types import VatRegime
from aussitot.quotes.deliveries import create_delivery
from aussitot.quotes.documents import build_draft_document, store_pdf
from aussitot.quotes.drafts import check_revision, list_lines
from aussitot.quotes.models import Quote, QuoteStatus
from aussitot.quotes.parties import check_company_identity
from aussitot.quotes.schemas import QuoteSend
from aussitot.quotes.search import build_search_text
from aussitot.quotes.transitions import (
    AWAITING_STATUSES,
    change_status,
    check_active,
    check_not_expired,
    create_status_error,
)

SIGN_LINK_TOKEN_BYTES = 32


def get_quote_client(context: CompanyContext, quote: Quote) -> Client:
    if quote.client_id is None:
        raise InvalidInputError(ErrorCode.CLIENT_REQUIRED, f"quote_id={quote.id} has no client")
    return context.get_record(Client, quote.client_id)


def check_reverse_charge_client(client: Client) -> None:
    if client.kind is not ClientKind.BUSINESS:
        detail = f"reverse charge needs a business, and client_id={client.id} has kind={client.kind}"
        raise InvalidInputError(ErrorCode.BUSINESS_CLIENT_REQUIRED, detail)
    if client.vat_number is None:
        detail = f"reverse charge needs the vat_number of client_id={client.id}"
        raise InvalidInputError(ErrorCode.CLIENT_VAT_NUMBER_REQUIRED, detail)


def check_draft_complete(company: Company, client: Client, quote: Quote) -> None:
    if not quote.first_labels:
        raise InvalidInputError(ErrorCode.LINES_REQUIRED, f"quote_id={quote.id} has no line")
    check_company_identity(company)
    if quote.get_vat_regime(company) is VatRegime.REVERSE_CHARGE:
        check_reverse_charge_client(client)


def issue_quote(context: CompanyContext, quote: Quote, revision: int) -> None:
    """Issue `quote`, whose row the caller has locked. A quote that is already issued is left as it is."""
    check_revision(quote, revision)
    if quote.status is not QuoteStatus.DRAFT:
        return
    session, company = context.session, context.company
    # Every request locks the company before the entitlement, which a refresh updates.
    lock_company(session, company)
    context.require_entitlement()
    client = get_quote_client(context, quote)
    check_draft_complete(company, client, quote)

    # Allocate inside the transaction so that a rollback leaves no gap in the sequence.
    number = allocate_number(session, company.id, NumberSeries.QUOTE, context.today.year, company.first_quote_sequence)
    document = replace(build_draft_document(context, quote), number=number)
    stored_pdf = store_pdf(context, document)
    increment_usage_counts(session, company.id, {line.library_item_id for line in list_lines(session, quote.id)})
    quote.attachment_ids = [attachment.id for attachment in list_current_documents(session, company.id)]

    change_status(quote, QuoteStatus.SENT)
    quote.number = number
    quote.issue_date = document.issue_date
    quote.valid_until = document.valid_until
    quote.issuer = document.issuer
    quote.recipient = document.recipient
    quote.vat_regime = document.vat_regime
    quote.totals = document.totals
    quote.total_ttc = document.totals.total_ttc
    quote.pdf_file_id = stored_pdf.file_id
    quote.page_count = stored_pdf.page_count
    quote.sign_link_token = secrets.token_urlsafe(SIGN_LINK_TOKEN_BYTES)
    quote.search_text = build_search_text(number, quote.search_text)
    quote.updated_at = context.now


def send_quote(context: CompanyContext, quote_id: UUID, body: QuoteSend) -> Quote:
    quote = context.get_record(Quote, quote_id, lock=True)
    issue_quote(context, quote, body.revision)
    check_active(quote)
    if quote.status not in AWAITING_STATUSES:
        raise create_status_error(quote)
    check_not_expired(quote, context.today)
    create_delivery(context, quote, get_quote_client(context, quote), body.channel)
    quote.sent_at = quote.sent_at or context.now
    return quote

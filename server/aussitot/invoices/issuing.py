"""Issues final invoices, deposit invoices and credit notes.

Each function first locks the quote, which orders all the documents that derive from it.
"""

from datetime import timedelta
from uuid import UUID

from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import list_current_documents
from aussitot.companies.models import ComplianceDocumentType
from aussitot.companies.service import lock_company
from aussitot.errors import ConflictError, ErrorCode, InvalidInputError
from aussitot.invoices.documents import build_invoice_document
from aussitot.invoices.models import Invoice, InvoiceKind, InvoiceStatus
from aussitot.invoices.reminders import cancel_reminders, schedule_reminders
from aussitot.invoices.schemas import CreditNoteCreate, InvoiceCreate
from aussitot.invoices.service import resolve_past_date
from aussitot.invoices.status import derive_status
from aussitot.numbering.models import NumberSeries
from aussitot.numbering.service import allocate_number
from aussitot.pricing.adjustments import negate_totals, split_amount
from aussitot.pricing.totals import Totals
from aussitot.pricing.types import VatRegime
from aussitot.quotes import deposits
from aussitot.quotes.documents import store_pdf
from aussitot.quotes.issuing import check_reverse_charge_client, get_quote_client
from aussitot.quotes.models import Quote, QuoteStatus
from aussitot.quotes.parties import build_issuer, build_recipient, check_company_identity
from aussitot.quotes.search import build_search_text
from aussitot.quotes.transitions import change_status, check_transition
from aussitot.records import insert_record


def allocate_invoice_number(context: CompanyContext, kind: InvoiceKind) -> str:
    session, company, year = context.session, context.company, context.today.year
    if kind is InvoiceKind.CREDIT_NOTE:
        return allocate_number(session, company.id, NumberSeries.CREDIT_NOTE, year)
    return allocate_number(session, company.id, NumberSeries.INVOICE, year, company.first_invoice_sequence)


def prepare_invoice(context: CompanyContext, quote: Quote, kind: InvoiceKind, totals: Totals) -> Invoice:
    """Return a numbered invoice between the current company and client, for `store_invoice` to complete."""
    company = context.company
    lock_company(context.session, company)
    check_company_identity(company)
    is_payable = kind is not InvoiceKind.CREDIT_NOTE
    if is_payable and company.iban is None:
        raise InvalidInputError(ErrorCode.IBAN_REQUIRED, f"company_id={company.id} has no iban")
    client = get_quote_client(context, quote)
    if quote.vat_regime is VatRegime.REVERSE_CHARGE:
        check_reverse_charge_client(client)

    documents = list_current_documents(context.session, company.id)
    number = allocate_invoice_number(context, kind)
    return Invoice(
        company_id=company.id,
        created_at=context.now,
        kind=kind,
        quote_id=quote.id,
        client_id=client.id,
        number=number,
        issue_date=context.today,
        due_date=context.today + timedelta(days=company.payment_terms_days) if is_payable else None,
        completed_on=None,
        vat_regime=quote.get_vat_regime(company),
        totals=totals,
        total_ttc=totals.total_ttc,
        search_text=build_search_text(number, quote.search_text),
        issuer=build_issuer(company, documents),
        recipient=build_recipient(client),
        attachment_ids=[document.id for document in documents if document.type is ComplianceDocumentType.DECENNALE],
    )


def store_invoice(context: CompanyContext, invoice: Invoice, quote: Quote) -> Invoice:
    stored_pdf = store_pdf(context, build_invoice_document(context, invoice, quote))
    invoice.pdf_file_id = stored_pdf.file_id
    invoice.page_count = stored_pdf.page_count
    # A deposit of 100 % leaves a final invoice with nothing to collect.
    if invoice.total_ttc == 0:
        invoice.paid_at = context.today
    invoice.status = derive_status(invoice, context.today)
    insert_record(context.session, invoice)
    if invoice.due_date is not None and invoice.amount_due > 0:
        schedule_reminders(context.session, invoice, invoice.due_date)
    return invoice


def create_final_invoice(context: CompanyContext, quote_id: UUID, body: InvoiceCreate) -> Invoice:
    quote = context.get_record(Quote, quote_id, lock=True)
    change_status(quote, QuoteStatus.INVOICED)
    balance = deposits.compute_balance(deposits.list_quote_invoices(context.session, quote), quote.totals)
    invoice = prepare_invoice(context, quote, InvoiceKind.FINAL, balance)
    invoice.completed_on = resolve_past_date(body.completed_on, context.today)
    return store_invoice(context, invoice, quote)


def create_deposit_invoice(context: CompanyContext, quote_id: UUID) -> Invoice:
    quote = context.get_record(Quote, quote_id, lock=True)
    # A deposit is allowed exactly as long as the final invoice is.
    check_transition(quote, QuoteStatus.INVOICED)
    deposit = deposits.compute_quote_deposit(quote, context.company)
    if deposit.total_ttc == 0:
        raise ConflictError(ErrorCode.DEPOSIT_NOT_REQUESTED, f"quote_id={quote_id} has no deposit")
    if deposits.find_invoice(deposits.list_quote_invoices(context.session, quote), InvoiceKind.DEPOSIT):
        raise ConflictError(ErrorCode.DEPOSIT_ALREADY_INVOICED, f"quote_id={quote_id} has a deposit invoice")
    first_date = deposits.get_first_deposit_date(quote)
    if context.today < first_date:
        raise ConflictError(ErrorCode.DEPOSIT_TOO_EARLY, f"deposit cannot be invoiced before first_date={first_date}")
    return store_invoice(context, prepare_invoice(context, quote, InvoiceKind.DEPOSIT, deposit), quote)


def create_credit_note(context: CompanyContext, invoice_id: UUID, body: CreditNoteCreate) -> Invoice:
    quote = context.get_record(Quote, context.get_record(Invoice, invoice_id).quote_id, lock=True)
    invoice = context.get_record(Invoice, invoice_id, lock=True)
    net_totals = deposits.compute_net_totals(deposits.list_quote_invoices(context.session, quote), invoice)
    if net_totals.total_ttc <= 0:
        raise ConflictError(ErrorCode.INVOICE_NOT_CREDITABLE, f"invoice_id={invoice_id} has no amount left to credit")
    amount_ttc = body.amount_ttc or net_totals.total_ttc
    if amount_ttc > net_totals.total_ttc:
        detail = f"amount_ttc={amount_ttc} exceeds the uncredited total_ttc={net_totals.total_ttc}"
        raise InvalidInputError(ErrorCode.CREDIT_EXCEEDS_INVOICE, detail)

    credit_totals = negate_totals(split_amount(net_totals, amount_ttc))
    credit_note = prepare_invoice(context, quote, InvoiceKind.CREDIT_NOTE, credit_totals)
    credit_note.credited_invoice_id = invoice.id
    credit_note.credit_reason = body.reason
    invoice.credited_ttc += amount_ttc
    invoice.status = derive_status(invoice, context.today)
    if invoice.status is InvoiceStatus.CANCELLED:
        cancel_reminders(context.session, invoice)
    return store_invoice(context, credit_note, quote)

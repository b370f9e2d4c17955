"""Issues final invoices, deposit invoices and credit notes.

Each function first locks the quote, which orders all the documents that derive from it.
"""

from uuid import UUID

from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.companies.documents import list_current_documents
from aussitot.companies.models import Company, ComplianceDocumentType
from aussitot.companies.service import lock_company
from aussitot.errors import ConflictError, ErrorCode, InvalidInputError
from aussitot.invoices.documents import InvoiceContent, build_invoice_document
from aussitot.invoices.models import Invoice, InvoiceKind, InvoiceStatus
from aussitot.invoices.reminders import cancel_reminders, schedule_reminders
from aussitot.invoices.schemas import CreditNoteCreate, InvoiceCreate
from aussitot.invoices.service import resolve_past_date
from aussitot.invoices.status import derive_status
from aussitot.numbering.models import NumberSeries
from aussitot.numbering.service import allocate_number
from aussitot.pdf.types import InvoiceDocument
from aussitot.pricing.adjustments import negate_totals, split_amount
from aussitot.pricing.types import VatRegime
from aussitot.quotes import deposits
from aussitot.quotes.documents import store_pdf
from aussitot.quotes.issuing import check_reverse_charge_client, get_quote_client
from aussitot.quotes.models import Quote, QuoteStatus
from aussitot.quotes.parties import build_recipient, check_company_identity
from aussitot.quotes.search import build_search_text
from aussitot.quotes.transitions import change_status, check_transition
from aussitot.records import insert_record


def allocate_invoice_number(context: CompanyContext, kind: InvoiceKind) -> str:
    session, company, year = context.session, context.company, context.today.year
    if kind is InvoiceKind.CREDIT_NOTE:
        return allocate_number(session, company.id, NumberSeries.CREDIT_NOTE, year)
    return allocate_number(session, company.id, NumberSeries.INVOICE, year, company.first_invoice_sequence)


def check_parties(company: Company, client: Client, quote: Quote, kind: InvoiceKind) -> None:
    check_company_identity(company)
    if kind is not InvoiceKind.CREDIT_NOTE and company.iban is None:
        raise InvalidInputError(ErrorCode.IBAN_REQUIRED, f"company_id={company.id} has no iban")
    if quote.vat_regime is VatRegime.REVERSE_CHARGE:
        check_reverse_charge_client(client)


def issue_invoice(context: CompanyContext, quote: Quote, content: InvoiceContent) -> Invoice:
    lock_company(context.session, context.company)
    client = get_quote_client(context, quote)
    check_parties(context.company, client, quote, content.kind)

    document = build_invoice_document(context, quote, client, content, allocate_invoice_number(context, content.kind))
    stored_pdf = store_pdf(context, document)
    certificates = list_current_documents(context.session, context.company.id)
    invoice = Invoice(
        company_id=context.company.id,
        created_at=context.now,
        kind=content.kind,
        quote_id=quote.id,
        client_id=client.id,
        credited_invoice_id=content.credited_invoice.id if content.credited_invoice else None,
        credit_reason=content.credit_reason,
        number=document.number,
        issue_date=document.issue_date,
        due_date=document.due_date if isinstance(document, InvoiceDocument) else None,
        completed_on=content.completed_on,
        vat_regime=document.vat_regime,
        totals=content.totals,
        total_ttc=content.totals.total_ttc,
        search_text=build_search_text(document.number, quote.search_text),
        issuer=document.issuer,
        recipient=build_recipient(client),
        attachment_ids=[item.id for item in certificates if item.type is ComplianceDocumentType.DECENNALE],
        pdf_file_id=stored_pdf.file_id,
        page_count=stored_pdf.page_count,
    )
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
    completed_on = resolve_past_date(body.completed_on, context.today)
    return issue_invoice(context, quote, InvoiceContent(InvoiceKind.FINAL, balance, completed_on))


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
    return issue_invoice(context, quote, InvoiceContent(InvoiceKind.DEPOSIT, deposit))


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

    invoice.credited_ttc += amount_ttc
    invoice.status = derive_status(invoice, context.today)
    if invoice.status is InvoiceStatus.CANCELLED:
        cancel_reminders(context.session, invoice)
    totals = negate_totals(split_amount(net_totals, amount_ttc))
    content = InvoiceContent(InvoiceKind.CREDIT_NOTE, totals, credited_invoice=invoice, credit_reason=body.reason)
    return issue_invoice(context, quote, content)

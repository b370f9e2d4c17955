"""Creates, saves, copies and deletes drafts."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, select

from aussitot.clients.service import find_client_id
from aussitot.companies.context import CompanyContext
from aussitot.errors import ConflictError, ErrorCode, InvalidInputError
from aussitot.library.service import filter_library_item_ids
from aussitot.pricing.totals import compute_totals
from aussitot.pricing.types import MAX_TOTAL_CENTS, VatRegime
from aussitot.quotes.models import Quote, QuoteLine, QuoteStatus
from aussitot.quotes.schemas import DraftContent, QuoteCreate, QuoteLineWrite, QuoteUpdate
from aussitot.quotes.search import build_search_text
from aussitot.quotes.transitions import revoke_quote
from aussitot.records import insert_record

COMPANY_DEFAULT_FIELDS = {"validity_days", "conditions", "work_start", "work_duration", "waste_management"}
ROW_LABEL_COUNT = 3
MAX_ROW_LABEL_LENGTH = 80


def list_lines(session: Session, quote_id: UUID) -> Sequence[QuoteLine]:
    return session.exec(select(QuoteLine).where(QuoteLine.quote_id == quote_id).order_by(col(QuoteLine.position))).all()


def check_revision(quote: Quote, revision: int) -> None:
    if revision != quote.revision:
        detail = f"quote_id={quote.id} has revision={quote.revision}, not {revision}"
        raise ConflictError(ErrorCode.REVISION_CONFLICT, detail)


def lock_draft(context: CompanyContext, quote_id: UUID) -> Quote:
    quote = context.get_record(Quote, quote_id, lock=True)
    if quote.status is not QuoteStatus.DRAFT:
        raise ConflictError(ErrorCode.QUOTE_LOCKED, f"quote_id={quote_id} has status={quote.status}, not draft")
    return quote


def summarize_lines(quote: Quote, lines: Sequence[QuoteLine | QuoteLineWrite]) -> None:
    """Set the columns that let lists and sums work without reading the lines."""
    totals = compute_totals(lines, VatRegime.STANDARD, quote.discount_percent)
    if totals.total_ttc > MAX_TOTAL_CENTS:
        raise InvalidInputError(ErrorCode.TOTAL_TOO_LARGE, f"total_ttc={totals.total_ttc} exceeds {MAX_TOTAL_CENTS}")
    quote.totals = totals
    quote.total_ttc = totals.total_ttc
    quote.first_labels = [" ".join(line.label.split())[:MAX_ROW_LABEL_LENGTH] for line in lines[:ROW_LABEL_COUNT]]
    quote.search_text = build_search_text(quote.title, *(line.label for line in lines))


def insert_lines(session: Session, quote: Quote, lines: Sequence[QuoteLineWrite]) -> None:
    item_ids = filter_library_item_ids(session, quote.company_id, {line.library_item_id for line in lines})
    for position, line in enumerate(lines):
        record = QuoteLine(quote_id=quote.id, position=position, **line.model_dump())
        if record.library_item_id not in item_ids:
            record.library_item_id = None
        session.add(record)


def create_draft(context: CompanyContext, body: QuoteCreate) -> Quote:
    context.require_entitlement()
    values = context.company.model_dump(include=COMPANY_DEFAULT_FIELDS)
    values |= body.model_dump(exclude_unset=True, exclude={"lines"})
    quote = Quote(company_id=context.company.id, created_at=context.now, updated_at=context.now, **values)
    quote.client_id = find_client_id(context, body.client_id)
    summarize_lines(quote, body.lines)
    insert_record(context.session, quote)
    insert_lines(context.session, quote, body.lines)
    return quote


def update_draft(context: CompanyContext, quote_id: UUID, body: QuoteUpdate) -> Quote:
    quote = lock_draft(context, quote_id)
    check_revision(quote, body.revision)
    values = body.model_dump(exclude_unset=True, exclude={"lines"})
    if "client_id" in values:
        values["client_id"] = find_client_id(context, body.client_id)
    if "lines" in body.model_fields_set:
        context.session.exec(delete(QuoteLine).where(col(QuoteLine.quote_id) == quote.id))
        insert_lines(context.session, quote, body.lines)
    lines = list_lines(context.session, quote.id)
    quote.sqlmodel_update(values | {"revision": quote.revision + 1, "updated_at": context.now})
    summarize_lines(quote, lines)
    return quote


def delete_draft(context: CompanyContext, quote_id: UUID, revision: int | None) -> None:
    quote = lock_draft(context, quote_id)
    if revision is not None:
        check_revision(quote, revision)
    context.session.delete(quote)


def duplicate_quote(context: CompanyContext, quote: Quote) -> Quote:
    lines = [QuoteLineWrite.model_validate(line) for line in list_lines(context.session, quote.id)]
    return create_draft(context, QuoteCreate(lines=lines, **quote.model_dump(include=set(DraftContent.model_fields))))


def create_version(context: CompanyContext, quote_id: UUID) -> Quote:
    """Revoke the link of an issued quote and return the draft that replaces it."""
    quote = context.get_record(Quote, quote_id, lock=True)
    revoke_quote(quote, context.now)
    draft = duplicate_quote(context, quote)
    quote.superseded_by_id = draft.id
    return draft

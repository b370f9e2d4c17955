"""The one table of status changes. Callers hold the lock of the quote's row."""

from datetime import date, datetime

from sqlmodel import Session, col, update

from aussitot.errors import ConflictError, ErrorCode
from aussitot.invoices.models import Invoice
from aussitot.quotes.models import Quote, QuoteStatus

TRANSITIONS: dict[QuoteStatus, set[QuoteStatus]] = {
    QuoteStatus.DRAFT: {QuoteStatus.SENT},
    QuoteStatus.SENT: {QuoteStatus.VIEWED, QuoteStatus.SIGNED, QuoteStatus.REFUSED, QuoteStatus.EXPIRED},
    QuoteStatus.VIEWED: {QuoteStatus.SIGNED, QuoteStatus.REFUSED, QuoteStatus.EXPIRED},
    # A paper copy that was signed in time can be recorded after the quote has expired.
    QuoteStatus.EXPIRED: {QuoteStatus.SIGNED},
    QuoteStatus.SIGNED: {QuoteStatus.INVOICED},
    QuoteStatus.REFUSED: set(),
    QuoteStatus.INVOICED: set(),
}
AWAITING_STATUSES = (QuoteStatus.SENT, QuoteStatus.VIEWED)
SIGNED_STATUSES = (QuoteStatus.SIGNED, QuoteStatus.INVOICED)

CONFLICT_CODES = {
    QuoteStatus.DRAFT: ErrorCode.QUOTE_NOT_SENT,
    QuoteStatus.SENT: ErrorCode.QUOTE_NOT_SIGNED,
    QuoteStatus.VIEWED: ErrorCode.QUOTE_NOT_SIGNED,
    QuoteStatus.EXPIRED: ErrorCode.QUOTE_EXPIRED,
    QuoteStatus.SIGNED: ErrorCode.QUOTE_ALREADY_SIGNED,
    QuoteStatus.REFUSED: ErrorCode.QUOTE_REFUSED,
    QuoteStatus.INVOICED: ErrorCode.QUOTE_ALREADY_INVOICED,
}


def list_source_statuses(target_status: QuoteStatus) -> list[QuoteStatus]:
    return [status for status, target_statuses in TRANSITIONS.items() if target_status in target_statuses]


def create_status_error(quote: Quote) -> ConflictError:
    """Return the error of an operation that the quote's current status forbids."""
    return ConflictError(CONFLICT_CODES[quote.status], f"quote_id={quote.id} has status={quote.status}")


def check_active(quote: Quote) -> None:
    if quote.revoked_at is not None:
        raise ConflictError(ErrorCode.QUOTE_SUPERSEDED, f"quote_id={quote.id} was replaced by a new version")
    if quote.withdrawn_at is not None:
        raise ConflictError(ErrorCode.QUOTE_WITHDRAWN, f"quote_id={quote.id} was withdrawn by the client")


def check_transition(quote: Quote, target_status: QuoteStatus) -> None:
    check_active(quote)
    if target_status not in TRANSITIONS[quote.status]:
        raise create_status_error(quote)


def change_status(quote: Quote, target_status: QuoteStatus) -> None:
    check_transition(quote, target_status)
    quote.status = target_status


def is_expired(quote: Quote, today: date) -> bool:
    """Return whether the quote is past its validity without an answer, even if the daily job has not run yet."""
    if quote.status in AWAITING_STATUSES and quote.valid_until is not None:
        return quote.valid_until < today
    return quote.status is QuoteStatus.EXPIRED


def check_not_expired(quote: Quote, today: date) -> None:
    if is_expired(quote, today):
        raise ConflictError(ErrorCode.QUOTE_EXPIRED, f"quote_id={quote.id} has valid_until={quote.valid_until}")


def revoke_quote(quote: Quote, revoked_at: datetime) -> None:
    """Revoke an issued, unsigned quote. One whose replacement draft was deleted can be replaced again."""
    if quote.status is QuoteStatus.DRAFT or quote.status in SIGNED_STATUSES:
        raise create_status_error(quote)
    if quote.superseded_by_id is not None:
        raise ConflictError(ErrorCode.QUOTE_SUPERSEDED, f"quote has superseded_by_id={quote.superseded_by_id}")
    quote.revoked_at = quote.revoked_at or revoked_at


def record_refusal(quote: Quote, refused_at: datetime, reason: str) -> None:
    change_status(quote, QuoteStatus.REFUSED)
    quote.refused_at = refused_at
    quote.refusal_reason = reason


def record_withdrawal(session: Session, quote: Quote, withdrawn_at: datetime) -> None:
    """Withdraw a signed quote. Its invoices' reminders pause in the same transaction, so none can follow."""
    check_active(quote)
    if quote.status not in SIGNED_STATUSES:
        raise create_status_error(quote)
    quote.withdrawn_at = withdrawn_at
    session.exec(update(Invoice).where(col(Invoice.quote_id) == quote.id).values(reminders_paused=True))

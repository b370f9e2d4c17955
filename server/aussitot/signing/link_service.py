"""What the holder of a signing link can do. The token is the only credential."""

import re
from datetime import date
from enum import StrEnum, auto

from sqlmodel import Session, col, select

from aussitot.api.dependencies import RequestContext
from aussitot.auth.models import User
from aussitot.companies.models import Company
from aussitot.errors import ConflictError, ErrorCode, NotFoundError
from aussitot.jobs.queue import enqueue_job
from aussitot.quotes.models import Quote, QuoteStatus, SignatureMode
from aussitot.quotes.transitions import (
    SIGNED_STATUSES,
    change_status,
    check_not_expired,
    is_expired,
    record_refusal,
    record_withdrawal,
)
from aussitot.signing.jobs import EMAIL_WITHDRAWAL_RECEIPT_JOB, NOTIFY_OWNER_JOBS
from aussitot.signing.messages import OwnerEvent
from aussitot.signing.schemas import RemoteSignatureCreate
from aussitot.signing.service import record_drawn_signature
from aussitot.signing.withdrawal import find_withdrawal_deadline

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


class LinkState(StrEnum):
    """Each state has a template of the same name."""

    OPEN = auto()
    SIGNED = auto()
    REFUSED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()
    REVOKED = auto()


def get_link_state(quote: Quote, today: date) -> LinkState:
    if quote.revoked_at is not None:
        return LinkState.REVOKED
    if quote.withdrawn_at is not None:
        return LinkState.WITHDRAWN
    if quote.status in SIGNED_STATUSES:
        return LinkState.SIGNED
    if quote.status is QuoteStatus.REFUSED:
        return LinkState.REFUSED
    return LinkState.EXPIRED if is_expired(quote, today) else LinkState.OPEN


def find_linked_quote(session: Session, token: str, *, lock: bool = False) -> Quote | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    is_account_open = col(User.subject).is_not(None)
    statement = select(Quote).join(Company).join(User).where(Quote.sign_link_token == token, is_account_open)
    return session.exec(statement.with_for_update(key_share=True, of=Quote) if lock else statement).first()


def get_linked_quote(session: Session, token: str, *, lock: bool = False) -> Quote:
    quote = find_linked_quote(session, token, lock=lock)
    if quote is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "no quote has this sign_link_token")
    return quote


def notify_owner(session: Session, quote: Quote, event: OwnerEvent) -> None:
    quote.has_unseen_answer = True
    enqueue_job(session, NOTIFY_OWNER_JOBS[event], quote.company_id, quote.id)


def record_view(context: RequestContext, token: str) -> None:
    quote = get_linked_quote(context.session, token, lock=True)
    if quote.status is QuoteStatus.SENT and get_link_state(quote, context.today) is LinkState.OPEN:
        change_status(quote, QuoteStatus.VIEWED)
        quote.viewed_at = context.now


def sign_remotely(context: RequestContext, token: str, body: RemoteSignatureCreate, ip_address: str | None) -> None:
    quote = get_linked_quote(context.session, token, lock=True)
    record_drawn_signature(context, quote, body, SignatureMode.REMOTE, ip_address)
    notify_owner(context.session, quote, OwnerEvent.SIGNED)


def refuse_remotely(context: RequestContext, token: str, reason: str) -> None:
    quote = get_linked_quote(context.session, token, lock=True)
    check_not_expired(quote, context.today)
    record_refusal(quote, context.now, reason)
    notify_owner(context.session, quote, OwnerEvent.REFUSED)


def withdraw_remotely(context: RequestContext, token: str) -> None:
    quote = get_linked_quote(context.session, token, lock=True)
    if find_withdrawal_deadline(quote, context.today) is None:
        detail = f"quote_id={quote.id} has no right of withdrawal on today={context.today}"
        raise ConflictError(ErrorCode.WITHDRAWAL_NOT_ALLOWED, detail)
    record_withdrawal(context.session, quote, context.now)
    enqueue_job(context.session, EMAIL_WITHDRAWAL_RECEIPT_JOB, quote.company_id, quote.id)
    notify_owner(context.session, quote, OwnerEvent.WITHDRAWN)

"""Builds the response that describes one quote."""

from collections.abc import Sequence
from datetime import timedelta

from aussitot.clients.models import Client
from aussitot.clock import get_day_start
from aussitot.companies.context import CompanyContext
from aussitot.invoices.models import Invoice, InvoiceKind
from aussitot.pricing.schemas import TotalsRead
from aussitot.quotes import deposits
from aussitot.quotes.attachments import list_attachments
from aussitot.quotes.deliveries import list_deliveries
from aussitot.quotes.drafts import list_lines
from aussitot.quotes.links import build_sign_url
from aussitot.quotes.models import DeliveryState, Quote, QuoteStatus
from aussitot.quotes.schemas import DeliveryRead, QuoteEvent, QuoteEventType, QuoteRead


def list_events(quote: Quote, deliveries: Sequence[DeliveryRead], invoices: Sequence[Invoice]) -> list[QuoteEvent]:
    """Return the timeline, newest first. Events with equal times follow the order of `QuoteEventType`."""
    invoice_times = {invoice.kind: invoice.created_at for invoice in invoices}
    times = {
        QuoteEventType.CREATED: quote.created_at,
        QuoteEventType.VIEWED: quote.viewed_at,
        QuoteEventType.SIGNED: quote.signed_at,
        QuoteEventType.REFUSED: quote.refused_at,
        QuoteEventType.SUPERSEDED: quote.revoked_at,
        QuoteEventType.DEPOSIT_INVOICED: invoice_times.get(InvoiceKind.DEPOSIT),
        QuoteEventType.INVOICED: invoice_times.get(InvoiceKind.FINAL),
        QuoteEventType.WITHDRAWN: quote.withdrawn_at,
    }
    if quote.status is QuoteStatus.EXPIRED and quote.valid_until is not None:
        times[QuoteEventType.EXPIRED] = get_day_start(quote.valid_until + timedelta(days=1))
    events = [
        QuoteEvent(type=event_type, occurred_at=time, delivery=None) for event_type, time in times.items() if time
    ]
    events += [
        QuoteEvent(type=QuoteEventType.SENT, occurred_at=delivery.created_at, delivery=delivery)
        for delivery in deliveries
        if delivery.state is not DeliveryState.CANCELLED
    ]
    return sorted(events, key=lambda event: (event.occurred_at, list(QuoteEventType).index(event.type)), reverse=True)


def build_quote_read(context: CompanyContext, quote: Quote) -> QuoteRead:
    session = context.session
    totals = quote.get_totals(context.company)
    deliveries = list_deliveries(session, quote) if quote.status is not QuoteStatus.DRAFT else []
    invoices = deposits.list_quote_invoices(session, quote)
    final_invoice = deposits.find_invoice(invoices, InvoiceKind.FINAL)
    deposit_invoice = deposits.find_invoice(invoices, InvoiceKind.DEPOSIT)
    deposit_ttc = deposits.compute_quote_deposit(quote, context.company).total_ttc
    is_invoiceable = quote.status is QuoteStatus.SIGNED and quote.withdrawn_at is None
    is_deposit_pending = is_invoiceable and deposit_ttc > 0 and deposit_invoice is None
    has_link = quote.sign_link_token is not None and quote.revoked_at is None
    return QuoteRead(
        **quote.model_dump(exclude={"total_ttc", "vat_regime", "page_count"}),
        **dict(TotalsRead.model_validate(totals)),
        client=context.get_record(Client, quote.client_id) if quote.client_id else None,
        lines=list_lines(session, quote.id),
        vat_regime=quote.get_vat_regime(context.company),
        deposit_ttc=deposit_ttc,
        balance_ttc=(final_invoice or deposits.compute_balance(invoices, totals)).total_ttc,
        events=list_events(quote, deliveries, invoices),
        deliveries=deliveries,
        attachments=list_attachments(session, quote.attachment_ids),
        page_count=quote.signed_page_count or quote.page_count,
        sign_url=build_sign_url(context.settings, quote) if has_link else None,
        invoice_id=final_invoice.id if final_invoice else None,
        deposit_invoice_id=deposit_invoice.id if deposit_invoice else None,
        deposit_invoice_allowed_from=deposits.get_first_deposit_date(quote) if is_deposit_pending else None,
    )

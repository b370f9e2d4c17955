"""The list of quotes and its figures. Each is one query."""

from sqlmodel import and_, col, func, select

from aussitot.api.pagination import Page, create_page, select_page
from aussitot.clients.models import Client
from aussitot.clock import get_day_start
from aussitot.companies.context import CompanyContext
from aussitot.quotes.deliveries import select_latest_delivery_state
from aussitot.quotes.models import Delivery, DeliveryState, Quote, QuoteStatus
from aussitot.quotes.schemas import QuoteListQuery, QuoteRow, QuoteState, QuoteStatusCounts, QuoteSummary
from aussitot.quotes.search import build_list_conditions
from aussitot.quotes.transitions import AWAITING_STATUSES

IS_ACTIVE = and_(col(Quote.revoked_at).is_(None), col(Quote.withdrawn_at).is_(None))
CLIENT_NAME = select(Client.name).where(Client.id == Quote.client_id).scalar_subquery()
DELIVERY_STATE = select_latest_delivery_state(col(Delivery.quote_id) == Quote.id)


def list_quotes(context: CompanyContext, query: QuoteListQuery) -> Page[QuoteRow]:
    conditions = build_list_conditions(Quote, context.company, query)
    if query.status is not None:
        conditions += [col(Quote.status) == query.status, IS_ACTIVE]
    statement = select(Quote, CLIENT_NAME, DELIVERY_STATE).where(*conditions)
    statement = select_page(statement, query, col(Quote.updated_at), col(Quote.id))
    rows = [
        QuoteRow(
            **dict(QuoteState.model_validate(quote)),
            client_name=client_name,
            first_labels=quote.first_labels,
            total_ttc=quote.get_totals(context.company).total_ttc,
            has_failed_delivery=delivery_state is DeliveryState.FAILED,
        )
        for quote, client_name, delivery_state in context.session.exec(statement)
    ]
    return create_page(rows, query, lambda row: (row.updated_at, row.id))


def summarize_quotes(context: CompanyContext) -> QuoteSummary:
    is_signed_this_month = col(Quote.signed_at) >= get_day_start(context.today.replace(day=1))
    statement = (
        select(Quote.status)
        .add_columns(
            func.count().label("total_count"),
            func.count().filter(IS_ACTIVE).label("active_count"),
            func.count().filter(col(Quote.has_unseen_answer)).label("unseen_count"),
            func.sum(Quote.total_ttc).filter(IS_ACTIVE).label("active_ttc"),
            func.sum(Quote.total_ttc).filter(IS_ACTIVE, is_signed_this_month).label("signed_ttc"),
        )
        .where(col(Quote.company_id) == context.company.id)
        .group_by(col(Quote.status))
    )
    groups = context.session.connection().execute(statement).all()
    status_counts = dict.fromkeys(QuoteStatus, 0) | {group.status: group.active_count for group in groups}
    return QuoteSummary(
        total_count=sum(group.total_count for group in groups),
        status_counts=QuoteStatusCounts.model_validate(status_counts),
        awaiting_signature_ttc=sum(group.active_ttc or 0 for group in groups if group.status in AWAITING_STATUSES),
        signed_this_month_ttc=sum(group.signed_ttc or 0 for group in groups),
        unseen_answer_count=sum(group.unseen_count for group in groups),
    )

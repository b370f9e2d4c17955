"""The list of invoices and its figures. Each is one query."""

from sqlmodel import col, func, or_, select

from aussitot.api.pagination import Page, create_page, select_page
from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.invoices.models import UNPAID_STATUSES, Invoice, InvoiceKind, InvoiceStatus, Reminder, ReminderState
from aussitot.invoices.schemas import InvoiceListQuery, InvoiceRow, InvoiceState, InvoiceStatusCounts, InvoiceSummary
from aussitot.quotes.deliveries import select_latest_delivery_state
from aussitot.quotes.models import Delivery, DeliveryState
from aussitot.quotes.search import build_list_conditions

CLIENT_NAME = select(Client.name).where(Client.id == Invoice.client_id).scalar_subquery()
LAST_REMINDER_TIME = select(func.max(Reminder.sent_at)).where(Reminder.invoice_id == Invoice.id).scalar_subquery()
LAST_REMINDER_STATE = (
    select(Reminder.state)
    .where(Reminder.invoice_id == Invoice.id, col(Reminder.state).in_([ReminderState.SENT, ReminderState.FAILED]))
    .order_by(col(Reminder.level).desc())
    .limit(1)
    .scalar_subquery()
)
HAS_FAILED_DELIVERY = or_(
    select_latest_delivery_state(col(Delivery.invoice_id) == Invoice.id).is_not_distinct_from(DeliveryState.FAILED),
    LAST_REMINDER_STATE.is_not_distinct_from(ReminderState.FAILED),
)


def list_invoices(context: CompanyContext, query: InvoiceListQuery) -> Page[InvoiceRow]:
    conditions = build_list_conditions(Invoice, context.company, query)
    if query.status is not None:
        conditions.append(col(Invoice.status) == query.status)
    statement = select(Invoice, CLIENT_NAME, LAST_REMINDER_TIME, HAS_FAILED_DELIVERY).where(*conditions)
    statement = select_page(statement, query, col(Invoice.created_at), col(Invoice.id))
    rows = [
        InvoiceRow(
            **dict(InvoiceState.model_validate(invoice)),
            client_name=client_name,
            last_reminder_at=last_reminder_at,
            has_failed_delivery=has_failed_delivery,
        )
        for invoice, client_name, last_reminder_at, has_failed_delivery in context.session.exec(statement)
    ]
    return create_page(rows, query, lambda row: (row.created_at, row.id))


def summarize_invoices(context: CompanyContext) -> InvoiceSummary:
    is_payable = col(Invoice.kind) != InvoiceKind.CREDIT_NOTE
    statement = (
        select(Invoice.status)
        .add_columns(
            func.count().label("total_count"),
            func.count().filter(is_payable).label("payable_count"),
            func.sum(Invoice.total_ttc - Invoice.credited_ttc).filter(is_payable).label("net_ttc"),
        )
        .where(col(Invoice.company_id) == context.company.id)
        .group_by(col(Invoice.status))
    )
    groups = context.session.connection().execute(statement).all()
    status_counts = dict.fromkeys(InvoiceStatus, 0) | {group.status: group.total_count for group in groups}
    unpaid_groups = [group for group in groups if group.status in UNPAID_STATUSES]
    return InvoiceSummary(
        total_count=sum(status_counts.values()),
        status_counts=InvoiceStatusCounts.model_validate(status_counts),
        unpaid_count=sum(group.payable_count for group in unpaid_groups),
        unpaid_ttc=sum(group.net_ttc or 0 for group in unpaid_groups),
        overdue_ttc=sum(group.net_ttc for group in groups if group.status is InvoiceStatus.OVERDUE),
    )

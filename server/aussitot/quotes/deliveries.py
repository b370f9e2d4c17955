"""Records the sends of quotes and invoices, and queues their messages."""

from abc import ABC, abstractmethod
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect
from sqlmodel import Session, col, func, select

from aussitot.clients.models import Client
from aussitot.clock import get_day_start
from aussitot.companies.context import CompanyContext
from aussitot.companies.service import lock_company
from aussitot.errors import ErrorCode, InvalidInputError, TooManyRequestsError
from aussitot.invoices.models import Invoice
from aussitot.jobs.queue import enqueue_job
from aussitot.messaging.job_types import define_message_job
from aussitot.quotes.models import Delivery, DeliveryChannel, DeliveryState, Quote
from aussitot.quotes.schemas import DeliveryRead
from aussitot.records import insert_record

MAX_DAILY_SEND_COUNT = 200
DELIVER_QUOTE_JOB = define_message_job("deliver_quote", silent_attempt_count=1)
DELIVER_INVOICE_JOB = define_message_job("deliver_invoice", silent_attempt_count=1)


def get_client_email(client: Client) -> str:
    if client.email is None:
        raise InvalidInputError(ErrorCode.CLIENT_EMAIL_REQUIRED, f"client_id={client.id} has no email")
    return client.email


def get_recipient(client: Client, channel: DeliveryChannel) -> str:
    if channel is DeliveryChannel.SHARE:
        return ""
    if channel is DeliveryChannel.EMAIL:
        return get_client_email(client)
    if client.phone is None:
        raise InvalidInputError(ErrorCode.CLIENT_PHONE_REQUIRED, f"client_id={client.id} has no phone")
    return client.phone


def check_daily_send_limit(context: CompanyContext) -> None:
    # The lock makes concurrent sends count one another.
    lock_company(context.session, context.company)
    statement = select(func.count()).where(
        Delivery.company_id == context.company.id, Delivery.created_at >= get_day_start(context.today)
    )
    if context.session.exec(statement).one() >= MAX_DAILY_SEND_COUNT:
        detail = f"company has made {MAX_DAILY_SEND_COUNT} sends today"
        raise TooManyRequestsError(ErrorCode.DAILY_LIMIT_REACHED, detail)


def create_delivery(
    context: CompanyContext, document: Quote | Invoice, client: Client, channel: DeliveryChannel
) -> None:
    """Record a send and queue its message. The app itself delivers what goes through the share sheet."""
    check_daily_send_limit(context)
    is_quote = isinstance(document, Quote)
    delivery = Delivery(
        company_id=context.company.id,
        quote_id=document.id if is_quote else None,
        invoice_id=None if is_quote else document.id,
        channel=channel,
        recipient=get_recipient(client, channel),
        state=DeliveryState.SENT if channel is DeliveryChannel.SHARE else DeliveryState.PENDING,
        created_at=context.now,
    )
    insert_record(context.session, delivery)
    if delivery.state is DeliveryState.PENDING:
        job_type = DELIVER_QUOTE_JOB if is_quote else DELIVER_INVOICE_JOB
        enqueue_job(context.session, job_type, context.company.id, delivery.id)


def list_deliveries(session: Session, document: Quote | Invoice) -> list[DeliveryRead]:
    document_id_column = Delivery.quote_id if isinstance(document, Quote) else Delivery.invoice_id
    statement = select(Delivery).where(document_id_column == document.id).order_by(col(Delivery.sequence).desc())
    return [DeliveryRead.model_validate(delivery) for delivery in session.exec(statement)]


def select_latest_delivery_state(document_condition: ColumnElement[bool]) -> ScalarSelect[DeliveryState]:
    statement = select(col(Delivery.state)).where(document_condition).order_by(col(Delivery.sequence).desc())
    return statement.limit(1).scalar_subquery()


def lock_unsent_delivery(session: Session, delivery_id: UUID) -> Delivery | None:
    is_unsent = col(Delivery.state).in_([DeliveryState.PENDING, DeliveryState.FAILED])
    return session.exec(select(Delivery).where(Delivery.id == delivery_id, is_unsent).with_for_update()).first()


def is_retried_manually(session: Session, delivery: Delivery) -> bool:
    """Return whether `delivery` has failed and a later send of its document on the same channel replaces it."""
    statement = (
        select(Delivery.id)
        .filter_by(quote_id=delivery.quote_id, invoice_id=delivery.invoice_id, channel=delivery.channel)
        .where(col(Delivery.sequence) > delivery.sequence)
    )
    return delivery.state is DeliveryState.FAILED and session.exec(statement).first() is not None


class DeliveryHandler(ABC):
    """Base of the job handlers that send the message of a `Delivery`."""

    @abstractmethod
    def send_message(self, session: Session, delivery: Delivery) -> DeliveryState:
        """Send the message and return the delivery's new state."""

    def run_job(self, session: Session, record_id: UUID) -> None:
        delivery = lock_unsent_delivery(session, record_id)
        if delivery and not is_retried_manually(session, delivery):
            delivery.state = self.send_message(session, delivery)

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        if delivery := lock_unsent_delivery(session, record_id):
            delivery.state = DeliveryState.FAILED

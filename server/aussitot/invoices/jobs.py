from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, and_, col, select, update

from aussitot.clients.models import Client
from aussitot.clock import Clock, to_business_date
from aussitot.database import open_transaction
from aussitot.invoices.messages import build_invoice_email, get_delivery_text, get_reminder_text
from aussitot.invoices.models import Invoice, InvoiceStatus, Reminder, ReminderState
from aussitot.invoices.reminders import SEND_REMINDER_JOB, is_superseded, list_reminders
from aussitot.jobs.queue import enqueue_jobs
from aussitot.messaging.types import EmailSender
from aussitot.quotes.deliveries import DELIVER_INVOICE_JOB, DeliveryHandler, list_deliveries
from aussitot.quotes.models import Delivery, DeliveryState

# For a longer list of ids, PostgreSQL scans a mid-sized table once for each batch.
REMINDER_BATCH_SIZE = 50
IS_UNQUEUED = and_(col(Reminder.state) == ReminderState.SCHEDULED, ~col(Reminder.is_queued))


@dataclass(frozen=True)
class InvoiceDeliveryHandler(DeliveryHandler):
    email_sender: EmailSender

    job_type = DELIVER_INVOICE_JOB

    def send_message(self, session: Session, delivery: Delivery) -> DeliveryState:
        invoice = session.get_one(Invoice, delivery.invoice_id)
        text = get_delivery_text(invoice)
        self.email_sender.send_email(build_invoice_email(session, invoice, text, delivery.id, delivery.recipient))
        return DeliveryState.SENT


def dequeue_reminder(session: Session, reminder_id: UUID) -> Reminder | None:
    """Lock the reminder of a job, and return it if it is still to send. A payment waits for this lock."""
    reminder = session.get(Reminder, reminder_id, with_for_update=True)
    if reminder is None:
        return None
    reminder.is_queued = False
    return reminder if reminder.state in (ReminderState.SCHEDULED, ReminderState.FAILED) else None


def has_reached_client(session: Session, invoice: Invoice) -> bool:
    is_delivered = any(delivery.state is DeliveryState.SENT for delivery in list_deliveries(session, invoice))
    return is_delivered or any(reminder.state is ReminderState.SENT for reminder in list_reminders(session, invoice))


@dataclass(frozen=True)
class ReminderHandler:
    clock: Clock
    email_sender: EmailSender

    job_type = SEND_REMINDER_JOB

    def run_job(self, session: Session, record_id: UUID) -> None:
        reminder = dequeue_reminder(session, record_id)
        if reminder is None:
            return
        now = self.clock.get_time()
        if is_superseded(reminder, to_business_date(now)):
            reminder.state = ReminderState.CANCELLED
            return
        invoice = session.get_one(Invoice, reminder.invoice_id)
        client = session.get_one(Client, invoice.client_id)
        if invoice.reminders_paused or client.email is None:
            return
        text = get_reminder_text(invoice, reminder.level, is_first_notice=not has_reached_client(session, invoice))
        self.email_sender.send_email(build_invoice_email(session, invoice, text, reminder.id, client.email))
        reminder.state = ReminderState.SENT
        reminder.sent_at = now

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        if reminder := dequeue_reminder(session, record_id):
            reminder.state = ReminderState.FAILED


def mark_overdue_invoices(engine: Engine, today: date) -> None:
    """A row that a request has locked is left to the next run."""
    invoice_ids = (
        select(Invoice.id)
        .where(col(Invoice.status).in_([InvoiceStatus.DRAFT, InvoiceStatus.SENT]), col(Invoice.due_date) < today)
        .with_for_update(key_share=True, skip_locked=True)
    )
    statement = update(Invoice).where(col(Invoice.id).in_(invoice_ids)).values(status=InvoiceStatus.OVERDUE)
    with engine.begin() as connection:
        connection.execute(statement)


def enqueue_reminder_batch(engine: Engine, reminder_ids: Sequence[UUID]) -> None:
    """Skip the reminders that another worker or a request has locked or changed since they were read."""
    locked_ids = (
        select(Reminder.id).where(col(Reminder.id).in_(reminder_ids), IS_UNQUEUED).with_for_update(skip_locked=True)
    )
    statement = (
        update(Reminder)
        .where(col(Reminder.id).in_(locked_ids))
        .values(is_queued=True)
        .returning(col(Reminder.company_id), col(Reminder.id))
    )
    with open_transaction(engine) as session:
        if targets := [(row.company_id, row.id) for row in session.connection().execute(statement)]:
            enqueue_jobs(session, SEND_REMINDER_JOB, targets)


def enqueue_due_reminders(engine: Engine, today: date) -> None:
    """Queue one job for each due reminder, reading them in one scan through a server-side cursor."""
    is_deliverable = (
        select(and_(~col(Invoice.reminders_paused), col(Client.email).is_not(None)))
        .where(Invoice.id == Reminder.invoice_id, Client.id == Invoice.client_id)
        .scalar_subquery()
    )
    statement = select(Reminder.id).where(IS_UNQUEUED, Reminder.scheduled_for <= today, is_deliverable)
    with engine.connect().execution_options(yield_per=REMINDER_BATCH_SIZE) as connection:
        for reminder_ids in connection.scalars(statement).partitions():
            enqueue_reminder_batch(engine, reminder_ids)

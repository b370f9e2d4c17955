"""The schedule of an invoice's reminders."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import Session, col, select, update

from aussitot.clients.models import Client
from aussitot.companies.context import CompanyContext
from aussitot.errors import ConflictError, ErrorCode, NotFoundError
from aussitot.invoices.models import Invoice, Reminder, ReminderState
from aussitot.jobs.queue import enqueue_job
from aussitot.messaging.job_types import define_message_job
from aussitot.quotes.deliveries import get_client_email

DELAYS_BY_LEVEL = {1: timedelta(days=3), 2: timedelta(days=15), 3: timedelta(days=30)}
SEND_REMINDER_JOB = define_message_job("send_reminder", silent_attempt_count=1)


def list_reminders(session: Session, invoice: Invoice) -> Sequence[Reminder]:
    return session.exec(select(Reminder).where(Reminder.invoice_id == invoice.id).order_by(col(Reminder.level))).all()


def schedule_reminders(session: Session, invoice: Invoice, due_date: date) -> None:
    session.add_all(
        Reminder(company_id=invoice.company_id, invoice_id=invoice.id, level=level, scheduled_for=due_date + delay)
        for level, delay in DELAYS_BY_LEVEL.items()
    )


def is_superseded(reminder: Reminder, today: date) -> bool:
    """Return whether the next level is due too. Only the highest due level is sent, so a backlog gives one e-mail."""
    next_delay = DELAYS_BY_LEVEL.get(reminder.level + 1)
    due_date = reminder.scheduled_for - DELAYS_BY_LEVEL[reminder.level]
    return next_delay is not None and due_date + next_delay <= today


def is_retryable(reminder: Reminder, invoice: Invoice, today: date) -> bool:
    return reminder.state is ReminderState.FAILED and not (invoice.reminders_paused or is_superseded(reminder, today))


def cancel_reminders(session: Session, invoice: Invoice) -> None:
    session.exec(
        update(Reminder)
        .where(col(Reminder.invoice_id) == invoice.id, col(Reminder.state) != ReminderState.SENT)
        .values(state=ReminderState.CANCELLED)
    )


def restore_reminders(session: Session, invoice: Invoice, today: date) -> None:
    for reminder in list_reminders(session, invoice):
        if reminder.state is ReminderState.CANCELLED and not is_superseded(reminder, today):
            reminder.state = ReminderState.SCHEDULED


def retry_reminder(context: CompanyContext, invoice_id: UUID, reminder_id: UUID) -> Invoice:
    invoice = context.get_record(Invoice, invoice_id, lock=True)
    reminder = context.get_record(Reminder, reminder_id, lock=True)
    if reminder.invoice_id != invoice.id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"invoice_id={invoice_id} has no reminder_id={reminder_id}")
    if not is_retryable(reminder, invoice, context.today):
        detail = f"reminder_id={reminder_id} has not failed, is paused, or is superseded by the next level"
        raise ConflictError(ErrorCode.REMINDER_NOT_RETRYABLE, detail)
    get_client_email(context.get_record(Client, invoice.client_id))
    reminder.state = ReminderState.SCHEDULED
    reminder.is_queued = True
    enqueue_job(context.session, SEND_REMINDER_JOB, reminder.company_id, reminder.id)
    return invoice

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session

from aussitot.clients.models import Client
from aussitot.config import Settings
from aussitot.jobs.queue import JobType, enqueue_job
from aussitot.jobs.runner import JobHandler
from aussitot.messaging.job_types import define_message_job
from aussitot.messaging.types import Email, EmailSender, PushNotification, PushSender
from aussitot.quotes.links import build_sign_url
from aussitot.quotes.models import Quote
from aussitot.signing.messages import OwnerEvent, build_signed_copy_email, build_withdrawal_email, describe_event
from aussitot.signing.models import PushToken
from aussitot.signing.push_tokens import list_push_tokens

EMAIL_SIGNED_COPY_JOB = define_message_job("email_signed_copy")
EMAIL_WITHDRAWAL_RECEIPT_JOB = define_message_job("email_withdrawal_receipt")
NOTIFY_OWNER_JOBS = {event: define_message_job(f"notify_{event}") for event in OwnerEvent}
# Expo advises reading a receipt 15 minutes after the send.
CHECK_PUSH_RECEIPT_JOB = define_message_job("check_push_receipt", delay_seconds=15 * 60)


@dataclass(frozen=True)
class ClientEmailHandler:
    job_type: JobType
    build_email: Callable[[Session, Quote, str, str], Email]
    settings: Settings
    email_sender: EmailSender

    def run_job(self, session: Session, record_id: UUID) -> None:
        quote = session.get(Quote, record_id)
        if quote and (recipient := session.get_one(Client, quote.client_id).email):
            sign_url = build_sign_url(self.settings, quote)
            self.email_sender.send_email(self.build_email(session, quote, recipient, sign_url))

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        if quote := session.get(Quote, record_id):
            enqueue_job(session, NOTIFY_OWNER_JOBS[OwnerEvent.CLIENT_EMAIL_FAILED], quote.company_id, quote.id)


@dataclass(frozen=True)
class OwnerNotificationHandler:
    job_type: JobType
    event: OwnerEvent
    push_sender: PushSender

    def run_job(self, session: Session, record_id: UUID) -> None:
        quote = session.get(Quote, record_id)
        if quote is None or not (push_tokens := list_push_tokens(session, quote.company_id)):
            return
        title, body = describe_event(session, quote, self.event)
        notifications = [
            PushNotification(token=push_token.token, title=title, body=body, data={"quoteId": str(quote.id)})
            for push_token in push_tokens
        ]
        for push_token, ticket in zip(push_tokens, self.push_sender.send_notifications(notifications), strict=True):
            if ticket.is_unregistered:
                session.delete(push_token)
            elif ticket.receipt_id:
                push_token.receipt_id = ticket.receipt_id
                enqueue_job(session, CHECK_PUSH_RECEIPT_JOB, push_token.company_id, push_token.id)

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        """The tab badge already shows the client's answer."""


@dataclass(frozen=True)
class PushReceiptHandler:
    push_sender: PushSender

    job_type = CHECK_PUSH_RECEIPT_JOB

    def run_job(self, session: Session, record_id: UUID) -> None:
        push_token = session.get(PushToken, record_id)
        if push_token and push_token.receipt_id and self.push_sender.is_device_unregistered(push_token.receipt_id):
            session.delete(push_token)

    def mark_failed(self, session: Session, record_id: UUID) -> None:
        """The next notification brings another receipt."""


def create_signing_handlers(settings: Settings, email_sender: EmailSender, push_sender: PushSender) -> list[JobHandler]:
    return [
        ClientEmailHandler(EMAIL_SIGNED_COPY_JOB, build_signed_copy_email, settings, email_sender),
        ClientEmailHandler(EMAIL_WITHDRAWAL_RECEIPT_JOB, build_withdrawal_email, settings, email_sender),
        *(OwnerNotificationHandler(job_type, event, push_sender) for event, job_type in NOTIFY_OWNER_JOBS.items()),
        PushReceiptHandler(push_sender),
    ]

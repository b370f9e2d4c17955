from dataclasses import dataclass
from datetime import date

from sqlalchemy import Engine
from sqlmodel import Session, col, select, update

from aussitot.config import Settings
from aussitot.messaging.types import EmailSender, SmsSender
from aussitot.quotes.deliveries import DELIVER_QUOTE_JOB, DeliveryHandler
from aussitot.quotes.links import build_sign_url
from aussitot.quotes.messages import build_quote_email, build_quote_sms
from aussitot.quotes.models import Delivery, DeliveryChannel, DeliveryState, Quote, QuoteStatus
from aussitot.quotes.transitions import AWAITING_STATUSES, list_source_statuses


@dataclass(frozen=True)
class QuoteDeliveryHandler(DeliveryHandler):
    settings: Settings
    email_sender: EmailSender
    sms_sender: SmsSender

    job_type = DELIVER_QUOTE_JOB

    def send_message(self, session: Session, delivery: Delivery) -> DeliveryState:
        quote = session.get_one(Quote, delivery.quote_id)
        is_obsolete_retry = delivery.state is DeliveryState.FAILED and quote.status not in AWAITING_STATUSES
        if quote.revoked_at is not None or is_obsolete_retry:
            return DeliveryState.CANCELLED
        sign_url = build_sign_url(self.settings, quote)
        if delivery.channel is DeliveryChannel.SMS:
            self.sms_sender.send_sms(build_quote_sms(session, delivery, quote, sign_url))
        else:
            self.email_sender.send_email(build_quote_email(session, delivery, quote, sign_url))
        return DeliveryState.SENT


def expire_quotes(engine: Engine, today: date) -> None:
    """A row that a request has locked is left to the next run."""
    quote_ids = (
        select(Quote.id)
        .where(col(Quote.status).in_(list_source_statuses(QuoteStatus.EXPIRED)))
        .where(col(Quote.valid_until) < today, col(Quote.revoked_at).is_(None))
        .with_for_update(key_share=True, skip_locked=True)
    )
    with engine.begin() as connection:
        connection.execute(update(Quote).where(col(Quote.id).in_(quote_ids)).values(status=QuoteStatus.EXPIRED))

from dataclasses import dataclass
from datetime import date

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from aussitot.config import Settings
from aussitot.database import open_transaction
from aussitot.messaging.types import EmailSender, SmsSender
from aussitot.quotes.deliveries import DELIVER_QUOTE_JOB, DeliveryHandler
from aussitot.quotes.links import build_sign_url
from aussitot.quotes.messages import build_quote_email, build_quote_sms
from aussitot.quotes.models import Delivery, DeliveryChannel, DeliveryState, Quote, QuoteStatus
from aussitot.quotes.transitions import AWAITING_STATUSES, change_status

EXPIRY_BATCH_SIZE = 500


@dataclass(frozen=True)
class QuoteDeliveryHandler(DeliveryHandler):
    settings: Settings
    email_sender: EmailSender
    sms_sender: SmsSender

    job_type = DELIVER_QUOTE_JOB

    def send_message(self, session: Session, delivery: Delivery) -> DeliveryState:
        quote = session.get_one(Quote, delivery.quote_id)
        if quote.revoked_at is not None:
            return DeliveryState.CANCELLED
        sign_url = build_sign_url(self.settings, quote)
        if delivery.channel is DeliveryChannel.SMS:
            self.sms_sender.send_sms(build_quote_sms(session, delivery, quote, sign_url))
        else:
            self.email_sender.send_email(build_quote_email(session, delivery, quote, sign_url))
        return DeliveryState.SENT


def expire_quotes(engine: Engine, today: date) -> None:
    """Expire unanswered quotes in batches. A row that a request has locked is left to the next run."""
    statement = (
        select(Quote)
        .where(col(Quote.status).in_(AWAITING_STATUSES), col(Quote.valid_until) < today)
        .where(col(Quote.revoked_at).is_(None))
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        with open_transaction(engine) as session:
            quotes = session.exec(statement).all()
            for quote in quotes:
                change_status(quote, QuoteStatus.EXPIRED)
        if len(quotes) < EXPIRY_BATCH_SIZE:
            return

"""The steps of a sample quote's history. Each goes through the real service, and its messages are discarded."""

from base64 import b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from io import BytesIO

from fastapi import UploadFile

from aussitot.companies.context import CompanyContext
from aussitot.invoices import issuing
from aussitot.invoices.jobs import InvoiceDeliveryHandler, ReminderHandler
from aussitot.invoices.models import Invoice, PaymentMethod
from aussitot.invoices.reminders import list_reminders
from aussitot.invoices.schemas import CreditNoteCreate, InvoiceCreate, InvoiceSend, PaymentCreate
from aussitot.invoices.service import record_payment, send_invoice
from aussitot.invoices.status import derive_status
from aussitot.messaging.types import Email, Sms
from aussitot.quotes.deliveries import list_deliveries
from aussitot.quotes.deposits import list_quote_invoices
from aussitot.quotes.drafts import create_version
from aussitot.quotes.issuing import get_quote_client, send_quote
from aussitot.quotes.jobs import QuoteDeliveryHandler
from aussitot.quotes.models import DeliveryChannel, Quote, QuoteStatus
from aussitot.quotes.schemas import QuoteSend
from aussitot.quotes.transitions import change_status
from aussitot.signing import link_service
from aussitot.signing.schemas import DeviceSignatureCreate, PaperSignatureCreate
from aussitot.signing.service import record_paper_signature, sign_on_device
from dev.seed.files import draw_sample_signature

SIGNATURE_IMAGE = draw_sample_signature()
# RFC 5737 reserves this address for documentation.
SIGNER_IP_ADDRESS = "203.0.113.24"


class NullSender:
    def send_email(self, email: Email) -> None:
        pass

    def send_sms(self, sms: Sms) -> None:
        pass


@dataclass(frozen=True)
class FixedClock:
    time: datetime

    def get_time(self) -> datetime:
        return self.time


def get_token(quote: Quote) -> str:
    assert quote.sign_link_token is not None, f"quote_id={quote.id} has not been sent"
    return quote.sign_link_token


def get_latest_invoice(context: CompanyContext, quote: Quote) -> Invoice:
    return list_quote_invoices(context.session, quote)[-1]


def deliver_quote(context: CompanyContext, quote: Quote, channel: DeliveryChannel, is_failure: bool = False) -> None:
    send_quote(context, quote.id, QuoteSend(channel=channel, revision=quote.revision))
    handler = QuoteDeliveryHandler(context.settings, NullSender(), NullSender())
    finish_delivery = handler.mark_failed if is_failure else handler.run_job
    finish_delivery(context.session, list_deliveries(context.session, quote)[0].id)


def build_signature(context: CompanyContext, quote: Quote) -> DeviceSignatureCreate:
    return DeviceSignatureCreate(
        signer_name=get_quote_client(context, quote).name,
        image_base64=b64encode(SIGNATURE_IMAGE).decode(),
        revision=quote.revision,
    )


def sign_through_link(context: CompanyContext, quote: Quote) -> None:
    link_service.sign_remotely(context, get_token(quote), build_signature(context, quote), SIGNER_IP_ADDRESS)


def sign_in_app(context: CompanyContext, quote: Quote) -> None:
    sign_on_device(context, quote.id, build_signature(context, quote), SIGNER_IP_ADDRESS)


def sign_on_paper(context: CompanyContext, quote: Quote) -> None:
    body = PaperSignatureCreate(signed_on=context.today, file=UploadFile(BytesIO(SIGNATURE_IMAGE)))
    record_paper_signature(context, quote.id, body)


def email_invoice(context: CompanyContext, quote: Quote) -> None:
    invoice = send_invoice(context, get_latest_invoice(context, quote).id, InvoiceSend())
    InvoiceDeliveryHandler(NullSender()).run_job(context.session, list_deliveries(context.session, invoice)[0].id)


def send_first_reminder(context: CompanyContext, quote: Quote) -> None:
    invoice = get_latest_invoice(context, quote)
    invoice.status = derive_status(invoice, context.today)
    handler = ReminderHandler(FixedClock(context.now), NullSender())
    handler.run_job(context.session, list_reminders(context.session, invoice)[0].id)


def pay_invoice(context: CompanyContext, quote: Quote, method: PaymentMethod) -> None:
    record_payment(context, get_latest_invoice(context, quote).id, PaymentCreate(method=method))


def credit_invoice(context: CompanyContext, quote: Quote, reason: str, amount_ttc: int | None = None) -> None:
    body = CreditNoteCreate(reason=reason, amount_ttc=amount_ttc)
    issuing.create_credit_note(context, get_latest_invoice(context, quote).id, body)


ACTIONS: dict[str, Callable[[CompanyContext, Quote], object]] = {
    "keep_draft": lambda _context, _quote: None,
    "sms_quote": partial(deliver_quote, channel=DeliveryChannel.SMS),
    "email_quote": partial(deliver_quote, channel=DeliveryChannel.EMAIL),
    "fail_delivery": partial(deliver_quote, channel=DeliveryChannel.EMAIL, is_failure=True),
    "view": lambda context, quote: link_service.record_view(context, get_token(quote)),
    "sign_remotely": sign_through_link,
    "sign_on_device": sign_in_app,
    "sign_on_paper": sign_on_paper,
    "refuse": lambda context, quote: link_service.refuse_remotely(context, get_token(quote), "Travaux reportés."),
    "withdraw": lambda context, quote: link_service.withdraw_remotely(context, get_token(quote)),
    "mark_seen": lambda _context, quote: quote.sqlmodel_update({"has_unseen_answer": False}),
    "expire": lambda _context, quote: change_status(quote, QuoteStatus.EXPIRED),
    "create_version": lambda context, quote: create_version(context, quote.id),
    "invoice": lambda context, quote: issuing.create_final_invoice(context, quote.id, InvoiceCreate()),
    "invoice_deposit": lambda context, quote: issuing.create_deposit_invoice(context, quote.id),
    "email_invoice": email_invoice,
    "remind": send_first_reminder,
    "pay_by_transfer": partial(pay_invoice, method=PaymentMethod.TRANSFER),
    "pay_by_cheque": partial(pay_invoice, method=PaymentMethod.CHEQUE),
    "credit_partly": partial(credit_invoice, reason="Geste commercial pour un jour de retard", amount_ttc=15_000),
    "credit_fully": partial(credit_invoice, reason="Intervention reprise sous garantie"),
}

"""The e-mails that carry an invoice, a credit note or a reminder."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session
from stdnum import iban

from aussitot.companies.models import Company
from aussitot.formatting import format_date, format_money
from aussitot.invoices.documents import load_invoice_pdf
from aussitot.invoices.models import Invoice, InvoiceKind, InvoiceStatus
from aussitot.messaging.types import Email
from aussitot.pdf.mentions import LATE_PAYMENT_TERMS
from aussitot.quotes.attachments import load_attachment
from aussitot.quotes.deposits import list_credit_notes, list_quote_invoices
from aussitot.quotes.models import Quote

DOCUMENT_NAMES = {
    InvoiceKind.FINAL: "facture",
    InvoiceKind.DEPOSIT: "facture d’acompte",
    InvoiceKind.CREDIT_NOTE: "avoir",
}


@dataclass(frozen=True)
class EmailText:
    subject_prefix: str
    """Followed by the document's name and number."""
    paragraphs: tuple[str, ...]


ALREADY_PAID_NOTE = "Si votre règlement est déjà parti, merci de ne pas tenir compte de ce message."
FIRST_NOTICE_TEXT = EmailText(
    "Votre",
    ("Voici notre facture, en pièce jointe. Elle est arrivée à échéance : merci de la régler dès que possible.",),
)
REMINDER_TEXTS_BY_LEVEL = {
    1: EmailText(
        "Rappel :",
        (
            "Sauf erreur de notre part, notre facture, jointe à ce message, n’a pas encore été réglée. "
            "Il s’agit sans doute d’un simple oubli.",
        ),
    ),
    2: EmailText(
        "Règlement en retard :",
        (
            "Notre facture, jointe à ce message, reste impayée plus de deux semaines après son échéance. "
            "Nous vous remercions de la régler sous huit jours, ou de nous prévenir en cas de difficulté.",
        ),
    ),
    3: EmailText(
        "Dernier rappel :",
        (
            "Notre facture, jointe à ce message, a maintenant au moins trente jours de retard. "
            "Nous vous demandons de bien vouloir la régler sans délai.",
            "Sans règlement ni réponse de votre part, nous pourrions devoir engager son recouvrement. "
            "Nous restons à votre écoute pour trouver une solution.",
        ),
    ),
}


def get_delivery_text(invoice: Invoice) -> EmailText:
    if invoice.kind is InvoiceKind.CREDIT_NOTE:
        return EmailText("Votre", ("Voici notre avoir, en pièce jointe.", f"Motif : {invoice.credit_reason}"))
    if invoice.status is InvoiceStatus.CANCELLED:
        request = "Elle a été annulée par un avoir : vous n’avez rien à régler."
    elif invoice.status is InvoiceStatus.PAID:
        request = "Elle est déjà réglée. Merci de votre confiance."
    else:
        request = "Vous pouvez la régler par virement. Merci de votre confiance."
    return EmailText("Votre", (f"Voici notre {DOCUMENT_NAMES[invoice.kind]}, en pièce jointe. {request}",))


def get_reminder_text(invoice: Invoice, level: int, *, is_first_notice: bool) -> EmailText:
    text = FIRST_NOTICE_TEXT if is_first_notice else REMINDER_TEXTS_BY_LEVEL[level]
    terms = (LATE_PAYMENT_TERMS,) if invoice.recipient.is_business else ()
    return EmailText(text.subject_prefix, (*text.paragraphs, *terms, ALREADY_PAID_NOTE))


def list_summary_rows(invoice: Invoice) -> list[tuple[str, str]]:
    if invoice.amount_due == 0 or invoice.due_date is None:
        return [("Montant", format_money(abs(invoice.total_ttc)))]
    rows = [
        ("Montant à régler", format_money(invoice.amount_due)),
        ("Avoirs déjà déduits", format_money(invoice.credited_ttc) if invoice.credited_ttc else None),
        ("Échéance", format_date(invoice.due_date)),
        ("IBAN", invoice.issuer.iban and iban.format(invoice.issuer.iban)),
        ("BIC", invoice.issuer.bic),
        ("Référence à indiquer", invoice.number),
    ]
    return [(label, value) for label, value in rows if value]


def build_invoice_email(session: Session, invoice: Invoice, text: EmailText, message_id: UUID, recipient: str) -> Email:
    company = session.get_one(Company, invoice.company_id)
    credit_notes = list_credit_notes(list_quote_invoices(session, session.get_one(Quote, invoice.quote_id)), invoice)
    document_name = DOCUMENT_NAMES[invoice.kind]
    return Email(
        message_id=message_id,
        company_name=company.name,
        reply_to=company.email,
        recipient=recipient,
        subject=f"{text.subject_prefix} {document_name} {invoice.number} – {company.name}",
        heading=f"{document_name.capitalize()} {invoice.number}",
        paragraphs=("Bonjour,", *text.paragraphs),
        summary_rows=tuple(list_summary_rows(invoice)),
        attachments=(
            *(load_invoice_pdf(session, document) for document in (invoice, *credit_notes)),
            *(load_attachment(session, invoice.attachment_ids, document_id) for document_id in invoice.attachment_ids),
        ),
    )

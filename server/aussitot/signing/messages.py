"""The e-mails to the client and the notifications to the owner that follow an answer to a quote."""

from enum import StrEnum, auto
from uuid import uuid5

from sqlmodel import Session

from aussitot.clients.models import Client
from aussitot.clock import to_business_date
from aussitot.companies.models import Company
from aussitot.formatting import format_date, format_date_time, format_money
from aussitot.messaging.types import Attachment, Email, Link
from aussitot.pdf.mentions import get_tax_suffix
from aussitot.pdf.types import PDF_MEDIA_TYPE
from aussitot.pdf.withdrawal_receipt import render_withdrawal_receipt
from aussitot.quotes.deposits import list_quote_invoices
from aussitot.quotes.documents import build_quote_document, load_issued_pdf
from aussitot.quotes.models import Quote
from aussitot.quotes.transitions import create_status_error
from aussitot.signing.withdrawal import find_withdrawal_deadline


class OwnerEvent(StrEnum):
    SIGNED = auto()
    REFUSED = auto()
    WITHDRAWN = auto()
    CLIENT_EMAIL_FAILED = auto()


def describe_event(session: Session, quote: Quote, event: OwnerEvent) -> tuple[str, str]:
    """Return the title and the body of the owner's notification."""
    client_name = session.get_one(Client, quote.client_id).name
    match event:
        case OwnerEvent.SIGNED:
            return "Devis signé", f"{client_name} a signé le devis {quote.number} ({format_money(quote.total_ttc)})."
        case OwnerEvent.REFUSED:
            return "Devis refusé", f"{client_name} a refusé le devis {quote.number}."
        case OwnerEvent.WITHDRAWN:
            advice = (
                " Les relances sont en pause : pensez à faire un avoir." if list_quote_invoices(session, quote) else ""
            )
            return "Rétractation", f"{client_name} a renoncé au devis {quote.number}.{advice}"
        case OwnerEvent.CLIENT_EMAIL_FAILED:
            body = f"{client_name} n’a pas reçu sa confirmation pour le devis {quote.number}. Envoyez-lui le lien."
            return "E-mail non distribué", body


def build_signed_copy_email(session: Session, quote: Quote, recipient: str, sign_url: str) -> Email:
    if quote.signed_at is None:
        raise create_status_error(quote)
    company = session.get_one(Company, quote.company_id)
    paragraphs = ["Bonjour,", "Merci de votre confiance. Votre exemplaire du devis signé est en pièce jointe."]
    if deadline := find_withdrawal_deadline(quote, to_business_date(quote.signed_at)):
        paragraphs.append(f"Vous pouvez vous rétracter jusqu’au {format_date(deadline)}, depuis la page du devis.")
    return Email(
        message_id=uuid5(quote.id, "signed_copy"),
        company_name=company.name,
        reply_to=company.email,
        recipient=recipient,
        subject=f"Votre devis {quote.number} signé – {company.name}",
        heading="Votre devis est signé",
        paragraphs=tuple(paragraphs),
        summary_rows=(
            (f"Total {get_tax_suffix(quote.get_vat_regime(company))}", format_money(quote.total_ttc)),
            ("Devis", f"{quote.number}"),
            ("Signé le", format_date_time(quote.signed_at)),
        ),
        button=Link("Voir le devis signé", sign_url),
        attachments=(load_issued_pdf(session, quote),),
    )


def build_withdrawal_receipt(session: Session, quote: Quote) -> Attachment:
    if quote.withdrawn_at is None:
        raise create_status_error(quote)
    content = render_withdrawal_receipt(build_quote_document(session, quote), quote.withdrawn_at)
    return Attachment(f"Retractation-{quote.number}.pdf", PDF_MEDIA_TYPE, content)


def build_withdrawal_email(session: Session, quote: Quote, recipient: str, sign_url: str) -> Email:
    if quote.withdrawn_at is None:
        raise create_status_error(quote)
    company = session.get_one(Company, quote.company_id)
    return Email(
        message_id=uuid5(quote.id, "withdrawal_receipt"),
        company_name=company.name,
        reply_to=company.email,
        recipient=recipient,
        subject=f"Votre rétractation du devis {quote.number} – {company.name}",
        heading="Rétractation enregistrée",
        paragraphs=(
            "Bonjour,",
            "Nous avons bien reçu votre rétractation. Son accusé de réception est en pièce jointe.",
        ),
        summary_rows=(("Devis", f"{quote.number}"), ("Reçue le", format_date_time(quote.withdrawn_at))),
        button=Link("Voir l’accusé de réception", sign_url),
        attachments=(build_withdrawal_receipt(session, quote),),
    )

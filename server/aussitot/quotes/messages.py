"""The SMS and the e-mail that bring a quote to the client."""

from dataclasses import replace

from sqlmodel import Session

from aussitot.companies.models import Company
from aussitot.formatting import format_date, format_money
from aussitot.messaging.types import Email, Link, Sms
from aussitot.pricing.types import VatRegime
from aussitot.quotes.attachments import load_attachment
from aussitot.quotes.documents import build_quote_document, load_issued_pdf
from aussitot.quotes.models import Delivery, Quote


def build_quote_sms(session: Session, delivery: Delivery, quote: Quote, sign_url: str) -> Sms:
    company = session.get_one(Company, quote.company_id)
    # The fixed words stay within the GSM 03.38 alphabet: one other character would double the number of segments.
    text = f"{company.name} vous envoie le devis {quote.number}. Pour le lire et le signer : {sign_url}"
    return Sms(message_id=delivery.id, recipient=delivery.recipient, text=text)


def build_quote_email(session: Session, delivery: Delivery, quote: Quote, sign_url: str) -> Email:
    company = session.get_one(Company, quote.company_id)
    document = build_quote_document(session, quote)
    certificates = [
        replace(
            load_attachment(session, quote.attachment_ids, attachment_id), url=f"{sign_url}/attachments/{attachment_id}"
        )
        for attachment_id in quote.attachment_ids
    ]
    total_label = "Total TTC" if document.vat_regime is VatRegime.STANDARD else "Total"
    summary_rows = [(total_label, format_money(quote.total_ttc))]
    if quote.title:
        summary_rows.append(("Objet", quote.title))
    summary_rows.append(("Valable jusqu’au", format_date(document.valid_until)))
    return Email(
        message_id=delivery.id,
        company_name=company.name,
        reply_to=company.email,
        recipient=delivery.recipient,
        subject=f"Votre devis {quote.number} – {company.name}",
        heading=f"Devis {quote.number}",
        paragraphs=(
            "Bonjour,",
            "Voici notre devis, en pièce jointe. Vous pouvez le lire et le signer en ligne, sans rien imprimer.",
        ),
        summary_rows=tuple(summary_rows),
        button=Link("Lire et signer le devis", sign_url),
        attachments=(load_issued_pdf(session, quote), *certificates),
    )

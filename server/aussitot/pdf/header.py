"""The top of the first page: company, document type and dates, client and site."""

from reportlab.platypus import Flowable

from aussitot.formatting import format_date, format_phone
from aussitot.pdf import mentions, styles
from aussitot.pdf.elements import (
    create_card,
    create_gap,
    create_image,
    create_labelled_paragraphs,
    create_paragraph,
    create_paragraphs,
    create_table,
)
from aussitot.pdf.types import CreditNoteDocument, Document, InvoiceDocument, QuoteDocument, Recipient

DRAFT_LABEL = "Brouillon"
MAX_LOGO_WIDTH, MAX_LOGO_HEIGHT = 150, 40
REFERENCE_WIDTH = 215


def get_document_type(document: Document) -> str:
    match document:
        case QuoteDocument():
            return "Devis"
        case InvoiceDocument():
            return "Facture d’acompte" if document.is_deposit else "Facture"
        case CreditNoteDocument():
            return "Avoir"


def list_references(document: Document) -> list[str]:
    issue_date = format_date(document.issue_date)
    match document:
        case QuoteDocument():
            validity = f"Valable jusqu’au {format_date(document.valid_until)}"
            return [f"Émis le {issue_date}", validity, mentions.FREE_QUOTE]
        case InvoiceDocument():
            due_date = f"Échéance le {format_date(document.due_date)}"
            return [f"Émise le {issue_date}", due_date, f"Selon le devis {document.quote_number}"]
        case CreditNoteDocument():
            invoice = f"Sur la facture {document.invoice_number}\ndu {format_date(document.invoice_date)}"
            return [f"Émis le {issue_date}", invoice]


def create_issuer_block(document: Document) -> list[Flowable]:
    issuer = document.issuer
    logo = [create_image(document.logo, MAX_LOGO_WIDTH, MAX_LOGO_HEIGHT)] if document.logo else []
    details = [
        issuer.address,
        mentions.join_parts(" · ", issuer.phone and format_phone(issuer.phone), issuer.email),
        mentions.format_incorporation(issuer),
        mentions.format_issuer_identifiers(issuer, document.vat_regime),
    ]
    name = create_paragraph(mentions.format_legal_name(issuer), styles.COMPANY_NAME)
    return [*logo, create_gap(8), name, *create_paragraphs(details, styles.DETAIL)]


def create_reference_block(document: Document) -> list[Flowable]:
    return [
        create_paragraph(get_document_type(document), styles.DOCUMENT_TYPE),
        create_paragraph(f"N° {document.number}" if document.number else DRAFT_LABEL, styles.DOCUMENT_NUMBER),
        *create_paragraphs(list_references(document), styles.RIGHT_DETAIL),
    ]


def create_recipient_block(recipient: Recipient | None) -> list[Flowable]:
    overline = create_paragraph("CLIENT", styles.OVERLINE)
    if recipient is None:
        return [overline, create_paragraph("À renseigner", styles.DETAIL)]
    details = create_paragraphs([recipient.address, mentions.format_recipient_identifiers(recipient)], styles.DETAIL)
    return [overline, create_paragraph(recipient.name, styles.HEADING), *details]


def create_site_block(document: Document) -> list[Flowable]:
    content = [
        *create_paragraphs([document.title], styles.HEADING),
        *create_paragraphs([document.site_address], styles.DETAIL),
        *create_labelled_paragraphs(mentions.list_schedule(document), styles.DETAIL),
    ]
    return [create_paragraph("CHANTIER", styles.OVERLINE), *content] if content else []


def create_header(document: Document) -> list[Flowable]:
    letterhead = [create_issuer_block(document), create_reference_block(document)]
    parties = [create_recipient_block(document.recipient), create_site_block(document)]
    return [
        create_table([letterhead], [styles.CONTENT_WIDTH - REFERENCE_WIDTH, REFERENCE_WIDTH]),
        create_gap(),
        create_card(parties, [styles.CONTENT_WIDTH / 2] * 2),
    ]

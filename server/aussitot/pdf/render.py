"""The one template of quotes, invoices and credit notes."""

from reportlab.platypus import Flowable, KeepTogether

from aussitot.pdf import mentions, styles
from aussitot.pdf.approval_block import create_approval_block
from aussitot.pdf.elements import create_gap, create_labelled_paragraphs
from aussitot.pdf.header import DRAFT_LABEL, create_header, get_document_type
from aussitot.pdf.line_table import create_line_table
from aussitot.pdf.mentions import has_withdrawal_right
from aussitot.pdf.pages import render_pages
from aussitot.pdf.payment_block import create_payment_block
from aussitot.pdf.totals_block import create_totals_block
from aussitot.pdf.types import CreditNoteDocument, Document, InvoiceDocument, QuoteDocument
from aussitot.pdf.withdrawal_form import create_withdrawal_form


def create_terms(document: Document) -> list[Flowable]:
    match document:
        case QuoteDocument():
            rows, blocks = mentions.list_quote_terms(document), [create_approval_block(document)]
        case InvoiceDocument():
            rows, blocks = [], create_payment_block(document)
        case CreditNoteDocument():
            rows, blocks = [("Motif de l’avoir", document.reason)], []
    small_print = create_labelled_paragraphs(mentions.list_closing_mentions(document), styles.SMALL)
    closing = KeepTogether([create_gap(6), *blocks, create_gap(8), *small_print])
    return [*create_labelled_paragraphs(rows, styles.TERMS), closing]


def render_document(document: Document) -> bytes:
    title = f"{get_document_type(document)} {document.number or f'({DRAFT_LABEL.lower()})'}"
    flowables = [
        *create_header(document),
        create_gap(),
        create_line_table(document),
        create_gap(),
        create_totals_block(document),
        create_gap(),
        *create_terms(document),
    ]
    if isinstance(document, QuoteDocument) and has_withdrawal_right(document.recipient, document.is_urgent_repair):
        flowables += create_withdrawal_form(document, title)
    return render_pages(flowables, title, document.issuer.name, watermark=None if document.number else DRAFT_LABEL)

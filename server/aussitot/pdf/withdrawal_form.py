from reportlab.platypus import Flowable, PageBreak

from aussitot.formatting import format_date
from aussitot.pdf import mentions, styles
from aussitot.pdf.elements import ALL_CELLS, create_card, create_gap, create_paragraph, create_paragraphs, create_table
from aussitot.pdf.types import QuoteDocument

FIELD_COMMANDS = [
    ("TOPPADDING", *ALL_CELLS, 14),
    ("BOTTOMPADDING", *ALL_CELLS, 40),
    ("LINEBELOW", *ALL_CELLS, 0.5, styles.FIELD_BORDER_COLOR),
]


def create_withdrawal_form(quote: QuoteDocument, document_title: str) -> list[Flowable]:
    """The form has its own page, so that the client can send it without giving up the quote."""
    contract = [
        create_paragraph(f"{document_title} du {format_date(quote.issue_date)}", styles.HEADING),
        *create_paragraphs([quote.title], styles.DETAIL),
    ]
    fields = [[create_paragraph(label)] for label in mentions.WITHDRAWAL_FORM_FIELDS]
    return [
        PageBreak(),
        create_paragraph("Formulaire de rétractation", styles.PAGE_TITLE),
        create_paragraph(mentions.WITHDRAWAL_FORM_INSTRUCTION, styles.DETAIL),
        create_gap(24),
        create_paragraph(mentions.format_withdrawal_addressee(quote.issuer)),
        create_gap(),
        create_paragraph(mentions.WITHDRAWAL_FORM_DECLARATION),
        create_gap(),
        create_card([contract], [styles.CONTENT_WIDTH]),
        create_table(fields, [styles.CONTENT_WIDTH], FIELD_COMMANDS),
        create_gap(),
        create_paragraph(mentions.WITHDRAWAL_FORM_FOOTNOTE, styles.DETAIL),
    ]

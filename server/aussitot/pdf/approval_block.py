"""A quote's "Bon pour accord" box."""

from reportlab.lib.colors import white
from reportlab.platypus import Flowable

from aussitot.pdf import mentions, styles
from aussitot.pdf.elements import create_card, create_gap, create_paragraph, create_paragraphs
from aussitot.pdf.types import QuoteDocument

FIELD_WIDTH, FIELD_HEIGHT = 165, 96
FIELD_PADDING = 8
FIELD_LABEL_HEIGHT = 18
BOOKMARK_KEY = "signature"


class SignatureField(Flowable):
    """An empty field. It is the document's only outline entry, from which the signed copy reads its position."""

    def wrap(self, _available_width: float, _available_height: float) -> tuple[float, float]:
        return FIELD_WIDTH, FIELD_HEIGHT

    def draw(self) -> None:
        canvas = self.canv
        canvas.setFillColor(white)
        canvas.setStrokeColor(styles.FIELD_BORDER_COLOR)
        canvas.setLineWidth(0.5)
        canvas.roundRect(0, 0, FIELD_WIDTH, FIELD_HEIGHT, radius=4, fill=1)
        canvas.setFont(styles.REGULAR_FONT, styles.SMALL.fontSize)
        canvas.setFillColor(styles.SECONDARY_COLOR)
        canvas.drawString(FIELD_PADDING, FIELD_HEIGHT - FIELD_LABEL_HEIGHT + 5, "Date et signature du client")
        left, bottom = canvas.absolutePosition(0, 0)
        canvas.bookmarkPage(BOOKMARK_KEY, fit="XYZ", left=left, top=bottom + FIELD_HEIGHT)
        canvas.addOutlineEntry(mentions.APPROVAL, BOOKMARK_KEY)


def create_approval_block(quote: QuoteDocument) -> Flowable:
    statements = [
        create_paragraph(mentions.APPROVAL, styles.HEADING),
        create_gap(2),
        *create_paragraphs(mentions.list_approval_statements(quote), styles.SMALL),
    ]
    field_column_width = FIELD_WIDTH + 2 * styles.CARD_PADDING
    column_widths = [styles.CONTENT_WIDTH - field_column_width, field_column_width]
    return create_card([statements, SignatureField()], column_widths)

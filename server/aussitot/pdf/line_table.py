from reportlab.lib.colors import white
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable

from aussitot.formatting import format_money, format_percent, format_quantity
from aussitot.pdf import styles
from aussitot.pdf.elements import create_paragraph, create_paragraphs, create_table, set_padding
from aussitot.pdf.mentions import format_hourly_rate
from aussitot.pdf.types import Document, DocumentLine
from aussitot.pricing.totals import compute_line_total
from aussitot.pricing.types import VatRegime

HEADER_ROW = ((0, 0), (-1, 0))
UNIT_COLUMN_INDEX = 2
TABLE_COMMANDS = [
    *set_padding(styles.CARD_PADDING, 4.5),
    ("BACKGROUND", *HEADER_ROW, styles.BLUE),
    ("TEXTCOLOR", *HEADER_ROW, white),
    ("FONT", *HEADER_ROW, styles.SEMIBOLD_FONT, 8.5, styles.BODY.leading),
    ("FONTNAME", (1, 1), (-1, -1), styles.FIGURES_FONT),
    ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
    ("FONTNAME", (UNIT_COLUMN_INDEX, 1), (UNIT_COLUMN_INDEX, -1), styles.REGULAR_FONT),
    ("ALIGN", (UNIT_COLUMN_INDEX, 0), (UNIT_COLUMN_INDEX, -1), "LEFT"),
    ("LEFTPADDING", (UNIT_COLUMN_INDEX, 0), (UNIT_COLUMN_INDEX, -1), 0),
    ("LINEBELOW", (0, 1), (-1, -1), 0.5, styles.BORDER_COLOR),
]


def list_value_columns(document: Document) -> list[list[str]]:
    """Return the columns that follow the label, each with its heading first."""
    lines = document.lines
    vat_column = ["TVA", *(format_percent(line.vat_rate) for line in lines)]
    return [
        ["Qté", *(format_quantity(line.qty) for line in lines)],
        ["Unité", *(line.unit.value for line in lines)],
        ["Prix unit. HT", *(format_money(line.unit_price_ht) for line in lines)],
        *([vat_column] if document.vat_regime is VatRegime.STANDARD else []),
        ["Total HT", *(format_money(compute_line_total(line)) for line in lines)],
    ]


def measure_column(column: list[str]) -> float:
    """Measure digits as zeros, which are about as wide as tabular figures."""
    texts = {text.translate(str.maketrans("123456789", "0" * 9)) for text in column}
    return (
        max(stringWidth(text, styles.SEMIBOLD_FONT, styles.BODY.fontSize) for text in texts) + 2 * styles.CARD_PADDING
    )


def create_label_cell(document: Document, line: DocumentLine) -> list[Flowable]:
    return [create_paragraph(line.label), *create_paragraphs([format_hourly_rate(document, line)], styles.SMALL)]


def create_line_table(document: Document) -> Flowable:
    """Value columns take the width of their content, and the label takes the rest."""
    label_column = ["Désignation", *(create_label_cell(document, line) for line in document.lines)]
    value_columns = list_value_columns(document)
    value_widths = [measure_column(column) for column in value_columns]
    rows = [list(row) for row in zip(label_column, *value_columns, strict=True)]
    column_widths = [styles.CONTENT_WIDTH - sum(value_widths), *value_widths]
    return create_table(rows, column_widths, TABLE_COMMANDS, header_row_count=1)

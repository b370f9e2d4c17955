import textwrap

from reportlab.lib.colors import white
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, Preformatted

from aussitot.formatting import format_money, format_percent, format_quantity
from aussitot.pdf import styles
from aussitot.pdf.elements import create_paragraphs, create_table, select_row, set_padding, to_printable_text
from aussitot.pdf.mentions import format_hourly_rate
from aussitot.pdf.types import Document, DocumentLine
from aussitot.pricing.totals import compute_line_total
from aussitot.pricing.types import VatRegime

DIGITS_TO_ZERO = str.maketrans("123456789", "0" * 9)
# Further breaks are printed as spaces, which bounds the page count and the rendering time.
MAX_TYPED_LINE_BREAKS = 60
TEXT_LINES_PER_ROW = 8
HEADER_ROW = select_row(0)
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
    texts = {text.translate(DIGITS_TO_ZERO) for text in column}
    text_width = max(stringWidth(text, styles.SEMIBOLD_FONT, styles.BODY.fontSize) for text in texts)
    return text_width + 2 * styles.CARD_PADDING


def wrap_label(label: str, width: float) -> list[str]:
    font_size = styles.BODY.fontSize
    typed_lines = [line.replace("\n", " ") for line in to_printable_text(label).split("\n", MAX_TYPED_LINE_BREAKS)]
    wrapped_lines = []
    for line in simpleSplit("\n".join(typed_lines), styles.REGULAR_FONT, font_size, width):
        is_overlong_word = stringWidth(line, styles.REGULAR_FONT, font_size) > width
        wrapped_lines += textwrap.wrap(line, int(width / font_size)) if is_overlong_word else [line]
    return wrapped_lines or [""]


def create_label_cells(document: Document, line: DocumentLine, width: float) -> list[list[Flowable]]:
    """Return one cell a row: a long label takes several rows, so that a page can break inside it."""
    text_lines = wrap_label(line.label, width)
    cells: list[list[Flowable]] = [
        [Preformatted("\n".join(text_lines[index : index + TEXT_LINES_PER_ROW]), styles.BODY)]
        for index in range(0, len(text_lines), TEXT_LINES_PER_ROW)
    ]
    cells[-1] += create_paragraphs([format_hourly_rate(document, line)], styles.SMALL)
    return cells


def create_line_table(document: Document) -> Flowable:
    """Value columns take the width of their content, and the label takes the rest."""
    value_columns = list_value_columns(document)
    value_widths = [measure_column(column) for column in value_columns]
    label_width = styles.CONTENT_WIDTH - sum(value_widths)
    headings, *value_rows = zip(*value_columns, strict=True)
    rows: list[list[object]] = [["Désignation", *headings]]
    commands = list(TABLE_COMMANDS)
    for line, values in zip(document.lines, value_rows, strict=True):
        first_cell, *continuation_cells = create_label_cells(document, line, label_width - 2 * styles.CARD_PADDING)
        rows.append([first_cell, *values])
        for cell in continuation_cells:
            commands += [("BOTTOMPADDING", *select_row(len(rows) - 1), 0), ("TOPPADDING", *select_row(len(rows)), 0)]
            rows.append([cell, *[""] * len(values)])
        commands.append(("LINEBELOW", *select_row(len(rows) - 1), 0.5, styles.BORDER_COLOR))
    return create_table(rows, [label_width, *value_widths], commands, has_header=True)

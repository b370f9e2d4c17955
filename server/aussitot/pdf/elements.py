"""Building blocks of a page. They take plain text and escape it, since `Paragraph` parses markup."""

import unicodedata
from collections.abc import Iterable, Sequence
from functools import lru_cache
from html import escape
from io import BytesIO
from typing import Any

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Image, Paragraph, Spacer, Table

from aussitot.pdf import styles

TableCommand = tuple[Any, ...]
ALL_CELLS = ((0, 0), (-1, -1))
# Control characters, joiners and variation selectors have no shape of their own.
INVISIBLE_CATEGORIES = {"Cc", "Cf"}
EMOJI_VARIATION_SELECTOR = "\N{VARIATION SELECTOR-16}"
LINE_BREAK_TAG = "<br/>"
MISSING_GLYPH = "\N{WHITE SQUARE}"


@lru_cache(maxsize=1_024)
def to_printable_character(character: str) -> str:
    if character == EMOJI_VARIATION_SELECTOR or unicodedata.category(character) in INVISIBLE_CATEGORIES:
        return ""
    return character if ord(character) in styles.SUPPORTED_CODE_POINTS else MISSING_GLYPH


def to_printable_text(text: str) -> str:
    # reportlab does not position combining accents, so they are composed first.
    lines = unicodedata.normalize("NFC", text).expandtabs(1).splitlines()
    return "\n".join("".join(map(to_printable_character, line)) for line in lines)


def escape_text(text: str) -> str:
    return escape(to_printable_text(text), quote=False).replace("\n", LINE_BREAK_TAG)


def create_paragraph(text: str, style: ParagraphStyle = styles.BODY) -> Flowable:
    return Paragraph(escape_text(text), style)


def create_paragraphs(texts: Iterable[str | None], style: ParagraphStyle) -> list[Flowable]:
    """Skip the empty texts."""
    return [create_paragraph(text, style) for text in texts if text]


def create_labelled_paragraphs(rows: Iterable[tuple[str, str]], style: ParagraphStyle) -> list[Flowable]:
    """Skip the rows whose text is empty. Each line is a paragraph: splitting a long one takes quadratic time."""
    markups = [
        f'<font name="{styles.SEMIBOLD_FONT}">{escape_text(label)}&nbsp;:</font> {escape_text(text)}'
        for label, text in rows
        if text
    ]
    return [Paragraph(line, style) for markup in markups for line in markup.split(LINE_BREAK_TAG)]


def create_gap(height: float = styles.GAP) -> Flowable:
    return Spacer(0, height)


def create_image(content: bytes, max_width: float, max_height: float) -> Flowable:
    return Image(BytesIO(content), max_width, max_height, kind="proportional", hAlign="LEFT")


def select_row(row_index: int) -> tuple[tuple[int, int], tuple[int, int]]:
    return (0, row_index), (-1, row_index)


def set_padding(horizontal: float, vertical: float) -> list[TableCommand]:
    return [
        ("LEFTPADDING", *ALL_CELLS, horizontal),
        ("RIGHTPADDING", *ALL_CELLS, horizontal),
        ("TOPPADDING", *ALL_CELLS, vertical),
        ("BOTTOMPADDING", *ALL_CELLS, vertical),
    ]


def create_table(
    rows: Sequence[list[Any]],
    column_widths: Sequence[float],
    commands: Iterable[TableCommand] = (),
    has_header: bool = False,
) -> Flowable:
    """A cell is a string, printed as it is on one line, or flowables."""
    base_commands = [
        ("FONT", *ALL_CELLS, styles.REGULAR_FONT, styles.BODY.fontSize, styles.BODY.leading),
        ("TEXTCOLOR", *ALL_CELLS, styles.TEXT_COLOR),
        ("VALIGN", *ALL_CELLS, "TOP"),
        *set_padding(0, 0),
    ]
    style = [*base_commands, *commands]
    # Splitting inside a row makes reportlab repeat the header in the middle of a page.
    return Table(rows, column_widths, style=style, repeatRows=int(has_header), splitInRow=int(not has_header))


def create_card(cells: list[Any], column_widths: Sequence[float]) -> Flowable:
    commands = [
        ("BACKGROUND", *ALL_CELLS, styles.FILL_COLOR),
        ("ROUNDEDCORNERS", [styles.CORNER_RADIUS] * 4),
        *set_padding(styles.CARD_PADDING, styles.CARD_PADDING),
    ]
    return create_table([cells], column_widths, commands)

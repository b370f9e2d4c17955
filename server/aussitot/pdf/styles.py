"""Page geometry, colours, fonts and text styles. Lengths are in points."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 40
BOTTOM_MARGIN = 50
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - MARGIN - BOTTOM_MARGIN
GAP = 12
CARD_PADDING = 10
CORNER_RADIUS = 6

BLUE = HexColor("#2563EB")
TEXT_COLOR = HexColor("#0F172A")
SECONDARY_COLOR = HexColor("#5B6B82")
BORDER_COLOR = HexColor("#E2E8F0")
FIELD_BORDER_COLOR = HexColor("#94A3B8")
FILL_COLOR = HexColor("#F1F5F9")

REGULAR_FONT = "Inter-Regular"
SEMIBOLD_FONT = "Inter-SemiBold"
FIGURES_FONT = "InterFigures-Regular"
SEMIBOLD_FIGURES_FONT = "InterFigures-SemiBold"
FONTS = {
    name: TTFont(name, Path(__file__).parent / "fonts" / f"{name}.ttf")
    for name in (REGULAR_FONT, SEMIBOLD_FONT, FIGURES_FONT, SEMIBOLD_FIGURES_FONT)
}
SUPPORTED_CODE_POINTS = frozenset(FONTS[REGULAR_FONT].face.charToGlyph)
for font in FONTS.values():
    registerFont(font)

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12, textColor=TEXT_COLOR)
DETAIL = ParagraphStyle("detail", BODY, fontSize=8.5, textColor=SECONDARY_COLOR)
RIGHT_DETAIL = ParagraphStyle("right_detail", DETAIL, alignment=TA_RIGHT)
TERMS = ParagraphStyle("terms", BODY, fontSize=8, leading=11, spaceAfter=3)
SMALL = ParagraphStyle("small", DETAIL, fontSize=7.5, leading=10, spaceAfter=2)
BANK_DETAIL = ParagraphStyle("bank_detail", BODY, leading=14)
OVERLINE = ParagraphStyle("overline", SMALL, fontName=SEMIBOLD_FONT, fontSize=7, textColor=BLUE)
HEADING = ParagraphStyle("heading", BODY, fontName=SEMIBOLD_FONT, fontSize=11, leading=15, spaceAfter=1)
COMPANY_NAME = ParagraphStyle("company_name", HEADING, fontSize=14, leading=18, spaceAfter=3)
PAGE_TITLE = ParagraphStyle("page_title", HEADING, fontSize=22, leading=28, textColor=BLUE)
DOCUMENT_TYPE = ParagraphStyle("document_type", PAGE_TITLE, alignment=TA_RIGHT)
DOCUMENT_NUMBER = ParagraphStyle("document_number", HEADING, alignment=TA_RIGHT, spaceAfter=4)

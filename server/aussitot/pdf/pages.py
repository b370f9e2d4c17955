"""Lays flowables out on A4 pages that share a footer."""

from io import BytesIO
from threading import Lock

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from aussitot.pdf import styles

FOOTER_BASELINE = 26
FOOTER_RULE_HEIGHT = 40
PAGE_NUMBER_FORM_PREFIX = "PageNumber"

# ASCII85 makes every stream a quarter larger, and pypdf cannot rewrite a stream that uses it.
rl_config.useA85 = 0
# A registered font has one read cursor, which embedding moves.
font_embedding_lock = Lock()


class NumberedCanvas(Canvas):
    """Prints "Page n/N" through one form a page, defined once N is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"{PAGE_NUMBER_FORM_PREFIX}{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"{PAGE_NUMBER_FORM_PREFIX}{page_number}")
            set_footer_font(self)
            self.drawRightString(styles.PAGE_WIDTH - styles.MARGIN, FOOTER_BASELINE, f"Page {page_number}/{page_count}")
            self.endForm()
        with font_embedding_lock:
            super().save()


def set_footer_font(canvas: Canvas) -> None:
    canvas.setFont(styles.REGULAR_FONT, styles.SMALL.fontSize)
    canvas.setFillColor(styles.SECONDARY_COLOR)


def draw_footer(canvas: Canvas, title: str) -> None:
    set_footer_font(canvas)
    canvas.drawString(styles.MARGIN, FOOTER_BASELINE, title)
    canvas.setStrokeColor(styles.BORDER_COLOR)
    canvas.setLineWidth(0.5)
    canvas.line(styles.MARGIN, FOOTER_RULE_HEIGHT, styles.PAGE_WIDTH - styles.MARGIN, FOOTER_RULE_HEIGHT)


def draw_watermark(canvas: Canvas, text: str) -> None:
    canvas.saveState()
    canvas.translate(styles.PAGE_WIDTH / 2, styles.PAGE_HEIGHT / 2)
    canvas.rotate(35)
    canvas.setFont(styles.SEMIBOLD_FONT, 110)
    canvas.setFillColor(styles.SECONDARY_COLOR, alpha=0.09)
    canvas.drawCentredString(0, -30, text)
    canvas.restoreState()


def render_pages(flowables: list[Flowable], title: str, author: str = "", watermark: str | None = None) -> bytes:
    """The same input gives the same bytes."""

    def decorate_page(canvas: Canvas, _template: BaseDocTemplate) -> None:
        draw_footer(canvas, title)
        if watermark:
            draw_watermark(canvas, watermark)

    output = BytesIO()
    frame = Frame(styles.MARGIN, styles.BOTTOM_MARGIN, styles.CONTENT_WIDTH, styles.CONTENT_HEIGHT, 0, 0, 0, 0)
    template = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=decorate_page)],
        title=title,
        author=author,
        subject="",
        creator="Aussitôt",
        lang="fr-FR",
        initialFontName=styles.REGULAR_FONT,
        invariant=1,
    )
    template.build(flowables, canvasmaker=NumberedCanvas)
    return output.getvalue()

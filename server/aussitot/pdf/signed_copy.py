"""The signed copy of a quote: the issued pages, which are not rendered again, plus the signature and its evidence."""

from dataclasses import dataclass
from io import BytesIO
from typing import Any

from pypdf import PageObject, PdfReader, PdfWriter
from reportlab.lib.pagesizes import A4
from reportlab.platypus import Flowable, Frame, KeepInFrame

from aussitot.pdf import styles
from aussitot.pdf.approval_block import FIELD_HEIGHT, FIELD_LABEL_HEIGHT, FIELD_PADDING, FIELD_WIDTH
from aussitot.pdf.elements import ALL_CELLS, create_gap, create_image, create_paragraph, create_table, set_padding
from aussitot.pdf.pages import PAGE_NUMBER_FORM_PREFIX, NumberedCanvas, render_pages

EVIDENCE_LABEL_WIDTH = 155
STAMP_WIDTH = FIELD_WIDTH - 2 * FIELD_PADDING
STAMP_HEIGHT = FIELD_HEIGHT - FIELD_LABEL_HEIGHT - FIELD_PADDING / 2
STAMP_DRAWING_HEIGHT = 48
MAX_DRAWING_SIZE = (260, 110)
MAX_PHOTO_SIZE = (styles.CONTENT_WIDTH, 470)


@dataclass(frozen=True, kw_only=True)
class SignatureEvidence:
    image: bytes
    is_paper_photo: bool
    """True if `image` shows the signed paper, false if it is a drawn signature."""
    caption: str
    """Printed in the "Bon pour accord" box."""
    rows: list[tuple[str, str]]
    """Labels and values of the evidence page."""


def create_evidence_page(evidence: SignatureEvidence, title: str) -> list[Flowable]:
    rows = [[create_paragraph(label, styles.DETAIL), create_paragraph(value)] for label, value in evidence.rows]
    commands = [*set_padding(0, 7), ("LINEBELOW", *ALL_CELLS, 0.5, styles.BORDER_COLOR)]
    return [
        create_paragraph("Preuve de signature", styles.PAGE_TITLE),
        create_paragraph(title, styles.HEADING),
        create_gap(),
        create_table(rows, [EVIDENCE_LABEL_WIDTH, styles.CONTENT_WIDTH - EVIDENCE_LABEL_WIDTH], commands),
        create_gap(),
        create_paragraph("Exemplaire signé" if evidence.is_paper_photo else "Signature", styles.DETAIL),
        create_gap(6),
        create_image(evidence.image, *(MAX_PHOTO_SIZE if evidence.is_paper_photo else MAX_DRAWING_SIZE)),
    ]


def create_stamp(evidence: SignatureEvidence) -> Flowable:
    drawing = [] if evidence.is_paper_photo else [create_image(evidence.image, STAMP_WIDTH, STAMP_DRAWING_HEIGHT)]
    content = [*drawing, create_gap(3), create_paragraph(evidence.caption, styles.TERMS)]
    return KeepInFrame(STAMP_WIDTH, STAMP_HEIGHT, content, mode="shrink")


def render_overlay(issued_pdf: PdfReader, evidence: SignatureEvidence, page_count: int) -> PdfReader:
    """Return transparent pages that carry the new page numbers and the content of the signature field."""
    field: Any = issued_pdf.outline[0]
    field_page_index = issued_pdf.get_destination_page_number(field)
    stamp_left = float(field.left) + FIELD_PADDING
    stamp_bottom = float(field.top) - FIELD_LABEL_HEIGHT - STAMP_HEIGHT
    frame = Frame(stamp_left, stamp_bottom, STAMP_WIDTH, STAMP_HEIGHT, 0, 0, 0, 0)
    output = BytesIO()
    canvas = NumberedCanvas(output, A4, invariant=1, initialFontName=styles.REGULAR_FONT)
    for page_index in range(page_count):
        if page_index == field_page_index:
            frame.add(create_stamp(evidence), canvas)
        canvas.showPage()
    canvas.save()
    return PdfReader(output)


def erase_page_number(page: PageObject) -> None:
    resources: Any = page["/Resources"]
    for name, form in resources["/XObject"].items():
        if PAGE_NUMBER_FORM_PREFIX in name:
            form.get_object().set_data(b"")


def render_signed_copy(issued_content: bytes, title: str, evidence: SignatureEvidence) -> bytes:
    issued_pdf = PdfReader(BytesIO(issued_content))
    writer = PdfWriter(clone_from=issued_pdf)
    writer.append(BytesIO(render_pages(create_evidence_page(evidence, title), title)))
    overlay = render_overlay(issued_pdf, evidence, len(writer.pages))
    for page, overlay_page in zip(writer.pages, overlay.pages, strict=True):
        erase_page_number(page)
        page.merge_page(overlay_page)
        page.compress_content_streams()
    output = BytesIO()
    writer.write(output)
    return output.getvalue()

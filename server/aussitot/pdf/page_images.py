"""Pages as images, for the phone browsers that show no inline PDF."""

from contextlib import closing
from io import BytesIO
from threading import Lock

from pypdfium2 import PdfDocument

PAGE_IMAGE_MEDIA_TYPE = "image/webp"
PIXELS_PER_POINT = 2

# PDFium is not thread-safe, so each of its objects is created and closed under this lock.
pdfium_lock = Lock()


def count_pages(pdf_content: bytes) -> int:
    with pdfium_lock, PdfDocument(pdf_content) as pdf:
        return len(pdf)


def render_page_image(pdf_content: bytes, page_index: int) -> bytes:
    with pdfium_lock, PdfDocument(pdf_content) as pdf, closing(pdf[page_index].render(PIXELS_PER_POINT)) as bitmap:
        image = bitmap.to_pil().copy()
    output = BytesIO()
    image.save(output, "WEBP", lossless=True)
    return output.getvalue()

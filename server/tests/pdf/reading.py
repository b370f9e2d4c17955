from io import BytesIO

from pypdf import PdfReader


def read_pages(content):
    """Return the text of each page, with each run of whitespace as one space."""
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]


def read_text(content):
    return " ".join(read_pages(content))

import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from io import BytesIO
from itertools import combinations

import pytest
from pypdf import PdfReader
from pypdfium2 import PdfDocument

from aussitot.pdf.render import render_document
from aussitot.pdf.signed_copy import SignatureEvidence, render_signed_copy
from tests.factories.documents import CONSUMER, ISSUER, build_document_line, build_quote_document
from tests.factories.signatures import draw_signature
from tests.pdf.reading import read_pages, read_text

STEP_LABELS = [f"Étape {number}." for number in range(1, 46)]


def render_label(label):
    return render_document(build_quote_document(lines=(build_document_line(label),)))


def render_long_quote():
    lines = [build_document_line(f"Poste {number}.") for number in range(1, 200)]
    lines.insert(14, build_document_line("\n".join(STEP_LABELS)))
    return render_document(build_quote_document(lines=tuple(lines)))


def sign_pdf(content, caption="Signé par Claire"):
    evidence = SignatureEvidence(image=draw_signature(), is_paper_photo=False, caption=caption, rows=[("Nom", caption)])
    return render_signed_copy(content, "Devis D-2027-0012", evidence)


def count_text_overlaps(content):
    overlap_count = 0
    with PdfDocument(content) as pdf:
        for page in pdf:
            text_page = page.get_textpage()
            boxes = [text_page.get_rect(index) for index in range(text_page.count_rects())]
            overlap_count += sum(
                min(first[2], second[2]) - max(first[0], second[0]) > 1
                and min(first[3], second[3]) - max(first[1], second[1]) > 1
                for first, second in combinations(boxes, 2)
            )
    return overlap_count


@pytest.mark.parametrize("text", ["Main-d’œuvre Ø 16, 12 m²", "Ștefan", "<b>A & B</b>", "&amp; <img src='x'/>"])
def test_label_and_title_are_printed_as_typed(text):
    quote = build_quote_document(title=text, lines=(build_document_line(text),))

    assert read_pages(render_document(quote))[0].count(text) == 2


def test_missing_glyph_is_printed_as_a_square():
    assert "Pose □ soignée" in read_text(render_label("Pose 👍 soignée"))


def test_combining_accent_is_composed():
    assert "Dépose" in read_text(render_label("De\u0301pose"))


def test_concurrent_renders_give_the_same_bytes():
    with ThreadPoolExecutor(4) as executor:
        contents = set(executor.map(render_document, [build_quote_document()] * 8))

    assert len(contents) == 1


def test_long_signed_quote_keeps_every_line():
    text = read_text(sign_pdf(render_long_quote()))

    assert re.findall(r"Étape \d+\.", text) == STEP_LABELS
    assert len(set(re.findall(r"Poste \d+\.", text))) == 199


def test_long_signed_quote_has_no_overlap():
    assert count_text_overlaps(sign_pdf(render_long_quote())) == 0


def test_table_header_is_printed_once_on_each_page_of_lines():
    pages = read_pages(render_long_quote())

    assert {page.count("Désignation") for page in pages if "Poste" in page} == {1}


def test_signed_copy_numbers_every_page_out_of_the_new_total():
    issued_content = render_long_quote()
    page_count = len(read_pages(issued_content)) + 1

    pages = read_pages(sign_pdf(issued_content))

    expected = [[f"Page {number}/{page_count}"] for number in range(1, page_count + 1)]
    assert [re.findall(r"Page \d+/\d+", page) for page in pages if "D-2027-0012" in page] == expected


def test_signature_is_stamped_on_the_page_of_the_approval_box():
    reader = PdfReader(BytesIO(sign_pdf(render_long_quote())))

    [page] = [page for page in reader.pages if "Bon pour accord" in page.extract_text()]
    assert "Signé par Claire" in page.extract_text()
    assert len(page.images) == 1


@pytest.mark.parametrize("pattern", ["W", "a\n", "mot "])
def test_longest_inputs_fit_without_overlap(pattern):
    def repeat_pattern(length):
        return (pattern * length)[:length]

    quote = build_quote_document(
        issuer=replace(ISSUER, name=repeat_pattern(200), address=repeat_pattern(500)),
        recipient=replace(CONSUMER, name=repeat_pattern(200), address=repeat_pattern(500)),
        lines=(build_document_line(repeat_pattern(2_000), qty="83.333", unit_price_ht=999_999_999),),
        title=repeat_pattern(500),
        site_address=repeat_pattern(500),
        conditions=repeat_pattern(10_000),
    )

    content = sign_pdf(render_document(quote), caption=" ".join(repeat_pattern(200).split()))

    assert count_text_overlaps(content) == 0


def test_draft_without_client_or_line_is_rendered():
    text = read_text(render_document(build_quote_document(number=None, recipient=None, lines=())))

    assert "Brouillon" in text
    assert "N°" not in text

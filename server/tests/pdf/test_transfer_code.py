import shutil
import subprocess
from dataclasses import replace
from io import BytesIO

import pytest
from PIL import Image

from aussitot.pdf.page_images import render_page_image
from aussitot.pdf.render import render_document
from tests.factories.documents import ISSUER, build_invoice_document


@pytest.mark.skipif(shutil.which("zbarimg") is None, reason="zbarimg is not installed")
@pytest.mark.parametrize("company_name", ["Atelier Rousseau", "Électricité Lebœuf " * 5])
def test_independent_reader_decodes_the_transfer(tmp_path, company_name):
    content = render_document(build_invoice_document(issuer=replace(ISSUER, name=company_name)))
    image_path = tmp_path / "page.png"
    Image.open(BytesIO(render_page_image(content, page_index=0))).save(image_path)

    payload = subprocess.check_output(["zbarimg", "--quiet", "--nodbus", "--raw", "--oneshot", "-Sbinary", image_path])

    expected = [
        "BCD",
        "002",
        "1",
        "SCT",
        ISSUER.bic,
        company_name[:70],
        ISSUER.iban,
        "EUR594.00",
        "",
        "",
        "F-2027-0004",
    ]
    assert payload.decode().split("\n") == expected

from io import BytesIO

import pytest
from PIL import Image
from sqlmodel import Session, select

from aussitot.files.models import StoredFile
from tests.factories.companies import build_blank_pdf, build_image, upload_logo


def download_logo(api_client):
    return Image.open(BytesIO(api_client.get("/company/logo").content))


def test_large_logo_is_downscaled(api_client):
    upload_logo(api_client, build_image(size=(3000, 1500)))

    assert download_logo(api_client).size == (600, 300)


def test_transparent_background_becomes_white(api_client):
    upload_logo(api_client, build_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert download_logo(api_client).getpixel((0, 0)) == (255, 255, 255)


def test_replaced_logo_leaves_no_file(api_client, engine):
    upload_logo(api_client, build_image())

    company = upload_logo(api_client, build_image("WEBP")).json()

    with Session(engine) as session:
        assert str(session.exec(select(StoredFile.id)).one()) == company["logoFileId"]


def test_deleted_logo_returns_404(api_client):
    upload_logo(api_client, build_image())

    api_client.delete("/company/logo")

    assert api_client.get("/company/logo").status_code == 404


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(build_blank_pdf(), "unsupported_file", id="pdf"),
        pytest.param(build_image("JPEG", size=(400, 400))[:1000], "unsupported_file", id="truncated"),
        pytest.param(bytes(5_000_001), "file_too_large", id="oversized"),
        pytest.param(build_image(size=(8000, 7000), mode="1", color=0), "image_too_large", id="56-megapixels"),
    ],
)
def test_invalid_logo_is_refused(api_client, content, expected_code):
    response = upload_logo(api_client, content)

    assert response.json()["code"] == expected_code


def test_refused_upload_keeps_the_logo(api_client):
    upload_logo(api_client, build_image(size=(40, 20)))

    upload_logo(api_client, b"not an image")

    assert download_logo(api_client).size == (40, 20)

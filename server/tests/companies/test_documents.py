from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories.companies import build_blank_pdf, build_image, upload_document


def download_document(api_client, document):
    return api_client.get(f"/compliance-documents/{document['id']}/file")


def test_uploaded_document_is_listed_with_its_metadata(api_client):
    metadata = {"type": "decennale", "expiresAt": "2027-12-31", "insurerName": "Mutuelle Exemple"}

    upload_document(api_client, **metadata)

    [document] = api_client.get("/compliance-documents").json()
    assert document.items() >= (metadata | {"fileName": "Attestation-decennale.pdf"}).items()


def test_type_is_read_from_the_content(api_client):
    files = {"file": ("kbis.pdf", build_image(), "application/pdf")}

    document = api_client.post("/compliance-documents", data={"type": "kbis"}, files=files).json()

    assert (document["mediaType"], document["fileName"]) == ("image/jpeg", "Extrait-Kbis.jpg")


def test_photo_is_stored_upright_without_its_metadata(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    document = upload_document(api_client, build_image("JPEG", size=(40, 20), exif=exif)).json()

    image = Image.open(BytesIO(download_document(api_client, document).content))
    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_pdf_protected_only_against_editing_is_accepted(api_client):
    response = upload_document(api_client, build_blank_pdf(password=""))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "unsupported_file", id="empty"),
        pytest.param(b"<html></html>", "unsupported_file", id="html"),
        pytest.param(build_blank_pdf()[:100], "unsupported_file", id="truncated"),
        pytest.param(build_blank_pdf(password="secret"), "unsupported_file", id="password"),
        pytest.param(bytes(10_000_001), "file_too_large", id="oversized"),
    ],
)
def test_invalid_file_is_refused(api_client, content, expected_code):
    response = upload_document(api_client, content)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(("expires_at", "expected"), [("2027-01-10", True), ("2027-01-11", False), ("", False)])
def test_document_is_expired_after_its_last_day(api_client, expires_at, expected):
    response = upload_document(api_client, expiresAt=expires_at)

    assert response.json()["isExpired"] is expected


def test_metadata_is_edited_without_a_new_upload(api_client):
    document = upload_document(api_client, insurerName="Mutuelle Exemple").json()

    api_client.patch(f"/compliance-documents/{document['id']}", json={"policyNumber": "P-42"})

    assert api_client.get("/compliance-documents").json() == [document | {"policyNumber": "P-42"}]


def test_upload_replaces_only_the_document_of_its_type(api_client):
    upload_document(api_client, type="decennale")
    kbis = upload_document(api_client, type="kbis").json()

    decennale = upload_document(api_client, type="decennale").json()

    assert api_client.get("/compliance-documents").json() == [decennale, kbis]


def test_replaced_document_stays_readable(api_client):
    content = build_blank_pdf()
    document = upload_document(api_client, content).json()

    upload_document(api_client, build_image())

    assert download_document(api_client, document).content == content


def test_replaced_document_cannot_be_edited(api_client):
    document = upload_document(api_client).json()
    upload_document(api_client)

    response = api_client.patch(f"/compliance-documents/{document['id']}", json={"policyNumber": "P-42"})

    assert response.status_code == 404


def test_removed_document_is_archived(api_client):
    document = upload_document(api_client).json()

    api_client.delete(f"/compliance-documents/{document['id']}")

    assert api_client.get("/compliance-documents").json() == []
    assert download_document(api_client, document).status_code == 200

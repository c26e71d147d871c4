import pytest
from pydantic import HttpUrl

from classmark.media.content import MAX_IMAGE_SIZE_BYTES, MAX_PDF_SIZE_BYTES
from tests.support.api import create_id
from tests.support.media import JPEG, PDF, PNG, WEBP, create_media, upload
from tests.support.stub_server import StubResponse, run_stub_server

pytestmark = pytest.mark.usefixtures("storage")


@pytest.fixture
def failing_store_url():
    with run_stub_server(lambda _path, _headers: StubResponse(status=503)) as url:
        yield HttpUrl(url)


def test_uploaded_file_is_served_at_the_returned_url(admin):
    media = create_media(admin, kind="label_sheet")

    assert admin.get(media["url"]).content == PDF


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (PDF, ("application/pdf", "document", "Scan.pdf")),
        (PNG, ("image/png", "cover", "Scan.png")),
        (JPEG, ("image/jpeg", "cover", "Scan.jpg")),
        (WEBP, ("image/webp", "cover", "Scan.webp")),
    ],
)
def test_type_comes_from_the_content(admin, content, expected):
    media = create_media(admin, content, name="Scan.pdf")

    assert (media["mimeType"], media["kind"], media["fileName"]) == expected


@pytest.mark.parametrize(
    ("content", "kind"),
    [
        (b"<html><body>Labels</body></html>", "label_sheet"),
        (b'<svg xmlns="http://www.w3.org/2000/svg"/>', "cover"),
        (b"", "cover"),
        (PDF, "cover"),
        (PNG, "plan_export"),
    ],
)
def test_content_of_another_type_is_rejected(admin, content, kind):
    response = upload(admin, content, kind=kind)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media_type")


@pytest.mark.parametrize(
    ("header", "size_bytes"),
    [(PNG, MAX_IMAGE_SIZE_BYTES + 1), (PDF, MAX_PDF_SIZE_BYTES + 1), (PDF, MAX_PDF_SIZE_BYTES * 2)],
)
def test_file_past_the_size_limit_is_rejected(admin, header, size_bytes):
    response = upload(admin, header.ljust(size_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_pdf_at_the_size_limit_is_stored(admin):
    assert create_media(admin, PDF.ljust(MAX_PDF_SIZE_BYTES))["sizeBytes"] == MAX_PDF_SIZE_BYTES


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Plans été 4B.PDF", "Plans été 4B.pdf"),
        ("../plans\\week.pdf", "week.pdf"),
        ("two\r\nlines", "twolines.pdf"),
        ("..", "file.pdf"),
        ("書" * 200, "書" * 66 + ".pdf"),
    ],
)
def test_file_name_is_safe_to_save_on_a_device(admin, file_name, expected):
    assert create_media(admin, fileName=file_name)["fileName"] == expected


def test_repeated_upload_is_stored_once(admin):
    media_id = create_id()
    first = create_media(admin, id=media_id)

    create_media(admin, PDF + b"changed", id=media_id)

    assert admin.get("/media").json()["items"] == [first]
    assert admin.get(first["url"]).content == PDF


def test_id_of_another_users_file_is_rejected(admin, teacher):
    media = create_media(admin)

    assert upload(teacher, id=media["id"]).status_code == 409


def test_upload_reports_a_store_that_is_not_set(admin, settings, monkeypatch):
    monkeypatch.setattr(settings, "s3_bucket", None)

    response = upload(admin)

    assert (response.status_code, response.json()["code"]) == (503, "storage_not_configured")


def test_upload_reports_a_failing_store(admin, settings, monkeypatch, failing_store_url):
    monkeypatch.setattr(settings, "s3_endpoint_url", failing_store_url)

    response = upload(admin)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert admin.get("/media").json()["items"] == []


def test_upload_succeeds_when_repeated_after_an_outage(admin, settings, failing_store_url):
    media_id = create_id()
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(settings, "s3_endpoint_url", failing_store_url)
        upload(admin, id=media_id)

    media = create_media(admin, id=media_id)

    assert admin.get(media["url"]).content == PDF

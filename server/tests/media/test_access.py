import pytest

from tests.support.media import BUCKET, PDF, PNG, create_media

pytestmark = pytest.mark.usefixtures("storage")


def list_file_names(user, **params):
    return [item["fileName"] for item in user.get("/media", **params).json()["items"]]


@pytest.mark.parametrize(
    ("kind", "content", "expected_status"),
    [
        ("cover", PNG, 200),
        ("label_sheet", PDF, 200),
        ("plan_export", PDF, 404),
        ("timetable", PDF, 404),
        ("document", PDF, 404),
    ],
)
def test_colleague_reads_only_covers_and_label_sheets(
    admin, teacher, kind, content, expected_status
):
    media = create_media(teacher, content, kind=kind)

    assert admin.get(media["url"]).status_code == expected_status


def test_another_school_cannot_read_a_cover(admin, outsider):
    media = create_media(admin, PNG)

    assert outsider.get(media["url"]).status_code == 404


def test_download_needs_a_session(client, admin):
    media = create_media(admin, PNG)

    assert client.get(media["url"]).status_code == 401


def test_download_cannot_run_as_a_page(admin):
    media = create_media(admin, fileName='Zoë "4B".pdf')

    headers = admin.get(media["url"]).headers

    assert headers["content-type"] == "application/pdf"
    assert headers["content-disposition"] == "attachment; filename*=UTF-8''Zo%C3%AB%20%224B%22.pdf"
    assert headers["x-content-type-options"] == "nosniff"
    assert "sandbox" in headers["content-security-policy"]


def test_file_that_the_store_lost_is_not_found(admin, storage):
    media = create_media(admin)
    storage.delete_object(Bucket=BUCKET, Key=media["id"])

    assert admin.get(media["url"]).status_code == 404


def test_list_has_the_readable_pdfs_newest_first(admin, teacher):
    create_media(admin, kind="timetable", name="Own week.pdf")
    create_media(teacher, kind="label_sheet", name="Shared labels.pdf")
    create_media(teacher, kind="plan_export", name="Private plans.pdf")
    create_media(admin, PNG)

    assert list_file_names(admin) == ["Shared labels.pdf", "Own week.pdf"]


def test_list_continues_at_its_cursor(admin):
    for name in ("1.pdf", "2.pdf", "3.pdf"):
        create_media(admin, name=name)

    cursor = admin.get("/media", limit=2).json()["nextCursor"]

    assert list_file_names(admin, cursor=cursor) == ["1.pdf"]


def test_pdf_is_not_compressed_again(admin):
    media = create_media(admin, PDF.ljust(10_000))

    assert admin.get(media["url"]).headers["content-length"] == "10000"

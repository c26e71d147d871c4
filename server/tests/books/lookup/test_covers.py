import httpx
import pytest

from classmark.books.lookup.cover_client import MAX_DOWNLOAD_SIZE_BYTES, is_allowed_cover_url
from classmark.books.lookup.covers import RETRY_DELAYS
from classmark.books.lookup.jobs import STORE_COVERS_TASK, run_cover_step, run_fill_step
from tests.books.lookup.support import (
    ISBN,
    OTHER_ISBN,
    LookupStub,
    build_edition,
    create_pending_book,
    list_enqueued_tasks,
)
from tests.support.api import create_id
from tests.support.media import JPEG, run_job
from tests.support.stub_server import StubResponse, run_stub_server

COVER_PATH = "/b/id/1-L.jpg"


@pytest.fixture(autouse=True)
def _offer_cover(lookup, storage):
    lookup.editions[ISBN] = build_edition(cover={"large": lookup.url + COVER_PATH})
    lookup.responses[COVER_PATH] = StubResponse(JPEG)


@pytest.fixture
def book(admin):
    """A book that the user looked up and then saved."""
    admin.get(f"/isbn/{ISBN}").raise_for_status()
    return admin.create("books", isbn=ISBN)


def build_redirect(location):
    return StubResponse(status=302, headers={"Location": location})


def download_book_cover(user, book):
    media_id = user.read("books", book)["coverMediaId"]
    return media_id and user.get(f"/media/{media_id}").content


def run_retry(settings, database):
    database.execute("UPDATE cover_downloads SET due_at = now()")
    run_job(settings, run_cover_step)


def test_saving_a_looked_up_book_enqueues_its_cover(book, redis):
    assert list_enqueued_tasks(redis) == [STORE_COVERS_TASK]


def test_school_sees_the_cover_that_the_lookup_found(teacher, book, settings):
    run_job(settings, run_cover_step)

    assert download_book_cover(teacher, book) == JPEG


def test_pending_book_gets_its_cover(admin, settings):
    book = create_pending_book(admin)

    run_job(settings, run_fill_step)
    run_job(settings, run_cover_step)

    assert download_book_cover(admin, book) == JPEG


def test_cover_that_the_user_chose_is_kept(admin, book, settings):
    media_id = create_id()
    admin.update("books", book, coverMediaId=media_id)

    run_job(settings, run_cover_step)

    assert admin.read("books", book)["coverMediaId"] == media_id


def test_cover_that_the_user_removed_does_not_return(admin, book, settings):
    run_job(settings, run_cover_step)
    admin.update("books", book, coverMediaId=None)

    run_job(settings, run_cover_step)

    assert download_book_cover(admin, book) is None


def test_cover_of_a_corrected_isbn_is_not_stored(admin, book, settings):
    admin.update("books", book, isbn=OTHER_ISBN)

    run_job(settings, run_cover_step)

    assert download_book_cover(admin, book) is None


def test_redirect_is_followed(admin, book, lookup, settings):
    lookup.responses = {COVER_PATH: build_redirect("/moved.jpg"), "/moved.jpg": StubResponse(JPEG)}

    run_job(settings, run_cover_step)

    assert download_book_cover(admin, book) == JPEG


def test_redirect_to_another_origin_is_not_followed(book, lookup, settings):
    other_service = LookupStub()
    with run_stub_server(other_service.build_response) as other_url:
        lookup.responses[COVER_PATH] = build_redirect(other_url + COVER_PATH)

        run_job(settings, run_cover_step)

    assert other_service.paths == []


@pytest.mark.parametrize(
    "response",
    [
        StubResponse(status=404),
        StubResponse(b"<html></html>", headers={"Content-Type": "image/jpeg"}),
        StubResponse(JPEG.ljust(MAX_DOWNLOAD_SIZE_BYTES + 1)),
        build_redirect(COVER_PATH),
    ],
    ids=["missing", "not an image", "too large", "redirect loop"],
)
def test_unusable_cover_is_not_retried(admin, book, lookup, settings, database, response):
    lookup.responses[COVER_PATH] = response
    run_job(settings, run_cover_step)
    lookup.responses[COVER_PATH] = StubResponse(JPEG)

    run_retry(settings, database)

    assert download_book_cover(admin, book) is None


@pytest.mark.parametrize("status", [429, 503])
def test_download_is_retried_after_an_outage(admin, book, lookup, settings, database, status):
    lookup.responses[COVER_PATH] = StubResponse(status=status)
    run_job(settings, run_cover_step)
    lookup.responses[COVER_PATH] = StubResponse(JPEG)

    run_retry(settings, database)

    assert download_book_cover(admin, book) == JPEG


def test_retries_are_limited(book, lookup, settings, database):
    lookup.responses[COVER_PATH] = StubResponse(status=503)

    for _ in range(len(RETRY_DELAYS) + 2):
        run_retry(settings, database)

    assert lookup.paths.count(COVER_PATH) == len(RETRY_DELAYS) + 1


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://covers.openlibrary.org/b/id/1-L.jpg", True),
        ("https://archive.org/download/olcovers0/olcovers0-L.zip/1-L.jpg", True),
        ("https://ia800100.us.archive.org/view_archive.php?file=1-L.jpg", True),
        ("http://lookup.example:8080/1-L.jpg", True),
        ("http://lookup.example:8081/1-L.jpg", False),
        ("http://covers.openlibrary.org/b/id/1-L.jpg", False),
        ("https://archive.org:8443/1-L.jpg", False),
        ("https://archive.org.images.example/1-L.jpg", False),
        ("https://archive.org@images.example/1-L.jpg", False),
    ],
)
def test_only_known_cover_hosts_are_allowed(url, expected):
    assert is_allowed_cover_url(httpx.URL(url), httpx.URL("http://lookup.example:8080")) is expected

import pytest

from classmark.books.lookup.jobs import FILL_BOOKS_TASK, run_fill_step
from classmark.books.lookup.pending_books import BATCH_SIZE
from classmark.core.errors import UnavailableError
from tests.books.lookup.support import (
    ISBN,
    OTHER_ISBN,
    build_edition,
    build_isbn,
    create_pending_book,
    list_enqueued_tasks,
)
from tests.support.api import build_edit, format_time
from tests.support.media import run_job
from tests.support.stub_server import StubResponse


def read_lookup_fields(user, book):
    stored = user.read("books", book)
    return stored["title"], stored["author"], stored["isLookupPending"]


def create_pending_books(user, lookup, count):
    isbns = [build_isbn(index) for index in range(count)]
    lookup.editions |= {isbn: build_edition() for isbn in isbns}
    edits = [build_edit("books", title=isbn, isbn=isbn, isLookupPending=True) for isbn in isbns]
    user.put("/books", edits).raise_for_status()


def test_saving_a_pending_book_enqueues_the_lookup(admin, redis):
    create_pending_book(admin)

    assert list_enqueued_tasks(redis) == [FILL_BOOKS_TASK]


def test_saving_a_batch_enqueues_one_lookup(admin, lookup, redis):
    create_pending_books(admin, lookup, 3)

    assert list_enqueued_tasks(redis) == [FILL_BOOKS_TASK]


def test_saving_a_named_book_starts_no_lookup(admin, lookup, redis):
    admin.create("books", isbn=ISBN)

    assert (list_enqueued_tasks(redis), lookup.paths) == ([], [])


@pytest.mark.parametrize(
    ("typed_values", "expected"),
    [
        ({}, ("Matilda", "Roald Dahl", False)),
        ({"title": "Matilda (large print)"}, ("Matilda (large print)", "Roald Dahl", False)),
        ({"author": "R. Dahl"}, ("Matilda", "R. Dahl", False)),
    ],
)
def test_lookup_fills_only_what_nobody_typed(admin, lookup, settings, typed_values, expected):
    lookup.editions[ISBN] = build_edition()
    book = create_pending_book(admin, **typed_values)

    run_job(settings, run_fill_step)

    assert read_lookup_fields(admin, book) == expected


def test_title_typed_offline_before_the_lookup_wins(admin, lookup, settings):
    lookup.editions[ISBN] = build_edition()
    book = create_pending_book(admin)
    run_job(settings, run_fill_step)

    admin.update("books", book, title="Class copy", edited_at=format_time(minutes=-30))

    assert read_lookup_fields(admin, book) == ("Class copy", "Roald Dahl", False)


def test_filled_book_reaches_devices_through_the_feed(admin, lookup, settings):
    lookup.editions[ISBN] = build_edition(authors=None)
    create_pending_book(admin)
    cursor = admin.pull()["cursor"]

    run_job(settings, run_fill_step)

    assert [book["title"] for book in admin.pull(cursor=cursor)["changes"]["books"]] == ["Matilda"]


def test_miss_only_clears_the_flag(admin, lookup, settings):
    book = create_pending_book(admin)

    run_job(settings, run_fill_step)

    assert read_lookup_fields(admin, book) == (ISBN, None, False)


def test_flag_is_cleared_when_no_service_is_set(admin, settings):
    book = create_pending_book(admin)

    run_job(settings, run_fill_step)

    assert read_lookup_fields(admin, book) == (ISBN, None, False)


def test_flag_of_a_book_without_an_isbn_is_cleared(admin, lookup, settings):
    book = admin.create("books", isLookupPending=True)

    run_job(settings, run_fill_step)

    assert read_lookup_fields(admin, book) == ("Matilda", None, False)


def test_book_stays_pending_during_an_outage(admin, lookup, settings):
    lookup.responses["/api/books.json"] = StubResponse(status=503)
    book = create_pending_book(admin)

    with pytest.raises(UnavailableError):
        run_job(settings, run_fill_step)

    assert read_lookup_fields(admin, book) == (ISBN, None, True)


@pytest.mark.parametrize("failure", [StubResponse(b"{}"), StubResponse(status=500)])
def test_record_that_fails_the_service_does_not_block_its_batch(admin, lookup, settings, failure):
    lookup.editions[ISBN] = build_edition()
    lookup.failures[OTHER_ISBN] = failure
    create_pending_book(admin, OTHER_ISBN)
    book = create_pending_book(admin)

    run_job(settings, run_fill_step)

    assert read_lookup_fields(admin, book) == ("Matilda", "Roald Dahl", False)


def test_backlog_takes_one_request_per_batch_and_continues(admin, lookup, settings, redis):
    create_pending_books(admin, lookup, BATCH_SIZE + 1)
    redis.delete("celery")

    run_job(settings, run_fill_step)

    books = admin.get("/books").json()["items"]
    assert sum(book["isLookupPending"] for book in books) == 1
    assert (len(lookup.paths), list_enqueued_tasks(redis)) == (1, [FILL_BOOKS_TASK])


def test_backlog_of_one_school_does_not_delay_another(admin, outsider, lookup, settings):
    create_pending_books(admin, lookup, BATCH_SIZE * 2)
    lookup.editions[ISBN] = build_edition()
    book = create_pending_book(outsider)

    run_job(settings, run_fill_step)

    assert outsider.read("books", book)["title"] == "Matilda"

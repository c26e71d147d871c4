"""Schedules the two background jobs: filling pending books and storing covers.

A task does one small step and enqueues itself while work remains, so a backlog occupies one
worker slot per job and other tasks run between its steps. The worker's schedule also starts both
tasks every minute, which recovers from a lost task or an outage.
"""

import logging
from collections.abc import Awaitable, Callable, Sequence

from redis import RedisError

from classmark.books.lookup.cache import read_cached_results
from classmark.books.lookup.covers import has_due_covers, queue_cover_downloads, store_next_cover
from classmark.books.lookup.pending_books import fill_pending_batch, has_pending_books
from classmark.books.models import Book
from classmark.books.schemas import BookEdit, BookRecord
from classmark.core.database import is_any_of
from classmark.core.errors import UnavailableError
from classmark.core.jobs import enqueue_task
from classmark.core.services import Services

FILL_BOOKS_TASK = "classmark.books.lookup.tasks.fill_pending_books"
STORE_COVERS_TASK = "classmark.books.lookup.tasks.store_found_covers"
LOCK_TIMEOUT_SECONDS = 90

logger = logging.getLogger(__name__)


async def run_exclusively(
    services: Services, task_name: str, run_step: Callable[[Services], Awaitable[None]]
) -> bool:
    """Returns False if another worker runs the step. That one checks for new work afterwards."""
    lock = services.redis.lock(f"lock:{task_name}", timeout=LOCK_TIMEOUT_SECONDS)
    if not await lock.acquire(blocking=False):
        return False
    try:
        await run_step(services)
    finally:
        await lock.release()
    return True


async def enqueue_due_covers(services: Services) -> None:
    if await has_due_covers(services):
        await enqueue_task(services, STORE_COVERS_TASK)


async def run_fill_step(services: Services) -> None:
    if await run_exclusively(services, FILL_BOOKS_TASK, fill_pending_batch):
        if await has_pending_books(services):
            await enqueue_task(services, FILL_BOOKS_TASK)
        await enqueue_due_covers(services)


async def run_cover_step(services: Services) -> None:
    if await run_exclusively(services, STORE_COVERS_TASK, store_next_cover):
        await enqueue_due_covers(services)


async def queue_cached_covers(services: Services, books: Sequence[BookRecord]) -> None:
    """Reads only the cache, so saving or importing many books sends no lookup request."""
    isbns = [book.isbn for book in books if book.isbn and not book.cover_media_id]
    results = await read_cached_results(services.redis, isbns) if isbns else {}
    if any(results.values()):
        is_saved = is_any_of(Book.id, [book.id for book in books])
        async with services.open_session.begin() as session:
            await queue_cover_downloads(session, is_saved, results)
        await enqueue_due_covers(services)


async def schedule_lookup_jobs(
    services: Services, saved_edits: Sequence[tuple[BookEdit, BookRecord]]
) -> None:
    """Runs after the books are committed, so a Redis outage must not fail the request."""
    # An edit that leaves the ISBN alone must not bring back a cover that the user removed.
    books_with_new_isbn = [
        book for edit, book in saved_edits if "isbn" in edit.list_changed_fields()
    ]
    try:
        if any(book.is_lookup_pending for _, book in saved_edits):
            await enqueue_task(services, FILL_BOOKS_TASK)
        await queue_cached_covers(services, books_with_new_isbn)
    except (UnavailableError, RedisError) as error:
        logger.warning("Cannot schedule the lookup jobs: %s", error)

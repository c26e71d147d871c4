"""Fills in the books that were saved with their ISBN as title and `is_lookup_pending`."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, or_, select

from classmark.books.lookup.covers import queue_cover_downloads
from classmark.books.lookup.schemas import LookupResults
from classmark.books.lookup.service import look_up_isbns
from classmark.books.models import Book
from classmark.core.database import is_any_of
from classmark.core.errors import UnavailableError
from classmark.core.services import Services
from classmark.sync.transaction import WriteTransaction, open_write_transaction

BATCH_SIZE = 25
SINGLE_LOOKUPS_PER_BATCH = 5


async def has_pending_books(services: Services) -> bool:
    async with services.open_session() as session:
        return bool(await session.scalar(select(exists().where(Book.is_lookup_pending))))


async def select_pending_isbns(services: Services) -> dict[UUID, list[str]]:
    """Takes books from every school in turn, so that one school's backlog delays no other."""
    position = func.row_number().over(partition_by=Book.school_id, order_by=Book.revision)
    statement = (
        select(Book.school_id, Book.isbn)
        .where(Book.is_lookup_pending)
        .order_by(position)
        .limit(BATCH_SIZE)
    )
    isbns_by_school: dict[UUID, list[str]] = defaultdict(list)
    async with services.open_session() as session:
        for school_id, isbn in await session.execute(statement):
            isbns_by_school[school_id] += [isbn] if isbn else []
    return isbns_by_school


async def try_lookup(services: Services, isbns: Sequence[str]) -> LookupResults:
    try:
        return await look_up_isbns(services, isbns, is_background=True)
    except UnavailableError:
        return {}


async def resolve_isbns(services: Services, isbns: Sequence[str]) -> LookupResults:
    """Returns a definite answer for at least one of `isbns`, or raises.

    A batch without an answer falls back to single requests, so that one record that fails the
    service, or a batch that is too slow for it, cannot block the queue.
    """
    if services.settings.isbn_lookup_url is None or not isbns:
        return dict.fromkeys(isbns)
    results = await try_lookup(services, isbns)
    if not results and len(isbns) > 1:
        for isbn in isbns[:SINGLE_LOOKUPS_PER_BATCH]:
            results |= await try_lookup(services, [isbn])
    if not results:
        raise UnavailableError(f"The lookup service answered for none of {len(isbns)} ISBNs")
    return results


def build_found_values(results: LookupResults) -> dict[str, ColumnElement[str]]:
    """Decides in SQL, under the school's lock, so text typed during the lookup is kept."""
    found = {isbn: result for isbn, result in results.items() if result}
    if not found:
        return {}
    title = case({isbn: book.title for isbn, book in found.items()}, value=Book.isbn)
    author = case({isbn: book.author for isbn, book in found.items()}, value=Book.isbn)
    return {
        "title": func.coalesce(case((Book.title == Book.isbn, title)), Book.title),
        "author": func.coalesce(Book.author, author),
    }


async def apply_results(transaction: WriteTransaction, results: LookupResults) -> None:
    is_resolved = and_(
        Book.school_id == transaction.school_id,
        Book.is_lookup_pending,
        or_(is_any_of(Book.isbn, results), Book.isbn.is_(None)),
    )
    await queue_cover_downloads(transaction.session, is_resolved, results)
    await transaction.update_rows(
        Book, is_resolved, is_lookup_pending=False, **build_found_values(results)
    )


async def fill_pending_batch(services: Services) -> None:
    isbns_by_school = await select_pending_isbns(services)
    isbns = dict.fromkeys(isbn for isbns in isbns_by_school.values() for isbn in isbns)
    results = await resolve_isbns(services, list(isbns))
    for school_id in isbns_by_school:
        async with open_write_transaction(services, school_id) as transaction:
            await apply_results(transaction, results)

"""Stores the covers that lookups found. The queue is a table, so it outlives the broker."""

import logging
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import httpx
from sqlalchemy import ColumnElement, and_, case, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.books.lookup.cover_client import UnusableCoverError, download_cover
from classmark.books.lookup.models import CoverDownload
from classmark.books.lookup.schemas import LookupResults
from classmark.books.lookup.throttle import acquire_request_permit
from classmark.books.models import Book
from classmark.core.database import is_any_of
from classmark.core.errors import InvalidInputError, UnavailableError
from classmark.core.services import Services
from classmark.media.schemas import MediaDescription
from classmark.media.uploads import store_media
from classmark.sync.transaction import open_write_transaction

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 30, 180, 1440)]

logger = logging.getLogger(__name__)


async def queue_cover_downloads(
    session: AsyncSession, condition: ColumnElement[bool], results: LookupResults
) -> None:
    """Queues the covers in `results` for the books that match `condition` and have none."""
    urls = {isbn: book.cover_url for isbn, book in results.items() if book and book.cover_url}
    if not urls:
        return
    books = select(Book.id, Book.isbn, case(urls, value=Book.isbn)).where(
        condition, Book.cover_media_id.is_(None), is_any_of(Book.isbn, urls)
    )
    statement = insert(CoverDownload).from_select(["book_id", "isbn", "url"], books)
    await session.execute(statement.on_conflict_do_nothing())


async def has_due_covers(services: Services) -> bool:
    statement = select(exists().where(CoverDownload.due_at <= func.now()))
    async with services.open_session() as session:
        return bool(await session.scalar(statement))


async def claim_due_download(services: Services) -> CoverDownload | None:
    """Schedules the retry before the attempt starts, so that a killed worker loses nothing."""
    statement = (
        select(CoverDownload)
        .where(CoverDownload.due_at <= func.now())
        .order_by(CoverDownload.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with services.open_session.begin() as session:
        download = await session.scalar(statement)
        if download and download.attempt_count < len(RETRY_DELAYS):
            download.due_at = datetime.now(UTC) + RETRY_DELAYS[download.attempt_count]
            download.attempt_count += 1
        elif download:
            await session.delete(download)
    return download


async def store_cover(services: Services, download: CoverDownload) -> None:
    is_cover_needed = and_(
        Book.id == download.book_id, Book.isbn == download.isbn, Book.cover_media_id.is_(None)
    )
    async with services.open_session() as session:
        school_id = await session.scalar(select(Book.school_id).where(is_cover_needed))
    if school_id is None or services.settings.s3_bucket is None:
        return

    await acquire_request_permit(services, is_background=True)
    content = await download_cover(services.settings, download.url)
    description = MediaDescription(id=uuid4(), kind="cover", file_name=download.isbn)
    media = await store_media(
        services, description, BytesIO(content), school_id=school_id, owner=None
    )
    async with open_write_transaction(services, school_id) as transaction:
        await transaction.update_rows(Book, is_cover_needed, cover_media_id=media.id)


async def store_next_cover(services: Services) -> None:
    download = await claim_due_download(services)
    if download is None:
        return
    try:
        await store_cover(services, download)
    except (httpx.HTTPError, TimeoutError, UnavailableError) as error:
        logger.warning("Cover download for isbn %s failed: %r", download.isbn, error)
        return
    except (UnusableCoverError, InvalidInputError) as error:
        logger.warning("Discarding the cover of isbn %s: %s", download.isbn, error)

    is_download = and_(
        CoverDownload.book_id == download.book_id, CoverDownload.isbn == download.isbn
    )
    async with services.open_session.begin() as session:
        await session.execute(delete(CoverDownload).where(is_download))

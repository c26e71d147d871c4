import logging
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select

from classmark.books.models import Book
from classmark.core.database import is_any_of
from classmark.core.errors import UnavailableError
from classmark.core.services import Services
from classmark.media.models import MediaFile
from classmark.media.object_store import ObjectStore

PDF_RETENTION = timedelta(days=90)
# Long, because the edit that attaches a cover can wait on an offline device.
UNUSED_COVER_RETENTION = timedelta(days=30)
INTERRUPTED_UPLOAD_RETENTION = timedelta(days=7)
DELETE_BATCH_SIZE = 200

logger = logging.getLogger(__name__)


def build_expiry_filter() -> ColumnElement[bool]:
    age = func.now() - MediaFile.created_at
    is_cover = MediaFile.kind == "cover"
    is_used = exists().where(
        Book.cover_media_id == MediaFile.id, Book.school_id == MediaFile.school_id
    )
    return or_(
        MediaFile.school_id.is_(None),
        and_(~MediaFile.is_stored, age > INTERRUPTED_UPLOAD_RETENTION),
        and_(~is_cover, or_(MediaFile.owner_id.is_(None), age > PDF_RETENTION)),
        and_(is_cover, age > UNUSED_COVER_RETENTION, ~is_used),
    )


async def delete_expired_media(services: Services) -> None:
    """Deletes each object before its row, so that a failed run is completed by the next one."""
    statement = select(MediaFile.id).where(build_expiry_filter()).limit(DELETE_BATCH_SIZE)
    while True:
        async with services.open_session() as session:
            media_ids = (await session.scalars(statement)).all()
        if not media_ids:
            return
        await ObjectStore(services.settings).delete_objects(media_ids)
        async with services.open_session.begin() as session:
            await session.execute(delete(MediaFile).where(is_any_of(MediaFile.id, media_ids)))


async def try_delete_expired_media(services: Services) -> None:
    """Runs after an account or a school is deleted. The hourly task completes a failed run."""
    try:
        await delete_expired_media(services)
    except UnavailableError as error:
        logger.warning("Cannot delete expired media: %s", error)

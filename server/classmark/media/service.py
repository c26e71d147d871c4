from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Select, and_, or_, select, tuple_
from sqlalchemy.orm import aliased

from classmark.accounts.access import MemberContext, Membership
from classmark.core.errors import NotFoundError
from classmark.media.models import MediaFile
from classmark.media.object_store import ObjectStore
from classmark.media.schemas import MediaPage, MediaRecord
from classmark.sync.schemas import PageRequest


def select_visible_media(member: Membership) -> Select[MediaFile]:
    """Covers and label sheets are the school's. Every other file is its owner's alone."""
    return select(MediaFile).where(
        MediaFile.school_id == member.school_id,
        MediaFile.is_stored,
        or_(
            MediaFile.kind == "cover",
            # A deleted account's sheets disappear at once, before the cleanup task runs.
            and_(MediaFile.kind == "label_sheet", MediaFile.owner_id.is_not(None)),
            MediaFile.owner_id == member.user_id,
        ),
    )


async def list_recent_pdfs(context: MemberContext, request: PageRequest) -> MediaPage:
    statement = (
        select_visible_media(context.member)
        .where(MediaFile.kind != "cover")
        .order_by(MediaFile.created_at.desc(), MediaFile.id.desc())
    )
    if request.cursor:
        last = aliased(MediaFile)
        statement = statement.join(last, last.id == request.cursor).where(
            tuple_(MediaFile.created_at, MediaFile.id) < tuple_(last.created_at, last.id)
        )
    async with context.services.open_session() as session:
        files = (await session.scalars(statement.limit(request.limit + 1))).all()
    items = [MediaRecord.model_validate(file) for file in files[: request.limit]]
    return MediaPage(items=items, next_cursor=items[-1].id if len(files) > len(items) else None)


async def open_media(context: MemberContext, media_id: UUID) -> tuple[MediaFile, Iterator[bytes]]:
    statement = select_visible_media(context.member).where(MediaFile.id == media_id)
    async with context.services.open_session() as session:
        media = await session.scalar(statement)
    if media is None:
        raise NotFoundError(f"No media file has id {media_id}")
    return media, await ObjectStore(context.services.settings).open_object(media_id)

from typing import BinaryIO
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from classmark.accounts.access import MemberContext, Membership, lock_membership
from classmark.core.database import Row
from classmark.core.errors import ConflictError
from classmark.core.services import Services
from classmark.media.content import PDF, detect_file_type, measure_size_bytes, sanitize_file_name
from classmark.media.images import prepare_image
from classmark.media.models import MediaFile
from classmark.media.object_store import ObjectStore
from classmark.media.schemas import MediaDescription, MediaRecord, MediaUpload

UPLOAD_LIMIT_PER_USER = RateLimitItemPerHour(300)


def build_media_values(description: MediaDescription, content: BinaryIO) -> Row:
    file_type = detect_file_type(content, description.kind)
    return {
        "kind": description.kind or ("document" if file_type is PDF else "cover"),
        "file_name": sanitize_file_name(description.file_name, file_type),
        "mime_type": file_type.mime_type,
        "size_bytes": measure_size_bytes(content, file_type),
        "is_landscape": description.is_landscape,
    }


async def store_media(
    services: Services,
    description: MediaDescription,
    content: BinaryIO,
    *,
    school_id: UUID,
    owner: Membership | None,
) -> MediaRecord:
    """Content never changes once stored: repeating an id returns the first upload's record."""
    store = ObjectStore(services.settings)
    values = build_media_values(description, content)
    owner_id = owner.user_id if owner else None
    async with services.open_session.begin() as session:
        if owner:
            await lock_membership(session, owner)
        await session.execute(
            insert(MediaFile)
            .values(**values, id=description.id, school_id=school_id, owner_id=owner_id)
            .on_conflict_do_nothing()
        )
        media = await session.get_one(MediaFile, description.id)
    if (media.school_id, media.owner_id) != (school_id, owner_id):
        raise ConflictError(f"Media id {description.id} is already in use")
    if media.is_stored:
        return MediaRecord.model_validate(media)

    await store.put_object(media.id, content, values["mime_type"])
    statement = update(MediaFile).where(MediaFile.id == media.id).values(**values, is_stored=True)
    async with services.open_session.begin() as session:
        stored_media = await session.scalar(statement.returning(MediaFile))
    if stored_media is None:
        # Without its row, the cleanup task would never find the object.
        await store.delete_objects([media.id])
        raise ConflictError(f"The owner or school of media {media.id} was deleted during upload")
    return MediaRecord.model_validate(stored_media)


async def store_upload(context: MemberContext, upload: MediaUpload) -> MediaRecord:
    services, member = context.services, context.member
    await services.rate_limiter.consume(UPLOAD_LIMIT_PER_USER, "upload", str(member.user_id))
    description = upload.model_copy(
        update={"file_name": upload.file_name or upload.file.filename or ""}
    )
    content = upload.file.file
    file_type = detect_file_type(content, upload.kind)
    if file_type is not PDF:
        measure_size_bytes(content, file_type)
        content = await prepare_image(content)
    return await store_media(
        services, description, content, school_id=member.school_id, owner=member
    )

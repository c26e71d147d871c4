"""Deletes an account and its records, in its current and former schools, in one transaction."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import UserContext
from classmark.accounts.models import User
from classmark.books.models import Book
from classmark.core.errors import UnavailableError
from classmark.media.models import MediaFile
from classmark.plans.models import LessonPlan
from classmark.schools.deletion import erase_school
from classmark.schools.models import Invite, Member, School
from classmark.schools.resources import MEMBERS
from classmark.sync.records import erase_record
from classmark.sync.transaction import WriteTransaction, lock_schools
from classmark.tags.models import Tag
from classmark.usage.models import UsageEvent

# A used invite is deleted, because clearing `used_by` would make it valid again.
OWNER_COLUMNS = {LessonPlan: LessonPlan.owner_id, Tag: Tag.created_by, Invite: Invite.used_by}
CREATOR_COLUMNS = {Book: Book.created_by, School: School.created_by}


async def find_school_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    """Finds the schools whose change feed refers to the user."""
    columns = {Member: Member.id, **OWNER_COLUMNS, **CREATOR_COLUMNS}
    queries = [
        select(model.school_id).where(column == user_id) for model, column in columns.items()
    ]
    return set(await session.scalars(union(*queries)))


async def is_last_admin(transaction: WriteTransaction, user_id: UUID) -> bool:
    admins = await transaction.select_rows(Member, Member.role == "admin")
    return [admin["id"] for admin in admins] == [user_id]


async def erase_user_from_school(transaction: WriteTransaction, user_id: UUID) -> None:
    for member in await transaction.select_rows(Member, Member.id == user_id):
        await erase_record(transaction, MEMBERS, member)
    for model, column in OWNER_COLUMNS.items():
        await transaction.delete_rows(model, column == user_id)
    for model, column in CREATOR_COLUMNS.items():
        await transaction.update_rows(model, column == user_id, created_by=None)


async def erase_user(session: AsyncSession, user_id: UUID) -> None:
    """Foreign keys cascade to the user's other rows, and leave their PDFs to the media cleanup."""
    # Devices never pull events, so events need no tombstones.
    await session.execute(delete(UsageEvent).where(UsageEvent.user_id == user_id))
    # A cover stays with its book, but the user chose its file name.
    await session.execute(
        update(MediaFile).where(MediaFile.owner_id == user_id).values(file_name=MediaFile.kind)
    )
    await session.execute(delete(User).where(User.id == user_id))


async def delete_account(user: UserContext, *, can_delete_school: bool) -> None:
    user_id = user.user_id
    async with user.services.open_session.begin() as session:
        school_ids = await find_school_ids(session, user_id)
        transactions = await lock_schools(session, school_ids)
        # Joining a school takes this lock too, so the set of schools cannot grow after it.
        await session.execute(select(User.id).where(User.id == user_id).with_for_update())
        if await find_school_ids(session, user_id) - school_ids:
            raise UnavailableError(f"User {user_id} joined a school meanwhile; retry")

        for transaction in transactions:
            if can_delete_school and await is_last_admin(transaction, user_id):
                await erase_school(transaction)
            else:
                await erase_user_from_school(transaction, user_id)
                await transaction.save_revision()
        await erase_user(session, user_id)
    for transaction in transactions:
        await transaction.notify_devices(user.services)

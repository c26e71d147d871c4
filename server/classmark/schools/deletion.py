"""Ends a membership or a whole school."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from classmark.accounts.access import MemberContext, Membership
from classmark.accounts.models import ResetCode, User
from classmark.core.errors import build_field_error
from classmark.schools.models import Member, School
from classmark.schools.resources import MEMBERS, SCHOOLS
from classmark.sync.records import erase_record, find_writable_row
from classmark.sync.schemas import Deletion
from classmark.sync.transaction import WriteTransaction, open_member_transaction
from classmark.timetable.models import TimetableEntry
from classmark.timetable.rules import check_no_clash


async def copy_names_to_accounts(
    transaction: WriteTransaction, condition: ColumnElement[bool]
) -> None:
    """Keeps a name that was edited on a member's row after that row is deleted."""
    await transaction.session.execute(
        update(User.__table__)
        .where(User.id == Member.id, User.display_name != Member.display_name, condition)
        .values(display_name=Member.display_name)
    )


async def erase_school(transaction: WriteTransaction) -> None:
    """Foreign keys cascade to the school's rows, and leave its files to the media cleanup."""
    is_in_school = Member.school_id == transaction.school_id
    await copy_names_to_accounts(transaction, is_in_school)
    await transaction.session.execute(
        delete(ResetCode).where(ResetCode.user_id.in_(select(Member.id).where(is_in_school)))
    )
    await transaction.session.execute(delete(School).where(School.id == transaction.school_id))
    transaction.is_access_changed = True


async def delete_school(context: MemberContext, school_id: UUID) -> Deletion:
    async with open_member_transaction(context) as transaction:
        if await find_writable_row(transaction, context.member, SCHOOLS, school_id):
            await erase_school(transaction)
    return Deletion(revision=transaction.revision)


async def reassign_entries(
    transaction: WriteTransaction, member: Membership, source_id: UUID, target_id: UUID
) -> None:
    member.require_admin("reassign timetable entries")
    if target_id == source_id or not await transaction.count_rows(Member, Member.id == target_id):
        message = f"must be another member of the school, got {target_id}"
        raise build_field_error("reassignTo", message, code="invalid_reference")
    column = TimetableEntry.teacher_id
    await check_no_clash(transaction, column, source_id, target_id, code="teacher_clash")
    await transaction.update_rows(TimetableEntry, column == source_id, teacher_id=target_id)


async def remove_member(
    context: MemberContext, member_id: UUID, reassign_to: UUID | None, *, can_delete_school: bool
) -> Deletion:
    async with open_member_transaction(context) as transaction:
        stored = await find_writable_row(transaction, context.member, MEMBERS, member_id)
        if stored is None:
            return Deletion(revision=transaction.revision)
        if can_delete_school and await transaction.count_rows(Member) == 1:
            await erase_school(transaction)
        else:
            if reassign_to:
                await reassign_entries(transaction, context.member, member_id, reassign_to)
            await copy_names_to_accounts(transaction, Member.id == member_id)
            await erase_record(transaction, MEMBERS, stored)
    return Deletion(revision=transaction.revision)

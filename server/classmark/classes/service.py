"""Deletes a class or a subject, moving what refers to it in the same transaction."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement

from classmark.accounts.access import MemberContext, Membership
from classmark.books.models import Book
from classmark.classes.models import Student
from classmark.classes.resources import CLASSES, SUBJECTS
from classmark.classes.schemas import UsageCounts
from classmark.core.errors import ConflictError, build_field_error
from classmark.plans.models import LessonPlan
from classmark.sync.models import SyncedRecord
from classmark.sync.records import erase_record, find_writable_row
from classmark.sync.resource import Resource
from classmark.sync.schemas import Deletion
from classmark.sync.transaction import WriteTransaction, open_member_transaction
from classmark.tags.models import Tag
from classmark.timetable.models import TimetableEntry
from classmark.timetable.rules import check_no_clash


@dataclass(frozen=True)
class Grouping:
    """A resource that groups other records, and the column through which they refer to it."""

    resource: Resource
    column_name: str
    grouped_models: tuple[type[SyncedRecord], ...]

    def build_filter(self, model: type[SyncedRecord], record_id: UUID) -> ColumnElement[bool]:
        return model.__table__.c[self.column_name] == record_id


CLASS_GROUPING = Grouping(CLASSES, "class_id", (Book, LessonPlan, TimetableEntry, Student, Tag))
SUBJECT_GROUPING = Grouping(SUBJECTS, "subject_id", (Book, LessonPlan, TimetableEntry))


async def count_usage(
    transaction: WriteTransaction, grouping: Grouping, record_id: UUID
) -> UsageCounts:
    book_count, plan_count, entry_count = [
        await transaction.count_rows(model, grouping.build_filter(model, record_id))
        for model in (Book, LessonPlan, TimetableEntry)
    ]
    return UsageCounts(book_count=book_count, plan_count=plan_count, entry_count=entry_count)


async def reassign_records(
    transaction: WriteTransaction,
    member: Membership,
    grouping: Grouping,
    source_id: UUID,
    target_id: UUID,
) -> None:
    model = grouping.resource.model
    if target_id == source_id or not await transaction.count_rows(model, model.id == target_id):
        message = f"must be another record of {grouping.resource.name}, got {target_id}"
        raise build_field_error("reassignTo", message, code="invalid_reference")

    entry_count = await transaction.count_rows(
        TimetableEntry, grouping.build_filter(TimetableEntry, source_id)
    )
    foreign_plan_count = await transaction.count_rows(
        LessonPlan,
        grouping.build_filter(LessonPlan, source_id),
        LessonPlan.owner_id != member.user_id,
    )
    if entry_count or foreign_plan_count:
        member.require_admin("reassign timetable entries or other members' plans")
    if grouping is CLASS_GROUPING:
        await check_no_clash(
            transaction, TimetableEntry.class_id, source_id, target_id, code="class_clash"
        )

    for grouped_model in grouping.grouped_models:
        condition = grouping.build_filter(grouped_model, source_id)
        await transaction.update_rows(grouped_model, condition, **{grouping.column_name: target_id})


async def delete_grouping_record(
    context: MemberContext, grouping: Grouping, record_id: UUID, reassign_to: UUID | None
) -> Deletion:
    member = context.member
    async with open_member_transaction(context) as transaction:
        stored = await find_writable_row(transaction, member, grouping.resource, record_id)
        if stored is None:
            return Deletion(revision=transaction.revision)
        if reassign_to:
            await reassign_records(transaction, member, grouping, record_id, reassign_to)
        usage = await count_usage(transaction, grouping, record_id)
        if usage.book_count or usage.plan_count or usage.entry_count:
            message = f"Record {record_id} of {grouping.resource.name} is in use; pass reassignTo"
            raise ConflictError(message, code="in_use", conflict=usage)
        await erase_record(transaction, grouping.resource, stored)
    return Deletion(revision=transaction.revision)

from typing import ClassVar

from sqlalchemy import ColumnElement, true

from classmark.accounts.access import Membership
from classmark.classes.models import ClassGroup, Subject
from classmark.core.database import Row
from classmark.plans.models import LessonPlan
from classmark.schools.models import Member
from classmark.sync.resource import Resource, UniqueKey
from classmark.sync.transaction import WriteTransaction
from classmark.timetable.models import TimeSlot, TimetableEntry
from classmark.timetable.schemas import EntryRecord, SlotRecord


class SlotResource(Resource):
    model = TimeSlot
    record_schema = SlotRecord
    linked_fields = frozenset({"start", "end"})

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        member.require_admin("edit time slots")

    async def detach_dependents(self, transaction: WriteTransaction, stored: Row) -> None:
        await transaction.delete_rows(TimetableEntry, TimetableEntry.slot_id == stored["id"])
        await transaction.update_rows(LessonPlan, LessonPlan.slot_id == stored["id"], slot_id=None)


class EntryResource(Resource):
    model = TimetableEntry
    record_schema = EntryRecord
    references: ClassVar = {
        "slot_id": TimeSlot,
        "class_id": ClassGroup,
        "subject_id": Subject,
        "teacher_id": Member,
    }
    unique_keys = (
        UniqueKey(("slot_id", "teacher_id"), error_code="teacher_clash"),
        UniqueKey(("slot_id", "class_id"), error_code="class_clash"),
    )
    can_visibility_change = True

    def build_visibility_filter(self, member: Membership) -> ColumnElement[bool]:
        return true() if member.is_admin else TimetableEntry.teacher_id == member.user_id

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        member.require_admin("edit the timetable")


SLOTS = SlotResource()
ENTRIES = EntryResource()

from typing import ClassVar

from sqlalchemy import ColumnElement, true

from classmark.accounts.access import Membership
from classmark.classes.models import ClassGroup, Subject
from classmark.core.database import Row
from classmark.core.errors import build_field_error
from classmark.plans.models import LessonPlan
from classmark.schools.models import Member
from classmark.sync.resource import Resource, RowValidator, UniqueKey
from classmark.sync.transaction import WriteTransaction
from classmark.timetable.models import TimeSlot, TimetableEntry
from classmark.timetable.rules import check_entry_count, check_no_overlap, check_slot_count
from classmark.timetable.schemas import EntryRecord, SlotRecord


class SlotResource(Resource):
    model = TimeSlot
    record_schema = SlotRecord
    linked_fields = frozenset({"start", "end"})

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        member.require_admin("edit time slots")

    async def validate_transaction(self, transaction: WriteTransaction, rows: list[Row]) -> None:
        for row in rows:
            siblings = await transaction.select_rows(
                TimeSlot, TimeSlot.day == row["day"], TimeSlot.id != row["id"]
            )
            check_slot_count(row["day"], len(siblings) + 1)
            check_no_overlap(row, siblings)
            if row["kind"] == "break":
                await check_entry_count(transaction, [row["id"]], expected_count=0)

    async def detach_dependents(self, transaction: WriteTransaction, stored: Row) -> None:
        await check_entry_count(transaction, [stored["id"]], expected_count=0)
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

    async def load_row_validator(self, transaction: WriteTransaction) -> RowValidator:
        breaks = await transaction.select_rows(TimeSlot, TimeSlot.kind == "break")
        break_ids = {slot["id"] for slot in breaks}

        def check_slot_is_period(row: Row) -> None:
            if row["slot_id"] in break_ids:
                message = f"must be a period, got the break {row['slot_id']}"
                raise build_field_error("slotId", message, code="slot_is_break")

        return check_slot_is_period


SLOTS = SlotResource()
ENTRIES = EntryResource()

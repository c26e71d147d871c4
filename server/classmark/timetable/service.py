"""Replaces the slots of whole days in one transaction. The app computes the new slots."""

from uuid import UUID

from sqlalchemy import select

from classmark.accounts.access import MemberContext
from classmark.core.database import Row, is_any_of
from classmark.core.errors import build_field_error
from classmark.plans.models import LessonPlan
from classmark.sync.references import find_deleted_ids
from classmark.sync.transaction import WriteTransaction, open_member_transaction
from classmark.timetable.models import TimeSlot, TimetableEntry
from classmark.timetable.rules import check_entry_count, check_no_overlap, check_slot_count
from classmark.timetable.schemas import GeneratedSlot, RegenerateSlotsRequest, SlotRegeneration

MIN_PERIOD_MINUTES = 20
MAX_PERIOD_MINUTES = 120


def convert_to_minutes(time_of_day: str) -> int:
    hours, minutes = time_of_day.split(":")
    return int(hours) * 60 + int(minutes)


def check_period_length(slot: GeneratedSlot) -> None:
    minutes = convert_to_minutes(slot.end) - convert_to_minutes(slot.start)
    if slot.kind == "period" and not MIN_PERIOD_MINUTES <= minutes <= MAX_PERIOD_MINUTES:
        message = (
            f"a period must last {MIN_PERIOD_MINUTES} to {MAX_PERIOD_MINUTES} minutes, "
            f"got {minutes} at {slot.start} on day {slot.day}"
        )
        raise build_field_error("slots", message)


def check_day_layouts(rows: list[Row]) -> None:
    for index, row in enumerate(rows):
        siblings = [other for other in rows[:index] if other["day"] == row["day"]]
        check_slot_count(row["day"], len(siblings) + 1)
        check_no_overlap(row, siblings)


async def is_already_applied(transaction: WriteTransaction, ids: set[UUID]) -> bool:
    """Recognises a retry by its ids, even if some of its slots have been deleted since."""
    statement = select(TimeSlot.id, TimeSlot.school_id).where(is_any_of(TimeSlot.id, ids))
    rows = (await transaction.session.execute(statement)).all()
    known_ids = {row.id for row in rows if row.school_id == transaction.school_id}
    known_ids |= await find_deleted_ids(transaction, TimeSlot, ids)
    if known_ids == ids:
        return True
    if rows or known_ids:
        raise build_field_error("slots", "every id must be new")
    return False


async def clear_days(
    transaction: WriteTransaction, days: set[int], confirmed_entry_count: int
) -> None:
    slots = await transaction.select_rows(TimeSlot, TimeSlot.day.in_(days))
    slot_ids = [slot["id"] for slot in slots]
    await check_entry_count(transaction, slot_ids, expected_count=confirmed_entry_count)
    await transaction.delete_rows(TimetableEntry, is_any_of(TimetableEntry.slot_id, slot_ids))
    await transaction.update_rows(LessonPlan, is_any_of(LessonPlan.slot_id, slot_ids), slot_id=None)
    await transaction.delete_rows(TimeSlot, is_any_of(TimeSlot.id, slot_ids))


async def regenerate_slots(
    context: MemberContext, request: RegenerateSlotsRequest
) -> SlotRegeneration:
    context.member.require_admin("regenerate time slots")
    ids = {slot.id for slot in request.slots}
    if len(ids) < len(request.slots):
        raise build_field_error("slots", "every id must be distinct")
    for slot in request.slots:
        check_period_length(slot)

    async with open_member_transaction(context) as transaction:
        if not await is_already_applied(transaction, ids):
            days = {slot.day for slot in request.slots}
            await clear_days(transaction, days, request.confirmed_entry_count)
            values = [slot.model_dump() for slot in request.slots]
            check_day_layouts(await transaction.insert_rows(TimeSlot, values))
    return SlotRegeneration(revision=transaction.revision)

"""The rules that both a direct write and a regeneration of slots must satisfy."""

from collections.abc import Sequence
from uuid import UUID

from classmark.core.database import Row, is_any_of
from classmark.core.errors import ConflictError
from classmark.sync.transaction import WriteTransaction
from classmark.timetable.models import TimetableEntry
from classmark.timetable.schemas import MAX_SLOTS_PER_DAY, EntryCount, SlotRecord


def check_slot_count(day: int, slot_count: int) -> None:
    if slot_count > MAX_SLOTS_PER_DAY:
        message = f"Day {day} may have at most {MAX_SLOTS_PER_DAY} slots, got {slot_count}"
        raise ConflictError(message, code="too_many_slots")


def check_no_overlap(slot: Row, siblings: Sequence[Row]) -> None:
    """`siblings` are the other slots of the same day. "HH:mm" strings sort chronologically."""
    for sibling in siblings:
        if slot["start"] < sibling["end"] and sibling["start"] < slot["end"]:
            raise ConflictError(
                f"Slot {slot['start']}-{slot['end']} of day {slot['day']} overlaps "
                f"slot {sibling['start']}-{sibling['end']}",
                code="slot_overlap",
                conflict=SlotRecord.model_validate(sibling),
            )


async def check_entry_count(
    transaction: WriteTransaction, slot_ids: Sequence[UUID], *, expected_count: int
) -> None:
    """Raises if the slots hold entries, unless their number equals `expected_count`."""
    entry_count = await transaction.count_rows(
        TimetableEntry, is_any_of(TimetableEntry.slot_id, slot_ids)
    )
    if entry_count not in (0, expected_count):
        raise ConflictError(
            f"The affected slots hold {entry_count} entries, expected {expected_count}",
            code="entries_exist",
            conflict=EntryCount(entry_count=entry_count),
        )

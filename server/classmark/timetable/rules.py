"""The rules that direct writes, regenerations of slots and reassignments must satisfy."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from classmark.core.database import Row, is_any_of
from classmark.core.errors import ConflictError
from classmark.sync.transaction import WriteTransaction
from classmark.timetable.models import TimetableEntry
from classmark.timetable.schemas import MAX_SLOTS_PER_DAY, EntryCount, EntryRecord, SlotRecord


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


async def check_no_clash(
    transaction: WriteTransaction,
    column: InstrumentedAttribute[UUID],
    source_id: UUID,
    target_id: UUID,
    *,
    code: str,
) -> None:
    """Raises if changing `column` from `source_id` to `target_id` would double-book a slot."""
    source_slot_ids = select(TimetableEntry.slot_id).where(column == source_id).correlate(None)
    clashes = await transaction.select_rows(
        TimetableEntry, column == target_id, TimetableEntry.slot_id.in_(source_slot_ids)
    )
    if clashes:
        raise ConflictError(
            f"{column.key} {source_id} and {target_id} both have an entry in one slot",
            code=code,
            conflict=EntryRecord.model_validate(clashes[0]),
        )

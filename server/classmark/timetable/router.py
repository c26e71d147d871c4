from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.sync import records
from classmark.sync.schemas import Batch, BatchResult, Deletion, Page, PageRequest
from classmark.timetable import service
from classmark.timetable.resources import ENTRIES, SLOTS
from classmark.timetable.schemas import (
    EntryEdit,
    EntryRecord,
    RegenerateSlotsRequest,
    SavedEntry,
    SavedSlot,
    SlotEdit,
    SlotRecord,
    SlotRegeneration,
)

router = APIRouter(tags=["timetable"])


@router.get("/slots")
async def list_slots(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[SlotRecord]:
    return await records.list_records(context, SLOTS, page, SlotRecord)


@router.post("/slots/regenerate")
async def regenerate_slots(
    context: CurrentMember, request: RegenerateSlotsRequest
) -> SlotRegeneration:
    return await service.regenerate_slots(context, request)


@router.get("/slots/{slot_id}")
async def get_slot(context: CurrentMember, slot_id: UUID) -> SlotRecord:
    return await records.get_record(context, SLOTS, slot_id, SlotRecord)


@router.put("/slots/{slot_id}")
async def save_slot(context: CurrentMember, slot_id: UUID, edit: SlotEdit) -> SavedSlot:
    return await records.save_record(context, SLOTS, slot_id, edit, SavedSlot)


@router.delete("/slots/{slot_id}")
async def delete_slot(context: CurrentMember, slot_id: UUID) -> Deletion:
    return await records.delete_record(context, SLOTS, slot_id)


@router.get("/entries")
async def list_entries(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[EntryRecord]:
    return await records.list_records(context, ENTRIES, page, EntryRecord)


@router.get("/entries/{entry_id}")
async def get_entry(context: CurrentMember, entry_id: UUID) -> EntryRecord:
    return await records.get_record(context, ENTRIES, entry_id, EntryRecord)


@router.put("/entries/{entry_id}")
async def save_entry(context: CurrentMember, entry_id: UUID, edit: EntryEdit) -> SavedEntry:
    return await records.save_record(context, ENTRIES, entry_id, edit, SavedEntry)


@router.put("/entries")
async def save_entries(
    context: CurrentMember, edits: Batch[EntryEdit]
) -> list[BatchResult[SavedEntry]]:
    return await records.save_batch(context, ENTRIES, edits, SavedEntry)


@router.delete("/entries/{entry_id}")
async def delete_entry(context: CurrentMember, entry_id: UUID) -> Deletion:
    return await records.delete_record(context, ENTRIES, entry_id)

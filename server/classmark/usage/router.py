from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.sync import records
from classmark.sync.schemas import Batch, BatchResult, Deletion, Page, PageRequest
from classmark.usage.resource import EVENTS
from classmark.usage.schemas import (
    EventEdit,
    EventRecord,
    SavedEvent,
    UsageSummary,
    UsageSummaryRequest,
)
from classmark.usage.service import summarize_usage

router = APIRouter(tags=["usage"])


@router.get("/events")
async def list_events(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[EventRecord]:
    return await records.list_records(context, EVENTS, page, EventRecord)


@router.get("/events/summary")
async def get_usage_summary(
    context: CurrentMember, request: Annotated[UsageSummaryRequest, Query()]
) -> UsageSummary:
    return await summarize_usage(context, request)


@router.get("/events/{event_id}")
async def get_event(context: CurrentMember, event_id: UUID) -> EventRecord:
    return await records.get_record(context, EVENTS, event_id, EventRecord)


@router.put("/events/{event_id}")
async def save_event(context: CurrentMember, event_id: UUID, edit: EventEdit) -> SavedEvent:
    return await records.save_record(context, EVENTS, event_id, edit, SavedEvent)


@router.put("/events")
async def save_events(
    context: CurrentMember, edits: Batch[EventEdit]
) -> list[BatchResult[SavedEvent]]:
    return await records.save_batch(context, EVENTS, edits, SavedEvent)


@router.delete("/events/{event_id}")
async def delete_event(context: CurrentMember, event_id: UUID) -> Deletion:
    return await records.delete_record(context, EVENTS, event_id)

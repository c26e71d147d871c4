from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.sync import records
from classmark.sync.schemas import Batch, BatchResult, Deletion, Page, PageRequest
from classmark.tags.resource import TAGS
from classmark.tags.schemas import SavedTag, TagEdit, TagRecord

router = APIRouter(tags=["tags"])


@router.get("/tags")
async def list_tags(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[TagRecord]:
    return await records.list_records(context, TAGS, page, TagRecord)


@router.get("/tags/{tag_id}")
async def get_tag(context: CurrentMember, tag_id: UUID) -> TagRecord:
    return await records.get_record(context, TAGS, tag_id, TagRecord)


@router.put("/tags/{tag_id}")
async def save_tag(context: CurrentMember, tag_id: UUID, edit: TagEdit) -> SavedTag:
    return await records.save_record(context, TAGS, tag_id, edit, SavedTag)


@router.put("/tags")
async def save_tags(context: CurrentMember, edits: Batch[TagEdit]) -> list[BatchResult[SavedTag]]:
    return await records.save_batch(context, TAGS, edits, SavedTag)


@router.delete("/tags/{tag_id}")
async def delete_tag(context: CurrentMember, tag_id: UUID) -> Deletion:
    return await records.delete_record(context, TAGS, tag_id)

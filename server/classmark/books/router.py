from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.books import service
from classmark.books.lookup.jobs import schedule_lookup_jobs
from classmark.books.lookup.schemas import BookDetails
from classmark.books.lookup.service import find_book_details
from classmark.books.resource import BOOKS
from classmark.books.schemas import BookEdit, BookRecord, CopyAdjustmentRequest, SavedBook
from classmark.sync import records
from classmark.sync.schemas import Batch, BatchResult, Deletion, Page, PageRequest

router = APIRouter(tags=["books"])


@router.get("/books")
async def list_books(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[BookRecord]:
    return await records.list_records(context, BOOKS, page, BookRecord)


@router.get("/books/{book_id}")
async def get_book(context: CurrentMember, book_id: UUID) -> BookRecord:
    return await records.get_record(context, BOOKS, book_id, BookRecord)


@router.put("/books/{book_id}")
async def save_book(context: CurrentMember, book_id: UUID, edit: BookEdit) -> SavedBook:
    book = await records.save_record(context, BOOKS, book_id, edit, SavedBook)
    await schedule_lookup_jobs(context.services, [(edit, book)])
    return book


@router.put("/books")
async def save_books(
    context: CurrentMember, edits: Batch[BookEdit]
) -> list[BatchResult[SavedBook]]:
    results = await records.save_batch(context, BOOKS, edits, SavedBook)
    saved_edits = [
        (edit, result.record)
        for edit, result in zip(edits, results, strict=True)
        if isinstance(edit, BookEdit) and result.record
    ]
    await schedule_lookup_jobs(context.services, saved_edits)
    return results


@router.delete("/books/{book_id}")
async def delete_book(context: CurrentMember, book_id: UUID) -> Deletion:
    return await records.delete_record(context, BOOKS, book_id)


@router.post("/books/{book_id}/copies")
async def adjust_book_copies(
    context: CurrentMember, book_id: UUID, request: CopyAdjustmentRequest
) -> BookRecord:
    return await service.adjust_copies(context, book_id, request)


@router.get("/isbn/{isbn}")
async def look_up_isbn(context: CurrentMember, isbn: str) -> BookDetails:
    return await find_book_details(context, isbn)

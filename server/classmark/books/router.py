from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.books import service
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
    return await records.save_record(context, BOOKS, book_id, edit, SavedBook)


@router.put("/books")
async def save_books(
    context: CurrentMember, edits: Batch[BookEdit]
) -> list[BatchResult[SavedBook]]:
    return await records.save_batch(context, BOOKS, edits, SavedBook)


@router.delete("/books/{book_id}")
async def delete_book(context: CurrentMember, book_id: UUID) -> Deletion:
    return await records.delete_record(context, BOOKS, book_id)


@router.post("/books/{book_id}/copies")
async def adjust_book_copies(
    context: CurrentMember, book_id: UUID, request: CopyAdjustmentRequest
) -> BookRecord:
    return await service.adjust_copies(context, book_id, request)

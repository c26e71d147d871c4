from uuid import UUID

from pydantic import Field, field_validator

from classmark.books.isbn import normalize_isbn
from classmark.books.models import MAX_BOOK_COPIES
from classmark.core.schemas import ApiModel, OptionalName, OptionalTitle, Text, Title
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

MAX_NOTES_LENGTH = 5000


class BookEdit(RecordEdit):
    title: Title
    author: OptionalTitle = None
    isbn: OptionalName = None
    class_id: UUID | None = None
    subject_id: UUID | None = None
    grade_level: OptionalName = None
    copies: int = Field(default=1, ge=1, le=MAX_BOOK_COPIES)
    notes: Text = Field(default="", max_length=MAX_NOTES_LENGTH)
    is_lookup_pending: bool = False
    cover_media_id: UUID | None = None

    @field_validator("isbn")
    @classmethod
    def convert_to_isbn13(cls, isbn: str | None) -> str | None:
        return normalize_isbn(isbn) if isbn else None


class BookRecord(StoredRecord):
    title: str
    author: str | None
    isbn: str | None
    class_id: UUID | None
    subject_id: UUID | None
    grade_level: str | None
    copies: int
    notes: str
    is_lookup_pending: bool
    cover_media_id: UUID | None
    created_by: UUID | None


class SavedBook(BookRecord, MergeResult):
    pass


class CopyAdjustmentRequest(ApiModel):
    mutation_id: UUID
    delta: int = Field(ge=-MAX_BOOK_COPIES, le=MAX_BOOK_COPIES)

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from classmark.accounts.access import MemberContext
from classmark.books.models import MAX_BOOK_COPIES, Book, CopyAdjustment
from classmark.books.resource import BOOKS
from classmark.books.schemas import BookRecord, CopyAdjustmentRequest
from classmark.core.errors import ConflictError, build_field_error
from classmark.sync.records import find_writable_row
from classmark.sync.transaction import open_member_transaction


async def adjust_copies(
    context: MemberContext, book_id: UUID, request: CopyAdjustmentRequest
) -> BookRecord:
    """Adds `delta` to the stored count, so that copies added on two devices both count."""
    async with open_member_transaction(context) as transaction:
        book = await find_writable_row(transaction, context.member, BOOKS, book_id)
        if book is None:
            raise ConflictError(f"Record {book_id} of books was deleted", code="record_deleted")

        is_first_request = await transaction.session.scalar(
            insert(CopyAdjustment)
            .values(book_id=book_id, mutation_id=request.mutation_id)
            .on_conflict_do_nothing()
            .returning(CopyAdjustment.mutation_id)
        )
        if is_first_request:
            copies = book["copies"] + request.delta
            if not 1 <= copies <= MAX_BOOK_COPIES:
                message = f"copies must be between 1 and {MAX_BOOK_COPIES}, got {copies}"
                raise build_field_error("delta", message, code="copies_out_of_range")
            await transaction.update_rows(Book, Book.id == book_id, copies=copies)
            [book] = await transaction.select_rows(Book, Book.id == book_id)
    return BookRecord.model_validate(book)

from typing import ClassVar

from sqlalchemy import func

from classmark.accounts.access import Membership
from classmark.books.models import Book
from classmark.books.schemas import BookRecord
from classmark.classes.models import ClassGroup, Subject
from classmark.core.database import Row
from classmark.plans.models import LessonPlan
from classmark.sync.resource import Resource, UniqueKey
from classmark.sync.transaction import WriteTransaction
from classmark.tags.models import Tag


class BookResource(Resource):
    model = Book
    record_schema = BookRecord
    references: ClassVar = {"class_id": ClassGroup, "subject_id": Subject}
    unique_keys = (UniqueKey(("isbn",), error_code="duplicate_isbn"),)

    def build_server_values(self, member: Membership, row: Row) -> Row:
        return {"created_by": member.user_id}

    async def detach_dependents(self, transaction: WriteTransaction, stored: Row) -> None:
        book_id = stored["id"]
        await transaction.delete_rows(Tag, Tag.target_id == book_id, Tag.state == "draft")
        await transaction.update_rows(
            Tag, Tag.target_id == book_id, state="archived", target_id=None
        )
        await transaction.update_rows(
            LessonPlan,
            LessonPlan.book_ids.contains([book_id]),
            book_ids=func.array_remove(LessonPlan.book_ids, book_id),
        )


BOOKS = BookResource()

"""The database reads and writes of an import."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.books.catalogue.matching import ImportPlan, StoredLibrary, build_match_key
from classmark.books.models import Book
from classmark.classes.models import ClassGroup, Subject
from classmark.core.database import Row
from classmark.sync.transaction import WriteTransaction

# Between two statements the event loop serves other requests.
INSERT_BATCH_SIZE = 5000
# The palette that the app offers for subjects.
SUBJECT_COLOURS = ("#4F46E5", "#0369A1", "#047857", "#B45309", "#BE185D", "#7C3AED", "#0F766E")


async def load_names(
    session: AsyncSession, model: type[ClassGroup | Subject], school_id: UUID
) -> dict[UUID, str]:
    statement = select(model.id, model.name).where(model.school_id == school_id)
    return {row.id: row.name for row in await session.execute(statement)}


async def load_library(session: AsyncSession, school_id: UUID) -> StoredLibrary:
    statement = select(Book.title, Book.author, Book.isbn).where(Book.school_id == school_id)
    return StoredLibrary(
        books=[(title, author, isbn) for title, author, isbn in await session.execute(statement)],
        class_names=await load_names(session, ClassGroup, school_id),
        subject_names=await load_names(session, Subject, school_id),
    )


def index_ids_by_name(stored_names: dict[UUID, str], new_rows: list[Row]) -> dict[str, UUID]:
    names = stored_names | {row["id"]: row["name"] for row in new_rows}
    return {build_match_key(name): record_id for record_id, name in names.items()}


async def write_plan(
    transaction: WriteTransaction, plan: ImportPlan, library: StoredLibrary, user_id: UUID
) -> None:
    classes: list[Row] = [
        {"id": uuid4(), "name": name, "grade_level": "", "teacher_ids": []}
        for name in plan.new_class_names
    ]
    subjects: list[Row] = [
        {"id": uuid4(), "name": name, "colour": SUBJECT_COLOURS[index % len(SUBJECT_COLOURS)]}
        for index, name in enumerate(plan.new_subject_names, start=len(library.subject_names))
    ]
    await transaction.insert_rows(ClassGroup, classes)
    await transaction.insert_rows(Subject, subjects)

    class_ids = index_ids_by_name(library.class_names, classes)
    subject_ids = index_ids_by_name(library.subject_names, subjects)
    for start in range(0, len(plan.new_books), INSERT_BATCH_SIZE):
        rows = [
            {
                "id": uuid4(),
                "title": book.title,
                "author": book.author,
                "isbn": book.isbn,
                "class_id": book.class_name and class_ids[build_match_key(book.class_name)],
                "subject_id": book.subject_name and subject_ids[build_match_key(book.subject_name)],
                "grade_level": book.grade_level,
                "copies": book.copies,
                "notes": book.notes,
                "is_lookup_pending": False,
                "created_by": user_id,
            }
            for book in plan.new_books[start : start + INSERT_BATCH_SIZE]
        ]
        await transaction.insert_rows(Book, rows)

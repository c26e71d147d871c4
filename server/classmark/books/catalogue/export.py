import asyncio
import csv
import io
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import func, select

from classmark.accounts.access import MemberContext
from classmark.books.catalogue.escaping import escape_cell
from classmark.books.models import Book
from classmark.classes.models import ClassGroup, Subject

EXPORT_HEADER = ("ISBN", "Title", "Author", "Class", "Subject", "Grade", "Copies", "Notes")


def build_csv(rows: Iterable[Sequence[Any]]) -> bytes:
    output = io.StringIO()
    # Quoting every cell keeps a spreadsheet that splits on semicolons from starting a new one.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(EXPORT_HEADER)
    for isbn, *values in rows:
        # The hyphen keeps a spreadsheet from rounding the ISBN as a number.
        isbn_cell = f"{isbn[:3]}-{isbn[3:]}" if isbn else ""
        writer.writerow([isbn_cell, *(escape_cell(str(value or "")) for value in values)])
    # Without a BOM, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


async def export_catalogue(context: MemberContext) -> bytes:
    statement = (
        select(
            *(Book.isbn, Book.title, Book.author, ClassGroup.name, Subject.name),
            *(Book.grade_level, Book.copies, Book.notes),
        )
        .outerjoin(ClassGroup, ClassGroup.id == Book.class_id)
        .outerjoin(Subject, Subject.id == Book.subject_id)
        .where(Book.school_id == context.member.school_id)
        .order_by(func.lower(Book.title), Book.id)
    )
    async with context.services.open_session() as session:
        rows = (await session.execute(statement)).all()
    return await asyncio.to_thread(build_csv, rows)

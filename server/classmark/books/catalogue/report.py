from heapq import nsmallest

from classmark.books.catalogue.limits import MAX_NEW_GROUP_COUNT, MAX_REPORTED_ERROR_COUNT
from classmark.books.catalogue.matching import ImportPlan
from classmark.books.catalogue.parsing import MAX_EXCERPT_LENGTH, ParsedCatalogue
from classmark.books.catalogue.rows import ParsedRow
from classmark.books.catalogue.schemas import (
    BlockingCode,
    ImportedBook,
    ImportReport,
    ImportRowError,
)

SAMPLE_BOOK_COUNT = 5


def find_blocking_code(catalogue: ParsedCatalogue, plan: ImportPlan) -> BlockingCode | None:
    if all(column.field != "title" for column in catalogue.columns):
        return "title_column_missing"
    if len(plan.new_class_names) > MAX_NEW_GROUP_COUNT:
        return "too_many_classes"
    if len(plan.new_subject_names) > MAX_NEW_GROUP_COUNT:
        return "too_many_subjects"
    return None


def is_ascii(book: ImportedBook) -> bool:
    return f"{book.title}{book.author}{book.class_name}{book.subject_name}".isascii()


def select_sample_books(catalogue: ParsedCatalogue) -> list[ImportedBook]:
    """Where the encoding is uncertain, rows that would reveal a wrong one come first."""
    books = [row.book for row in catalogue.rows if row.book]
    if catalogue.source.uncertain_encoding:
        return nsmallest(SAMPLE_BOOK_COUNT, books, key=is_ascii)
    return books[:SAMPLE_BOOK_COUNT]


def list_row_errors(rows: list[ParsedRow]) -> list[ImportRowError]:
    errors = [(row, code, value) for row in rows for code, value in row.errors.items()]
    errors.sort(key=lambda error: error[0].book is not None)
    return [
        ImportRowError(
            row_number=row.row_number,
            line_number=row.line_number,
            code=code,
            is_skipped=row.book is None,
            title=row.book.title[:MAX_EXCERPT_LENGTH] if row.book else "",
            value=value[:MAX_EXCERPT_LENGTH],
        )
        for row, code, value in errors[:MAX_REPORTED_ERROR_COUNT]
    ]


def build_report(catalogue: ParsedCatalogue, plan: ImportPlan) -> ImportReport:
    rows = catalogue.rows
    skipped_count = sum(row.book is None for row in rows)
    return ImportReport(
        source=catalogue.source,
        has_header=catalogue.has_header,
        columns=catalogue.columns,
        blocking_code=find_blocking_code(catalogue, plan),
        sample_books=select_sample_books(catalogue),
        row_count=len(rows),
        added_count=len(plan.new_books),
        merged_count=len(rows) - skipped_count - len(plan.new_books),
        skipped_count=skipped_count,
        new_class_names=plan.new_class_names[:MAX_NEW_GROUP_COUNT],
        new_subject_names=plan.new_subject_names[:MAX_NEW_GROUP_COUNT],
        row_errors=list_row_errors(rows),
        row_error_count=sum(len(row.errors) for row in rows),
    )

"""Decides which books, classes and subjects of a file are new to the school."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from classmark.books.catalogue.rows import ParsedRow
from classmark.books.catalogue.schemas import ImportedBook
from classmark.books.models import MAX_BOOK_COPIES

# Spaces, full stops and quotation marks vary between two typings of one name.
INSIGNIFICANT_PATTERN = re.compile(r"[\s'\"\u2018\u2019\u201c\u201d]|\.(?!\d)")


@dataclass(frozen=True)
class StoredLibrary:
    books: list[tuple[str, str | None, str | None]]
    """The title, author and ISBN of each book."""
    class_names: dict[UUID, str]
    subject_names: dict[UUID, str]


@dataclass(frozen=True)
class ImportPlan:
    new_books: list[ImportedBook]
    new_class_names: list[str]
    new_subject_names: list[str]


def build_match_key(*texts: str | None) -> str:
    """Ignores case, Unicode composition and insignificant characters."""
    joined = "\0".join(text or "" for text in texts)
    return INSIGNIFICANT_PATTERN.sub("", unicodedata.normalize("NFKC", joined).casefold())


def build_details_key(book: ImportedBook) -> str:
    return build_match_key(
        book.title, book.author, book.class_name, book.subject_name, book.grade_level, book.notes
    )


def combine_repeated_rows(rows: list[ParsedRow]) -> list[ImportedBook]:
    """Sums the copies of rows with one ISBN, or without an ISBN and with equal details.

    A row whose other details are lost in this way gets an error.
    """
    books: dict[str, ImportedBook] = {}
    for row in rows:
        if row.book is None:
            continue
        key = row.book.isbn or build_details_key(row.book)
        first = books.setdefault(key, row.book)
        if first is not row.book:
            copies = min(first.copies + row.book.copies, MAX_BOOK_COPIES)
            books[key] = first.model_copy(update={"copies": copies})
            if build_details_key(first) != build_details_key(row.book):
                row.errors["duplicate_isbn"] = first.title
    return list(books.values())


def list_new_names(names: Iterable[str | None], stored_names: Iterable[str]) -> list[str]:
    """Returns the first spelling of each name that is not stored."""
    stored_keys = set(map(build_match_key, stored_names))
    names_by_key: dict[str, str] = {}
    for name in dict.fromkeys(filter(None, names)):
        names_by_key.setdefault(build_match_key(name), name)
    return [name for key, name in names_by_key.items() if key not in stored_keys]


def plan_import(books: list[ImportedBook], library: StoredLibrary) -> ImportPlan:
    """A book is stored already if its ISBN is, or, without an ISBN, its title and author."""
    stored_isbns = {isbn for _, _, isbn in library.books}
    stored_keys = {build_match_key(title, author) for title, author, _ in library.books}

    def is_stored(book: ImportedBook) -> bool:
        if book.isbn:
            return book.isbn in stored_isbns
        return build_match_key(book.title, book.author) in stored_keys

    new_books = [book for book in books if not is_stored(book)]
    class_names = (book.class_name for book in new_books)
    subject_names = (book.subject_name for book in new_books)
    return ImportPlan(
        new_books=new_books,
        new_class_names=list_new_names(class_names, library.class_names.values()),
        new_subject_names=list_new_names(subject_names, library.subject_names.values()),
    )

"""Converts one row of a table to a book and its errors."""

import re
from dataclasses import dataclass, field

from classmark.books.catalogue.cells import (
    clean_cell,
    is_placeholder,
    is_scientific_notation,
    parse_copies,
    parse_isbn,
)
from classmark.books.catalogue.schemas import ColumnField, ImportedBook, RowErrorCode
from classmark.books.schemas import MAX_NOTES_LENGTH
from classmark.core.schemas import MAX_NAME_LENGTH, MAX_TITLE_LENGTH

REPLACEMENT_CHARACTER = "\ufffd"
TOTAL_PATTERN = re.compile(r"(?:grand |sub-?)?totals?(?: books| copies)?:?", re.IGNORECASE)


@dataclass(slots=True)
class ParsedRow:
    row_number: int
    line_number: int | None
    book: ImportedBook | None = None
    """None if the row is skipped."""
    errors: dict[RowErrorCode, str] = field(default_factory=dict)
    """The text that caused each error."""


class RowParser:
    """Reads each field from the first of its columns that has a value."""

    def __init__(self, row: ParsedRow, cells: list[tuple[ColumnField, str]]) -> None:
        self._row = row
        self._cells: dict[ColumnField, list[str]] = {}
        for name, cell in cells:
            if text := clean_cell(cell):
                self._cells.setdefault(name, []).append(text)
            if REPLACEMENT_CHARACTER in text:
                row.errors["unreadable_characters"] = text

    def parse_book(self) -> ImportedBook | None:
        if "title" not in self._cells:
            if "unreadable_record" not in self._row.errors:
                text = ", ".join(cells[0] for cells in self._cells.values())
                self._row.errors = {"missing_title": text}
            return None
        author = f"{self._get_line('author_first_name')} {self._get_line('author')}".strip()
        title = self._get_line("title")
        if TOTAL_PATTERN.fullmatch(title) and not author and "isbn" not in self._cells:
            self._row.errors = {"total_row": title}
            return None
        return ImportedBook(
            row_number=self._row.row_number,
            title=self._truncate_text(title, MAX_TITLE_LENGTH),
            author=self._truncate_text(author, MAX_TITLE_LENGTH) or None,
            isbn=self._parse_isbn(),
            class_name=self._parse_name("class"),
            subject_name=self._parse_name("subject"),
            grade_level=self._parse_name("grade"),
            copies=self._parse_copies(),
            notes=self._truncate_text("\n".join(self._cells.get("notes", [])), MAX_NOTES_LENGTH),
        )

    def _get_line(self, name: ColumnField) -> str:
        return " ".join(self._cells[name][0].split()) if name in self._cells else ""

    def _truncate_text(self, text: str, max_length: int) -> str:
        if len(text) <= max_length:
            return text
        self._row.errors["text_truncated"] = text
        return text[: max_length - 1] + "…"

    def _parse_name(self, name: ColumnField) -> str | None:
        return self._truncate_text(self._get_line(name), MAX_NAME_LENGTH) or None

    def _parse_isbn(self) -> str | None:
        cells = [cell for cell in self._cells.get("isbn", []) if not is_placeholder(cell)]
        isbn = next(filter(None, map(parse_isbn, cells)), None)
        if cells and isbn is None:
            is_rounded = is_scientific_notation(cells[0])
            self._row.errors["rounded_isbn" if is_rounded else "invalid_isbn"] = cells[0]
        return isbn

    def _parse_copies(self) -> int:
        cell = self._get_line("copies")
        copies = parse_copies(cell)
        if copies is None and not is_placeholder(cell):
            self._row.errors["invalid_copies"] = cell
        return copies or 1

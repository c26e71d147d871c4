import codecs
from typing import Literal

from fastapi import UploadFile
from pydantic import Field, field_validator

from classmark.books.catalogue.limits import MAX_COLUMN_COUNT
from classmark.core.schemas import ApiModel

ColumnField = Literal[
    "title",
    "author",
    "author_first_name",
    "isbn",
    "class",
    "subject",
    "grade",
    "copies",
    "notes",
    "ignored",
]
ColumnMapping = list[ColumnField]
"""The field that each column holds, by column index."""

FileFormat = Literal["csv", "xlsx", "marc"]
BlockingCode = Literal["title_column_missing", "too_many_classes", "too_many_subjects"]
RowErrorCode = Literal[
    "missing_title",
    "total_row",
    "unreadable_record",
    "invalid_isbn",
    "rounded_isbn",
    "duplicate_isbn",
    "invalid_copies",
    "text_truncated",
    "unreadable_characters",
    "unbalanced_quotes",
    "extra_cells",
]

SELECTABLE_ENCODINGS = [
    *("utf-8", "utf-16", "mac-roman", "cp850", "cp874", "koi8-r"),
    *(f"cp{code_page}" for code_page in range(1250, 1259)),
    *("gb18030", "big5", "cp932", "cp949"),
]


class ImportRequest(ApiModel):
    file: UploadFile
    dry_run: bool = False
    encoding: str | None = Field(default=None, description="Replaces the detected encoding.")
    sheet_name: str | None = None
    has_header: bool | None = None
    mapping: ColumnMapping = Field(
        default=[],
        max_length=MAX_COLUMN_COUNT,
        description="One part per column, in order. Without any, columns are recognised by header.",
    )

    @field_validator("encoding")
    @classmethod
    def normalize_encoding(cls, encoding: str | None) -> str | None:
        if encoding is None:
            return None
        message = f"must be one of {', '.join(SELECTABLE_ENCODINGS)}, got {encoding!r}"
        try:
            name = codecs.lookup(encoding).name
        except LookupError as error:
            raise ValueError(message) from error
        if name not in SELECTABLE_ENCODINGS:
            raise ValueError(message)
        return name


class ImportSource(ApiModel):
    """How the file was read."""

    format: FileFormat
    uncertain_encoding: str | None = Field(
        default=None, description="The encoding that was used, unless the file proves it."
    )
    sheet_name: str | None = None
    sheet_names: list[str] = Field(default=[], description="The visible sheets of a workbook.")


class ImportColumn(ApiModel):
    header: str
    sample: str
    field: ColumnField


class ImportedBook(ApiModel):
    row_number: int
    title: str
    author: str | None
    isbn: str | None
    class_name: str | None
    subject_name: str | None
    grade_level: str | None
    copies: int
    notes: str


class ImportRowError(ApiModel):
    row_number: int = Field(description="Counts from 1, without the header and blank rows.")
    line_number: int | None = Field(description="The row as a spreadsheet numbers it.")
    code: RowErrorCode
    is_skipped: bool
    title: str
    value: str = Field(description="The start of the text that caused the error.")


class ImportReport(ApiModel):
    source: ImportSource
    has_header: bool
    columns: list[ImportColumn]
    blocking_code: BlockingCode | None = Field(
        description="In a dry run, the error code with which the import would be refused."
    )
    sample_books: list[ImportedBook]
    row_count: int
    added_count: int
    merged_count: int
    skipped_count: int
    new_class_names: list[str]
    new_subject_names: list[str]
    row_errors: list[ImportRowError] = Field(description="Capped; skipped rows come first.")
    row_error_count: int

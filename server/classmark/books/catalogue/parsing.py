"""Turns an uploaded file into books. Nothing here reads the database."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from classmark.books.catalogue.cells import clean_cell, parse_isbn
from classmark.books.catalogue.formats.detection import read_table
from classmark.books.catalogue.headers import find_header_row, recognize_columns
from classmark.books.catalogue.limits import check_row_count
from classmark.books.catalogue.rows import ParsedRow, RowParser
from classmark.books.catalogue.schemas import (
    ColumnField,
    ColumnMapping,
    ImportColumn,
    ImportRequest,
    ImportSource,
)
from classmark.books.catalogue.table import TableRow
from classmark.core.errors import InvalidInputError

MAX_EXCERPT_LENGTH = 120


@dataclass(frozen=True)
class ParsedCatalogue:
    source: ImportSource
    has_header: bool
    columns: list[ImportColumn]
    rows: list[ParsedRow]


def get_excerpt(row: TableRow, index: int) -> str:
    return clean_cell(row.cells[index])[:MAX_EXCERPT_LENGTH] if index < len(row.cells) else ""


def describe_columns(
    header: TableRow, sample_rows: list[TableRow], mapping: ColumnMapping
) -> list[ImportColumn]:
    column_count = max(len(row.cells) for row in [header, *sample_rows])
    return [
        ImportColumn(
            header=get_excerpt(header, index),
            sample=next(filter(None, (get_excerpt(row, index) for row in sample_rows)), ""),
            field=mapping[index] if index < len(mapping) else "ignored",
        )
        for index in range(column_count)
    ]


def parse_rows(
    table_rows: Iterator[TableRow], header: TableRow, mapping: ColumnMapping
) -> list[ParsedRow]:
    # Cells are converted only after all rows are counted, so that a long file is refused quickly.
    rows: list[tuple[ParsedRow, list[tuple[ColumnField, str]]]] = []
    column_count = max(len(header.cells), len(mapping))
    # A printed report repeats its header on every page.
    data_rows = (row for row in table_rows if row.error_code or row.cells != header.cells)
    for row_number, table_row in enumerate(data_rows, start=1):
        check_row_count(row_number)
        row = ParsedRow(row_number, table_row.line_number)
        if table_row.error_code:
            row.errors[table_row.error_code] = ""
        if header.cells and len(table_row.cells) > column_count:
            row.errors["extra_cells"] = table_row.cells[-1]
        cells = zip(mapping, table_row.cells, strict=False)
        rows.append((row, [(field, cell) for field, cell in cells if cell and field != "ignored"]))

    for row, mapped_cells in rows:
        row.book = RowParser(row, mapped_cells).parse_book()
    return [row for row, _ in rows]


def parse_catalogue(request: ImportRequest) -> ParsedCatalogue:
    data = request.file.file.read()
    table = read_table(data, encoding=request.encoding, sheet_name=request.sheet_name)
    if not table.sample_rows:
        raise InvalidInputError("file has no rows", code="empty_file")

    header = find_header_row(table.sample_rows)
    has_header = request.has_header
    if has_header is None:
        has_header = not any(map(parse_isbn, header.cells))
    first_row_index = table.sample_rows.index(header) + 1 if has_header else 0
    if not has_header:
        header = TableRow(None, [])
    sample_rows = table.sample_rows[first_row_index:]
    if not sample_rows and "title" in recognize_columns(header.cells):
        raise InvalidInputError("file has a header but no rows", code="empty_file")

    mapping = request.mapping or recognize_columns(header.cells)
    return ParsedCatalogue(
        source=table.source,
        has_header=has_header,
        columns=describe_columns(header, sample_rows, mapping),
        rows=parse_rows(islice(table.rows, first_row_index, None), header, mapping),
    )

"""Reads CSV and TSV text."""

import csv
import io
from collections.abc import Iterator
from itertools import count

from classmark.books.catalogue.headers import find_header_row, score_header
from classmark.books.catalogue.limits import MAX_COLUMN_COUNT, MAX_LINE_COUNT, check_row_count
from classmark.books.catalogue.schemas import ImportSource, RowErrorCode
from classmark.books.catalogue.table import Table, TableRow, build_table, trim_cells
from classmark.core.errors import InvalidInputError

DELIMITERS = ",;\t|"


def split_record(stream: io.StringIO, delimiter: str) -> tuple[list[str], RowErrorCode | None]:
    """Reads one record, which spans several lines if a quoted cell does."""
    offset = stream.tell()
    try:
        return next(
            csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
        ), None
    except csv.Error:
        # Confined to its first line, an unclosed quote cannot absorb the rows that follow.
        stream.seek(offset)
        line = stream.readline()
        cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
        return cells, "unbalanced_quotes" if line.count('"') % 2 else None


def iterate_rows(text: str, delimiter: str) -> Iterator[TableRow]:
    stream = io.StringIO(text, newline="")
    for line_number in count(1):
        if stream.tell() == len(text):
            return
        cells, error_code = split_record(stream, delimiter)
        if cells := trim_cells(cells[:MAX_COLUMN_COUNT]):
            yield TableRow(line_number, cells, error_code)


def score_table(table: Table) -> tuple[int, bool, int]:
    """The right delimiter yields a recognisable header, and rows that are no wider than it."""
    if not table.sample_rows:
        return 0, False, 0
    header = find_header_row(table.sample_rows)
    fitting_row_count = sum(len(row.cells) <= len(header.cells) for row in table.sample_rows)
    return *score_header(header), fitting_row_count


def check_lines(text: str) -> None:
    check_row_count(max(text.count("\n"), text.count("\r")), limit=MAX_LINE_COUNT)
    limit = csv.field_size_limit()
    length = max(map(len, io.StringIO(text, newline="")), default=0)
    if length > limit:
        message = f"file must have lines of at most {limit} characters, got {length}"
        raise InvalidInputError(message, code="damaged_file")


def read_delimited(text: str, source: ImportSource) -> Table:
    check_lines(text)
    # csv.Sniffer is misled by a title above the header and by commas in a single column.
    tables = (build_table(source, iterate_rows(text, delimiter)) for delimiter in DELIMITERS)
    return max(tables, key=score_table)

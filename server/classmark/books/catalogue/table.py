from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice

from classmark.books.catalogue.schemas import ImportSource, RowErrorCode

# The header is searched for, and the delimiter judged, in this many non-blank rows.
SAMPLE_ROW_COUNT = 30
# A row of only these characters is a horizontal rule, or the delimiters of a blank row.
FILLER_CHARACTERS = "-=_`,;| \t"


@dataclass(frozen=True, slots=True)
class TableRow:
    line_number: int | None
    cells: list[str]
    """Stripped, and without trailing empty cells."""
    error_code: RowErrorCode | None = None


@dataclass(frozen=True)
class Table:
    """The non-blank rows of a file of any format. `rows` is lazy and starts with `sample_rows`."""

    source: ImportSource
    sample_rows: list[TableRow]
    rows: Iterator[TableRow]


def build_table(source: ImportSource, rows: Iterator[TableRow]) -> Table:
    sample_rows = list(islice(rows, SAMPLE_ROW_COUNT))
    return Table(source, sample_rows, chain(sample_rows, rows))


def trim_cells(cells: list[str]) -> list[str]:
    """Returns no cells for a blank row."""
    trimmed = list(map(str.strip, cells))
    if not "".join(trimmed).strip(FILLER_CHARACTERS):
        return []
    while not trimmed[-1]:
        trimmed.pop()
    return trimmed

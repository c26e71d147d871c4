import io
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from zipfile import BadZipFile

from openpyxl import load_workbook
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from classmark.books.catalogue.formats.xlsx_archive import check_archive
from classmark.books.catalogue.headers import recognize_columns
from classmark.books.catalogue.limits import MAX_COLUMN_COUNT, MAX_LINE_COUNT
from classmark.books.catalogue.schemas import ImportSource
from classmark.books.catalogue.table import Table, TableRow, build_table, trim_cells
from classmark.core.errors import InvalidInputError, build_field_error

# openpyxl has no exception type of its own for damaged content. XML errors are SyntaxErrors.
DAMAGE_ERRORS = (
    *(BadZipFile, zlib.error, EOFError, OSError, RuntimeError),
    *(SyntaxError, LookupError, TypeError, ValueError, AttributeError, OverflowError),
)


@contextmanager
def translate_damage_errors() -> Iterator[None]:
    try:
        yield
    except DAMAGE_ERRORS as error:
        message = f"file is not a readable XLSX workbook: {type(error).__name__}"
        raise InvalidInputError(message, code="damaged_file") from error


def format_cell(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, datetime):
        return value.date().isoformat()
    return str(value)


def iterate_rows(sheet: ReadOnlyWorksheet) -> Iterator[TableRow]:
    # Explicit bounds replace the sheet's declared dimensions, which some programs get wrong.
    rows = sheet.iter_rows(max_row=MAX_LINE_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True)
    with translate_damage_errors():
        for line_number, values in enumerate(rows, start=1):
            if values.count(None) == len(values):
                continue
            texts = ["" if value is None else format_cell(value) for value in values]
            if cells := trim_cells(texts):
                yield TableRow(line_number, cells)


def score_table(table: Table) -> tuple[bool, bool]:
    has_title = any("title" in recognize_columns(row.cells) for row in table.sample_rows)
    return has_title, len(table.sample_rows) > 1


def read_xlsx(data: bytes, sheet_name: str | None) -> Table:
    """Reads the sheet named `sheet_name`, or else the first visible one with a title column."""
    with translate_damage_errors():
        check_archive(data)
        workbook = load_workbook(io.BytesIO(data), read_only=True, data_only=True)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    names = [sheet.title for sheet in sheets]
    tables = [
        build_table(
            ImportSource(format="xlsx", sheet_name=sheet.title, sheet_names=names),
            iterate_rows(sheet),
        )
        for sheet in sheets
        if sheet_name in (None, sheet.title)
    ]
    if not tables:
        raise build_field_error("sheetName", f"must be one of {names}, got {sheet_name!r}")
    return max(tables, key=score_table)

"""Refuses an oversized workbook from its ZIP archive, which is much faster than parsing it."""

import io
import re
from typing import IO
from zipfile import ZipFile

from classmark.books.catalogue.limits import MAX_ROW_COUNT, check_row_count
from classmark.core.errors import InvalidInputError, TooLargeError

MAX_EXPANDED_SIZE_BYTES = 250 * 1024 * 1024
# Workbooks expand 5 to 25 times; a zip bomb expands about 1,000 times.
MAX_EXPANSION_RATIO = 100
CHUNK_SIZE_BYTES = 1024 * 1024
# The end of a value or inline text that is not empty. Rows that are only formatted have none.
CELL_VALUE_PATTERN = re.compile(rb"</[vt]>(?<!></[vt]>)")


def count_filled_rows(sheet_xml: IO[bytes]) -> int:
    """May count too few rows in unusual XML. The parser enforces the limit for those."""
    row_count, remainder = 0, b""
    while chunk := sheet_xml.read(CHUNK_SIZE_BYTES):
        *rows, remainder = (remainder[-CHUNK_SIZE_BYTES:] + chunk).split(b"</row>")
        row_count += sum(1 for row in rows if CELL_VALUE_PATTERN.search(row))
    return row_count


def check_archive(data: bytes) -> None:
    with ZipFile(io.BytesIO(data)) as archive:
        names = archive.namelist()
        if not any(name.startswith("xl/") for name in names):
            raise InvalidInputError("file is a ZIP archive but not XLSX", code="unsupported_file")

        # Declared sizes can be trusted, because ZipFile stops reading a member at that size.
        expanded_size = sum(member.file_size for member in archive.infolist())
        limit = min(MAX_EXPANDED_SIZE_BYTES, len(data) * MAX_EXPANSION_RATIO)
        if expanded_size > limit:
            message = f"file must expand to at most {limit} bytes, got {expanded_size}"
            raise TooLargeError(message, code="workbook_too_large")

        for name in {name for name in names if name.startswith("xl/worksheets/")}:
            with archive.open(name) as sheet_xml:
                # One row is the header.
                check_row_count(count_filled_rows(sheet_xml), limit=MAX_ROW_COUNT + 1)

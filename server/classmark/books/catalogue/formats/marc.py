"""Reads binary MARC 21 records as rows of title, author and ISBN."""

import re
from collections.abc import Iterator

from pymarc import MARCReader, Record

from classmark.books.catalogue.limits import check_row_count
from classmark.books.catalogue.schemas import ImportSource
from classmark.books.catalogue.table import Table, TableRow, build_table

RECORD_TERMINATOR = b"\x1d"
# A leader, then a directory of digits that ends with the field terminator.
RECORD_START_PATTERN = re.compile(rb"\d{5}[a-z ].{6}\d{5}.{7}\d+\x1e")
# A full stop is catalogue punctuation, unless it ends an initial or an ellipsis.
TRAILING_PUNCTUATION_PATTERN = re.compile(r"\s?[/:;=,]$|(?<!\b[A-Z])(?<!\.)\.$")
TITLE_SEPARATORS = {"a": " ", "b": ": ", "n": ". ", "p": ". "}
SURNAME_FIRST_INDICATOR = "1"


def is_marc(data: bytes) -> bool:
    return RECORD_START_PATTERN.match(data) is not None


def strip_punctuation(text: str) -> str:
    return TRAILING_PUNCTUATION_PATTERN.sub("", text.strip())


def read_title(record: Record) -> str:
    parts = [
        TITLE_SEPARATORS[code] + strip_punctuation(value)
        for field in record.get_fields("245")
        for code, value in field.subfields
        if code in TITLE_SEPARATORS
    ]
    return "".join(parts).strip()


def read_author(record: Record) -> str:
    """Prefers the main entry, a person or an organisation, to the first added entry."""
    field = record.get("100") or record.get("110") or record.get("700")
    if field is None:
        return ""
    name = strip_punctuation(field.get("a") or "")
    if field.tag == "110" or field.indicator1 != SURNAME_FIRST_INDICATOR:
        return name
    surname, _, forenames = name.partition(", ")
    return f"{forenames} {surname}".strip()


def read_isbns(record: Record) -> str:
    return ", ".join(
        isbn for field in record.get_fields("020") for isbn in field.get_subfields("a")
    )


def iterate_rows(data: bytes) -> Iterator[TableRow]:
    yield TableRow(None, ["Title", "Author", "ISBN"])
    # One reader per record, because a MARCReader stops at the first wrong record length.
    for chunk in filter(None, (chunk.lstrip() for chunk in data.split(RECORD_TERMINATOR))):
        reader = MARCReader(
            chunk + RECORD_TERMINATOR, hide_utf8_warnings=True, utf8_handling="replace"
        )
        if record := next(reader):
            yield TableRow(None, [read_title(record), read_author(record), read_isbns(record)])
        else:
            yield TableRow(None, [], "unreadable_record")


def read_marc(data: bytes) -> Table:
    check_row_count(data.count(RECORD_TERMINATOR))
    return build_table(ImportSource(format="marc"), iterate_rows(data))

"""Finds the header row and recognises its columns."""

import re
import unicodedata

from classmark.books.catalogue.schemas import ColumnField, ColumnMapping
from classmark.books.catalogue.table import TableRow

LAST_NAME_HEADERS = ("authorlastname", "authorlast", "authorsurname", "lastname", "surname")

# In order of preference. "subjects" is absent: in LibraryThing it lists subject headings.
HEADERS_BY_FIELD: dict[ColumnField, tuple[str, ...]] = {
    "title": (
        *("title", "booktitle", "titlesubtitle", "titles", "titleofbook", "bookname"),
        *("nameofbook", "book", "originaltitle"),
    ),
    "author": (
        *("author", "authors", "authorfirstlast", "primaryauthor", "creators", "creator"),
        *("authorname", "bookauthor", "writer", "writtenby", "by", "authorlastfirst", "authorlf"),
        *LAST_NAME_HEADERS,
    ),
    "author_first_name": ("authorfirstname", "authorfirst", "firstname"),
    "isbn": (
        *("isbn", "isbn13", "isbn10", "isbns", "isbnnumber", "isbnno", "isbnissn"),
        *("ean", "ean13", "eanisbn13", "upcisbn10"),
    ),
    "class": ("class", "classname", "classroom", "classgroup", "homeroom"),
    "subject": ("subject", "subjectname", "subjectarea"),
    "grade": ("grade", "gradelevel", "yeargroup", "yearlevel"),
    "copies": (
        *("copies", "numberofcopies", "noofcopies", "ofcopies", "totalcopies", "copycount"),
        *("ownedcopies", "quantity", "qty"),
    ),
    "notes": ("notes", "note", "privatenotes", "comments", "comment", "remarks"),
}


def normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", header).casefold())


def recognize_columns(headers: list[str]) -> ColumnMapping:
    """Maps the preferred column of each field, and every ISBN column: exports fill either."""
    names = [normalize_header(header) for header in headers]
    mapping: ColumnMapping = [
        "isbn" if name in HEADERS_BY_FIELD["isbn"] else "ignored" for name in names
    ]
    for field, known_names in HEADERS_BY_FIELD.items():
        if matches := [name for name in known_names if name in names]:
            mapping[names.index(matches[0])] = field

    has_full_name = "author" in mapping and names[mapping.index("author")] not in LAST_NAME_HEADERS
    return [
        "ignored" if has_full_name and field == "author_first_name" else field for field in mapping
    ]


def score_header(row: TableRow) -> tuple[int, bool]:
    """Ranks by recognised fields. A row of one cell is more likely a title above the header."""
    field_count = len(set(recognize_columns(row.cells)) - {"ignored"})
    return field_count, sum(map(bool, row.cells)) > 1


def find_header_row(sample_rows: list[TableRow]) -> TableRow:
    """Returns the first of the best-ranked rows of `sample_rows`, which must not be empty."""
    return max(sample_rows, key=score_header)

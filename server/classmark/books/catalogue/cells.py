"""Converts the text of one cell to the value of a field."""

import re
import unicodedata
from contextlib import suppress

from classmark.books.catalogue.escaping import unescape_cell
from classmark.books.isbn import normalize_isbn
from classmark.books.models import MAX_BOOK_COPIES

# Control characters other than white space, the zero-width space, the BOM and lone surrogates.
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
PLACEHOLDER_PATTERN = re.compile(r"[\W_]*|#?n/?a|none|null|nan|0(?:[.,]0+)?", re.IGNORECASE)

MAX_ISBN_CELL_LENGTH = 500
ISBN_LABEL_PATTERN = re.compile(r"ISBN(?:-?1[03]\b)?", re.IGNORECASE)
ISBN_CANDIDATE_PATTERN = re.compile(r"\d[\d\s\-\u2010-\u2015]*[\dXx]")
ISBN_SEPARATOR_PATTERN = re.compile(r"[^\dXx]")
SCIENTIFIC_PATTERN = re.compile(r"(\d)[.,](\d+)E\+?\d+", re.IGNORECASE)
# A number format can insert thousands separators into an ISBN.
GROUPED_NUMBER_PATTERN = re.compile(r"\d{1,3}(?:[.,']\d{3}){2,}")
# A spreadsheet drops leading zeros, of which an ISBN-10 has up to three.
MIN_UNPADDED_ISBN_LENGTH = 7

# "1.000" is left alone, because it is 1 or 1000 depending on the locale.
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=^[1-9])(?:[.,](?!000)|[\s'])(?=\d{3}$)")
COPIES_PATTERN = re.compile(r"['x+]?\s?(\d{1,4})(?:[.,]00?)?\s?(?:x|copy|copies)?", re.IGNORECASE)


def clean_cell(cell: str) -> str:
    text = INVISIBLE_PATTERN.sub("", cell).replace("\r\n", "\n").replace("\r", "\n").strip()
    return unicodedata.normalize("NFC", unescape_cell(text))


def is_placeholder(cell: str) -> bool:
    """Whether an ISBN or copies cell, such as `[]` or `n/a`, states that there is no value."""
    return PLACEHOLDER_PATTERN.fullmatch(cell) is not None


def is_scientific_notation(cell: str) -> bool:
    return SCIENTIFIC_PATTERN.fullmatch(cell) is not None


def list_isbn_candidates(cell: str) -> list[str]:
    if match := SCIENTIFIC_PATTERN.fullmatch(cell):
        # With fewer digits the number was rounded, and a matching check digit would be chance.
        digits = match[1] + match[2]
        return [digits] if len(digits) == 13 else []
    if GROUPED_NUMBER_PATTERN.fullmatch(cell):
        return [re.sub(r"\D", "", cell)]
    runs = ISBN_CANDIDATE_PATTERN.findall(ISBN_LABEL_PATTERN.sub("", cell))
    # A space either groups the digits of one ISBN or separates two.
    return [*runs, *(word for run in runs for word in run.split() if len(word) >= 10)]


def parse_isbn(cell: str) -> str | None:
    """Returns the first valid ISBN of `cell`, as ISBN-13."""
    for candidate in list_isbn_candidates(cell[:MAX_ISBN_CELL_LENGTH]):
        number = ISBN_SEPARATOR_PATTERN.sub("", candidate)
        if len(number) >= MIN_UNPADDED_ISBN_LENGTH and number.strip("0"):
            with suppress(ValueError):
                return normalize_isbn(number.zfill(10))
    return None


def parse_copies(cell: str) -> int | None:
    match = COPIES_PATTERN.fullmatch(THOUSANDS_SEPARATOR_PATTERN.sub("", cell))
    return int(match[1]) if match and 1 <= int(match[1]) <= MAX_BOOK_COPIES else None

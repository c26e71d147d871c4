import re
import unicodedata

from stdnum import isbn
from stdnum.util import clean

# 9790 is the prefix of printed music (ISMN), which python-stdnum accepts as an ISBN.
ISBN_PATTERN = re.compile(r"\d{9}[\dX]|(?!9790)97[89]\d{10}", re.ASCII)


def compact_isbn(text: str) -> str:
    """Removes separators and converts decimal digits of any script to ASCII."""
    compacted = clean(text, " -")
    return "".join(str(unicodedata.decimal(char, char)) for char in compacted).strip().upper()


def normalize_isbn(text: str) -> str:
    """Returns the ISBN-13 form of an ISBN-10 or ISBN-13."""
    number = compact_isbn(text)
    if not ISBN_PATTERN.fullmatch(number) or not isbn.is_valid(number):
        raise ValueError(f"isbn must be an ISBN-10 or ISBN-13 with its check digit, got {text!r}")
    return isbn.to_isbn13(number)

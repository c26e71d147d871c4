import codecs
import re

import chardet

from classmark.books.catalogue.formats.delimited import read_delimited
from classmark.books.catalogue.formats.marc import is_marc, read_marc
from classmark.books.catalogue.formats.xlsx import read_xlsx
from classmark.books.catalogue.schemas import ImportSource
from classmark.books.catalogue.table import Table
from classmark.core.errors import InvalidInputError

ZIP_SIGNATURE = b"PK\x03\x04"
ERROR_CODES_BY_MIME_TYPE = {
    "application/pdf": "pdf_file",
    # The container of .xls files, and also of password-protected .xlsx files.
    "application/x-ole-storage": "xls_file",
}
# Short Western lists are mistaken for these, so they are used only on request.
EXCLUDED_ENCODINGS = ["cp1250", "cp1254", "cp1257", "cp1258"]
MARKUP_PATTERN = re.compile(r'\s*(<\?xml|<!doctype|<html|<table|\{\\rtf|\[?\s*\{\s*")', re.I)


def read_text(data: bytes, requested_encoding: str | None) -> Table:
    detection = chardet.detect(
        data,
        max_bytes=len(data),
        encoding_era=chardet.EncodingEra.MODERN_WEB,
        exclude_encodings=EXCLUDED_ENCODINGS,
    )
    if detection["encoding"] is None:
        mime_type = str(detection["mime_type"])
        raise InvalidInputError(
            f"file must be CSV, TSV, XLSX or MARC 21, got {mime_type}",
            code=ERROR_CODES_BY_MIME_TYPE.get(mime_type, "unsupported_file"),
        )

    encoding = requested_encoding or codecs.lookup(detection["encoding"]).name
    text = data.decode(encoding, errors="replace")
    if MARKUP_PATTERN.match(text):
        message = "file must be CSV, TSV, XLSX or MARC 21, got XML, HTML, RTF or JSON"
        raise InvalidInputError(message, code="unsupported_file")
    is_certain = requested_encoding is None and encoding.startswith(("utf", "ascii"))
    source = ImportSource(format="csv", uncertain_encoding=None if is_certain else encoding)
    return read_delimited(text, source)


def read_table(data: bytes, *, encoding: str | None, sheet_name: str | None) -> Table:
    """Chooses the format by content, because phones report unreliable names and MIME types."""
    if not data:
        raise InvalidInputError("file is empty", code="empty_file")
    if data.startswith(ZIP_SIGNATURE):
        return read_xlsx(data, sheet_name)
    if is_marc(data):
        return read_marc(data)
    return read_text(data, encoding)

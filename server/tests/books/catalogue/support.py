import io

from openpyxl import Workbook
from pymarc import Field, Indicators, Record, Subfield

ISBN = "9781234567897"
OTHER_ISBN = "9781234567835"


def upload_file(user, content, **fields):
    """Posts `content`, which is bytes or text to encode as UTF-8, and returns the response."""
    data = content.encode() if isinstance(content, str) else content
    return user.request("POST", "/books/import", files={"file": ("books", data)}, data=fields)


def import_file(user, content, **fields):
    return upload_file(user, content, **fields).raise_for_status().json()


def preview_file(user, content, **fields):
    return import_file(user, content, dryRun="true", **fields)


def list_books(user, *fields):
    """Returns the values of `fields` for each stored book, ordered by title."""
    books = sorted(user.get("/books").json()["items"], key=lambda book: book["title"])
    return [tuple(book[field] for field in fields) for book in books]


def get_counts(report):
    return report["addedCount"], report["mergedCount"], report["skippedCount"]


def list_errors(report):
    return [(error["rowNumber"], error["code"]) for error in report["rowErrors"]]


def build_xlsx(**cells_by_sheet):
    """Each keyword names a sheet and maps cell addresses to values."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, cells in cells_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for address, value in cells.items():
            sheet[address] = value
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_marc(*fields):
    """Each of `fields` is a tag and a dictionary of subfields."""
    record = Record(force_utf8=True)
    for tag, subfields in fields:
        pairs = [Subfield(code, value) for code, value in subfields.items()]
        record.add_field(Field(tag, Indicators("1", " "), pairs))
    return record.as_marc()

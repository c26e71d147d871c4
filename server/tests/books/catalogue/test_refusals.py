import pytest

from classmark.books.catalogue.limits import MAX_FILE_SIZE_BYTES, MAX_ROW_COUNT
from tests.books.catalogue.support import build_marc, build_xlsx, list_books, upload_file

REFUSED_FILES = {
    "no bytes": (b"", "empty_file"),
    "blank lines": (b"\n ,\n", "empty_file"),
    "header only": (b"Title,Author\n", "empty_file"),
    "blank workbook": (build_xlsx(Books={}), "empty_file"),
    "PDF": (b"%PDF-1.7\n1 0 obj\n", "pdf_file"),
    "XLS": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504), "xls_file"),
    "PNG": (b"\x89PNG\r\n\x1a\n" + bytes(64), "unsupported_file"),
    "MARCXML": (b'<?xml version="1.0"?>\n<collection/>', "unsupported_file"),
    "overlong line": (b"Title\n" + b"," * 200_000, "damaged_file"),
    "too many rows": (b"Title\n" + b"Moon\n" * (MAX_ROW_COUNT + 1), "too_many_rows"),
    "too many blank lines": (b"Title\nMoon" + b"\n" * 2_000_000, "too_many_rows"),
    "too many records": (build_marc(("245", {"a": "M"})) * (MAX_ROW_COUNT + 1), "too_many_rows"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(previewer, name):
    content, expected_code = REFUSED_FILES[name]

    assert upload_file(previewer, content).json()["code"] == expected_code


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_above_the_size_limit_is_refused(previewer, excess_bytes):
    response = upload_file(previewer, bytes(MAX_FILE_SIZE_BYTES + excess_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_file_above_the_limit_of_other_routes_is_accepted(previewer):
    content = "Title,Review\n" + f"Moon,{'a' * 100_000}\n" * 100

    assert upload_file(previewer, content, dryRun="true").status_code == 200


@pytest.mark.parametrize(
    ("header", "expected_code"), [("Class", "too_many_classes"), ("Subject", "too_many_subjects")]
)
def test_column_with_too_many_new_names_is_refused(admin, header, expected_code):
    content = f"Title,{header}\n" + "".join(f"Book {index},{index}\n" for index in range(201))

    response = upload_file(admin, content)

    assert (response.json()["code"], list_books(admin)) == (expected_code, [])


def test_import_requires_a_session(client):
    assert client.post("/books/import", files={"file": b"Title\nMoon"}).status_code == 401

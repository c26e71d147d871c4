import pytest

from tests.books.catalogue.support import ISBN, import_file, list_books, preview_file, upload_file

GERMAN_CSV = f"Titel;Autor;EAN\nMomo;Michael Ende;{ISBN}"

EXPORTS = {
    "Goodreads": (
        "Book Id,Title,Author,Author l-f,ISBN,ISBN13,Private Notes,Owned Copies\n"
        f'7,Momo,Michael Ende,"Ende, Michael","=""""","=""{ISBN}""",Signed,2'
    ),
    "Libib": (
        "item_type,title,creators,first_name,last_name,ean_isbn13,upc_isbn10,notes,copies\n"
        "book,Momo,Michael Ende,Michael,Ende,,123456789X,Signed,2"
    ),
    "LibraryThing": (
        "Book Id\tTitle\tPrimary Author\tComment\tISBN\tISBNs\tSubjects\tCopies\n"
        f"7\tMomo\tMichael Ende\tSigned\t[123456789X]\t123456789X, {ISBN}\tTime|Girls\t2"
    ),
    "own sheet": (
        f"Author Last Name,Author First Name,Book title,ISBN #,Qty,Remarks\n"
        f"Ende,Michael,Momo,{ISBN},2,Signed"
    ),
    "original title first": (
        f"original_title,title,authors,isbn,quantity,note\nX,Momo,Michael Ende,{ISBN},2,Signed"
    ),
}


@pytest.mark.parametrize("product", EXPORTS)
def test_columns_are_recognised_by_header(previewer, product):
    [book] = preview_file(previewer, EXPORTS[product])["sampleBooks"]

    values = [
        book[field] for field in ("title", "author", "isbn", "copies", "notes", "subjectName")
    ]
    assert values == ["Momo", "Michael Ende", ISBN, 2, "Signed", None]


def test_preview_of_unknown_headers_offers_the_columns_to_map(previewer):
    report = preview_file(previewer, GERMAN_CSV)

    assert report["blockingCode"] == "title_column_missing"
    assert report["columns"] == [
        {"header": "Titel", "sample": "Momo", "field": "ignored"},
        {"header": "Autor", "sample": "Michael Ende", "field": "ignored"},
        {"header": "EAN", "sample": ISBN, "field": "isbn"},
    ]


def test_import_without_a_title_column_is_refused_with_the_reason(previewer):
    assert upload_file(previewer, GERMAN_CSV).json()["code"] == "title_column_missing"


def test_mapping_assigns_unknown_headers(admin):
    import_file(admin, GERMAN_CSV, mapping=["title", "author", "isbn"])

    assert list_books(admin, "title", "author", "isbn") == [("Momo", "Michael Ende", ISBN)]


def test_mapping_ignores_a_recognised_column(previewer):
    report = preview_file(previewer, "Title,Author\nMomo,Ende", mapping=["title", "ignored"])

    assert report["sampleBooks"][0]["author"] is None


def test_mapping_to_an_unknown_field_is_rejected(previewer):
    assert upload_file(previewer, GERMAN_CSV, mapping=["price"]).status_code == 422


def test_first_row_with_an_isbn_is_a_book(previewer):
    report = preview_file(previewer, f"Momo,{ISBN}\nHoles,", mapping=["title", "isbn"])

    assert (report["hasHeader"], report["addedCount"]) == (False, 2)


def test_first_row_is_a_book_on_request(previewer):
    report = preview_file(previewer, "Momo\nHoles", mapping=["title"], hasHeader="false")

    assert report["addedCount"] == 2

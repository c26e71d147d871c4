import pytest

from tests.books.catalogue.support import ISBN, list_errors, preview_file


def preview_cell(user, header, cell):
    quoted_cell = cell.replace('"', '""')
    report = preview_file(user, f'Title,{header}\nMoon,"{quoted_cell}"')
    return report["sampleBooks"][0], [code for _, code in list_errors(report)]


@pytest.mark.parametrize(
    ("cell", "expected_isbn", "expected_errors"),
    [
        ("123456789", "9780123456786", []),
        ("123456789.0", "9780123456786", []),
        ('="123456789X"', ISBN, []),
        ("[123456789X]", ISBN, []),
        ("ISBN-13: 978-1-234-56789-7 (pbk.)", ISBN, []),
        ("978 1 234 56789 7", ISBN, []),
        ("9780000000001, 9781234567897", ISBN, []),
        ("9781234567897 50599", ISBN, []),
        ("9,781,234,567,897", ISBN, []),
        ("9.781234567897E+12", ISBN, []),
        ("n/a", None, []),
        ("9.78123E+12", None, ["rounded_isbn"]),
        ("9780000000001", None, ["invalid_isbn"]),
        ("9790123456785", None, ["invalid_isbn"]),
        ("0000000000", None, ["invalid_isbn"]),
    ],
)
def test_isbn_cell_is_repaired_or_reported(previewer, cell, expected_isbn, expected_errors):
    book, errors = preview_cell(previewer, "ISBN", cell)

    assert (book["isbn"], errors) == (expected_isbn, expected_errors)


@pytest.mark.parametrize(
    ("cell", "expected_copies", "expected_errors"),
    [
        ("28", 28, []),
        ("3.0", 3, []),
        ("3 copies", 3, []),
        ("", 1, []),
        ("1,200", 1200, []),
        ("0", 1, []),
        ("0.0", 1, []),
        ("-2", 1, ["invalid_copies"]),
        ("2.5", 1, ["invalid_copies"]),
        ("1.000", 1, ["invalid_copies"]),
        ("10000", 1, ["invalid_copies"]),
    ],
)
def test_copies_cell_is_read_or_reported(previewer, cell, expected_copies, expected_errors):
    book, errors = preview_cell(previewer, "Copies", cell)

    assert (book["copies"], errors) == (expected_copies, expected_errors)


def test_overlong_text_is_truncated_and_reported(previewer):
    book, errors = preview_cell(previewer, "Author", "a" * 501)

    assert (book["author"], errors) == ("a" * 499 + "…", ["text_truncated"])


def test_notes_keep_their_line_breaks(previewer):
    book, _ = preview_cell(previewer, "Notes", "Torn\r\ncover")

    assert book["notes"] == "Torn\ncover"


def test_second_isbn_column_is_used_where_the_first_is_rounded(previewer):
    report = preview_file(previewer, "title,isbn13,isbn\nMoon,9.78123E+12,123456789X")

    assert (report["sampleBooks"][0]["isbn"], report["rowErrors"]) == (ISBN, [])

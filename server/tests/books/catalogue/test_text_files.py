import pytest

from tests.books.catalogue.support import (
    ISBN,
    import_file,
    list_books,
    list_errors,
    preview_file,
    upload_file,
)

HEADER = "Title,Author,ISBN\n"
ROWS = f"Esperanza Rising,Pam Muñoz Ryan,{ISBN}\nMatilda,Roald Dahl,\n"
CSV = HEADER + ROWS
POLISH_CSV = "title,author\nChłopi,Władysław Reymont".encode("cp1250")

VARIANTS = {
    "commas": CSV,
    "semicolons": CSV.replace(",", ";"),
    "tabs": CSV.replace(",", "\t"),
    "carriage returns": CSV.replace("\n", "\r"),
    "UTF-16": CSV.encode("utf-16"),
    "Windows-1252": CSV.encode("cp1252"),
    "decomposed accents": CSV.replace("ñ", "n\u0303"),
    "title above the header": "Room 4, autumn\n\n" + CSV.replace(",", ";"),
    "blank rows": CSV.replace("\n", "\n\n,,\n"),
    "rule below the header": HEADER + "---,---,---\n" + ROWS,
    "upper-case headers": HEADER.upper() + ROWS,
    "repeated header": CSV + HEADER,
}


def list_samples(report, *fields):
    return [tuple(book[field] for field in fields) for book in report["sampleBooks"]]


@pytest.mark.parametrize("variant", VARIANTS)
def test_list_gives_the_same_books_however_it_is_saved(previewer, variant):
    report = preview_file(previewer, VARIANTS[variant])

    assert report["rowCount"] == 2
    assert list_samples(report, "title", "author", "isbn") == [
        ("Esperanza Rising", "Pam Muñoz Ryan", ISBN),
        ("Matilda", "Roald Dahl", None),
    ]


def test_file_with_bom_and_arabic_indic_digits_gives_one_book(admin):
    import_file(admin, "\ufefftitle,isbn\nMoon,٩٧٨١٢٣٤٥٦٧٨٩٧")

    assert list_books(admin, "title", "isbn") == [("Moon", ISBN)]


def test_one_windows_1252_row_is_decoded_without_a_choice(admin):
    import_file(admin, "title,author\nEsperanza Rising,Pam Muñoz Ryan".encode("cp1252"))

    assert list_books(admin, "author") == [("Pam Muñoz Ryan",)]


def test_preview_of_windows_1250_shows_the_row_and_the_encoding(previewer):
    report = preview_file(previewer, POLISH_CSV)

    assert len(report["sampleBooks"]) == 1
    assert report["source"]["uncertainEncoding"] is not None


def test_chosen_encoding_gives_the_text_as_typed(admin):
    import_file(admin, POLISH_CSV, encoding="windows-1250")

    assert list_books(admin, "title", "author") == [("Chłopi", "Władysław Reymont")]


def test_unicode_file_has_no_uncertain_encoding(previewer):
    assert preview_file(previewer, CSV)["source"]["uncertainEncoding"] is None


def test_accented_rows_come_first_when_the_encoding_is_uncertain(previewer):
    content = (HEADER + "Holes,Louis Sachar\n" * 10 + ROWS).encode("cp1252")

    assert preview_file(previewer, content)["sampleBooks"][0]["title"] == "Esperanza Rising"


def test_bytes_that_the_chosen_encoding_lacks_are_reported(previewer):
    report = preview_file(previewer, POLISH_CSV, encoding="utf-8")

    assert list_errors(report) == [(1, "unreadable_characters")]


@pytest.mark.parametrize("encoding", ["klingon", "zlib", "unicode_escape"])
def test_unsupported_encoding_is_rejected(previewer, encoding):
    assert list(upload_file(previewer, CSV, encoding=encoding).json()["fieldErrors"]) == [
        "encoding"
    ]


def test_single_column_keeps_its_commas(previewer):
    report = preview_file(previewer, "Title\nOne Fish, Two Fish\nHoles")

    assert list_samples(report, "title") == [("One Fish, Two Fish",), ("Holes",)]


def test_unclosed_quote_affects_only_its_row(previewer):
    report = preview_file(previewer, HEADER + '"Holes,Louis Sachar\n' + ROWS)

    assert (report["addedCount"], list_errors(report)) == (3, [(1, "unbalanced_quotes")])


def test_row_wider_than_the_header_is_reported(previewer):
    report = preview_file(previewer, "Title,Author\nOne Fish, Two Fish,Dr. Seuss")

    assert list_errors(report) == [(1, "extra_cells")]

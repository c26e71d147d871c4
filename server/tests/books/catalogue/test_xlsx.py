import io
import tracemalloc
from zipfile import ZIP_DEFLATED, ZipFile

from classmark.books.catalogue.limits import MAX_ROW_COUNT
from tests.books.catalogue.support import (
    ISBN,
    build_xlsx,
    get_counts,
    import_file,
    list_books,
    preview_file,
    upload_file,
)

STRAY_CELL_XLSX = build_xlsx(Books={"A1": "Title", "A2": 1984, "Z1048576": "x"})
MULTI_SHEET_XLSX = build_xlsx(
    Cover={"A1": "Our library", "A2": "Autumn"},
    Fiction={"A1": "Title", "A2": "Holes"},
    Poetry={"A1": "Title", "A2": "Love That Dog"},
)


def replace_sheet(content):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(STRAY_CELL_XLSX)) as source, ZipFile(output, "w", ZIP_DEFLATED) as copy:
        for name in source.namelist():
            copy.writestr(name, content if name.endswith("sheet1.xml") else source.read(name))
    return output.getvalue()


def test_number_is_imported_as_a_title_despite_a_stray_cell(admin):
    report = import_file(admin, STRAY_CELL_XLSX)

    assert (list_books(admin, "title"), get_counts(report)) == ([("1984",)], (1, 0, 1))


def test_stray_cell_in_the_last_row_takes_little_memory(previewer):
    tracemalloc.start()
    preview_file(previewer, STRAY_CELL_XLSX)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 30 * 1024 * 1024


def test_numeric_isbn_keeps_its_digits(previewer):
    content = build_xlsx(Books={"B3": "Title", "C3": "ISBN", "B4": "Moon", "C4": float(ISBN)})

    assert preview_file(previewer, content)["sampleBooks"][0]["isbn"] == ISBN


def test_first_sheet_with_a_title_column_is_read(previewer):
    source = preview_file(previewer, MULTI_SHEET_XLSX)["source"]

    assert (source["sheetName"], source["sheetNames"]) == (
        "Fiction",
        ["Cover", "Fiction", "Poetry"],
    )


def test_requested_sheet_is_read(previewer):
    report = preview_file(previewer, MULTI_SHEET_XLSX, sheetName="Poetry")

    assert report["sampleBooks"][0]["title"] == "Love That Dog"


def test_unknown_sheet_is_rejected(previewer):
    response = upload_file(previewer, MULTI_SHEET_XLSX, sheetName="Drama")

    assert list(response.json()["fieldErrors"]) == ["sheetName"]


def test_zip_bomb_is_refused(previewer):
    response = upload_file(previewer, replace_sheet(b" " * 20_000_000))

    assert (response.status_code, response.json()["code"]) == (413, "workbook_too_large")


def test_sheet_above_the_row_limit_is_refused_before_it_is_parsed(previewer):
    rows = "".join(f"<row><c><v>{index}</v></c></row>" for index in range(MAX_ROW_COUNT + 2))

    response = upload_file(previewer, replace_sheet(f"<unparseable {rows}"))

    assert response.json()["code"] == "too_many_rows"


def test_damaged_sheet_is_refused(previewer):
    assert upload_file(previewer, replace_sheet(b"<worksheet>")).json()["code"] == "damaged_file"


def test_truncated_workbook_is_refused(previewer):
    assert upload_file(previewer, STRAY_CELL_XLSX[:2000]).json()["code"] == "damaged_file"

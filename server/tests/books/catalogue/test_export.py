import csv
import io

import pytest

from classmark.books.catalogue.escaping import escape_cell, unescape_cell
from tests.books.catalogue.support import ISBN, get_counts, import_file, list_books


def export_file(user):
    return user.get("/books/export").raise_for_status().content


def read_export(user):
    return list(csv.DictReader(io.StringIO(export_file(user).decode("utf-8-sig"))))


def test_export_lists_every_field(admin):
    class_id, subject_id = admin.create("classes")["id"], admin.create("subjects")["id"]
    values = {"author": "Zoë Łukasz", "isbn": ISBN, "gradeLevel": "4", "copies": 3, "notes": "New"}
    admin.create("books", classId=class_id, subjectId=subject_id, **values)

    assert read_export(admin) == [
        {
            "ISBN": "978-1234567897",
            "Title": "Matilda",
            "Author": "Zoë Łukasz",
            "Class": "4B",
            "Subject": "English",
            "Grade": "4",
            "Copies": "3",
            "Notes": "New",
        }
    ]


def test_export_leaves_out_other_schools(admin, outsider):
    outsider.create("books")

    assert read_export(admin) == []


def test_formula_is_exported_as_text(admin):
    admin.create("books", title="=1+1")

    assert read_export(admin)[0]["Title"] == "'=1+1"


def test_imported_export_gives_the_same_books(admin, outsider):
    fields = ("title", "author", "isbn", "gradeLevel", "copies", "notes")
    admin.create("books", title="=1+1", isbn=ISBN, gradeLevel="4-5", notes='Torn; "old",\nfaded')
    admin.create("books", title="王小明", author="@home", copies=28)

    import_file(outsider, export_file(admin))

    assert list_books(outsider, *fields) == list_books(admin, *fields)


def test_importing_the_own_export_adds_nothing(admin):
    admin.create("books", title="Two  spaces", author="Ann Lee")

    assert get_counts(import_file(admin, export_file(admin))) == (0, 1, 0)


@pytest.mark.parametrize("text", ["=A1", "+1", "-1", "@A1", "007", "11/22/63", "'=A1", '="x"'])
def test_text_that_a_spreadsheet_would_change_is_escaped_reversibly(text):
    assert (escape_cell(text), unescape_cell(escape_cell(text))) == (f"'{text}", text)


@pytest.mark.parametrize("text", ["1984", "4B", "'Salem's Lot", "'48"])
def test_other_text_is_left_unchanged(text):
    assert (escape_cell(text), unescape_cell(text)) == (text, text)

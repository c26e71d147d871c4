from concurrent.futures import ThreadPoolExecutor

from classmark.books.catalogue.storage import INSERT_BATCH_SIZE
from tests.books.catalogue.support import (
    ISBN,
    OTHER_ISBN,
    get_counts,
    import_file,
    list_books,
    list_errors,
    preview_file,
)

HEADER = "Title,Author,ISBN,Copies\n"
MOON_ROW = f"Moon,Ann Lee,{ISBN},2\n"
HOLES_ROW = "Holes,Louis Sachar,,3\n"


def list_names(user, resource):
    return {record["id"]: record["name"] for record in user.get(f"/{resource}").json()["items"]}


def test_preview_writes_nothing(admin):
    report = preview_file(admin, "Title,Class\nMoon,4B")

    assert (get_counts(report), list_books(admin), list_names(admin, "classes")) == (
        (1, 0, 0),
        [],
        {},
    )


def test_imported_books_reach_other_members_through_the_feed(admin, teacher):
    cursor = admin.pull()["cursor"]

    import_file(teacher, HEADER + MOON_ROW)

    [book] = admin.pull(cursor=cursor)["changes"]["books"]
    assert (book["title"], book["createdBy"]) == ("Moon", teacher.user_id)


def test_blank_isbn_cells_give_separate_books(admin):
    report = import_file(admin, 'Title,ISBN\nA,\nB,=""\nC,[]')

    assert list_books(admin, "title", "isbn") == [("A", None), ("B", None), ("C", None)]
    assert report["rowErrors"] == []


def test_row_without_a_title_is_skipped_and_named(admin):
    report = import_file(admin, "Title,Author\nA,\n,Ann Lee\nC,\nD,\nE,")

    assert (get_counts(report), report["rowCount"], len(list_books(admin))) == ((4, 0, 1), 5, 4)
    assert report["rowErrors"] == [
        {
            "rowNumber": 2,
            "lineNumber": 3,
            "code": "missing_title",
            "isSkipped": True,
            "title": "",
            "value": "Ann Lee",
        }
    ]


def test_reordered_file_adds_only_its_new_row(admin):
    import_file(admin, HEADER + MOON_ROW + HOLES_ROW)

    report = import_file(admin, HEADER + HOLES_ROW + "Momo,,,\n" + MOON_ROW)

    assert get_counts(report) == (1, 2, 0)
    assert list_books(admin, "title", "copies") == [("Holes", 3), ("Momo", 1), ("Moon", 2)]


def test_stored_book_is_left_unchanged(admin):
    book = admin.create("books", title="The Moon", isbn=ISBN)

    import_file(admin, HEADER + MOON_ROW)

    assert list_books(admin, "title", "revision") == [("The Moon", book["revision"])]


def test_row_without_an_isbn_matches_by_title_and_author(admin):
    admin.create("books", title="HOLES", author="Louis  Sachar", isbn=ISBN)

    assert get_counts(import_file(admin, HEADER + HOLES_ROW)) == (0, 1, 0)


def test_typographic_punctuation_does_not_prevent_a_match(admin):
    admin.create("books", title="Charlotte\u2019s Web", author="E. B. White")

    assert get_counts(import_file(admin, HEADER + "Charlotte's Web,EB White")) == (0, 1, 0)


def test_total_row_is_skipped_and_named(previewer):
    report = preview_file(previewer, HEADER + MOON_ROW + "Total,,,2")

    assert (get_counts(report), list_errors(report)) == ((1, 0, 1), [(2, "total_row")])


def test_editions_with_different_isbns_are_separate_books(previewer):
    content = HEADER + MOON_ROW + MOON_ROW.replace(ISBN, OTHER_ISBN)

    assert get_counts(preview_file(previewer, content)) == (2, 0, 0)


def test_books_of_another_school_are_not_matched(admin, outsider):
    import_file(outsider, HEADER + MOON_ROW)

    assert get_counts(import_file(admin, HEADER + MOON_ROW)) == (1, 0, 0)


def test_repeated_rows_become_copies_of_one_book(admin):
    report = import_file(admin, HEADER + (MOON_ROW + HOLES_ROW) * 2)

    assert get_counts(report) == (2, 2, 0)
    assert list_books(admin, "title", "copies") == [("Holes", 6), ("Moon", 4)]


def test_repeated_isbn_with_another_title_is_reported(previewer):
    report = preview_file(previewer, HEADER + MOON_ROW + f"Sun,,{ISBN}")

    assert list_errors(report) == [(2, "duplicate_isbn")]


def test_simultaneous_imports_add_each_book_once(admin):
    with ThreadPoolExecutor() as executor:
        reports = executor.map(lambda _: import_file(admin, HEADER + HOLES_ROW), range(3))

    assert sorted(report["addedCount"] for report in reports) == [0, 0, 1]


def test_file_longer_than_one_batch_is_stored_completely(admin):
    row_count = INSERT_BATCH_SIZE + 1
    content = "Title\n" + "".join(f"Book {index}\n" for index in range(row_count))
    import_file(admin, content)

    assert get_counts(preview_file(admin, content)) == (0, row_count, 0)


def test_capped_error_list_starts_with_skipped_rows(previewer):
    report = preview_file(previewer, "Title,ISBN\n" + "Moon,bad\n" * 1200 + ",bad")

    assert (report["rowErrorCount"], len(report["rowErrors"])) == (1201, 1000)
    assert list_errors(report)[0] == (1201, "missing_title")


def test_class_and_subject_are_matched_by_name(admin):
    class_id, subject_id = admin.create("classes")["id"], admin.create("subjects")["id"]

    import_file(admin, "Title,Class,Subject,Grade\nMoon,4 b,ENGLISH,4")

    assert list_books(admin, "classId", "subjectId", "gradeLevel") == [(class_id, subject_id, "4")]


def test_preview_names_the_classes_and_subjects_to_create(previewer):
    report = preview_file(previewer, "Title,Class,Subject\nA,5C,Art\nB,5c,\nC,,Music")

    assert (report["newClassNames"], report["newSubjectNames"]) == (["5C"], ["Art", "Music"])


def test_missing_class_and_subject_are_created(admin):
    import_file(admin, "Title,Class,Subject\nMoon,5C,Art")

    [(class_id, subject_id)] = list_books(admin, "classId", "subjectId")
    assert list_names(admin, "classes") == {class_id: "5C"}
    assert list_names(admin, "subjects") == {subject_id: "Art"}

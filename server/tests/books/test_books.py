import pytest

from tests.support.api import create_id, format_time
from tests.support.records import create_plan

ISBN = "9781234567897"


def adjust_copies(user, book, delta, mutation_id=None):
    body = {"mutationId": mutation_id or create_id(), "delta": delta}
    return user.post(f"/books/{book['id']}/copies", body)


@pytest.mark.parametrize(
    ("isbn", "expected"),
    [
        ("1-234-56789-X", ISBN),
        ("123456789x", ISBN),
        ("٩٧٨١٢٣٤٥٦٧٨٩٧", ISBN),
        ("1234567830", "9781234567835"),
        ("9798123456781", "9798123456781"),
        (" ", None),
    ],
)
def test_isbn_is_stored_as_isbn13(admin, isbn, expected):
    assert admin.create("books", isbn=isbn)["isbn"] == expected


@pytest.mark.parametrize(
    "isbn", ["9780000000001", "12345X7890", "5012345678900", "9790123456785", "123456789"]
)
def test_invalid_isbn_is_rejected(admin, isbn):
    assert list(admin.save("books", isbn=isbn).json()["fieldErrors"]) == ["isbn"]


def test_duplicate_isbn_returns_the_existing_book(admin):
    book = admin.create("books", isbn=ISBN)

    error = admin.save("books", isbn="123456789X").json()

    assert (error["code"], error["conflict"]["id"]) == ("duplicate_isbn", book["id"])


def test_two_schools_can_hold_the_same_isbn(admin, outsider):
    admin.create("books", isbn=ISBN)

    assert outsider.save("books", isbn=ISBN).status_code == 200


def test_creator_comes_from_the_session(admin):
    assert admin.create("books", createdBy=create_id())["createdBy"] == admin.user_id


def test_copies_added_on_two_devices_both_count(admin, teacher):
    book = admin.create("books", copies=2)
    adjust_copies(admin, book, 1)

    assert adjust_copies(teacher, book, 1).json()["copies"] == 4


def test_repeated_copy_adjustment_is_applied_once(admin):
    book, mutation_id = admin.create("books"), create_id()
    adjust_copies(admin, book, 1, mutation_id)

    assert adjust_copies(admin, book, 1, mutation_id).json()["copies"] == 2


def test_copy_adjustment_below_one_copy_is_rejected(admin):
    assert adjust_copies(admin, admin.create("books"), -1).json()["code"] == "copies_out_of_range"


def test_delete_removes_draft_tags(admin):
    book = admin.create("books")
    tag = admin.create("tags", targetId=book["id"])

    admin.delete(f"/books/{book['id']}")

    assert admin.get(f"/tags/{tag['id']}").status_code == 404


def test_delete_archives_printed_tags(admin):
    book = admin.create("books")
    tag = admin.create("tags", targetId=book["id"], state="printed", printedAt=format_time())

    admin.delete(f"/books/{book['id']}")

    assert admin.read("tags", tag)["state"] == "archived"


def test_delete_unlinks_the_book_from_plans(admin, teacher):
    book = admin.create("books")
    plan = create_plan(teacher, bookIds=[book["id"]])

    admin.delete(f"/books/{book['id']}")

    assert teacher.read("plans", plan)["bookIds"] == []

from datetime import UTC, datetime

from tests.support.api import build_edit, format_time


def test_edits_of_different_fields_both_survive(admin):
    book = admin.create("books")
    admin.update("books", book, author="Roald Dahl")

    saved = admin.update("books", book, notes="Torn", edited_at=format_time(minutes=-30)).json()

    assert (saved["author"], saved["notes"]) == ("Roald Dahl", "Torn")


def test_earlier_edit_of_the_same_field_is_superseded(admin):
    book = admin.create("books")
    admin.update("books", book, title="Later")

    saved = admin.update("books", book, title="Earlier", edited_at=format_time(minutes=-30)).json()

    assert (saved["title"], saved["supersededFields"]) == ("Later", ["title"])


def test_earlier_edit_with_the_same_value_is_not_reported(admin):
    book = admin.create("books")
    admin.update("books", book, title="Same")

    saved = admin.update("books", book, title="Same", edited_at=format_time(minutes=-30)).json()

    assert saved["supersededFields"] == []


def test_future_time_is_clamped(admin):
    book = admin.create("books")

    saved = admin.update("books", book, title="Future", edited_at=format_time(days=1)).json()

    assert datetime.fromisoformat(saved["updatedAt"]) <= datetime.now(UTC)


def test_future_time_does_not_block_a_later_edit(admin):
    book = admin.create("books")
    admin.update("books", book, title="Future", edited_at=format_time(days=1))

    assert admin.update("books", book, title="Later").json()["title"] == "Later"


def test_repeated_put_changes_nothing(admin):
    edit = build_edit("books", updatedAt=format_time())
    first = admin.put(f"/books/{edit['id']}", edit).json()

    assert admin.put(f"/books/{edit['id']}", edit).json() == first


def test_edit_of_a_deleted_record_is_rejected(admin):
    book = admin.create("books")
    admin.delete(f"/books/{book['id']}")

    response = admin.update("books", book, title="Back", edited_at=format_time(days=1))

    assert (response.status_code, response.json()["code"]) == (409, "record_deleted")


def test_repeated_delete_succeeds(admin):
    book = admin.create("books")
    first = admin.delete(f"/books/{book['id']}").json()

    assert admin.delete(f"/books/{book['id']}").json() == first


def test_server_field_cannot_be_listed_as_changed(admin):
    response = admin.update("books", admin.create("books"), createdBy=None)

    assert list(response.json()["fieldErrors"]) == ["changedFields"]


def test_optional_reference_to_a_deleted_record_is_dropped(admin):
    class_group = admin.create("classes")
    admin.delete(f"/classes/{class_group['id']}")

    assert admin.create("books", classId=class_group["id"])["classId"] is None


def test_required_reference_to_a_deleted_record_is_rejected(admin):
    class_group = admin.create("classes")
    admin.delete(f"/classes/{class_group['id']}")

    assert admin.save("students", classId=class_group["id"]).json()["code"] == "invalid_reference"

from concurrent.futures import ThreadPoolExecutor

from tests.support.api import build_edit
from tests.support.records import create_entry


def list_book_ids(page):
    return [book["id"] for book in page["changes"]["books"]]


def test_first_pull_has_the_school_and_its_member(admin):
    changes = admin.pull()["changes"]

    assert changes["schools"][0]["id"] == admin.school_id
    assert changes["members"][0]["userId"] == admin.user_id


def test_pull_returns_only_changes_after_the_cursor(admin):
    admin.create("books")
    cursor = admin.pull()["cursor"]
    book = admin.create("books")

    assert list_book_ids(admin.pull(cursor=cursor)) == [book["id"]]


def test_pull_reports_a_deletion(admin):
    book = admin.create("books")
    cursor = admin.pull()["cursor"]

    admin.delete(f"/books/{book['id']}")

    assert admin.pull(cursor=cursor)["deletedIds"]["books"] == [book["id"]]


def test_limit_cuts_the_feed_across_tables(admin):
    cursor = admin.pull()["cursor"]
    first_book, _, second_book = [admin.create(name) for name in ("books", "classes", "books")]

    first = admin.pull(cursor=cursor, limit=2)
    second = admin.pull(cursor=first["cursor"], limit=2)

    assert (list_book_ids(first), first["hasMore"]) == ([first_book["id"]], True)
    assert (list_book_ids(second), second["hasMore"]) == ([second_book["id"]], False)


def test_cursor_misses_no_row_of_concurrent_writers(admin):
    edits = [build_edit("books") for _ in range(60)]
    page = admin.pull()
    pulled_ids = set()

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(admin.put, f"/books/{edit['id']}", edit) for edit in edits]
        for write in writes:
            write.result()
            page = admin.pull(cursor=page["cursor"])
            pulled_ids.update(list_book_ids(page))

    assert pulled_ids == {edit["id"] for edit in edits}


def test_teacher_pulls_no_invites(teacher):
    assert teacher.pull()["changes"]["invites"] == []


def test_usage_events_are_not_pulled(admin):
    admin.create("events")

    assert "events" not in admin.pull()["changes"]


def test_row_that_becomes_hidden_arrives_as_a_deletion(admin, teacher):
    entry = create_entry(admin, teacherId=teacher.user_id)
    cursor = teacher.pull()["cursor"]

    admin.update("entries", entry, teacherId=admin.user_id)

    assert teacher.pull(cursor=cursor)["deletedIds"]["entries"] == [entry["id"]]


def test_cursor_expires_when_the_role_changes(admin, teacher):
    cursor = teacher.pull()["cursor"]

    admin.update("members", teacher.get("/me").json()["member"], role="admin")

    assert teacher.get("/sync", cursor=cursor).status_code == 410


def test_cursor_expires_when_the_sync_epoch_changes(admin, database):
    cursor = admin.pull()["cursor"]

    database.execute(
        "UPDATE revision_counters SET sync_epoch = gen_random_uuid() WHERE school_id = %s",
        [admin.school_id],
    )

    assert admin.get("/sync", cursor=cursor).status_code == 410


def test_malformed_cursor_is_rejected(admin):
    assert admin.get("/sync", cursor="start").status_code == 422

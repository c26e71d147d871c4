from uuid import uuid4

import pytest
from psycopg.types.json import Jsonb
from redis import Redis

from tests.support.api import open_second_session, set_role, sign_in
from tests.support.media import PNG, count_objects, create_media
from tests.support.records import create_entry, create_plan
from tests.support.scans import list_tables_containing
from tests.support.sockets import open_subscribed_socket


def create_personal_data(admin, user, database):
    """Stores a unique text in each kind of the user's data, and returns the text."""
    marker = f"personal{uuid4().hex}"
    user.update("members", user.get("/me").json()["member"], displayName=marker)
    create_plan(user, title=marker)
    create_entry(admin, teacherId=user.user_id, room=marker)
    admin.create("classes", teacherIds=[user.user_id])
    user.create("tags", studentName=marker)
    user.create("events")
    create_media(user, fileName=marker)
    user.create("books", coverMediaId=create_media(user, PNG, fileName=marker)["id"])
    admin.post(f"/members/{user.user_id}/reset-code")
    database.execute(
        "INSERT INTO plan_generations (id, user_id, school_id, request, status, created_at,"
        " deadline_at) VALUES (gen_random_uuid(), %s, %s, %s, 'queued', now(), now())",
        (user.user_id, user.school_id, Jsonb({"notes": marker})),
    )
    return marker


def list_remaining_tables(database, user, marker):
    texts = {"marker": marker, "email": user.email, "id": user.user_id}
    return {name: list_tables_containing(database, text) for name, text in texts.items()}


# The tombstone of the membership is how other devices learn of the deletion.
EXPECTED_TABLES = {"marker": [], "email": [], "id": ["tombstones"]}


def test_no_table_holds_a_deleted_users_data(admin, teacher, database, storage):
    marker = create_personal_data(admin, teacher, database)

    assert teacher.delete("/me").status_code == 204

    assert list_remaining_tables(database, teacher, marker) == EXPECTED_TABLES


def test_no_table_holds_data_left_in_a_former_school(admin, teacher, outsider, database, storage):
    marker = create_personal_data(admin, teacher, database)
    teacher.delete(f"/members/{teacher.user_id}")
    teacher.post("/invites/redeem", {"code": outsider.create("invites")["code"]})

    teacher.delete("/me")

    assert list_remaining_tables(database, teacher, marker) == EXPECTED_TABLES


def test_founder_who_hands_the_school_over_leaves_no_data(admin, teacher, database, storage):
    set_role(admin, teacher, "admin")
    marker = create_personal_data(teacher, admin, database)
    admin.post(f"/members/{teacher.user_id}/reset-code")

    admin.delete("/me", deleteSchool=True)

    assert list_remaining_tables(database, admin, marker) == EXPECTED_TABLES
    assert teacher.get(f"/schools/{teacher.school_id}").json()["createdBy"] is None


def test_no_redis_key_holds_a_deleted_users_email(teacher, redis_url):
    sign_in(teacher, "incorrect")

    teacher.delete("/me")

    with Redis.from_url(redis_url) as redis:
        assert redis.keys(f"*{teacher.email.partition('@')[0]}*") == []


def test_deletion_removes_the_users_pdfs_and_keeps_the_schools_covers(teacher, storage):
    files = [create_media(teacher), create_media(teacher, PNG)]

    teacher.delete("/me")

    assert [count_objects(storage, media) for media in files] == [0, 1]


def test_deletion_succeeds_while_the_object_store_is_unavailable(
    teacher, storage, settings, monkeypatch
):
    create_media(teacher)
    monkeypatch.setattr(settings, "s3_bucket", None)

    assert teacher.delete("/me").status_code == 204


@pytest.mark.parametrize("has_left", [False, True])
def test_feed_drops_the_users_records_and_updates_their_books(admin, teacher, has_left):
    plan, tag, book = create_plan(teacher), teacher.create("tags"), teacher.create("books")
    if has_left:
        teacher.delete(f"/members/{teacher.user_id}")
    previous_page = admin.pull()

    teacher.delete("/me")

    page = admin.pull(cursor=previous_page["cursor"])
    assert [page["deletedIds"][resource] for resource in ("plans", "tags", "invites")] == [
        [plan["id"]],
        [tag["id"]],
        [previous_page["changes"]["invites"][0]["id"]],
    ]
    [changed_book] = page["changes"]["books"]
    assert (changed_book["id"], changed_book["createdBy"]) == (book["id"], None)


def test_users_other_devices_learn_of_the_deletion(teacher):
    with open_subscribed_socket(open_second_session(teacher)) as socket:
        teacher.delete("/me")

        assert socket.receive()["reason"] == "account_deleted"


def test_last_administrator_is_refused_without_confirmation_and_loses_nothing(admin):
    plan = create_plan(admin)

    response = admin.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")
    assert admin.read("plans", plan)["id"] == plan["id"]


@pytest.mark.parametrize("path", ["/me", "/schools/{school_id}"])
def test_nothing_of_a_deleted_school_remains(admin, teacher, database, storage, path):
    create_personal_data(admin, teacher, database)
    class_id = admin.create("classes")["id"]
    admin.create("students", classId=class_id)
    admin.create("tags", targetId=admin.create("books", classId=class_id)["id"])
    files = [create_media(teacher), create_media(admin, PNG)]

    admin.delete(path.format(school_id=admin.school_id), deleteSchool=True).raise_for_status()

    assert list_tables_containing(database, admin.school_id) == []
    assert list_tables_containing(database, teacher.user_id) == ["sessions", "users"]
    assert [count_objects(storage, media) for media in files] == [0, 0]


def test_other_members_of_a_deleted_school_keep_an_account_without_a_school(admin, teacher):
    with open_subscribed_socket(teacher) as socket:
        admin.delete("/me", deleteSchool=True)

        assert socket.receive()["reason"] == "not_a_member"
    assert teacher.get("/me").json()["member"] is None

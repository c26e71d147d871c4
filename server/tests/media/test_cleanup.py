import pytest

from classmark.media.cleanup import delete_expired_media
from tests.support.media import PDF, PNG, count_objects, create_media, run_job


def set_age(database, media, age_days):
    statement = "UPDATE media_files SET created_at = now() - %s * interval '1 day' WHERE id = %s"
    database.execute(statement, (age_days, media["id"]))


@pytest.mark.parametrize(
    ("content", "age_days", "expected_count"),
    [(PDF, 89, 1), (PDF, 91, 0), (PNG, 29, 1), (PNG, 31, 0)],
)
def test_pdfs_and_unused_covers_expire(
    admin, settings, database, storage, content, age_days, expected_count
):
    media = create_media(admin, content)
    set_age(database, media, age_days)

    run_job(settings, delete_expired_media)

    assert count_objects(storage, media) == expected_count


def test_cover_of_a_book_never_expires(admin, settings, database, storage):
    media = create_media(admin, PNG)
    admin.create("books", coverMediaId=media["id"])
    set_age(database, media, 1000)

    run_job(settings, delete_expired_media)

    assert count_objects(storage, media) == 1


@pytest.mark.parametrize(("content", "expected_count"), [(PDF, 0), (PNG, 1)])
def test_deleted_account_loses_its_pdfs_but_the_school_keeps_covers(
    teacher, settings, database, storage, content, expected_count
):
    media = create_media(teacher, content)
    database.execute("DELETE FROM invites WHERE used_by = %s", (teacher.user_id,))
    database.execute("DELETE FROM members WHERE id = %s", (teacher.user_id,))
    database.execute("DELETE FROM users WHERE id = %s", (teacher.user_id,))

    run_job(settings, delete_expired_media)

    assert count_objects(storage, media) == expected_count


def test_deleted_school_loses_its_covers(admin, settings, database, storage):
    media = create_media(admin, PNG)
    database.execute("DELETE FROM schools WHERE id = %s", (admin.school_id,))

    run_job(settings, delete_expired_media)

    assert count_objects(storage, media) == 0

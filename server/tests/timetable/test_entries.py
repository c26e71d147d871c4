from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.support.api import build_edit, create_id, join_school
from tests.support.records import create_entry, create_slot

CONCURRENT_REQUEST_COUNT = 20


def copy_entry(entry, **changes):
    values = {field: entry[field] for field in ("slotId", "classId", "subjectId", "teacherId")}
    return {**values, **changes}


def test_teacher_clash_returns_409_with_the_clashing_entry(admin):
    entry = create_entry(admin)

    response = admin.save("entries", **copy_entry(entry, classId=admin.create("classes")["id"]))

    assert response.status_code == 409
    assert response.json()["code"] == "teacher_clash"
    assert response.json()["conflict"]["id"] == entry["id"]


def test_class_clash_returns_the_clashing_entry(admin, teacher):
    entry = create_entry(admin)

    error = admin.save("entries", **copy_entry(entry, teacherId=teacher.user_id)).json()

    assert (error["code"], error["conflict"]["id"]) == ("class_clash", entry["id"])


def test_moving_an_entry_into_a_clash_is_refused(admin):
    first, second = create_entry(admin), create_entry(admin)

    response = admin.update("entries", second, slotId=first["slotId"])

    assert response.json()["code"] == "teacher_clash"


def test_room_can_be_used_twice_in_one_slot(admin, teacher):
    entry = create_entry(admin, room="Hall")

    other = create_entry(admin, slotId=entry["slotId"], teacherId=teacher.user_id, room="Hall")

    assert other["room"] == "Hall"


def test_exactly_one_of_simultaneous_bookings_succeeds(admin):
    values = {
        "slotId": create_slot(admin)["id"],
        "subjectId": admin.create("subjects")["id"],
        "teacherId": admin.user_id,
    }
    class_ids = [admin.create("classes")["id"] for _ in range(CONCURRENT_REQUEST_COUNT)]
    barrier = Barrier(CONCURRENT_REQUEST_COUNT)

    def book_class(class_id):
        barrier.wait()
        return admin.save("entries", classId=class_id, **values).status_code

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        status_counts = Counter(executor.map(book_class, class_ids))

    assert status_counts == {200: 1, 409: CONCURRENT_REQUEST_COUNT - 1}


def test_entry_cannot_move_into_a_break(admin):
    entry = create_entry(admin)

    response = admin.update("entries", entry, slotId=create_slot(admin, kind="break")["id"])

    assert response.json()["code"] == "slot_is_break"


def test_entry_in_a_break_fails_alone_in_a_batch(admin):
    entry = create_entry(admin)
    slots = [create_slot(admin, kind="break"), create_slot(admin)]
    edits = [build_edit("entries", **copy_entry(entry, slotId=slot["id"])) for slot in slots]

    results = admin.put("/entries", edits).json()

    assert [result["status"] for result in results] == [422, 200]


@pytest.mark.parametrize("role", ["teacher", "librarian"])
def test_member_receives_only_own_entries(client, admin, role):
    member = join_school(client, admin, role)
    own_entry = create_entry(admin, teacherId=member.user_id)
    create_entry(admin)

    entries = member.pull()["changes"]["entries"]

    assert [entry["id"] for entry in entries] == [own_entry["id"]]


def test_teacher_cannot_read_another_entry(admin, teacher):
    entry = create_entry(admin)

    assert teacher.get(f"/entries/{entry['id']}").status_code == 404


def test_teacher_cannot_write_own_entries(admin, teacher):
    entry = create_entry(admin, teacherId=teacher.user_id)

    responses = [
        teacher.update("entries", entry, room="Hall"),
        teacher.put(f"/entries/{create_id()}", copy_entry(entry)),
        teacher.delete(f"/entries/{entry['id']}"),
    ]

    assert [response.status_code for response in responses] == [403] * 3

import pytest

from tests.support.api import build_edit
from tests.support.records import create_entry, create_plan, create_slot


def build_slot(start="09:00", end="09:45", **values):
    return build_edit("slots", start=start, end=end, **values)


def regenerate(user, slots, **values):
    return user.post("/slots/regenerate", {"slots": slots, **values})


def list_ids(user, resource):
    return {record["id"] for record in user.get(f"/{resource}").json()["items"]}


def test_only_the_named_days_are_replaced(admin):
    create_slot(admin, day=1)
    tuesday_slot = create_slot(admin, day=2)
    new_slot = build_slot(day=1)

    regenerate(admin, [new_slot])

    assert list_ids(admin, "slots") == {new_slot["id"], tuesday_slot["id"]}


@pytest.mark.parametrize("confirmed_count", [0, 1, 3])
def test_entries_block_unless_their_exact_count_is_confirmed(admin, confirmed_count):
    create_entry(admin)
    create_entry(admin)

    error = regenerate(admin, [build_slot()], confirmedEntryCount=confirmed_count).json()

    assert (error["code"], error["conflict"]) == ("entries_exist", {"entryCount": 2})


def test_confirmation_clears_the_entries_of_the_named_days_only(admin):
    create_entry(admin)
    tuesday_entry = create_entry(admin, slotId=create_slot(admin, day=2)["id"])

    regenerate(admin, [build_slot(day=1)], confirmedEntryCount=1)

    assert list_ids(admin, "entries") == {tuesday_entry["id"]}


def test_cleared_entries_reach_the_teacher_as_deletions(admin, teacher):
    entry = create_entry(admin, teacherId=teacher.user_id)
    cursor = teacher.pull()["cursor"]

    regenerate(admin, [build_slot()], confirmedEntryCount=1)

    assert teacher.pull(cursor=cursor)["deletedIds"]["entries"] == [entry["id"]]


def test_plans_remain_without_their_slot(admin, teacher):
    plan = create_plan(teacher, slotId=create_slot(admin)["id"])

    regenerate(admin, [build_slot()])

    assert teacher.read("plans", plan)["slotId"] is None


def test_retry_keeps_entries_that_were_added_since(admin):
    create_entry(admin)
    slots = [build_slot()]
    regenerate(admin, slots, confirmedEntryCount=1)
    new_entry = create_entry(admin, slotId=slots[0]["id"])

    regenerate(admin, slots, confirmedEntryCount=1).raise_for_status()

    assert list_ids(admin, "entries") == {new_entry["id"]}


def test_late_retry_does_not_undo_a_later_regeneration(admin):
    first_slot, second_slot = build_slot(), build_slot()
    regenerate(admin, [first_slot])
    regenerate(admin, [second_slot])

    regenerate(admin, [first_slot]).raise_for_status()

    assert list_ids(admin, "slots") == {second_slot["id"]}


@pytest.mark.parametrize(
    ("slots", "code"),
    [
        ([], "validation_failed"),
        ([build_slot("09:00", "09:19")], "validation_failed"),
        ([build_slot("09:00", "11:01")], "validation_failed"),
        ([build_slot("09:45", "09:00")], "validation_failed"),
        ([build_slot()] * 2, "validation_failed"),
        ([build_slot("09:00", "09:45"), build_slot("09:30", "10:15")], "slot_overlap"),
        ([build_slot(f"{hour:02}:00", f"{hour:02}:45") for hour in range(15)], "too_many_slots"),
    ],
)
def test_invalid_slots_are_refused_and_nothing_is_lost(admin, slots, code):
    entry = create_entry(admin)

    response = regenerate(admin, slots, confirmedEntryCount=1)

    assert response.json()["code"] == code
    assert list_ids(admin, "entries") == {entry["id"]}


def test_id_of_another_school_is_refused(admin, outsider):
    foreign_slot = create_slot(outsider)

    response = regenerate(admin, [build_slot(id=foreign_slot["id"])])

    assert response.status_code == 422


def test_teacher_cannot_regenerate(teacher):
    assert regenerate(teacher, [build_slot()]).status_code == 403

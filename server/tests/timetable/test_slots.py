import pytest

from tests.support.records import create_entry, create_plan, create_slot


@pytest.mark.parametrize("end", ["08:00", "07:59"])
def test_slot_must_end_after_it_starts(admin, end):
    response = admin.save("slots", start="08:00", end=end)

    assert list(response.json()["fieldErrors"]) == ["end"]


@pytest.mark.parametrize(
    ("start", "end"),
    [("07:30", "08:01"), ("08:44", "09:30"), ("08:10", "08:20"), ("07:00", "10:00")],
)
def test_overlapping_slot_is_refused_with_the_existing_one(admin, start, end):
    existing = admin.create("slots", start="08:00", end="08:45")

    error = admin.save("slots", start=start, end=end).json()

    assert (error["code"], error["conflict"]["id"]) == ("slot_overlap", existing["id"])


@pytest.mark.parametrize("values", [{"start": "08:45", "end": "09:30"}, {"day": 2}])
def test_adjacent_slot_or_slot_of_another_day_is_accepted(admin, values):
    admin.create("slots", day=1, start="08:00", end="08:45")

    assert admin.save("slots", **values).status_code == 200


def test_edit_that_causes_an_overlap_is_rolled_back(admin):
    slot = admin.create("slots", start="08:00", end="08:45")
    admin.create("slots", start="08:45", end="09:30")

    admin.update("slots", slot, end="09:00")

    assert admin.read("slots", slot)["end"] == "08:45"


def test_fifteenth_slot_of_a_day_is_refused(admin):
    for _ in range(14):
        create_slot(admin)

    response = admin.save("slots", start="23:00", end="23:30", kind="break")

    assert response.json()["code"] == "too_many_slots"


def test_changing_times_keeps_the_entries(admin):
    slot = create_slot(admin)
    entry = create_entry(admin, slotId=slot["id"])

    admin.update("slots", slot, start="07:50", end="08:40").raise_for_status()

    assert admin.read("entries", entry)["slotId"] == slot["id"]


def test_period_with_entries_cannot_become_a_break(admin):
    slot = create_slot(admin)
    create_entry(admin, slotId=slot["id"])

    assert admin.update("slots", slot, kind="break").json()["code"] == "entries_exist"


def test_deleting_a_slot_with_entries_is_refused_with_their_count(admin):
    entry = create_entry(admin)

    error = admin.delete(f"/slots/{entry['slotId']}").json()

    assert (error["code"], error["conflict"]) == ("entries_exist", {"entryCount": 1})


def test_deleting_an_empty_slot_unlinks_its_plans(admin):
    slot = create_slot(admin)
    plan = create_plan(admin, slotId=slot["id"])

    admin.delete(f"/slots/{slot['id']}")

    assert admin.read("plans", plan)["slotId"] is None


def test_teacher_cannot_write_slots(teacher):
    assert teacher.save("slots").status_code == 403

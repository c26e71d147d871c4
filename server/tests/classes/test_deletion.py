import pytest

from tests.support.records import create_entry, create_plan

GROUPINGS = pytest.mark.parametrize(
    ("resource", "field"), [("classes", "classId"), ("subjects", "subjectId")]
)


def reassign(user, resource, source_id, target_id):
    return user.delete(f"/{resource}/{source_id}", reassignTo=target_id)


@GROUPINGS
def test_record_in_use_is_refused_with_counts(admin, resource, field):
    record_id = admin.create(resource)["id"]
    admin.create("books", **{field: record_id})
    create_plan(admin, **{field: record_id})

    error = admin.delete(f"/{resource}/{record_id}").json()

    assert error["conflict"] == {"bookCount": 1, "planCount": 1, "entryCount": 0}


@GROUPINGS
def test_reassignment_moves_books_plans_and_entries(admin, resource, field):
    source_id, target_id = admin.create(resource)["id"], admin.create(resource)["id"]
    admin.create("books", **{field: source_id})
    create_plan(admin, **{field: source_id})
    create_entry(admin, **{field: source_id})
    cursor = admin.pull()["cursor"]

    reassign(admin, resource, source_id, target_id)

    changes = admin.pull(cursor=cursor)["changes"]
    assert [changes[name][0][field] for name in ("books", "plans", "entries")] == [target_id] * 3


def test_teacher_can_reassign_own_plans(teacher):
    plan = create_plan(teacher)

    response = reassign(teacher, "classes", plan["classId"], teacher.create("classes")["id"])

    assert response.status_code == 200


@pytest.mark.parametrize("create_record", [create_plan, create_entry])
def test_teacher_cannot_reassign_other_plans_or_entries(admin, teacher, create_record):
    record = create_record(admin)

    response = reassign(teacher, "classes", record["classId"], admin.create("classes")["id"])

    assert response.status_code == 403


def test_reassignment_that_double_books_a_class_is_refused(admin, teacher):
    source = create_entry(admin)
    target = create_entry(admin, slotId=source["slotId"], teacherId=teacher.user_id)

    error = reassign(admin, "classes", source["classId"], target["classId"]).json()

    assert (error["code"], error["conflict"]["id"]) == ("class_clash", target["id"])


def test_deleting_a_class_deletes_its_students(admin):
    class_id = admin.create("classes")["id"]
    admin.create("students", classId=class_id)

    admin.delete(f"/classes/{class_id}")

    assert admin.get("/students").json()["items"] == []

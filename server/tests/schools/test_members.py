from tests.support.records import create_entry, create_plan
from tests.support.scans import list_tables_containing


def read_member(user):
    return user.get("/me").json()["member"]


def test_member_can_change_own_name(teacher):
    response = teacher.update("members", read_member(teacher), displayName="Maya Hart-Lee")

    assert response.json()["displayName"] == "Maya Hart-Lee"


def test_teacher_cannot_change_own_role(teacher):
    assert teacher.update("members", read_member(teacher), role="admin").status_code == 403


def test_teacher_cannot_remove_another_member(admin, teacher):
    assert teacher.delete(f"/members/{admin.user_id}").status_code == 403


def test_last_administrator_cannot_give_up_the_role(admin):
    assert (
        admin.update("members", read_member(admin), role="teacher").json()["code"] == "last_admin"
    )


def test_last_administrator_cannot_leave(admin):
    assert admin.delete(f"/members/{admin.user_id}").json()["code"] == "last_admin"


def test_removed_member_loses_access(admin, teacher):
    admin.delete(f"/members/{teacher.user_id}")

    assert teacher.get("/sync").json()["code"] == "not_a_member"


def test_removed_member_is_no_longer_a_class_teacher(admin, teacher):
    class_group = admin.create("classes", teacherIds=[teacher.user_id, admin.user_id])

    admin.delete(f"/members/{teacher.user_id}")

    assert admin.read("classes", class_group)["teacherIds"] == [admin.user_id]


def test_member_who_rejoins_is_not_reported_as_deleted(admin, teacher):
    cursor = admin.pull()["cursor"]
    admin.delete(f"/members/{teacher.user_id}")

    teacher.post("/invites/redeem", {"code": admin.create("invites")["code"]})

    assert admin.pull(cursor=cursor)["deletedIds"]["members"] == []


def test_removal_deletes_the_members_entries(admin, teacher):
    entry = create_entry(admin, teacherId=teacher.user_id)
    cursor = admin.pull()["cursor"]

    admin.delete(f"/members/{teacher.user_id}")

    assert admin.pull(cursor=cursor)["deletedIds"]["entries"] == [entry["id"]]


def test_removal_reassigns_the_members_entries(admin, teacher):
    entry = create_entry(admin, teacherId=teacher.user_id)

    admin.delete(f"/members/{teacher.user_id}", reassignTo=admin.user_id)

    assert admin.read("entries", entry)["teacherId"] == admin.user_id


def test_reassignment_that_clashes_returns_the_entry_and_keeps_the_member(admin, teacher):
    entry = create_entry(admin, teacherId=teacher.user_id)
    clashing_entry = create_entry(admin, slotId=entry["slotId"])

    error = admin.delete(f"/members/{teacher.user_id}", reassignTo=admin.user_id).json()

    assert (error["code"], error["conflict"]["id"]) == ("teacher_clash", clashing_entry["id"])
    assert teacher.read("entries", entry)["teacherId"] == teacher.user_id


def test_entries_cannot_be_reassigned_to_another_school(admin, teacher, outsider):
    response = admin.delete(f"/members/{teacher.user_id}", reassignTo=outsider.user_id)

    assert response.json()["code"] == "invalid_reference"


def test_leaving_teacher_cannot_reassign_entries(admin, teacher):
    response = teacher.delete(f"/members/{teacher.user_id}", reassignTo=admin.user_id)

    assert response.status_code == 403


def test_administrator_still_reads_a_removed_members_plans(admin, teacher):
    plan = create_plan(teacher)

    admin.delete(f"/members/{teacher.user_id}")

    assert admin.read("plans", plan)["ownerId"] == teacher.user_id


def test_edited_name_outlasts_the_membership(teacher):
    teacher.update("members", read_member(teacher), displayName="Maya Hart-Lee")

    teacher.delete(f"/members/{teacher.user_id}")

    assert teacher.get("/me").json()["displayName"] == "Maya Hart-Lee"


def test_sole_member_who_confirms_leaving_deletes_the_school(admin, database):
    admin.delete(f"/members/{admin.user_id}", deleteSchool=True)

    assert read_member(admin) is None
    assert list_tables_containing(database, admin.school_id) == []


def test_last_administrator_cannot_delete_other_members_school_by_leaving(admin, teacher):
    response = admin.delete(f"/members/{admin.user_id}", deleteSchool=True)

    assert response.json()["code"] == "last_admin"

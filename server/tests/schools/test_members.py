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

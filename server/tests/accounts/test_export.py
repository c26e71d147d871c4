from tests.support.records import create_entry, create_plan


def list_exported_ids(user, section):
    return [record["id"] for record in user.get("/me/export").json()[section]]


def test_export_holds_the_account_without_its_password_hash(teacher):
    response = teacher.get("/me/export")

    assert response.json()["account"]["email"] == teacher.email
    assert "argon2" not in response.text


def test_export_holds_only_the_users_own_records(admin, teacher):
    create_plan(teacher)
    teacher.create("tags")
    teacher.create("events")
    create_entry(admin, teacherId=teacher.user_id)
    expected = {
        "plans": [create_plan(admin)["id"]],
        "tags": [admin.create("tags")["id"]],
        "events": [admin.create("events")["id"]],
        "entries": [create_entry(admin)["id"]],
    }

    assert {section: list_exported_ids(admin, section) for section in expected} == expected


def test_former_member_exports_their_plans_but_none_of_the_schools_records(teacher):
    plan = create_plan(teacher)
    teacher.create("tags", studentName="Amara Okafor")

    teacher.delete(f"/members/{teacher.user_id}")

    exported = [list_exported_ids(teacher, section) for section in ("plans", "tags", "classes")]
    assert exported == [[plan["id"]], [], []]

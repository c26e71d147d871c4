import pytest

from tests.support.api import sign_up


def test_creator_becomes_administrator(admin):
    member = admin.get("/me").json()["member"]

    assert (member["role"], member["userId"]) == ("admin", admin.user_id)


def test_member_cannot_create_a_second_school(admin):
    assert admin.save("schools").json()["code"] == "already_a_member"


def test_repeated_creation_returns_the_same_school(admin):
    response = admin.save("schools", id=admin.school_id)

    assert response.json()["id"] == admin.school_id


def test_teacher_cannot_edit_the_school(teacher):
    assert teacher.save("schools", id=teacher.school_id, name="Other").status_code == 403


@pytest.mark.parametrize(
    ("field", "value"), [("weekDays", []), ("timeZone", "Mars/Olympus"), ("name", "")]
)
def test_school_with_an_invalid_field_is_rejected(client, field, value):
    response = sign_up(client).save("schools", **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]

import pytest

from tests.support.api import join_school
from tests.support.records import create_plan


@pytest.fixture
def colleague(client, admin):
    return join_school(client, admin, "teacher")


def test_teacher_cannot_read_another_teachers_plan(teacher, colleague):
    plan = create_plan(teacher)

    assert colleague.get(f"/plans/{plan['id']}").status_code == 404
    assert colleague.get("/plans").json()["items"] == []
    assert colleague.pull()["changes"]["plans"] == []


def test_teacher_cannot_change_another_teachers_plan(teacher, colleague):
    plan = create_plan(teacher)

    assert colleague.update("plans", plan, title="Changed").status_code == 404
    assert colleague.delete(f"/plans/{plan['id']}").status_code == 404


def test_administrator_reads_but_cannot_change_a_teachers_plan(admin, teacher):
    plan = create_plan(teacher)

    assert admin.read("plans", plan)["ownerId"] == teacher.user_id
    assert admin.update("plans", plan, title="Changed").status_code == 403
    assert admin.delete(f"/plans/{plan['id']}").status_code == 403


@pytest.mark.parametrize(
    ("state", "next_state", "expected_status"),
    [("ready", "taught", 200), ("taught", "ready", 200), ("draft", "taught", 409)],
)
def test_only_a_ready_plan_can_be_marked_taught(admin, state, next_state, expected_status):
    plan = create_plan(admin, state=state)

    assert admin.update("plans", plan, state=next_state).status_code == expected_status


@pytest.mark.parametrize("duration_min", [4, 241])
def test_duration_outside_5_to_240_is_rejected(admin, duration_min):
    response = admin.update("plans", create_plan(admin), durationMin=duration_min)

    assert list(response.json()["fieldErrors"]) == ["durationMin"]


def test_rich_text_keeps_only_the_editors_elements(admin):
    rich_text = (
        '<p onclick="run()"><strong>Aim</strong><script>run()</script></p>'
        '<img src="https://images.example/a.png"><a href="javascript:run()">link</a>'
    )

    plan = create_plan(admin, objectives=rich_text, activities=rich_text, assessment=rich_text)

    sections = {plan["objectives"], plan["activities"], plan["assessment"]}
    assert sections == {"<p><strong>Aim</strong></p>link"}


def test_book_is_linked_once(admin):
    book_id = admin.create("books")["id"]

    assert create_plan(admin, bookIds=[book_id, book_id])["bookIds"] == [book_id]

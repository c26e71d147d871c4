import pytest

from tests.support.api import build_edit, format_time

STATE_ORDER = ["draft", "printed", "archived"]


def create_tag_in_state(user, state):
    tag = user.create("tags")
    for index, next_state in enumerate(STATE_ORDER[1 : STATE_ORDER.index(state) + 1]):
        edited_at = format_time(minutes=index - 10)
        tag = user.update(
            "tags", tag, edited_at=edited_at, state=next_state, printedAt=edited_at
        ).json()
    return tag


@pytest.mark.parametrize(
    ("state", "next_state", "expected_status"),
    [
        ("draft", "printed", 200),
        ("printed", "printed", 200),
        ("printed", "archived", 200),
        ("archived", "draft", 200),
        ("draft", "archived", 409),
        ("printed", "draft", 409),
        ("archived", "printed", 409),
    ],
)
def test_state_follows_the_allowed_changes(admin, state, next_state, expected_status):
    tag = create_tag_in_state(admin, state)

    response = admin.update("tags", tag, state=next_state, printedAt=format_time())

    assert response.status_code == expected_status


def test_tag_created_printed_and_archived_offline_is_accepted_in_one_batch(admin):
    draft = build_edit("tags", updatedAt=format_time(minutes=-3))
    printed_at = format_time(minutes=-2)
    printed = {**draft, "state": "printed", "printedAt": printed_at, "updatedAt": printed_at}
    archived = {**printed, "state": "archived", "updatedAt": format_time(minutes=-1)}

    admin.put("/tags", [draft, printed, archived])

    assert admin.read("tags", draft)["state"] == "archived"


def test_new_tag_cannot_be_archived(admin):
    assert admin.save("tags", state="archived").json()["code"] == "invalid_state_change"


def test_printed_tag_needs_a_print_time(admin):
    assert list(admin.save("tags", state="printed").json()["fieldErrors"]) == ["printedAt"]


def test_state_and_print_time_merge_together(admin):
    tag = admin.create("tags")
    printed_at = "2027-01-04T09:00:00Z"

    saved = admin.update("tags", {**tag, "printedAt": printed_at}, state="printed").json()

    assert saved["printedAt"] == printed_at


@pytest.mark.parametrize("copies", [0, 201])
def test_copies_outside_1_to_200_are_rejected(admin, copies):
    assert list(admin.save("tags", copies=copies).json()["fieldErrors"]) == ["copies"]

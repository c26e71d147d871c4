"""A request that was authenticated before a removal commits must not write after it."""

import pytest

from classmark.accounts.access import authenticate_user, get_current_user
from tests.support.api import build_edit, create_id, set_role
from tests.support.media import upload

WRITES = {
    "save": lambda user, book: user.save("books"),
    "batch": lambda user, book: user.put("/books", [build_edit("books")]),
    "delete": lambda user, book: user.delete(f"/books/{book['id']}"),
    "copies": lambda user, book: user.post(
        f"/books/{book['id']}/copies", {"mutationId": create_id(), "delta": 1}
    ),
    "import": lambda user, book: user.request(
        "POST", "/books/import", files={"file": ("books.csv", b"Title\nHoles\n")}
    ),
    "upload": lambda user, book: upload(user),
}


@pytest.fixture
def authenticate_early(client):
    """Authenticates now, and returns a function that makes later requests use that result."""

    def authenticate(user):
        context = client.portal.call(authenticate_user, client.app_state["services"], user.token)
        return lambda: client.app.dependency_overrides.update({get_current_user: lambda: context})

    yield authenticate
    client.app.dependency_overrides.clear()


@pytest.mark.parametrize("write", WRITES.values(), ids=WRITES)
def test_write_fails_after_a_concurrent_removal(admin, teacher, storage, authenticate_early, write):
    book = admin.create("books")
    resume_request = authenticate_early(teacher)
    admin.delete(f"/members/{teacher.user_id}")

    resume_request()

    assert write(teacher, book).json()["code"] == "not_a_member"


def test_two_administrators_cannot_demote_each_other(admin, teacher, authenticate_early):
    set_role(admin, teacher, "admin")
    member = admin.get("/me").json()["member"]
    resume_request = authenticate_early(teacher)
    set_role(admin, teacher, "teacher")

    resume_request()

    assert teacher.update("members", member, role="teacher").status_code == 503


def test_pull_fails_after_a_concurrent_removal(admin, teacher, authenticate_early):
    resume_request = authenticate_early(teacher)
    admin.delete(f"/members/{teacher.user_id}")

    resume_request()

    assert teacher.get("/sync").json()["code"] == "not_a_member"

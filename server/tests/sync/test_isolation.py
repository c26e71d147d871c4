"""A member of another school can read and change nothing."""

import pytest

from tests.support.api import create_id, create_school
from tests.support.records import create_entry, create_plan
from tests.support.sockets import open_subscribed_socket

BATCH_RESOURCES = ["books", "tags", "students", "entries", "events"]
DELETABLE_RESOURCES = [
    *BATCH_RESOURCES,
    "members",
    "invites",
    "classes",
    "subjects",
    "plans",
    "slots",
]
RESOURCES = [*DELETABLE_RESOURCES, "schools"]


@pytest.fixture(scope="module")
def outsider(client):
    return create_school(client)


@pytest.fixture(scope="module")
def records(client):
    """One record of each resource, in a school that `outsider` does not belong to."""
    owner = create_school(client)
    entry = create_entry(owner)
    simple_resources = ("invites", "classes", "subjects", "books", "tags", "events")
    return {
        **{resource: owner.create(resource) for resource in simple_resources},
        "schools": owner.get(f"/schools/{owner.school_id}").json(),
        "members": owner.get("/me").json()["member"],
        "students": owner.create("students", classId=entry["classId"]),
        "plans": create_plan(owner),
        "slots": owner.get(f"/slots/{entry['slotId']}").json(),
        "entries": entry,
    }


@pytest.mark.parametrize("resource", RESOURCES)
def test_get_returns_404(outsider, records, resource):
    assert outsider.get(f"/{resource}/{records[resource]['id']}").status_code == 404


@pytest.mark.parametrize("resource", RESOURCES)
def test_list_omits_the_record(outsider, records, resource):
    assert records[resource]["id"] not in outsider.get(f"/{resource}").text


@pytest.mark.parametrize("resource", RESOURCES)
def test_put_returns_404(outsider, records, resource):
    record = records[resource]

    assert outsider.put(f"/{resource}/{record['id']}", record).status_code == 404


@pytest.mark.parametrize("resource", BATCH_RESOURCES)
def test_batch_put_returns_404(outsider, records, resource):
    assert outsider.put(f"/{resource}", [records[resource]]).json()[0]["status"] == 404


@pytest.mark.parametrize("resource", DELETABLE_RESOURCES)
def test_delete_returns_404(outsider, records, resource):
    assert outsider.delete(f"/{resource}/{records[resource]['id']}").status_code == 404


def test_copy_adjustment_returns_404(outsider, records):
    body = {"mutationId": create_id(), "delta": 1}

    assert outsider.post(f"/books/{records['books']['id']}/copies", body).status_code == 404


def test_feed_omits_the_school(outsider, records):
    assert records["schools"]["id"] not in outsider.get("/sync").text


def test_cursor_of_another_school_is_refused(admin, outsider):
    assert outsider.get("/sync", cursor=admin.pull()["cursor"]).status_code == 410


def test_record_cannot_be_created_in_the_school(outsider, records):
    assert outsider.save("books", schoolId=records["schools"]["id"]).status_code == 422


def test_record_cannot_refer_to_the_school(outsider, records):
    response = outsider.save("books", classId=records["classes"]["id"])

    assert response.json()["code"] == "invalid_reference"


def test_records_cannot_be_reassigned_to_the_school(outsider, records):
    path = f"/classes/{outsider.create('classes')['id']}"

    assert outsider.delete(path, reassignTo=records["classes"]["id"]).status_code == 422


def test_socket_receives_only_its_own_schools_events(client, admin):
    listener = create_school(client)
    with open_subscribed_socket(listener) as socket:
        admin.put("/books", [{"id": create_id(), "title": "Heidi"} for _ in range(5)])
        own_book = listener.create("books")

        assert socket.receive_json()["revision"] == own_book["revision"]

from tests.support.api import build_edit, format_time

ISBN = "9781234567897"


def list_statuses(response):
    return [result["status"] for result in response.json()]


def test_invalid_record_fails_alone(admin):
    edits = [build_edit("books"), build_edit("books", copies=0), build_edit("books")]

    assert list_statuses(admin.put("/books", edits)) == [200, 422, 200]


def test_record_without_id_fails_alone(admin):
    edits = [build_edit("books", id=None), build_edit("books")]

    assert list_statuses(admin.put("/books", edits)) == [422, 200]


def test_edits_of_one_record_are_merged_in_order(admin):
    created = build_edit("books", updatedAt=format_time(minutes=-2))
    renamed = {**created, "title": "Heidi", "changedFields": ["title"], "updatedAt": format_time()}

    admin.put("/books", [created, renamed])

    assert admin.read("books", created)["title"] == "Heidi"


def test_unique_key_is_enforced_inside_a_batch(admin):
    edits = [build_edit("books", isbn=ISBN), build_edit("books", isbn=ISBN)]

    assert list_statuses(admin.put("/books", edits)) == [200, 409]


def test_unique_key_can_move_between_records_inside_a_batch(admin):
    holder, receiver = admin.create("books", isbn=ISBN), admin.create("books")
    edits = [
        {**receiver, "notes": "First write", "updatedAt": format_time(minutes=-2)},
        {**holder, "isbn": None, "updatedAt": format_time(minutes=-1)},
        {**receiver, "isbn": ISBN, "updatedAt": format_time()},
    ]

    assert list_statuses(admin.put("/books", edits)) == [200, 200, 200]


def test_batch_of_more_than_500_records_is_rejected(admin):
    assert admin.put("/books", [build_edit("books") for _ in range(501)]).status_code == 422


def test_list_pages_through_every_record(admin):
    edits = [build_edit("books") for _ in range(3)]
    admin.put("/books", edits)

    first = admin.get("/books", limit=2).json()
    second = admin.get("/books", limit=2, cursor=first["nextCursor"]).json()

    listed_ids = [book["id"] for book in first["items"] + second["items"]]
    assert (listed_ids, second["nextCursor"]) == (sorted(edit["id"] for edit in edits), None)

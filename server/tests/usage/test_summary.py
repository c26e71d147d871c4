import pytest

DEFAULT_QUERY = {"start": "2027-01-04", "weekCount": 2, "timeZone": "UTC"}


def fetch_summary(user, **query):
    return user.get("/events/summary", **{**DEFAULT_QUERY, **query}).raise_for_status().json()


def fetch_counts(user, event_type, **query):
    return [week["counts"][event_type] for week in fetch_summary(user, **query)["weeks"]]


def test_summary_lists_every_week_from_monday_with_every_type(admin):
    admin.create("events", type="plan_export", at="2027-01-12T09:00:00Z")

    summary = fetch_summary(admin, start="2027-01-07")

    zeros = {"scan": 0, "tag_print": 0, "plan_create": 0, "plan_export": 0, "ai_generate": 0}
    assert summary["weeks"] == [
        {"weekStart": "2027-01-04", "counts": zeros},
        {"weekStart": "2027-01-11", "counts": {**zeros, "plan_export": 1}},
    ]


@pytest.mark.parametrize(
    ("time_zone", "expected_counts"),
    [("UTC", [1, 1]), ("Pacific/Auckland", [0, 2]), ("America/Los_Angeles", [2, 0])],
)
def test_weeks_begin_on_monday_in_the_requested_time_zone(admin, time_zone, expected_counts):
    admin.create("events", at="2027-01-10T23:59:59Z")
    admin.create("events", at="2027-01-11T00:00:00Z")

    assert fetch_counts(admin, "scan", timeZone=time_zone) == expected_counts


def test_week_boundary_follows_daylight_saving_time(admin):
    admin.create("events", at="2027-03-28T22:59:59Z")
    admin.create("events", at="2027-03-28T23:00:00Z")

    assert fetch_counts(admin, "scan", start="2027-03-22", timeZone="Europe/London") == [1, 1]


def test_events_outside_the_range_are_excluded(admin):
    admin.create("events", at="2027-01-03T23:59:59Z")
    admin.create("events", at="2027-01-04T00:00:00Z")
    admin.create("events", at="2027-01-18T00:00:00Z")

    assert fetch_counts(admin, "scan") == [1, 0]


def test_tag_print_counts_labels(admin):
    for label_count in (30, 12, None):
        admin.create("events", type="tag_print", labelCount=label_count)

    assert fetch_counts(admin, "tag_print") == [0, 43]


def test_only_an_admin_sees_the_whole_school(admin, teacher, outsider):
    for user in (admin, teacher, teacher, outsider):
        user.create("events")

    summaries = [fetch_summary(user) for user in (admin, teacher)]

    assert [(item["isSchoolWide"], item["weeks"][1]["counts"]["scan"]) for item in summaries] == [
        (True, 3),
        (False, 2),
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [("weekCount", 0), ("weekCount", 53), ("start", "9999-12-31"), ("timeZone", "Mars/Olympus")],
)
def test_invalid_query_names_its_field(admin, field, value):
    response = admin.get("/events/summary", **{**DEFAULT_QUERY, field: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]

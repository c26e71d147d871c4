from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest

from classmark.plans.generation.quota import get_day_bounds
from tests.plans.requests import build_request, generate_plan, get_remaining_count
from tests.support.api import create_id


def insert_generations(database, user, *, count, status="succeeded", age="0 hours"):
    database.execute(
        """
        INSERT INTO plan_generations (id, user_id, school_id, status, created_at, deadline_at)
        SELECT gen_random_uuid(), %s, %s, %s, now() - %s::interval, now()
        FROM generate_series(1, %s)
        """,
        [user.user_id, user.school_id, status, age, count],
    )


def test_exactly_20_of_25_simultaneous_requests_generate_a_plan(author, model):
    request = build_request(author)
    requests = [{**request, "id": create_id()} for _ in range(25)]

    with ThreadPoolExecutor(25) as executor:
        responses = list(executor.map(lambda body: author.post("/plans/generate", body), requests))

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 5}
    assert len(author.get("/plans").json()["items"]) == len(model.requests) == 20


def test_simultaneous_requests_with_one_id_generate_one_plan(author, model):
    requests = [build_request(author)] * 5

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda body: author.post("/plans/generate", body), requests))

    assert {response.status_code for response in responses} == {200}
    assert (len(model.requests), get_remaining_count(author)) == (1, 19)


def test_request_at_the_limit_has_the_reset_time(author, database):
    insert_generations(database, author, count=20)

    error = generate_plan(author).json()

    assert error["code"] == "quota_exceeded"
    assert error["resetAt"] == author.get("/plans/quota").json()["resetAt"]


def test_generations_of_earlier_days_do_not_count(teacher, database):
    insert_generations(database, teacher, count=20, age="25 hours")

    assert get_remaining_count(teacher) == 20


def test_generation_of_a_killed_worker_does_not_count_past_its_deadline(teacher, database):
    insert_generations(database, teacher, count=1, status="running")

    assert get_remaining_count(teacher) == 20


def test_quota_is_counted_per_user(admin, teacher, database):
    insert_generations(database, admin, count=3)

    assert (get_remaining_count(admin), get_remaining_count(teacher)) == (17, 20)


@pytest.mark.parametrize(
    ("now", "time_zone", "expected_bounds"),
    [
        ("2027-01-11T03:00Z", "America/Los_Angeles", ("2027-01-10T08:00Z", "2027-01-11T08:00Z")),
        ("2027-03-28T12:00Z", "Europe/London", ("2027-03-28T00:00Z", "2027-03-28T23:00Z")),
    ],
)
def test_day_runs_between_midnights_of_the_time_zone(now, time_zone, expected_bounds):
    bounds = get_day_bounds(datetime.fromisoformat(now), time_zone)

    assert bounds == tuple(map(datetime.fromisoformat, expected_bounds))

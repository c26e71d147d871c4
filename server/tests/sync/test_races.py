"""Concurrent writes that no single school's lock puts in order."""

from concurrent.futures import ThreadPoolExecutor

from tests.support.api import create_id, create_school, sign_up

WRITER_COUNT = 4


def save_concurrently(users, resource, record_id):
    """Sends the same new record as each of `users` and returns the sorted status codes."""
    with ThreadPoolExecutor(len(users)) as executor:
        responses = executor.map(lambda user: user.save(resource, id=record_id), users)
    return sorted(response.status_code for response in responses)


def test_one_id_inserted_by_several_schools_succeeds_once(client):
    admins = [create_school(client) for _ in range(WRITER_COUNT)]

    results = [save_concurrently(admins, "books", create_id()) for _ in range(5)]

    assert [status_codes.count(200) for status_codes in results] == [1] * 5
    assert {code for status_codes in results for code in status_codes} <= {200, 404, 409}


def test_one_school_created_by_several_users_succeeds_once(client):
    users = [sign_up(client) for _ in range(WRITER_COUNT)]

    first_code, *other_codes = save_concurrently(users, "schools", create_id())

    assert first_code == 200
    assert set(other_codes) <= {404, 409}


def test_several_schools_created_by_one_user_succeed_once(client):
    user = sign_up(client)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        responses = executor.map(user.save, ["schools"] * WRITER_COUNT)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]

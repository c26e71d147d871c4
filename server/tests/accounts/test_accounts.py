from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from classmark.accounts.service import delete_expired_sessions
from classmark.main import create_app
from tests.support.api import PASSWORD, create_id, sign_up


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def test_sign_up_returns_a_working_token_without_membership(client):
    user = sign_up(client)

    account = user.get("/me").json()

    assert (account["email"], account["member"]) == (user.email, None)


def test_sign_up_stores_an_argon2_hash(client, database):
    user = sign_up(client)

    row = database.execute("SELECT password_hash FROM users WHERE id = %s", [user.user_id])

    assert row.fetchone()[0].startswith("$argon2id$")


def test_sign_up_rejects_an_email_that_differs_only_in_case(client):
    user = sign_up(client)

    body = {"email": user.email.upper(), "password": PASSWORD, "displayName": "Sam"}
    response = client.post("/auth/signup", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "maya"), ("password", "a" * 7), ("password", "a" * 129), ("displayName", " ")],
)
def test_sign_up_names_the_invalid_field(client, field, value):
    body = {"email": "maya@school.example", "password": PASSWORD, "displayName": "Maya"}

    response = client.post("/auth/signup", json={**body, field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_sign_in_returns_the_membership(client, admin):
    member = sign_in(client, admin.email.upper()).json()["member"]

    assert (member["schoolId"], member["role"]) == (admin.school_id, "admin")


def test_sign_in_answers_alike_for_a_wrong_password_and_an_unknown_email(client):
    wrong_password = sign_in(client, sign_up(client).email, "incorrect")
    unknown_email = sign_in(client, f"{create_id()}@school.example")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_sign_in_is_limited_after_ten_failures(client):
    user = sign_up(client)
    for _ in range(10):
        sign_in(client, user.email, "incorrect")

    response = sign_in(client, user.email)

    assert response.status_code == 429
    assert "resetAt" in response.json()


def test_failures_of_one_user_do_not_limit_another_on_the_same_address(client):
    for _ in range(11):
        sign_in(client, "limited@school.example", "incorrect")

    assert sign_in(client, sign_up(client).email).status_code == 200


def test_sign_in_is_limited_per_address(settings):
    app = create_app(settings.model_copy(update={"auth_requests_per_minute_per_address": 1}))
    with TestClient(app, client=("127.0.0.2", 1)) as client:
        sign_in(client, "first@school.example")

        assert sign_in(client, "second@school.example").status_code == 429


def test_sign_out_revokes_the_token(client):
    user = sign_up(client)

    user.post("/auth/signout")

    assert user.get("/me").json()["code"] == "session_expired"


def test_sign_out_keeps_the_sessions_of_other_devices(client):
    user = sign_up(client)
    other_token = sign_in(client, user.email).json()["token"]

    user.post("/auth/signout")

    assert client.get("/me", headers={"Authorization": f"Bearer {other_token}"}).status_code == 200


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_returns_401(client, headers):
    assert client.get("/books", headers=headers).status_code == 401


def test_expired_token_is_refused(client, monkeypatch):
    monkeypatch.setattr("classmark.accounts.service.SESSION_LIFETIME", timedelta(minutes=-1))

    assert sign_up(client).get("/me").json()["code"] == "session_expired"


def test_expired_token_of_a_deleted_user_reports_the_deletion(client, database, monkeypatch):
    monkeypatch.setattr("classmark.accounts.service.SESSION_LIFETIME", timedelta(minutes=-1))
    user = sign_up(client)

    database.execute("DELETE FROM users WHERE id = %s", [user.user_id])

    assert user.get("/me").json()["code"] == "account_deleted"


def test_user_without_a_school_cannot_read_records(client):
    assert sign_up(client).get("/books").json()["code"] == "not_a_member"


def test_purge_deletes_only_expired_sessions(client, database):
    expired_user, active_user = sign_up(client), sign_up(client)
    database.execute(
        "UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = %s",
        [expired_user.user_id],
    )

    client.portal.call(delete_expired_sessions, client.app_state["services"])

    user_ids = {str(user_id) for (user_id,) in database.execute("SELECT user_id FROM sessions")}
    assert [user.user_id in user_ids for user in (expired_user, active_user)] == [False, True]

import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from tests.support.api import PASSWORD, open_second_session, set_role, sign_in
from tests.support.scans import list_tables_containing
from tests.support.sockets import open_subscribed_socket

NEW_PASSWORD = "battery staple"


def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return user.put("/me/password", body)


def issue_code(admin, user):
    return admin.post(f"/members/{user.user_id}/reset-code").raise_for_status().json()["code"]


def reset_password(user, code):
    body = {"email": user.email, "code": code, "newPassword": NEW_PASSWORD}
    return user.client.post("/auth/reset-password", json=body)


def run_reset_command(settings, email):
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": str(settings.redis_url),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
    }
    command = [sys.executable, "-m", "classmark.reset_code", email]
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


def test_change_replaces_the_password(admin):
    change_password(admin)

    assert (sign_in(admin).status_code, sign_in(admin, NEW_PASSWORD).status_code) == (401, 200)


@pytest.mark.parametrize(
    ("passwords", "field"),
    [(("incorrect", NEW_PASSWORD), "currentPassword"), ((PASSWORD, "short"), "newPassword")],
)
def test_change_names_the_invalid_field(admin, passwords, field):
    assert list(change_password(admin, *passwords).json()["fieldErrors"]) == [field]


def test_change_revokes_only_the_other_sessions_and_closes_their_sockets(admin):
    other_session = open_second_session(admin)

    with open_subscribed_socket(other_session) as socket:
        change_password(admin)

        assert socket.receive()["reason"] == "session_expired"
    assert (admin.get("/me").status_code, other_session.get("/me").status_code) == (200, 401)


def test_reset_signs_in_and_accepts_any_letter_case(admin, teacher):
    code = issue_code(admin, teacher)

    grant = reset_password(teacher, f"{code[:4]}-{code[4:]}".lower()).json()

    assert replace(teacher, token=grant["token"]).get("/me").json()["userId"] == teacher.user_id
    assert sign_in(teacher, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session_and_closes_its_socket(admin, teacher):
    with open_subscribed_socket(teacher) as socket:
        reset_password(teacher, issue_code(admin, teacher))

        assert socket.receive()["reason"] == "session_expired"


def test_reset_code_is_stored_as_a_hash(admin, teacher, database):
    assert list_tables_containing(database, issue_code(admin, teacher)) == []


def test_reset_code_works_once_among_simultaneous_requests(admin, teacher):
    code = issue_code(admin, teacher)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: reset_password(teacher, code), range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_reset_code_expires(admin, teacher, database):
    code = issue_code(admin, teacher)
    database.execute(
        "UPDATE reset_codes SET expires_at = now() WHERE user_id = %s", (teacher.user_id,)
    )

    assert reset_password(teacher, code).json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(
    "invalidate",
    [
        issue_code,
        lambda admin, teacher: change_password(teacher),
        lambda admin, teacher: admin.delete(f"/members/{teacher.user_id}"),
        lambda admin, teacher: [
            set_role(admin, teacher, "admin"),
            set_role(teacher, admin, "teacher"),
        ],
    ],
    ids=["newer code", "password change", "member removed", "issuer demoted"],
)
def test_reset_code_becomes_invalid(admin, teacher, invalidate):
    code = issue_code(admin, teacher)

    invalidate(admin, teacher)

    assert reset_password(teacher, code).json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize("is_same_school", [False, True])
def test_reset_code_is_invalid_after_leaving_and_joining(admin, teacher, outsider, is_same_school):
    code = issue_code(admin, teacher)
    invite = (admin if is_same_school else outsider).create("invites")

    teacher.delete(f"/members/{teacher.user_id}")
    teacher.post("/invites/redeem", {"code": invite["code"]}).raise_for_status()

    assert reset_password(teacher, code).json()["code"] == "invalid_reset_code"


def test_reset_answers_alike_for_a_wrong_code_and_an_unknown_email(admin, teacher):
    code = issue_code(admin, teacher)
    stranger = replace(teacher, email="nobody@school.example")

    assert reset_password(teacher, "AAAAAAAA").json() == reset_password(stranger, code).json()


def test_reset_is_limited_after_ten_attempts(admin, teacher):
    code = issue_code(admin, teacher)
    for _ in range(10):
        reset_password(teacher, "AAAAAAAA")

    assert reset_password(teacher, code).status_code == 429


def test_administrator_cannot_issue_a_code_for_themselves(admin):
    assert admin.post(f"/members/{admin.user_id}/reset-code").status_code == 403


def test_command_line_issues_a_working_code(admin, settings):
    code = run_reset_command(settings, admin.email.upper()).stdout.split()[0]

    assert reset_password(admin, code).status_code == 200


def test_command_line_names_an_unknown_email(settings):
    result = run_reset_command(settings, "nobody@school.example")

    assert (result.returncode, result.stderr) == (1, "No account has email nobody@school.example\n")

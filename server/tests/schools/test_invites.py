import re
from concurrent.futures import ThreadPoolExecutor

from tests.support.api import sign_up


def redeem(user, code):
    return user.post("/invites/redeem", {"code": code})


def test_code_has_eight_characters_without_look_alikes(admin):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", admin.create("invites")["code"])


def test_redeeming_joins_the_school_in_the_invited_role(client, admin):
    code = admin.create("invites", role="librarian")["code"]

    member = redeem(sign_up(client), f" {code[:4]}-{code[4:]} ".lower()).json()

    assert (member["schoolId"], member["role"]) == (admin.school_id, "librarian")


def test_only_one_of_simultaneous_redemptions_succeeds(client, admin):
    code = admin.create("invites")["code"]
    users = [sign_up(client) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda user: redeem(user, code), users)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_expired_invite_is_rejected(client, admin, database):
    invite = admin.create("invites")
    database.execute(
        "UPDATE invites SET expires_at = now() - interval '1 minute' WHERE id = %s", [invite["id"]]
    )

    assert redeem(sign_up(client), invite["code"]).json()["code"] == "invite_expired"


def test_deleted_invite_is_rejected(client, admin):
    invite = admin.create("invites")
    admin.delete(f"/invites/{invite['id']}")

    assert redeem(sign_up(client), invite["code"]).json()["code"] == "invite_not_found"


def test_redemption_is_limited_after_ten_attempts(client):
    user = sign_up(client)
    for _ in range(10):
        redeem(user, "AAAAAAAA")

    assert redeem(user, "AAAAAAAA").status_code == 429


def test_teacher_cannot_create_an_invite(teacher):
    assert teacher.save("invites").status_code == 403


def test_teacher_cannot_list_invites(teacher):
    assert teacher.get("/invites").json()["items"] == []

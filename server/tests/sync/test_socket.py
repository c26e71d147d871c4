import pytest
from fastapi.testclient import TestClient

from classmark.main import create_app
from tests.support.api import ApiUser
from tests.support.sockets import open_subscribed_socket


def test_write_reaches_another_members_socket(admin, teacher):
    with open_subscribed_socket(teacher) as socket:
        book = admin.create("books")

        assert socket.receive_json() == {"event": "record.changed", "revision": book["revision"]}


def test_write_through_another_api_process_reaches_the_socket(admin, settings):
    with TestClient(create_app(settings)) as other_client, open_subscribed_socket(admin) as socket:
        book = ApiUser(other_client, admin.email, admin.token, admin.user_id).create("books")

        assert socket.receive_json()["revision"] == book["revision"]


@pytest.mark.parametrize("greeting", ['{"token": "invalid"}', "hello"])
def test_socket_without_a_valid_token_is_closed(client, greeting):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(greeting)

        assert socket.receive()["code"] == 4401


def test_sign_out_closes_the_socket(admin):
    with open_subscribed_socket(admin) as socket:
        admin.post("/auth/signout")

        assert socket.receive()["code"] == 4401


def test_removal_closes_the_members_socket(admin, teacher):
    with open_subscribed_socket(teacher) as socket:
        admin.delete(f"/members/{teacher.user_id}")

        assert socket.receive()["reason"] == "not_a_member"

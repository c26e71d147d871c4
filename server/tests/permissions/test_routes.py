import pytest
from fastapi.routing import APIWebSocketRoute
from passlib.context import CryptContext

from classmark.accounts import passwords
from classmark.api import ROUTERS, create_api
from classmark.sync.socket import CLOSE_CODE_BASE
from tests.permissions.matrix import MATRIX, Statuses
from tests.permissions.scenario import Scenario

# A success on one of these ends a session, a membership or the school, so they share nothing.
ACCESS_CHANGING_ROUTES = {
    "POST /auth/signout",
    "POST /auth/reset-password",
    "DELETE /me",
    "DELETE /schools/{school_id}",
    "DELETE /members/{member_id}",
    "POST /invites/redeem",
}


@pytest.fixture(scope="module", autouse=True)
def use_fast_password_hashes():
    """This module signs up hundreds of users."""
    context = CryptContext(["argon2"], argon2__memory_cost=32, argon2__rounds=1)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(passwords, "_context", context)
        yield


@pytest.fixture(scope="module")
def shared_scenario(client):
    return Scenario(client)


def list_routes():
    paths = create_api().openapi()["paths"]
    http_routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}
    return http_routes | {
        f"WS {route.path}"
        for router in ROUTERS
        for route in router.routes
        if isinstance(route, APIWebSocketRoute)
    }


def get_socket_status(client, path, caller):
    with client.websocket_connect(path) as socket:
        socket.send_json({"token": caller.token if caller else "", "revision": 0})
        message = socket.receive()
    return message["code"] - CLOSE_CODE_BASE if message["type"] == "websocket.close" else 200


def get_status(client, scenario, route, caller_name):
    caller = scenario.callers.get(caller_name)
    if route.startswith("WS "):
        return get_socket_status(client, route.removeprefix("WS "), caller)
    request = scenario.build_request(route)
    headers = {"Authorization": f"Bearer {caller.token}"} if caller else {}
    response = client.request(**request, headers=headers)
    is_batch_result = response.is_success and isinstance(request["json"], list)
    return response.json()[0]["status"] if is_batch_result else response.status_code


def test_matrix_has_one_row_per_route():
    assert set(MATRIX) == list_routes()


@pytest.mark.usefixtures("storage")
@pytest.mark.parametrize("route", MATRIX)
def test_route_answers_each_caller_as_the_matrix_says(client, shared_scenario, route):
    def get_scenario():
        return Scenario(client) if route in ACCESS_CHANGING_ROUTES else shared_scenario

    statuses = [get_status(client, get_scenario(), route, name) for name in Statuses._fields]

    assert Statuses(*statuses) == MATRIX[route]

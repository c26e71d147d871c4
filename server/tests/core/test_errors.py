import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from classmark.core.settings import Settings
from classmark.main import create_app
from tests.support.api import ApiUser, create_id


@pytest.fixture
def client_without_redis(settings):
    """Port 1 on loopback refuses connections."""
    app = create_app(settings.model_copy(update={"redis_url": "redis://127.0.0.1:1"}))
    with TestClient(app) as client:
        yield client


def test_unknown_route_uses_the_error_shape(client):
    assert client.get("/unknown").json()["code"] == "not_found"


def test_oversized_body_uses_the_error_shape(admin):
    response = admin.put(f"/books/{create_id()}", {"title": "a" * 9 * 1024 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_text_with_a_nul_byte_is_rejected(admin):
    assert list(admin.save("books", title="a\x00b").json()["fieldErrors"]) == ["title"]


def test_validation_error_does_not_echo_a_password(client):
    response = client.post("/auth/signup", json={"email": "a@school.example", "password": "s3cret"})

    assert "s3cret" not in response.text


def test_write_succeeds_without_redis(admin, client_without_redis):
    user = ApiUser(client_without_redis, admin.email, admin.token, admin.user_id)

    assert user.save("books").status_code == 200


def test_health_reports_each_dependency(client_without_redis):
    assert client_without_redis.get("/health").json() == {"isDatabaseUp": True, "isRedisUp": False}


def test_short_jwt_secret_is_refused():
    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(database_url="postgresql:///a", redis_url="redis://localhost", jwt_secret="short")

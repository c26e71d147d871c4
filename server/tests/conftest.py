import os
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import pytest
from alembic import command
from alembic.config import Config
from dotenv import dotenv_values
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import make_url

from classmark.core.settings import Settings
from classmark.main import create_app
from tests.support.api import create_school, join_school

pytest_plugins = ["tests.support.media"]

TEST_REDIS_DATABASE = 15

# The same file configures `npm run dev`. Only the two storage addresses are taken from it.
ENVIRONMENT = {**dotenv_values("../.env"), **os.environ}


@pytest.fixture(scope="session")
def database_url():
    """Creates a migrated database on the server that DATABASE_URL names."""
    server_url = make_url(ENVIRONMENT.get("DATABASE_URL", "postgresql:///postgres"))
    name = f"classmark_test_{uuid4().hex}"
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    url = server_url.set(database=name).render_as_string(hide_password=False)
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            with pytest.MonkeyPatch.context() as patch:
                patch.setenv("DATABASE_URL", url)
                command.upgrade(Config("alembic.ini"), "head")
            yield url
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def redis_url():
    server_url = urlsplit(ENVIRONMENT.get("REDIS_URL", "redis://127.0.0.1:6379"))
    url = server_url._replace(path=f"/{TEST_REDIS_DATABASE}").geturl()
    with Redis.from_url(url) as redis:
        redis.flushdb()
    return url


@pytest.fixture(scope="session")
def settings(database_url, redis_url):
    return Settings(
        _env_file=None,
        database_url=database_url,
        redis_url=redis_url,
        jwt_secret=uuid4().hex,
        auth_requests_per_minute_per_address=100_000,
    )


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(create_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def database(database_url):
    """A direct connection, for arranging states that the API cannot, such as an expired invite."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def admin(client):
    """The administrator of a new school."""
    return create_school(client)


@pytest.fixture
def teacher(client, admin):
    """A teacher of `admin`'s school."""
    return join_school(client, admin, "teacher")


@pytest.fixture
def outsider(client):
    """The administrator of another school."""
    return create_school(client)

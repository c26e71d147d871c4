import os
import subprocess
import sys
from contextlib import ExitStack
from dataclasses import replace
from threading import Thread
from urllib.parse import urlsplit

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from classmark.core.settings import Settings
from classmark.main import create_app
from tests.support.model_server import run_model_server

WORKER_REDIS_DATABASE = 14


@pytest.fixture(scope="package")
def model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture
def model(model_server):
    model_server.reset()
    yield model_server
    model_server.reply_allowed.set()


@pytest.fixture(scope="package")
def model_environment(settings, model_server):
    """Uses its own Redis database, so that the worker takes no task of another test."""
    redis_url = urlsplit(str(settings.redis_url))._replace(path=f"/{WORKER_REDIS_DATABASE}")
    with Redis.from_url(redis_url.geturl()) as redis:
        redis.flushdb()
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": redis_url.geturl(),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MODEL_BASE_URL": model_server.base_url,
        "MODEL_NAME": "test-model",
        "MODEL_API_KEY": "test-key",
    }


@pytest.fixture(scope="package")
def worker(model_environment):
    command = [sys.executable, "-m", "celery", "-A", "classmark.worker", "worker"]
    options = ["--pool=threads", "--without-mingle", "--without-gossip", "--loglevel=INFO"]
    with subprocess.Popen(
        [*command, *options],
        env={**os.environ, **model_environment},
        stdout=subprocess.DEVNULL,
        stderr=subprocess.PIPE,
        text=True,
    ) as process:
        assert any(line.rstrip().endswith("ready.") for line in process.stderr)
        Thread(target=process.stderr.read, daemon=True).start()
        yield
        process.kill()


@pytest.fixture
def connect_teacher(teacher, model_environment):
    """Returns `teacher` on an API process that has a model and the given settings."""
    with ExitStack() as stack:

        def connect(**overrides):
            values = {name.lower(): value for name, value in model_environment.items()}
            app = create_app(Settings(_env_file=None, **{**values, **overrides}))
            return replace(teacher, client=stack.enter_context(TestClient(app)))

        yield connect


@pytest.fixture
def author(connect_teacher, worker, model):
    """A teacher whose requests reach the model through a real worker."""
    return connect_teacher()

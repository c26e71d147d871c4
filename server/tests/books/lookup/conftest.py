import pytest
from pydantic import HttpUrl
from redis import Redis

from tests.books.lookup.support import LookupStub
from tests.support.stub_server import run_stub_server


@pytest.fixture(autouse=True)
def redis(redis_url, database):
    """Empties the cache and the queues, which all schools share."""
    database.execute("UPDATE books SET is_lookup_pending = false WHERE is_lookup_pending")
    database.execute("DELETE FROM cover_downloads")
    with Redis.from_url(redis_url) as connection:
        connection.delete("celery", *connection.keys("isbn-lookup:*"))
        yield connection
        connection.delete("celery")


@pytest.fixture
def lookup(settings, monkeypatch):
    """Gives the server a lookup service, and returns its stub."""
    stub = LookupStub()
    with run_stub_server(stub.build_response) as stub.url:
        monkeypatch.setattr(settings, "isbn_lookup_url", HttpUrl(stub.url))
        monkeypatch.setattr(settings, "isbn_lookup_requests_per_second", 1000)
        yield stub

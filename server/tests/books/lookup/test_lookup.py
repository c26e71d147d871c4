import threading

import pytest
from pydantic import HttpUrl

from classmark.books.lookup import service
from classmark.books.lookup.cache import MISS_LIFETIME, build_cache_key
from tests.books.lookup.support import ISBN, OTHER_ISBN, build_edition
from tests.support.stub_server import StubResponse, run_stub_server


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({}, {"title": "Matilda", "author": "Roald Dahl"}),
        ({"authors": None}, {"title": "Matilda", "author": None}),
        ({"authors": [{"name": ""}]}, {"title": "Matilda", "author": None}),
        (
            {"authors": [{"name": "Janet Ahlberg"}, {"name": "Allan Ahlberg"}] * 2},
            {"title": "Matilda", "author": "Janet Ahlberg, Allan Ahlberg"},
        ),
        ({"title": " Emil und\n die\0 Detektive"}, {"title": "Emil und die Detektive"}),
        ({"title": "x" * 600}, {"title": "x" * 500}),
    ],
)
def test_lookup_returns_title_and_author(admin, lookup, values, expected):
    lookup.editions[ISBN] = build_edition(**values)

    assert admin.get(f"/isbn/{ISBN}").json() == {"author": "Roald Dahl", **expected}


def test_lookup_accepts_an_isbn10_with_hyphens(admin, lookup):
    lookup.editions[ISBN] = build_edition()

    assert admin.get("/isbn/0-14-241037-3").json()["title"] == "Matilda"


def test_lookup_finds_an_edition_recorded_only_by_isbn10(admin, lookup):
    lookup.editions["0142410373"] = build_edition()

    assert admin.get(f"/isbn/{ISBN}").json()["title"] == "Matilda"


@pytest.mark.parametrize(
    "editions", [{}, {ISBN: build_edition(title=None)}, {ISBN: build_edition(authors="Dahl")}]
)
def test_book_without_a_usable_record_is_not_found(admin, lookup, editions):
    lookup.editions = editions

    assert get_error(admin.get(f"/isbn/{ISBN}")) == (404, "not_found")


def test_invalid_isbn_is_rejected_without_a_request(admin, lookup):
    assert list(admin.get("/isbn/9780000000001").json()["fieldErrors"]) == ["isbn"]
    assert lookup.paths == []


def test_lookup_needs_a_session(client):
    assert client.get(f"/isbn/{ISBN}").status_code == 401


def test_schools_share_cached_results(admin, outsider, lookup):
    lookup.editions[ISBN] = build_edition()
    admin.get(f"/isbn/{ISBN}")

    assert outsider.get(f"/isbn/{ISBN}").status_code == 200
    assert len(lookup.paths) == 1


def test_miss_is_cached_briefly(admin, lookup, redis):
    admin.get(f"/isbn/{ISBN}")

    assert 0 < redis.ttl(build_cache_key(ISBN)) <= MISS_LIFETIME.total_seconds()


def test_request_names_the_app_and_the_contact(admin, lookup, settings, monkeypatch):
    monkeypatch.setattr(settings, "isbn_lookup_contact", "it@school.example")

    admin.get(f"/isbn/{ISBN}")

    assert lookup.user_agent == "Classmark/1.0 (it@school.example)"


def test_lookup_reports_a_service_that_is_not_set(admin):
    assert get_error(admin.get(f"/isbn/{ISBN}")) == (503, "lookup_not_configured")


@pytest.mark.parametrize(
    "response",
    [
        StubResponse(status=500),
        StubResponse(status=429),
        StubResponse(b"<html>Down for maintenance</html>"),
        StubResponse(b"[]"),
    ],
)
def test_failure_is_reported_and_not_cached(admin, lookup, redis, response):
    lookup.responses["/api/books.json"] = response

    assert get_error(admin.get(f"/isbn/{ISBN}")) == (503, "lookup_unavailable")
    assert not redis.exists(build_cache_key(ISBN))


def test_service_that_does_not_answer_times_out(admin, settings, monkeypatch):
    release = threading.Event()
    monkeypatch.setattr(service, "LOOKUP_TIMEOUT_SECONDS", 0.2)
    with run_stub_server(lambda _path, _headers: release.wait() and StubResponse()) as url:
        monkeypatch.setattr(settings, "isbn_lookup_url", HttpUrl(url))

        response = admin.get(f"/isbn/{ISBN}")
        release.set()

    assert get_error(response) == (503, "lookup_timeout")


def test_throttle_holds_across_schools(admin, outsider, lookup, settings, monkeypatch):
    monkeypatch.setattr(settings, "isbn_lookup_requests_per_second", 1 / 60)
    admin.get(f"/isbn/{ISBN}")
    monkeypatch.setattr(service, "LOOKUP_TIMEOUT_SECONDS", 0.2)

    assert get_error(outsider.get(f"/isbn/{OTHER_ISBN}")) == (503, "lookup_timeout")
    assert len(lookup.paths) == 1

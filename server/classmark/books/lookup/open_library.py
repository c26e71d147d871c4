"""A client of Open Library's Books API: https://openlibrary.org/dev/docs/api/books"""

import logging
from collections.abc import Sequence
from functools import cache
from ssl import SSLContext
from typing import Any

import httpx
from pydantic import BaseModel, TypeAdapter, ValidationError
from stdnum.isbn import to_isbn10

from classmark.books.lookup.schemas import LookupResult, LookupResults
from classmark.core.settings import Settings

MAX_TEXT_LENGTH = 500

logger = logging.getLogger(__name__)
reply_adapter = TypeAdapter(dict[str, Any])


class Author(BaseModel):
    name: str = ""


class Cover(BaseModel):
    large: str | None = None


class Edition(BaseModel):
    """The service omits every empty value, even the title."""

    title: str = ""
    authors: list[Author] = []
    cover: Cover = Cover()


@cache
def get_ssl_context() -> SSLContext:
    """Shared, because loading the certificates blocks the event loop for tens of milliseconds."""
    return httpx.create_ssl_context()


def create_http_client(settings: Settings) -> httpx.AsyncClient:
    """The client has no timeout of its own: httpx's applies per read, so callers set a total."""
    contact = f" ({settings.isbn_lookup_contact})" if settings.isbn_lookup_contact else ""
    headers = {"User-Agent": f"Classmark/1.0{contact}"}
    return httpx.AsyncClient(headers=headers, timeout=None, verify=get_ssl_context())


def list_bibkeys(isbn: str) -> list[str]:
    """Includes the ISBN-10, because it is the only number recorded for many older editions."""
    numbers = [isbn, to_isbn10(isbn)] if isbn.startswith("978") else [isbn]
    return [f"ISBN:{number}" for number in numbers]


def clean_text(text: str) -> str:
    return " ".join(text.replace("\0", "").split())[:MAX_TEXT_LENGTH]


def parse_edition(record: object) -> LookupResult | None:
    try:
        edition = Edition.model_validate(record)
    except ValidationError as error:
        logger.warning("Skipping a malformed edition: %s", error)
        return None
    title = clean_text(edition.title)
    if not title:
        return None
    names = dict.fromkeys(clean_text(author.name) for author in edition.authors)
    author = clean_text(", ".join(filter(None, names)))
    return LookupResult(title=title, author=author or None, cover_url=edition.cover.large)


def find_result(reply: dict[str, Any], isbn: str) -> LookupResult | None:
    results = (parse_edition(reply[key]) for key in list_bibkeys(isbn) if key in reply)
    return next(filter(None, results), None)


async def request_editions(settings: Settings, isbns: Sequence[str]) -> LookupResults:
    """Raises `httpx.HTTPError`, or `ValidationError` if the reply is not a JSON object.

    The service answers `{}` when any one record makes it fail, so an empty reply about several
    ISBNs is not a definite miss for any of them.
    """
    url = f"{str(settings.isbn_lookup_url).rstrip('/')}/api/books.json"
    bibkeys = ",".join(key for isbn in isbns for key in list_bibkeys(isbn))
    parameters = {"bibkeys": bibkeys, "jscmd": "data", "format": "json"}
    async with create_http_client(settings) as client:
        response = await client.get(url, params=parameters, follow_redirects=True)
    reply = reply_adapter.validate_json(response.raise_for_status().content)
    if not reply and len(isbns) > 1:
        return {}
    return {isbn: find_result(reply, isbn) for isbn in isbns}

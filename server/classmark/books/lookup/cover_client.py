"""Downloads a cover. Its URL comes from a third party, so every hop and byte is checked."""

import asyncio
from http import HTTPStatus

import httpx

from classmark.books.lookup.open_library import create_http_client
from classmark.core.settings import Settings

DOWNLOAD_TIMEOUT_SECONDS = 15
MAX_DOWNLOAD_SIZE_BYTES = 2 * 1024 * 1024
MAX_REDIRECT_COUNT = 3
RETRYABLE_CLIENT_ERRORS = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)


class UnusableCoverError(Exception):
    """A failure that a retry would repeat."""


def is_allowed_cover_url(url: httpx.URL, lookup_url: httpx.URL) -> bool:
    if (url.scheme, url.netloc) == (lookup_url.scheme, lookup_url.netloc):
        return True
    # Open Library redirects to archive.org, which redirects to one of its storage nodes.
    is_known_host = url.host in ("covers.openlibrary.org", "archive.org") or url.host.endswith(
        ".archive.org"
    )
    return is_known_host and url.scheme == "https" and url.port is None


async def read_bounded_content(response: httpx.Response) -> bytes:
    if response.is_client_error and response.status_code not in RETRYABLE_CLIENT_ERRORS:
        raise UnusableCoverError(f"{response.url} answered {response.status_code}")
    content = bytearray()
    # Raw bytes, because a small compressed body could expand far past the limit.
    async for chunk in response.raise_for_status().aiter_raw():
        content += chunk
        if len(content) > MAX_DOWNLOAD_SIZE_BYTES:
            raise UnusableCoverError(f"{response.url} exceeds {MAX_DOWNLOAD_SIZE_BYTES} bytes")
    return bytes(content)


async def follow_cover_url(client: httpx.AsyncClient, url: httpx.URL, settings: Settings) -> bytes:
    lookup_url = httpx.URL(str(settings.isbn_lookup_url))
    for _ in range(MAX_REDIRECT_COUNT + 1):
        if not is_allowed_cover_url(url, lookup_url):
            raise UnusableCoverError(f"{url} is not on an allowed cover host")
        async with client.stream("GET", url, headers={"Accept-Encoding": "identity"}) as response:
            if response.next_request is None:
                return await read_bounded_content(response)
            url = response.next_request.url
    raise UnusableCoverError(f"{url} is more than {MAX_REDIRECT_COUNT} redirects away")


async def download_cover(settings: Settings, cover_url: str) -> bytes:
    """Raises `httpx.HTTPError` or `TimeoutError` if a retry may succeed."""
    try:
        # Without `default=false`, a missing cover is answered with a blank image.
        url = httpx.URL(cover_url).copy_set_param("default", "false")
        async with (
            asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS),
            create_http_client(settings) as client,
        ):
            return await follow_cover_url(client, url, settings)
    except httpx.InvalidURL as error:
        raise UnusableCoverError(f"{cover_url!r} leads to an invalid URL") from error

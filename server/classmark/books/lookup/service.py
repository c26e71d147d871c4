import asyncio
import logging
from collections.abc import Sequence

import httpx
from limits import RateLimitItemPerMinute
from pydantic import ValidationError
from redis import RedisError

from classmark.accounts.access import MemberContext
from classmark.books.isbn import normalize_isbn
from classmark.books.lookup.cache import cache_results, read_cached_results
from classmark.books.lookup.open_library import request_editions
from classmark.books.lookup.schemas import BookDetails, LookupResults
from classmark.books.lookup.throttle import acquire_request_permit
from classmark.core.errors import NotFoundError, UnavailableError, build_field_error
from classmark.core.services import Services

LOOKUP_TIMEOUT_SECONDS = 8
LOOKUP_LIMIT_PER_USER = RateLimitItemPerMinute(120)

logger = logging.getLogger(__name__)


async def read_or_request_results(
    services: Services, isbns: Sequence[str], *, is_background: bool
) -> LookupResults:
    results = await read_cached_results(services.redis, isbns)
    uncached_isbns = [isbn for isbn in isbns if isbn not in results]
    if not uncached_isbns:
        return results
    await acquire_request_permit(services, is_background=is_background)
    new_results = await request_editions(services.settings, uncached_isbns)
    await cache_results(services.redis, new_results)
    return results | new_results


async def look_up_isbns(
    services: Services, isbns: Sequence[str], *, is_background: bool
) -> LookupResults:
    """Sends at most one request. The timeout includes the wait for the throttle."""
    try:
        async with asyncio.timeout(LOOKUP_TIMEOUT_SECONDS):
            return await read_or_request_results(services, isbns, is_background=is_background)
    except TimeoutError as error:
        message = f"The ISBN lookup took more than {LOOKUP_TIMEOUT_SECONDS} seconds"
        raise UnavailableError(message, code="lookup_timeout") from error
    except (httpx.HTTPError, ValidationError, RedisError) as error:
        logger.warning("ISBN lookup failed: %r", error)
        raise UnavailableError("The ISBN lookup failed", code="lookup_unavailable") from error


async def find_book_details(context: MemberContext, isbn_text: str) -> BookDetails:
    services = context.services
    try:
        isbn = normalize_isbn(isbn_text)
    except ValueError as error:
        raise build_field_error("isbn", str(error)) from error
    if services.settings.isbn_lookup_url is None:
        raise UnavailableError("ISBN_LOOKUP_URL is not set", code="lookup_not_configured")

    user_key = str(context.member.user_id)
    await services.rate_limiter.consume(LOOKUP_LIMIT_PER_USER, "isbn-lookup", user_key)
    results = await look_up_isbns(services, [isbn], is_background=False)
    result = results[isbn]
    if result is None:
        raise NotFoundError(f"The lookup service has no book with isbn {isbn}")
    return BookDetails(title=result.title, author=result.author)

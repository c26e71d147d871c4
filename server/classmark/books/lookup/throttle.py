import asyncio
import math

from classmark.core.services import Services

THROTTLE_KEY = "isbn-lookup:throttle"
# A background request retries this much later, so a user who is waiting takes the permit first.
BACKGROUND_DELAY_MS = 50


async def acquire_request_permit(services: Services, *, is_background: bool) -> None:
    """Waits until a request fits the rate that all processes together may send to the service."""
    interval_ms = math.ceil(1000 / services.settings.isbn_lookup_requests_per_second)
    extra_delay_ms = BACKGROUND_DELAY_MS if is_background else 1
    while not await services.redis.set(THROTTLE_KEY, 1, nx=True, px=interval_ms):
        remaining_ms = max(await services.redis.pttl(THROTTLE_KEY), 0)
        await asyncio.sleep((remaining_ms + extra_delay_ms) / 1000)

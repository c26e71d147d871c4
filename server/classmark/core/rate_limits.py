from datetime import UTC, datetime

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from classmark.core.errors import RateLimitedError, UnavailableError


class RateLimiter:
    """Counts requests in Redis, so that a limit holds across API processes."""

    def __init__(self, redis_url: str, timeout_seconds: float) -> None:
        storage = RedisStorage(
            f"async+{redis_url}",
            implementation="redispy",
            socket_connect_timeout=timeout_seconds,
            socket_timeout=timeout_seconds,
        )
        self._limiter = FixedWindowRateLimiter(storage)

    async def consume(self, limit: RateLimitItem, *key: str) -> None:
        """Counts one request against `limit`. `key[0]` names the action in the error message."""
        try:
            if await self._limiter.hit(limit, *key):
                return
            window = await self._limiter.get_window_stats(limit, *key)
        except RedisError as error:
            raise UnavailableError("The rate limiter cannot reach Redis; retry") from error
        raise RateLimitedError(
            f"{key[0]} is limited to {limit}",
            reset_at=datetime.fromtimestamp(window.reset_time, UTC),
        )

    async def reset(self, limit: RateLimitItem, *key: str) -> None:
        await self._limiter.clear(limit, *key)

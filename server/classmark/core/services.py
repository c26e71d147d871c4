import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from classmark.core.database import create_engine
from classmark.core.rate_limits import RateLimiter
from classmark.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Services:
    """The connections of one process. A database session is opened only while it is needed."""

    settings: Settings
    open_session: async_sessionmaker[AsyncSession]
    redis: Redis
    rate_limiter: RateLimiter


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    engine = create_engine(settings.database_url)
    redis_url = str(settings.redis_url)
    redis = Redis.from_url(
        redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    try:
        yield Services(
            settings=settings,
            open_session=async_sessionmaker(engine, expire_on_commit=False),
            redis=redis,
            rate_limiter=RateLimiter(redis_url, REDIS_TIMEOUT_SECONDS),
        )
    finally:
        await redis.aclose()
        await engine.dispose()


def run_with_services(operation: Callable[[Services], Awaitable[ResultT]]) -> ResultT:
    """Runs asynchronous service code from a synchronous caller, such as a Celery task."""

    async def run_operation() -> ResultT:
        async with open_services(Settings()) as services:
            return await operation(services)

    return asyncio.run(run_operation())


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]

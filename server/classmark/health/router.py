from fastapi import APIRouter, Response
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from classmark.core.schemas import ApiModel
from classmark.core.services import AppServices, Services

router = APIRouter(tags=["health"])


class Health(ApiModel):
    is_database_up: bool
    is_redis_up: bool


async def ping_database(services: Services) -> bool:
    try:
        async with services.open_session() as session:
            await session.execute(select(1))
    except SQLAlchemyError:
        return False
    return True


async def ping_redis(services: Services) -> bool:
    try:
        await services.redis.ping()
    except RedisError:
        return False
    return True


@router.get("/health", responses={503: {"model": Health}})
async def get_health(services: AppServices, response: Response) -> Health:
    """Answers 503 only without the database: sync keeps working without Redis."""
    health = Health(
        is_database_up=await ping_database(services), is_redis_up=await ping_redis(services)
    )
    if not health.is_database_up:
        response.status_code = 503
    return health

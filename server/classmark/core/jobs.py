import asyncio
from datetime import datetime
from functools import cache

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from classmark.core.errors import UnavailableError
from classmark.core.services import REDIS_TIMEOUT_SECONDS, Services

PING_TIMEOUT_SECONDS = 3


@cache
def get_producer(redis_url: str) -> Celery:
    producer = Celery(broker=redis_url, set_as_current=False)
    producer.conf.broker_transport_options = {
        "max_retries": 1,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    return producer


async def enqueue_task(
    services: Services, task_name: str, *arguments: str, expires_at: datetime | None = None
) -> None:
    """Sends a task to the worker by its dotted name, without blocking the event loop."""
    producer = get_producer(str(services.settings.redis_url))
    try:
        await asyncio.to_thread(
            producer.send_task, task_name, arguments, expires=expires_at, retry=False
        )
    except OperationalError as error:
        raise UnavailableError(f"Cannot enqueue {task_name}: Redis is unreachable") from error


async def is_worker_running(services: Services) -> bool:
    """A worker answers the ping even while every process or thread of its pool is busy."""
    control = get_producer(str(services.settings.redis_url)).control
    try:
        return bool(await asyncio.to_thread(control.ping, timeout=PING_TIMEOUT_SECONDS, limit=1))
    except (OperationalError, RedisError):
        return False

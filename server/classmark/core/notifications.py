"""Messages that tell every API process to wake its WebSockets."""

import logging
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis

CHANNEL = "classmark:notifications"

logger = logging.getLogger(__name__)


class Notification(BaseModel):
    school_id: UUID
    revision: int | None = None
    """The school's latest revision, when records changed."""
    is_access_changed: bool = False
    """Whether a session or membership ended, so that sockets must authenticate again."""


async def publish_notification(redis: Redis, notification: Notification) -> None:
    """Never raises: the change is already committed, and clients also pull on a timer."""
    try:
        await redis.publish(CHANNEL, notification.model_dump_json())
    except RedisError as error:
        logger.warning("Cannot publish for school_id=%s: %s", notification.school_id, error)

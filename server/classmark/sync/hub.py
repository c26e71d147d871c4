import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from classmark.core.notifications import CHANNEL, Notification

RECONNECT_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscription:
    """Keeps only the latest state, so a slow socket coalesces a burst instead of queueing it."""

    revision: int | None = None
    is_access_changed: bool = False
    has_update: asyncio.Event = field(default_factory=asyncio.Event)

    def add_notification(self, notification: Notification) -> None:
        if notification.revision is not None:
            self.revision = max(self.revision or 0, notification.revision)
        self.is_access_changed |= notification.is_access_changed
        self.has_update.set()

    async def take_update(self) -> tuple[int | None, bool]:
        """Waits for an update and returns its revision and whether access changed."""
        await self.has_update.wait()
        self.has_update.clear()
        update = self.revision, self.is_access_changed
        self.revision, self.is_access_changed = None, False
        return update


class NotificationHub:
    """Shares one Redis subscription among all the WebSockets of this process."""

    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, school_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[school_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[school_id].remove(subscription)
            if not self._subscriptions[school_id]:
                del self._subscriptions[school_id]

    async def run(self) -> None:
        """Relays notifications until cancelled, reconnecting after a Redis outage."""
        while True:
            try:
                await self._relay_notifications()
            except RedisError as error:
                logger.warning("Lost the subscription to %s: %s", CHANNEL, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as pubsub:
            await pubsub.subscribe(CHANNEL)
            while True:
                message = await pubsub.get_message(timeout=POLL_TIMEOUT_SECONDS)
                if message is None:
                    continue
                notification = Notification.model_validate_json(message["data"])
                for subscription in self._subscriptions.get(notification.school_id, ()):
                    subscription.add_notification(notification)

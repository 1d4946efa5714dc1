"""Tells API processes through Redis which alerts to read again.

A notification holds only ids. Losing one costs a second, because every process also polls PostgreSQL.
"""

import asyncio
from collections.abc import Callable, Iterable
from functools import partial
from uuid import UUID

import structlog
from pydantic import BaseModel, ValidationError
from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.runtime import Runtime

CHANNEL_NAME = "alerts"
PING_INTERVAL_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Notification(BaseModel):
    alert_ids: set[UUID] = set()
    audio_alert_ids: set[UUID] = set()
    sender_id: UUID | None = None


async def publish_notification(runtime: Runtime, notification: Notification) -> None:
    try:
        channel = runtime.settings.redis_key_prefix + CHANNEL_NAME
        await runtime.redis.publish(channel, notification.model_dump_json())
    except (RedisError, OSError) as error:
        logger.warning("alert_notification_failed", error_type=type(error).__name__)
        # Callers that publish in a loop then retry, and log, once a second.
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)


def notify_after_commit(runtime: Runtime, db: AsyncSession, alert_ids: Iterable[UUID]) -> None:
    """Calls within one transaction share one notification."""
    key = (CHANNEL_NAME, db.sync_session.get_transaction())
    if key not in db.info:
        db.info[key] = Notification()
        runtime.run_after_commit(db, partial(publish_notification, runtime, db.info[key]))
    db.info[key].alert_ids.update(alert_ids)


async def receive_notifications(
    runtime: Runtime, handle_notification: Callable[[Notification], None]
) -> None:
    """Listen until cancelled, and subscribe again whenever Redis stops or freezes."""
    while True:
        try:
            await _receive_until_failure(runtime, handle_notification)
        except (RedisError, OSError, ValidationError) as error:
            logger.warning("alert_subscription_lost", error_type=type(error).__name__)
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)


async def _receive_until_failure(
    runtime: Runtime, handle_notification: Callable[[Notification], None]
) -> None:
    redis = Redis.from_url(runtime.settings.redis_url)
    async with redis, redis.pubsub() as subscription:
        async with asyncio.timeout(PING_INTERVAL_SECONDS):
            await subscription.subscribe(runtime.settings.redis_key_prefix + CHANNEL_NAME)
        is_ping_pending = False
        while True:
            message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None and is_ping_pending:
                raise TimeoutError(f"Redis did not answer PING within {PING_INTERVAL_SECONDS} s")
            is_ping_pending = message is None
            if message is None:
                await subscription.ping()
            elif message["type"] == "message":
                handle_notification(Notification.model_validate_json(message["data"]))

"""Rate limits shared by all processes through Redis."""

import asyncio
import math
import time
from dataclasses import dataclass
from http import HTTPStatus

import limits
import structlog
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import ConnectionPool
from redis.exceptions import RedisError

from nawe.encryption import LookupHasher
from nawe.errors import ApiError

_REDIS_TIMEOUT_SECONDS = 1
_REDIS_RETRY_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` library, such as "5/hour" or "3/10 minutes"."""
    is_shared: bool = True
    """If False, each process counts in its own memory, so no key in Redis records the time of a use."""


async def _hit_limit(
    limiter: FixedWindowRateLimiter, item: limits.RateLimitItem, key: str, cost: int
) -> int | None:
    if await limiter.hit(item, key, cost=cost):
        return None
    window = await limiter.get_window_stats(item, key)
    return max(1, math.ceil(window.reset_time - time.time()))


class RateLimiter:
    """While Redis is unreachable, each process counts in its own memory."""

    def __init__(self, redis_url: str, pool: ConnectionPool, key_prefix: str, hasher: LookupHasher) -> None:
        storage = RedisStorage(
            f"async+{redis_url}",
            implementation="redispy",
            key_prefix=f"{key_prefix}limits",
            connection_pool=pool,  # type: ignore[arg-type]  # documented, but missing from the annotation
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._hasher = hasher
        self._redis_retry_time = 0.0

    async def try_acquire(self, limit: RateLimit, subject: str, *, cost: int = 1) -> bool:
        """Count `cost` uses by `subject` and return whether they are within `limit`."""
        return await self._count_use(limit, subject, cost) is None

    async def enforce_limit(self, limit: RateLimit, subject: str, *, cost: int = 1) -> None:
        """Like `try_acquire`, but raise 429 `rate_limited` with a Retry-After header."""
        retry_after_seconds = await self._count_use(limit, subject, cost)
        if retry_after_seconds is not None:
            raise create_rate_limit_error(f"limit {limit.name}={limit.rate} exceeded", retry_after_seconds)

    async def _count_use(self, limit: RateLimit, subject: str, cost: int) -> int | None:
        """Return the seconds until the window resets if `limit` is exceeded."""
        item = limits.parse(limit.rate)
        # Subjects are phone numbers and IP addresses, which must not be readable in Redis.
        key = self._hasher.hash_value(f"rate-limit:{limit.name}", subject).hex()
        if limit.is_shared and time.monotonic() >= self._redis_retry_time:
            try:
                async with asyncio.timeout(_REDIS_TIMEOUT_SECONDS):
                    return await _hit_limit(self._shared_limiter, item, key, cost)
            except (RedisError, OSError) as error:
                logger.warning("rate_limiter_redis_unavailable", error_type=type(error).__name__)
                self._redis_retry_time = time.monotonic() + _REDIS_RETRY_INTERVAL_SECONDS
        return await _hit_limit(self._local_limiter, item, key, cost)


def create_rate_limit_error(message: str, retry_after_seconds: int) -> ApiError:
    return ApiError(
        HTTPStatus.TOO_MANY_REQUESTS,
        "rate_limited",
        message,
        headers={"Retry-After": str(retry_after_seconds)},
    )

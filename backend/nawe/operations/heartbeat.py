"""Shows that the schedule, Redis and a worker of the default queue all function."""

from datetime import timedelta

from nawe.runtime import Runtime

_LIFETIME = timedelta(minutes=1)


def _get_key(runtime: Runtime) -> str:
    return f"{runtime.settings.redis_key_prefix}worker-heartbeat"


async def record_worker_heartbeat(runtime: Runtime) -> None:
    await runtime.redis.set(_get_key(runtime), "", ex=_LIFETIME)


async def has_worker_heartbeat(runtime: Runtime) -> bool:
    return bool(await runtime.redis.exists(_get_key(runtime)))

"""The resources of one API, worker or CLI process."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import TypeVar

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from nawe.background import AsyncCallback, BackgroundCalls
from nawe.database import call_after_commit, create_database_engine
from nawe.encryption import EncryptedColumn, KeyRing, LookupHasher
from nawe.providers.container import Providers, create_providers
from nawe.rate_limits import RateLimiter
from nawe.secret_values import decode_key, decode_key_list
from nawe.settings import Settings, load_settings
from nawe.signing import Signer
from nawe.task_queue import TaskPublisher

_REDIS_TIMEOUT_SECONDS = 1

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    providers: Providers
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    """Shares the pool of `engine`, and saves a single statement the round trips of BEGIN and COMMIT."""
    sessions: async_sessionmaker[AsyncSession]
    redis: Redis
    """Times out after 1 s. Keys and channels must start with `settings.redis_key_prefix`."""
    key_ring: KeyRing
    lookup_hasher: LookupHasher
    signer: Signer
    rate_limiter: RateLimiter
    task_publisher: TaskPublisher
    background_calls: BackgroundCalls

    def run_after_commit(self, db: AsyncSession, callback: AsyncCallback) -> None:
        """Start `callback` in the background once `db` commits. A rollback discards it."""
        call_after_commit(db, lambda: self.background_calls.start_call(callback))


@asynccontextmanager
async def open_runtime(settings: Settings, providers: Providers) -> AsyncIterator[Runtime]:
    """Connections open lazily, so a process starts while PostgreSQL or Redis is down."""
    key_ring = KeyRing(decode_key_list(settings.encryption_keys.get_secret_value()))
    EncryptedColumn.key_ring = key_ring
    lookup_hasher = LookupHasher(decode_key(settings.lookup_hash_key.get_secret_value()))
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=_REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=_REDIS_TIMEOUT_SECONDS,
    )
    runtime = Runtime(
        settings=settings,
        providers=providers,
        engine=engine,
        autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
        sessions=async_sessionmaker(engine, expire_on_commit=False),
        redis=redis,
        key_ring=key_ring,
        lookup_hasher=lookup_hasher,
        signer=Signer(decode_key(settings.signing_key.get_secret_value())),
        rate_limiter=RateLimiter(
            settings.redis_url, redis.connection_pool, settings.redis_key_prefix, lookup_hasher
        ),
        task_publisher=TaskPublisher(settings),
        background_calls=BackgroundCalls(),
    )
    async with AsyncExitStack() as cleanup:
        cleanup.push_async_callback(engine.dispose)
        cleanup.push_async_callback(redis.aclose)
        cleanup.push_async_callback(providers.aclose)
        cleanup.callback(runtime.task_publisher.close)
        cleanup.push_async_callback(runtime.background_calls.wait_until_idle)
        yield runtime


def run_command(command: Callable[[Runtime, AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run a CLI command in one transaction, with settings from the environment."""
    settings = load_settings(Settings)

    async def run_in_transaction() -> ResultT:
        async with (
            open_runtime(settings, create_providers(settings)) as runtime,
            runtime.sessions.begin() as db,
        ):
            return await command(runtime, db)

    return asyncio.run(run_in_transaction())

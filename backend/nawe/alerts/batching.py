"""Group commit: whatever queued up during one transaction goes into the next one."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from http import HTTPStatus
from typing import Generic, TypeVar

import structlog
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from nawe.errors import ApiError

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

MAX_BATCH_SIZE = 250
MAX_QUEUE_SIZE = 10_000
BATCH_TIMEOUT_SECONDS = 8
DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError, TimeoutError)

logger = structlog.get_logger()


def create_unavailable_error() -> ApiError:
    return ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "the database is unavailable")


class Batcher(Generic[ItemT, ResultT]):
    """Runs `process_batch` for one batch at a time. Items must be idempotent.

    `process_batch` returns one value per item, in order. `submit_item` raises an ApiError value.
    `pause_seconds` after a partial batch lets the next one grow, which costs less per item.
    """

    def __init__(
        self,
        process_batch: Callable[[Sequence[ItemT]], Awaitable[Sequence[ResultT | ApiError]]],
        pause_seconds: float = 0,
    ) -> None:
        self._pause_seconds = pause_seconds
        self._process_batch = process_batch
        self._queue: asyncio.Queue[tuple[ItemT, asyncio.Future[ResultT | ApiError]]] = asyncio.Queue()

    async def submit_item(self, item: ItemT) -> ResultT:
        if self._queue.qsize() >= MAX_QUEUE_SIZE:
            raise create_unavailable_error()
        future: asyncio.Future[ResultT | ApiError] = asyncio.get_running_loop().create_future()
        self._queue.put_nowait((item, future))
        result = await future
        if isinstance(result, ApiError):
            raise result
        return result

    async def process_queue(self) -> None:
        while True:
            batch = [await self._queue.get()]
            while len(batch) < MAX_BATCH_SIZE and not self._queue.empty():
                batch.append(self._queue.get_nowait())
            results = await self._process_items([item for item, _ in batch])
            for (_, future), result in zip(batch, results, strict=True):
                if not future.cancelled():
                    future.set_result(result)
            if self._pause_seconds and len(batch) < MAX_BATCH_SIZE:
                await asyncio.sleep(self._pause_seconds)

    async def _process_items(
        self, items: Sequence[ItemT], *, is_retry: bool = False
    ) -> Sequence[ResultT | ApiError]:
        try:
            async with asyncio.timeout(BATCH_TIMEOUT_SECONDS):
                return await self._process_with_reconnection(items)
        except Exception as error:
            logger.exception("alert_batch_failed", item_count=len(items))
            if is_retry or isinstance(error, DATABASE_UNAVAILABLE_ERRORS):
                return [create_unavailable_error() for _ in items]
        # One item, such as a start that another process inserted first, must not fail the others.
        return [(await self._process_items([item], is_retry=True))[0] for item in items]

    async def _process_with_reconnection(self, items: Sequence[ItemT]) -> Sequence[ResultT | ApiError]:
        try:
            return await self._process_batch(items)
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
        return await self._process_batch(items)

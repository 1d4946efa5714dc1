"""Coroutines that run beside requests in the same event loop."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog

logger = structlog.get_logger()

AsyncCallback = Callable[[], Awaitable[object]]


async def _call_and_log_errors(callback: AsyncCallback) -> None:
    try:
        await callback()
    except Exception:
        logger.exception("background_call_failed")


class BackgroundCalls:
    """Starts calls that nobody awaits, and logs their errors."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_call(self, callback: AsyncCallback) -> None:
        task = asyncio.create_task(_call_and_log_errors(callback))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)


@asynccontextmanager
async def run_periodically(callback: AsyncCallback, interval_seconds: float) -> AsyncIterator[None]:
    """Call `callback` after each interval until the context exits. An error does not end the loop."""

    async def repeat_call() -> None:
        while True:
            await asyncio.sleep(interval_seconds)
            await _call_and_log_errors(callback)

    task = asyncio.create_task(repeat_call())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])

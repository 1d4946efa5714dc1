"""Waits for asynchronous effects."""

import asyncio
import inspect
from collections.abc import Callable

_POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition: Callable[[], object], timeout_seconds: float = 20) -> None:
    """Poll `condition`, which may be async, until its result is truthy."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(_POLL_INTERVAL_SECONDS)

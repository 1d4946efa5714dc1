"""Waits for asynchronous effects."""

import asyncio
import inspect
from collections.abc import Callable

_POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition: Callable[[], object], timeout_seconds: float = 20) -> object:
    """Poll `condition`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(_POLL_INTERVAL_SECONDS)

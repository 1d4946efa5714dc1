"""Keeps a chat flood from delaying the alert sockets that share its event loop.

A thread would not help: it competes for the GIL, which slows every system call of the loop.
"""

import asyncio
import time
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

from nawe.rate_limits import create_rate_limit_error

# Covers the rest of a request: routing, the rate limit and the referral queries.
MIN_PAUSE_SECONDS = 0.025
PAUSE_PER_SECOND_OF_WORK = 4
# A longer queue could not be answered before the app stops waiting.
MAX_REQUEST_COUNT = 400
RETRY_AFTER_SECONDS = 10


class Pacer:
    """While requests overlap, a pause follows each one's analysis. A lone request never waits."""

    def __init__(self) -> None:
        self._request_count = 0
        self._lock = asyncio.Lock()
        self._resume_time = 0.0

    @contextmanager
    def count_request(self) -> Iterator[None]:
        if self._request_count >= MAX_REQUEST_COUNT:
            message = f"request_count={self._request_count} chat requests are already in progress"
            raise create_rate_limit_error(message, RETRY_AFTER_SECONDS)
        self._request_count += 1
        try:
            yield
        finally:
            self._request_count -= 1

    @asynccontextmanager
    async def pace_work(self) -> AsyncIterator[None]:
        """Run synchronous blocks one at a time, in order of arrival."""
        async with self._lock:
            if self._request_count > 1:
                await asyncio.sleep(self._resume_time - time.monotonic())
            start_cpu_seconds = time.thread_time()
            yield
            work_seconds = time.thread_time() - start_cpu_seconds
            self._resume_time = time.monotonic() + MIN_PAUSE_SECONDS + work_seconds * PAUSE_PER_SECOND_OF_WORK

"""Limits the sockets that one token holds in one API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from uuid import UUID

from nawe.errors import ApiError

# The app holds one. The others are connections that a broken link has not closed yet.
MAX_PHONE_SOCKET_COUNT = 8
# The contacts, and everybody to whom they forward the link.
MAX_TRACKING_SOCKET_COUNT = 100


class SocketLimit:
    """Admits every new socket and ends the oldest one, so stale sockets can never block an alert."""

    def __init__(self, max_socket_count: int) -> None:
        self._max_socket_count = max_socket_count
        self._timeouts_by_owner: dict[UUID, list[asyncio.Timeout]] = {}

    @asynccontextmanager
    async def admit_socket(self, owner_id: UUID) -> AsyncIterator[None]:
        """Interrupt the block with 429 `too_many_sockets` once `owner_id` has too many newer ones."""
        timeouts = self._timeouts_by_owner.setdefault(owner_id, [])
        if len(timeouts) == self._max_socket_count:
            timeouts.pop(0).reschedule(0)
        timeout = asyncio.timeout(None)
        try:
            async with timeout:
                timeouts.append(timeout)
                yield
        except TimeoutError:
            if not timeout.expired():
                raise
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                "too_many_sockets",
                f"the token has {self._max_socket_count} newer sockets",
            ) from None
        finally:
            if timeout in timeouts:
                timeouts.remove(timeout)
                if not timeouts:
                    del self._timeouts_by_owner[owner_id]

"""Keeps one API process's sockets up to date.

PostgreSQL is the only source of state. Notifications say what to read sooner, and a poll reads the rest.
"""

import asyncio
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from contextlib import contextmanager, suppress
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from nawe.alerts.access import create_not_found_error
from nawe.alerts.batching import Batcher
from nawe.alerts.notifications import Notification, publish_notification, receive_notifications
from nawe.alerts.snapshots import AlertSnapshot, list_queued_alert_ids, load_snapshots
from nawe.errors import ApiError
from nawe.runtime import Runtime

# The pause that lets changes accumulate, so that a burst costs one query and one publish.
COALESCING_INTERVAL_SECONDS = 0.015
# A poll reads this many alerts at a time, so that a new position never waits for the whole poll.
POLL_BATCH_SIZE = 200

Snapshots = dict[UUID, AlertSnapshot]


class Subscription:
    """Holds only the newest snapshot of each alert, so a slow socket cannot grow a backlog."""

    def __init__(self, *, includes_audio: bool) -> None:
        self.alert_ids: set[UUID] = set()
        self.includes_audio = includes_audio
        self._changes: dict[UUID, AlertSnapshot | None] = {}
        self._has_update = asyncio.Event()

    def add_change(self, alert_id: UUID, snapshot: AlertSnapshot | None) -> None:
        self._changes[alert_id] = snapshot
        self.notify_subscriber()

    def notify_subscriber(self) -> None:
        self._has_update.set()

    async def wait_for_changes(
        self, timeout_seconds: float | None = None
    ) -> dict[UUID, AlertSnapshot | None]:
        """A purged alert maps to None. The result is empty after a timeout or new audio."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_update.wait()
        self._has_update.clear()
        changes, self._changes = self._changes, {}
        return changes


class AlertHub:
    def __init__(self, runtime: Runtime, sessions: async_sessionmaker[AsyncSession]) -> None:
        self._runtime = runtime
        self._sessions = sessions
        self._id = uuid4()
        self._cache: Snapshots = {}
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._queue_subscriptions: set[Subscription] = set()
        # Reads run one at a time, so an older read never overwrites a newer one.
        self._reads: Batcher[Collection[UUID], Snapshots] = Batcher(self._read_batch)
        self._queue_reads: Batcher[None, list[UUID]] = Batcher(self._read_queued_ids)
        self._outdated_ids: set[UUID] = set()
        self._has_outdated_ids = asyncio.Event()
        self._outgoing = Notification(sender_id=self._id)
        self._has_outgoing = asyncio.Event()

    async def distribute_changes(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._reads.process_queue())
            tasks.create_task(self._queue_reads.process_queue())
            tasks.create_task(self._refresh_outdated_alerts())
            tasks.create_task(self._publish_outgoing())
            tasks.create_task(receive_notifications(self._runtime, self._receive_notification))

    @contextmanager
    def open_subscription(
        self, *, includes_queue: bool = False, includes_audio: bool = False
    ) -> Iterator[Subscription]:
        subscription = Subscription(includes_audio=includes_audio)
        if includes_queue:
            self._queue_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._queue_subscriptions.discard(subscription)
            for alert_id in subscription.alert_ids:
                self._subscriptions[alert_id].discard(subscription)
                if not self._subscriptions[alert_id]:
                    del self._subscriptions[alert_id]

    async def subscribe_to_alert(self, subscription: Subscription, alert_id: UUID) -> AlertSnapshot:
        """Return the current snapshot. `subscription` then receives every later one."""
        subscription.alert_ids.add(alert_id)
        self._subscriptions[alert_id].add(subscription)
        return await self.read_alert(alert_id)

    async def read_alert(self, alert_id: UUID) -> AlertSnapshot:
        snapshots = await self._reads.submit_item([alert_id])
        if alert_id not in snapshots:
            raise create_not_found_error()
        return snapshots[alert_id]

    async def read_queue(self) -> list[AlertSnapshot]:
        snapshots = await self._reads.submit_item(await self._queue_reads.submit_item(None))
        return [snapshot for snapshot in snapshots.values() if snapshot.alert.lifecycle.is_queued]

    def announce_media(self, ping_alert_ids: set[UUID], audio_alert_ids: set[UUID]) -> None:
        """Update this process at once and the others through Redis."""
        self._mark_outdated(ping_alert_ids, audio_alert_ids)
        self._outgoing.alert_ids |= ping_alert_ids
        self._outgoing.audio_alert_ids |= audio_alert_ids
        self._has_outgoing.set()

    async def poll_database(self) -> None:
        """Read everything that a socket shows, which covers every lost notification."""
        queued_ids = await self._queue_reads.submit_item(None) if self._queue_subscriptions else []
        self._cache = {
            alert_id: snapshot
            for alert_id, snapshot in self._cache.items()
            if alert_id in self._subscriptions
            or (self._queue_subscriptions and snapshot.alert.cleared_at is None)
        }
        alert_ids = list({*queued_ids, *self._cache, *self._subscriptions})
        for offset in range(0, len(alert_ids), POLL_BATCH_SIZE):
            await self._reads.submit_item(alert_ids[offset : offset + POLL_BATCH_SIZE])
            await asyncio.sleep(COALESCING_INTERVAL_SECONDS)

    async def _read_queued_ids(self, requests: Sequence[None]) -> list[list[UUID]]:
        async with self._sessions() as db:
            return [await list_queued_alert_ids(db)] * len(requests)

    def _receive_notification(self, notification: Notification) -> None:
        if notification.sender_id != self._id:
            self._mark_outdated(notification.alert_ids, notification.audio_alert_ids)

    def _mark_outdated(self, alert_ids: Iterable[UUID], audio_alert_ids: Iterable[UUID]) -> None:
        self._outdated_ids.update(
            alert_id for alert_id in alert_ids if self._queue_subscriptions or alert_id in self._subscriptions
        )
        if self._outdated_ids:
            self._has_outdated_ids.set()
        for alert_id in audio_alert_ids:
            for subscription in self._subscriptions.get(alert_id, ()):
                if subscription.includes_audio:
                    subscription.notify_subscriber()

    async def _refresh_outdated_alerts(self) -> None:
        while True:
            await self._has_outdated_ids.wait()
            self._has_outdated_ids.clear()
            alert_ids, self._outdated_ids = self._outdated_ids, set()
            # The batcher has logged the failure, and the next poll reads these alerts again.
            with suppress(ApiError):
                await self._reads.submit_item(alert_ids)
            await asyncio.sleep(COALESCING_INTERVAL_SECONDS)

    async def _publish_outgoing(self) -> None:
        while True:
            await self._has_outgoing.wait()
            self._has_outgoing.clear()
            notification, self._outgoing = self._outgoing, Notification(sender_id=self._id)
            await publish_notification(self._runtime, notification)
            await asyncio.sleep(COALESCING_INTERVAL_SECONDS)

    async def _read_batch(self, requests: Sequence[Collection[UUID]]) -> list[Snapshots]:
        alert_ids = {alert_id for request in requests for alert_id in request}
        async with self._sessions() as db:
            snapshots = await load_snapshots(db, alert_ids, self._cache)
        for alert_id in alert_ids:
            snapshot = snapshots.get(alert_id)
            if snapshot is self._cache.get(alert_id):
                continue
            if snapshot is None:
                del self._cache[alert_id]
            else:
                self._cache[alert_id] = snapshot
            for subscription in (*self._queue_subscriptions, *self._subscriptions.get(alert_id, ())):
                subscription.add_change(alert_id, snapshot)
        return [
            {alert_id: snapshots[alert_id] for alert_id in request if alert_id in snapshots}
            for request in requests
        ]

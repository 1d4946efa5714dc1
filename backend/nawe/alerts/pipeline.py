"""The write path of one API process: starts, pings and audio are committed in groups."""

import asyncio
from collections.abc import Sequence
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker
from starlette.requests import HTTPConnection

from nawe.alerts.access import PhoneIdentity
from nawe.alerts.audio import AudioChunk
from nawe.alerts.batching import Batcher
from nawe.alerts.hub import AlertHub
from nawe.alerts.media import MediaItem, store_media
from nawe.alerts.schemas.phone import StartAlertRequest
from nawe.alerts.socket_limits import MAX_PHONE_SOCKET_COUNT, MAX_TRACKING_SOCKET_COUNT, SocketLimit
from nawe.alerts.starting import AlertStart, start_alerts
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime

MEDIA_PAUSE_SECONDS = 0.02


class AlertPipeline:
    """Each method returns only after the commit. Starts have their own queue, so audio never delays one."""

    def __init__(self, runtime: Runtime, engine: AsyncEngine) -> None:
        self.runtime = runtime
        # Autocommit saves two round trips. Pings and audio need no transaction: each row stands alone.
        self._autocommit_sessions = async_sessionmaker(engine.execution_options(isolation_level="AUTOCOMMIT"))
        self.hub = AlertHub(runtime, self._autocommit_sessions)
        self.phone_socket_limit = SocketLimit(MAX_PHONE_SOCKET_COUNT)
        self.tracking_socket_limit = SocketLimit(MAX_TRACKING_SOCKET_COUNT)
        self._sessions = async_sessionmaker(engine, expire_on_commit=False)
        self._starts: Batcher[AlertStart, None] = Batcher(self._commit_starts)
        self._media: Batcher[MediaItem, None] = Batcher(self._commit_media, MEDIA_PAUSE_SECONDS)

    async def process_queues(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self.hub.distribute_changes())
            tasks.create_task(self._starts.process_queue())
            tasks.create_task(self._media.process_queue())

    async def start_alert(self, phone: PhoneIdentity, request: StartAlertRequest) -> None:
        await self._starts.submit_item(AlertStart(phone.session_id, request, get_current_time()))

    async def add_media(self, item: MediaItem) -> None:
        await self._media.submit_item(item)

    async def _commit_media(self, items: Sequence[MediaItem]) -> list[ApiError | None]:
        async with self._autocommit_sessions() as db:
            results = await store_media(db, items)
        self._announce_media(items)
        return results

    def _announce_media(self, items: Sequence[MediaItem]) -> None:
        self.hub.announce_media(
            ping_alert_ids={item.alert_id for item in items if not isinstance(item.content, AudioChunk)},
            audio_alert_ids={item.alert_id for item in items if isinstance(item.content, AudioChunk)},
        )

    async def _commit_starts(self, starts: Sequence[AlertStart]) -> list[ApiError | None]:
        async with self._sessions.begin() as db:
            return await start_alerts(self.runtime, db, starts)


async def _get_pipeline(connection: HTTPConnection) -> AlertPipeline:
    pipeline: AlertPipeline = connection.app.state.alert_pipeline
    return pipeline


CurrentPipeline = Annotated[AlertPipeline, Depends(_get_pipeline)]

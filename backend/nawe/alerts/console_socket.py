"""The console's socket: the queue, and the detail and audio of the one alert that it watches."""

import asyncio
import base64
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select

from nawe.alerts.access import create_not_found_error
from nawe.alerts.media import load_audio_chunks
from nawe.alerts.models import AlertPing
from nawe.alerts.pipeline import AlertPipeline
from nawe.alerts.presence import PRESENCE_INTERVAL_SECONDS, record_presence
from nawe.alerts.schemas.common import EventReference, HeartbeatFrame
from nawe.alerts.schemas.console import (
    AlertAudioFrame,
    AlertDetailFrame,
    ConsoleClientFrame,
    QueueSnapshotFrame,
    QueueUpdateFrame,
)
from nawe.alerts.snapshots import AlertSnapshot
from nawe.alerts.sockets import FrameSocket, parse_frame
from nawe.alerts.views import build_summary, load_detail
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.staff.audit import record_audit_entry
from nawe.staff.dependencies import authenticate_staff_socket
from nawe.staff.models import StaffRole

WATCH_POLL_INTERVAL_SECONDS = 1


class ConsoleSession:
    def __init__(self, socket: FrameSocket, pipeline: AlertPipeline) -> None:
        self._socket = socket
        self._runtime = pipeline.runtime
        self._hub = pipeline.hub

    async def serve_console(self) -> None:
        staff_id = await self._authenticate_dispatcher()
        await self._record_view(staff_id, "alert.queue")
        watch_task: asyncio.Task[None] | None = None
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._send_queue())
            tasks.create_task(self._renew_presence())
            while True:
                try:
                    frame = parse_frame(ConsoleClientFrame, await self._socket.receive_message()).root
                except ApiError as error:
                    await self._socket.send_error(error)
                    continue
                if isinstance(frame, HeartbeatFrame):
                    await self._socket.send_heartbeat()
                    continue
                if watch_task is not None:
                    watch_task.cancel()
                if frame.alert_id is not None:
                    await self._record_view(staff_id, "alert.view", frame.alert_id)
                    watch_task = tasks.create_task(self._watch_alert(frame.alert_id))

    async def _authenticate_dispatcher(self) -> UUID:
        async with self._runtime.sessions.begin() as db:
            member = await authenticate_staff_socket(self._socket.websocket, db, StaffRole.DISPATCHER)
            if member is None:
                raise ApiError(
                    HTTPStatus.UNAUTHORIZED, "staff_session_invalid", "a dispatcher's session is required"
                )
            await record_presence(db, member.id)
            return member.id

    async def _renew_presence(self) -> None:
        """Also closes the socket when the session ends or the database fails, so it never looks live."""
        while True:
            await asyncio.sleep(PRESENCE_INTERVAL_SECONDS)
            await self._authenticate_dispatcher()

    async def _record_view(self, staff_id: UUID, action: str, alert_id: UUID | None = None) -> None:
        async with self._runtime.sessions.begin() as db:
            record_audit_entry(db, staff_id=staff_id, action=action, subject_id=alert_id)

    async def _send_queue(self) -> None:
        with self._hub.open_subscription(includes_queue=True) as subscription:
            summaries = {
                snapshot.alert.id: build_summary(snapshot) for snapshot in await self._hub.read_queue()
            }
            await self._socket.send_frame(
                QueueSnapshotFrame(
                    type="queue.snapshot", alerts=list(summaries.values()), server_time=get_current_time()
                )
            )
            while True:
                changed_alerts, removed_alert_ids = [], []
                for alert_id, snapshot in (await subscription.wait_for_changes()).items():
                    if snapshot is None or not snapshot.alert.lifecycle.is_queued:
                        if summaries.pop(alert_id, None) is not None:
                            removed_alert_ids.append(alert_id)
                    elif (summary := build_summary(snapshot)) != summaries.get(alert_id):
                        summaries[alert_id] = summary
                        changed_alerts.append(summary)
                if changed_alerts or removed_alert_ids:
                    update = QueueUpdateFrame(
                        type="queue.update",
                        alerts=changed_alerts,
                        removed_alert_ids=removed_alert_ids,
                        server_time=get_current_time(),
                    )
                    await self._socket.send_frame(update)

    async def _watch_alert(self, alert_id: UUID) -> None:
        try:
            await self._stream_alert(alert_id)
        except ApiError as error:
            if error.status_code != HTTPStatus.NOT_FOUND:
                raise
            reference = EventReference(event="alert.watch", alert_id=alert_id)
            await self._socket.send_error(error, reference, is_retryable=False)

    async def _stream_alert(self, alert_id: UUID) -> None:
        sent_sequences: list[int] = []
        sent_state: tuple[AlertSnapshot, int | None] | None = None
        with self._hub.open_subscription(includes_audio=True) as subscription:
            snapshot: AlertSnapshot | None = await self._hub.subscribe_to_alert(subscription, alert_id)
            while snapshot is not None:
                async with self._runtime.sessions() as db:
                    chunks = await load_audio_chunks(db, alert_id, sent_sequences)
                    # A backlog of older pings changes the trail but not the snapshot.
                    state = (
                        snapshot,
                        await db.scalar(select(func.count()).where(AlertPing.alert_id == alert_id)),
                    )
                    detail = await load_detail(db, snapshot) if chunks or state != sent_state else None
                sent_state = state
                if detail is not None:
                    await self._socket.send_frame(AlertDetailFrame(type="alert.detail", alert=detail))
                for sequence, samples in chunks.items():
                    sent_sequences.append(sequence)
                    encoded = base64.b64encode(samples).decode()
                    await self._socket.send_frame(
                        AlertAudioFrame(
                            type="alert.audio", alert_id=alert_id, sequence=sequence, samples=encoded
                        )
                    )
                changes = await subscription.wait_for_changes(WATCH_POLL_INTERVAL_SECONDS)
                snapshot = changes.get(alert_id, snapshot)
        raise create_not_found_error()

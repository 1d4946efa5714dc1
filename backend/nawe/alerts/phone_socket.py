"""The phone's socket. Control events run in order; pings and audio are acknowledged as they commit."""

import asyncio
from collections.abc import Awaitable
from uuid import UUID

import structlog
from pydantic import Field

from nawe.alerts.access import PhoneIdentity, authenticate_phone, list_open_alert_ids
from nawe.alerts.audio import parse_audio_frame, validate_audio_chunk
from nawe.alerts.batching import DATABASE_UNAVAILABLE_ERRORS, create_unavailable_error
from nawe.alerts.hub import Subscription
from nawe.alerts.lifecycle import AlertState
from nawe.alerts.media import MediaItem
from nawe.alerts.pipeline import AlertPipeline
from nawe.alerts.schemas.common import AuthFrame, ContactStatus, EventReference, HeartbeatFrame
from nawe.alerts.schemas.phone import (
    AlertCancelFrame,
    AlertResolveFrame,
    AlertStartFrame,
    AlertStateEvent,
    AlertStateFrame,
    ContactStatusFrame,
    EventAckFrame,
    PhoneClientFrame,
    PingFrame,
)
from nawe.alerts.snapshots import AlertSnapshot
from nawe.alerts.sockets import FrameSocket, create_frame_error, parse_frame
from nawe.alerts.transitions import cancel_own_alert, resolve_own_alert
from nawe.alerts.views import build_phone_alert
from nawe.errors import ApiError

# Past this, the socket is not read until a commit finishes, which slows only this phone.
MAX_UNCOMMITTED_FRAME_COUNT = 32
STATE_EVENTS: dict[AlertState, AlertStateEvent] = {
    AlertState.ACTIVE: "alert.active",
    AlertState.ACKNOWLEDGED: "alert.acknowledged",
    AlertState.RESOLVED: "alert.resolved",
    AlertState.CANCELLED: "alert.cancelled",
}

logger = structlog.get_logger()


class _FrameEnvelope(EventReference):
    """The identifying fields of any frame, even an invalid one, with `at` exactly as it was sent."""

    event: str | None = Field(default=None, validation_alias="type")


def _build_acknowledgement(message: str) -> EventAckFrame:
    try:
        return EventAckFrame(type="event.ack", **parse_frame(_FrameEnvelope, message).model_dump())
    except ApiError:
        return EventAckFrame(type="event.ack")


async def serve_phone(socket: FrameSocket, pipeline: AlertPipeline) -> None:
    phone = await authenticate_phone(pipeline.runtime, await socket.receive_token())
    async with pipeline.phone_socket_limit.admit_socket(phone.session_id):
        with pipeline.hub.open_subscription() as subscription:
            await _PhoneSession(socket, pipeline, phone, subscription).serve_frames()


class _PhoneSession:
    def __init__(
        self, socket: FrameSocket, pipeline: AlertPipeline, phone: PhoneIdentity, subscription: Subscription
    ) -> None:
        self._socket = socket
        self._pipeline = pipeline
        self._phone = phone
        self._subscription = subscription
        self._tasks = asyncio.TaskGroup()
        self._uncommitted_frames = asyncio.Semaphore(MAX_UNCOMMITTED_FRAME_COUNT)
        self._sent_versions: dict[UUID, int] = {}
        self._sent_statuses: dict[tuple[UUID, UUID], ContactStatus] = {}

    async def serve_frames(self) -> None:
        for alert_id in await list_open_alert_ids(self._pipeline.runtime, self._phone):
            await self._send_current_state(alert_id)
        await self._socket.send_frame(EventAckFrame(type="event.ack", event="auth"))
        async with self._tasks:
            self._tasks.create_task(self._send_changes())
            while True:
                message = await self._socket.receive_message()
                if isinstance(message, bytes):
                    await self._handle_audio(message)
                else:
                    await self._handle_text(message)

    async def _handle_audio(self, message: bytes) -> None:
        acknowledgement = None
        try:
            chunk = parse_audio_frame(message)
            acknowledgement = EventAckFrame(
                type="event.ack", event="audio.chunk", alert_id=chunk.alert_id, sequence=chunk.sequence
            )
            validate_audio_chunk(chunk)
        except ValueError as error:
            reference = acknowledgement or EventReference(event="audio.chunk")
            await self._socket.send_error(create_frame_error(str(error)), reference)
            return
        await self._queue_media(MediaItem(self._phone, chunk.alert_id, chunk), acknowledgement)

    async def _handle_text(self, message: str) -> None:
        try:
            frame = parse_frame(PhoneClientFrame, message).root
        except ApiError as error:
            await self._socket.send_error(error, _build_acknowledgement(message))
            return
        match frame:
            case HeartbeatFrame():
                await self._socket.send_heartbeat()
            case AuthFrame():
                await self._socket.send_error(
                    create_frame_error("auth must be the first frame only"), EventReference(event="auth")
                )
            case PingFrame():
                item = MediaItem(self._phone, frame.alert_id, frame)
                await self._queue_media(item, _build_acknowledgement(message))
            case _:
                await self._send_acknowledgement(
                    self._apply_control_event(frame), _build_acknowledgement(message)
                )

    async def _apply_control_event(
        self, frame: AlertStartFrame | AlertCancelFrame | AlertResolveFrame
    ) -> None:
        runtime = self._pipeline.runtime
        match frame:
            case AlertStartFrame():
                await self._pipeline.start_alert(self._phone, frame)
            case AlertCancelFrame():
                await cancel_own_alert(runtime, self._phone, frame.alert_id, frame.elapsed_ms)
            case AlertResolveFrame():
                await resolve_own_alert(runtime, self._phone, frame.alert_id, is_duress=frame.is_duress)
        await self._send_current_state(frame.alert_id)

    async def _queue_media(self, item: MediaItem, acknowledgement: EventAckFrame) -> None:
        await self._uncommitted_frames.acquire()
        self._tasks.create_task(self._commit_media(item, acknowledgement))
        # Lets the task queue its item before the next frame is read, so a disconnect does not discard it.
        await asyncio.sleep(0)

    async def _commit_media(self, item: MediaItem, acknowledgement: EventAckFrame) -> None:
        await self._send_acknowledgement(self._pipeline.add_media(item), acknowledgement)
        self._uncommitted_frames.release()

    async def _send_acknowledgement(self, operation: Awaitable[None], acknowledgement: EventAckFrame) -> None:
        """Answer with `acknowledgement` if `operation` succeeds and with `error` if it is refused."""
        try:
            await operation
        except ApiError as error:
            await self._socket.send_error(error, acknowledgement)
        except DATABASE_UNAVAILABLE_ERRORS:
            logger.exception("database_unavailable")
            await self._socket.send_error(create_unavailable_error(), acknowledgement)
        else:
            await self._socket.send_frame(acknowledgement)

    async def _send_current_state(self, alert_id: UUID) -> None:
        # The reply below carries the state, so `_send_changes` must not send it as well.
        self._sent_versions.pop(alert_id, None)
        snapshot = await self._pipeline.hub.subscribe_to_alert(self._subscription, alert_id)
        for contact in snapshot.contacts:
            self._sent_statuses[alert_id, contact.id] = contact.status
        await self._send_state(snapshot)

    async def _send_state(self, snapshot: AlertSnapshot) -> None:
        alert = build_phone_alert(snapshot)
        self._sent_versions[alert.id] = alert.version
        await self._socket.send_frame(
            AlertStateFrame(type=STATE_EVENTS[alert.state], alert_id=alert.id, alert=alert)
        )

    async def _send_changes(self) -> None:
        while True:
            for alert_id, snapshot in (await self._subscription.wait_for_changes()).items():
                if snapshot is None or alert_id not in self._sent_versions:
                    continue
                if snapshot.alert.version > self._sent_versions[alert_id]:
                    await self._send_state(snapshot)
                await self._send_contact_statuses(snapshot)

    async def _send_contact_statuses(self, snapshot: AlertSnapshot) -> None:
        alert_id = snapshot.alert.id
        for contact in snapshot.contacts:
            if self._sent_statuses.get((alert_id, contact.id)) is not contact.status:
                self._sent_statuses[alert_id, contact.id] = contact.status
                await self._socket.send_frame(
                    ContactStatusFrame(
                        type="contact.status", alert_id=alert_id, contact_id=contact.id, status=contact.status
                    )
                )

"""Phone, console and tracking clients of the alert sockets, for tests and benchmarks.

They follow docs/alerts.md and import nothing from the server, so they also check that page.
"""

import asyncio
import json
import struct
import time
from collections.abc import Callable, Mapping
from contextlib import suppress
from datetime import UTC, datetime
from typing import NamedTuple, Self, TypedDict
from uuid import UUID, uuid4

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed

JsonObject = Mapping[str, object]

DEFAULT_TIMEOUT_SECONDS = 20
HEARTBEAT_INTERVAL_SECONDS = 10
ONE_SECOND_OF_AUDIO = bytes(range(250)) * 32


class Frame(TypedDict, total=False):
    """The fields of received frames, and of the alerts in them, that typed code reads."""

    type: str
    event: str
    id: str
    alertId: str
    at: str
    sequence: int
    isRetryable: bool
    alert: "Frame"
    alerts: list["Frame"]
    removedAlertIds: list[str]
    trail: list[JsonObject]


class EventKey(NamedTuple):
    event: str | None
    alert_id: str | None
    discriminator: str | int | None = None


def get_event_key(reply: Frame) -> EventKey:
    return EventKey(reply.get("event"), reply.get("alertId"), reply.get("at") or reply.get("sequence"))


def build_location(
    lat: float = -26.2312, lng: float = 27.9231, at: datetime | None = None
) -> dict[str, object]:
    return {"lat": lat, "lng": lng, "accuracyM": 12, "at": (at or datetime.now(UTC)).isoformat()}


def build_audio_frame(alert_id: str, sequence: int, samples: bytes = ONE_SECOND_OF_AUDIO) -> bytes:
    return struct.pack(">B16sH", 1, UUID(alert_id).bytes, sequence) + samples


class SocketClient:
    """Records every received frame in `frames`. `base_url` is the API's http address."""

    path: str

    def __init__(self, base_url: str, headers: Mapping[str, str] | None = None) -> None:
        self.base_url = base_url
        self.frames: list[Frame] = []
        self.connection: ClientConnection
        self._headers = headers
        self._frame_received = asyncio.Event()
        self._tasks: list[asyncio.Task[None]] = []

    async def __aenter__(self) -> Self:
        await self.connect()
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        await self.close()

    async def connect(self) -> None:
        self.connection = await connect(
            self.base_url.replace("http", "ws", 1) + self.path,
            additional_headers=self._headers,
            compression=None,
            max_size=None,
            ping_interval=None,
            proxy=None,
        )
        self._tasks = [
            asyncio.create_task(self._receive_frames()),
            asyncio.create_task(self._send_heartbeats()),
        ]

    async def close(self) -> None:
        await self.connection.close()
        self.abort()

    def abort(self) -> None:
        """Drop the connection without the closing handshake, which a stalled link never completes."""
        self.connection.transport.abort()
        for task in self._tasks:
            task.cancel()

    async def send_frame(self, frame: JsonObject) -> None:
        await self.connection.send(json.dumps(frame))

    async def wait_for_frame(
        self,
        frame_type: str,
        predicate: Callable[[Frame], object] = bool,
        *,
        start_index: int = 0,
    ) -> Frame:
        """Return the first matching frame from `frames[start_index:]`, waiting if necessary."""
        return await self._wait_for_match(
            lambda frame: frame["type"] == frame_type and predicate(frame), start_index
        )

    async def wait_for_close(self) -> int | None:
        await asyncio.wait_for(self.connection.wait_closed(), DEFAULT_TIMEOUT_SECONDS)
        return self.connection.close_code

    def handle_frame(self, frame: Frame) -> None:
        self.frames.append(frame)

    async def _wait_for_match(self, predicate: Callable[[Frame], object], index: int) -> Frame:
        async with asyncio.timeout(DEFAULT_TIMEOUT_SECONDS):
            while True:
                while index == len(self.frames):
                    self._frame_received.clear()
                    await self._frame_received.wait()
                if predicate(self.frames[index]):
                    return self.frames[index]
                index += 1

    async def _receive_frames(self) -> None:
        with suppress(ConnectionClosed):
            async for message in self.connection:
                self.handle_frame(json.loads(message))
                self._frame_received.set()

    async def _send_heartbeats(self) -> None:
        with suppress(ConnectionClosed):
            while True:
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
                await self.send_frame({"type": "heartbeat"})


class PhoneClient(SocketClient):
    """Keeps each event until it is acknowledged, as the app does.

    The `send_*` methods return the event's key at once; `wait_for_reply` returns its answer.
    """

    path = "/alerts/socket"

    def __init__(self, base_url: str, token: str) -> None:
        super().__init__(base_url)
        self.token = token
        self.alert_id = str(uuid4())
        self.unacknowledged: dict[EventKey, str | bytes] = {}
        self.latencies_seconds: dict[EventKey, float] = {}
        self._sent_times: dict[EventKey, float] = {}
        self._first_reply_indexes: dict[EventKey, int] = {}

    async def connect(self) -> None:
        await super().connect()
        await self.send_frame({"type": "auth", "token": self.token})

    async def start_alert(self, **fields: object) -> Frame:
        """Send `alert.start` and return its `event.ack` or `error`."""
        return await self.wait_for_reply(await self.send_start(**fields))

    async def send_start(self, **fields: object) -> EventKey:
        defaults = {"startedAt": datetime.now(UTC).isoformat(), "ageMs": 0}
        return await self.send_event("alert.start", **defaults | fields)

    async def send_ping(self, location: JsonObject | None = None) -> EventKey:
        return await self.send_event("ping", **(location or build_location()))

    async def send_audio(self, sequence: int, samples: bytes = ONE_SECOND_OF_AUDIO) -> EventKey:
        key = EventKey("audio.chunk", self.alert_id, sequence)
        return await self.send_message(key, build_audio_frame(self.alert_id, sequence, samples))

    async def send_event(self, event: str, **fields: object) -> EventKey:
        message = json.dumps({"type": event, "alertId": self.alert_id, **fields})
        frame: Frame = json.loads(message)
        return await self.send_message(EventKey(event, frame["alertId"], frame.get("at")), message)

    async def wait_for_reply(self, key: EventKey) -> Frame:
        return await self._wait_for_match(
            lambda frame: get_event_key(frame) == key, self._first_reply_indexes[key]
        )

    def handle_frame(self, frame: Frame) -> None:
        super().handle_frame(frame)
        key = get_event_key(frame)
        if frame["type"] == "event.ack" and self.unacknowledged.pop(key, None) is not None:
            self.latencies_seconds[key] = time.perf_counter() - self._sent_times[key]

    async def send_message(self, key: EventKey, message: str | bytes) -> EventKey:
        self.unacknowledged[key] = message
        self._sent_times[key] = time.perf_counter()
        self._first_reply_indexes[key] = len(self.frames)
        await self.connection.send(message)
        return key


class ConsoleClient(SocketClient):
    """Mirrors the queue in `alerts`. `headers` carry the staff cookie and the Origin."""

    path = "/staff/alerts/socket"

    def __init__(self, base_url: str, headers: Mapping[str, str]) -> None:
        super().__init__(base_url, headers)
        self.alerts: dict[str, Frame] = {}
        self.first_seen_times: dict[str, float] = {}

    async def watch_alert(self, alert_id: str) -> None:
        await self.send_frame({"type": "alert.watch", "alertId": alert_id})

    async def wait_for_alert(self, alert_id: str, predicate: Callable[[Frame], object] = bool) -> Frame:
        """Return the alert's current summary as soon as it satisfies `predicate`."""
        await self._wait_for_match(lambda _: alert_id in self.alerts and predicate(self.alerts[alert_id]), 0)
        return self.alerts[alert_id]

    def handle_frame(self, frame: Frame) -> None:
        super().handle_frame(frame)
        if frame["type"] == "queue.snapshot":
            self.alerts.clear()
        for alert in frame.get("alerts", []):
            self.alerts[alert["id"]] = alert
            self.first_seen_times.setdefault(alert["id"], time.perf_counter())
        for alert_id in frame.get("removedAlertIds", []):
            self.alerts.pop(alert_id, None)


class TrackingClient(SocketClient):
    path = "/tracking/socket"

    def __init__(self, base_url: str, token: str) -> None:
        super().__init__(base_url)
        self.token = token

    async def connect(self) -> None:
        await super().connect()
        await self.send_frame({"type": "auth", "token": self.token})

    async def wait_for_update(self, predicate: Callable[[Frame], object] = bool) -> Frame:
        """Return the first `tracking.update` whose `alert` satisfies `predicate`."""
        return await self.wait_for_frame("tracking.update", lambda frame: predicate(frame["alert"]))

"""Clients that retry as the app and the console do. None sends anything again once it is acknowledged."""

import asyncio
import itertools
import json
import os
from contextlib import suppress
from datetime import UTC, datetime
from uuid import uuid4

import httpx
from websockets.exceptions import WebSocketException

from nawe.alerts.audio import MAX_CHUNK_COUNT, MAX_CHUNK_SIZE_BYTES
from nawe_dev.alert_clients import (
    ConsoleClient,
    EventKey,
    PhoneClient,
    build_audio_frame,
    build_location,
)
from tests.support.vault import create_upload_fields

# Faster than the app, so that every fault hits events in flight.
EVENT_INTERVAL_SECONDS = 0.2
RETRY_DELAY_SECONDS = 0.3
REPLY_TIMEOUT_SECONDS = 4
PART_SIZE_BYTES = 32 * 1024
FILE_SIZE_BYTES = 8 * PART_SIZE_BYTES
CONNECTION_ERRORS = (OSError, WebSocketException)


class AlertingPhone:
    """Raises one alert, and records audio and pings until `is_recording` is cleared."""

    def __init__(self, urls, user, contacts):
        self.user = user
        self.contacts = contacts
        self.alert_id = str(uuid4())
        self.latitudes = []
        self.audio_chunks = []
        self.is_recording = True
        self.acknowledged_count = 0
        self.failure_count = 0
        self._urls = itertools.cycle(urls)
        self._started_at = datetime.now(UTC)
        self._pending_events = {}

    @property
    def is_finished(self):
        return (
            not self.is_recording and len(self.audio_chunks) == MAX_CHUNK_COUNT and not self._pending_events
        )

    async def run(self):
        await asyncio.gather(self._record_events(), self._deliver_events())

    async def _record_events(self):
        while self.is_recording:
            location = build_location(lat=round(-26 - len(self.latitudes) / 10_000, 4))
            self.latitudes.append(location["lat"])
            ping = {"type": "ping", "alertId": self.alert_id, **location}
            self._pending_events[EventKey("ping", self.alert_id, location["at"])] = json.dumps(ping)
            # The last chunk waits for the end, so the recording spans every fault.
            if len(self.audio_chunks) < MAX_CHUNK_COUNT - 1:
                self._record_audio_chunk()
            await asyncio.sleep(EVENT_INTERVAL_SECONDS)
        while len(self.audio_chunks) < MAX_CHUNK_COUNT:
            self._record_audio_chunk()

    def _record_audio_chunk(self):
        sequence, samples = len(self.audio_chunks), os.urandom(MAX_CHUNK_SIZE_BYTES)
        self.audio_chunks.append(samples)
        key = EventKey("audio.chunk", self.alert_id, sequence)
        self._pending_events[key] = build_audio_frame(self.alert_id, sequence, samples)

    async def _deliver_events(self):
        while True:
            client = PhoneClient(next(self._urls), self.user.token)
            client.alert_id = self.alert_id
            with suppress(*CONNECTION_ERRORS):
                async with asyncio.timeout(REPLY_TIMEOUT_SECONDS):
                    await client.connect()
                try:
                    await self._send_pending_events(client)
                finally:
                    client.abort()
            self.failure_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _send_pending_events(self, client):
        age_ms = (datetime.now(UTC) - self._started_at).total_seconds() * 1000
        start = {"startedAt": self._started_at.isoformat(), "ageMs": age_ms, "contacts": self.contacts}
        await _wait_for_acknowledgement(client, await client.send_start(**start))
        while True:
            newest_first = list(reversed(self._pending_events.items()))
            for key, message in newest_first:
                await client.send_message(key, message)
            for key, _ in newest_first:
                await _wait_for_acknowledgement(client, key)
                del self._pending_events[key]
                self.acknowledged_count += 1
            await asyncio.sleep(EVENT_INTERVAL_SECONDS / 4)


async def _wait_for_acknowledgement(client, key):
    async with asyncio.timeout(REPLY_TIMEOUT_SECONDS):
        reply = await client.wait_for_reply(key)
    if reply["type"] == "error":
        assert reply["isRetryable"], reply
        raise ConnectionError(reply["code"])


class Uploader:
    """Uploads one file after another until `is_recording` is cleared."""

    def __init__(self, urls, user):
        self.user = user
        self.contents_by_id = {}
        self.refusals = []
        self.is_recording = True
        self.is_finished = False
        self.acknowledged_count = 0
        self.failure_count = 0
        self._urls = itertools.cycle(urls)

    async def run(self):
        async with httpx.AsyncClient(
            base_url=next(self._urls),
            headers=self.user.headers,
            timeout=REPLY_TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            while self.is_recording:
                evidence_id, content = uuid4(), os.urandom(FILE_SIZE_BYTES)
                self.contents_by_id[evidence_id] = content
                await self._upload_file(client, f"/evidence/{evidence_id}", content)
        self.is_finished = True

    async def _upload_file(self, client, path, content):
        offset = 0
        while offset < len(content):
            try:
                status = (await client.get(f"{path}/upload")).raise_for_status().json()
                assert status["receivedBytes"] >= offset, f"path={path} lost an acknowledged part"
                offset = status["receivedBytes"]
                while offset < len(content):
                    offset = (await _put_part(client, path, content, offset)).json()["receivedBytes"]
                    self.acknowledged_count += 1
            except httpx.HTTPError as error:
                if isinstance(error, httpx.HTTPStatusError):
                    self.refusals.append(error.response.json()["code"])
                self.failure_count += 1
                client.base_url = next(self._urls)
                await asyncio.sleep(RETRY_DELAY_SECONDS)


async def _put_part(client, path, content, offset):
    """Pause in the middle of the body, where a fault then usually finds the request."""
    part = content[offset : offset + PART_SIZE_BYTES]
    request = httpx.Request("PUT", path, data=create_upload_fields(content, offset), files={"part": part})
    body = request.read()

    async def stream_body():
        yield body[: len(body) // 2]
        await asyncio.sleep(EVENT_INTERVAL_SECONDS / 2)
        yield body[len(body) // 2 :]

    return (await client.put(path, content=stream_body(), headers=request.headers)).raise_for_status()


class ReconnectingConsole(ConsoleClient):
    def __init__(self, urls, headers, watched_alert_id):
        super().__init__(urls[0], headers)
        self.watched_alert_id = watched_alert_id
        self.failure_count = 0
        self._urls = itertools.cycle(urls)

    def list_frames(self, frame_type):
        return [frame for frame in self.frames if frame["type"] == frame_type]

    async def run(self):
        while True:
            self.base_url = next(self._urls)
            with suppress(*CONNECTION_ERRORS):
                async with self:
                    await self.watch_alert(self.watched_alert_id)
                    await self.connection.wait_closed()
            self.failure_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

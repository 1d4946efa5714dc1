"""Who may send each socket event, and a client that holds any credential."""

import asyncio
import json
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from nawe_dev.alert_clients import DEFAULT_TIMEOUT_SECONDS, build_audio_frame, build_location
from tests.access.callers import Caller, build_headers

PHONES = {Caller.OWNER, Caller.OTHER_USER, Caller.REPLACED_PHONE}


@dataclass(frozen=True)
class SocketRule:
    frame_schema: str
    """The OpenAPI component of the client's text frames."""
    first_reply: str
    """The type of the frame that shows that the server has accepted the credential."""
    allowed_by_event: dict[str, set[Caller]]
    """In the order of sending. The callers of `heartbeat` are those that may connect."""


SOCKET_RULES = {
    "/alerts/socket": SocketRule(
        "PhoneClientFrame",
        "event.ack",
        {
            "auth": PHONES,
            "heartbeat": PHONES,
            "alert.start": {Caller.OWNER},
            "ping": {Caller.OWNER},
            "audio.chunk": {Caller.OWNER},
            "alert.cancel": {Caller.OWNER},
            "alert.resolve": {Caller.OWNER},
        },
    ),
    "/staff/alerts/socket": SocketRule(
        "ConsoleClientFrame",
        "queue.snapshot",
        {"heartbeat": {Caller.DISPATCHER}, "alert.watch": {Caller.DISPATCHER}},
    ),
    "/tracking/socket": SocketRule(
        "TrackingClientFrame",
        "tracking.update",
        {"auth": {Caller.TRACKING_TOKEN}, "heartbeat": {Caller.TRACKING_TOKEN}},
    ),
}


def build_event(event, alert_id):
    """Return a valid message about `alert_id`, and the type of the reply that accepts it."""
    if event == "audio.chunk":
        return build_audio_frame(alert_id, 1), "event.ack"
    fields, reply_type = {
        "heartbeat": ({}, "heartbeat"),
        "alert.start": ({"isLocationSecret": True}, "event.ack"),
        "ping": (build_location(), "event.ack"),
        "alert.cancel": ({"elapsedMs": 0}, "event.ack"),
        "alert.resolve": ({}, "event.ack"),
        "alert.watch": ({}, "alert.detail"),
    }[event]
    return json.dumps({"type": event, "alertId": alert_id, **fields}), reply_type


class RawSocket:
    def __init__(self, connection):
        self.connection = connection
        self.received_text = ""
        self.is_authenticated = False

    async def send_message(self, message):
        with suppress(ConnectionClosed):
            await self.connection.send(message)

    async def receive_reply(self, *reply_types):
        """Return the type of the next frame among `reply_types`, or None if the socket closes."""
        async with asyncio.timeout(DEFAULT_TIMEOUT_SECONDS):
            with suppress(ConnectionClosed):
                async for message in self.connection:
                    self.received_text += message
                    if (frame_type := json.loads(message)["type"]) in reply_types:
                        return frame_type
        return None


@asynccontextmanager
async def open_raw_socket(live_server, path, token):
    rule = SOCKET_RULES[path]
    url = live_server.socket_url + path
    async with connect(url, additional_headers=build_headers(token), proxy=None) as connection:
        socket = RawSocket(connection)
        if "auth" in rule.allowed_by_event:
            await socket.send_message(json.dumps({"type": "auth", "token": token}))
        socket.is_authenticated = await socket.receive_reply(rule.first_reply) is not None
        yield socket

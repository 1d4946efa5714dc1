"""An alert socket without a database. It confirms each alert after 500 ms and notifies nobody.

Run it with `python -m nawe_dev.alert_socket_stand_in [port]`.
"""

import asyncio
import json
import sys
from datetime import UTC, datetime
from uuid import UUID

from websockets.asyncio.server import Server, ServerConnection, serve

from nawe.alerts.audio import parse_audio_frame
from nawe.alerts.lifecycle import AlertSource, AlertState, ResponseStage
from nawe.alerts.schemas.phone import PhoneAlert

ACTIVATION_DELAY_SECONDS = 0.5
DEFAULT_PORT = 8765
STATE_BY_EVENT = {
    "alert.start": AlertState.ACTIVE,
    "alert.cancel": AlertState.CANCELLED,
    "alert.resolve": AlertState.RESOLVED,
}


def build_state_frame(alert_id: str, state: AlertState) -> dict[str, object]:
    now = datetime.now(UTC)
    is_active = state is AlertState.ACTIVE
    alert = PhoneAlert(
        id=UUID(alert_id),
        version=1 if is_active else 2,
        state=state,
        source=AlertSource.BUTTON,
        started_at=now,
        ack_at=None,
        resolved_at=None if is_active else now,
        response=ResponseStage.NONE,
        responder_eta_at=None,
        arrival_target_at=None,
        is_unanswered=False,
        is_duress=False,
        outcome=None,
        contacts=[],
        server_time=now,
    )
    alert_json = alert.model_dump(mode="json", by_alias=True)
    return {"type": f"alert.{state}", "alertId": alert_id, "alert": alert_json}


async def build_replies(message: str | bytes) -> list[dict[str, object]]:
    if isinstance(message, bytes):
        chunk = parse_audio_frame(message)
        reference = {"alertId": str(chunk.alert_id), "sequence": chunk.sequence}
        return [{"type": "event.ack", "event": "audio.chunk", **reference}]
    frame = json.loads(message)
    event = frame["type"]
    if event == "heartbeat":
        return [{"type": "heartbeat", "serverTime": datetime.now(UTC).isoformat()}]
    acknowledgement = {"type": "event.ack", "event": event}
    acknowledgement |= {key: frame[key] for key in ("alertId", "at") if key in frame}
    if event not in STATE_BY_EVENT:
        return [acknowledgement]
    if event == "alert.start":
        await asyncio.sleep(ACTIVATION_DELAY_SECONDS)
    return [build_state_frame(frame["alertId"], STATE_BY_EVENT[event]), acknowledgement]


async def serve_connection(connection: ServerConnection) -> None:
    async for message in connection:
        for reply in await build_replies(message):
            await connection.send(json.dumps(reply))


async def start_stand_in(port: int) -> Server:
    return await serve(serve_connection, "127.0.0.1", port)


async def run_stand_in(port: int) -> None:
    server = await start_stand_in(port)
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(run_stand_in(int(sys.argv[1]) if len(sys.argv) > 1 else DEFAULT_PORT))

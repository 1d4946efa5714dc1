"""The tracking page's socket and its HTTP equivalent. The token is sent in a body, never in a URL."""

import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket

from nawe.alerts.access import create_not_found_error, find_tracked_alert_id
from nawe.alerts.media import load_trail
from nawe.alerts.models import Reading
from nawe.alerts.pipeline import AlertPipeline, CurrentPipeline
from nawe.alerts.schemas.common import HeartbeatFrame
from nawe.alerts.schemas.tracking import TrackingRequest, TrackingUpdateFrame
from nawe.alerts.snapshots import load_snapshot
from nawe.alerts.sockets import FrameSocket, parse_frame
from nawe.alerts.views import TRACKING_LIFETIME, TRACKING_TRAIL_LENGTH, build_tracking_update
from nawe.clock import get_current_time
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.errors import ApiError

router = APIRouter(prefix="/tracking", tags=["tracking"])


@router.post("/alert")
async def get_tracked_alert(
    request: TrackingRequest, runtime: CurrentRuntime, db: DbSession
) -> TrackingUpdateFrame:
    alert_id = await find_tracked_alert_id(runtime, db, request.token)
    trail = await load_trail(db, alert_id, TRACKING_TRAIL_LENGTH)
    return build_tracking_update(
        await load_snapshot(db, alert_id), trail, runtime.settings.control_room_phone
    )


@router.websocket("/socket")
async def serve_tracking_socket(websocket: WebSocket, pipeline: CurrentPipeline) -> None:
    socket = FrameSocket(websocket)
    await socket.serve_session(_serve_tracking_page(socket, pipeline))


async def _serve_tracking_page(socket: FrameSocket, pipeline: AlertPipeline) -> None:
    token = await socket.receive_token()
    async with pipeline.runtime.sessions(bind=pipeline.runtime.autocommit_engine) as db:
        alert_id = await find_tracked_alert_id(pipeline.runtime, db, token)
        trail = await load_trail(db, alert_id, TRACKING_TRAIL_LENGTH)
    async with pipeline.tracking_socket_limit.admit_socket(alert_id), asyncio.TaskGroup() as tasks:
        tasks.create_task(_send_updates(socket, pipeline, alert_id, trail))
        while True:
            try:
                parse_frame(HeartbeatFrame, await socket.receive_message())
            except ApiError as error:
                await socket.send_error(error)
            else:
                await socket.send_heartbeat()


async def _send_updates(
    socket: FrameSocket, pipeline: AlertPipeline, alert_id: UUID, unsent_trail: list[Reading]
) -> None:
    runtime = pipeline.runtime
    last_reading = unsent_trail[-1] if unsent_trail else None
    sent_alert = None
    with pipeline.hub.open_subscription() as subscription:
        snapshot = await pipeline.hub.subscribe_to_alert(subscription, alert_id)
        while True:
            if snapshot.reading is not None and snapshot.reading != last_reading:
                last_reading = snapshot.reading
                unsent_trail.append(last_reading)
            seconds_to_expiry = (
                snapshot.alert.started_at + TRACKING_LIFETIME - get_current_time()
            ).total_seconds()
            update = build_tracking_update(snapshot, unsent_trail, runtime.settings.control_room_phone)
            unsent_trail = []
            if update.alert != sent_alert:
                sent_alert = update.alert
                await socket.send_frame(update)
            changes = await subscription.wait_for_changes(
                seconds_to_expiry if seconds_to_expiry > 0 else None
            )
            changed_snapshot = changes.get(alert_id, snapshot)
            if changed_snapshot is None:
                raise create_not_found_error()
            snapshot = changed_snapshot

"""The phone's socket, and the HTTP routes that do the same while the app is in the background."""

import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket

from nawe.alerts.access import CurrentPhone, create_not_found_error, list_open_alert_ids
from nawe.alerts.media import MediaItem
from nawe.alerts.phone_socket import serve_phone
from nawe.alerts.pipeline import CurrentPipeline
from nawe.alerts.schemas.phone import (
    AddPingsRequest,
    CancelAlertRequest,
    PhoneAlert,
    ResolveAlertRequest,
    StartAlertRequest,
)
from nawe.alerts.sockets import FrameSocket
from nawe.alerts.transitions import cancel_own_alert, resolve_own_alert
from nawe.alerts.views import build_phone_alert

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.websocket("/socket")
async def serve_phone_socket(websocket: WebSocket, pipeline: CurrentPipeline) -> None:
    socket = FrameSocket(websocket)
    await socket.serve_session(serve_phone(socket, pipeline))


@router.post("")
async def start_alert(
    request: StartAlertRequest, phone: CurrentPhone, pipeline: CurrentPipeline
) -> PhoneAlert:
    await pipeline.start_alert(phone, request)
    return build_phone_alert(await pipeline.hub.read_alert(request.alert_id))


@router.get("")
async def list_open_alerts(phone: CurrentPhone, pipeline: CurrentPipeline) -> list[PhoneAlert]:
    alert_ids = await list_open_alert_ids(pipeline.runtime, phone)
    return [build_phone_alert(await pipeline.hub.read_alert(alert_id)) for alert_id in alert_ids]


@router.get("/{alert_id}")
async def get_alert(alert_id: UUID, phone: CurrentPhone, pipeline: CurrentPipeline) -> PhoneAlert:
    snapshot = await pipeline.hub.read_alert(alert_id)
    if not phone.can_access(snapshot.alert.user_id, snapshot.alert.session_id):
        raise create_not_found_error()
    return build_phone_alert(snapshot)


@router.post("/{alert_id}/pings")
async def add_alert_pings(
    alert_id: UUID, request: AddPingsRequest, phone: CurrentPhone, pipeline: CurrentPipeline
) -> PhoneAlert:
    await asyncio.gather(*(pipeline.add_media(MediaItem(phone, alert_id, ping)) for ping in request.pings))
    return await get_alert(alert_id, phone, pipeline)


@router.post("/{alert_id}/cancel")
async def cancel_alert(
    alert_id: UUID, request: CancelAlertRequest, phone: CurrentPhone, pipeline: CurrentPipeline
) -> PhoneAlert:
    await cancel_own_alert(pipeline.runtime, phone, alert_id, request.elapsed_ms)
    return build_phone_alert(await pipeline.hub.read_alert(alert_id))


@router.post("/{alert_id}/resolve")
async def resolve_alert(
    alert_id: UUID, phone: CurrentPhone, pipeline: CurrentPipeline, request: ResolveAlertRequest | None = None
) -> PhoneAlert:
    await resolve_own_alert(
        pipeline.runtime, phone, alert_id, is_duress=request is not None and request.is_duress
    )
    return build_phone_alert(await pipeline.hub.read_alert(alert_id))

"""The phone's routes for before and after an alert: set-up, practice and hand-over."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from nawe.accounts.authentication import AlertCaller, CurrentUser
from nawe.alerts.contact_messages import enqueue_practice_message, load_latest_contact_statuses
from nawe.alerts.handover import confirm_handover, load_handovers, load_own_audio
from nawe.alerts.inbound_sms import issue_sms_key
from nawe.alerts.preferences import load_preferences, save_preferences
from nawe.alerts.schemas.phone import (
    AlertConfiguration,
    AlertHandover,
    AlertPreferences,
    LatestContactStatus,
    PracticeMessageRequest,
)
from nawe.dependencies import CurrentRuntime, DbSession

MU_LAW_MEDIA_TYPE = "audio/basic"

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("/configuration")
async def get_alert_configuration(
    caller: AlertCaller, runtime: CurrentRuntime, db: DbSession
) -> AlertConfiguration:
    inbound_phone = runtime.settings.inbound_sms_phone
    return AlertConfiguration(
        control_room_phone=runtime.settings.control_room_phone,
        inbound_sms=await issue_sms_key(db, caller.session.id, inbound_phone) if inbound_phone else None,
    )


@router.get("/preferences")
async def get_alert_preferences(user: CurrentUser, db: DbSession) -> AlertPreferences:
    return await load_preferences(db, user.id)


@router.put("/preferences")
async def update_alert_preferences(
    preferences: AlertPreferences, user: CurrentUser, runtime: CurrentRuntime, db: DbSession
) -> AlertPreferences:
    await save_preferences(runtime, db, user.id, preferences)
    return preferences


@router.post("/practice-messages", status_code=HTTPStatus.ACCEPTED)
async def send_practice_message(
    request: PracticeMessageRequest, user: CurrentUser, runtime: CurrentRuntime, db: DbSession
) -> None:
    await enqueue_practice_message(runtime, db, user, request.contact_id)


@router.get("/contact-statuses")
async def list_contact_statuses(user: CurrentUser, db: DbSession) -> list[LatestContactStatus]:
    return await load_latest_contact_statuses(db, user.id)


@router.get("/handovers")
async def list_alert_handovers(
    user: CurrentUser, runtime: CurrentRuntime, db: DbSession
) -> list[AlertHandover]:
    return await load_handovers(runtime, db, user.id)


@router.get(
    "/{alert_id}/audio",
    response_class=Response,
    responses={200: {"content": {MU_LAW_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}},
)
async def download_alert_audio(alert_id: UUID, user: CurrentUser, db: DbSession) -> Response:
    """8 kHz mu-law samples with no header."""
    audio = await load_own_audio(db, user.id, alert_id)
    return Response(audio, media_type=MU_LAW_MEDIA_TYPE)


@router.post("/{alert_id}/handover", status_code=HTTPStatus.NO_CONTENT)
async def confirm_alert_handover(alert_id: UUID, user: CurrentUser, db: DbSession) -> None:
    await confirm_handover(db, user.id, alert_id)

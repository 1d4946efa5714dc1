"""What the phone, the console and the tracking page may each see of an alert."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.lifecycle import ARRIVAL_TARGET, AlarmReason, AlertState, Lifecycle, ResponseStage
from nawe.alerts.media import load_trail
from nawe.alerts.models import Alert, AlertAudioChunk, AlertEvent, AlertPreference
from nawe.alerts.schemas.common import Position
from nawe.alerts.schemas.console import AlertDetail, AlertSummary, DispatcherReference, TimelineEntry
from nawe.alerts.schemas.phone import PhoneAlert, PhoneAlertContact
from nawe.alerts.schemas.tracking import LocationSharing, TrackedAlert, TrackingUpdateFrame
from nawe.alerts.snapshots import AlertSnapshot
from nawe.clock import get_current_time
from nawe.staff.models import StaffMember

TRACKING_LIFETIME = timedelta(hours=24)
CONSOLE_TRAIL_LENGTH = 360
TRACKING_TRAIL_LENGTH = 60


def build_phone_alert(snapshot: AlertSnapshot) -> PhoneAlert:
    alert = snapshot.alert
    is_responder_sent = alert.response is ResponseStage.RESPONDER_SENT
    return PhoneAlert(
        id=alert.id,
        version=alert.version,
        state=alert.state,
        source=alert.source,
        started_at=alert.started_at,
        ack_at=alert.ack_at,
        resolved_at=alert.resolved_at,
        response=alert.response,
        responder_eta_at=alert.responder_eta_at,
        arrival_target_at=alert.received_at + ARRIVAL_TARGET if is_responder_sent else None,
        is_unanswered=alert.alarm is AlarmReason.UNACKNOWLEDGED,
        is_duress=alert.is_duress,
        outcome=alert.outcome,
        contacts=[PhoneAlertContact.model_validate(contact) for contact in snapshot.contacts],
        server_time=get_current_time(),
    )


def get_urgency(lifecycle: Lifecycle) -> int:
    conditions_by_urgency = (
        lifecycle.alarm is not None
        or (lifecycle.is_open and lifecycle.is_duress and not lifecycle.arrived_at),
        lifecycle.state is AlertState.ACTIVE,
        lifecycle.is_open and lifecycle.response in (ResponseStage.NONE, ResponseStage.NO_RESPONDER),
        lifecycle.is_open and lifecycle.response is ResponseStage.RESPONDER_SENT,
        lifecycle.is_open,
        True,
    )
    return conditions_by_urgency.index(True)


def build_summary(snapshot: AlertSnapshot) -> AlertSummary:
    alert, lifecycle = snapshot.alert, snapshot.alert.lifecycle
    dispatcher = None
    if alert.dispatcher_id and snapshot.dispatcher_name:
        dispatcher = DispatcherReference(id=alert.dispatcher_id, name=snapshot.dispatcher_name)
    return AlertSummary(
        id=alert.id,
        version=alert.version,
        user_id=alert.user_id,
        display_name=alert.display_name or alert.phone,
        state=alert.state,
        source=alert.source,
        started_at=alert.started_at,
        received_at=alert.received_at,
        ack_at=alert.ack_at,
        resolved_at=alert.resolved_at,
        cleared_at=alert.cleared_at,
        arrival_target_at=alert.received_at + ARRIVAL_TARGET,
        response=alert.response,
        responder_eta_at=alert.responder_eta_at,
        arrived_at=alert.arrived_at,
        dispatcher=dispatcher,
        alarm=alert.alarm,
        is_alarming=alert.state is AlertState.ACTIVE or alert.alarm is not None,
        urgency=get_urgency(lifecycle),
        is_duress=alert.is_duress,
        outcome=alert.outcome,
        needs_review=lifecycle.is_queued and not lifecycle.is_open,
        position=snapshot.reading,
    )


async def load_timeline(db: AsyncSession, alert: Alert) -> list[TimelineEntry]:
    rows = await db.execute(
        select(AlertEvent.kind, AlertEvent.at, StaffMember.display_name, AlertEvent.note)
        .outerjoin(StaffMember)
        .where(AlertEvent.alert_id == alert.id)
        .order_by(AlertEvent.id)
    )
    return [
        TimelineEntry(kind=kind, at=at, staff_name=staff_name, text=note)
        for kind, at, staff_name, note in rows
    ]


async def load_detail(db: AsyncSession, snapshot: AlertSnapshot) -> AlertDetail:
    alert = snapshot.alert
    trail = await load_trail(db, alert.id, CONSOLE_TRAIL_LENGTH)
    battery_levels = [alert.battery_level, *(reading.battery_level for reading in trail)]
    audio_chunk_count = await db.scalar(select(func.count()).where(AlertAudioChunk.alert_id == alert.id))
    return AlertDetail(
        **dict(build_summary(snapshot)),
        phone=alert.phone,
        language=alert.language,
        battery_level=next((level for level in reversed(battery_levels) if level is not None), None),
        is_location_secret=alert.is_location_secret,
        check_in_note=alert.check_in_note,
        emergency_profile=await db.scalar(
            select(AlertPreference.emergency_profile).where(AlertPreference.user_id == alert.user_id)
        ),
        contacts=snapshot.contacts,
        trail=list(trail),
        timeline=await load_timeline(db, alert),
        audio_chunk_count=audio_chunk_count or 0,
    )


def get_location_sharing(alert: Alert) -> LocationSharing:
    if not alert.lifecycle.is_open:
        return LocationSharing.ENDED
    if get_current_time() >= alert.started_at + TRACKING_LIFETIME:
        return LocationSharing.EXPIRED
    return LocationSharing.SECRET if alert.is_location_secret else LocationSharing.LIVE


def build_tracking_update(
    snapshot: AlertSnapshot, trail: Sequence[Position], control_room_phone: str
) -> TrackingUpdateFrame:
    """Every tracking response is built here, so only this function has to omit coordinates."""
    alert = snapshot.alert
    location_sharing = get_location_sharing(alert)
    is_live = location_sharing is LocationSharing.LIVE
    tracked_alert = TrackedAlert(
        display_name=alert.display_name or alert.phone,
        language=alert.language,
        state=alert.state,
        response=alert.response,
        outcome=alert.outcome,
        started_at=alert.started_at,
        resolved_at=alert.resolved_at,
        responder_eta_at=alert.responder_eta_at,
        location_sharing=location_sharing,
        position=snapshot.reading if is_live else None,
        control_room_phone=control_room_phone,
    )
    return TrackingUpdateFrame(
        type="tracking.update",
        alert=tracked_alert,
        trail=list(trail) if is_live else [],
        server_time=get_current_time(),
    )

"""Export and purge of one user's alerts. Pings, audio, timers and preferences cascade."""

import base64
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.audio import join_audio_chunks
from nawe.alerts.media import load_audio_chunks, load_trail
from nawe.alerts.models import Alert
from nawe.alerts.preferences import load_preferences
from nawe.alerts.snapshots import AlertSnapshot, load_snapshots
from nawe.alerts.views import load_detail
from nawe.check_ins.models import CheckInTimer
from nawe.runtime import Runtime

# Staff names stay out: an export can be forced from her.
_STAFF_FIELDS: dict[str, bool | dict[str, set[str]]] = {
    "dispatcher": True,
    "timeline": {"__all__": {"staff_name"}},
}


async def export_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> JsonValue:
    alert_ids = (
        await db.scalars(select(Alert.id).where(Alert.user_id == user_id).order_by(Alert.received_at))
    ).all()
    snapshots = await load_snapshots(db, alert_ids, cache={})
    timers = await db.scalars(
        select(CheckInTimer).where(CheckInTimer.user_id == user_id).order_by(CheckInTimer.deadline_at)
    )
    return {
        "preferences": (await load_preferences(db, user_id)).model_dump(mode="json"),
        "checkIns": [_export_timer(timer) for timer in timers],
        "alerts": [await _export_alert(db, snapshots[alert_id]) for alert_id in alert_ids],
    }


def _export_timer(timer: CheckInTimer) -> JsonValue:
    location = None if timer.earlier_accounts else timer.location
    return {
        "state": timer.state.value,
        "deadlineAt": timer.deadline_at.isoformat(),
        "note": timer.note,
        "location": location.model_dump(mode="json") if location else None,
    }


async def _export_alert(db: AsyncSession, snapshot: AlertSnapshot) -> JsonValue:
    detail = await load_detail(db, snapshot)
    audio = join_audio_chunks(await load_audio_chunks(db, detail.id))
    if snapshot.alert.has_earlier_account:
        detail = detail.model_copy(update={"contacts": [], "position": None})
        trail = []
    else:
        trail = await load_trail(db, detail.id, limit=None)
    return {
        **detail.model_dump(mode="json", exclude=_STAFF_FIELDS),
        "trail": [reading.model_dump(mode="json") for reading in trail],
        "audioMuLaw8kHzBase64": base64.b64encode(audio).decode() if audio else None,
    }


async def purge_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> None:
    await db.execute(delete(Alert).where(Alert.user_id == user_id))

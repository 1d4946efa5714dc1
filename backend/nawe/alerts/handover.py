"""Hands an ended alert's audio and signed timeline to her vault."""

import hashlib
import json
from http import HTTPStatus
from uuid import UUID

from pydantic import JsonValue
from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.access import lock_alert
from nawe.alerts.audio import SAMPLE_RATE_HZ, join_audio_chunks
from nawe.alerts.media import load_audio_chunks
from nawe.alerts.models import Alert
from nawe.alerts.schemas.console import TimelineKind
from nawe.alerts.schemas.phone import AlertHandover
from nawe.alerts.snapshots import AlertSnapshot, load_snapshots
from nawe.alerts.views import load_timeline
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime

TIMELINE_FORMAT = "nawe-alert-timeline/1"
MAX_HANDOVER_COUNT = 50


async def describe_alert(db: AsyncSession, snapshot: AlertSnapshot, audio: bytes) -> dict[str, JsonValue]:
    """The document may reach the accused's lawyer, so it has no coordinates, names, numbers or notes."""
    alert = snapshot.alert
    timeline = await load_timeline(db, alert)
    description: dict[str, JsonValue] = to_jsonable_python(
        {
            "format": TIMELINE_FORMAT,
            "alertId": alert.id,
            "source": alert.source,
            "state": alert.state,
            "outcome": alert.outcome,
            "startedAt": alert.started_at,
            "receivedAt": alert.received_at,
            "resolvedAt": alert.resolved_at,
            "contactStatuses": [contact.status for contact in snapshot.contacts],
            "audioSha256": hashlib.sha256(audio).hexdigest() if audio else None,
            "events": [
                {"kind": entry.kind, "at": entry.at}
                for entry in timeline
                if entry.kind is not TimelineKind.NOTE
            ],
        }
    )
    return description


async def load_handovers(runtime: Runtime, db: AsyncSession, user_id: UUID) -> list[AlertHandover]:
    alert_ids = await db.scalars(
        select(Alert.id)
        .where(Alert.user_id == user_id, Alert.resolved_at.is_not(None), Alert.handed_over_at.is_(None))
        .order_by(Alert.received_at)
        .limit(MAX_HANDOVER_COUNT)
    )
    handovers = []
    for snapshot in (await load_snapshots(db, alert_ids.all(), cache={})).values():
        audio = join_audio_chunks(await load_audio_chunks(db, snapshot.alert.id))
        document = json.dumps(await describe_alert(db, snapshot, audio), indent=2)
        handovers.append(
            AlertHandover(
                alert_id=snapshot.alert.id,
                started_at=snapshot.alert.started_at,
                audio_duration_ms=len(audio) * 1000 // SAMPLE_RATE_HZ,
                timeline=runtime.signer.sign_text(document),
            )
        )
    return sorted(handovers, key=lambda handover: handover.started_at)


async def load_own_audio(db: AsyncSession, user_id: UUID, alert_id: UUID) -> bytes:
    await lock_alert(db, alert_id, Alert.user_id == user_id)
    return join_audio_chunks(await load_audio_chunks(db, alert_id))


async def confirm_handover(db: AsyncSession, user_id: UUID, alert_id: UUID) -> None:
    alert = await lock_alert(db, alert_id, Alert.user_id == user_id)
    if alert.lifecycle.is_open:
        raise ApiError(HTTPStatus.CONFLICT, "alert_open", f"alertId={alert_id} has not ended")
    alert.handed_over_at = alert.handed_over_at or get_current_time()

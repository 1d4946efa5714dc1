"""Stores pings and audio chunks in batches."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.access import PhoneIdentity, create_not_found_error
from nawe.alerts.audio import AudioChunk
from nawe.alerts.models import Alert, AlertAudioChunk, AlertPing, Reading, match_any
from nawe.alerts.schemas.common import LocationFix
from nawe.alerts.schemas.phone import PingReport
from nawe.clock import get_current_time
from nawe.errors import ApiError

Row = dict[str, object]

_INSERT_PINGS = insert(AlertPing).on_conflict_do_nothing()
_INSERT_AUDIO = insert(AlertAudioChunk).on_conflict_do_nothing()


@dataclass(frozen=True, slots=True)
class MediaItem:
    phone: PhoneIdentity
    alert_id: UUID
    content: PingReport | AudioChunk


def build_reading(fix: LocationFix, recorded_at: datetime, battery_level: float | None = None) -> Reading:
    return Reading(
        lat=fix.lat,
        lng=fix.lng,
        accuracy_m=fix.accuracy_m,
        at=min(recorded_at, get_current_time()),
        battery_level=battery_level,
    )


def build_ping_row(
    alert_id: UUID, fix: LocationFix, recorded_at: datetime, battery_level: float | None
) -> Row:
    return {
        "alert_id": alert_id,
        "recorded_at": recorded_at,
        "reading": build_reading(fix, recorded_at, battery_level),
    }


async def insert_pings(db: AsyncSession, rows: Sequence[Row]) -> None:
    if rows:
        await (await db.connection()).execute(_INSERT_PINGS, rows)


async def store_media(db: AsyncSession, items: Sequence[MediaItem]) -> list[ApiError | None]:
    """Return an error per item that its phone may not store. Repeats are ignored."""
    rows = await db.execute(
        select(
            Alert.id,
            Alert.user_id,
            Alert.session_id,
            Alert.clock_offset,
            Alert.resolved_at,
            Alert.is_trail_purged,
        ).where(match_any(Alert.id, {item.alert_id for item in items}))
    )
    alerts = {row.id: row for row in rows}
    results: list[ApiError | None] = []
    ping_rows: list[Row] = []
    audio_rows: list[Row] = []
    for item in items:
        alert, content = alerts.get(item.alert_id), item.content
        if alert is None or not item.phone.can_access(alert.user_id, alert.session_id):
            results.append(create_not_found_error())
            continue
        results.append(None)
        if isinstance(content, AudioChunk):
            audio_rows.append(
                {"alert_id": alert.id, "sequence": content.sequence, "samples": content.samples}
            )
            continue
        recorded_at = content.at + (alert.clock_offset or timedelta())
        # A backlog from before the end belongs to the alert; where she went afterwards does not.
        if alert.resolved_at is None or (recorded_at <= alert.resolved_at and not alert.is_trail_purged):
            ping_rows.append(build_ping_row(alert.id, content, recorded_at, content.battery_level))
    await insert_pings(db, ping_rows)
    if audio_rows:
        await (await db.connection()).execute(_INSERT_AUDIO, audio_rows)
    return results


async def load_audio_chunks(
    db: AsyncSession, alert_id: UUID, excluded_sequences: Sequence[int] = ()
) -> dict[int, bytes]:
    rows = await db.execute(
        select(AlertAudioChunk.sequence, AlertAudioChunk.samples)
        .where(AlertAudioChunk.alert_id == alert_id, AlertAudioChunk.sequence.not_in(excluded_sequences))
        .order_by(AlertAudioChunk.sequence)
    )
    return dict(rows.all())


async def load_trail(db: AsyncSession, alert_id: UUID, limit: int | None) -> list[Reading]:
    """Return the newest `limit` positions, oldest first."""
    readings = await db.scalars(
        select(AlertPing.reading)
        .where(AlertPing.alert_id == alert_id)
        .order_by(AlertPing.recorded_at.desc())
        .limit(limit)
    )
    return list(reversed(readings.all()))

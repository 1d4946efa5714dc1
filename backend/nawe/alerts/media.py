"""Stores pings and audio chunks in batches."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.access import PhoneIdentity, create_not_found_error
from nawe.alerts.audio import AudioChunk
from nawe.alerts.models import Alert, AlertAudioChunk, AlertPing, Reading
from nawe.alerts.schemas.common import LocationFix
from nawe.alerts.schemas.phone import PingReport
from nawe.clock import get_current_time
from nawe.errors import ApiError

Row = dict[str, object]

# The app queues at most 720 pings offline and then sends one per 10 s, so it cannot reach this limit.
INITIAL_PING_ALLOWANCE = 2000
PING_ALLOWANCE_INTERVAL = timedelta(seconds=1)

_PING_COUNT = select(func.count()).where(AlertPing.alert_id == Alert.id).scalar_subquery()
_SELECT_ALERTS = select(
    Alert.id,
    Alert.user_id,
    Alert.session_id,
    Alert.received_at,
    Alert.clock_offset,
    Alert.resolved_at,
    Alert.is_trail_purged,
    case((Alert.id == any_(bindparam("pinged_ids", type_=ARRAY(Uuid))), _PING_COUNT)).label("ping_count"),
).where(Alert.id == any_(bindparam("alert_ids", type_=ARRAY(Uuid))))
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


def _check_ping_allowance(ping_count: int, received_at: datetime) -> ApiError | None:
    allowance = INITIAL_PING_ALLOWANCE + (get_current_time() - received_at) // PING_ALLOWANCE_INTERVAL
    if ping_count <= allowance:
        return None
    return ApiError(
        HTTPStatus.TOO_MANY_REQUESTS, "ping_limit_reached", f"ping count exceeds allowance={allowance}"
    )


async def store_media(db: AsyncSession, items: Sequence[MediaItem]) -> list[ApiError | None]:
    """Return an error per item that its phone may not store. Repeats are ignored."""
    connection = await db.connection()
    parameters = {
        "alert_ids": [item.alert_id for item in items],
        "pinged_ids": [item.alert_id for item in items if not isinstance(item.content, AudioChunk)],
    }
    alerts = {row.id: row for row in await connection.execute(_SELECT_ALERTS, parameters)}
    new_ping_counts: Counter[UUID] = Counter()
    results: list[ApiError | None] = []
    ping_rows: list[Row] = []
    audio_rows: list[Row] = []
    for item in items:
        alert, content = alerts.get(item.alert_id), item.content
        if alert is None or not item.phone.can_access(alert.user_id, alert.session_id):
            results.append(create_not_found_error())
            continue
        if isinstance(content, AudioChunk):
            results.append(None)
            audio_rows.append(
                {"alert_id": alert.id, "sequence": content.sequence, "samples": content.samples}
            )
            continue
        new_ping_counts[alert.id] += 1
        results.append(_check_ping_allowance(alert.ping_count + new_ping_counts[alert.id], alert.received_at))
        if results[-1] is not None:
            continue
        recorded_at = content.at + (alert.clock_offset or timedelta())
        # Delayed pings recorded before `resolved_at` are stored. Later ones are discarded.
        if alert.resolved_at is None or (recorded_at <= alert.resolved_at and not alert.is_trail_purged):
            ping_rows.append(build_ping_row(alert.id, content, recorded_at, content.battery_level))
    await insert_pings(db, ping_rows)
    if audio_rows:
        await connection.execute(_INSERT_AUDIO, audio_rows)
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

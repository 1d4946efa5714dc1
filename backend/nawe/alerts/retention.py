"""Deletes alert data that is no longer needed."""

from datetime import timedelta

from sqlalchemy import delete, update

from nawe.alerts.models import Alert, AlertAudioChunk, AlertPing, match_any
from nawe.clock import get_current_time
from nawe.runtime import Runtime

PING_RETENTION = timedelta(days=30)


async def purge_expired_alert_data(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as db:
        expired_ids = await db.scalars(
            update(Alert)
            .where(~Alert.is_trail_purged, Alert.resolved_at < get_current_time() - PING_RETENTION)
            .values(is_trail_purged=True)
            .returning(Alert.id)
        )
        await db.execute(delete(AlertPing).where(match_any(AlertPing.alert_id, expired_ids)))
        # Audio has no deadline: she may be in hospital or without a phone for months.
        await db.execute(
            delete(AlertAudioChunk).where(
                AlertAudioChunk.alert_id == Alert.id,
                Alert.handed_over_at.is_not(None),
                Alert.cleared_at.is_not(None),
            )
        )

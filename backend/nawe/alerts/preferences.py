"""Her emergency profile, and whether contacts may see her location."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.models import Alert, AlertPreference
from nawe.alerts.notifications import notify_after_commit
from nawe.alerts.schemas.common import EmergencyProfile
from nawe.alerts.schemas.phone import AlertPreferences
from nawe.runtime import Runtime


async def load_preferences(db: AsyncSession, user_id: UUID) -> AlertPreferences:
    stored = await db.get(AlertPreference, user_id)
    if stored is None:
        return AlertPreferences(is_location_secret=False, emergency_profile=EmergencyProfile())
    return AlertPreferences.model_validate(stored)


async def save_preferences(
    runtime: Runtime, db: AsyncSession, user_id: UUID, preferences: AlertPreferences
) -> None:
    """`is_location_secret=True` also applies to open alerts. `False` applies only to later ones."""
    values = dict(preferences)
    await db.execute(
        insert(AlertPreference)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[AlertPreference.user_id], set_=values)
    )
    alert_ids = await db.scalars(
        update(Alert)
        .where(Alert.user_id == user_id, Alert.resolved_at.is_(None))
        .values(
            is_location_secret=Alert.is_location_secret | preferences.is_location_secret,
            version=Alert.version + 1,
        )
        .returning(Alert.id)
    )
    notify_after_commit(runtime, db, alert_ids)

"""Restores a backup, and corrects the state that went out of date after it was taken."""

import asyncio
from pathlib import Path

from sqlalchemy import delete, func, inspect, select

from nawe.alerts.models import Alert
from nawe.check_ins.service import expire_check_ins
from nawe.migrations import migrate_database
from nawe.operations import backups
from nawe.operations.key_rotation import require_known_keys
from nawe.operations.revocations import apply_revocations, load_revocations
from nawe.runtime import Runtime
from nawe.staff.models import StaffSession


async def _require_empty_database(runtime: Runtime) -> None:
    async with runtime.engine.connect() as connection:
        table_names = await connection.run_sync(lambda bind: inspect(bind).get_table_names())
    if table_names:
        raise backups.BackupError(
            f"the database of DATABASE_URL has table_count={len(table_names)}; restore into an empty one"
        )


async def restore_backup(runtime: Runtime, backup: Path) -> int:
    """Return the number of open alerts. No API or worker process may use the database meanwhile."""
    settings = runtime.settings
    backups.require_complete_backup(backup)
    await _require_empty_database(runtime)
    await asyncio.to_thread(backups.restore_database, settings, backup)
    await asyncio.to_thread(migrate_database, settings.database_url)
    async with runtime.sessions.begin() as db:
        await require_known_keys(runtime, db)
        # A session may have been ended after the backup.
        await db.execute(delete(StaffSession))
        await apply_revocations(db, await load_revocations(runtime))
    await asyncio.to_thread(backups.restore_media, settings, backup)
    # An overdue timer was either ended or has already texted its contacts. A dispatcher finds out which.
    while await expire_check_ins(runtime, notifies_contacts=False):
        pass
    async with runtime.sessions() as db:
        return await db.scalar(select(func.count()).where(Alert.resolved_at.is_(None))) or 0

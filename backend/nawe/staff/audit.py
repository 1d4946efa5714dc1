"""The record of what each staff member saw and did."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_time
from nawe.runtime import Runtime
from nawe.staff.models import AuditEntry, StaffMember


def record_audit_entry(
    db: AsyncSession, *, staff_id: UUID, action: str, subject_id: UUID | str | None = None
) -> None:
    """Add an entry to the caller's transaction. `action` has the form "alert.view"."""
    db.add(
        AuditEntry(
            staff_id=staff_id, action=action, subject_id=None if subject_id is None else str(subject_id)
        )
    )


async def list_audit_entries(
    db: AsyncSession, *, staff_id: UUID | None, subject_id: str | None, since: datetime | None, limit: int
) -> list[tuple[AuditEntry, str]]:
    """Return the matching entries with their usernames, newest first."""
    query = select(AuditEntry, StaffMember.username).join(StaffMember).order_by(AuditEntry.id.desc())
    if staff_id is not None:
        query = query.where(AuditEntry.staff_id == staff_id)
    if subject_id is not None:
        query = query.where(AuditEntry.subject_id == subject_id)
    if since is not None:
        query = query.where(AuditEntry.at >= since)
    return [(entry, username) for entry, username in await db.execute(query.limit(limit))]


async def purge_expired_entries(runtime: Runtime) -> None:
    cutoff = get_current_time() - timedelta(days=runtime.settings.audit_log_retention_days)
    async with runtime.sessions.begin() as db:
        await db.execute(delete(AuditEntry).where(AuditEntry.at < cutoff))

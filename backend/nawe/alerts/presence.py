"""Which dispatchers have a console open. It lives in PostgreSQL, so it survives a Redis outage."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.models import DispatcherPresence
from nawe.alerts.schemas.console import DispatcherReference
from nawe.clock import get_current_time
from nawe.staff.models import StaffMember

PRESENCE_INTERVAL_SECONDS = 5
# Long enough for a page reload or a restart of the API process.
PRESENCE_TIMEOUT = timedelta(seconds=20)


def build_online_filter() -> ColumnElement[bool]:
    return DispatcherPresence.last_seen_at > get_current_time() - PRESENCE_TIMEOUT


async def record_presence(db: AsyncSession, staff_id: UUID) -> None:
    now = get_current_time()
    await db.execute(
        insert(DispatcherPresence)
        .values(staff_id=staff_id, last_seen_at=now)
        .on_conflict_do_update(index_elements=[DispatcherPresence.staff_id], set_={"last_seen_at": now})
    )


async def load_online_dispatchers(db: AsyncSession) -> list[DispatcherReference]:
    members = await db.scalars(
        select(StaffMember)
        .join(DispatcherPresence)
        .where(build_online_filter())
        .order_by(StaffMember.username)
    )
    return [DispatcherReference(id=member.id, name=member.display_name) for member in members]

"""What a dispatcher does to an alert. Every view and action goes to the audit log."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from nawe.alerts.access import lock_alert
from nawe.alerts.models import Alert
from nawe.alerts.presence import record_presence
from nawe.alerts.schemas.console import AlertDetail, AlertHistoryPage, AlertSummary, TimelineKind
from nawe.alerts.snapshots import list_queued_alert_ids, load_snapshot, load_snapshots
from nawe.alerts.transitions import Transition, apply_transition, record_event
from nawe.alerts.views import build_summary, load_detail
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.runtime import Runtime
from nawe.staff.audit import record_audit_entry
from nawe.staff.dependencies import CurrentDispatcher


@dataclass(frozen=True)
class DispatchService:
    runtime: Runtime
    db: AsyncSession
    dispatcher_id: UUID

    async def list_queue(self) -> list[AlertSummary]:
        self._record_audit_entry("queue")
        snapshots = await load_snapshots(self.db, await list_queued_alert_ids(self.db), cache={})
        return sorted(
            map(build_summary, snapshots.values()), key=lambda alert: (alert.urgency, alert.started_at)
        )

    async def list_history(self, before: UUID | None, limit: int) -> AlertHistoryPage:
        self._record_audit_entry("history")
        query = (
            select(Alert.id)
            .where(Alert.cleared_at.is_not(None))
            .order_by(Alert.cleared_at.desc(), Alert.id.desc())
        )
        if before is not None:
            cursor = aliased(Alert)
            cursor_time = select(cursor.cleared_at).where(cursor.id == before).scalar_subquery()
            query = query.where(tuple_(Alert.cleared_at, Alert.id) < tuple_(cursor_time, literal(before)))
        alert_ids = (await self.db.scalars(query.limit(limit + 1))).all()
        snapshots = await load_snapshots(self.db, alert_ids[:limit], cache={})
        return AlertHistoryPage(
            alerts=[build_summary(snapshots[alert_id]) for alert_id in alert_ids if alert_id in snapshots],
            next_before=alert_ids[limit - 1] if len(alert_ids) > limit else None,
        )

    async def view_alert(self, alert_id: UUID, action: str = "view") -> AlertDetail:
        self._record_audit_entry(action, alert_id)
        return await load_detail(self.db, await load_snapshot(self.db, alert_id))

    async def change_alert(
        self, alert_id: UUID, transition: Transition, kind: TimelineKind, note: str | None = None
    ) -> AlertDetail:
        alert = await lock_alert(self.db, alert_id)
        await record_presence(self.db, self.dispatcher_id)
        await apply_transition(
            self.runtime, self.db, alert, transition, kind, staff_id=self.dispatcher_id, note=note
        )
        return await self.view_alert(alert_id, action=kind)

    async def add_note(self, alert_id: UUID, note: str) -> AlertDetail:
        alert = await lock_alert(self.db, alert_id)
        record_event(self.runtime, self.db, alert, TimelineKind.NOTE, staff_id=self.dispatcher_id, note=note)
        return await self.view_alert(alert_id, action=TimelineKind.NOTE)

    def _record_audit_entry(self, action: str, alert_id: UUID | None = None) -> None:
        record_audit_entry(
            self.db, staff_id=self.dispatcher_id, action=f"alert.{action}", subject_id=alert_id
        )


async def _create_service(
    runtime: CurrentRuntime, db: DbSession, dispatcher: CurrentDispatcher
) -> DispatchService:
    return DispatchService(runtime, db, dispatcher.id)


Dispatch = Annotated[DispatchService, Depends(_create_service)]

"""Raises the alarm for unattended alerts. Every API process and the worker run it, so none is essential."""

from collections.abc import Sequence
from functools import partial
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts import lifecycle
from nawe.alerts.lifecycle import ESCALATION_INTERVAL, AlertState
from nawe.alerts.models import Alert, DispatcherPresence
from nawe.alerts.presence import build_online_filter
from nawe.alerts.schemas.console import TimelineKind
from nawe.alerts.transitions import apply_transition
from nawe.clock import get_current_time
from nawe.runtime import Runtime
from nawe.sms.outbox import OutgoingSms, enqueue_sms

MAX_ALERTS_PER_SWEEP = 250
# A surge of alerts sends each supervisor one SMS in this period, not one per alert.
SUPERVISOR_SMS_PERIOD_SECONDS = 10
SUPERVISOR_SMS_LIFETIME = 5 * ESCALATION_INTERVAL


async def escalate_unattended_alerts(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.sessions.begin() as db:
        is_dispatcher_online = exists().where(
            DispatcherPresence.staff_id == Alert.dispatcher_id, build_online_filter()
        )
        for alert in await _lock_alerts(
            db, Alert.state == AlertState.ACKNOWLEDGED, Alert.alarm.is_(None), ~is_dispatcher_online
        ):
            transition = partial(lifecycle.mark_dispatcher_disconnected, now=now)
            await apply_transition(runtime, db, alert, transition, TimelineKind.DISPATCHER_DISCONNECTED)
        due_alerts = await _lock_alerts(db, Alert.escalation_due_at <= now)
        for alert in due_alerts:
            await apply_transition(
                runtime, db, alert, partial(lifecycle.escalate_alert, now=now), TimelineKind.ESCALATED
            )
        if due_alerts:
            await _notify_supervisors(runtime, db)


async def _lock_alerts(db: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Alert]:
    alerts = await db.scalars(
        select(Alert)
        .where(Alert.cleared_at.is_(None), *conditions)
        .order_by(Alert.escalation_due_at)
        .limit(MAX_ALERTS_PER_SWEEP)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return alerts.all()


async def _notify_supervisors(runtime: Runtime, db: AsyncSession) -> None:
    alert_count = await db.scalar(
        select(func.count()).where(Alert.cleared_at.is_(None), Alert.alarm.is_not(None))
    )
    body = (
        f"Nawe control room: unattended alerts: {alert_count}. "
        f"Open the console now: {runtime.settings.public_url}/console"
    )
    period_index = int(get_current_time().timestamp()) // SUPERVISOR_SMS_PERIOD_SECONDS
    messages = [
        OutgoingSms(
            phone,
            body,
            id=uuid5(NAMESPACE_OID, f"escalation:{period_index}:{index}"),
            lifetime=SUPERVISOR_SMS_LIFETIME,
        )
        for index, phone in enumerate(runtime.settings.supervisor_phones)
    ]
    await enqueue_sms(runtime, db, messages)

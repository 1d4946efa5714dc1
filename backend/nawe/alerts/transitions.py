"""Stores lifecycle transitions with their timeline entries and messages."""

from collections.abc import Callable
from functools import partial
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts import lifecycle
from nawe.alerts.access import PhoneIdentity, lock_alert
from nawe.alerts.contact_messages import notify_contacts_of_ending
from nawe.alerts.lifecycle import AlertState, Lifecycle, TransitionError
from nawe.alerts.models import Alert, AlertEvent
from nawe.alerts.notifications import notify_after_commit
from nawe.alerts.schemas.console import TimelineKind
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime

Transition = Callable[[Lifecycle], Lifecycle]


def record_event(
    runtime: Runtime,
    db: AsyncSession,
    alert: Alert,
    kind: TimelineKind,
    *,
    staff_id: UUID | None = None,
    note: str | None = None,
) -> None:
    db.add(AlertEvent(alert_id=alert.id, kind=kind, at=get_current_time(), staff_id=staff_id, note=note))
    alert.version += 1
    notify_after_commit(runtime, db, [alert.id])


async def apply_transition(
    runtime: Runtime,
    db: AsyncSession,
    alert: Alert,
    transition: Transition,
    kind: TimelineKind,
    *,
    staff_id: UUID | None = None,
    note: str | None = None,
) -> None:
    """The caller holds the row lock. A transition that changes nothing records no event."""
    previous = alert.lifecycle
    try:
        current = transition(previous)
    except TransitionError as error:
        raise ApiError(HTTPStatus.CONFLICT, error.code, str(error)) from None
    if current == previous:
        return
    alert.lifecycle = current
    record_event(runtime, db, alert, kind, staff_id=staff_id, note=note)
    if previous.is_open != current.is_open or previous.outcome is not current.outcome:
        await notify_contacts_of_ending(runtime, db, alert)


async def apply_cancellation(runtime: Runtime, db: AsyncSession, alert: Alert, elapsed_ms: float) -> None:
    transition = partial(lifecycle.cancel_by_phone, elapsed_ms=elapsed_ms, now=get_current_time())
    await apply_transition(runtime, db, alert, transition, TimelineKind.CANCELLED)


async def apply_resolution(runtime: Runtime, db: AsyncSession, alert: Alert, *, is_duress: bool) -> None:
    """Under duress the alert stays open and contacts get no ending SMS."""
    if is_duress:
        await apply_transition(runtime, db, alert, lifecycle.mark_duress, TimelineKind.DURESS)
        return
    transition = partial(lifecycle.end_by_phone, state=AlertState.RESOLVED, now=get_current_time())
    await apply_transition(runtime, db, alert, transition, TimelineKind.MARKED_SAFE)


async def cancel_own_alert(runtime: Runtime, phone: PhoneIdentity, alert_id: UUID, elapsed_ms: float) -> None:
    async with runtime.sessions.begin() as db:
        alert = await lock_alert(db, alert_id, phone.build_alert_filter())
        await apply_cancellation(runtime, db, alert, elapsed_ms)


async def resolve_own_alert(
    runtime: Runtime, phone: PhoneIdentity, alert_id: UUID, *, is_duress: bool
) -> None:
    async with runtime.sessions.begin() as db:
        alert = await lock_alert(db, alert_id, phone.build_alert_filter())
        await apply_resolution(runtime, db, alert, is_duress=is_duress)

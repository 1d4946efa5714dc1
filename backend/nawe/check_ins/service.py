"""Starts, extends, ends and expires check-in timers."""

from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import Caller, require_active_session
from nawe.alerts.lifecycle import AlertSource
from nawe.alerts.models import Alert
from nawe.alerts.schemas.common import LocationFix
from nawe.alerts.schemas.phone import StartAlertRequest
from nawe.alerts.starting import AlertStart, start_alerts
from nawe.check_ins.models import CheckInTimer, EarlierAccountList
from nawe.check_ins.schemas import CheckIn, CheckInState, SaveCheckInRequest
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime

MAX_TIMERS_PER_SWEEP = 250
FINISHED_TIMER_RETENTION = timedelta(days=30)

logger = structlog.get_logger()


def describe_timer(timer: CheckInTimer) -> CheckIn:
    return CheckIn(
        id=timer.id,
        state=timer.state,
        deadline_at=timer.deadline_at,
        note=timer.note,
        alert_id=timer.id if timer.has_alert else None,
        server_time=get_current_time(),
    )


async def save_timer(
    db: AsyncSession, caller: Caller, timer_id: UUID, request: SaveCheckInRequest
) -> CheckInTimer:
    """Start or extend a timer. One that has ended or expired is returned unchanged."""
    deadline_at = get_current_time() + timedelta(seconds=request.duration_seconds)
    timer = await _find_timer(db, caller, timer_id)
    if timer is None:
        require_active_session(caller)
        if not await db.scalar(select(exists().where(Alert.id == timer_id))):
            await db.execute(
                insert(CheckInTimer)
                .values(
                    id=timer_id,
                    user_id=caller.user.id,
                    session_id=caller.session.id,
                    state=CheckInState.RUNNING,
                    deadline_at=deadline_at,
                    note="",
                )
                .on_conflict_do_nothing()
            )
        timer = await _find_timer(db, caller, timer_id)
    if timer is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "check_in_already_running",
            f"another timer is running or has timer_id={timer_id}",
        )
    if timer.state is CheckInState.RUNNING:
        timer.deadline_at = deadline_at
        timer.note = timer.note if request.note is None else request.note
        if request.earlier_accounts:
            timer.earlier_accounts = EarlierAccountList(request.earlier_accounts)
        update_location(timer, request.location, request.location_age_ms)
    return timer


async def lock_timer(db: AsyncSession, caller: Caller, timer_id: UUID) -> CheckInTimer:
    timer = await _find_timer(db, caller, timer_id)
    if timer is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "check_in_not_found", f"timer_id={timer_id} was not found")
    return timer


def update_location(timer: CheckInTimer, fix: LocationFix | None, age_ms: float | None) -> None:
    if fix is None or timer.state is not CheckInState.RUNNING:
        return
    now = get_current_time()
    recorded_at = min(fix.at, now) if age_ms is None else now - timedelta(milliseconds=age_ms)
    if timer.location is None or recorded_at >= timer.location.at:
        timer.location = fix.model_copy(update={"at": recorded_at})


async def end_timer(runtime: Runtime, db: AsyncSession, timer: CheckInTimer, *, is_duress: bool) -> None:
    """The duress PIN raises an alert, or marks the one that the timer has already raised."""
    if is_duress:
        await _raise_alerts(runtime, db, [timer], is_duress=True)
    if timer.state is CheckInState.RUNNING:
        timer.state, timer.location = CheckInState.ENDED, None


async def end_timer_if_alerted(runtime: Runtime, db: AsyncSession, timer: CheckInTimer) -> None:
    """End a running timer whose id is already an alert's, since its expiry could raise no other.

    The phone raises that alert itself when a request to end the timer under duress fails.
    """
    has_alert = select(exists().where(Alert.id == timer.id, Alert.user_id == timer.user_id))
    if timer.state is CheckInState.RUNNING and await db.scalar(has_alert):
        await end_timer(runtime, db, timer, is_duress=True)


async def find_current_timer(db: AsyncSession, caller: Caller) -> CheckInTimer | None:
    has_open_alert = exists().where(Alert.id == CheckInTimer.id, Alert.resolved_at.is_(None))
    timers = await db.scalars(
        select(CheckInTimer)
        .where(
            _build_access_filter(caller),
            or_(
                CheckInTimer.state == CheckInState.RUNNING,
                (CheckInTimer.state == CheckInState.EXPIRED) & has_open_alert,
            ),
        )
        .order_by(CheckInTimer.deadline_at.desc())
        .limit(1)
        .with_for_update()
    )
    return timers.first()


async def expire_check_ins(runtime: Runtime, *, notifies_contacts: bool = True) -> int:
    """Return the number of timers that expired.

    Every API process and the worker run this; the row lock makes one of them raise each alert.
    """
    async with runtime.sessions.begin() as db:
        result = await db.scalars(
            select(CheckInTimer)
            .where(CheckInTimer.state == CheckInState.RUNNING, CheckInTimer.deadline_at <= get_current_time())
            .order_by(CheckInTimer.deadline_at)
            .limit(MAX_TIMERS_PER_SWEEP)
            .with_for_update(skip_locked=True)
        )
        if timers := result.all():
            await _raise_alerts(runtime, db, timers, is_duress=False, notifies_contacts=notifies_contacts)
        for timer in timers:
            timer.state, timer.location = CheckInState.EXPIRED, None
    return len(timers)


async def purge_finished_check_ins(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as db:
        await db.execute(
            delete(CheckInTimer).where(
                CheckInTimer.state != CheckInState.RUNNING,
                CheckInTimer.deadline_at < get_current_time() - FINISHED_TIMER_RETENTION,
            )
        )


async def _raise_alerts(
    runtime: Runtime,
    db: AsyncSession,
    timers: Sequence[CheckInTimer],
    *,
    is_duress: bool,
    notifies_contacts: bool = True,
) -> None:
    starts = [
        AlertStart(
            timer.session_id,
            StartAlertRequest(
                alert_id=timer.id,
                location=timer.location,
                is_duress=is_duress,
                contacts=None if notifies_contacts else [],
                earlier_accounts=timer.earlier_accounts.root
                if timer.earlier_accounts and notifies_contacts
                else None,
            ),
            get_current_time(),
            AlertSource.CHECK_IN,
            check_in_note=timer.note or None,
        )
        for timer in timers
    ]
    for timer, error in zip(timers, await start_alerts(runtime, db, starts), strict=True):
        timer.has_alert = error is None
        if error is not None:
            logger.error("check_in_alert_refused", code=error.code)


def _build_access_filter(caller: Caller) -> ColumnElement[bool]:
    is_own_session = CheckInTimer.session_id == caller.session.id
    return (
        is_own_session if caller.is_replaced else or_(is_own_session, CheckInTimer.user_id == caller.user.id)
    )


async def _find_timer(db: AsyncSession, caller: Caller, timer_id: UUID) -> CheckInTimer | None:
    timers = await db.scalars(
        select(CheckInTimer)
        .where(CheckInTimer.id == timer_id, _build_access_filter(caller))
        .with_for_update()
    )
    return timers.first()

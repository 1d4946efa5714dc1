"""Time to acknowledge and time to arrive, against the arrival target."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, Date, Label, and_, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.lifecycle import ARRIVAL_TARGET, ResponseStage
from nawe.alerts.models import Alert
from nawe.clock import SAST, get_current_date, get_current_time
from nawe.operations.schemas import DailyResponseTimes, ResponseTimeReport, ResponseTimes


def _build_period_filter(start: datetime) -> ColumnElement[bool]:
    # `received_at` implies the condition on `cleared_at`, which lets the query use that index.
    return and_(Alert.received_at >= start, or_(Alert.cleared_at.is_(None), Alert.cleared_at >= start))


def _build_aggregates() -> list[Label[int] | Label[float]]:
    """Return a column for each field of `ResponseTimes`."""
    target_time = Alert.received_at + ARRIVAL_TARGET
    has_no_arrival = Alert.arrived_at.is_(None)
    was_needed = or_(
        func.coalesce(Alert.resolved_at, get_current_time()) > target_time,
        Alert.response == ResponseStage.NO_RESPONDER,
    )
    columns: list[Label[int] | Label[float]] = [
        func.count().label("alert_count"),
        func.count().filter(Alert.arrived_at <= target_time).label("on_time_count"),
        func.count().filter(Alert.arrived_at > target_time).label("late_count"),
        func.count().filter(has_no_arrival, was_needed).label("no_arrival_count"),
        func.count().filter(has_no_arrival, ~was_needed).label("excluded_count"),
    ]
    for event, event_time in (("acknowledgement", Alert.ack_at), ("arrival", Alert.arrived_at)):
        seconds = func.extract("epoch", event_time - Alert.received_at)
        columns += [
            func.percentile_cont(fraction).within_group(seconds).label(f"{statistic}_{event}_seconds")
            for statistic, fraction in (("median", 0.5), ("p90", 0.9))
        ]
    return columns


async def measure_response_times(db: AsyncSession, start: datetime) -> ResponseTimes:
    result = await db.execute(select(*_build_aggregates()).where(_build_period_filter(start)))
    return ResponseTimes.model_validate(result.one())


async def build_report(db: AsyncSession, day_count: int) -> ResponseTimeReport:
    """Cover today and the `day_count - 1` days before it."""
    start = datetime.combine(get_current_date() - timedelta(days=day_count - 1), time.min, SAST)
    day = cast(func.timezone(SAST.key, Alert.received_at), Date).label("day")
    rows = await db.execute(
        select(day, *_build_aggregates())
        .where(_build_period_filter(start))
        .group_by(day)
        .order_by(day.desc())
    )
    return ResponseTimeReport(
        target_seconds=int(ARRIVAL_TARGET.total_seconds()),
        total=await measure_response_times(db, start),
        days=[DailyResponseTimes.model_validate(row) for row in rows],
    )

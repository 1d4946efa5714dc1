"""Prometheus gauges, read from the shared stores at each scrape.

No process counts in its own memory, so every API process reports the same values and a restart
resets nothing.
"""

import asyncio
import math
import shutil
from collections.abc import Awaitable, Callable, Mapping
from datetime import datetime, timedelta

import structlog
from prometheus_client import CollectorRegistry, Gauge, generate_latest
from redis.exceptions import RedisError
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.models import Alert
from nawe.alerts.presence import load_online_dispatchers
from nawe.clock import get_current_time
from nawe.operations.heartbeat import has_worker_heartbeat
from nawe.operations.response_times import measure_response_times
from nawe.providers.sms import SmsFailureReason, SmsStatus
from nawe.runtime import Runtime
from nawe.sms.models import SmsMessage

# An exact value would record the time and size of each anonymous attachment.
FREE_SPACE_RESOLUTION_BYTES = 1024**3
_WINDOW = timedelta(hours=1)
_STORE_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


class _Gauges:
    def __init__(self) -> None:
        self.registry = CollectorRegistry()

    def add_value(self, name: str, description: str, value: float) -> None:
        Gauge(f"nawe_{name}", description, registry=self.registry).set(value)

    def add_values(self, name: str, description: str, label: str, values: Mapping[str, float | None]) -> None:
        gauge = Gauge(f"nawe_{name}", description, [label], registry=self.registry)
        for label_value, value in values.items():
            gauge.labels(label_value).set(math.nan if value is None else value)


def _get_age_seconds(time: datetime | None) -> float:
    return 0 if time is None else (get_current_time() - time).total_seconds()


async def _collect_alerts(gauges: _Gauges, db: AsyncSession) -> None:
    times = await measure_response_times(db, get_current_time() - _WINDOW)
    gauges.add_values(
        "time_to_acknowledge_seconds",
        "From receipt to acknowledgement, for the alerts of the last hour.",
        "statistic",
        {"median": times.median_acknowledgement_seconds, "p90": times.p90_acknowledgement_seconds},
    )
    gauges.add_values(
        "time_to_arrive_seconds",
        "From receipt to a responder's arrival, for the alerts of the last hour.",
        "statistic",
        {"median": times.median_arrival_seconds, "p90": times.p90_arrival_seconds},
    )
    gauges.add_values(
        "recent_alerts",
        "Alerts of the last hour, by their result against the arrival target.",
        "result",
        {
            "on_time": times.on_time_count,
            "late": times.late_count,
            "no_arrival": times.no_arrival_count,
            "excluded": times.excluded_count,
        },
    )
    result = await db.execute(
        select(func.count(), func.min(Alert.received_at).filter(Alert.ack_at.is_(None))).where(
            Alert.cleared_at.is_(None), Alert.resolved_at.is_(None)
        )
    )
    open_count, oldest_time = result.one()
    gauges.add_value("open_alerts", "Alerts that have not ended.", open_count)
    gauges.add_value(
        "unacknowledged_alert_age_seconds",
        "Age of the oldest open alert that nobody has acknowledged.",
        _get_age_seconds(oldest_time),
    )
    dispatchers = await load_online_dispatchers(db)
    gauges.add_value("dispatchers_online", "Dispatchers with a connected console.", len(dispatchers))


async def _collect_sms(gauges: _Gauges, db: AsyncSession) -> None:
    result = await db.execute(
        select(func.count(), func.min(SmsMessage.created_at)).where(SmsMessage.status == SmsStatus.QUEUED)
    )
    queued_count, oldest_time = result.one()
    gauges.add_value("sms_outbox_messages", "Messages that the provider has not accepted yet.", queued_count)
    gauges.add_value("sms_outbox_age_seconds", "Age of the oldest of them.", _get_age_seconds(oldest_time))
    # A message can fail hours after its creation, so failures have a longer window.
    rows = await db.execute(
        select(SmsMessage.failure_reason, func.count())
        .where(SmsMessage.created_at >= get_current_time() - timedelta(days=1))
        .group_by(SmsMessage.failure_reason)
    )
    counts = dict(rows.all())
    gauges.add_value("sms_recent_messages", "Messages of the last 24 hours.", sum(counts.values()))
    gauges.add_values(
        "sms_recent_failures",
        "Messages of the last 24 hours that failed.",
        "reason",
        {reason.value: counts.get(reason, 0) for reason in SmsFailureReason},
    )


async def _collect_database(gauges: _Gauges, runtime: Runtime) -> None:
    async with runtime.sessions() as db:
        await _collect_alerts(gauges, db)
        await _collect_sms(gauges, db)


async def _collect_redis(gauges: _Gauges, runtime: Runtime) -> None:
    is_worker_up = await has_worker_heartbeat(runtime)
    gauges.add_value("worker_up", "Whether a worker ran a scheduled task in the last minute.", is_worker_up)


async def _collect_media(gauges: _Gauges, runtime: Runtime) -> None:
    usage = await asyncio.to_thread(shutil.disk_usage, runtime.settings.media_directory)
    free_bytes = usage.free - usage.free % FREE_SPACE_RESOLUTION_BYTES
    gauges.add_value("media_free_bytes", "Free space in MEDIA_DIRECTORY, rounded down.", free_bytes)


_COLLECTORS: dict[str, Callable[[_Gauges, Runtime], Awaitable[None]]] = {
    "database": _collect_database,
    "redis": _collect_redis,
    "media": _collect_media,
}


async def render_metrics(runtime: Runtime) -> bytes:
    """A store that fails has `nawe_store_up` 0, and its gauges are left out."""
    gauges = _Gauges()
    is_up_by_store: dict[str, bool] = {}
    for store, collect_gauges in _COLLECTORS.items():
        try:
            async with asyncio.timeout(_STORE_TIMEOUT_SECONDS):
                await collect_gauges(gauges, runtime)
        except (SQLAlchemyError, RedisError, OSError) as error:
            logger.warning("metrics_store_unavailable", store=store, error_type=type(error).__name__)
            is_up_by_store[store] = False
        else:
            is_up_by_store[store] = True
    gauges.add_values("store_up", "Whether this process can read the store.", "store", is_up_by_store)
    return generate_latest(gauges.registry)

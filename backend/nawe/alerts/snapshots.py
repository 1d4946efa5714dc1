"""Reads the current state of many alerts with a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.access import create_not_found_error
from nawe.alerts.contact_messages import get_contact_status
from nawe.alerts.models import Alert, AlertContact, AlertPing, Reading, match_any
from nawe.alerts.schemas.console import ConsoleContact
from nawe.providers.sms import SmsStatus
from nawe.sms.models import SmsMessage
from nawe.staff.models import StaffMember

_IS_RETRYING = (SmsMessage.status == SmsStatus.QUEUED) & (SmsMessage.attempt_count > 1)
_MESSAGE_STATUSES = (
    select(
        func.array_agg(
            aggregate_order_by(func.concat(SmsMessage.status, _IS_RETRYING), AlertContact.position)
        )
    )
    .join_from(AlertContact, SmsMessage, SmsMessage.id == AlertContact.message_id)
    .where(AlertContact.alert_id == Alert.id)
    .scalar_subquery()
)
_LATEST_READING = (
    select(AlertPing.reading)
    .where(AlertPing.alert_id == Alert.id)
    .order_by(AlertPing.recorded_at.desc())
    .limit(1)
    .scalar_subquery()
)


@dataclass(frozen=True, slots=True)
class AlertSnapshot:
    alert: Alert
    dispatcher_name: str | None
    contacts: list[ConsoleContact]
    reading: Reading | None
    revision: object
    """Differs whenever `alert` or `contacts` must be read again."""


async def load_snapshots(
    db: AsyncSession, alert_ids: Collection[UUID], cache: Mapping[UUID, AlertSnapshot]
) -> dict[UUID, AlertSnapshot]:
    """Return the very object from `cache` for an unchanged alert, and no entry for a missing one."""
    rows = await db.execute(
        select(Alert.id, Alert.version, _MESSAGE_STATUSES, _LATEST_READING).where(
            match_any(Alert.id, alert_ids)
        )
    )
    snapshots: dict[UUID, AlertSnapshot] = {}
    outdated: dict[UUID, tuple[Reading | None, object]] = {}
    for alert_id, version, message_statuses, reading in rows:
        cached, revision = cache.get(alert_id), (version, message_statuses)
        if cached is None or cached.revision != revision:
            outdated[alert_id] = (reading, revision)
        else:
            snapshots[alert_id] = cached if cached.reading == reading else replace(cached, reading=reading)
    if outdated:
        contacts = await _load_contacts(db, outdated)
        alerts = await db.execute(
            select(Alert, StaffMember.display_name)
            .outerjoin(StaffMember)
            .where(match_any(Alert.id, outdated))
        )
        for alert, dispatcher_name in alerts:
            snapshots[alert.id] = AlertSnapshot(
                alert, dispatcher_name, contacts[alert.id], *outdated[alert.id]
            )
    return snapshots


async def load_snapshot(db: AsyncSession, alert_id: UUID) -> AlertSnapshot:
    snapshots = await load_snapshots(db, [alert_id], cache={})
    if alert_id not in snapshots:
        raise create_not_found_error()
    return snapshots[alert_id]


async def list_queued_alert_ids(db: AsyncSession) -> list[UUID]:
    return list(await db.scalars(select(Alert.id).where(Alert.cleared_at.is_(None))))


async def _load_contacts(
    db: AsyncSession, alert_ids: Collection[UUID]
) -> defaultdict[UUID, list[ConsoleContact]]:
    rows = await db.execute(
        select(
            AlertContact.alert_id,
            AlertContact.contact_id,
            AlertContact.name,
            AlertContact.phone,
            AlertContact.is_unconfirmed,
            SmsMessage.status,
            SmsMessage.failure_reason,
            _IS_RETRYING,
        )
        .outerjoin(SmsMessage, SmsMessage.id == AlertContact.message_id)
        .where(match_any(AlertContact.alert_id, alert_ids))
        .order_by(AlertContact.position)
    )
    contacts: defaultdict[UUID, list[ConsoleContact]] = defaultdict(list)
    for alert_id, contact_id, name, phone, is_unconfirmed, sms_status, failure_reason, is_retrying in rows:
        status = get_contact_status(sms_status, failure_reason)
        contacts[alert_id].append(
            ConsoleContact(
                id=contact_id,
                name=name,
                phone=phone,
                status=status,
                is_retrying=bool(is_retrying),
                is_unconfirmed=is_unconfirmed,
            )
        )
    return contacts

"""Messages to trusted contacts: the alert, how it ended, and the practice message."""

from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.models import TrustedContact, User
from nawe.alerts.models import Alert, AlertContact, AlertEvent, build_disclosure_filter
from nawe.alerts.recipients import Recipient
from nawe.alerts.schemas.common import ContactStatus
from nawe.alerts.schemas.console import TimelineKind
from nawe.alerts.schemas.phone import LatestContactStatus
from nawe.alerts.sms_texts import format_sms_name, get_ending_key, render_sms
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.providers.sms import SmsFailureReason, SmsStatus
from nawe.rate_limits import RateLimit
from nawe.runtime import Runtime
from nawe.sms.models import SmsMessage
from nawe.sms.outbox import OutgoingSms, enqueue_sms

RECENT_MESSAGE_COUNT = 100
PRACTICE_LIMIT = RateLimit("practice-messages", "10/day")


def get_contact_status(status: SmsStatus | None, failure_reason: SmsFailureReason | None) -> ContactStatus:
    if status is None:
        return ContactStatus.CAPPED
    return (
        ContactStatus.BLOCKED if failure_reason is SmsFailureReason.BLOCKED else ContactStatus(status.value)
    )


async def notify_contacts(
    runtime: Runtime, db: AsyncSession, recipients_by_alert: dict[Alert, list[Recipient]]
) -> None:
    """Queue the alert SMS for alerts that have no contact rows yet."""
    now = get_current_time()
    message_counts = await _count_recent_messages(db, [alert.phone_hash for alert in recipients_by_alert])
    messages: list[OutgoingSms] = []
    for alert, recipients in recipients_by_alert.items():
        remaining_count = max(0, runtime.settings.daily_alert_sms_limit - message_counts[alert.phone_hash])
        alert_messages = [
            _build_message(runtime, alert, recipient.phone, _get_alert_key(alert, recipient))
            for recipient in recipients[:remaining_count]
        ]
        message_counts[alert.phone_hash] += len(alert_messages)
        messages += alert_messages
        db.add_all(
            AlertContact(
                alert_id=alert.id,
                position=index,
                contact_id=recipient.contact_id,
                name=recipient.name,
                phone=recipient.phone,
                is_unconfirmed=recipient.is_unconfirmed,
                message_id=alert_messages[index].id if index < remaining_count else None,
            )
            for index, recipient in enumerate(recipients)
        )
        if alert_messages:
            db.add(AlertEvent(alert_id=alert.id, kind=TimelineKind.CONTACTS_QUEUED, at=now))
        if len(recipients) > remaining_count:
            db.add(AlertEvent(alert_id=alert.id, kind=TimelineKind.SMS_CAP_REACHED, at=now))
    await enqueue_sms(runtime, db, messages)


async def notify_contacts_of_ending(runtime: Runtime, db: AsyncSession, alert: Alert) -> None:
    """Send the ending to every recipient of the alert SMS. The daily limit does not apply."""
    phones = await db.scalars(
        select(AlertContact.phone).where(
            AlertContact.alert_id == alert.id, AlertContact.message_id.is_not(None)
        )
    )
    key = get_ending_key(alert.lifecycle)
    await enqueue_sms(runtime, db, [_build_message(runtime, alert, phone, key) for phone in phones])


async def enqueue_practice_message(runtime: Runtime, db: AsyncSession, user: User, contact_id: UUID) -> None:
    contact = await db.get(TrustedContact, (user.id, contact_id))
    if contact is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "contact_not_found", f"contactId={contact_id} is not saved")
    if not await runtime.rate_limiter.try_acquire(PRACTICE_LIMIT, user.phone):
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS, "practice_limit_reached", f"the limit is {PRACTICE_LIMIT.rate}"
        )
    body = render_sms(
        "practice",
        user.language,
        name=format_sms_name(user.display_name, user.phone),
        control_room_phone=runtime.settings.control_room_phone,
    )
    await enqueue_sms(runtime, db, [OutgoingSms(contact.phone, body, user_id=user.id, is_urgent=False)])


async def load_latest_contact_statuses(db: AsyncSession, user_id: UUID) -> list[LatestContactStatus]:
    """Match by number, so that correcting a contact's number clears its failure."""
    messages = await db.execute(
        select(SmsMessage.recipient, SmsMessage.status, SmsMessage.failure_reason)
        .where(SmsMessage.user_id == user_id, build_disclosure_filter(SmsMessage.subject_id))
        .order_by(SmsMessage.sequence_number.desc())
        .limit(RECENT_MESSAGE_COUNT)
    )
    status_by_phone = {
        phone: get_contact_status(status, reason) for phone, status, reason in reversed(messages.all())
    }
    contacts = await db.scalars(
        select(TrustedContact).where(TrustedContact.user_id == user_id).order_by(TrustedContact.position)
    )
    return [
        LatestContactStatus(contact_id=contact.id, status=status_by_phone[contact.phone])
        for contact in contacts
        if contact.phone in status_by_phone
    ]


async def _count_recent_messages(db: AsyncSession, phone_hashes: Sequence[bytes]) -> Counter[bytes]:
    rows = await db.execute(
        select(Alert.phone_hash, func.count(AlertContact.message_id))
        .join(AlertContact)
        .where(Alert.phone_hash.in_(phone_hashes), Alert.received_at > get_current_time() - timedelta(days=1))
        .group_by(Alert.phone_hash)
    )
    return Counter(dict(rows.all()))


def _get_alert_key(alert: Alert, recipient: Recipient) -> str:
    if recipient.is_unconfirmed:
        return "alert_without_link"
    return "alert_location_secret" if alert.is_location_secret else "alert"


def _build_message(runtime: Runtime, alert: Alert, phone: str, key: str) -> OutgoingSms:
    body = render_sms(
        key,
        alert.language,
        name=format_sms_name(alert.display_name, alert.phone),
        control_room_phone=runtime.settings.control_room_phone,
        link=f"{runtime.settings.public_url}/t/{alert.tracking_token}",
    )
    return OutgoingSms(phone, body, user_id=alert.user_id, subject_id=alert.id)

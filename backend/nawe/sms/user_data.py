"""Export of the messages sent on a user's behalf."""

from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.alerts.models import build_disclosure_filter
from nawe.runtime import Runtime
from nawe.sms.models import SmsMessage


async def export_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> JsonValue:
    messages = await db.scalars(
        select(SmsMessage)
        .where(SmsMessage.user_id == user_id, build_disclosure_filter(SmsMessage.subject_id))
        .order_by(SmsMessage.sequence_number)
    )
    return [
        {
            "to": message.recipient,
            "body": message.body,
            "status": message.status.value,
            "createdAt": message.created_at.isoformat(),
        }
        for message in messages
    ]

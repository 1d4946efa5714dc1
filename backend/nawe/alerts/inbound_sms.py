"""Raises alerts from SMS codes that reach the operator's inbound number."""

import base64
import secrets
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.models import SessionState, UserSession
from nawe.alerts.lifecycle import AlertSource
from nawe.alerts.models import AlertSmsKey
from nawe.alerts.schemas.phone import InboundSmsConfiguration, StartAlertRequest
from nawe.alerts.sms_code import KEY_ID_SIZE_BYTES, KEY_SIZE_BYTES, parse_sms_code
from nawe.alerts.starting import AlertStart
from nawe.clock import get_current_time

logger = structlog.get_logger()


async def issue_sms_key(db: AsyncSession, session_id: UUID, inbound_phone: str) -> InboundSmsConfiguration:
    """Return the session's key, creating it on first use."""
    await db.execute(
        insert(AlertSmsKey)
        .values(
            session_id=session_id,
            key_id=secrets.token_bytes(KEY_ID_SIZE_BYTES),
            key=secrets.token_bytes(KEY_SIZE_BYTES),
        )
        .on_conflict_do_nothing()
    )
    sms_key = await db.get_one(AlertSmsKey, session_id)
    return InboundSmsConfiguration(
        phone=inbound_phone,
        key_id=base64.b64encode(sms_key.key_id).decode(),
        key=base64.b64encode(sms_key.key).decode(),
    )


async def authenticate_sms(db: AsyncSession, body: str) -> AlertStart | None:
    """Only the code counts: a sender's number can be forged, and she may be using another SIM."""
    code = parse_sms_code(body)
    if code is None:
        logger.warning("inbound_sms_without_code")
        return None
    sms_keys = await db.scalars(
        select(AlertSmsKey)
        .join(UserSession)
        .where(AlertSmsKey.key_id == code.key_id, UserSession.state != SessionState.REVOKED)
    )
    sms_key = next((candidate for candidate in sms_keys if code.is_signed_with(candidate.key)), None)
    if sms_key is None:
        logger.warning("inbound_sms_not_authentic")
        return None
    request = StartAlertRequest(
        alert_id=code.alert_id,
        location=code.location,
        contacts=[] if code.has_unsynced_contacts else None,
        is_duress=code.is_duress,
        is_location_secret=code.is_location_secret,
    )
    return AlertStart(sms_key.session_id, request, get_current_time(), AlertSource.SMS)

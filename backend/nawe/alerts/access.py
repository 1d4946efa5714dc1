"""Decides which alerts a phone or a tracking token may reach."""

import secrets
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import BearerToken, authenticate_token
from nawe.alerts.models import Alert
from nawe.dependencies import CurrentRuntime
from nawe.errors import ApiError
from nawe.runtime import Runtime

TRACKING_TOKEN_SIZE_BYTES = 16
MAX_LISTED_ALERT_COUNT = 10


@dataclass(frozen=True, slots=True)
class PhoneIdentity:
    """A replaced phone may be in other hands, so it reaches only the alerts of its own session."""

    user_id: UUID
    session_id: UUID
    is_replaced: bool

    def can_access(self, user_id: UUID, session_id: UUID) -> bool:
        return session_id == self.session_id or (user_id == self.user_id and not self.is_replaced)

    def build_alert_filter(self) -> ColumnElement[bool]:
        is_own_session = Alert.session_id == self.session_id
        return is_own_session if self.is_replaced else or_(is_own_session, Alert.user_id == self.user_id)


async def authenticate_phone(runtime: CurrentRuntime, token: BearerToken) -> PhoneIdentity:
    """Release the connection at once: requests that hold one while they wait for a batch drain the pool."""
    async with runtime.sessions(bind=runtime.autocommit_engine) as db:
        caller = await authenticate_token(runtime, db, token)
    return PhoneIdentity(caller.user.id, caller.session.id, caller.is_replaced)


CurrentPhone = Annotated[PhoneIdentity, Depends(authenticate_phone)]


def create_not_found_error() -> ApiError:
    return ApiError(
        HTTPStatus.NOT_FOUND, "alert_not_found", "the alert does not exist or belongs to another caller"
    )


async def lock_alert(db: AsyncSession, alert_id: UUID, *conditions: ColumnElement[bool]) -> Alert:
    """`key_share` takes FOR NO KEY UPDATE, which does not block inserts of pings and audio."""
    alert = await db.scalar(
        select(Alert).where(Alert.id == alert_id, *conditions).with_for_update(key_share=True)
    )
    if alert is None:
        raise create_not_found_error()
    return alert


async def list_open_alert_ids(runtime: Runtime, phone: PhoneIdentity) -> list[UUID]:
    async with runtime.sessions(bind=runtime.autocommit_engine) as db:
        alert_ids = await db.scalars(
            select(Alert.id)
            .where(phone.build_alert_filter(), Alert.resolved_at.is_(None))
            .order_by(Alert.received_at.desc())
            .limit(MAX_LISTED_ALERT_COUNT)
        )
        return list(alert_ids)


def generate_tracking_token() -> str:
    """The last of the 22 characters encodes 2 bits, so it is a letter, which no messaging app cuts off."""
    return secrets.token_urlsafe(TRACKING_TOKEN_SIZE_BYTES)


def hash_tracking_token(runtime: Runtime, token: str) -> bytes:
    return runtime.lookup_hasher.hash_value("tracking-token", token)


async def find_tracked_alert_id(runtime: Runtime, db: AsyncSession, token: str) -> UUID:
    token_hash = hash_tracking_token(runtime, token)
    alert_id = await db.scalar(select(Alert.id).where(Alert.tracking_token_hash == token_hash))
    if alert_id is None:
        raise create_not_found_error()
    return alert_id

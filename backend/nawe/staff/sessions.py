"""Staff sign-in and sessions."""

import hashlib
import secrets
from datetime import timedelta
from functools import partial
from http import HTTPStatus

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.rate_limits import RateLimit
from nawe.runtime import Runtime
from nawe.staff.accounts import find_member, normalize_username
from nawe.staff.audit import record_audit_entry
from nawe.staff.credentials import find_totp_step, verify_password
from nawe.staff.models import StaffMember, StaffSession
from nawe.staff.schemas import StaffSignInRequest

SESSION_COOKIE_NAME = "nawe_staff_session"
# Longer than a 12-hour shift, so that a session does not end during one.
SESSION_LIFETIME = timedelta(hours=16)

# No limit counts by username alone, because an attacker could use it to lock a dispatcher out.
_ADDRESS_LIMIT = RateLimit("staff-sign-in-address", "200/15 minutes")
_PASSWORD_LIMIT = RateLimit("staff-sign-in-password", "10/15 minutes")
_CODE_LIMIT = RateLimit("staff-sign-in-code", "20/hour")

logger = structlog.get_logger()


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def _consume_code(db: AsyncSession, member: StaffMember, code: str) -> bool:
    """Accept each time step once, also when two requests race or the account is being reset."""
    step = find_totp_step(member.totp_secret, "".join(code.split()), get_current_time())
    if step is None:
        return False
    updated_id = await db.scalar(
        update(StaffMember)
        .where(
            StaffMember.id == member.id,
            StaffMember.password_hash == member.password_hash,
            StaffMember.disabled_at.is_(None),
            StaffMember.last_totp_step < step,
        )
        .values(last_totp_step=step)
        .returning(StaffMember.id)
    )
    return updated_id is not None


async def _record_failed_sign_in(runtime: Runtime, member: StaffMember | None, reason: str) -> None:
    logger.warning("staff_sign_in_failed", reason=reason)
    if member is not None:
        async with runtime.sessions.begin() as db:
            record_audit_entry(db, staff_id=member.id, action=f"session.{reason}")


async def verify_credentials(
    runtime: Runtime, db: AsyncSession, request: StaffSignInRequest, client_address: str
) -> StaffMember:
    """Raise one and the same error for a wrong username, password or code."""
    limiter = runtime.rate_limiter
    await limiter.enforce_limit(_ADDRESS_LIMIT, client_address)
    await limiter.enforce_limit(_PASSWORD_LIMIT, f"{client_address} {normalize_username(request.username)}")
    # A separate session returns its connection to the pool before the slow password check.
    async with runtime.sessions() as lookup_db:
        member = await find_member(lookup_db, request.username)
    is_password_valid = await verify_password(request.password, member.password_hash if member else None)
    if member is None:
        # The username is not recorded: it may be a password typed into the wrong field.
        reason = "unknown_username"
    elif not is_password_valid:
        reason = "wrong_password"
    elif member.disabled_at is not None:
        reason = "account_disabled"
    elif not await limiter.try_acquire(_CODE_LIMIT, str(member.id)):
        reason = "code_limit_reached"
    elif not await _consume_code(db, member, request.code):
        reason = "wrong_code"
    else:
        return member
    # In the background, so that the time of the response does not reveal whether the username exists.
    runtime.background_calls.start_call(partial(_record_failed_sign_in, runtime, member, reason))
    raise ApiError(
        HTTPStatus.UNAUTHORIZED, "staff_credentials_invalid", "username, password or code is invalid"
    )


async def create_session(db: AsyncSession, member: StaffMember) -> str:
    """Return the cookie's token. Only its hash is stored."""
    now = get_current_time()
    token = secrets.token_urlsafe()
    await db.execute(delete(StaffSession).where(StaffSession.expires_at <= now))
    db.add(StaffSession(token_hash=_hash_token(token), staff_id=member.id, expires_at=now + SESSION_LIFETIME))
    record_audit_entry(db, staff_id=member.id, action="session.start")
    return token


async def find_member_by_token(db: AsyncSession, token: str) -> StaffMember | None:
    return await db.scalar(
        select(StaffMember)
        .join(StaffSession)
        .where(
            StaffSession.token_hash == _hash_token(token),
            StaffSession.expires_at > get_current_time(),
            StaffMember.disabled_at.is_(None),
        )
    )


async def delete_session(db: AsyncSession, member: StaffMember, token: str) -> None:
    await db.execute(delete(StaffSession).where(StaffSession.token_hash == _hash_token(token)))
    record_audit_entry(db, staff_id=member.id, action="session.end")

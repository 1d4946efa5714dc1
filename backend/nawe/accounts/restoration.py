"""Moves an account to a new phone, given its recovery id and PIN proof."""

import base64
import math
from datetime import timedelta
from http import HTTPStatus
from uuid import uuid5

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import Caller, create_session_token
from nawe.accounts.deletion import schedule_purge_if_unrestorable
from nawe.accounts.locking import lock_user
from nawe.accounts.models import RestoreAttempts, SessionState, User, UserSession, VaultKey
from nawe.accounts.profile import list_contacts
from nawe.accounts.schemas import RestorationRequest, RestorationResponse
from nawe.accounts.vault_keys import hash_recovery_id, is_pin_proof_correct
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.rate_limits import RateLimit, create_rate_limit_error
from nawe.retention import get_purge_cutoff
from nawe.runtime import Runtime

LOCKOUT_FAILURE_COUNT = 5
FIRST_LOCKOUT = timedelta(minutes=5)
MAX_LOCKOUT = timedelta(days=1)

_MAX_DOUBLING_COUNT = 10
_ATTEMPT_RETENTION = timedelta(days=30)
_CALLER_LIMIT = RateLimit("restore-caller", "30/hour")


def get_lockout_duration(failure_count: int) -> timedelta:
    if failure_count < LOCKOUT_FAILURE_COUNT:
        return timedelta()
    return min(
        FIRST_LOCKOUT * (1 << min(failure_count - LOCKOUT_FAILURE_COUNT, _MAX_DOUBLING_COUNT)), MAX_LOCKOUT
    )


async def restore_account(
    runtime: Runtime, db: AsyncSession, caller: Caller, request: RestorationRequest
) -> RestorationResponse:
    await runtime.rate_limiter.enforce_limit(_CALLER_LIMIT, caller.session.phone)
    user, key = await _verify_ownership(db, request)
    was_deleted = user.deletion_requested_at is not None
    user.deletion_requested_at = None
    user.phone = caller.session.phone
    session = await _activate_only_session(db, caller, user)
    await schedule_purge_if_unrestorable(db, caller.user)
    return RestorationResponse(
        token=create_session_token(runtime, session.id),
        wrapped_key=base64.b64encode(key.wrapped_private_key).decode(),
        display_name=user.display_name,
        language=user.language,
        contacts=await list_contacts(db, user.id),
        was_deleted=was_deleted,
    )


async def purge_old_restore_attempts(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as db:
        await db.execute(
            delete(RestoreAttempts).where(
                RestoreAttempts.last_failed_at < get_current_time() - _ATTEMPT_RETENTION
            )
        )


async def _verify_ownership(db: AsyncSession, request: RestorationRequest) -> tuple[User, VaultKey]:
    recovery_id_hash = hash_recovery_id(request.recovery_id)
    attempts = await _lock_attempts(db, recovery_id_hash)
    now = get_current_time()
    lockout = get_lockout_duration(attempts.failure_count)
    if lockout and attempts.last_failed_at + lockout > now:
        remaining_seconds = math.ceil((attempts.last_failed_at + lockout - now).total_seconds())
        raise create_rate_limit_error(
            f"recoveryId is locked for {remaining_seconds} seconds", remaining_seconds
        )

    key = await db.scalar(select(VaultKey).where(VaultKey.recovery_id_hash == recovery_id_hash))
    if key is not None and is_pin_proof_correct(key, request.pin_proof):
        user = await lock_user(db, key.user_id)
        # Past the cutoff a purge may already have removed some files.
        if user is not None and (user.deletion_requested_at or now) > get_purge_cutoff():
            await db.delete(attempts)
            return user, key

    attempts.failure_count += 1
    attempts.last_failed_at = now
    # The error below would roll the attempt back.
    await db.commit()
    raise ApiError(HTTPStatus.FORBIDDEN, "restore_failed", "no account matches recoveryId and pinProof")


async def _lock_attempts(db: AsyncSession, recovery_id_hash: bytes) -> RestoreAttempts:
    """The upsert locks the row, so that concurrent guesses are counted one after another."""
    result = await db.scalars(
        insert(RestoreAttempts)
        .values(recovery_id_hash=recovery_id_hash, failure_count=0, last_failed_at=get_current_time())
        .on_conflict_do_update(
            index_elements=[RestoreAttempts.recovery_id_hash],
            set_={"failure_count": RestoreAttempts.failure_count},
        )
        .returning(RestoreAttempts)
    )
    return result.one()


async def _activate_only_session(db: AsyncSession, caller: Caller, user: User) -> UserSession:
    # The id is deterministic, so that a retry returns the same token instead of replacing it.
    session_id = caller.session.id if caller.user.id == user.id else uuid5(caller.session.id, str(user.id))
    await db.execute(
        update(UserSession)
        .where(
            UserSession.user_id == user.id,
            UserSession.id != session_id,
            UserSession.state == SessionState.ACTIVE,
        )
        .values(state=SessionState.REPLACED)
    )
    return await db.merge(
        UserSession(id=session_id, user_id=user.id, phone=user.phone, state=SessionState.ACTIVE)
    )

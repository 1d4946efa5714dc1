"""Sign-out and account deletion. Neither touches an open alert or a check-in timer."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import Caller, require_active_session
from nawe.accounts.locking import lock_user
from nawe.accounts.models import SessionState, User, UserSession, VaultKey
from nawe.accounts.vault_keys import require_pin_proof
from nawe.clock import get_current_time
from nawe.runtime import Runtime


async def schedule_purge_if_unrestorable(db: AsyncSession, user: User) -> None:
    """An account without a vault key is unreachable once its phone has left it."""
    await lock_user(db, user.id)
    if user.deletion_requested_at is None and await db.get(VaultKey, user.id) is None:
        user.deletion_requested_at = get_current_time()


async def end_session(db: AsyncSession, caller: Caller) -> None:
    await schedule_purge_if_unrestorable(db, caller.user)
    caller.session.state = SessionState.REVOKED


async def request_deletion(runtime: Runtime, db: AsyncSession, caller: Caller, pin_proof: str | None) -> None:
    user = caller.user
    await lock_user(db, user.id)
    await db.refresh(caller.session)
    is_retry = caller.session.state is SessionState.REVOKED and user.deletion_requested_at is not None
    if is_retry:
        return
    require_active_session(caller)
    key = await db.get(VaultKey, user.id)
    if key is not None:
        await require_pin_proof(runtime, key, pin_proof)
    user.deletion_requested_at = get_current_time()
    await db.execute(
        update(UserSession).where(UserSession.user_id == user.id).values(state=SessionState.REVOKED)
    )

"""Export and purge of everything that the server holds about a user, across all domains."""

from uuid import UUID

import structlog
from pydantic import JsonValue
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.models import RestoreAttempts, User, UserSession, VaultKey
from nawe.accounts.profile import list_contacts
from nawe.accounts.schemas import AccountResponse, DataExportResponse
from nawe.alerts import user_data as alerts_user_data
from nawe.clock import get_current_time
from nawe.rate_limits import RateLimit
from nawe.reports import user_data as reports_user_data
from nawe.retention import get_purge_cutoff
from nawe.runtime import Runtime
from nawe.sms import user_data as sms_user_data
from nawe.vault import user_data as vault_user_data

_EXPORT_LIMIT = RateLimit("data-export", "10/hour")
_EXPORTERS = {
    "alerts": alerts_user_data.export_user_data,
    "reports": reports_user_data.export_user_data,
    "sms": sms_user_data.export_user_data,
    "vault": vault_user_data.export_user_data,
}
# Rows with a cascading foreign key to `users` need no entry here.
_PURGERS = (
    alerts_user_data.purge_user_data,
    reports_user_data.purge_user_data,
    vault_user_data.purge_user_data,
)

logger = structlog.get_logger()


async def export_account(runtime: Runtime, db: AsyncSession, user: User) -> DataExportResponse:
    await runtime.rate_limiter.enforce_limit(_EXPORT_LIMIT, str(user.id))
    sessions = await db.scalars(
        select(UserSession).where(UserSession.user_id == user.id).order_by(UserSession.created_at)
    )
    sections: dict[str, JsonValue] = {
        "account": AccountResponse.model_validate(user).model_dump(mode="json"),
        "contacts": [contact.model_dump(mode="json") for contact in await list_contacts(db, user.id)],
        "sessions": [
            {
                "phone": session.phone,
                "state": session.state.value,
                "createdAt": session.created_at.isoformat(),
            }
            for session in sessions
        ],
    }
    for name, export_user_data in _EXPORTERS.items():
        sections[name] = await export_user_data(runtime, db, user.id)
    return DataExportResponse(exported_at=get_current_time(), sections=sections)


async def purge_deleted_accounts(runtime: Runtime) -> None:
    async with runtime.sessions() as db:
        user_ids = list(
            await db.scalars(select(User.id).where(User.deletion_requested_at < get_purge_cutoff()))
        )
    for user_id in user_ids:
        try:
            await _purge_account(runtime, user_id)
        except Exception:
            # One failing account must not keep the others past their deadline. The next run retries it.
            logger.exception("account_purge_failed")


async def _purge_account(runtime: Runtime, user_id: UUID) -> None:
    async with runtime.sessions.begin() as db:
        is_due = await db.scalar(
            select(User.id)
            .where(User.id == user_id, User.deletion_requested_at < get_purge_cutoff())
            .with_for_update(skip_locked=True)
        )
        if not is_due:
            return
        for purge_user_data in _PURGERS:
            await purge_user_data(runtime, db, user_id)
        recovery_id_hashes = select(VaultKey.recovery_id_hash).where(VaultKey.user_id == user_id)
        await db.execute(
            delete(RestoreAttempts).where(RestoreAttempts.recovery_id_hash.in_(recovery_id_hashes))
        )
        await db.execute(delete(User).where(User.id == user_id))

"""Serialises the changes to one account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.models import User


async def lock_user(db: AsyncSession, user_id: UUID) -> User | None:
    """Lock the row until the commit. FOR NO KEY UPDATE never delays an alert's foreign key check."""
    return await db.scalar(
        select(User)
        .where(User.id == user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )

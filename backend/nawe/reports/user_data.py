"""Export and purge of one user's reports."""

from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.runtime import Runtime


async def export_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> JsonValue:
    return []


async def purge_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> None:
    pass

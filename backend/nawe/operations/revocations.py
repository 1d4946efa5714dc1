"""A copy of deletions, ended sessions and disabled staff outside PostgreSQL, so that a restore keeps them."""

import asyncio
from datetime import datetime
from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from nawe.accounts.models import SessionState, User, UserSession
from nawe.runtime import Runtime
from nawe.staff.models import StaffMember

_MEDIA_NAME = "revocations/current.json"

ValueT = TypeVar("ValueT")


class Revocations(BaseModel):
    """Each field maps a row's id to the value of one column."""

    deletion_times: dict[UUID, datetime | None] = {}
    session_states: dict[UUID, SessionState] = {}
    staff_disabling_times: dict[UUID, datetime | None] = {}


async def _query_revocations(db: AsyncSession) -> Revocations:
    users = await db.execute(
        select(User.id, User.deletion_requested_at).where(User.deletion_requested_at.is_not(None))
    )
    sessions = await db.execute(
        select(UserSession.id, UserSession.state).where(UserSession.state != SessionState.ACTIVE)
    )
    members = await db.execute(
        select(StaffMember.id, StaffMember.disabled_at).where(StaffMember.disabled_at.is_not(None))
    )
    return Revocations(
        deletion_times=dict(users.all()),
        session_states=dict(sessions.all()),
        staff_disabling_times=dict(members.all()),
    )


async def load_revocations(runtime: Runtime) -> Revocations:
    try:
        content = await asyncio.to_thread(runtime.providers.media.get_path(_MEDIA_NAME).read_bytes)
    except FileNotFoundError:
        return Revocations()
    return Revocations.model_validate_json(content)


async def save_revocations(runtime: Runtime) -> None:
    async with runtime.sessions() as db:
        revocations = await _query_revocations(db)
    if revocations == await load_revocations(runtime):
        return
    media = runtime.providers.media
    temporary_name = f"{_MEDIA_NAME}.{uuid4()}"
    try:
        async with media.open_for_writing(temporary_name) as file:
            await file.write(revocations.model_dump_json().encode())
        await asyncio.to_thread(media.get_path(temporary_name).replace, media.get_path(_MEDIA_NAME))
    finally:
        await media.delete_file(temporary_name)


async def _update_column(
    db: AsyncSession, column: InstrumentedAttribute[ValueT], values_by_id: dict[UUID, ValueT]
) -> None:
    """Ids of rows that were created after the backup match nothing."""
    if values_by_id:
        table = column.class_.__table__
        await db.execute(
            update(table).where(table.c.id == bindparam("row_id")).values({column.key: bindparam("value")}),
            [{"row_id": row_id, "value": value} for row_id, value in values_by_id.items()],
        )


async def apply_revocations(db: AsyncSession, revocations: Revocations) -> None:
    await _update_column(db, User.deletion_requested_at, revocations.deletion_times)
    await _update_column(db, UserSession.state, revocations.session_states)
    await _update_column(db, StaffMember.disabled_at, revocations.staff_disabling_times)

"""Creating, resetting and disabling staff accounts."""

import re
from dataclasses import dataclass, field

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_time
from nawe.staff.audit import record_audit_entry
from nawe.staff.credentials import generate_password, generate_totp_secret, hash_password
from nawe.staff.models import StaffMember, StaffRole, StaffSession

MAX_DISPLAY_NAME_LENGTH = 60

_USERNAME_PATTERN = re.compile(r"[a-z0-9][a-z0-9._@-]{1,63}")


class StaffAccountError(Exception):
    """The message tells the operator which value is wrong."""


@dataclass(frozen=True)
class Credentials:
    password: str = field(default_factory=generate_password, repr=False)
    totp_secret: str = field(default_factory=generate_totp_secret, repr=False)


def normalize_username(username: str) -> str:
    return username.strip().lower()


async def find_member(db: AsyncSession, username: str) -> StaffMember | None:
    return await db.scalar(select(StaffMember).where(StaffMember.username == normalize_username(username)))


async def get_member(db: AsyncSession, username: str) -> StaffMember:
    member = await find_member(db, username)
    if member is None:
        raise StaffAccountError(f"username={username!r} does not exist")
    return member


async def list_members(db: AsyncSession) -> list[StaffMember]:
    return list(await db.scalars(select(StaffMember).order_by(StaffMember.username)))


async def create_member(
    db: AsyncSession, *, username: str, display_name: str, role: StaffRole, credentials: Credentials
) -> StaffMember:
    username = normalize_username(username)
    display_name = " ".join(display_name.split())
    if not _USERNAME_PATTERN.fullmatch(username):
        raise StaffAccountError(
            f"username={username!r} must be 2 to 64 letters, digits or characters of ._@-"
        )
    if not 1 <= len(display_name) <= MAX_DISPLAY_NAME_LENGTH:
        raise StaffAccountError(f"name={display_name!r} must have 1 to {MAX_DISPLAY_NAME_LENGTH} characters")
    if await find_member(db, username) is not None:
        raise StaffAccountError(f"username={username!r} already exists")
    member = StaffMember(
        username=username,
        display_name=display_name,
        role=role,
        password_hash=hash_password(credentials.password),
        totp_secret=credentials.totp_secret,
    )
    db.add(member)
    await db.flush()
    record_audit_entry(db, staff_id=member.id, action="account.create")
    return member


async def reset_member(db: AsyncSession, username: str, credentials: Credentials) -> StaffMember:
    """Replace both factors, end every session and enable the account."""
    member = await get_member(db, username)
    member.password_hash = hash_password(credentials.password)
    member.totp_secret = credentials.totp_secret
    member.last_totp_step = 0
    member.disabled_at = None
    await db.execute(delete(StaffSession).where(StaffSession.staff_id == member.id))
    record_audit_entry(db, staff_id=member.id, action="account.reset")
    return member


async def disable_member(db: AsyncSession, username: str) -> None:
    member = await get_member(db, username)
    member.disabled_at = member.disabled_at or get_current_time()
    await db.execute(delete(StaffSession).where(StaffSession.staff_id == member.id))
    record_audit_entry(db, staff_id=member.id, action="account.disable")

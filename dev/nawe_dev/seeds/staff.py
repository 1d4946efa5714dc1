"""Test logins for the console. The Playwright tests read the same JSON file."""

import json
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from nawe.staff.accounts import Credentials, create_member, find_member
from nawe.staff.models import StaffRole


@dataclass(frozen=True)
class StaffLogin:
    username: str
    display_name: str
    role: StaffRole
    totp_secret: str


_LOGIN_DATA = json.loads(Path(__file__).with_name("staff_logins.json").read_text(encoding="utf-8"))

STAFF_PASSWORD: str = _LOGIN_DATA["password"]
STAFF_LOGINS = tuple(
    StaffLogin(username, login["displayName"], StaffRole(login["role"]), login["totpSecret"])
    for username, login in _LOGIN_DATA["logins"].items()
)


async def seed_staff(db: AsyncSession) -> None:
    for login in STAFF_LOGINS:
        if await find_member(db, login.username) is None:
            await create_member(
                db,
                username=login.username,
                display_name=login.display_name,
                role=login.role,
                credentials=Credentials(STAFF_PASSWORD, login.totp_secret),
            )

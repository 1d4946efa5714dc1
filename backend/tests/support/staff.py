"""Signed-in staff fixtures."""

from dataclasses import dataclass

import pytest

from nawe.staff.models import StaffMember, StaffRole
from nawe.staff.sessions import SESSION_COOKIE_NAME, create_session


@dataclass(frozen=True)
class SignedInStaff:
    member: StaffMember
    headers: dict[str, str]


async def create_signed_in_staff(runtime, username, role):
    """Skip the slow password hash: these accounts cannot use the sign-in route."""
    async with runtime.sessions.begin() as db:
        member = StaffMember(
            username=username,
            display_name=username.replace("-", " ").title(),
            role=role,
            password_hash="",
            totp_secret="",
        )
        db.add(member)
        await db.flush()
        token = await create_session(db, member)
    return SignedInStaff(member, {"Cookie": f"{SESSION_COOKIE_NAME}={token}"})


@pytest.fixture
async def dispatcher(runtime):
    return await create_signed_in_staff(runtime, "first-dispatcher", StaffRole.DISPATCHER)


@pytest.fixture
async def second_dispatcher(runtime):
    return await create_signed_in_staff(runtime, "second-dispatcher", StaffRole.DISPATCHER)


@pytest.fixture
async def reviewer(runtime):
    return await create_signed_in_staff(runtime, "reviewer", StaffRole.REVIEWER)


@pytest.fixture
async def admin(runtime):
    return await create_signed_in_staff(runtime, "admin", StaffRole.ADMIN)

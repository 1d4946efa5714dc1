"""Requests and responses of staff sign-in."""

from uuid import UUID

from pydantic import Field

from nawe.schemas import Schema
from nawe.staff.models import StaffRole


class StaffSignInRequest(Schema):
    username: str = Field(max_length=128)
    password: str = Field(max_length=256)
    code: str = Field(max_length=16)


class StaffProfile(Schema):
    id: UUID
    username: str
    display_name: str
    role: StaffRole

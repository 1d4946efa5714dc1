"""Requests and responses of the check-in routes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from nawe.alerts.schemas.common import LocationFix
from nawe.alerts.schemas.phone import AgeMs, EarlierAccounts, OptionalFix
from nawe.schemas import Schema

MIN_DURATION_SECONDS = 60
MAX_DURATION_SECONDS = 24 * 3600


class CheckInState(StrEnum):
    RUNNING = "running"
    ENDED = "ended"
    EXPIRED = "expired"


class SaveCheckInRequest(Schema):
    duration_seconds: int = Field(ge=MIN_DURATION_SECONDS, le=MAX_DURATION_SECONDS)
    note: str | None = Field(default=None, max_length=500, description="Omit to keep the note.")
    location: OptionalFix = None
    earlier_accounts: EarlierAccounts = None
    location_age_ms: AgeMs = None


class CheckInLocationRequest(Schema):
    location: LocationFix
    location_age_ms: AgeMs = None


class EndCheckInRequest(Schema):
    is_duress: bool = False


class CheckIn(Schema):
    id: UUID
    state: CheckInState
    deadline_at: datetime
    note: str
    alert_id: UUID | None
    server_time: datetime

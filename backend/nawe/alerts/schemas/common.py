"""Models that the phone, the console and the tracking page share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from nawe.schemas import Schema

EARLIEST_CLOCK_TIME = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_CLOCK_TIME = datetime(3000, 1, 1, tzinfo=UTC)


def _check_clock_range(value: datetime) -> datetime:
    """Accept any wrong phone clock, but no value whose arithmetic overflows `datetime`."""
    if not EARLIEST_CLOCK_TIME <= value < LATEST_CLOCK_TIME:
        raise ValueError(f"year={value.year} is out of range")
    return value


ClockTime = Annotated[AwareDatetime, AfterValidator(_check_clock_range)]


class ContactStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    BLOCKED = "blocked"
    CAPPED = "capped"


class LocationFix(Schema):
    """A fix as the phone reports it. `at` is on the phone's clock."""

    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float = Field(ge=0, le=10_000_000)
    at: ClockTime

    @model_validator(mode="after")
    def reject_null_island(self) -> Self:
        if self.lat == 0 and self.lng == 0:
            raise ValueError("lat=0 and lng=0 denote a missing fix")
        return self


class Position(Schema):
    """A stored fix. `at` is on the server's clock."""

    lat: float
    lng: float
    accuracy_m: float
    at: datetime


class EmergencyProfile(Schema):
    is_safe_to_call: bool | None = None
    landmarks: str = Field(default="", max_length=500)
    child_count: int | None = Field(default=None, ge=0, le=30)
    has_firearm: bool | None = None
    is_abuser_police_officer: bool | None = None


class AuthFrame(Schema):
    type: Literal["auth"]
    token: str = Field(max_length=2048)


class HeartbeatFrame(Schema):
    type: Literal["heartbeat"]


class HeartbeatReplyFrame(Schema):
    type: Literal["heartbeat"]
    server_time: datetime


class EventReference(Schema):
    """Identifies the client event that an acknowledgement or an error answers."""

    event: str | None = None
    alert_id: UUID | None = None
    at: str | None = None
    sequence: int | None = None


class ErrorFrame(EventReference):
    type: Literal["error"]
    code: str
    message: str
    is_retryable: bool
